// Small copies of stored photos. A file of a few kilobytes can claim to be of any size, so its header is read before its pixels.

// A camera's JPEG is reduced as it is read, at little cost, and the largest phone sensors have 200 megapixels.
const MAX_CAMERA_PIXELS = 260_000_000;
// Any other kind may have to be held whole, at up to 12 bytes a pixel.
const MAX_PIXELS = 26_000_000;
const MAX_SIDE = 32_768;
const MAX_SECONDS = 20;

// The library is heavy, so the first photo loads it. It keeps nothing between photos, and takes one core for each.
const loadSharp = async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
};

const isTooLarge = ({ format, isProgressive, width, height }) =>
  Math.max(width, height) > MAX_SIDE || width * height > (format === 'jpeg' && !isProgressive ? MAX_CAMERA_PIXELS : MAX_PIXELS);

/**
 * A photo as an upright JPEG of at most `side` pixels a side, `{ data, width, height }`. `fit` is 'cover' or 'inside'.
 * If there is none, `{ obstacle }` is 'size', or 'format' for one that cannot be decoded here, as HEIC cannot.
 */
export const reducePhoto = async (file, { side, fit }) => {
  const sharp = await loadSharp();
  const photo = sharp(file, { limitInputPixels: false, failOn: 'none', autoOrient: true });
  try {
    if (isTooLarge(await photo.metadata())) return { obstacle: 'size' };
    const reduced = photo.resize(side, side, { fit, withoutEnlargement: true }).flatten({ background: 'white' });
    const { data, info } = await reduced.jpeg().timeout({ seconds: MAX_SECONDS }).toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch {
    return { obstacle: 'format' };
  }
};
