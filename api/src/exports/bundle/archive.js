// Opens a zip that nobody vouches for. Nothing is written to disk, and a zip that two programs could read differently is refused.
import fs from 'node:fs';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { ProofError } from '#rules/proof/note';
import { hashChunks } from '../../utils/hash.js';
import { LIMITS } from './format.js';

const [KIND_MASK, PLAIN_FILE, FOLDER] = [0o170000, 0o100000, 0o040000];
// The most that may follow an entry's data: a zip64 data descriptor. A hidden entry needs more.
const DESCRIPTOR_BYTES = 24;

/** A name or message from a bundle, made safe for a terminal. */
export const printable = (text) => text.slice(0, 200).replace(/[\p{C}\p{Zl}\p{Zp}]/gu, '?');

const asciiOf = (name) => name.replaceAll('\\', '/').replace(/[^ -~]/g, '');

const reading = async (what, read) => {
  try {
    return await read();
  } catch (error) {
    if (error instanceof ProofError) throw error;
    const escaping = /^(?:absolute path|invalid relative path): (.*)/s.exec(error.message);
    throw new ProofError(
      escaping ? `${printable(escaping[1])} escapes the bundle's folder.` : `${what} cannot be read (${printable(error.message)}).`
    );
  }
};

const entriesOf = (zip) =>
  new Promise((resolve, reject) => {
    const entries = [];
    zip.on('error', reject).on('end', () => resolve(entries));
    zip.on('entry', (entry) => {
      entries.push(entry);
      zip.readEntry();
    });
    zip.readEntry();
  });

// A program that streams a zip goes by the headers before each file, and others by the directory at its end. They must agree.
const assertOneReading = async (zip, entries, directoryStart) => {
  const hidden = new ProofError("The zip's entries overlap, or it holds data that its directory does not list.");
  const follows = (start, end) => start >= end && start <= end + DESCRIPTOR_BYTES;
  let end = 0;
  for (const entry of entries.toSorted((a, b) => a.relativeOffsetOfLocalHeader - b.relativeOffsetOfLocalHeader)) {
    if (!follows(entry.relativeOffsetOfLocalHeader, end)) throw hidden;
    const header = await promisify(zip.readLocalFileHeader).call(zip, entry);
    const sameName = header.fileName.equals(entry.fileNameRaw) && asciiOf(entry.fileNameRaw.toString('latin1')) === asciiOf(entry.fileName);
    if (!sameName || header.compressionMethod !== entry.compressionMethod) {
      throw new ProofError(`The zip describes ${printable(entry.fileName)} in two different ways.`);
    }
    end = header.fileDataStart + entry.compressedSize;
  }
  if (!follows(directoryStart, end)) throw hidden;
};

// The library stops a file as soon as it outgrows its stated size.
const fileOf = (zip, entry, name) => ({
  size: entry.uncompressedSize,

  /** The file's `sha256`, and with `keep` its `bytes`. */
  read: (keep) =>
    reading(printable(name), async () => {
      const kept = [];
      const stream = await promisify(zip.openReadStream).call(zip, entry);
      const sha256 = await hashChunks(stream, (chunk) => keep && kept.push(chunk));
      return { sha256, bytes: Buffer.concat(kept) };
    }),
});

const filesOf = (zip, entries) => {
  const files = new Map();
  for (const entry of entries) {
    const name = entry.fileName.replace(/^(\.\/)+/, '');
    const kind = (entry.externalFileAttributes >>> 16) & KIND_MASK;
    const isFolder = entry.fileName.endsWith('/');
    if (![0, isFolder ? FOLDER : PLAIN_FILE].includes(kind) || (isFolder && entry.uncompressedSize > 0)) {
      throw new ProofError(`${printable(name)} is a link, or something else that is not a plain file.`);
    }
    if (files.has(name)) throw new ProofError(`${printable(name)} is in the zip twice.`);
    if (!isFolder) files.set(name, fileOf(zip, entry, name));
  }
  return files;
};

/** Gives `use` a zip's `files`, a Map from name to `{ size, read }`, and the zip's own `size`. Throws a ProofError for a bad zip. */
export const withArchive = async (path, use) => {
  if (!fs.statSync(path, { throwIfNoEntry: false })?.isFile())
    throw new ProofError(`There is no file ${path}. Give the bundle's zip, not its folder.`);
  const zip = await reading('The zip', () => promisify(yauzl.open)(path, { lazyEntries: true, autoClose: false }));
  try {
    if (zip.entryCount > LIMITS.entries) throw new ProofError(`The zip has ${zip.entryCount} entries. A bundle has at most ${LIMITS.entries}.`);
    const directoryStart = zip.readEntryCursor;
    const entries = await reading('The zip', () => entriesOf(zip));
    await reading('The zip', () => assertOneReading(zip, entries, directoryStart));
    return await use({ files: filesOf(zip, entries), size: zip.fileSize });
  } finally {
    zip.close();
  }
};
