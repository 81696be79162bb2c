// Keeps drafts the same here and on the server. It stays out of the outbox: only the newest content matters, and no report waits for it.
import { contentOf, mergeDrafts, saysAllOf } from '#rules/drafts';
import { isSame } from '#rules/forms/values';
import { MAX_PAGE } from '#rules/input';
import { api } from '../api';
import { findFile } from '../media/files';
import { dropUpload } from '../media/queue';
import { isQueued } from '../outbox';
import { currentAccount, requireAccount } from '../session';
import { exclusively } from '../tabs';
import { amendDraft, draftsStore, findDraft, openDrafts, putDraft } from './store';

const TYPING_PAUSE = 2000;

let timer;

/** Whether a draft holds changes that the server lacks. */
export const isAhead = ({ content, base }) => !isSame(content, base);

/** A draft from the server, as this device keeps it. */
export const fromServer = (remote) => ({ id: remote.id, content: contentOf(remote), base: contentOf(remote), editedAt: remote.updatedAt });

const listRemote = async (cursor) => {
  const { data, next } = await api.page('/drafts', { limit: MAX_PAGE, cursor });
  return next ? [...data, ...(await listRemote(next))] : data;
};

const findRemote = (id) => api.get(`/incidents/${id}`).catch((problem) => (problem.status === 404 ? undefined : Promise.reject(problem)));

const takeIn = async (account, draft, remote) => {
  const theirs = contentOf(remote);
  const base = isSame(theirs, draft.sent) ? theirs : (draft.base ?? draft.sent ?? theirs);
  if (base === draft.base && isSame(theirs, base)) return;
  const { content, clashes } = mergeDrafts(base, draft.content, theirs);
  const earlier = (draft.clashes ?? []).filter(({ path }) => !clashes.some((clash) => clash.path === path));
  const editedAt = isSame(content, draft.content) ? draft.editedAt : [draft.editedAt, remote.updatedAt].sort()[1];
  await amendDraft(draft.id, { content, editedAt, base: theirs, sent: undefined, clashes: [...earlier, ...clashes] });
  for (const item of draft.content.media) if (!content.media.some(({ id }) => id === item.id)) await dropUpload(account.storage, item);
};

// While the author has yet to choose, the server keeps the other device's words.
const canSend = (draft) => draft?.content && isAhead(draft) && !draft.handingOver && !draft.clashes?.length && !isQueued(draft.id);

const send = async (account, id, remote) => {
  if (!canSend(findDraft(id))) return;
  const { content } = findDraft(id);
  await amendDraft(id, { sent: content });
  requireAccount(account);
  if (!canSend(findDraft(id))) return;
  const saved = await api.put(remote ? `/incidents/${id}?replaces=${remote.updatedAt}` : `/incidents/${id}`, content);
  await amendDraft(id, { base: contentOf(saved), sent: undefined });
};

const hasFilesHere = async ({ storage }, id) =>
  (await Promise.all((findDraft(id)?.content?.media ?? []).map((item) => findFile(storage.scope, item)))).some(Boolean);

// A draft that was submitted or deleted on another device goes from this one too, unless this one holds something that the other never saw.
const isSpent = (draft, incident, hasFiles) => {
  if (!incident) return !isAhead(draft) && !hasFiles;
  return draft.handingOver || (!hasFiles && (!draft.typedHere || saysAllOf(incident, draft.content)));
};

/** `remote` is the server's draft, the incident that it became, or undefined. */
const reconcile = async (account, id, remote) => {
  const hasFiles = !remote?.draft && (await hasFilesHere(account, id));
  requireAccount(account);
  const draft = findDraft(id);
  if (isQueued(id)) return;
  if (!draft) return remote?.draft && putDraft(id, fromServer(remote));
  if (draft.gone) {
    if (remote?.draft) await api.delete(`/incidents/${id}`);
    return findDraft(id)?.gone && putDraft(id, undefined);
  }
  if (remote?.draft) await takeIn(account, draft, remote);
  else if (isSpent(draft, remote, hasFiles)) return putDraft(id, undefined);
  else if (remote) return amendDraft(id, { filedAs: remote.number });
  else if (draft.base) await amendDraft(id, { base: undefined });
  // Another device may have saved since `remote` was read. Its words are then taken in first.
  return send(requireAccount(account), id, remote).catch((problem) =>
    problem.current ? reconcile(account, id, problem.current) : Promise.reject(problem)
  );
};

const round = async (account, { pull }) => {
  requireAccount(account);
  const listed = new Map((pull ? await listRemote() : []).map((remote) => [remote.id, remote]));
  const wanted = [...draftsStore.get().values()].filter((draft) => !draft.filedAs && (pull || draft.gone || isAhead(draft)));
  for (const id of new Set([...listed.keys(), ...wanted.map((draft) => draft.id)])) {
    if (isQueued(id)) continue;
    requireAccount(account);
    const { base, sent, gone, handingOver } = findDraft(id) ?? {};
    try {
      // One that ended after the list was fetched is asked about afresh, and one that never left this device not at all.
      const isListed = listed.has(id) && !gone && !handingOver;
      await reconcile(account, id, isListed ? listed.get(id) : (base || sent || gone || handingOver) && (await findRemote(id)));
    } catch (problem) {
      // A draft that the server refuses stays on this device, and holds up no other.
      if (['offline', 'signed_out'].includes(problem.code)) throw problem;
    }
  }
};

/** Sends what changed here, and with `pull` takes in what changed elsewhere. Resolves to the Problem that stopped it, if any. */
export const syncDrafts = async ({ pull = true } = {}) => {
  const account = currentAccount();
  await openDrafts();
  return exclusively('drafts', () => round(account, { pull })).catch((problem) => problem);
};

export const cancelDraftSync = () => clearTimeout(timer);

/** Sends what changed once the typing pauses. */
export const syncDraftsSoon = () => {
  cancelDraftSync();
  timer = setTimeout(() => syncDrafts({ pull: false }), TYPING_PAUSE);
};
