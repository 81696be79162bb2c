// A report that starts from an activity entry. The device remembers the pair, and links the entry once the report is submitted.
import { reportFromEntry } from '#rules/shifts/activity';
import { saveDraft } from '../drafts/actions';
import { newId } from '../device/ids';
import { outboxState } from '../sync/savedWrites';
import { savedAtom } from '../session/savedAtom';
import { linkActivity } from './writes';

/** By entry id, `{ reportId, shift, site, entry }`. */
export const entryReportsState = savedAtom('entry reports');

/** Saves a draft of some type from an entry, and resolves to its id. */
export const startReportFrom = async ({ shift, site, entry }, type) => {
  const reportId = newId();
  await entryReportsState.save(entry.id, { reportId, shift, site, entry });
  await saveDraft({ id: reportId }, { content: reportFromEntry(type, shift, entry) });
  return reportId;
};

/** Links an entry to a case that its member chose, in place of any report that was started from it. */
export const linkToChosenCase = async (place, incidentId) => {
  await linkActivity(place, incidentId);
  await entryReportsState.remove(place.entry.id);
};

const linking = new Set();

const linkIfSubmitted = async ({ reportId, ...place }) => {
  if (linking.has(reportId) || !outboxState.get().some(({ id, kind }) => id === reportId && kind === 'submit')) return;
  linking.add(reportId);
  // After a failure the entry is still offered its link by hand.
  await linkToChosenCase(place, reportId).catch(() => {});
};

/** Links entries to their reports as those are submitted, until the returned function is called. */
export const watchEntryReports = () => {
  const linkAll = () => entryReportsState.get()?.forEach(linkIfSubmitted);
  const stops = [outboxState.subscribe(linkAll), entryReportsState.subscribe(linkAll)];
  entryReportsState.load();
  return () => stops.forEach((stop) => stop());
};
