// Checkpoints, as in c2sp.org/tlog-checkpoint: a signed note of a log's name, its size and its root hash.
import { base64 } from '@scure/base';
import { HASH_BYTES } from './merkle.js';
import { fromBase64, openNote, ProofError, readKey, splitNote } from './note.js';

/** The name of an organization's log, which is also the name of its key. */
export const originOf = (orgId) => `sims/${orgId}`;

/** The organization whose log or key has a name. */
export const orgOf = (origin) => {
  const orgId = /^sims\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/.exec(origin)?.[1];
  if (!orgId) throw new ProofError('It does not belong to a SIMS record.');
  return orgId;
};

/** The text of a checkpoint, ready to sign. */
export const checkpointText = ({ origin, size, root }) => `${origin}\n${size}\n${base64.encode(root)}\n`;

/** What a checkpoint claims, `{ origin, size, root, note }`, without checking its signature. */
export const readCheckpoint = (note) => {
  const lines = splitNote(note).text.slice(0, -1).split('\n');
  const [origin, digits, encoded] = lines;
  const size = Number(digits);
  if (lines.length < 3 || lines.includes('') || !/^(0|[1-9]\d*)$/.test(digits) || !Number.isSafeInteger(size)) {
    throw new ProofError('This note is not a checkpoint.');
  }
  const root = fromBase64(encoded, 'The root hash');
  if (root.length !== HASH_BYTES) throw new ProofError('The root hash is not a SHA-256 hash.');
  return { origin, size, root, note };
};

/** A checkpoint as `{ origin, size, root, note }`, if `key` signed it for its own log. Otherwise throws a ProofError. */
export const openCheckpoint = (note, key) => {
  const checkpoint = readCheckpoint(note);
  openNote(note, key);
  if (checkpoint.origin !== readKey(key).name) throw new ProofError('It is the checkpoint of another log.');
  return checkpoint;
};

/** A proof's hashes as base64. */
export const encodeProof = (hashes) => hashes.map((hash) => base64.encode(hash));

/** A proof's hashes from base64. */
export const decodeProof = (texts) => {
  if (!Array.isArray(texts)) throw new ProofError('The proof is not a list of hashes.');
  return texts.map((text) => fromBase64(text, 'The proof'));
};
