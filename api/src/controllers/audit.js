import { TRAIL_ROLES } from '#rules/access/audit';
import { shownAuditEvent } from '#rules/access/parts';
import { historyQuery, trailQuery } from '#rules/history/requests';
import { ROLES } from '#rules/vocabulary';
import { withWords } from '../history/words.js';
import { createRouter, Page } from '../middleware/router.js';
import { readHistory, readTrail } from '../models/audit-event.js';
import { readIncident } from '../models/incident.js';

const router = createRouter();

const pageOf = async (actor, { limit, words }, { events, isFull }) => {
  const found = events.slice(0, limit);
  const described = words === 'true' ? await withWords(actor, found) : found;
  const shown = described.map((auditEvent) => shownAuditEvent(auditEvent, actor));
  // Large audit events end a page before its limit.
  return Object.assign(new Page(shown, limit), { next: isFull ? String(found.at(-1).seq) : null });
};

router.get(
  '/incidents/:id/audit',
  { summary: "List a case's audit events, oldest first", roles: ROLES, query: historyQuery },
  async ({ actor, params, query }) => {
    await readIncident(actor, params.id);
    return pageOf(actor, query, await readHistory(actor, params.id, { ...query, limit: query.limit + 1 }));
  }
);

router.get(
  '/audit',
  { summary: "List the organization's audit events, newest first", roles: TRAIL_ROLES, query: trailQuery },
  async ({ actor, query }) => pageOf(actor, query, await readTrail(actor, { ...query, limit: query.limit + 1 }))
);

export default router;
