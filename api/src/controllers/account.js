import { passwordChangeInput, profileInput } from '#rules/accounts/inputs';
import { invalid, Problem } from '#rules/problem';
import { ROLES } from '#rules/vocabulary';
import { createRouter } from '../middleware/router.js';
import { updated } from '../record/changes.js';
import { tryPassword } from '../accounts/limits.js';
import { signIn, withOrganization } from '../accounts/members.js';
import { hashPassword } from '../accounts/credentials.js';
import { replacePassword } from '../accounts/resets.js';
import { memberOfSession } from '../accounts/sessions.js';
import { readMember } from '../models/member.js';
import { noticesOf } from '../models/reset.js';

const router = createRouter();

router.get('/me', { summary: "Read the caller's account, with notices of resets and password changes", roles: ROLES }, async ({ actor }) =>
  withOrganization({ member: await readMember(actor, actor.id), notices: await noticesOf(actor) })
);

router.patch('/me', { summary: "Change the caller's name", roles: ROLES, body: profileInput, records: 'member' }, async ({ actor, body, write }) => {
  await write(async () => [updated('member', await readMember(actor, actor.id), body)]);
  return readMember(actor, actor.id);
});

router.post(
  '/me/password',
  { summary: "Change the caller's password, and sign out every other device", roles: ROLES, body: passwordChangeInput, records: 'password' },
  async ({ req, actor, body, write }) => {
    if (!(await tryPassword(req, { email: actor.email, member: actor, password: body.currentPassword }))) {
      throw invalid({ currentPassword: 'This is not your current password.' });
    }
    const passwordHash = await hashPassword(actor, body.password);
    const decide = async () => {
      if (!(await memberOfSession({ sid: actor.sessionId, sub: actor.id }))) throw new Problem('signed_out');
      return replacePassword(actor, passwordHash);
    };
    // Without `content: {}` the write's fingerprint would be a quick hash of both passwords.
    await write(decide, { content: {}, locked: true });
    return signIn(await readMember(actor, actor.id), passwordHash);
  }
);

export default router;
