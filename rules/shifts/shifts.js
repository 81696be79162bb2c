// A decision gives the columns to store. Its `clock` is `{ now, zone, madeAt? }`, with `madeAt` only if a device said when it wrote.
import { z } from 'zod';
import { occurredAtProblem } from '../cases/content.js';
import { id, reason, time } from '../input.js';
import { invalid, Problem } from '../problem.js';
import { addDays, DAY, formatDateTime, MINUTE, startOfDay, toIso } from '../time/clock.js';
import { assertStanding, assertUnchangedSince, correctedTo, correctionOf, decideVoid, NOT_CORRECTED, NOT_VOIDED, standing } from '../record/amend.js';
import { isSameMinute, notSecondsAfter, notSecondsBefore, refuseAny, timeMade } from '../time/judging.js';

const MAX_DAYS_BACK = 360;

export const shiftInput = z.object({ id: id.optional(), siteId: id, start: time.nullish() });

/** A director who ends another member's shift gives a `reason`. */
export const shiftEndInput = z.object({ id: id.optional(), end: time.nullish(), reason: reason.nullish() });

export const shiftCorrectionInput = correctionOf({ siteId: id, start: time, end: time });

export const shiftAlreadyOpen = () => new Problem('conflict', 'You already have an open shift. End it before you start another.');

/** Whether a shift that runs between two times is longer than a day, which is most likely a slip. */
export const isOverlong = (start, end) => new Date(end) - new Date(start) > DAY;

/** Whether any part of `{ start, end }` lies on a YYYY-MM-DD date in a zone. */
export const touchesDay = ({ start, end }, date, zone) => start < startOfDay(addDays(date, 1), zone) && end >= startOfDay(date, zone);

/** Whether any part of a shift lies on a date in its site's zone. An open one runs up to `now`, and no further. */
export const isShiftOnDay = ({ start, end }, date, { now, zone }) => touchesDay({ start, end: end ?? (now > start ? now : start) }, date, zone);

/** The last moment of a shift, so far, that lies on one of its days. */
export const latestTimeOnDay = (shift, date, { now, zone }) => {
  const lastMinute = toIso(Date.parse(startOfDay(addDays(date, 1), zone)) - MINUTE);
  return [shift.end ?? now, lastMinute].sort()[0];
};

const timesOf = (entries) =>
  standing(entries)
    .flatMap(({ start, end }) => [start, end ?? start])
    .sort();

const fitStart = (asked, entries, { now, zone }) => {
  const [first] = timesOf(entries);
  const start = notSecondsAfter(asked, first);
  const tooLate = first && start > first && `Its first entry is at ${formatDateTime(first, zone)}. Start it no later than that.`;
  refuseAny({ start: tooLate || occurredAtProblem(start, now) });
  return start;
};

const fitEnd = (asked, start, entries, { now, zone }) => {
  const last = timesOf(entries).at(-1) ?? start;
  const end = notSecondsBefore(asked, last);
  const tooEarly = `${last === start ? 'The shift began' : 'Its last entry runs to'} ${formatDateTime(last, zone)}. End it no earlier than that.`;
  refuseAny({ end: end < last ? tooEarly : occurredAtProblem(end, now) });
  return end;
};

/** A new shift. */
export const decideShiftStart = (actor, request, clock) => {
  const start = fitStart(request.start ?? clock.now, [], clock);
  const isTooOld = Date.parse(timeMade(clock, clock.now)) - Date.parse(start) > MAX_DAYS_BACK * DAY;
  refuseAny({ start: isTooOld && `This is more than ${MAX_DAYS_BACK} days ago. Check the year.` });
  return { memberId: actor.id, siteId: request.siteId, start, end: null, endedBy: null, endReason: null, ...NOT_CORRECTED, ...NOT_VOIDED };
};

/** The end of a shift. The one that the server had first stands, and only a correction changes it. */
export const decideShiftEnd = ({ shift, entries }, actor, request, clock) => {
  assertStanding(shift);
  if (shift.end && shift.endedBy === actor.id && isSameMinute(request.end ?? shift.end, shift.end)) return {};
  if (shift.end) {
    const message = `This shift has already been ended, at ${formatDateTime(shift.end, clock.zone)}. If that is wrong, correct the shift.`;
    throw new Problem('conflict', message, { current: shift });
  }
  if (shift.memberId !== actor.id && !request.reason) throw invalid({ reason: "Say why you are ending someone else's shift." });
  const end = fitEnd(request.end ?? timeMade(clock, clock.now), shift.start, entries, clock);
  return { end, endedBy: actor.id, endReason: request.reason ?? null };
};

/** A correction of a shift's site or times, with all its entries still inside it. */
export const decideShiftCorrection = ({ shift, entries }, actor, request, clock) => {
  assertStanding(shift);
  assertUnchangedSince(shift, request);
  const wanted = { ...shift, ...request.changes };
  const start = fitStart(wanted.start, entries, clock);
  const end = wanted.end && fitEnd(wanted.end, start, entries, clock);
  const ending = end !== shift.end && { end, endedBy: actor.id, endReason: null };
  return correctedTo(shift, { siteId: wanted.siteId, start, ...ending }, actor, request.reason);
};

/** Voiding a shift. An open one ends as well, so that its member can start another. */
export const decideShiftVoid = ({ shift }, actor, request, { now }) => ({
  ...decideVoid(shift, actor, request, now),
  ...(!shift.end && { end: now > shift.start ? now : shift.start, endedBy: actor.id }),
});
