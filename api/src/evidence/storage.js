// The files themselves. An upload is written to incoming/ under a name of its own, and linked into media/ before its row is committed.
// That name stays in incoming/ until the outcome is known, so after a crash it shows which stored file may have no row.
import fs from 'node:fs';
import path from 'node:path';
import { fileTypeFromFile } from 'file-type';
import { lengthProblem, MEDIA_FORMATS, NOT_MEDIA, sizeProblem } from '#rules/media/media';
import { invalid, Problem } from '#rules/problem';
import { dataPath } from '../config.js';
import { detachLeftoverMedia, DraftMedia } from '../models/draft-media.js';
import { isStorageKeyUsed } from '../models/media.js';
import { makeFolder, syncPath } from '../utils/files.js';

export const INCOMING = dataPath('incoming');

const keyOf = (name) => `${name.slice(0, 2)}/${name}`;
const remove = (file) => fs.promises.rm(file, { force: true });

/** Where a stored item's file is. */
export const mediaPath = (storageKey) => dataPath('media', storageKey);

// The video library is heavy, so the first video loads it.
const secondsOf = async (file) => {
  const [{ FilePathSource }, { measureVideo }] = await Promise.all([import('mediabunny'), import('#rules/media/video')]);
  return measureVideo(new FilePathSource(file));
};

/** What a received file is, by its bytes alone. It throws if the file breaks a limit. */
export const inspect = async ({ path: file, size: sizeBytes }) => {
  const mimeType = (await fileTypeFromFile(file).catch(() => undefined))?.mime;
  const kind = MEDIA_FORMATS.get(mimeType)?.kind;
  if (!kind) throw invalid({ file: sizeBytes === 0 ? sizeProblem(kind, 0) : NOT_MEDIA });
  const tooLarge = sizeProblem(kind, sizeBytes);
  if (tooLarge) throw new Problem('too_large', tooLarge, { fields: { file: tooLarge } });
  const seconds = kind === 'video' ? await secondsOf(file) : null;
  if (lengthProblem(seconds)) throw invalid({ file: lengthProblem(seconds) });
  return { kind, mimeType, sizeBytes, durationSeconds: seconds && Math.max(1, Math.floor(seconds)) };
};

/** Gives an incoming file its lasting place, safe from a power cut, and returns its storage key. */
export const store = async (name) => {
  const target = mediaPath(keyOf(name));
  await fs.promises.chmod(path.join(INCOMING, name), 0o400);
  syncPath(INCOMING);
  makeFolder(path.dirname(target));
  await fs.promises.link(path.join(INCOMING, name), target);
  syncPath(path.dirname(target));
  return keyOf(name);
};

/** Ends an upload, however it went: its stored file stays only if a row names it. */
export const settleIncoming = async (name) => {
  const key = keyOf(name);
  if (!(await isStorageKeyUsed(key))) await remove(mediaPath(key));
  await remove(path.join(INCOMING, name));
};

/** Ends the uploads that nobody has written to since a time. */
export const sweepIncoming = async (silentSince) => {
  makeFolder(INCOMING);
  for (const name of await fs.promises.readdir(INCOMING)) {
    if (fs.statSync(path.join(INCOMING, name), { throwIfNoEntry: false })?.mtimeMs < silentSince) await settleIncoming(name);
  }
};

/** Removes the uploads of deleted drafts. The row goes last, so that a crash leaves no file unaccounted for. */
export const sweepDraftMedia = async () => {
  for (const { storageKey } of await detachLeftoverMedia()) {
    await remove(mediaPath(storageKey));
    await DraftMedia.destroy({ where: { storageKey } });
  }
};
