import { withoutSendersSecrets } from '#rules/inbox/payload';
import { historyQuery, trailQuery } from '#rules/history/requests';
import { ROLES } from '#rules/vocabulary';
import { join, row, sql } from '../db/query.js';
import { createRouter, Page } from '../middleware/router.js';
import { readPage } from '../record/pages.js';
import { readIncident } from '../cases/cases.js';
import { withWords } from '../history/words.js';

const router = createRouter();

const pageOf = async ({ orgId }, { limit, words }, conditions, order) => {
  const where = join([sql`"orgId" = ${orgId}`, ...conditions.filter(Boolean)], ' AND ');
  const { events, isFull } = await readPage(where, { order, limit: limit + 1 });
  const shown = events.slice(0, limit);
  const described = words === 'true' ? await withWords(orgId, shown) : shown;
  const page = new Page(described.map(withoutSendersSecrets), limit);
  // Large events end a page before its limit.
  return Object.assign(page, { next: isFull ? String(shown.at(-1).seq) : null });
};

// The trail is read in the order of seq. Told only of times, it would read everything between now and the period.
const inPeriod = async ({ orgId }, from = '-infinity', to = 'infinity') => {
  const period = sql`at BETWEEN ${from} AND ${to}`;
  const { first, last } = await row(
    sql`SELECT min(seq) AS first, max(seq) AS last FROM (SELECT seq FROM audit_events WHERE "orgId" = ${orgId} AND ${period} OFFSET 0) period`
  );
  return sql`seq BETWEEN ${first} AND ${last} AND (${period}) IS TRUE`;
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
  async ({ actor, query }) => {
    const { entity, actorId, from, to, cursor } = query;
    const conditions = [
      entity && sql`entity = ${entity}`,
      actorId && sql`"actorId" = ${actorId}`,
      (from || to) && (await inPeriod(actor, from, to)),
      cursor !== undefined && sql`seq < ${cursor}`,
    ];
    return pageOf(actor, query, conditions, sql`seq DESC`);
  }
);

export default router;
