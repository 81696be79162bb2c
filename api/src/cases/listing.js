import { z } from 'zod';
import { id, oneOf, text } from '#rules/input';
import { SEVERITIES } from '#rules/vocabulary';
import { empty, join, rows, sql } from '../db/query.js';
import { governingOf } from '../models/risk-assessment.js';
import { scopesOf } from './visibility.js';

/** The filters that the list and its export share. */
export const filterInput = z.object({
  status: text(100).optional(),
  typeId: id.optional(),
  siteId: id.optional(),
  severity: oneOf(SEVERITIES).optional(),
  assignee: oneOf(['me']).optional(),
  overdue: oneOf(['true', 'false']).optional(),
  q: text(200).optional(),
});

// A search looks through this many of the newest cases for each row it wants, before it turns to the index of words.
const SKIMMED = 40;
// The index yields every match, each a read of its own. So if the newest held this share of a page, looking further back is quicker.
const PROMISING = 0.1;

// "#12" can only be a number. "12" may also be a word of the report, as in "Gate 12".
const searchFor = (typed) => {
  const [, sign, digits] = typed.match(/^(#?)\s*(\d{1,9})$/) ?? [];
  const words = sql`i.search @@ search_query(${typed})`;
  if (!digits) return words;
  return sign ? sql`i.number = ${Number(digits)}` : sql`(i.number = ${Number(digits)} OR ${words})`;
};

/** The filters as SQL that follows a scope in the WHERE of `incidents i`. */
export const filtersOf = (actor, { status, typeId, siteId, severity, assignee, overdue, q }) => {
  const conditions = [
    status && sql`lower(i.status) = lower(${status})`,
    typeId && sql`i."typeId" = ${typeId}`,
    siteId && sql`i."siteId" = ${siteId}`,
    severity && sql`i.severity = ${severity}`,
    assignee && sql`i."assigneeId" = ${actor.id}`,
    overdue === 'true' && sql`i."dueAt" < now()`,
    q && searchFor(q),
  ].filter(Boolean);
  return conditions.length > 0 ? join(conditions, ' AND ', ' AND ') : empty;
};

/** Up to `limit` matching incidents that the member may see, newest first, with numbers below `before`. `columns` must include the id and number. Each also gets its risk. */
export const findIncidents = async (actor, { q, ...others }, { columns, before, limit }) => {
  const newest = (sourceOf) => {
    const parts = scopesOf(actor).map((scope) => {
      const source = sourceOf(sql`incidents i WHERE ${scope} AND i.number < ${before} ${filtersOf(actor, others)}`);
      return sql`(SELECT ${columns} FROM ${source} ORDER BY i.number DESC LIMIT ${limit})`;
    });
    // The risk is looked up once the page is cut, so it costs the same however many cases there are.
    return rows(
      sql`SELECT page.*, risk.level AS "riskLevel", risk."assessedAt" AS "riskAssessedAt"
          FROM (SELECT * FROM (${join(parts, ' UNION ALL ')}) found ORDER BY number DESC LIMIT ${limit}) page
          LEFT JOIN LATERAL ${governingOf(sql`page.id`)} risk ON true ORDER BY number DESC`
    );
  };
  if (!q) return newest((cases) => cases);

  // The planner cannot tell how common the start of a word is, and a wrong guess either way reads most of the table.
  const skim = (depth) => {
    const floor = sql`(SELECT max(number) - ${depth} FROM incidents WHERE "orgId" = ${actor.orgId} AND number < ${before})`;
    return newest((cases) => sql`(SELECT * FROM ${cases} AND i.number > ${floor} ORDER BY i.number DESC OFFSET 0) i WHERE ${searchFor(q)}`);
  };
  let found = await skim(SKIMMED * limit);
  const share = found.length / limit;
  if (share >= PROMISING && share < 1) found = await skim(Math.ceil((2 * SKIMMED * limit) / share));
  return found.length === limit ? found : newest((cases) => sql`(SELECT * FROM ${cases} AND ${searchFor(q)} OFFSET 0) i`);
};
