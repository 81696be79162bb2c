// The dashboard's figures. Each site counts its own days, so a span is a different stretch of time at each.
import { spanAt } from '#rules/dashboard/layout';
import { seesAllShifts } from '#rules/shifts/shifts';
import { SEVERITIES } from '#rules/vocabulary';
import { rows, sql } from '../db/query.js';
import { governingOf } from '../models/risk-assessment.js';
import { shiftsVisibleTo } from '../models/shift.js';
import { Site } from '../models/site.js';
import { filtersOf } from '../cases/listing.js';
import { seesEveryCase, visibleTo } from '../cases/visibility.js';

const HIGH_RISK_SHOWN = 20;

const spanAtSites = (sites, asked, now) => {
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
const entriesWithin = ({ actor, cases, isEveryCase }, { table, columns, time, span }) => {
  const standing = sql`entry."orgId" = ${actor.orgId} AND "voidedAt" IS NULL`;
  const withCases = sql`SELECT ${columns} FROM ${table} entry JOIN incidents i ON i.id = entry."incidentId"
                        WHERE ${standing} AND ${cases} AND ${within(time, span)}`;
  if (!isEveryCase) return withCases;
  const { start, end } = span;
  return sql`${withCases} AND (${time} >= ${start.least} AND ${time} < ${start.most} OR ${time} >= ${end.least} AND ${time} < ${end.most})
             UNION ALL SELECT ${columns} FROM ${table} entry WHERE ${standing} AND ${time} >= ${start.most} AND ${time} < ${end.least}`;
};

const countIncidents = ({ cases, span }) =>
  rows(
    sql`SELECT "typeId", severity, "closedAt" IS NULL AS open, count(*) FROM incidents i WHERE ${cases} AND ${within(sql`"occurredAt"`, span)} GROUP BY 1, 2, 3`
  );

const tally = async (context, name, keyOf, keys = []) => {
  const counts = new Map(keys.map((key) => [key, 0]));
  const groups = await context.counts();
  for (const group of groups) counts.set(keyOf(group), (counts.get(keyOf(group)) ?? 0) + group.count);
  return groups.length > 0 ? [...counts].map(([key, count]) => ({ [name]: key, count })) : [];
};

// Ranges are merged first, so shifts that were entered overlapping do not count an hour twice.
const shiftMinutes = ({ actor, filter, span: { start, end }, now }) => {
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

const caseMinutes = (context) => {
  const entries = entriesWithin(context, { table: sql`time_entries`, columns: sql`"memberId", minutes`, time: sql`"workedAt"`, span: context.span });
  return rows(sql`SELECT "memberId", sum(minutes) AS minutes FROM (${entries}) entries GROUP BY 1`);
};

const hoursByOfficer = async (context) => {
  const [onShift, onCases] = (await Promise.all([shiftMinutes(context), caseMinutes(context)])).map(
    (sums) => new Map(sums.map(({ memberId, minutes }) => [memberId, minutes]))
  );
  const unknownOrNone = (memberId) => (seesAllShifts(context.actor) || memberId === context.actor.id ? 0 : null);
  return [...new Set([...onShift.keys(), ...onCases.keys()])]
    .map((memberId) => ({ memberId, shiftMinutes: onShift.get(memberId) ?? unknownOrNone(memberId), caseMinutes: onCases.get(memberId) ?? 0 }))
    .sort((a, b) => b.shiftMinutes - a.shiftMinutes || b.caseMinutes - a.caseMinutes);
};

const expensesByMonth = (context) => {
  const span = { start: context.span.firstDay, end: context.span.dayAfter };
  const entries = entriesWithin(context, { table: sql`expenses`, columns: sql`currency, date, amount`, time: sql`date`, span });
  return rows(
    sql`SELECT currency, to_char(date, 'YYYY-MM') AS month, sum(amount) AS amount
        FROM (SELECT currency, date, sum(amount) AS amount FROM (${entries}) entries GROUP BY 1, 2) daily GROUP BY 1, 2 ORDER BY 1, 2`
  );
};

// A case that is still open matters however long ago it began, so only the span's end applies.
const highRiskOpenCases = async ({ actor, cases, span: { end } }) => {
  const found = await rows(
    sql`SELECT id, worst.number, title, status, score, level, total FROM incidents JOIN (
          SELECT i.id, number, score, level, count(*) OVER () AS total FROM risk_assessments r JOIN incidents i ON i.id = r."incidentId"
          WHERE r."orgId" = ${actor.orgId} AND level IN ('high', 'extreme') AND ${cases} AND "closedAt" IS NULL
            AND ("occurredAt" < ${end.least} OR "occurredAt" < ${end.at(sql`i."siteId"`)})
            AND (SELECT governing.ordinal = r.ordinal FROM ${governingOf(sql`i.id`)} governing)
          ORDER BY score DESC, number DESC LIMIT ${HIGH_RISK_SHOWN}) worst USING (id)
        ORDER BY score DESC, number DESC`
  );
  return { rows: found.map(({ total: _total, ...incident }) => incident), total: found[0]?.total ?? 0 };
};

const asRows = (figures) => async (context) => ({ rows: await figures(context) });

const FIGURES = {
  incidents_by_type: asRows(async (context) => (await tally(context, 'typeId', ({ typeId }) => typeId)).sort((a, b) => b.count - a.count)),
  incidents_by_severity: asRows((context) => tally(context, 'severity', ({ severity }) => severity, SEVERITIES)),
  open_vs_closed: asRows((context) => tally(context, 'state', ({ open }) => (open ? 'open' : 'closed'), ['open', 'closed'])),
  hours_by_officer: asRows(hoursByOfficer),
  expenses_by_month: asRows(expensesByMonth),
  high_risk_open_cases: highRiskOpenCases,
};

/** Each widget with its `rows`, over what the member may see. Widgets with the same filter share one count of incidents. */
export const withFigures = async (actor, widgets, asked, now) => {
  const span = spanAtSites(await Site.findAll({ where: { orgId: actor.orgId } }), asked, now);
  const contexts = new Map();
  const contextFor = (filter) => {
    const key = JSON.stringify([filter.siteId, filter.typeId, filter.severity]);
    let counted;
    const context = {
      actor,
      filter,
      span,
      now,
      cases: sql`${visibleTo(actor)} ${filtersOf(actor, filter)}`,
      isEveryCase: seesEveryCase(actor) && !Object.values(filter).some(Boolean),
      counts: () => (counted ??= countIncidents(context)),
    };
    if (!contexts.has(key)) contexts.set(key, context);
    return contexts.get(key);
  };
  return Promise.all(widgets.map(async (widget) => ({ ...widget, ...(await FIGURES[widget.kind](contextFor(widget.filter))) })));
};
