import fs from 'node:fs';
import { dataPath } from '../config.js';
import { replaceFile } from '../utils/files.js';
import { mediaPath } from './evidence.js';
import { loadSharp } from './images.js';

const SIDE = 400;
// Above any camera's, and far below what a small file can claim in order to exhaust memory.
const MAX_PIXELS = 110_000_000;

const cachePath = ({ storageKey }) => dataPath('cache', 'thumbnails', `${storageKey}.jpg`);

const draw = async (item) =>
  (await loadSharp())(mediaPath(item.storageKey), { limitInputPixels: MAX_PIXELS, failOn: 'none', autoOrient: true })
    .resize(SIDE, SIDE, { withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(() => null);

/** A photo's square JPEG, or null if its format cannot be decoded here, as HEIC cannot. A draft's is never kept. */
export const thumbnailOf = async (item) => {
  const cached = await fs.promises.readFile(cachePath(item)).catch(() => null);
  const thumbnail = cached ?? (await draw(item));
  if (thumbnail && !cached && !item.draft) replaceFile(cachePath(item), thumbnail);
  return thumbnail;
};

export const forgetThumbnail = (item) => fs.promises.rm(cachePath(item), { force: true });
