// A backup is a zip whose comment, the file's last 64 bytes, is the SHA-256 of all that comes before it.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { OperatorError } from '../errors.js';
import { makeFolder, syncPath } from '../utils/files.js';
import { hashFile } from '../utils/hash.js';

const MARK = 'sims backup sha256:';
const DIGITS = 64;
const ENTRY = /^(manifest\.json|(log|tables)\/[\w-]+\.jsonl|(keys|record|media)(\/[\w-][\w.-]*)+)$/;

/** Whether a backup may hold an entry of this name. No such name leads out of its folder. */
export const isEntryName = (name) => ENTRY.test(name);

const sealOf = async (file) => {
  const handle = await fs.promises.open(file);
  try {
    const { size } = await handle.stat();
    const tail = Buffer.alloc(MARK.length + DIGITS);
    await handle.read(tail, 0, tail.length, Math.max(0, size - tail.length));
    return { size, digest: tail.toString('latin1').startsWith(MARK) ? tail.toString('latin1', MARK.length) : null };
  } finally {
    await handle.close();
  }
};

const digestOf = (file, size) => hashFile(file, { end: size - DIGITS - 1 });

/** Whether writing a backup here would destroy nothing but an earlier backup. */
export const isReplaceable = async (file) => {
  const stats = fs.lstatSync(file, { throwIfNoEntry: false });
  return !stats || (stats.isFile() && (stats.size === 0 || Boolean((await sealOf(file)).digest)));
};

/** Writes entries, each `{ name, open }` where `open` gives its stream, to a file that only its owner can read. It appears whole or not at all. */
export const writeArchive = async (file, entries) => {
  const scratch = `${file}.${randomUUID()}.tmp`;
  const zip = new yazl.ZipFile();
  const fail = (error) => zip.outputStream.destroy(error);
  zip.on('error', fail);
  try {
    const written = pipeline(zip.outputStream, fs.createWriteStream(scratch, { flags: 'wx', mode: 0o600 }));
    for (const { name, open } of entries) {
      // Photos, videos and hashes do not shrink.
      zip.addReadStreamLazy(name, { mode: 0o100600, compress: name.endsWith('.jsonl') }, (ready) => ready(null, open().on('error', fail)));
    }
    zip.end({ comment: MARK + '0'.repeat(DIGITS) });
    await written;
    const { size } = await fs.promises.stat(scratch);
    const digest = await digestOf(scratch, size);
    await pipeline([digest], fs.createWriteStream(scratch, { flags: 'r+', start: size - DIGITS, flush: true }));
    fs.renameSync(scratch, file);
    syncPath(path.dirname(file));
    return size;
  } finally {
    fs.rmSync(scratch, { force: true });
  }
};

const eachEntry = (zip, action) =>
  new Promise((resolve, reject) => {
    zip.on('error', reject).on('end', resolve);
    zip.on('entry', (entry) => action(entry).then(() => zip.readEntry(), reject));
    zip.readEntry();
  });

/** Refuses a file that is not a backup, or is not byte for byte as it was written. */
export const assertIntact = async (file) => {
  if (!fs.statSync(file, { throwIfNoEntry: false })?.isFile()) throw new OperatorError(`There is no file ${file}.`);
  const { size, digest } = await sealOf(file);
  if (!digest) throw new OperatorError(`${file} is not a sims backup, or has been cut short.`);
  if ((await digestOf(file, size)) !== digest) throw new OperatorError(`${file} is damaged: it does not match its own checksum.`);
};

/** Unpacks a backup into a new folder, as plain files that only their owner can read. */
export const unpackArchive = async (file, folder) => {
  let zip;
  try {
    zip = await promisify(yauzl.open)(file, { lazyEntries: true, autoClose: false, strictFileNames: true });
    await eachEntry(zip, async (entry) => {
      if (!isEntryName(entry.fileName)) throw new Error(`it holds an entry named ${JSON.stringify(entry.fileName)}`);
      const target = path.join(folder, entry.fileName);
      makeFolder(path.dirname(target));
      await pipeline(await promisify(zip.openReadStream).call(zip, entry), fs.createWriteStream(target, { flags: 'wx', mode: 0o600, flush: true }));
      syncPath(path.dirname(target));
    });
  } catch (error) {
    throw new OperatorError(`${file} cannot be unpacked: ${error.message}.`);
  } finally {
    zip?.close();
  }
};
