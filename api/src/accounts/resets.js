import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, toIso } from '#rules/time/clock';
import { openGrants } from '../models/code.js';
import { storePassword } from '../models/credential.js';
import { memberByEmail } from '../models/member.js';
import { queueResetMail, ResetMail } from '../models/reset-mail.js';
import { Reset } from '../models/reset.js';
import { endSessionsOf } from '../models/session.js';
import { created, noted } from '../record/changes.js';
import { record } from '../record/write.js';
import { revokeGrants, storeCode, withCode } from './codes.js';
import { isSealed } from './credentials.js';

const LIFE = { email: HOUR, director: 24 * HOUR, operator: 24 * HOUR };
const WORTH_RESENDING = 15 * MINUTE;

const newReset = (member, { id = randomUUID(), via, issuedBy = null }) => {
  const now = Date.now();
  return { id, orgId: member.orgId, memberId: member.id, via, issuedBy, state: 'pending', createdAt: toIso(now), expiresAt: toIso(now + LIFE[via]) };
};

const issued = (reset) => created('reset', reset, { action: 'issue' });

/** The decision by which a director or the operator issues a code. It replaces earlier ones and signs the member out everywhere. */
export const issueReset = async (member, terms) => {
  const reset = newReset(member, terms);
  return {
    changes: [issued(reset), ...(await revokeGrants(Reset, member.orgId, { memberId: member.id }))],
    alongside: async () => {
      await storeCode(reset);
      await endSessionsOf(member.id);
    },
  };
};

/** The decision that sets a password, with the `change` that records it. Every session ends, and so does every other open code. */
export const replacePassword = async (member, passwordHash, change = noted('password', 'change', { memberId: member.id })) => ({
  changes: [change, ...(await revokeGrants(Reset, member.orgId, { memberId: member.id }, change.entityId))],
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
    const mailed = await openGrants(Reset, member.orgId, { memberId: member.id, via: 'email' });
    const open = mailed.find(({ expiresAt }) => Date.parse(expiresAt) > Date.now() + WORTH_RESENDING);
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
  const [reset] = await openGrants(Reset, orgId, { id: resetId });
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
