import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { row, rows, sql } from '../db/query.js';
import { keyedHash, sameHash } from './secrets.js';

// 16 MB a hash, so a shift that signs in together fits in a small server; the five passes make up the work.
const COST = { N: 2 ** 14, r: 8, p: 5 };

const stretch = promisify(scrypt);
const identityOf = ({ id, orgId, email }) => JSON.stringify([id, orgId, email]);
const addressSealOf = (member) => keyedHash('address', identityOf(member));
const credentialsOf = (member) => row(sql`SELECT * FROM credentials WHERE "memberId" = ${member.id}`);

/** A password's hash. It is keyed from DATA_DIR and names its member, so it cannot be made in the database or moved to another row. */
export const hashPassword = async (member, password, salt = randomBytes(16).toString('base64url')) => {
  const stretched = await stretch(password, salt, 32, COST);
  return `${salt}.${keyedHash('password', `${identityOf(member)} ${stretched.toString('hex')}`)}`;
};

export const storePassword = (member, passwordHash) =>
  rows(
    sql`INSERT INTO credentials VALUES (${member.id}, ${member.orgId}, ${passwordHash}, ${addressSealOf(member)})
        ON CONFLICT ("memberId") DO UPDATE SET "passwordHash" = excluded."passwordHash", "addressSeal" = excluded."addressSeal"`
  );

/** The stored hash if this is the member's password, else null. It takes as long when there is no such member. */
export const matchPassword = async (member, password) => {
  const stored = (member && (await credentialsOf(member))?.passwordHash) ?? '';
  const offered = await hashPassword(member ?? {}, password, stored.split('.')[0]);
  return sameHash(offered, stored) ? stored : null;
};

/** Whether a member's address is the one that they joined with, and not one put into the database to catch a reset code. */
export const hasOwnAddress = async (member) => sameHash((await credentialsOf(member))?.addressSeal ?? '', addressSealOf(member));
