import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { inTransaction } from '../db/query.js';
import { Credential, sealedMembers } from '../models/credential.js';
import { keyedHash, sameHash } from '../secrets.js';

// 32 MB a hash. The memory allocator returns blocks this large to the system, and would keep smaller ones for each thread.
const COST = { N: 2 ** 15, r: 8, p: 3, maxmem: 2 ** 26 };

// Two at a time, so a shift that signs in together fits in a small server and leaves threads for its files.
export const HASHES_AT_ONCE = 2;
const inTurn = pLimit(HASHES_AT_ONCE);
const stretch = (...input) => inTurn(promisify(scrypt), ...input);

/** A password's hash. It is keyed from DATA_DIR and names its member, so it cannot be made in the database or moved to another row. */
export const hashPassword = async (member, password, salt = randomBytes(16).toString('base64url')) => {
  const stretched = await stretch(password, salt, 32, COST);
  return `${salt}.${keyedHash('password', `${member.id} ${stretched.toString('hex')}`)}`;
};

/** The member's password hash, or '' if there is no such member. */
export const storedHashOf = async (member) => (member && (await Credential.findByPk(member.id))?.passwordHash) ?? '';

/** The stored hash if this is the member's password, else null. It takes as long when there is no such member. */
export const matchPassword = async (member, password) => {
  const stored = await storedHashOf(member);
  const offered = await hashPassword(member ?? {}, password, stored.split('.')[0]);
  return sameHash(offered, stored) ? stored : null;
};

// The seal covers what an account opens. An address or a role that was put straight into the database breaks it, and opens nothing.
const sealOf = ({ id, orgId, email, role, active }) => keyedHash('member', JSON.stringify([id, orgId, email, role, active]));

export const fitsSeal = (member, seal) => sameHash(seal, sealOf(member));

export const isSealed = async (member) => fitsSeal(member, (await Credential.findByPk(member.id))?.seal ?? '');

/** Whether any account was sealed with the keys in DATA_DIR. */
export const someSealFits = async () => (await sealedMembers()).some((member) => fitsSeal(member, member.seal));

/** Seals every account as it stands, if the keys that sealed them were lost. Returns whether it did. Their passwords went with the keys. */
export const resealAccounts = () =>
  inTransaction(async () => {
    const members = await sealedMembers();
    if (members.length === 0 || members.some((member) => fitsSeal(member, member.seal))) return false;
    for (const member of members) await Credential.update({ seal: sealOf(member) }, { where: { memberId: member.id } });
    return true;
  });

/** Carries the seal over a change of a member. A broken seal stays broken until the member is changed back. */
export const moveSeal = (before, after) => Credential.update({ seal: sealOf(after) }, { where: { memberId: before.id, seal: sealOf(before) } });

export const createCredentials = (member, passwordHash) =>
  Credential.create({ memberId: member.id, orgId: member.orgId, passwordHash, seal: sealOf(member) });
