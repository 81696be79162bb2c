// Disk space for uploads. What those under way have yet to write counts as taken.
import fs from 'node:fs';
import { MAX_BYTES } from '#rules/media/media';
import { Problem } from '#rules/problem';
import { freeBytes, makeFolder } from '../utils/files.js';
import { INCOMING } from './storage.js';

// Room that no upload may take, so that a video never keeps a report from being stored.
const SPARE_BYTES = 64 * 1024 * 1024;
// Or one member could hold all the room by starting uploads and sending nothing.
const BYTES_PER_MEMBER = 10 * MAX_BYTES.video;

const underWay = new Set();

const stillToCome = (uploads) => uploads.reduce((sum, { file, bytes }) => sum + bytes - (fs.statSync(file, { throwIfNoEntry: false })?.size ?? 0), 0);

/** Holds room for `{ memberId, file, bytes }` while `receive` writes that file, or throws if there is none. */
export const withRoom = async (upload, receive) => {
  makeFolder(INCOMING);
  const all = [...underWay, upload];
  if (freeBytes(INCOMING) < stillToCome(all) + SPARE_BYTES) throw Object.assign(new Error('No room for an upload.'), { code: 'ENOSPC' });
  if (stillToCome(all.filter(({ memberId }) => memberId === upload.memberId)) > BYTES_PER_MEMBER)
    throw new Problem('too_fast', 'Too many of your uploads are under way. Try again when one has finished.');
  underWay.add(upload);
  return receive().finally(() => underWay.delete(upload));
};
