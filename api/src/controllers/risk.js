import { rateRisk, riskInput } from '#rules/resources/risk';
import { CASE_ROLES, ROLES } from '#rules/vocabulary';
import { row, sql } from '../db/query.js';
import { createRouter } from '../middleware/router.js';
import { created } from '../record/changes.js';
import { readIncident } from '../services/cases.js';
import { entriesQuery, listEntries } from '../services/entries.js';

const router = createRouter();

router.get(
  '/incidents/:id/risk',
  { summary: "List a case's risk assessments; the last one governs", roles: ROLES, query: entriesQuery },
  listEntries('risk', 'risk_assessments')
);

router.post(
  '/incidents/:id/risk',
  { summary: "Assess a case's risk", roles: CASE_ROLES, body: riskInput, records: 'risk' },
  async ({ actor, params, body, now, writeId, write }) => {
    const decide = async () => {
      await readIncident(actor, params.id);
      const { ordinal } = await row(sql`SELECT count(*) + 1 AS ordinal FROM risk_assessments WHERE "incidentId" = ${params.id}`);
      const place = { id: writeId, orgId: actor.orgId, incidentId: params.id, ordinal };
      return [created('risk', { ...body, ...rateRisk(body), ...place, assessedBy: actor.id, assessedAt: now })];
    };
    await write(decide, { locked: true });
    return row(sql`SELECT * FROM risk_assessments WHERE id = ${writeId}`);
  }
);

export default router;
