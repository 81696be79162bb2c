// A report that starts from an activity entry. The device remembers the pair, and links the entry once the report is submitted.
import { reportFromEntry } from '#rules/shifts/activity';
import { saveDraft } from '../drafts/actions';
import { newId } from '../device/ids';
import { outboxStore } from '../sync/queue';
import { createSavedMap } from '../session/savedMap';
import { linkActivity } from './writes';

/** By entry id, `{ reportId, shift, site, entry }`. */
export const entryReports = createSavedMap('entry reports/');

/** Saves a draft of some type from an entry, and resolves to its id. */
export const startReportFrom = async ({ shift, site, entry }, type) => {
  const reportId = newId();
  await entryReports.set(entry.id, { reportId, shift, site, entry });
  await saveDraft({ id: reportId }, { content: reportFromEntry(type, shift, entry) });
  return reportId;
};

/** Links an entry to a case that its member chose, in place of any report that was started from it. */
export const linkToChosenCase = async (place, incidentId) => {
  await linkActivity(place, incidentId);
  await entryReports.remove(place.entry.id);
};

const linking = new Set();

const linkIfSubmitted = async ({ reportId, ...place }) => {
  if (linking.has(reportId) || !outboxStore.get().some(({ id, kind }) => id === reportId && kind === 'submit')) return;
  linking.add(reportId);
  // After a failure the entry is still offered its link by hand.
  await linkToChosenCase(place, reportId).catch(() => {});
};

/** Links entries to their reports as those are submitted, until the returned function is called. */
export const watchEntryReports = () => {
  const linkAll = () => entryReports.store.get()?.forEach(linkIfSubmitted);
  const stops = [outboxStore.subscribe(linkAll), entryReports.store.subscribe(linkAll)];
  entryReports.load();
  return () => stops.forEach((stop) => stop());
};
