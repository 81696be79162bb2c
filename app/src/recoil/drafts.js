import { useEffect, useState } from 'react';
import { selector, useRecoilValue } from 'recoil';
import { watchDrafts } from '../services/drafts/actions';
import { readHabits } from '../services/drafts/habits';
import { attachingState, draftsState, findDraft, isAttaching, unsavedState } from '../services/drafts/savedDrafts';
import { isAhead } from '../services/drafts/sync';
import { useImmediateValue } from '../services/state';
import { outboxState } from '../services/sync/savedWrites';
import { useUploads } from './uploads';

export { attachToDraft, deleteDraft, markAttaching, removeFromDraft, saveDraft } from '../services/drafts/actions';
export { addDraftToCase, checkDraft, resendReport, severityOf, submitDraft } from '../services/drafts/submit';
export { fromServer, syncDrafts } from '../services/drafts/sync';

const LATEST_ONLY = { cachePolicy_UNSTABLE: { eviction: 'most-recent' }, dangerouslyAllowMutability: true };

// One that is in the outbox is a report, and shows in the list of incidents.
const draftListState = selector({
  key: 'draftList',
  get: ({ get }) => {
    const queued = new Set(get(outboxState).map(({ id }) => id));
    const drafts = get(draftsState);
    return drafts && [...drafts.values()].filter(({ id, gone }) => !gone && !queued.has(id)).sort((a, b) => (a.editedAt < b.editedAt ? 1 : -1));
  },
  ...LATEST_ONLY,
});

const draftCountState = selector({ key: 'draftCount', get: ({ get }) => get(draftListState)?.length ?? 0, ...LATEST_ONLY });

/** The member's drafts, the latest edited first, or null until they have been read. */
export const useDrafts = () => useRecoilValue(draftListState);

export const useDraftCount = () => useRecoilValue(draftCountState);

/** One draft: undefined if there is none, null until that is known. */
export const useDraft = (id) => useImmediateValue(draftsState, () => draftsState.get() && findDraft(id));

/** The Problem that kept a draft's latest change off the disk, if any. */
export const useSaveProblem = (id) => useRecoilValue(unsavedState).get(id);

/** Whether files are still being saved for a draft. */
export const useAttaching = (id) => useImmediateValue(attachingState, () => isAttaching(id));

/** What the server lacks of a draft: 'changes', 'files', or null. */
export const useUnsynced = (draft) => {
  const uploads = useUploads(draft.id);
  if (isAhead(draft)) return 'changes';
  return uploads.length > 0 ? 'files' : null;
};

/** The drafts with changes that are on this device only. */
export const useUnsyncedDrafts = () => (useDrafts() ?? []).filter((draft) => draft.filedAs || isAhead(draft));

export const useDraftSync = () => useEffect(() => watchDrafts(), []);

/** `{ typeIds, siteId }` of the member's last reports, or null until read. */
export const useHabits = () => {
  const [habits, setHabits] = useState(null);
  useEffect(() => {
    readHabits().then(setHabits);
  }, []);
  return habits;
};
