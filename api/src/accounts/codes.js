// Invites and resets are both grants: a recorded row with a `state` and an `expiresAt`, opened by a single-use code.
// The code is a keyed hash of the grant's terms, so it opens no grant whose member, role or expiry was altered in the database.
import { base32crockford } from '@scure/base';
import { CODE_LENGTH, showCode } from '#rules/accounts/codes';
import { raw, row, rows, sql } from '../db/query.js';
import { updated } from '../record/changes.js';
import { keyedHash, sameHash } from '../secrets.js';

const TABLES = { invite: raw('invites'), reset: raw('resets') };

/** The code for a text, which only the holder of DATA_DIR can make. */
export const codeFor = (purpose, text) => base32crockford.encode(Buffer.from(keyedHash(purpose, text), 'base64url')).slice(0, CODE_LENGTH);

const codeOf = ({ id, orgId, email, role, memberId, via, issuedBy, expiresAt }) =>
  codeFor('code', JSON.stringify([id, orgId, email, role, memberId, via, issuedBy, expiresAt]));

const lookupHashOf = (code) => keyedHash('code lookup', code);

/** Makes a new grant findable by its code. */
export const storeCode = (grant) => rows(sql`INSERT INTO codes VALUES (${lookupHashOf(codeOf(grant))}, ${grant.orgId}, ${grant.id})`);

/** A grant with its `code`, for the one reply or message that hands it over. */
export const withCode = (grant) => ({ ...grant, code: showCode(codeOf(grant)) });

export const findGrant = (entity, id) => row(sql`SELECT * FROM ${TABLES[entity]} WHERE id = ${id}`);

/** The invite or reset that a code belongs to, usable or not, or null. */
export const grantOfCode = async (entity, code) => {
  const grant = await row(sql`SELECT g.* FROM codes c JOIN ${TABLES[entity]} g ON g.id = c."subjectId" WHERE c.hash = ${lookupHashOf(code)}`);
  return grant && sameHash(codeOf(grant), code) ? grant : null;
};

/** An organization's invites or resets that can still be used and meet an SQL condition. */
export const openGrants = (entity, orgId, condition) =>
  rows(sql`SELECT * FROM ${TABLES[entity]} WHERE "orgId" = ${orgId} AND state = 'pending' AND "expiresAt" > now() AND (${condition})`);

export const used = (entity, grant) => updated(entity, grant, { state: 'used' }, { action: 'use' });

export const revoked = (entity, grant) => updated(entity, grant, { state: 'revoked' }, { action: 'revoke' });

/** The changes that revoke the open grants that meet an SQL condition. */
export const revokeGrants = async (entity, orgId, condition) => (await openGrants(entity, orgId, condition)).map((grant) => revoked(entity, grant));
