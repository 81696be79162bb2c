import { useEffect, useState, useSyncExternalStore } from 'react';
import { selector, useRecoilValue } from 'recoil';
import { watchDrafts } from '../services/drafts/actions';
import { readHabits } from '../services/drafts/habits';
import { draftsStore, findDraft, unsavedStore } from '../services/drafts/store';
import { outboxStore } from '../services/queue';
import { atomOfStore } from './mirror';

export { addDraftToCase, checkDraft, deleteDraft, saveDraft, submitDraft } from '../services/drafts/actions';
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

export const useDraftSync = () => useEffect(() => watchDrafts(), []);

/** `{ typeIds, siteId }` of the member's last reports, or null until read. */
export const useHabits = () => {
  const [habits, setHabits] = useState(null);
  useEffect(() => {
    readHabits().then(setHabits);
  }, []);
  return habits;
};
