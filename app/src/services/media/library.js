import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import { SHRINK_STEPS } from '#rules/media/media';
import { HEAD_BYTES, kindOfBytes } from '#rules/media/bytes';
import { Problem } from '#rules/problem';
import { hasBytes, headOf } from './files';

// The picker compresses first, because it keeps a photo upright and nitro-image on Android does not.
const { side, quality } = SHRINK_STEPS[1];

const NOT_HANDED_OVER = 'The library could not hand that over. If it is stored in the cloud, try again when you are online.';

const { fs } = BlobUtil;
const pickersCopies = async () => (await fs.ls(fs.dirs.CacheDir)).filter((name) => name.startsWith('rn_image_picker_lib_temp_'));

// On Android the picker copies each video twice, and hands over only the second copy.
const launch = async (options) => {
  const before = await pickersCopies();
  const result = await launchImageLibrary(options);
  const isSpare = (name) => !before.includes(name) && !result.assets?.some(({ uri }) => uri.endsWith(name));
  await Promise.allSettled((await pickersCopies()).filter(isSpare).map((name) => fs.unlink(`${fs.dirs.CacheDir}/${name}`)));
  return result;
};

// The picker reports no failure. For what it could not fetch it names a file that is missing or empty, or for a video its own folder.
const describe = async ({ uri, fileName, width, duration }) => {
  const file = decodeURIComponent(uri.replace(/^file:\/\//, ''));
  if (!fileName) throw new Problem('failed', NOT_HANDED_OVER);
  // A picture with a size was fetched, and it is the writing that failed.
  if (!(await hasBytes(file))) throw width > 0 ? new Error('ENOSPC') : new Problem('failed', NOT_HANDED_OVER);
  return { kind: kindOfBytes(await headOf(file, HEAD_BYTES)), file, seconds: duration };
};

/** Lets the member choose up to `limit` files, each `{ kind, file, seconds? }` or `{ error }`. A 'refused' Problem means that access is denied. */
export const pickFromLibrary = async ({ kinds, limit }) => {
  const { assets = [], errorCode } = await launch({
    mediaType: kinds.length > 1 ? 'mixed' : kinds[0],
    selectionLimit: limit,
    maxWidth: side,
    maxHeight: side,
    quality: quality / 100,
    // JPEG and H.264 in place of HEIC and HEVC, so that colleagues on any device can view them.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode === 'permission') throw new Problem('refused');
  if (errorCode) throw new Problem('failed', NOT_HANDED_OVER);
  return Promise.all(assets.map((asset) => describe(asset).catch((error) => ({ error }))));
};
