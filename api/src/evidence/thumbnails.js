import fs from 'node:fs';
import { dataPath } from '../config.js';
import { replaceFile } from '../utils/files.js';
import { createTurns } from '../utils/queues.js';
import { mediaPath } from './storage.js';
import { reducePhoto } from './images.js';

const SIDE = 400;

// Node has four threads for this, for files and for passwords.
const inTurn = createTurns(2);

const cachePath = ({ storageKey }) => dataPath('cache', 'thumbnails', `${storageKey}.jpg`);

const cached = (item) => fs.promises.readFile(cachePath(item)).catch(() => null);

const draw = async (item) => {
  const { data } = await reducePhoto(mediaPath(item.storageKey), { side: SIDE, fit: 'cover' });
  if (data && !item.draft) replaceFile(cachePath(item), data);
  return data;
};

/** A photo's square JPEG, drawn in the member's turn, or undefined if it can have none. A draft's is never kept. */
export const thumbnailOf = async (item, memberId) => (await cached(item)) ?? inTurn(memberId, async () => (await cached(item)) ?? draw(item));

export const forgetThumbnail = (item) => fs.promises.rm(cachePath(item), { force: true });
