// On Android, blob-util first copies a whole upload into the cache. If that fails it sends an empty body, and leaves the part that it copied.
import BlobUtil from 'react-native-blob-util';
import { formatSize } from '#rules/media/media';
import { Problem } from '#rules/problem';
import { dropCached, sizeOf } from './files';

const COPIES = 'rnfb-form-tmp';
// So that the copy does not keep a report from being saved.
const SPARE_BYTES = 2 * 1024 * 1024;
const EMPTY_BODY = 400;

let underWay = 0;
let tidying = Promise.resolve();

// No copy says whose it is, so they are removed only while no upload could be using one.
const tidy = () => {
  if (underWay === 0) tidying = dropCached(COPIES).catch(() => {});
  return tidying;
};

const noRoom = (bytes) => new Problem('unavailable', `This device needs ${formatSize(bytes)} of free space to send this. Free some, and it will go.`);

/** Runs `send`, which uploads `file`, if there is room for the copy. A lack of room is not final, so the upload is tried again. */
export const withRoomToSend = async (file, send) => {
  const tidied = tidy();
  underWay += 1;
  try {
    await tidied;
    const needed = (await sizeOf(file)) + SPARE_BYTES;
    // Only Android gives this figure, and iOS makes no copy.
    const { internal_free: free = Infinity } = await BlobUtil.fs.df();
    if (Number(free) < needed) throw noRoom(needed);
    const reply = await send();
    if (reply.status === EMPTY_BODY) throw new Problem('unavailable', 'The file did not leave this device whole. Check that it has free space.');
    return reply;
  } finally {
    underWay -= 1;
    await tidy();
  }
};
