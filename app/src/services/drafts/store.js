// The present member's drafts: one AsyncStorage key each, mirrored in memory and in other tabs.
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
import { partsOf } from '#rules/drafts';
import { currentAccount, sessionState } from '../session/session';
import { sharedAtom } from '../state';
import { onTabs, tellTabs } from '../device/tabs';

const FOLDER = 'draft/';

/** A Map from id to draft, or null until they have been read. */
export const draftsState = sharedAtom({ key: 'drafts', default: null });

/** A Map from id to the Problem that kept a draft's latest change off the disk. */
export const unsavedState = sharedAtom({ key: 'unsaved', default: new Map() });

/** The ids of the drafts for which files are still being saved, once for each batch. That goes on after their form has closed. */
export const attachingState = sharedAtom({ key: 'attaching', default: [] });

export const isAttaching = (id) => attachingState.get().includes(id);

let shelf = null;

const withEntry = (map, id, value) => {
  if (map.get(id) === value) return map;
  const next = new Map(map);
  return value ? next.set(id, value) : (next.delete(id), next);
};

const openShelf = (account) => {
  const opened = { account, waiting: new Map(), writing: Promise.resolve() };
  opened.reading = account.storage.entries(FOLDER).then((entries) => {
    if (shelf === opened) draftsState.set(new Map(entries.map(([, draft]) => [draft.id, draft])));
  });
  return opened;
};

/** Resolves once the present member's drafts are in `draftsState`. */
export const openDrafts = async () => {
  const account = currentAccount();
  if (account === (shelf?.account ?? null)) return shelf?.reading;
  draftsState.set(null);
  unsavedState.set(new Map());
  attachingState.set([]);
  shelf = account && openShelf(account);
  return shelf?.reading;
};

sessionState.subscribe(openDrafts);

export const findDraft = (id) => draftsState.get()?.get(id);

// Writes go one at a time, so an older one never lands last. Keystrokes that arrive meanwhile become one write.
const write = (own, id, draft) => {
  const flush = async () => {
    const { draft: latest } = own.waiting.get(id);
    own.waiting.delete(id);
    const { storage } = own.account;
    const problem = await (latest ? storage.set(FOLDER + id, latest) : storage.remove(FOLDER + id)).then(
      () => tellTabs('draft', { scope: storage.scope, id }),
      (cause) => cause
    );
    if (own === shelf) unsavedState.set((unsaved) => withEntry(unsaved, id, problem));
    return !problem;
  };
  const written = own.waiting.get(id)?.written ?? (own.writing = own.writing.then(flush));
  own.waiting.set(id, { draft, written });
  return written;
};

/** Shows a draft at once, or with none forgets it, and resolves to whether that reached the disk. */
export const putDraft = async (id, draft) => {
  if (!draftsState.get()) return false;
  draftsState.set((drafts) => withEntry(drafts, id, draft));
  return write(shelf, id, draft);
};

/** Changes a draft, unless it has gone. */
export const amendDraft = async (id, changes) => Boolean(findDraft(id)?.content) && putDraft(id, { ...findDraft(id), ...changes });

export const typedParts = ({ typedHere = [], content }) => (typedHere === true ? partsOf(content) : typedHere);

onTabs('draft', async ({ scope, id }) => {
  const own = shelf;
  if (own?.account.storage.scope !== scope) return;
  const [draft] = await Promise.all([own.account.storage.get(FOLDER + id), own.reading]);
  if (own === shelf && !(findDraft(id)?.editedAt > draft?.editedAt)) draftsState.set((drafts) => withEntry(drafts, id, draft ?? undefined));
});
