import { acknowledgeInput, alertsQuery } from '#rules/alerts';
import { ROLES } from '#rules/vocabulary';
import { rows, sql } from '../db/query.js';
import { createRouter, Page } from '../middleware/router.js';
import { noted } from '../record/changes.js';
import { announce, raiseTestAlert } from '../services/alerts/raise.js';
import { listAlerts, readAlert, roundsOfAlerts } from '../services/alerts/read.js';
import { findIncident, readIncident } from '../services/cases.js';

const router = createRouter();

router.get('/alerts', { summary: "List the caller's alerts, newest first", roles: ROLES, query: alertsQuery }, async ({ actor, query }) => {
  return new Page(await listAlerts(actor, query), query.limit, ({ seq }) => seq);
});

router.post('/alerts/test', { summary: 'Send the caller a test alert', roles: ROLES, unrecorded: 'A test alert is about no case.' }, ({ actor }) =>
  raiseTestAlert(actor)
);

router.post(
  '/alerts/:id/ack',
  { summary: "Acknowledge one of the caller's alerts", roles: ROLES, body: acknowledgeInput, records: 'alert' },
  async ({ actor, params, now, write }) => {
    const decide = async () => {
      const { id, incidentId, cause, createdAt, acknowledgedAt } = await readAlert(actor, params.id);
      if (acknowledgedAt) return [];
      const { reporterId } = await findIncident(actor, incidentId);
      const alongside = async () => {
        await rows(sql`UPDATE alerts SET "acknowledgedAt" = ${now} WHERE id = ${id}`);
        await announce({ orgId: actor.orgId, acknowledged: { alertId: id, memberIds: [actor.id, reporterId] } });
      };
      return { changes: [noted('alert', 'acknowledge', { cause, alertedAt: createdAt }, { entityId: id, incidentId })], alongside };
    };
    await write(decide, { locked: true });
    return readAlert(actor, params.id);
  }
);

router.get(
  '/incidents/:id/alerts',
  { summary: 'List the alerts that a case raised, and who acknowledged them', roles: ROLES },
  async ({ actor, params }) => {
    await readIncident(actor, params.id);
    return roundsOfAlerts(actor, params.id);
  }
);

export default router;
