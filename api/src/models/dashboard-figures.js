// The sums behind the dashboard. Each takes a context `{ actor, filter, span, now }`, and covers only what the member may read.
import { spanAt } from '#rules/dashboard/layout';
import { rows, sql } from '../db/query.js';
import { casesVisibleTo, readsEveryCase, shiftsVisibleTo } from './access.js';
import { filtersOf } from './incident-lists.js';
import { governingOf } from './risk-assessment.js';

const HIGH_RISK_SHOWN = 20;

const countedCases = (actor, filter) => sql`${casesVisibleTo(actor)} ${filtersOf(actor, filter)}`;

/** Each site counts its own days, so each bound of a span has a `least` and a `most` value, and one `at` each site. */
export const spanAtSites = (sites, asked, now) => {
  const spans = sites.map((site) => spanAt(asked, site.timeZone, now));
  const bound = (key, type) => {
    const values = spans.map((span) => span[key]);
    const sorted = values.toSorted((a, b) => (a < b ? -1 : 1));
    const at = (siteId) => sql`(${values}::${type}[])[array_position(${sites.map(({ id }) => id)}::uuid[], ${siteId})]`;
    return { least: sorted[0], most: sorted.at(-1), at };
  };
  const [time, day] = [sql`timestamptz`, sql`date`];
  return { start: bound('start', time), end: bound('end', time), firstDay: bound('firstDay', day), dayAfter: bound('dayAfter', day) };
};

// The outer bounds choose the stretch of an index. Only rows near an edge need their own site's bound.
const within = (time, { start, end }) =>
  sql`${time} >= ${start.least} AND ${time} < ${end.most}
      AND (${time} >= ${start.most} OR ${time} >= ${start.at(sql`i."siteId"`)}) AND (${time} < ${end.least} OR ${time} < ${end.at(sql`i."siteId"`)})`;

// Some columns of the standing entries in a span. When every case counts, only an entry near an edge needs its case, for the site.
const entriesWithin = ({ actor, filter }, { table, columns, time, span }) => {
  const standing = sql`entry."orgId" = ${actor.orgId} AND "voidedAt" IS NULL`;
  const withCases = sql`SELECT ${columns} FROM ${table} entry JOIN incidents i ON i.id = entry."incidentId"
                        WHERE ${standing} AND ${countedCases(actor, filter)} AND ${within(time, span)}`;
  const isEveryCase = readsEveryCase(actor) && !Object.values(filter).some(Boolean);
  if (!isEveryCase) return withCases;
  const { start, end } = span;
  return sql`${withCases} AND (${time} >= ${start.least} AND ${time} < ${start.most} OR ${time} >= ${end.least} AND ${time} < ${end.most})
             UNION ALL SELECT ${columns} FROM ${table} entry WHERE ${standing} AND ${time} >= ${start.most} AND ${time} < ${end.least}`;
};

export const countIncidents = ({ actor, filter, span }) =>
  rows(
    sql`SELECT "typeId", severity, "closedAt" IS NULL AS open, count(*) FROM incidents i
        WHERE ${countedCases(actor, filter)} AND ${within(sql`"occurredAt"`, span)} GROUP BY 1, 2, 3`
  );

// Ranges are merged first, so shifts that were entered overlapping do not count an hour twice.
export const shiftMinutes = ({ actor, filter, span: { start, end }, now }) => {
  const [opens, closes] = [start.at(sql`"siteId"`), end.at(sql`"siteId"`)];
  const whole = sql`tstzrange(start, greatest(start, coalesce("end", ${now})))`;
  const counted = sql`CASE WHEN start >= ${start.most} AND "end" < ${end.least} THEN ${whole}
                      ELSE ${whole} * tstzrange(${opens}, greatest(${opens}, ${closes})) END`;
  return rows(
    sql`SELECT "memberId", (SELECT round(extract(epoch FROM sum(upper(part) - lower(part))) / 60)::integer FROM unnest(parts) part) AS minutes
        FROM (SELECT "memberId", range_agg(${counted}) AS parts
              FROM shifts s WHERE ${shiftsVisibleTo(actor)} AND "voidedAt" IS NULL AND ("end" IS NULL OR "end" > ${start.least}) AND start < ${end.most}
                AND "siteId" = coalesce(${filter.siteId ?? null}, "siteId") GROUP BY 1) merged WHERE NOT isempty(parts)`
  );
};

export const caseMinutes = (context) => {
  const entries = entriesWithin(context, { table: sql`time_entries`, columns: sql`"memberId", minutes`, time: sql`"workedAt"`, span: context.span });
  return rows(sql`SELECT "memberId", sum(minutes) AS minutes FROM (${entries}) entries GROUP BY 1`);
};

export const expensesByMonth = (context) => {
  const span = { start: context.span.firstDay, end: context.span.dayAfter };
  const entries = entriesWithin(context, { table: sql`expenses`, columns: sql`currency, date, amount`, time: sql`date`, span });
  return rows(
    sql`SELECT currency, to_char(date, 'YYYY-MM') AS month, sum(amount) AS amount
        FROM (SELECT currency, date, sum(amount) AS amount FROM (${entries}) entries GROUP BY 1, 2) daily GROUP BY 1, 2 ORDER BY 1, 2`
  );
};

// A case that is still open matters however long ago it began, so only the span's end applies.
export const highRiskOpenCases = async ({ actor, filter, span: { end } }) => {
  const found = await rows(
    sql`SELECT id, worst.number, title, status, score, level, total FROM incidents JOIN (
          SELECT i.id, number, score, level, count(*) OVER () AS total FROM risk_assessments r JOIN incidents i ON i.id = r."incidentId"
          WHERE r."orgId" = ${actor.orgId} AND level IN ('high', 'extreme') AND ${countedCases(actor, filter)} AND "closedAt" IS NULL
            AND ("occurredAt" < ${end.least} OR "occurredAt" < ${end.at(sql`i."siteId"`)})
            AND (SELECT governing.ordinal = r.ordinal FROM ${governingOf(sql`i.id`)} governing)
          ORDER BY score DESC, number DESC LIMIT ${HIGH_RISK_SHOWN}) worst USING (id)
        ORDER BY score DESC, number DESC`
  );
  return { rows: found.map(({ total: _total, ...incident }) => incident), total: found[0]?.total ?? 0 };
};
