import { rateRisk, replaces, riskInput } from '#rules/risk/risk';
import { timeMade } from '#rules/time/judging';
import { CASE_ROLES, ROLES } from '#rules/vocabulary';
import { createRouter } from '../middleware/router.js';
import { storedEntry } from '../models/case-entries.js';
import { nextOrdinal, RiskAssessment, riskOf } from '../models/risk-assessment.js';
import { created } from '../record/changes.js';
import { readIncident } from '../models/incident.js';
import { entriesQuery, listEntries } from '../cases/entries.js';

const router = createRouter();

const OVERTAKEN = 'It arrived after a newer assessment, which still governs';

router.get(
  '/incidents/:id/risk',
  { summary: "List a case's risk assessments as they arrived; the one made last governs", roles: ROLES, query: entriesQuery },
  listEntries(RiskAssessment)
);

router.post(
  '/incidents/:id/risk',
  { summary: "Assess a case's risk", roles: CASE_ROLES, body: riskInput, records: 'risk' },
  async ({ actor, params, body, now, writeId, write }) => {
    const decide = async () => {
      await readIncident(actor, params.id);
      const place = { id: writeId, orgId: actor.orgId, incidentId: params.id, ordinal: await nextOrdinal(params.id) };
      const assessment = { ...body, ...rateRisk(body), ...place, assessedBy: actor.id, assessedAt: timeMade(actor.device, now) };
      const { riskAssessedAt } = await riskOf(params.id);
      return [created('risk', assessment, { reason: replaces(assessment, { assessedAt: riskAssessedAt }) ? null : OVERTAKEN })];
    };
    await write(decide, { locked: true });
    return storedEntry(actor, RiskAssessment, params.id, writeId);
  }
);

export default router;
