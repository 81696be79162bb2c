// Files that must survive a power cut. All are readable by their owner alone.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

/** Syncs a file, or a folder's list of names, to disk. */
export const syncPath = (target) => {
  const descriptor = fs.openSync(target, 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
};

/** How many bytes are left on a folder's disk. */
export const freeBytes = (folder) => {
  const { bavail, bsize } = fs.statfsSync(folder);
  return bavail * bsize;
};

export const makeFolder = (folder) => {
  const first = fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  if (!first) return;
  for (let made = folder; made.length >= first.length; made = path.dirname(made)) syncPath(path.dirname(made));
};

const publish = (file, content, putInPlace) => {
  makeFolder(path.dirname(file));
  const scratch = `${file}.${randomUUID()}.tmp`;
  try {
    fs.writeFileSync(scratch, content, { mode: 0o600, flush: true });
    putInPlace(scratch, file);
    syncPath(path.dirname(file));
  } finally {
    fs.rmSync(scratch, { force: true });
  }
};

/** Replaces a file whole: a reader sees the old content or the new. */
export const replaceFile = (file, content) => publish(file, content, fs.renameSync);

/** Reads a file, first creating it if it is absent. When processes race, all read the same winner. */
export const readOrCreate = (file, makeContent) => {
  try {
    if (!fs.existsSync(file)) publish(file, makeContent(), fs.linkSync);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  }
  return fs.readFileSync(file);
};
