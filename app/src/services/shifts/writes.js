// The writes of a shift and its entries. Each is judged by the server's own rules before it is queued.
import { Problem } from '#rules/problem';
import { ACTIVITY_LABELS, decideActivity, decideActivityCorrection } from '#rules/shifts/activity';
import { decideShiftCorrection, decideShiftEnd, decideShiftStart, shiftAlreadyOpen } from '#rules/shifts/shifts';
import { formatDateTime, toIso } from '#rules/time/clock';
import { now } from '../session/clock';
import { noteHabits } from '../drafts/habits';
import { newId } from '../device/ids';
import { isQueued, queueAndWait } from '../sync/outbox';
import { sessionState } from '../session/session';
import { memberStorage } from '../session/storage';

const me = () => sessionState.get().member;
const clockAt = (site) => ({ now: toIso(now()), zone: site.timeZone });
const accepted = (entries) => entries.filter(({ refused }) => !refused);

const describeSpan = ({ start, end }, site) =>
  [start, end]
    .filter(Boolean)
    .map((time) => formatDateTime(time, site.timeZone))
    .join(' to ');

const nameOfEntry = (entry, site) => `${ACTIVITY_LABELS[entry.kind]} at ${site.name}`;
const describeEntry = (entry, site) => `${ACTIVITY_LABELS[entry.kind]}, ${describeSpan(entry, site)}\n${entry.note}`;
const describeShift = (shift, site) => `Shift at ${site.name}, ${describeSpan(shift, site)}`;

// Each write is its own subject, so a refused one holds up nothing else. It waits only for the unsent rows that it `names`.
const queue = (site, { request, names = [], ...write }) => {
  const body = { ...request, id: newId() };
  return queueAndWait({ ...write, id: body.id, subjectIds: [body.id], waitsFor: names.filter(isQueued), body, zone: site.timeZone });
};

const queueOnShift = ({ shift, site }, step, write) =>
  queue(site, { kind: 'shift change', path: `/shifts/${shift.id}/${step}`, names: [shift.id], ...write });

const queueOnEntry = ({ shift, site, entry }, step, write) =>
  queue(site, {
    kind: 'activity change',
    path: `/shifts/${shift.id}/activity/${entry.id}/${step}`,
    names: [shift.id, entry.id, write.request.incidentId],
    ...write,
  });

const correctionFrom = (row, { reason, ...values }) => {
  const keys = Object.keys(values).filter((key) => values[key] !== row[key]);
  const pick = (source, names) => Object.fromEntries(names.map((key) => [key, source[key]]));
  return { changes: pick(values, keys), was: pick(row, keys), reason };
};

const assertChanges = (columns) => {
  if (Object.keys(columns).length === 0) throw new Problem('invalid', 'Nothing is changed yet.');
};

export const startShift = async (open, site, start) => {
  if (open) throw shiftAlreadyOpen();
  const request = { siteId: site.id, start };
  decideShiftStart(me(), request, clockAt(site));
  await noteHabits(memberStorage(), { siteId: site.id });
  return queue(site, { kind: 'shift', path: '/shifts', request, summary: `Start of shift at ${site.name}`, text: describeShift(request, site) });
};

export const endShift = async ({ shift, site, entries }, request) => {
  const { end } = decideShiftEnd({ shift: { ...shift, end: null }, entries: accepted(entries) }, me(), request, clockAt(site));
  const words = { summary: `End of shift at ${site.name}`, text: describeShift({ ...shift, end }, site) };
  return queueOnShift({ shift, site }, 'end', { kind: 'shift end', request: { end }, ...words });
};

/** `values` are the shift's site and times as they should be, and the `reason`. */
export const correctShift = async ({ shift, site, entries }, values) => {
  const request = correctionFrom(shift, values);
  const columns = decideShiftCorrection({ shift, entries: accepted(entries) }, me(), request, clockAt(site));
  assertChanges(columns);
  const text = `${describeShift({ ...shift, ...columns }, site)}\n${request.reason}`;
  return queueOnShift({ shift, site }, 'corrections', { request, summary: `Correction to a shift at ${site.name}`, text });
};

export const voidShift = ({ shift, site }, { reason }) =>
  queueOnShift({ shift, site }, 'void', {
    request: { reason },
    summary: `Void a shift at ${site.name}`,
    text: `${describeShift(shift, site)}\n${reason}`,
  });

export const logActivity = async ({ shift, site }, values) => {
  const { entry } = decideActivity({ shift }, me(), values, clockAt(site));
  const request = { ...values, start: entry.start, end: entry.end };
  const words = { summary: nameOfEntry(entry, site), text: describeEntry(entry, site) };
  const path = `/shifts/${shift.id}/activity`;
  return queue(site, { kind: 'activity', path, names: [shift.id, entry.incidentId], request, preview: request, ...words });
};

/** `values` are the entry's kind, times and note as they should be, and the `reason`. */
export const correctActivity = async ({ shift, site, entry }, values) => {
  const request = correctionFrom(entry, values);
  const columns = decideActivityCorrection({ shift, entry }, me(), request, clockAt(site));
  assertChanges(columns);
  const text = `${describeEntry({ ...entry, ...columns }, site)}\n${request.reason}`;
  return queueOnEntry({ shift, site, entry }, 'corrections', { request, summary: `Correction: ${nameOfEntry(entry, site)}`, text });
};

export const voidActivity = ({ shift, site, entry }, { reason }) =>
  queueOnEntry({ shift, site, entry }, 'void', {
    request: { reason },
    summary: `Void: ${nameOfEntry(entry, site)}`,
    text: `${describeEntry(entry, site)}\n${reason}`,
  });

export const linkActivity = ({ shift, site, entry }, incidentId) =>
  queueOnEntry({ shift, site, entry }, 'link', {
    request: { incidentId, was: { incidentId: entry.incidentId ?? null } },
    summary: `${incidentId ? 'Link to a case' : 'Unlink from its case'}: ${nameOfEntry(entry, site)}`,
    text: describeEntry(entry, site),
  });
