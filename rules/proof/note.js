// Signed notes with Ed25519, as in c2sp.org/signed-note.
import * as ed25519 from '@noble/ed25519';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base64, hex, utf8 } from '@scure/base';
import { sameBytes } from './merkle.js';

ed25519.hashes.sha512 = sha512;

const ED25519 = 1;
const MAX_SIGNATURES = 100;
const KEY = /^([^\s+]+)\+([0-9a-fA-F]{8})\+(\S{44})$/;
const SIGNATURE = /^— ([^\s+]+) (\S+)$/;
// eslint-disable-next-line no-control-regex -- The format forbids every control character but the newline.
const FORBIDDEN = /[\0-\t\v-\x1f\ud800-\udfff]/u;

/** Says why a key, note, checkpoint or proof cannot be believed. */
export class ProofError extends Error {}

/** The bytes of a base64 text, or a ProofError that names `what` it was. */
export const fromBase64 = (text, what) => {
  try {
    return base64.decode(text);
  } catch {
    throw new ProofError(`${what} is not valid base64.`);
  }
};

const keyIdOf = (name, typedKey) => sha256(concatBytes(utf8.decode(`${name}\n`), typedKey)).slice(0, 4);

/** The text by which a named Ed25519 public key is handed to verifiers. */
export const verifierKeyOf = (name, publicKey) => {
  const typedKey = Uint8Array.of(ED25519, ...publicKey);
  return `${name}+${hex.encode(keyIdOf(name, typedKey))}+${base64.encode(typedKey)}`;
};

/** Reads a verifier key as `{ name, id, publicKey }`. */
export const readKey = (key) => {
  const [, name, id, encoded] = KEY.exec(typeof key === 'string' ? key.trim() : '') ?? [];
  if (!name || FORBIDDEN.test(name)) throw new ProofError('This is not a verifier key. One reads name+1a2b3c4d+base64, on one line.');
  const typedKey = fromBase64(encoded, 'The key');
  if (typedKey.length !== 33 || typedKey[0] !== ED25519) throw new ProofError('The key is not an Ed25519 key.');
  if (hex.encode(keyIdOf(name, typedKey)) !== id.toLowerCase()) throw new ProofError('The key does not match its own id. Copy it again.');
  return { name, id: hex.decode(id), publicKey: typedKey.slice(1) };
};

/** A key's fingerprint for people to compare: the first 16 bytes of the public key's SHA-256, in groups of four digits. */
export const fingerprintOf = (key) =>
  hex
    .encode(sha256(readKey(key).publicKey).slice(0, 16))
    .toUpperCase()
    .match(/.{4}/g)
    .join(' ');

/** Signs a text that ends in a newline. `sign` makes the Ed25519 signature of some bytes with the private half of `key`. */
export const signNote = (text, key, sign) => {
  if (!text.endsWith('\n') || FORBIDDEN.test(text)) throw new ProofError('A note must end in a newline and hold no other control character.');
  const { name, id } = readKey(key);
  return `${text}\n— ${name} ${base64.encode(Uint8Array.of(...id, ...sign(utf8.decode(text))))}\n`;
};

/** Splits a note into its `text` and `signatures`, each `{ name, id, signature }`, without checking any of them. */
export const splitNote = (note) => {
  const isWellFormed = typeof note === 'string' && note.endsWith('\n') && !FORBIDDEN.test(note);
  const gap = isWellFormed ? note.lastIndexOf('\n\n') : -1;
  const lines = gap < 0 ? [] : note.slice(gap + 2, -1).split('\n');
  if (lines.length === 0 || lines.length > MAX_SIGNATURES || !lines.every((line) => SIGNATURE.test(line))) {
    throw new ProofError('This is not a signed note.');
  }
  const signatures = lines.map((line) => {
    const [, name, encoded] = SIGNATURE.exec(line);
    const bytes = fromBase64(encoded, 'A signature');
    return { name, id: bytes.slice(0, 4), signature: bytes.slice(4) };
  });
  return { text: note.slice(0, gap + 1), signatures };
};

/** The text of a note, if `key` signed it. Signatures by other keys are passed over. */
export const openNote = (note, key) => {
  const { name, id, publicKey } = readKey(key);
  const { text, signatures } = splitNote(note);
  const own = signatures.filter((line) => line.name === name && sameBytes(line.id, id));
  if (own.length === 0) throw new ProofError('It is signed with another key.');
  const holds = ({ signature }) => signature.length === 64 && ed25519.verify(signature, utf8.decode(text), publicKey, { zip215: false });
  if (!own.every(holds)) throw new ProofError('Its signature does not match its text.');
  return text;
};

/** A note as it was signed, from a copy that an editor or a mail program has given a byte order mark, CRLF or stray blank lines. */
export const tidyNote = (copy) => `${copy.replace(/[ \t\r]{0,80}\n/g, '\n').trim()}\n`;
