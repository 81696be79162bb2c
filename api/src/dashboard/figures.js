// Turns the sums of models/dashboard-figures.js into each widget's rows.
import { seesAllShifts } from '#rules/access/shifts';
import { SEVERITIES } from '#rules/vocabulary';
import { caseMinutes, countIncidents, expensesByMonth, highRiskOpenCases, shiftMinutes, spanAtSites } from '../models/dashboard-figures.js';
import { sitesOf } from '../models/site.js';

const tally = async (context, name, keyOf, keys = []) => {
  const counts = new Map(keys.map((key) => [key, 0]));
  const groups = await context.counts();
  for (const group of groups) counts.set(keyOf(group), (counts.get(keyOf(group)) ?? 0) + group.count);
  return groups.length > 0 ? [...counts].map(([key, count]) => ({ [name]: key, count })) : [];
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
  const span = spanAtSites(await sitesOf(actor.orgId), asked, now);
  const contexts = new Map();
  const contextFor = (filter) => {
    const key = JSON.stringify([filter.siteId, filter.typeId, filter.severity]);
    let counted;
    const context = { actor, filter, span, now, counts: () => (counted ??= countIncidents(context)) };
    if (!contexts.has(key)) contexts.set(key, context);
    return contexts.get(key);
  };
  return Promise.all(widgets.map(async (widget) => ({ ...widget, ...(await FIGURES[widget.kind](contextFor(widget.filter))) })));
};
