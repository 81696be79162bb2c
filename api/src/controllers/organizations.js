import { randomUUID } from 'node:crypto';
import { organizationInput } from '#rules/accounts/inputs';
import { Problem } from '#rules/problem';
import { config } from '../config.js';
import { row, rows, sql } from '../db/query.js';
import { createRouter, PUBLIC } from '../middleware/router.js';
import { created } from '../record/changes.js';
import { starterChanges } from '../services/definitions.js';
import { isLocal, limitNewOrganizations } from '../services/limits.js';
import { enrol } from '../services/members.js';

const router = createRouter();

// Asked inside the write, under a lock, so that two strangers cannot both be the first.
const assertFirst = async () => {
  await rows(sql`SELECT pg_advisory_xact_lock(hashtextextended('first organization', 0))`);
  if (await row(sql`SELECT FROM organizations LIMIT 1`)) {
    throw new Problem('refused', 'This server takes no new organizations. Ask your director for an invite, or its operator to set ALLOW_NEW_ORGS.');
  }
};

router.post(
  '/orgs',
  { summary: 'Create an organization, with the caller as its director', roles: PUBLIC, body: organizationInput, records: 'organization' },
  async (request) => {
    const { req, body, now } = request;
    await limitNewOrganizations(req);
    const orgId = randomUUID();
    return enrol(request, {
      orgId,
      email: body.email,
      role: 'director',
      takenField: 'email',
      decide: async (joining) => {
        if (!config.ALLOW_NEW_ORGS && !isLocal(req)) await assertFirst();
        return [
          created('organization', { id: orgId, orgId, name: body.name, createdAt: now }),
          joining,
          created('site', { id: randomUUID(), orgId, name: 'Main site', timeZone: body.timeZone ?? 'UTC', createdAt: now }),
          ...starterChanges(orgId),
        ];
      },
    });
  }
);

export default router;
