import { wordAlert } from '#rules/alerts';
import { formatDateTime } from '#rules/time/clock';
import { row, sql } from '../db/query.js';
import { Alert } from '../models/alert.js';
import { announce } from './raise.js';
import { alertsById } from './read.js';

const letterOf = async ({ id }) => {
  const [alert] = await alertsById([id]);
  const { title, body } = wordAlert(alert);
  if (alert.cause === 'test') return { subject: title, text: `${body}\n` };
  const raised = `Raised ${formatDateTime(alert.createdAt, alert.timeZone)}.`;
  return { subject: `${title}: ${body}`, text: `${title}\n${body}\n${raised}\n\nOpen SIMS to see more and to acknowledge this alert.\n` };
};

/** The mail queue of alerts. A member's devices hear how each try went. */
export const alertMail = {
  name: 'alert e-mail',
  model: Alert,
  order: sql`cause <> 'critical', cause = 'overdue', "mailAt"`,
  letterOf,
  onTried: ({ orgId, memberId }) => announce({ orgId, change: { entity: 'mail', ownerId: memberId } }),
};

/** How the e-mail of a member's latest alert fared, as `{ cause, createdAt, outcome }`, or null if it had none. */
export const latestAlertMail = async ({ id }) => {
  const latest = await row(
    sql`SELECT cause, "createdAt", coalesce("mailOutcome", CASE WHEN "mailAt" IS NOT NULL THEN 'sending' END) AS outcome
        FROM alerts WHERE "memberId" = ${id} ORDER BY seq DESC LIMIT 1`
  );
  return latest?.outcome ? latest : null;
};
