import { memberStorage } from '../session/storage';
import { findFile, showFile } from './files';
import { fetchPhoto, fetchVideo, forgetPhoto } from './transfer';

const SIZES = ['thumbnail', 'full'];
const keyOf = (id, size) => `${memberStorage().scope}-${id}-${size}`;

/**
 * An attachment for an Image or a Video, as `{ source, release? }`: the file on this device, or else the server's.
 * It is null for one that is in neither place. `size` is 'thumbnail' or 'full'.
 */
export const openMedia = async (item, { size, signal, onProgress }) => {
  const kept = await findFile(memberStorage().scope, item);
  if (kept) return showFile(kept);
  if (item.uploadState !== 'uploaded') return null;
  const path = `/media/${item.id}${size === 'thumbnail' ? '/thumbnail' : ''}`;
  return (item.kind === 'video' ? fetchVideo : fetchPhoto)(path, { key: keyOf(item.id, size), signal, onProgress });
};

/** Removes the copies that viewing left on this device. */
export const forgetViewed = (id) => Promise.all(SIZES.map((size) => forgetPhoto(keyOf(id, size))));
