import { assertUsable } from '#rules/accounts/codes';
import { acceptInput, codeInput, inviteInput } from '#rules/accounts/inputs';
import { Problem } from '#rules/problem';
import { DAY, toIso } from '#rules/time/clock';
import { createRouter, PUBLIC, wholeListPage, wholeListQuery } from '../middleware/router.js';
import { Organization } from '../models/organization.js';
import { created } from '../record/changes.js';
import { revoked, revokeGrants, storeCode, used, withCode } from '../accounts/codes.js';
import { tryCode } from '../accounts/limits.js';
import { assertStillDirects, enrol } from '../accounts/members.js';
import { readInOrganization } from '../models/in-organization.js';
import { Invite, listOpenInvites } from '../models/invite.js';
import { memberByEmail } from '../models/member.js';

const LIFE = 7 * DAY;
const REMEDY = 'ask your director for a new one';

// Whoever holds the code hears this before filling in the form. The inviting director is not told who belongs to other organizations.
const assertAddressFree = async ({ email }) => {
  if (!(await memberByEmail(email))) return;
  const message = `${email} already has an account with another organization on this server. Ask your director to invite another address of yours.`;
  throw new Problem('conflict', message, { fields: { code: message } });
};

const router = createRouter();
const roles = ['director'];

router.get('/invites', { summary: 'List the invites that can still be accepted', roles, query: wholeListQuery }, async ({ actor, query }) =>
  wholeListPage(await listOpenInvites(actor, query), query)
);

router.post(
  '/invites',
  { summary: 'Invite a member, in place of any earlier invite to that address', roles, body: inviteInput, records: 'invite' },
  async ({ actor, body, now, writeId, write }) => {
    const terms = { id: writeId, orgId: actor.orgId, email: body.email, role: body.role, issuedBy: actor.id };
    const invite = { ...terms, state: 'pending', createdAt: now, expiresAt: toIso(Date.parse(now) + LIFE) };
    const decide = async () => {
      await assertStillDirects(actor);
      const member = await memberByEmail(body.email);
      if (member?.orgId === actor.orgId) {
        const message = `${member.displayName} has this address${member.active ? ' already.' : '. Reactivate that account instead.'}`;
        throw new Problem('conflict', message, { fields: { email: message } });
      }
      const earlier = await revokeGrants(Invite, actor.orgId, { email: body.email });
      return { changes: [created('invite', invite), ...earlier], alongside: () => storeCode(invite) };
    };
    await write(decide, { locked: true });
    return withCode(await Invite.findByPk(writeId));
  }
);

router.post('/invites/:id/revoke', { summary: 'Revoke an invite', roles, records: 'invite' }, async ({ actor, params, write }) => {
  await write(async () => {
    const invite = await readInOrganization(Invite, actor, params.id);
    if (invite.state === 'used') throw new Problem('conflict', 'This invite has been accepted. Deactivate the member instead.', { current: invite });
    return [revoked('invite', invite)];
  });
  return readInOrganization(Invite, actor, params.id);
});

router.post(
  '/invites/preview',
  { summary: 'See whom a code invites, and where', roles: PUBLIC, body: codeInput, unrecorded: 'It only reads. A POST keeps the code out of URLs.' },
  async ({ req, body, now }) => {
    const invite = await tryCode(req, Invite, body.code);
    assertUsable(invite, now, REMEDY);
    await assertAddressFree(invite);
    return { email: invite.email, role: invite.role, organizationName: (await Organization.findByPk(invite.orgId)).name };
  }
);

router.post('/invites/accept', { summary: 'Accept an invite, and sign in', roles: PUBLIC, body: acceptInput, records: 'member' }, async (request) => {
  const { id, orgId, email, role } = await tryCode(request.req, Invite, request.body.code);
  const decide = async (joining) => {
    const invite = await Invite.findByPk(id);
    assertUsable(invite, request.now, REMEDY);
    await assertAddressFree(invite);
    return [joining, used('invite', invite), ...(await revokeGrants(Invite, orgId, { email }, id))];
  };
  return enrol(request, { orgId, email, role, takenField: 'code', decide });
});

export default router;
