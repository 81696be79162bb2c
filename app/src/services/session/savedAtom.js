// The one way to keep a member's unsent work: a storage key for each value, a copy in memory, and the same copy in every tab.
import { onTabs, tellTabs } from '../device/tabs';
import { createSignal, sharedAtom } from '../state';
import { currentAccount, onSessionEnd } from './session';
import { memberStorage } from './storage';

const same = (value) => value;

// Work that finishes after its member has signed out is still saved, but must not be shown to the next member.
export const isSignedIn = ({ scope }) => Boolean(scope) && scope === currentAccount()?.storage.scope;

/** A copy of a Map with a new value for `id`, or with none. */
export const withEntry = (map, id, value) => {
  const next = new Map(map);
  if (value) next.set(id, value);
  else next.delete(id);
  return next;
};

/**
 * A shared atom with the values that the member's storage holds under `name/`. It is a Map by id, or null until `load` has read it.
 * - `sortBy` makes it a list in the order of that field, empty until read.
 * - `toDisk` and `fromDisk` translate a value whose stored form differs.
 * - `merge(saved, shown)` gives what to show when another tab has saved a value.
 */
export const savedAtom = (name, { sortBy, toDisk = same, fromDisk = same, merge = same } = {}) => {
  const folder = `${name}/`;
  const unread = sortBy ? [] : null;
  const state = sharedAtom({ key: folder, default: unread });
  const changes = createSignal();
  let loading = null;

  const arrange = (byId) => (sortBy ? [...byId.values()].sort((a, b) => a[sortBy] - b[sortBy]) : byId);
  const shownById = () => (sortBy ? new Map(state.get().map((value) => [value.id, value])) : state.get());
  const find = (id) => (sortBy ? state.get().find((value) => value.id === id) : state.get()?.get(id));

  /** Changes this tab's memory only. */
  const show = (id, value) => state.set(arrange(withEntry(shownById(), id, value)));

  /** A value as it is on disk, where another tab may have changed it, or null. */
  const read = async (id, storage) => {
    const stored = await storage.get(folder + id);
    return stored && fromDisk(stored);
  };

  const readById = async (storage) => new Map((await storage.entries(folder)).map(([key, stored]) => [key.slice(folder.length), fromDisk(stored)]));

  const showSaved = async (storage) => {
    const saved = await readById(storage);
    const shown = shownById();
    const addsNothing = shown && saved.size === 0;
    // What was shown during the read is newer.
    if (isSignedIn(storage) && !addsNothing) state.set(arrange(new Map([...saved, ...(shown ?? [])])));
  };

  /** Reads the folder into memory, once for each sign-in. After a failure, the next call tries again. */
  const load = async () => {
    if (!currentAccount()) return;
    loading ??= showSaved(memberStorage());
    await loading.catch((error) => {
      loading = null;
      throw error;
    });
  };

  /** Changes the disk, and with it the other tabs, but not this tab's memory. With no value it removes the key. */
  const write = async (id, value, storage, details) => {
    await (value ? storage.set(folder + id, toDisk(value)) : storage.remove(folder + id));
    tellTabs(name, { ...details, scope: storage.scope, id });
  };

  /** Writes, and only then shows, so that nothing looks saved that is not. */
  const save = async (id, value, storage = memberStorage(), details = {}) => {
    await write(id, value, storage, details);
    if (!state.get()) await load();
    if (!isSignedIn(storage)) return;
    show(id, value);
    changes.emit(details);
  };

  const followOtherTab = async ({ scope, id, ...details }) => {
    if (!isSignedIn({ scope })) return;
    const storage = memberStorage();
    if (!state.get()) await load();
    const saved = await read(id, storage);
    if (!isSignedIn(storage)) return;
    const shown = find(id);
    show(id, merge(saved, shown));
    changes.emit({ ...details, addedByOtherTab: Boolean(saved) && !shown });
  };

  onTabs(name, followOtherTab);
  onSessionEnd(() => {
    loading = null;
    state.set(unread);
  });

  return Object.assign(state, {
    find,
    show,
    read,
    readAll: async (storage) => arrange(await readById(storage)),
    load,
    write,
    save,
    remove: (id, storage, details) => save(id, null, storage, details),
    /** Calls the listener just after a change is shown, in every tab, with the `details` that it was saved with. */
    onSaved: changes.subscribe,
  });
};
