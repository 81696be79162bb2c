import { z } from 'zod';
import { memberChangeInput } from '#rules/accounts/inputs';
import { assertKeepsDirector, directs } from '#rules/accounts/members';
import { id } from '#rules/input';
import { Problem } from '#rules/problem';
import { ROLES } from '#rules/vocabulary';
import { sql } from '../db/query.js';
import { createRouter } from '../middleware/router.js';
import { Member } from '../models/member.js';
import { updated } from '../record/changes.js';
import { findGrant, revokeGrants, withCode } from '../accounts/codes.js';
import { assertStillDirects, readMember } from '../accounts/members.js';
import { moveSeal } from '../accounts/credentials.js';
import { issueReset } from '../accounts/resets.js';
import { returned } from '../inbox/external-events.js';
import { eventsHeldBy, untieDrafts } from '../models/external-event.js';
import { roster, rosterQuery } from '../settings/lists.js';
import { endSessionsOf } from '../accounts/sessions.js';

const router = createRouter();
const roles = ['director'];

// Someone who no longer directs must not get back in with a code that they issued while they did.
const lapsedGrants = async (member) => {
  if (directs(member)) return [];
  const issued = sql`"issuedBy" = ${member.id}`;
  const resets = member.active ? issued : sql`${issued} OR "memberId" = ${member.id}`;
  return [...(await revokeGrants('invite', member.orgId, issued)), ...(await revokeGrants('reset', member.orgId, resets))];
};

router.get('/members', { summary: 'List the members, past ones included', roles: ROLES, query: rosterQuery }, ({ actor, query }) =>
  roster('members', actor.orgId, query)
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
      const stranded = after.active ? [] : await eventsHeldBy(member);
      const alongside = async () => {
        await untieDrafts(stranded);
        await moveSeal(member, after);
        if (!after.active) await endSessionsOf(member.id);
      };
      return {
        changes: [
          updated('member', member, body),
          ...(await lapsedGrants(after)),
          ...stranded.map((event) => returned(event, 'the author of its draft left')),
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
    return withCode(await findGrant('reset', writeId));
  }
);

export default router;
