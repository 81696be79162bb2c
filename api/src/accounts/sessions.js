import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { Problem } from '#rules/problem';
import { config } from '../config.js';
import { row, rows, sql } from '../db/query.js';
import { fitsSeal } from './credentials.js';
import { keyedHash, keyFor, sameHash } from '../secrets.js';

const IDLE_LIFE = '90 days';
const REFRESH_TOKEN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(\d{1,9})\.[\w-]+$/;

const refreshTokenOf = ({ id, memberId }, generation) => `${id}.${generation}.${keyedHash('refresh', `${id} ${memberId} ${generation}`)}`;

const tokensOf = (session) => ({
  accessToken: jwt.sign({ sid: session.id }, keyFor('access'), { subject: session.memberId, expiresIn: config.ACCESS_TOKEN_SECONDS }),
  refreshToken: refreshTokenOf(session, session.generation),
});

/**
 * Signs a member in on one device, and returns `{ member, accessToken, refreshToken }`. `passwordHash` is the one that they just
 * matched: the row locks keep a sign-in from outliving a reset or a deactivation that overtakes it.
 */
export const startSession = async (member, passwordHash) => {
  await rows(sql`DELETE FROM sessions WHERE "memberId" = ${member.id} AND "expiresAt" < now()`);
  const session = await row(
    sql`INSERT INTO sessions SELECT ${randomUUID()}, m."orgId", m.id, 0, now() + ${IDLE_LIFE}::interval
        FROM members m JOIN credentials c ON c."memberId" = m.id
        WHERE m.id = ${member.id} AND m.active AND c."passwordHash" = ${passwordHash} FOR SHARE RETURNING *`
  );
  if (!session) throw new Problem('signed_out');
  return { member, ...tokensOf(session) };
};

const findMember = ({ sid, sub }) =>
  row(
    sql`SELECT m.*, s.id AS "sessionId", c.seal,
          (SELECT seq FROM audit_events WHERE "orgId" = m."orgId" ORDER BY seq DESC LIMIT 1) AS "seenSeq"
        FROM sessions s JOIN members m ON m.id = s."memberId" JOIN credentials c ON c."memberId" = m.id
        WHERE s.id = ${sid} AND m.id = ${sub} AND m.active`,
    'member of session'
  );

/** The active member behind an access token's claims, with `sessionId`, and the log's last event as `seenSeq`. Asked on every request. */
export const memberOfSession = async (claims) => {
  const found = await findMember(claims);
  if (!found) return undefined;
  const { seal, ...member } = found;
  return fitsSeal(member, seal) ? member : undefined;
};

/** The same for an access token that does not come in a request's header. */
export const memberOfToken = (token) =>
  new Promise((resolve) =>
    jwt.verify(token, keyFor('access'), { algorithms: ['HS256'] }, (error, claims) => resolve(error ? undefined : memberOfSession(claims)))
  );

const endSession = (id) => rows(sql`DELETE FROM sessions WHERE id = ${id}`);

/** Signs a member out on every device. */
export const endSessionsOf = (memberId) => rows(sql`DELETE FROM sessions WHERE "memberId" = ${memberId}`);

const sessionOfToken = async (token) => {
  const [, id, digits] = token.match(REFRESH_TOKEN) ?? [];
  const session = id && (await row(sql`SELECT id, "memberId" FROM sessions WHERE id = ${id} AND "expiresAt" > now()`));
  return session && sameHash(token, refreshTokenOf(session, Number(digits))) ? { ...session, generation: Number(digits) } : null;
};

/** Ends the session of a refresh token, if it still has one. */
export const signOut = async (token) => {
  const session = await sessionOfToken(token);
  if (session) await endSession(session.id);
};

/**
 * Trades a refresh token for the next, and returns `{ member, accessToken, refreshToken }`. A token works until its successor has
 * been used, so a lost reply does no harm. After that it can only be a copy, and showing it ends the session.
 */
export const renewSession = async (token) => {
  const { id, memberId, generation } = (await sessionOfToken(token)) ?? {};
  if (!id) throw new Problem('signed_out');
  const renewed = await row(
    sql`UPDATE sessions SET generation = ${generation + 1}, "expiresAt" = now() + ${IDLE_LIFE}::interval
        WHERE id = ${id} AND generation <= ${generation + 1} RETURNING *`
  );
  const { sessionId, seenSeq, ...member } = (renewed && (await memberOfSession({ sid: id, sub: memberId }))) ?? {};
  if (!sessionId) {
    await endSession(id);
    throw new Problem('signed_out');
  }
  return { member, ...tokensOf(renewed) };
};
