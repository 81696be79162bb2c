import { acknowledgeInput, alertsQuery } from '#rules/alerts';
import { ROLES } from '#rules/vocabulary';
import { createRouter, Page } from '../middleware/router.js';
import { acknowledging } from '../alerts/acknowledge.js';
import { raiseTestAlert } from '../models/alert.js';
import { latestAlertMail, listAlerts, readAlert, roundsOfAlerts } from '../models/alert-lists.js';
import { storedIncident, readIncident } from '../models/incident.js';

const router = createRouter();

router.get('/alerts', { summary: "List the caller's alerts, newest first", roles: ROLES, query: alertsQuery }, async ({ actor, query }) => {
  return new Page(await listAlerts(actor, query), query.limit, ({ seq }) => seq);
});

router.get('/alerts/mail', { summary: "Read how the e-mail of the caller's latest alert fared", roles: ROLES }, ({ actor }) =>
  latestAlertMail(actor)
);

router.post('/alerts/test', { summary: 'Send the caller a test alert', roles: ROLES, unrecorded: 'A test alert is about no case.' }, ({ actor }) =>
  raiseTestAlert(actor)
);

router.post(
  '/alerts/:id/ack',
  { summary: "Acknowledge one of the caller's alerts", roles: ROLES, body: acknowledgeInput, records: 'alert' },
  async ({ actor, params, now, write }) => {
    const decide = async () => {
      const alert = await readAlert(actor, params.id);
      return alert.acknowledgedAt ? [] : acknowledging(actor, await storedIncident(actor, alert.incidentId), [alert], now);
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
