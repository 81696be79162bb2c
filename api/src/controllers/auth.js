import { assertUsable } from '#rules/accounts/codes';
import { refreshInput, resetInput, resetRequestInput, signInInput } from '#rules/accounts/inputs';
import { Problem } from '#rules/problem';
import { logError } from '../errors.js';
import { deviceOf } from '../middleware/device.js';
import { createRouter, PUBLIC } from '../middleware/router.js';
import { Member, memberByEmail } from '../models/member.js';
import { record } from '../record/write.js';
import { used } from '../accounts/codes.js';
import { inCallersTurn, limitResetRequests, tryCode, tryPassword } from '../accounts/limits.js';
import { canMail } from '../mail/send.js';
import { signIn, withOrganization } from '../accounts/members.js';
import { hashPassword } from '../accounts/credentials.js';
import { mailReset, replacePassword } from '../accounts/resets.js';
import { renewSession, signOut } from '../accounts/sessions.js';
import { Reset } from '../models/reset.js';

const router = createRouter();
const unrecorded = 'Sessions are not part of the record.';

router.post('/auth/sign-in', { summary: 'Sign in', roles: PUBLIC, body: signInInput, unrecorded }, async ({ req, body }) => {
  const member = await memberByEmail(body.email);
  const passwordHash = await tryPassword(req, { ...body, member });
  if (!passwordHash) throw new Problem('signed_out', 'The e-mail address or the password is wrong.');
  // The id lets the phone show a leaver the work that it never sent.
  if (!member.active) throw new Problem('signed_out', 'This account was deactivated. Ask your director.', { current: { memberId: member.id } });
  return signIn(member, passwordHash);
});

router.post('/auth/refresh', { summary: 'Trade a refresh token for new tokens', roles: PUBLIC, body: refreshInput, unrecorded }, async ({ body }) =>
  withOrganization(await renewSession(body.refreshToken))
);

router.post('/auth/sign-out', { summary: "End a refresh token's session", roles: PUBLIC, body: refreshInput, unrecorded }, ({ body }) =>
  signOut(body.refreshToken)
);

router.post(
  '/auth/reset',
  { summary: 'Ask for a reset code by e-mail', roles: PUBLIC, body: resetRequestInput, records: 'reset' },
  async ({ req, body }) => {
    limitResetRequests(req, body.email);
    // Not awaited: the time that it takes would tell a stranger which addresses have an account.
    if (canMail) mailReset(body.email).catch((error) => logError('reset e-mail', error));
    return { byEmail: canMail };
  }
);

router.post(
  '/auth/reset/confirm',
  { summary: 'Set a new password with a reset code, and sign in', roles: PUBLIC, body: resetInput, records: 'reset' },
  async ({ req, body, now }) => {
    const { id, memberId } = await tryCode(req, Reset, body.code);
    const member = await Member.findByPk(memberId);
    const passwordHash = await inCallersTurn(req, () => hashPassword(member, body.password));
    const decide = async () => {
      const reset = await Reset.findByPk(id);
      assertUsable(reset, now, 'ask for a new one');
      return replacePassword(member, passwordHash, used('reset', reset));
    };
    await record({ ...member, device: deviceOf(req) }, decide, { locked: true });
    return signIn(await Member.findByPk(memberId), passwordHash);
  }
);

export default router;
