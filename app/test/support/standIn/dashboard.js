import { canRead } from '#rules/cases/access';
import { parse } from '#rules/input';
import { standing } from '#rules/resources/amend';
import { decideLayout, FIRST_WIDGETS, layoutInput, spanAt, spanInput } from '#rules/resources/dashboard';
import { totalsByCurrency } from '#rules/resources/money';
import { governingAssessment } from '#rules/resources/risk';
import { seesAllShifts } from '#rules/resources/shifts';
import { minutesBetween } from '#rules/time/clock';
import { SEVERITIES } from '#rules/vocabulary';

const distinct = (values) => [...new Set(values)];
const minutesOf = (rows, id) => rows.reduce((sum, { memberId, minutes }) => sum + (memberId === id ? minutes : 0), 0);

// Row by row, what the server counts in SQL. Shifts that overlap are not merged.
const figuresOf = (db, { kind, filter }, { actor, query, now }) => {
  const spanOf = ({ siteId }) => spanAt(parse(spanInput, query), db.sites.find(({ id }) => id === siteId).timeZone, now);
  const isWithin = (time, { start, end }) => new Date(time) >= start && new Date(time) < end;
  const cases = [...db.incidents.values()].filter((row) => canRead(row, actor) && Object.keys(filter).every((key) => row[key] === filter[key]));
  const entriesOf = (list, counts) =>
    cases.flatMap((row) => standing(list).filter((entry) => entry.incidentId === row.id && counts(entry, spanOf(row))));

  const occurred = cases.filter((row) => isWithin(row.occurredAt, spanOf(row)));
  const tally = (name, keyOf, keys = distinct(occurred.map(keyOf))) =>
    occurred.length > 0 ? keys.map((key) => ({ [name]: key, count: occurred.filter((row) => keyOf(row) === key).length })) : [];

  const hoursByOfficer = () => {
    const seesShiftsOf = (memberId) => seesAllShifts(actor) || memberId === actor.id;
    const booked = entriesOf(db.time, (entry, span) => isWithin(entry.workedAt, span));
    const worked = standing(db.shifts)
      .filter(({ memberId, siteId }) => seesShiftsOf(memberId) && siteId === (filter.siteId ?? siteId))
      .map((shift) => {
        const { start, end } = spanOf(shift);
        return { ...shift, minutes: minutesBetween(Math.max(start, new Date(shift.start)), Math.min(end, new Date(shift.end ?? now))) };
      })
      .filter(({ minutes }) => minutes > 0);
    return distinct([...worked, ...booked].map(({ memberId }) => memberId))
      .map((memberId) => ({
        memberId,
        shiftMinutes: seesShiftsOf(memberId) ? minutesOf(worked, memberId) : null,
        caseMinutes: minutesOf(booked, memberId),
      }))
      .sort((a, b) => b.shiftMinutes - a.shiftMinutes || b.caseMinutes - a.caseMinutes);
  };

  const expensesByMonth = () => {
    const spent = entriesOf(db.expenses, ({ date }, { firstDay, dayAfter }) => date >= firstDay && date < dayAfter);
    return distinct(spent.map(({ date }) => date.slice(0, 7)))
      .flatMap((month) => totalsByCurrency(spent.filter(({ date }) => date.startsWith(month))).map((total) => ({ ...total, month })))
      .sort((a, b) => (a.currency + a.month).localeCompare(b.currency + b.month));
  };

  const highRiskOpenCases = () => {
    const rows = cases
      .filter((row) => !row.closedAt && new Date(row.occurredAt) < spanOf(row).end)
      .map(({ id, number, title, status }) => {
        const { score, level } = governingAssessment(db.risk.filter(({ incidentId }) => incidentId === id)) ?? {};
        return { id, number, title, status, score, level };
      })
      .filter(({ level }) => ['high', 'extreme'].includes(level))
      .sort((a, b) => b.score - a.score || b.number - a.number);
    return { rows, total: rows.length };
  };

  return {
    incidents_by_type: () => ({ rows: tally('typeId', ({ typeId }) => typeId).sort((a, b) => b.count - a.count) }),
    incidents_by_severity: () => ({ rows: tally('severity', ({ severity }) => severity, SEVERITIES) }),
    open_vs_closed: () => ({ rows: tally('state', ({ closedAt }) => (closedAt ? 'closed' : 'open'), ['open', 'closed']) }),
    hours_by_officer: () => ({ rows: hoursByOfficer() }),
    expenses_by_month: () => ({ rows: expensesByMonth() }),
    high_risk_open_cases: highRiskOpenCases,
  }[kind]();
};

export const dashboardRoutes = (db) => {
  let layout = { widgets: FIRST_WIDGETS, version: 0 };
  return {
    'GET /dashboard': () => layout,
    'PUT /dashboard director': ({ body }) => (layout = { ...layout, ...decideLayout(layout, parse(layoutInput, body)) }),
    'GET /dashboard/data': (request) => ({ widgets: layout.widgets.map((widget) => ({ ...widget, ...figuresOf(db, widget, request) })) }),
  };
};
