// The entries of a shift. A decision gives the columns to store, and takes the same `clock` as those of shifts.js.
import { z } from 'zod';
import { MAX_TITLE, occurredAtProblem, suggestTitle } from '../cases/content.js';
import { contentOf } from '../drafts.js';
import { kindOf } from '../forms/kinds/index.js';
import { shorten } from '../forms/values.js';
import { id, oneOf, text, time } from '../input.js';
import { Problem } from '../problem.js';
import { formatDateTime } from '../time/clock.js';
import { assertStanding, assertUnchangedSince, correctedTo, correctionOf, NOT_CORRECTED, NOT_VOIDED } from '../record/amend.js';
import { notSecondsAfter, notSecondsBefore, refuseAny } from '../time/judging.js';

export const ACTIVITY_LABELS = { patrol: 'Patrol', post: 'Post', escort: 'Escort', alarm: 'Alarm response', other: 'Other' };

const kind = oneOf(Object.keys(ACTIVITY_LABELS));
const note = text(10_000);

export const activityInput = z.object({
  id: id.optional(),
  kind,
  start: time,
  end: time.nullish(),
  note: note.nullish().transform((words) => words ?? ''),
  incidentId: id.nullish(),
});

export const activityCorrectionInput = correctionOf({ kind, start: time, end: time.nullable(), note });

const link = z.object({ incidentId: id.nullable() });

/** The case that an entry belongs to, or null for none. `was` holds the one that its author saw. */
export const activityLinkInput = link.extend({ id: id.optional(), was: link.optional() });

const fitEntry = (shift, asked, { now, zone }) => {
  const outside = (moment) => {
    if (moment < shift.start) return `The shift began ${formatDateTime(shift.start, zone)}. An entry must fall inside its shift.`;
    if (shift.end && moment > shift.end) return `The shift ended ${formatDateTime(shift.end, zone)}. An entry must fall inside its shift.`;
    return occurredAtProblem(moment, now);
  };
  const start = notSecondsAfter(notSecondsBefore(asked.start, shift.start), shift.end);
  const end = asked.end ? notSecondsAfter(notSecondsBefore(asked.end, start), shift.end) : null;
  refuseAny({ start: outside(start), end: end && (end < start ? 'The end is before the start.' : outside(end)) });
  return { start, end };
};

const assertShiftStands = (shift) => {
  if (shift.voidedAt) throw new Problem('refused', 'This shift was voided, so its entries can no longer change.');
};

// Only the app sends `madeAt`, and only the app can have been offline while a director ended the shift.
const mayHaveMissedEnd = (shift, { madeAt }) => Boolean(madeAt) && shift.endedBy !== shift.memberId;

/** A new entry, as `{ entry, extension }`. One from a device that had not heard of a director's end extends the shift to hold it. */
export const decideActivity = ({ shift, nextStart }, actor, request, clock) => {
  if (shift.memberId !== actor.id) throw new Problem('refused', 'Only the member on this shift can add to it.');
  assertShiftStands(shift);
  const times = fitEntry(mayHaveMissedEnd(shift, clock) ? { ...shift, end: null } : shift, request, clock);
  const entry = { kind: request.kind, ...times, note: request.note, incidentId: request.incidentId ?? null, ...NOT_CORRECTED, ...NOT_VOIDED };
  const end = times.end ?? times.start;
  if (!shift.end || end <= shift.end) return { entry, extension: {} };
  const overlap = nextStart && end > nextStart && `Your next shift had begun by then, on ${formatDateTime(nextStart, clock.zone)}.`;
  refuseAny({ [times.end ? 'end' : 'start']: overlap });
  return { entry, extension: correctedTo(shift, { end }, actor, 'An entry was made before the device knew that the shift had been ended') };
};

/** A correction of an entry, which must still fall inside its shift. */
export const decideActivityCorrection = ({ shift, entry }, actor, request, clock) => {
  assertShiftStands(shift);
  assertStanding(entry);
  assertUnchangedSince(entry, request);
  return correctedTo(entry, { ...request.changes, ...fitEntry(shift, { ...entry, ...request.changes }, clock) }, actor, request.reason);
};

/** The columns that link an entry to a case or unlink it: none if it is so already. */
export const decideActivityLink = (entry, { incidentId, was }) => {
  if (incidentId === entry.incidentId) return {};
  assertStanding(entry);
  assertUnchangedSince(entry, { changes: { incidentId }, was });
  return { incidentId };
};

/**
 * The content of a report of some type that starts from an entry. The note answers the first question that always shows and takes a
 * long text. If there is none, it gives the title.
 */
export const reportFromEntry = (type, shift, entry) => {
  const fits = (field) => kindOf(field).isFreeText && field.multiline && !field.showIf && entry.note.length <= (field.maxLength ?? Infinity);
  const question = entry.note && type.fields.find(fits);
  const answers = question ? { [question.key]: entry.note } : {};
  const content = {
    typeId: type.id,
    typeVersion: type.version,
    siteId: shift.siteId,
    severity: type.defaultSeverity,
    occurredAt: entry.start,
    answers,
  };
  const title = entry.note && !question ? shorten(entry.note.replace(/\s+/g, ' '), MAX_TITLE) : suggestTitle(type, content);
  return contentOf({ ...content, title });
};
