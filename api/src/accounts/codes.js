// Invites and resets are both grants: a recorded row with a `state` and an `expiresAt`, opened by a single-use code.
// The code is a keyed hash of the grant's terms, so it opens no grant whose member, role or expiry was altered in the database.
import { base32crockford } from '@scure/base';
import { CODE_LENGTH, showCode } from '#rules/accounts/codes';
import { Code, openGrants } from '../models/code.js';
import { updated } from '../record/changes.js';
import { keyedHash, sameHash } from '../secrets.js';

/** The code for a text, which only the holder of DATA_DIR can make. */
export const codeFor = (purpose, text) => base32crockford.encode(Buffer.from(keyedHash(purpose, text), 'base64url')).slice(0, CODE_LENGTH);

const codeOf = ({ id, orgId, email, role, memberId, via, issuedBy, expiresAt }) =>
  codeFor('code', JSON.stringify([id, orgId, email, role, memberId, via, issuedBy, expiresAt]));

const lookupHashOf = (code) => keyedHash('code lookup', code);

/** Makes a new grant findable by its code. */
export const storeCode = (grant) => Code.create({ hash: lookupHashOf(codeOf(grant)), orgId: grant.orgId, subjectId: grant.id });

/** A grant with its `code`, for the one reply or message that hands it over. */
export const withCode = (grant) => ({ ...grant, code: showCode(codeOf(grant)) });

/** The row of `Invite` or `Reset` that a code belongs to, usable or not, or null. */
export const grantOfCode = async (model, code) => {
  const stored = await Code.findByPk(lookupHashOf(code));
  const grant = stored && (await model.findByPk(stored.subjectId));
  return grant && sameHash(codeOf(grant), code) ? grant : null;
};

export const used = (entity, grant) => updated(entity, grant, { state: 'used' }, { action: 'use' });

export const revoked = (entity, grant) => updated(entity, grant, { state: 'revoked' }, { action: 'revoke' });

/** The changes that revoke some `openGrants`, except the one with the id `keptId`. */
export const revokeGrants = async (model, orgId, where, keptId) =>
  (await openGrants(model, orgId, where)).filter(({ id }) => id !== keptId).map((grant) => revoked(model.options.entity, grant));
