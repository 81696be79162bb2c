import { promisify } from 'node:util';
import jwt from 'jsonwebtoken';
import { Problem } from '#rules/problem';
import { config } from '../config.js';
import { advanceSession, createSession, endSession, findLiveSessions, findSessionMember } from '../models/session.js';
import { fitsSeal } from './credentials.js';
import { keyedHash, keyFor, sameHash } from '../secrets.js';

const REFRESH_TOKEN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(\d{1,9})\.[\w-]+$/;

const refreshTokenOf = ({ id, memberId }, generation) => `${id}.${generation}.${keyedHash('refresh', `${id} ${memberId} ${generation}`)}`;

const tokensOf = (session) => ({
  accessToken: jwt.sign({ sid: session.id }, keyFor('access'), { subject: session.memberId, expiresIn: config.ACCESS_TOKEN_SECONDS }),
  refreshToken: refreshTokenOf(session, session.generation),
});

/** Signs a member in on one device, and returns `{ member, accessToken, refreshToken }`. `passwordHash` is the one that they just matched. */
export const startSession = async (member, passwordHash) => {
  const session = await createSession(member.id, passwordHash);
  if (!session) throw new Problem('signed_out');
  return { member, ...tokensOf(session) };
};

/** The active member behind an access token's claims, with `sessionId`, and the log's last event as `seenSeq`. */
export const memberOfSession = async ({ sid, sub }) => {
  const found = await findSessionMember(sid, sub);
  if (!found) return undefined;
  const { seal, ...member } = found;
  return fitsSeal(member, seal) ? member : undefined;
};

/** The same for an access token that does not come in a request's header. */
export const memberOfToken = async (token) => {
  const claims = await promisify(jwt.verify)(token, keyFor('access'), { algorithms: ['HS256'] }).catch(() => undefined);
  return claims && memberOfSession(claims);
};

const sessionOfToken = async (token) => {
  const [, id, digits] = token.match(REFRESH_TOKEN) ?? [];
  const [session] = id ? await findLiveSessions([id]) : [];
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
  const renewed = await advanceSession(id, generation + 1);
  const signedIn = renewed && (await memberOfSession({ sid: id, sub: memberId }));
  if (!signedIn) {
    await endSession(id);
    throw new Problem('signed_out');
  }
  const { sessionId, seenSeq, ...member } = signedIn;
  return { member, ...tokensOf(renewed) };
};
