import { z } from 'zod';
import { id, numberInQuery, oneOf, paging } from './input.js';
import { capitalize } from './text.js';

export const FEED_PATH = '/alerts/feed';

/** How often the server shows a device that its connection is alive. */
export const BEAT_MS = 25_000;

/** The code with which the server closes a connection whose token or session is no longer good. */
export const SIGNED_OUT_CODE = 4401;

/** A device's first message: its access token, and the last alert that it received. */
export const feedGreeting = z.object({ token: z.string(), after: id.nullish() });

export const acknowledgeInput = z.object({ id: id.optional() });

/** What an alert is called on its case, by cause. */
export const ALERT_NAMES = { critical: 'Critical alert', automation: 'Alert', overdue: 'Overdue alert' };

export const alertsQuery = z.object({
  ...paging,
  cursor: numberInQuery.optional(),
  state: oneOf(['open']).optional(),
  cause: oneOf(Object.keys(ALERT_NAMES)).optional(),
});

/** An alert as `{ title, body }`. These words reach lock screens and e-mail, so they tell number, severity and site, and nothing else. */
export const wordAlert = ({ cause, number, severity, siteName }) => {
  if (cause === 'test') return { title: 'Test alert', body: 'Alerts reach you here.' };
  if (cause === 'critical') return { title: `Critical incident #${number}`, body: siteName };
  const title = `Incident #${number} ${cause === 'overdue' ? 'is overdue' : 'needs attention'}`;
  return { title, body: `${capitalize(severity)} severity, ${siteName}` };
};

/** Alerts in the order in which they need attention: critical ones first, overdue cases last, and the newest first among equals. */
export const byUrgency = (alerts) => {
  const rank = ({ cause }) => ['critical', 'test', 'automation', 'overdue'].indexOf(cause);
  return [...alerts].sort((a, b) => rank(a) - rank(b) || b.seq - a.seq);
};
