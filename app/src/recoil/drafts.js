import { useEffect, useState, useSyncExternalStore } from 'react';
import { selector, useRecoilValue } from 'recoil';
import { checkReport } from '#rules/cases/content';
import { invalid } from '#rules/problem';
import { toIso } from '#rules/time/clock';
import { now } from '../services/clock';
import { noteHabits, readHabits } from '../services/drafts/habits';
import { amendDraft, buryDraft, draftsStore, findDraft, putDraft, unsavedStore } from '../services/drafts/store';
import { cancelDraftSync, syncDrafts, syncDraftsSoon } from '../services/drafts/sync';
import { findFile } from '../services/media/files';
import { isQueued, onDelivered } from '../services/outbox';
import { outboxStore } from '../services/queue';
import { currentAccount, requireAccount } from '../services/session';
import { onChanceToSync } from '../services/triggers';
import { describeReport } from '../services/wording';
import { addNote, submitReport } from './incidents';
import { atomOfStore } from './mirror';
import { addToCase, discardAttachments, queueUploads } from './uploads';

export { fromServer, isAhead, syncDrafts } from '../services/drafts/sync';

const draftsState = atomOfStore('drafts', draftsStore);
const unsavedState = atomOfStore('unsavedDrafts', unsavedStore);
const queuedState = atomOfStore('queuedReports', outboxStore);
const LATEST_ONLY = { cachePolicy_UNSTABLE: { eviction: 'most-recent' }, dangerouslyAllowMutability: true };

// One that is in the outbox is a report, and shows in the list of incidents.
const draftListState = selector({
  key: 'draftList',
  get: ({ get }) => {
    const queued = new Set(get(queuedState).map(({ id }) => id));
    const drafts = get(draftsState);
    return drafts && [...drafts.values()].filter(({ id, gone }) => !gone && !queued.has(id)).sort((a, b) => (a.editedAt < b.editedAt ? 1 : -1));
  },
  ...LATEST_ONLY,
});

const draftCountState = selector({ key: 'draftCount', get: ({ get }) => get(draftListState)?.length ?? 0, ...LATEST_ONLY });

/** The member's drafts, the latest edited first, or null until they have been read. */
export const useDrafts = () => useRecoilValue(draftListState);

export const useDraftCount = () => useRecoilValue(draftCountState);

/** One draft: undefined if there is none, null until that is known. It bypasses Recoil, whose updates come too late for a text cursor. */
export const useDraft = (id) => useSyncExternalStore(draftsStore.subscribe, () => draftsStore.get() && findDraft(id));

/** The Problem that kept a draft's latest change off the disk, if any. */
export const useSaveProblem = (id) => useRecoilValue(unsavedState).get(id);

/** Keeps drafts in step with the server for as long as a member is signed in. */
export const useDraftSync = () =>
  useEffect(() => {
    syncDrafts();
    // A kill during Submit can leave the draft beside its queued report.
    const tidy = ({ id }) => (findDraft(id)?.handingOver ? closeDraft(id) : findDraft(id) && syncDraftsSoon());
    const stops = [onChanceToSync(() => syncDrafts()), onDelivered(tidy), cancelDraftSync];
    return () => stops.forEach((stop) => stop());
  }, []);

/** `{ typeIds, siteId }` of the member's last reports, or null until read. */
export const useHabits = () => {
  const [habits, setHabits] = useState(null);
  useEffect(() => {
    readHabits().then(setHabits);
  }, []);
  return habits;
};

const latest = (draft) => (findDraft(draft.id)?.content ? findDraft(draft.id) : draft);

/** Saves a change to a draft, which need not have been saved before. Resolves to whether it reached the disk. */
export const saveDraft = (draft, changes) => {
  syncDraftsSoon();
  return putDraft(draft.id, { ...latest(draft), ...changes, handingOver: undefined, editedAt: toIso(now()) });
};

/** Ends a draft here, and on the server at the next chance. Its files are left for whoever has taken them over. */
export const closeDraft = async (id) => {
  // With a full disk, removing the draft makes the room to note that it has gone.
  if (!(await buryDraft(id))) await putDraft(id, undefined).then(() => buryDraft(id));
  syncDraftsSoon();
};

export const deleteDraft = async (draft) => {
  const account = requireAccount();
  const { content, handingOver } = latest(draft);
  // If it may have been submitted, its files are evidence on their way.
  const isSubmitted = handingOver || isQueued(draft.id) || findDraft(draft.id)?.gone;
  await closeDraft(draft.id);
  if (!isSubmitted && account === currentAccount()) await discardAttachments(content.media);
};

/**
 * Turns a draft into a queued report, or throws the Problem with it. The draft ends only after the report is in the outbox, so a kill
 * at any point leaves at least one of them; they share an id, so it can never leave two reports.
 */
export const submitDraft = async (draft, type) => {
  const account = requireAccount();
  const { content, fields } = checkReport(draft.content, { type, now: toIso(now()) });
  if (Object.keys(fields).length > 0) throw invalid(fields);
  try {
    await putDraft(draft.id, { editedAt: toIso(now()), ...latest(draft), handingOver: true });
    requireAccount(account);
    await queueUploads(draft.id, content.media);
    requireAccount(account);
    await submitReport(draft.id, content, type);
  } catch (problem) {
    if (account === currentAccount()) await amendDraft(draft.id, { handingOver: undefined });
    throw problem;
  }
  if (account === currentAccount()) await closeDraft(draft.id);
  await noteHabits(account.storage, content).catch(() => {});
};

/** Adds a draft to the case that was submitted without its last changes: its words as a note, and its files as media. */
export const addDraftToCase = async (draft, type, file) => {
  const { storage } = requireAccount();
  const { id, content } = latest(draft);
  const files = await Promise.all(content.media.map((item) => findFile(storage.scope, item)));
  await addNote(file, { text: `My draft had changes that were not in the report as submitted.\n\n${describeReport(content, type)}` });
  await addToCase(
    id,
    content.media.filter((_, index) => files[index])
  );
  await closeDraft(id);
};
