import { historyQuery, trailQuery } from '#rules/history/requests';
import { ROLES } from '#rules/vocabulary';
import { join, rows, sql } from '../db/query.js';
import { createRouter, Page } from '../middleware/router.js';
import { EVENT_COLUMNS } from '../record/event.js';
import { readIncident } from '../services/cases.js';
import { withWords } from '../services/history.js';

const router = createRouter();

const pageOf = async ({ orgId }, { limit, words }, conditions, order) => {
  const where = join([sql`"orgId" = ${orgId}`, ...conditions.filter(Boolean)], ' AND ');
  const found = await rows(sql`SELECT ${EVENT_COLUMNS} FROM audit_events WHERE ${where} ORDER BY ${order} LIMIT ${limit + 1}`);
  return new Page(words === 'true' ? await withWords(orgId, found) : found, limit, ({ seq }) => seq);
};

router.get(
  '/incidents/:id/audit',
  { summary: "List a case's audit events, oldest first", roles: ROLES, query: historyQuery },
  async ({ actor, params, query }) => {
    await readIncident(actor, params.id);
    return pageOf(actor, query, [sql`"incidentId" = ${params.id}`, sql`seq > ${query.cursor ?? -1}`], sql`seq`);
  }
);

router.get(
  '/audit',
  { summary: "List the organization's audit events, newest first", roles: ['director'], query: trailQuery },
  ({ actor, query }) => {
    const { entity, actorId, from, to, cursor } = query;
    const conditions = [
      entity && sql`entity = ${entity}`,
      actorId && sql`"actorId" = ${actorId}`,
      from && sql`at >= ${from}`,
      to && sql`at <= ${to}`,
      cursor !== undefined && sql`seq < ${cursor}`,
    ];
    return pageOf(actor, query, conditions, sql`seq DESC`);
  }
);

export default router;
