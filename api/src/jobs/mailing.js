// Sends each alert by e-mail, and tries again with growing pauses for a day.
import { wordAlert } from '#rules/alerts';
import { formatDateTime } from '#rules/time/clock';
import { rows, sql } from '../db/query.js';
import { logError } from '../errors.js';
import { alertsById } from '../services/alerts/read.js';
import { canMail, sendMail } from '../services/mail.js';
import { repeat } from '../utils/repeat.js';

const AT_ONCE = 10;

// A claim outlasts any attempt, so only the crash of its process lets another send the same e-mail.
const claimDue = () =>
  rows(
    sql`UPDATE alerts a SET "mailAt" = now() + interval '2 minutes', "mailTries" = "mailTries" + 1 FROM members m
        WHERE m.id = a."memberId" AND a.id = ANY(ARRAY(
          SELECT id FROM alerts WHERE "mailAt" <= now() ORDER BY cause = 'overdue', "mailAt" LIMIT ${AT_ONCE} FOR UPDATE SKIP LOCKED))
        RETURNING a.id, m.email, m.active`
  );

const NEXT_TRY = sql`CASE WHEN "createdAt" > now() - interval '1 day' THEN now() + 2 ^ least("mailTries", 9) * interval '1 second' END`;

const letterOf = (alert) => {
  const { title, body } = wordAlert(alert);
  if (alert.cause === 'test') return { subject: title, text: `${body}\n` };
  const raised = `Raised ${formatDateTime(alert.createdAt, alert.timeZone)}.`;
  return { subject: `${title}: ${body}`, text: `${title}\n${body}\n${raised}\n\nOpen SIMS to see more and to acknowledge this alert.\n` };
};

const attempt = async ({ id, email, active }) => {
  const [alert] = await alertsById([id]);
  let next = sql`NULL`;
  try {
    if (active) await sendMail({ to: email, ...letterOf(alert) });
  } catch (error) {
    logError('alert e-mail', error);
    next = NEXT_TRY;
  }
  await rows(sql`UPDATE alerts SET "mailAt" = ${next} WHERE id = ${id}`);
};

export const start = () => (canMail ? repeat('alert e-mail', 500, async () => Promise.all((await claimDue()).map(attempt))) : undefined);
