// The queries over many cases: the list, its search and its export, and the cases that a workflow has left behind.
import { empty, join, raw, row, rows, sql } from '../db/query.js';
import { caseScopesOf, casesVisibleTo } from './access.js';
import { governingOf } from './risk-assessment.js';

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

// Up to `limit` matching incidents that the member may read, newest first, with numbers below `before`. Each also gets its risk.
const findIncidents = async (columns, actor, { q, ...others }, { before, limit }) => {
  const newest = (sourceOf) => {
    const parts = caseScopesOf(actor).map((scope) => {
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

const LISTED = raw(
  `id, number, title, "typeId", "siteId", severity, status, location, "reporterId", "assigneeId", "occurredAt", "submittedAt", "closedAt", "dueAt"`
);

export const listIncidents = (actor, filters, page) => findIncidents(LISTED, actor, filters, page);

const inUtc = (column) => `to_char("${column}" AT TIME ZONE 'UTC', 'YYYY-MM-DD HH24:MI:SS') AS "${column}"`;
const EXPORTED = raw(
  `id, number, title, "typeId", "typeVersion", severity, status, "siteId", location, "reporterId", "assigneeId", persons, answers,
   date_part('epoch', "occurredAt") * 1000 AS occurred, ${['occurredAt', 'submittedAt', 'dueAt', 'closedAt'].map(inUtc)},
   revisions @? '$.*.corrected ? (@ == true)' AS corrected`
);

export const listIncidentsToExport = (actor, filters, page) => findIncidents(EXPORTED, actor, filters, page);

/** The number of the organization's newest case, or 0. It bounds an export, and is not for a reply. */
export const newestNumber = async ({ orgId }) =>
  (await row(sql`SELECT coalesce(max(number), 0) AS newest FROM incidents WHERE "orgId" = ${orgId}`)).newest;

/** The matching cases with numbers `above` one and `upTo` another, as `{ typeId, typeVersion, count }`. */
export const countByTypeVersion = (actor, filters, { above, upTo }) =>
  rows(
    sql`SELECT "typeId", "typeVersion", count(*) FROM incidents i
        WHERE ${casesVisibleTo(actor)} AND number <= ${upTo} AND number > ${above} ${filtersOf(actor, filters)} GROUP BY 1, 2`
  );

// Open cases on an older version of the workflow, and those of a type that has since switched to it.
const leftBehind = (actor, { id, version }) => sql`
  FROM incidents i WHERE ${casesVisibleTo(actor)} AND i."closedAt" IS NULL AND CASE WHEN i."workflowId" = ${id} THEN i."workflowVersion" < ${version}
  ELSE i."typeId" IN (SELECT id FROM types WHERE "orgId" = ${actor.orgId} AND "workflowId" = ${id}) END`;

// The cases of a group have one status, one form and one workflow, so a move does the same to them all.
const GROUP = sql`concat_ws(' ', i."typeId", i."typeVersion", i.status)`;

/** The open cases that are not on a workflow's newest version, counted in groups that each have a `name`. */
export const countLeftBehind = (actor, workflow) =>
  rows(
    sql`SELECT status, "typeId", "typeVersion", "workflowId", "workflowVersion", ${GROUP} AS name, count(*)::int AS count
        ${leftBehind(actor, workflow)} GROUP BY 1, 2, 3, 4, 5 ORDER BY "workflowVersion" DESC, status`
  );

const toMove = (actor, { workflow, statuses, skippedGroups }) =>
  sql`${leftBehind(actor, workflow)} AND i.status = ANY (${statuses}) AND ${GROUP} <> ALL (${skippedGroups}::text[])`;

/** The oldest cases of a `selection`: those that its `workflow` has left behind in some `statuses`, outside its `skippedGroups`. */
export const findCasesToMove = (actor, selection, limit) => rows(sql`SELECT i.* ${toMove(actor, selection)} ORDER BY i.number LIMIT ${limit}`);

export const countCasesToMove = async (actor, selection) => (await row(sql`SELECT count(*) ${toMove(actor, selection)}`)).count;
