// Draws the phones' launcher icons from app/public/icon.svg.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const drawing = readFileSync('app/public/icon.svg', 'utf8');
const draw = (cornerRadius, size) => sharp(Buffer.from(drawing.replace(/rx="\d+"/, `rx="${cornerRadius}"`)), { density: size * 3 }).resize(size);

for (const [density, size] of Object.entries({ mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 })) {
  const folder = `app/android/app/src/main/res/mipmap-${density}`;
  await draw(5, size).toFile(`${folder}/ic_launcher.png`);
  await draw(12, size).toFile(`${folder}/ic_launcher_round.png`);
}
// iOS rounds the corners itself, and refuses an icon with transparency.
await draw(0, 1024).removeAlpha().toFile('app/ios/Sims/Images.xcassets/AppIcon.appiconset/icon.png');
