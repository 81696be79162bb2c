import { createHmac, createSecretKey, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';
import { dataPath } from './config.js';
import { readOrCreate } from './utils/files.js';

const keys = new Map();

/** A 32-byte key for one purpose, derived from the secret in DATA_DIR. The database never sees either. */
export const keyFor = (purpose) => {
  if (!keys.has(purpose)) {
    const secret = readOrCreate(dataPath('keys', 'secret'), () => randomBytes(32));
    keys.set(purpose, createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, 32))));
  }
  return keys.get(purpose);
};

/** A hash of a text that only the holder of DATA_DIR can make. */
export const keyedHash = (purpose, text) => createHmac('sha256', keyFor(purpose)).update(text).digest('base64url');

/** Compares two hashes in constant time. */
export const sameHash = (a, b) => Buffer.byteLength(a) === Buffer.byteLength(b) && timingSafeEqual(Buffer.from(a), Buffer.from(b));
