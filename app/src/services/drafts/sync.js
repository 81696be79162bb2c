// Keeps drafts the same here and on the server. It stays out of the outbox: only the newest content matters, and no report waits for it.
import { changedParts, contentOf, digestOf, hasItem, isUndecided, mergeDrafts, unsaidParts, withEdit } from '#rules/drafts';
import { isSame } from '#rules/forms/values';
import { MAX_PAGE } from '#rules/input';
import { toIso } from '#rules/time/clock';
import { api } from '../session/api';
import { filesHere } from '../media/savedUploads';
import { loadVersion } from '../sync/organization';
import { isQueued } from '../sync/outbox';
import { currentAccount, requireAccount } from '../session/session';
import { exclusively } from '../device/tabs';
import { dropFiles, handFilesToCase, queueListedFiles, withdrawFiles } from './files';
import { amendDraft, draftsState, findDraft, isAttaching, openDrafts, putDraft, typedParts } from './savedDrafts';

const TYPING_PAUSE = 2000;
// No draft was saved then, so a save that replaces it can only create one.
const NEVER = toIso(0);

let timer;

/** Whether a draft holds changes that the server lacks. */
export const isAhead = ({ content, base }) => !isSame(content, base);

/** A draft from the server, as this device keeps it. */
export const fromServer = (remote) => ({
  id: remote.id,
  content: contentOf(remote),
  base: contentOf(remote),
  editedAt: remote.updatedAt,
  ...(remote.sourceEventId && { fromEvent: true }),
});

/** The version of its type that some content is on, if it names one. */
export const typeOf = async ({ typeId, typeVersion }) => (typeId && typeVersion ? loadVersion('/types', typeId, typeVersion) : undefined);

const listRemote = async (cursor) => {
  const { data, next } = await api.page('/drafts', { limit: MAX_PAGE, cursor });
  return next ? [...data, ...(await listRemote(next))] : data;
};

const findRemote = (id) => api.get(`/incidents/${id}`).catch((problem) => (problem.status === 404 ? undefined : Promise.reject(problem)));

/** A draft as it is after a wait, during which its author may have typed, submitted or signed out. Undefined if it has ended. */
const stillOpen = (account, id) => {
  requireAccount(account);
  return findDraft(id)?.content && !isQueued(id) ? findDraft(id) : undefined;
};

const mergeRemote = async (account, { id, content, base: known }, remote) => {
  const theirs = contentOf(remote);
  if (isSame(theirs, known) && !findDraft(id).sent) return;
  const removed = content.media.filter((item) => theirs.removedMedia?.includes(item.id));
  await dropFiles(account, removed);
  const [type, here] = await Promise.all([typeOf(content), filesHere(account.storage, content.media)]);
  const draft = stillOpen(account, id);
  if (!draft) return;
  const base = isSame(theirs, draft.sent) ? theirs : (draft.base ?? draft.sent ?? contentOf({}));
  const { content: merged, clashes } = mergeDrafts(base, draft.content, theirs, { type, filesHere: here });
  const earlier = (draft.clashes ?? []).filter(
    (old) => isUndecided(merged, old) && !clashes.some(({ path, myRow }) => path === old.path && isSame(myRow, old.myRow))
  );
  const editedAt = isSame(merged, draft.content) ? draft.editedAt : [draft.editedAt, remote.updatedAt].sort()[1];
  // A part that the other device changed after seeing it no longer counts as typed here.
  const unsynced = changedParts(base, draft.content);
  const replaced = changedParts(draft.content, merged).filter((path) => !unsynced.includes(path));
  const typedHere = typedParts(draft).filter((path) => !replaced.includes(path));
  await amendDraft(id, { content: merged, editedAt, typedHere, base: theirs, sent: undefined, clashes: [...earlier, ...clashes] });
};

// While the author has yet to choose, the server keeps the other device's words.
const canSend = (draft) => draft && !draft.handingOver && !draft.clashes?.length;

const send = async (account, id, remote) => {
  const draft = stillOpen(account, id);
  if (!canSend(draft) || !isAhead(draft)) return;
  await amendDraft(id, { sent: draft.content });
  if (!canSend(stillOpen(account, id))) return;
  try {
    const saved = contentOf(await api.put(`/incidents/${id}?replaces=${remote?.updatedAt ?? NEVER}`, draft.content));
    // The server may have filled something in, such as the type's version.
    const content = withEdit(findDraft(id)?.content ?? saved, draft.content, saved);
    await amendDraft(id, { content, base: saved, sent: undefined, refusal: undefined });
    await queueListedFiles(account, id, saved.media);
  } catch (problem) {
    // Another device may have saved since `remote` was read. Its words are then taken in first.
    if (problem.current) return reconcile(account, id, problem.current);
    if (!['too_large', 'invalid'].includes(problem.code)) throw problem;
    await amendDraft(id, { sent: undefined, refusal: { message: problem.message, editedAt: draft.editedAt } });
  }
};

// Deleted or submitted here. The server's draft goes only if this device has seen that version of it.
const finishEnded = async (account, { id, seen, files = [], removed }, remote) => {
  if (remote?.draft && seen && !seen.includes(digestOf(contentOf(remote)))) {
    const restored = { ...fromServer(remote), restored: true };
    const unlisted = files.filter((item) => !hasItem(restored.content.media, item));
    await dropFiles(account, unlisted);
    requireAccount(account);
    await putDraft(id, restored);
    return queueListedFiles(account, id, restored.content.media);
  }
  if (remote?.draft) await api.delete(`/incidents/${id}?replaces=${remote.updatedAt}`);
  const isFiled = remote && !remote.draft;
  if (isFiled) await withdrawFiles(id, removed);
  await dropFiles(account, isFiled ? await handFilesToCase(account, id, files) : files);
  requireAccount(account);
  if (findDraft(id)?.gone) await putDraft(id, undefined);
};

// Submitted elsewhere. It goes from this device too, unless the case lacks something that was entered here.
const finishFiled = async (account, { id, content }, incident) => {
  const type = await typeOf(content);
  await withdrawFiles(id, content.removedMedia);
  const lacking = await handFilesToCase(account, id, content.media);
  const draft = stillOpen(account, id);
  if (!draft || isAttaching(id) || !isSame(draft.content.media, content.media)) return;
  const unsaid = [...unsaidParts(incident, { ...draft, typed: typedParts(draft) }, type), ...(lacking.length > 0 ? ['media'] : [])];
  await (unsaid.length > 0 ? amendDraft(id, { filedAs: incident.number, unsaid, handingOver: undefined }) : putDraft(id, undefined));
};

const hasUnsentWork = (draft) => isAhead(draft) || isAttaching(draft.id) || draft.clashes?.length > 0;

// Not on the server: never sent, or deleted elsewhere. With changes that the other device never saw, it is saved there again.
const finishMissing = async (account, before) => {
  const { id, content } = before;
  if (!hasUnsentWork(before)) await dropFiles(account, content.media);
  const here = await filesHere(account.storage, content.media);
  await queueListedFiles(account, id, []);
  const draft = stillOpen(account, id);
  if (!draft) return;
  if (!hasUnsentWork(draft)) return putDraft(id, undefined);
  // The other device's files were deleted with the draft.
  const media = draft.content.media.filter((item) => hasItem(here, item) || !hasItem(content.media, item));
  if (media.length < draft.content.media.length) await amendDraft(id, { content: { ...draft.content, media } });
  return send(account, id);
};

/** `remote` is the server's draft, the incident that it became, or undefined. */
const reconcile = async (account, id, remote) => {
  requireAccount(account);
  const draft = findDraft(id);
  if (isQueued(id)) return;
  if (!draft) return remote?.draft && putDraft(id, fromServer(remote));
  if (draft.gone) return finishEnded(account, draft, remote);
  if (!remote) return finishMissing(account, draft);
  if (!remote.draft) return finishFiled(account, draft, remote);
  await mergeRemote(account, draft, remote);
  await queueListedFiles(account, id, contentOf(remote).media);
  return send(account, id, remote);
};

const isDue = (draft) => draft.gone || (isAhead(draft) && draft.refusal?.editedAt !== draft.editedAt);

const syncOnce = async (account, { pull }) => {
  requireAccount(account);
  const listed = new Map((pull ? await listRemote() : []).map((remote) => [remote.id, remote]));
  const wanted = [...draftsState.get().values()].filter((draft) => !draft.filedAs && (pull || isDue(draft)));
  for (const id of new Set([...listed.keys(), ...wanted.map((draft) => draft.id)])) {
    if (isQueued(id)) continue;
    requireAccount(account);
    const { base, sent, gone, handingOver } = findDraft(id) ?? {};
    try {
      // One that ended after the list was fetched is asked about afresh, and one that never left this device not at all.
      const isListed = listed.has(id) && !gone && !handingOver;
      const mayBeOnServer = base || sent || gone || handingOver;
      await reconcile(account, id, isListed ? listed.get(id) : mayBeOnServer && (await findRemote(id)));
    } catch (problem) {
      // A draft that fails is tried again in a later round, and holds up no other.
      if (['offline', 'signed_out'].includes(problem.code)) throw problem;
    }
  }
};

/** Sends what changed here, and with `pull` takes in what changed elsewhere. Resolves to the Problem that stopped it, if any. */
export const syncDrafts = async ({ pull = true } = {}) => {
  const account = currentAccount();
  await openDrafts();
  return exclusively('drafts', () => syncOnce(account, { pull })).catch((problem) => problem);
};

export const cancelDraftSync = () => clearTimeout(timer);

/** Sends what changed once the typing pauses. */
export const syncDraftsSoon = () => {
  cancelDraftSync();
  timer = setTimeout(() => syncDrafts({ pull: false }), TYPING_PAUSE);
};
