import { randomUUID } from 'node:crypto';
import { organizationChangeInput, organizationInput } from '#rules/accounts/inputs';
import { createRouter, PUBLIC } from '../middleware/router.js';
import { Member } from '../models/member.js';
import { Organization } from '../models/organization.js';
import { created, updated } from '../record/changes.js';
import { starterChanges } from '../settings/definitions.js';
import { limitCodes, limitNewOrganizations } from '../accounts/limits.js';
import { enrol } from '../accounts/members.js';
import { lockSetup, opensSetup, printSetupLink, setupRefusal } from '../accounts/setup-code.js';

const router = createRouter();

// Asked before the write as well, so that a stranger costs no hash and uses up nobody's allowance. A resend has spent its code.
const admit = async ({ req, body: { setupCode }, writeId }) => {
  const mayGoOn = async () => (await opensSetup(setupCode)) || Boolean(await Member.findByPk(writeId));
  const admitted = await (setupCode ? limitCodes(req, mayGoOn) : mayGoOn());
  if (!admitted) throw setupRefusal(setupCode);
  limitNewOrganizations(req);
};

router.post(
  '/orgs',
  { summary: 'Create an organization, with the caller as its director', roles: PUBLIC, body: organizationInput, records: 'organization' },
  async (request) => {
    const { req, body, now } = request;
    await admit(request);
    const orgId = randomUUID();
    const session = await enrol(request, {
      orgId,
      email: body.email,
      role: 'director',
      takenField: 'email',
      decide: async (joining) => {
        await lockSetup();
        if (!(await opensSetup(body.setupCode))) throw setupRefusal(body.setupCode);
        return [
          created('organization', { id: orgId, orgId, name: body.name, createdAt: now }),
          joining,
          created('site', { id: randomUUID(), orgId, name: 'Main site', timeZone: body.timeZone ?? 'UTC', createdAt: now }),
          ...starterChanges(orgId),
        ];
      },
    });
    await printSetupLink(req.app.locals.origin);
    return session;
  }
);

router.patch(
  '/organization',
  { summary: "Rename the caller's organization", roles: ['director'], body: organizationChangeInput, records: 'organization' },
  async ({ actor, body, write }) => {
    await write(async () => [updated('organization', await Organization.findByPk(actor.orgId), body)]);
    return Organization.findByPk(actor.orgId);
  }
);

export default router;
