// Each organization signs with a key of its own, derived from the secret in DATA_DIR.
import { createPrivateKey, createPublicKey, sign } from 'node:crypto';
import { originOf } from '#rules/proof/checkpoint';
import { signNote, verifierKeyOf } from '#rules/proof/note';
import { keyFor } from '../secrets.js';

// What precedes the seed in an Ed25519 key's PKCS #8 form (RFC 8410).
const PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

const pairs = new Map();

const pairOf = (orgId) => {
  if (!pairs.has(orgId)) {
    const seed = keyFor(`checkpoint ${orgId}`).export();
    const privateKey = createPrivateKey({ key: Buffer.concat([PKCS8_PREFIX, seed]), format: 'der', type: 'pkcs8' });
    const publicKey = Buffer.from(createPublicKey(privateKey).export({ format: 'jwk' }).x, 'base64url');
    pairs.set(orgId, { privateKey, key: verifierKeyOf(originOf(orgId), publicKey) });
  }
  return pairs.get(orgId);
};

/** The verifier key of an organization's notes. */
export const verifierKey = (orgId) => pairOf(orgId).key;

/** Signs a text that ends in a newline. A text that is no checkpoint must not begin with the log's origin on a line of its own. */
export const signFor = (orgId, text) => signNote(text, verifierKey(orgId), (bytes) => sign(null, bytes, pairOf(orgId).privateKey));
