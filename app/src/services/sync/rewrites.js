// The only ways in which a queued write is ever rewritten.
import { MAX_NOTE } from '#rules/cases/notes';
import { MINUTE, toIso } from '#rules/time/clock';
import { inHindsight } from '../session/clock';
import { newId } from '../device/ids';
import { filesHere } from '../media/savedUploads';
import { timeOfWrite } from './wording';

const ISO_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const JUST_NOW = 15 * MINUTE;

/**
 * A write made while the clock was in doubt, with its true time. Only a write that has never been sent may be given here.
 * A time inside it moves too if it was read off the wrong clock: it is about that clock's "now", or had not come yet.
 */
export const withTrueTime = (item) => {
  const believed = Date.parse(item.stamp.madeAt);
  const truth = inHindsight(item.stamp);
  const stamp = { clock: item.stamp.clock, madeAt: toIso(truth) };
  if (Math.abs(truth - believed) < MINUTE) return { ...item, stamp };
  const mend = (value) => {
    const time = typeof value === 'string' && ISO_TIME.test(value) ? Date.parse(value) : NaN;
    return time > truth + MINUTE || Math.abs(time - believed) < Math.min(JUST_NOW, Math.abs(truth - believed))
      ? toIso(time + truth - believed)
      : value;
  };
  const mendAll = (values) => values && Object.fromEntries(Object.entries(values).map(([key, value]) => [key, mend(value)]));
  return { ...item, stamp, body: mendAll(item.body), preview: mendAll(item.preview) };
};

/** The case that a write is addressed to, if any. */
export const caseOf = (write) => write.path.match(/^\/incidents\/([^/]+)\//)?.[1];

/**
 * The write that takes the place of one which lost to a change from elsewhere, or null if there is no case to add it to. It is a note,
 * or an addendum where words are not all that must arrive: a report has its severity and files, and a critical change must still alert.
 */
export const afterConflict = async (item, problem, { memberId, storage }) => {
  const incidentId = caseOf(item);
  if (!incidentId || item.lostConflict) return null;
  const isReport = item.kind === 'submit';
  const opening = isReport
    ? `This report was submitted from another device first. This is my version of ${timeOfWrite(item)}.`
    : `My change of ${timeOfWrite(item)} was not applied. ${problem.message}`;
  const text = `${opening}\n\n${item.text || item.summary}`;
  const { id, order, subjectIds, stamp, zone, urgent } = item;
  const write = { id, order, subjectIds, stamp, zone, urgent, text, lostConflict: true, summary: `Note in place of: ${item.summary}` };
  const note = { id: newId(), text };
  if (!isReport && !urgent && text.length <= MAX_NOTE) {
    const preview = { ...note, incidentId, authorId: memberId, amendsId: null, createdAt: stamp.madeAt };
    return { ...write, kind: 'note', path: `/incidents/${incidentId}/notes`, body: note, preview };
  }
  const report = isReport && { severity: item.preview.severity, media: await filesHere(storage, item.body.media) };
  return { ...write, kind: 'addendum', path: `/incidents/${incidentId}/addenda`, body: { ...note, ...report, critical: Boolean(urgent) } };
};

/** A refused write with some of its body's values replaced by its author, in its words and its preview too. */
export const withEdits = (item, edits) => {
  const changed = Object.entries(edits).filter(([key, value]) => value !== item.body[key]);
  const reword = (text, [key, value]) => {
    const before = item.body[key];
    const wording = ISO_TIME.test(value) ? timeOfWrite({ stamp: { madeAt: value }, zone: item.zone }) : value;
    const isQuoted = typeof before === 'string' && before !== '' && text.split(before).length === 2;
    return isQuoted ? text.split(before).join(wording ?? '') : `${text}\nChanged ${key} to: ${wording ?? ''}`;
  };
  return {
    ...item,
    body: { ...item.body, ...edits },
    preview: item.preview && { ...item.preview, ...edits },
    text: changed.reduce(reword, item.text ?? ''),
  };
};
