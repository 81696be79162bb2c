import { z } from 'zod';
import { isSame } from '../forms/values.js';
import { date, id, oneOf, time, wholeNumber } from '../input.js';
import { Problem } from '../problem.js';
import { addDays, dateInZone, startOfDay } from '../time/clock.js';
import { SEVERITIES } from '../vocabulary.js';

export const WIDGET_TITLES = {
  incidents_by_type: 'Incidents by type',
  incidents_by_severity: 'Incidents by severity',
  open_vs_closed: 'Open vs closed',
  hours_by_officer: 'Hours by officer',
  expenses_by_month: 'Expenses by month',
  high_risk_open_cases: 'High-risk open cases',
};

export const MAX_WIDGETS = 24;
export const USUAL_DAYS = 30;
const MAX_DAYS = 3660;

/** The layout until a director arranges one. */
export const FIRST_WIDGETS = Object.keys(WIDGET_TITLES).map((kind, position) => ({ kind, position, filter: {} }));

const filterInput = z.strictObject({ siteId: id.optional(), typeId: id.optional(), severity: oneOf(SEVERITIES).optional() });

const widgetInput = z.object({
  kind: oneOf(Object.keys(WIDGET_TITLES)),
  position: z.number('Give a number.').optional(),
  filter: filterInput.nullish(),
});

/** A layout, with the `version` that it was made from. Widgets are ordered by `position`, or else as listed, and then numbered from 0. */
export const layoutInput = z.object({
  version: wholeNumber(0, 2 ** 31 - 1, 'Give the version as a whole number.').optional(),
  widgets: z
    .array(widgetInput, 'Give a list of widgets.')
    .max(MAX_WIDGETS, `A dashboard holds at most ${MAX_WIDGETS} widgets.`)
    .transform((widgets) =>
      widgets
        .map((widget, index) => ({ ...widget, position: widget.position ?? index }))
        .sort((a, b) => a.position - b.position)
        .map(({ kind, filter }, position) => ({ kind, position, filter: filter ?? {} }))
    ),
});

/** The columns that arranging a layout sets: none if it is arranged so already. It never overwrites a version that its author has not seen. */
export const decideLayout = (layout, { version = layout.version, widgets }) => {
  if (layout.version > 0 && isSame(widgets, layout.widgets)) return {};
  if (version !== layout.version) throw new Problem('conflict', 'Another director changed the dashboard first.', { current: layout });
  return { widgets, version: version + 1 };
};

/** Whether a filter can apply to hours on shift. A shift has a site, but no incident type or severity. */
export const appliesToShifts = ({ typeId, severity }) => !typeId && !severity;

/** The rows of Hours by officer with booked time alone, the most first. */
export const bookedTimeOnly = (rows) =>
  rows
    .filter(({ caseMinutes }) => caseMinutes > 0)
    .map((row) => ({ ...row, shiftMinutes: null }))
    .sort((a, b) => b.caseMinutes - a.caseMinutes);

const isDay = (bound) => bound.length === 10;
const bound = z.union([date, time], 'Give a date as YYYY-MM-DD, or a time with its zone.').optional();

/** A span with both ends included. A date is that whole day at each site. `days` stands in for `from`, and counts back from the last day. */
export const spanInput = z
  .object({ from: bound, to: bound, days: wholeNumber(1, MAX_DAYS, `Give from 1 to ${MAX_DAYS} days.`).optional() })
  .refine(({ from, days }) => !(from && days), { path: ['days'], error: 'Give either "from" or "days".' })
  .refine(({ from, to }) => !from || !to || from.slice(0, to.length) <= to, { path: ['to'], error: 'The end is before the start.' });

/** A span at one site: the days from `firstDay` and the times from `start`, up to but not including `dayAfter` and `end`. By default, the last 30 days. */
export const spanAt = ({ from, to, days = USUAL_DAYS }, zone, now) => {
  const dayOf = (given) => (isDay(given) ? given : dateInZone(given, zone));
  const lastDay = dayOf(to ?? now);
  const firstDay = from ? dayOf(from) : addDays(lastDay, 1 - days);
  const start = from && !isDay(from) ? from : startOfDay(firstDay, zone);
  const dayAfter = addDays(lastDay < '9999' ? lastDay : '9998-12-31', 1);
  const end = to && !isDay(to) ? Date.parse(to) + 1 : startOfDay(dayAfter, zone);
  return { firstDay, dayAfter, start: new Date(start), end: new Date(end) };
};
