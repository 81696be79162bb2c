// The present member's drafts.
//
// A draft is `{ id, content, editedAt }`, and may have:
//   base         the content that the server was last known to hold
//   sent         content that was sent to it, with no answer yet
//   typedHere    the paths of the parts that were edited on this device, or true for all of them
//   clashes      what another device typed into the same fields, until the author chooses
//   handingOver  Submit was pressed, so it may already be in the outbox or beyond
//   refusal      `{ message, editedAt }`: why the server would not keep that edit
//   fromEvent    it began as another platform's event, whose time is exact
//   restored     it was deleted here, but another device had gone on with it
//   filedAs      the number under which another device submitted it, and `unsaid` the paths of what went missing
// One that was deleted or submitted is `{ id, gone: true }`, until the server is known not to hold it. It keeps no words, only:
//   seen         the digests of the versions that its author has given up
//   files        its attachments. The only copy of one that another device may have submitted is kept until that is known
//   removed      the ids of the attachments that were removed from it, for which a case may be waiting
import pLimit from 'p-limit';
import { partsOf } from '#rules/drafts';
import { isSignedIn, savedAtom, withEntry } from '../session/savedAtom';
import { onSessionEnd, sessionState } from '../session/session';
import { memberStorage } from '../session/storage';
import { sharedAtom } from '../state';

// What was typed here since another tab saved may not have reached the disk yet.
const laterEdit = (saved, shown) => (shown?.editedAt > saved?.editedAt ? shown : saved);

/** A Map from id to draft, or null until they have been read. */
export const draftsState = savedAtom('draft', { merge: laterEdit });

/** A Map from id to the Problem that kept a draft's latest change off the disk. */
export const unsavedState = sharedAtom({ key: 'unsaved', default: new Map() });

/** The ids of the drafts for which files are still being saved, once for each batch. That goes on after their form has closed. */
export const attachingState = sharedAtom({ key: 'attaching', default: [] });

export const isAttaching = (id) => attachingState.get().includes(id);

/** Resolves once the present member's drafts are in `draftsState`. */
export const openDrafts = draftsState.load;

export const findDraft = draftsState.find;

sessionState.subscribe(openDrafts);
onSessionEnd(() => {
  unsavedState.set(new Map());
  attachingState.set([]);
});

// Writes go one at a time, so an older one never lands last. Keystrokes that arrive meanwhile become one write.
const inTurn = pLimit(1);
const awaitingTurn = new Map();

const writeLatest = (storage, id, draft) => {
  const key = `${storage.scope} ${id}`;
  const write = async () => {
    const latest = awaitingTurn.get(key).draft;
    awaitingTurn.delete(key);
    const problem = await draftsState.write(id, latest, storage).catch((cause) => cause);
    if (isSignedIn(storage) && unsavedState.get().get(id) !== problem) unsavedState.set((unsaved) => withEntry(unsaved, id, problem));
    return !problem;
  };
  const written = awaitingTurn.get(key)?.written ?? inTurn(write);
  awaitingTurn.set(key, { draft, written });
  return written;
};

/** Shows a draft at once, or with none forgets it, and resolves to whether that reached the disk. */
export const putDraft = async (id, draft) => {
  if (!draftsState.get()) return false;
  draftsState.show(id, draft);
  return writeLatest(memberStorage(), id, draft);
};

/** Changes a draft, unless it has gone. */
export const amendDraft = async (id, changes) => Boolean(findDraft(id)?.content) && putDraft(id, { ...findDraft(id), ...changes });

export const typedParts = ({ typedHere = [], content }) => (typedHere === true ? partsOf(content) : typedHere);
