// The first half of checking a bundle: its files are exactly those that its key signed.
import { fingerprintOf, openNote, ProofError, splitNote } from '#rules/proof/note';
import { printable } from './archive.js';
import { FILES, LIMITS, manifestShape, signedTextOf } from './format.js';

const APPLE_DOUBLE = Buffer.from('00051607', 'hex');
const FINDER_NOTE_BYTES = 4096;
const READ_WHOLE = [FILES.checkpoint, FILES.events, FILES.proofs];

/** Runs a check, and says of a failure which file it is about. */
export const about = (name, check) => {
  try {
    return check();
  } catch (error) {
    throw new ProofError(`${name}: ${error instanceof ProofError ? error.message : 'It is not in the form that a bundle gives it.'}`);
  }
};

// Compressing a folder in the macOS Finder adds a small note of each file's attributes, which unpacks to no file.
const isFinderNote = async (name, files) => {
  const [, folder = '', base] = /^__MACOSX\/(.*\/)?\._([^/]+)$/.exec(name) ?? [];
  const describes = (other) => other === `${folder}${base}` || other.startsWith(`${folder}${base}/`);
  if (!base || ![...files.keys()].some(describes) || files.get(name).size > FINDER_NOTE_BYTES) return false;
  return (await files.get(name).read(true)).bytes.subarray(0, 4).equals(APPLE_DOUBLE);
};

// Zipping the unpacked folder again puts everything under that folder's name.
const folderOf = (files) => {
  const manifests = [...files.keys()].filter((name) => `/${name}`.endsWith(`/${FILES.manifest}`));
  if (manifests.length === 0) throw new ProofError(`${FILES.manifest} is missing, so this is not a case bundle.`);
  return manifests.sort((a, b) => a.length - b.length)[0].slice(0, -FILES.manifest.length);
};

const readSmall = async (file, name) => {
  if (!file) throw new ProofError(`${name} is missing.`);
  if (file.size > LIMITS.manifestBytes) throw new ProofError(`${name} is far larger than any that a bundle has.`);
  return (await file.read(true)).bytes;
};

const openManifest = async (find, givenKey) => {
  const bytes = await readSmall(find(FILES.manifest), FILES.manifest);
  const note = (await readSmall(find(FILES.signature), FILES.signature)).toString();
  const manifest = about(FILES.manifest, () => manifestShape.parse(JSON.parse(bytes)));
  const fingerprint = about(FILES.manifest, () => fingerprintOf(manifest.key));
  if (givenKey && fingerprintOf(givenKey) !== fingerprint) {
    throw new ProofError(`The bundle names the key ${fingerprint}, and not the one you gave (${fingerprintOf(givenKey)}).`);
  }
  const text = about(FILES.signature, () => openNote(note, givenKey ?? manifest.key));
  if (splitNote(note).signatures.length > 1) throw new ProofError(`${FILES.signature} has been changed: a signature was added.`);
  if (!text.startsWith(`${manifest.format}\n`)) throw new ProofError(`${FILES.signature} is not the signature of a bundle.`);
  if (text !== signedTextOf(bytes, manifest.format)) throw new ProofError(`${FILES.manifest} has been changed since it was signed.`);
  return manifest;
};

/** An archive's `manifest`, the `faults` of its files, and the `texts` of those that hold the proofs. Throws if nothing is signed. */
export const checkSignedFiles = async ({ files, size }, givenKey) => {
  const folder = folderOf(files);
  const find = (path) => files.get(`${folder}${path}`);
  const manifest = await openManifest(find, givenKey);
  // With a trusted key the signed sizes bound the work. Without one, a bomb could have signed itself.
  if (!givenKey && manifest.files.reduce((sum, file) => sum + file.size, 0) > LIMITS.unpackedBytes + LIMITS.ratio * size) {
    throw new ProofError(`It would unpack to more than ${LIMITS.ratio} times its size, like a zip bomb. If you trust its source, give --key.`);
  }

  const [faults, texts] = [[], new Map()];
  const known = new Set([FILES.manifest, FILES.signature, ...manifest.files.map(({ path }) => path)].map((path) => `${folder}${path}`));
  for (const name of files.keys()) {
    if (!known.has(name) && !(await isFinderNote(name, files))) faults.push(`${printable(name)} has been added.`);
  }
  for (const { path, size: signedSize, sha256 } of manifest.files) {
    const found = find(path)?.size === signedSize && (await find(path).read(READ_WHOLE.includes(path)));
    if (found?.sha256 !== sha256) faults.push(`${printable(path)} ${find(path) ? 'has been changed' : 'is missing'}.`);
    else if (READ_WHOLE.includes(path)) texts.set(path, found.bytes.toString());
  }
  return { manifest, faults, texts };
};
