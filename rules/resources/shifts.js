import { z } from 'zod';
import { occurredAtProblem } from '../cases/content.js';
import { id, oneOf, reason, text, time } from '../input.js';
import { invalid, Problem } from '../problem.js';
import { addDays, formatDateTime, startOfDay } from '../time/clock.js';

export const ACTIVITY_LABELS = { patrol: 'Patrol', post: 'Post', escort: 'Escort', alarm: 'Alarm response', other: 'Other' };

export const shiftInput = z.object({ id: id.optional(), siteId: id, start: time.nullish() });

/** A director who ends another member's shift gives a `reason`. */
export const shiftEndInput = z.object({ id: id.optional(), end: time.nullish(), reason: reason.nullish() });

export const activityInput = z.object({
  id: id.optional(),
  kind: oneOf(Object.keys(ACTIVITY_LABELS)),
  start: time,
  end: time.nullish(),
  note: text(10_000)
    .nullish()
    .transform((words) => words ?? ''),
  incidentId: id.nullish(),
});

export const shiftAlreadyOpen = () => new Problem('conflict', 'You already have an open shift. End it before you start another.');

/** Whether a member sees everybody's shifts, and not only their own. */
export const seesAllShifts = (member) => member.role === 'director';

const refuse = (problems) => {
  const found = Object.entries(problems).filter(([, message]) => message);
  if (found.length > 0) throw invalid(Object.fromEntries(found));
};

/** Throws unless a shift can start at this time. */
export const checkShiftStart = (start, now) => refuse({ start: occurredAtProblem(start, now) });

/** Throws unless a shift can end at this time, with all its entries still inside it. */
export const checkShiftEnd = (shift, entries, end, { now, zone }) => {
  const last = entries.reduce((latest, entry) => ((entry.end ?? entry.start) > latest ? (entry.end ?? entry.start) : latest), shift.start);
  const tooEarly = `${last === shift.start ? 'The shift began' : 'Its last entry runs to'} ${formatDateTime(last, zone)}. End it no earlier than that.`;
  refuse({ end: end < last ? tooEarly : occurredAtProblem(end, now) });
};

/** Throws unless an entry falls inside its shift. */
export const checkActivity = (shift, { start, end }, { now, zone }) => {
  const outside = (moment) => {
    if (moment < shift.start) return `The shift began ${formatDateTime(shift.start, zone)}. An entry must fall inside its shift.`;
    if (shift.end && moment > shift.end) return `The shift ended ${formatDateTime(shift.end, zone)}. An entry must fall inside its shift.`;
    return occurredAtProblem(moment, now);
  };
  refuse({ start: outside(start), end: end && (end < start ? 'The end is before the start.' : outside(end)) });
};

/** Whether any part of a shift lies on a YYYY-MM-DD date in its site's zone. */
export const touchesDay = (shift, date, zone) =>
  shift.start < startOfDay(addDays(date, 1), zone) && (!shift.end || shift.end >= startOfDay(date, zone));
