import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, toIso } from '#rules/time/clock';
import { rows, sql } from '../db/query.js';
import { queueResetMail, ResetMail } from '../models/reset-mail.js';
import { created, noted } from '../record/changes.js';
import { record } from '../record/write.js';
import { openGrants, revokeGrants, storeCode, withCode } from './codes.js';
import { memberByEmail } from './members.js';
import { isSealed, storePassword } from './credentials.js';
import { endSessionsOf } from './sessions.js';

const LIFE = { email: HOUR, director: 24 * HOUR, operator: 24 * HOUR };
const WORTH_RESENDING = 15 * MINUTE;
const MAX_NOTICES = 25;

const newReset = (member, { id = randomUUID(), via, issuedBy = null }) => {
  const now = Date.now();
  return { id, orgId: member.orgId, memberId: member.id, via, issuedBy, state: 'pending', createdAt: toIso(now), expiresAt: toIso(now + LIFE[via]) };
};

const issued = (reset) => created('reset', reset, { action: 'issue' });

/** The decision by which a director or the operator issues a code. It replaces earlier ones and signs the member out everywhere. */
export const issueReset = async (member, terms) => {
  const reset = newReset(member, terms);
  return {
    changes: [issued(reset), ...(await revokeGrants('reset', member.orgId, sql`"memberId" = ${member.id}`))],
    alongside: async () => {
      await storeCode(reset);
      await endSessionsOf(member.id);
    },
  };
};

/** The decision that sets a password, with the `change` that records it. Every session ends, and so does every other open code. */
export const replacePassword = async (member, passwordHash, change = noted('password', 'change', { memberId: member.id })) => ({
  changes: [change, ...(await revokeGrants('reset', member.orgId, sql`"memberId" = ${member.id} AND id <> ${change.entityId}`))],
  alongside: async () => {
    await storePassword(member, passwordHash);
    await endSessionsOf(member.id);
  },
});

/**
 * Queues the e-mail of a code if the address has an active account. Anyone can ask, so asking signs nobody out and cancels no code,
 * and asking again sends the same code: a stranger can neither lock an officer out nor fill the log. Nothing that the caller
 * says of their device is kept, since it would be shown to the member.
 */
export const mailReset = async (email) => {
  const member = await memberByEmail(email);
  if (!member?.active || !(await isSealed(member))) return;
  const decide = async () => {
    const mailed = sql`"memberId" = ${member.id} AND via = 'email' AND "expiresAt" > ${toIso(Date.now() + WORTH_RESENDING)}`;
    const [open] = await openGrants('reset', member.orgId, mailed);
    if (open) return { changes: [], alongside: () => queueResetMail(open) };
    const reset = newReset(member, { via: 'email' });
    const alongside = async () => {
      await storeCode(reset);
      await queueResetMail(reset);
    };
    return { changes: [issued(reset)], alongside };
  };
  await record({ orgId: member.orgId }, decide, { locked: true });
};

const letterOf = async ({ orgId, resetId }) => {
  const [reset] = await openGrants('reset', orgId, sql`id = ${resetId}`);
  if (!reset) return null;
  const minutes = Math.ceil((Date.parse(reset.expiresAt) - Date.now()) / MINUTE);
  const text = [
    `Your code is ${withCode(reset).code}`,
    `On the Sign in screen of SIMS, choose "Forgot your password?", then "I have a code", and enter it within ${minutes} minutes.`,
    'If you did not ask for it, do nothing: your password has not changed.',
  ].join('\n\n');
  return { subject: 'Your SIMS password reset code', text };
};

/** The mail queue of reset codes. One that was used, withdrawn or has expired meanwhile is not sent. */
export const resetMail = { name: 'reset e-mail', model: ResetMail, letterOf };

/** Each time a reset code for a member was issued or used, or their password changed, newest first. Read from the log itself. */
export const noticesOf = (member) =>
  rows(
    sql`(SELECT e.id, e.action, r.via, issuer."displayName" AS "issuerName", e.device ->> 'model' AS "deviceModel", e.at
        FROM resets r JOIN audit_events e ON e."entityId" = r.id AND e."orgId" = r."orgId" AND e.entity = 'reset' AND e.action <> 'revoke'
        LEFT JOIN members issuer ON issuer.id = r."issuedBy"
        WHERE r."memberId" = ${member.id} AND (r.via <> 'email' OR e.action = 'use' OR e.at > now() - interval '1 day')
        ORDER BY e.seq DESC LIMIT ${MAX_NOTICES})
        UNION ALL
        (SELECT id, action, NULL, NULL, device ->> 'model', at FROM audit_events
        WHERE "orgId" = ${member.orgId} AND entity = 'password' AND "actorId" = ${member.id} ORDER BY seq DESC LIMIT ${MAX_NOTICES})
        ORDER BY at DESC`
  );
