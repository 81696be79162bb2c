import { wordAlert } from '#rules/alerts';
import { formatDateTime } from '#rules/time/clock';
import { findAlert } from '../models/alert-lists.js';
import { Alert, broadcast, MAIL_ORDER } from '../models/alert.js';

const letterOf = async ({ id }) => {
  const alert = await findAlert(id);
  const { title, body } = wordAlert(alert);
  if (alert.cause === 'test') return { subject: title, text: `${body}\n` };
  const raised = `Raised ${formatDateTime(alert.createdAt, alert.timeZone)}.`;
  return { subject: `${title}: ${body}`, text: `${title}\n${body}\n${raised}\n\nOpen SIMS to see more and to acknowledge this alert.\n` };
};

/** The mail queue of alerts. A member's devices hear how each try went. */
export const alertMail = {
  name: 'alert e-mail',
  model: Alert,
  order: MAIL_ORDER,
  letterOf,
  onTried: ({ orgId, memberId }) => broadcast({ orgId, change: { entity: 'mail', ownerId: memberId } }),
};
