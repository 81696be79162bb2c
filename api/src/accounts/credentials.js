import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { inTransaction, row, rows, sql } from '../db/query.js';
import { keyedHash, sameHash } from '../secrets.js';

// 32 MB a hash, the least that the allocator hands back afterwards; it would keep smaller blocks, one for each thread.
const COST = { N: 2 ** 15, r: 8, p: 3, maxmem: 2 ** 26 };

// Two at a time, so a shift that signs in together fits in a small server and leaves threads for its files.
export const HASHES_AT_ONCE = 2;
const inTurn = pLimit(HASHES_AT_ONCE);
const stretch = (...input) => inTurn(promisify(scrypt), ...input);
const credentialsOf = (member) => row(sql`SELECT * FROM credentials WHERE "memberId" = ${member.id}`);

/** A password's hash. It is keyed from DATA_DIR and names its member, so it cannot be made in the database or moved to another row. */
export const hashPassword = async (member, password, salt = randomBytes(16).toString('base64url')) => {
  const stretched = await stretch(password, salt, 32, COST);
  return `${salt}.${keyedHash('password', `${member.id} ${stretched.toString('hex')}`)}`;
};

/** The member's password hash, or '' if there is no such member. */
export const storedHashOf = async (member) => (member && (await credentialsOf(member))?.passwordHash) ?? '';

/** The stored hash if this is the member's password, else null. It takes as long when there is no such member. */
export const matchPassword = async (member, password) => {
  const stored = await storedHashOf(member);
  const offered = await hashPassword(member ?? {}, password, stored.split('.')[0]);
  return sameHash(offered, stored) ? stored : null;
};

export const storePassword = (member, passwordHash) =>
  rows(sql`UPDATE credentials SET "passwordHash" = ${passwordHash} WHERE "memberId" = ${member.id}`);

// The seal covers what an account opens. An address or a role that was put straight into the database breaks it, and opens nothing.
const sealOf = ({ id, orgId, email, role, active }) => keyedHash('member', JSON.stringify([id, orgId, email, role, active]));

export const fitsSeal = (member, seal) => sameHash(seal, sealOf(member));

export const isSealed = async (member) => fitsSeal(member, (await credentialsOf(member))?.seal ?? '');

const sealedMembers = () => rows(sql`SELECT m.*, c.seal FROM members m JOIN credentials c ON c."memberId" = m.id`);

/** Whether any account was sealed with the keys in DATA_DIR. */
export const someSealFits = async () => (await sealedMembers()).some((member) => fitsSeal(member, member.seal));

/** Seals every account as it stands, if the keys that sealed them were lost. Returns whether it did. Their passwords went with the keys. */
export const resealAccounts = () =>
  inTransaction(async () => {
    const members = await sealedMembers();
    if (members.length === 0 || members.some((member) => fitsSeal(member, member.seal))) return false;
    for (const member of members) await rows(sql`UPDATE credentials SET seal = ${sealOf(member)} WHERE "memberId" = ${member.id}`);
    return true;
  });

/** Carries the seal over a change of a member. A broken seal stays broken until the member is changed back. */
export const moveSeal = (before, after) =>
  rows(sql`UPDATE credentials SET seal = ${sealOf(after)} WHERE "memberId" = ${before.id} AND seal = ${sealOf(before)}`);

export const createCredentials = (member, passwordHash) =>
  rows(sql`INSERT INTO credentials VALUES (${member.id}, ${member.orgId}, ${passwordHash}, ${sealOf(member)})`);
