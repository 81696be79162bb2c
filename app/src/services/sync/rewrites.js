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
export const withTrueTime = (write) => {
  const believed = Date.parse(write.stamp.madeAt);
  const truth = inHindsight(write.stamp);
  const stamp = { clock: write.stamp.clock, madeAt: toIso(truth) };
  if (Math.abs(truth - believed) < MINUTE) return { ...write, stamp };
  const corrected = (value) => {
    const time = typeof value === 'string' && ISO_TIME.test(value) ? Date.parse(value) : NaN;
    const hadNotCome = time > truth + MINUTE;
    const wasThatClocksNow = Math.abs(time - believed) < Math.min(JUST_NOW, Math.abs(truth - believed));
    return hadNotCome || wasThatClocksNow ? toIso(time + truth - believed) : value;
  };
  const allCorrected = (values) => values && Object.fromEntries(Object.entries(values).map(([key, value]) => [key, corrected(value)]));
  return { ...write, stamp, body: allCorrected(write.body), preview: allCorrected(write.preview) };
};

/** The case that a write is addressed to, if any. A stored write names it only in its path. */
export const caseOf = (write) => write.path.match(/^\/incidents\/([^/]+)\//)?.[1];

/**
 * The write that takes the place of one which lost to a change from elsewhere, or null if there is no case to add it to. It is a note,
 * or an addendum where words are not all that must arrive: a report has its severity and files, and a critical change must still alert.
 */
export const afterConflict = async (write, problem, { memberId, storage }) => {
  const incidentId = caseOf(write);
  if (!incidentId || write.lostConflict) return null;
  const isReport = write.kind === 'submit';
  const opening = isReport
    ? `This report was submitted from another device first. This is my version of ${timeOfWrite(write)}.`
    : `My change of ${timeOfWrite(write)} was not applied. ${problem.message}`;
  const text = `${opening}\n\n${write.text || write.summary}`;
  const { id, order, subjectIds, stamp, zone, urgent } = write;
  const shared = { id, order, subjectIds, stamp, zone, urgent, text, lostConflict: true, summary: `Note in place of: ${write.summary}` };
  const note = { id: newId(), text };
  if (!isReport && !urgent && text.length <= MAX_NOTE) {
    const preview = { ...note, incidentId, authorId: memberId, amendsId: null, createdAt: stamp.madeAt };
    return { ...shared, kind: 'note', path: `/incidents/${incidentId}/notes`, body: note, preview };
  }
  const report = isReport && { severity: write.preview.severity, media: await filesHere(storage, write.body.media) };
  return { ...shared, kind: 'addendum', path: `/incidents/${incidentId}/addenda`, body: { ...note, ...report, critical: Boolean(urgent) } };
};

/** A refused write with some of its body's values replaced by its author, in its words and its preview too. */
export const withEdits = (write, edits) => {
  const changed = Object.entries(edits).filter(([key, value]) => value !== write.body[key]);
  const reword = (text, [key, value]) => {
    const before = write.body[key];
    const wording = ISO_TIME.test(value) ? timeOfWrite({ stamp: { madeAt: value }, zone: write.zone }) : value;
    const isQuoted = typeof before === 'string' && before !== '' && text.split(before).length === 2;
    return isQuoted ? text.split(before).join(wording ?? '') : `${text}\nChanged ${key} to: ${wording ?? ''}`;
  };
  return {
    ...write,
    body: { ...write.body, ...edits },
    preview: write.preview && { ...write.preview, ...edits },
    text: changed.reduce(reword, write.text ?? ''),
  };
};
