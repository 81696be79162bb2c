// Unpublished edits of types and workflows. Each is a copy, `{ kind, id, base, value }`, kept on this device until it is published.
// Once a publish was tried it also holds what was `sent`, by which it knows its own version if the reply never came.
import { useEffect, useMemo } from 'react';
import { showMessage } from 'react-native-flash-message';
import { contentOf, isPublishedAs } from '#rules/editing/content';
import { isSame } from '#rules/forms/values';
import { newId } from '../services/device/ids';
import { loadList } from '../services/sync/organization';
import { currentAccount } from '../services/session/session';
import { sharedAtom, useImmediateValue } from '../services/state';
import { useTypes, useWorkflows } from './organization';
import { fetchData, sendSetting } from './server';
import { reloadShown, useSource } from './source';

const PREFIX = 'editing/';
const MOST_UNDONE = 50;
const TYPING_PAUSE = 700;

const editsState = sharedAtom({ key: 'edits', default: { storage: null, ready: false, copies: {}, history: {} } });
const update = (changes) => editsState.set({ ...editsState.get(), ...changes });

const reportFailure = (message) => () => showMessage({ message, type: 'danger' });

const load = async (storage) => {
  if (!storage || editsState.get().storage === storage) return;
  editsState.set({ storage, ready: false, copies: {}, history: {} });
  const stored = (await storage.entries(PREFIX).catch(reportFailure('Your unpublished edits could not be read from this device.'))) ?? [];
  if (editsState.get().storage === storage) update({ ready: true, copies: Object.fromEntries(stored.map(([, copy]) => [copy.id, copy])) });
};

export const discardCopy = (id) => {
  const { [id]: _discarded, ...copies } = editsState.get().copies;
  update({ copies });
  editsState.get().storage.remove(`${PREFIX}${id}`).catch(reportFailure('Your edits could not be removed from this device.'));
};

/** Keeps a copy, unless it says just what its base says. */
export const keepCopy = (copy) => {
  if (copy.base && isSame(contentOf(copy.kind, copy.base), copy.value)) return discardCopy(copy.id);
  update({ copies: { ...editsState.get().copies, [copy.id]: copy } });
  editsState
    .get()
    .storage.set(`${PREFIX}${copy.id}`, copy)
    .catch(reportFailure('This edit could not be saved on this device. Publish before you close the app.'));
};

/** Begins a type or workflow that the server does not have yet, and gives its id. `notes` are shown until it is published. */
export const beginCopy = (kind, value, notes) => {
  const id = newId();
  keepCopy({ kind, id, base: null, value, notes });
  return id;
};

const copyOf = ({ kind, id, published }) => editsState.get().copies[id] ?? { kind, id, base: published, value: contentOf(kind, published) };

// Earlier values make sense only on the base that they were edits of.
const historyKey = ({ id, base }) => `${id} ${base?.version}`;
const setHistory = (copy, steps) => update({ history: { ...editsState.get().history, [historyKey(copy)]: steps } });

let lastEditAt = -Infinity;

/** Passes an entry's value through `edit`. A run of keystrokes is undone as one. */
export const editEntry = (entry, edit) => {
  const copy = copyOf(entry);
  const steps = editsState.get().history[historyKey(copy)] ?? [];
  if (steps.length === 0 || performance.now() - lastEditAt > TYPING_PAUSE) setHistory(copy, [...steps, copy.value].slice(-MOST_UNDONE));
  lastEditAt = performance.now();
  keepCopy({ ...copy, value: edit(copy.value) });
};

export const undoEdit = (entry) => {
  const copy = copyOf(entry);
  const steps = editsState.get().history[historyKey(copy)];
  setHistory(copy, steps.slice(0, -1));
  keepCopy({ ...copy, value: steps[steps.length - 1] });
};

/** Whether a request failed without the server's refusal, so that it may have gone through all the same. */
export const isUnconfirmed = (problem) => problem.code === 'offline' || problem.status >= 500;

/**
 * Publishes `value` as the version after `base`. It also succeeds if that version is there already, from a try whose reply was lost.
 * After a 409, the entry's `published` is the other director's version.
 */
export const publishVersion = async ({ kind, id, base, value }) => {
  const path = `/${kind}s`;
  try {
    return await (base ? sendSetting('put', `${path}/${id}`, { ...value, version: base.version }) : sendSetting('post', path, { ...value, id }));
  } catch (problem) {
    if (problem.status !== 409 && !isUnconfirmed(problem)) throw problem;
    const next = await fetchData(`${path}/${id}`, { version: (base?.version ?? 0) + 1 }).catch(() => null);
    if (!next || !isPublishedAs(kind, value, next)) throw problem;
    await loadList(path);
    return next;
  }
};

const sending = new Set();

// Edits made since the publish carry on from its version.
const followOwnPublish = (published) => {
  const { sent, ...copy } = editsState.get().copies[published.id] ?? {};
  if (!sent || sending.has(copy.id) || published.version <= (copy.base?.version ?? 0)) return;
  const arrived = sent.find((value) => isPublishedAs(copy.kind, value, published));
  if (!arrived) return;
  if (isSame(arrived, copy.value)) discardCopy(copy.id);
  else keepCopy({ ...copy, base: published });
};

/** Publishes an entry's edits. The caller discards its copy afterwards. */
export const publishCopy = async (entry) => {
  const copy = copyOf(entry);
  keepCopy({ ...copy, sent: [...(copy.sent ?? []).filter((value) => !isSame(value, copy.value)), copy.value] });
  sending.add(copy.id);
  try {
    return await publishVersion(copy);
  } finally {
    sending.delete(copy.id);
  }
};

const entriesOf = (kind, listed, { copies, history }) => {
  const newest = new Map(listed.map((definition) => [definition.id, definition]));
  const ids = new Set([...newest.keys(), ...Object.keys(copies).filter((id) => copies[id].kind === kind)]);
  return [...ids]
    .map((id) => {
      const copy = copies[id];
      const published = newest.get(id) ?? copy?.base;
      const base = copy ? copy.base : published;
      const isStale = (published?.version ?? 0) > (base?.version ?? 0);
      const canUndo = history[historyKey({ id, base })]?.length > 0;
      return {
        kind,
        id,
        published,
        base,
        value: copy?.value ?? contentOf(kind, published),
        notes: copy?.notes,
        isEdited: Boolean(copy),
        isStale,
        canUndo,
      };
    })
    .sort((a, b) => a.value.name.localeCompare(b.value.name));
};

/**
 * Every type and workflow as this director sees it: `{ source, types, workflows }`. An entry has its `value` with any edits, the `base`
 * that they began from and the newest `published` version; it `isStale` when someone has published since. `source` is for LoadState.
 */
export const useDefinitions = () => {
  const state = useImmediateValue(editsState);
  const [types, workflows] = [useTypes(), useWorkflows()];
  const storage = currentAccount()?.storage;
  const isOurs = state.ready && state.storage === storage;
  useEffect(() => {
    load(storage);
  }, [storage]);
  // An organization always has a type and a workflow, so an empty list has not arrived yet.
  const hasArrived = workflows.length > 0 && types.length > 0;
  const { error } = useSource(hasArrived ? null : 'definitions', () => Promise.all(['/types', '/workflows'].map(loadList)));
  const ready = isOurs && hasArrived;
  useEffect(() => {
    if (ready) [...types, ...workflows].forEach(followOwnPublish);
  }, [ready, types, workflows]);
  return useMemo(
    () => ({
      source: { ready, loading: !ready && !error, error, refresh: reloadShown },
      types: ready ? entriesOf('type', types, state) : [],
      workflows: ready ? entriesOf('workflow', workflows, state) : [],
    }),
    [ready, error, state, types, workflows]
  );
};
