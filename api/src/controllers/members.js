import { Op } from 'sequelize';
import { z } from 'zod';
import { memberChangeInput } from '#rules/accounts/inputs';
import { assertKeepsDirector, directs } from '#rules/accounts/members';
import { id } from '#rules/input';
import { Problem } from '#rules/problem';
import { ROLES } from '#rules/vocabulary';
import { createRouter, wholeListPage, wholeListQuery } from '../middleware/router.js';
import { listInOrganization } from '../models/in-organization.js';
import { Member, readMember } from '../models/member.js';
import { updated } from '../record/changes.js';
import { revokeGrants, withCode } from '../accounts/codes.js';
import { assertStillDirects } from '../accounts/members.js';
import { moveSeal } from '../accounts/credentials.js';
import { issueReset } from '../accounts/resets.js';
import { returned } from '../inbox/external-events.js';
import { eventsHeldBy } from '../models/external-event.js';
import { untieDrafts } from '../models/draft.js';
import { Invite } from '../models/invite.js';
import { Reset } from '../models/reset.js';
import { endSessionsOf } from '../models/session.js';

const router = createRouter();
const roles = ['director'];

// Someone who no longer directs must not get back in with a code that they issued while they did.
const lapsedGrants = async (member) => {
  if (directs(member)) return [];
  const issued = { issuedBy: member.id };
  const resets = member.active ? issued : { [Op.or]: [issued, { memberId: member.id }] };
  return [...(await revokeGrants(Invite, member.orgId, issued)), ...(await revokeGrants(Reset, member.orgId, resets))];
};

router.get('/members', { summary: 'List the members, past ones included', roles: ROLES, query: wholeListQuery }, async ({ actor, query }) =>
  wholeListPage(await listInOrganization(Member, actor, query), query)
);

router.patch(
  '/members/:id',
  { summary: "Change a member's role, or deactivate or reactivate them", roles, body: memberChangeInput, records: 'member' },
  async ({ actor, params, body, write }) => {
    const decide = async () => {
      const member = await readMember(actor, params.id);
      assertKeepsDirector(member, body, await Member.findAll({ where: { orgId: actor.orgId, role: 'director' } }));
      await assertStillDirects(actor);
      const after = { ...member, ...body };
      const heldEvents = after.active ? [] : await eventsHeldBy(member);
      const alongside = async () => {
        await untieDrafts(heldEvents);
        await moveSeal(member, after);
        if (!after.active) await endSessionsOf(member.id);
      };
      return {
        changes: [
          updated('member', member, body),
          ...(await lapsedGrants(after)),
          ...heldEvents.map((externalEvent) => returned(externalEvent, 'the author of its draft left')),
        ],
        alongside,
      };
    };
    await write(decide, { locked: true });
    return readMember(actor, params.id);
  }
);

router.post(
  '/members/:id/reset',
  { summary: 'Issue a reset code for a member, and sign them out everywhere', roles, body: z.object({ id: id.optional() }), records: 'reset' },
  async ({ actor, params, writeId, write }) => {
    const decide = async () => {
      await assertStillDirects(actor);
      const member = await readMember(actor, params.id);
      if (member.id === actor.id) throw new Problem('refused', 'Change your own password in Account.');
      if (!member.active) throw new Problem('conflict', 'Reactivate this member first.', { current: member });
      return issueReset(member, { id: writeId, via: 'director', issuedBy: actor.id });
    };
    await write(decide, { locked: true });
    return withCode(await Reset.findByPk(writeId));
  }
);

export default router;
