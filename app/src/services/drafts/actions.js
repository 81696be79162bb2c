import { changedParts, digestOf, hasItem, isUndecided, withEdit, withoutMedia } from '#rules/drafts';
import { MAX_MEDIA, TOO_MUCH_MEDIA } from '#rules/media/media';
import { invalid, Problem } from '#rules/problem';
import { toIso } from '#rules/time/clock';
import { now } from '../session/clock';
import { filesHere, findUpload, forgetUpload, JOINS, uploadRefusals } from '../media/savedUploads';
import { isQueued, onDelivered } from '../sync/outbox';
import { requireAccount } from '../session/session';
import { DRAFT_RETRY_DELAY } from '../sync/retryDelays';
import { onChanceToSync } from '../sync/triggers';
import { dropFiles } from './files';
import { attachingState, findDraft, isAttaching, putDraft, typedParts } from './savedDrafts';
import { cancelDraftSync, syncDrafts, syncDraftsSoon } from './sync';

/** A draft as it is now, given a copy that a screen may have held for a while. It need not have been saved yet. */
export const latest = (draft) => (findDraft(draft.id)?.content ? findDraft(draft.id) : { ...draft, seen: findDraft(draft.id)?.seen });

const saveEdit = (draft, changes) => {
  syncDraftsSoon();
  return putDraft(draft.id, { ...draft, ...changes, handingOver: undefined, restored: undefined, editedAt: toIso(now()) });
};

/** Saves an edit of `draft`. Only the parts that it changes in that copy are written. Resolves to whether it reached the disk. */
export const saveDraft = (draft, { content: edited, ...changes } = {}) => {
  const present = latest(draft);
  if (!edited) return saveEdit(present, changes);
  const content = draft.content ? withEdit(present.content, draft.content, edited) : edited;
  const typedHere = [...new Set([...typedParts(present), ...changedParts(present.content ?? {}, content)])];
  const clashes = (changes.clashes ?? present.clashes)?.filter((clash) => isUndecided(content, clash));
  return saveEdit(present, { ...changes, content, typedHere, clashes });
};

/** Notes that the saving of some files for a draft has begun, or has ended. */
export const markAttaching = (id, isBusy) =>
  attachingState.set((ids) => (isBusy ? [...ids, id] : ids.filter((_other, index) => index !== ids.indexOf(id))));

/** Adds a kept file to a draft, whether or not its form is still open. Deleting the draft, or signing out, ends the batch that it is part of. */
export const attachToDraft = async (draft, item) => {
  if (!isAttaching(draft.id)) throw new Problem('not_found', 'The draft was deleted, or its author signed out.');
  const present = latest(draft);
  if (present.content.media.length >= MAX_MEDIA) throw invalid({ media: TOO_MUCH_MEDIA });
  await saveEdit(present, { content: { ...present.content, media: [...present.content.media, item] } });
};

/** Removes an attachment from a draft, on every device. */
export const removeFromDraft = async (draft, item) => {
  const account = requireAccount();
  const present = latest(draft);
  await saveEdit(present, { content: withoutMedia(present.content, [item.id]) });
  await dropFiles(account, [item]);
};

/** Ends a draft here, and on the server at the next chance. Its files are left for whoever has taken them over. */
export const closeDraft = async (draft, files) => {
  const { id, content, base, sent, seen = [] } = latest(draft);
  const ended = { id, gone: true, seen: [...seen, ...[base, sent].filter(Boolean).map(digestOf)], files, removed: content?.removedMedia };
  // With a full disk, removing the draft makes the room to note that it has gone.
  if (!(await putDraft(id, ended))) await putDraft(id, undefined).then(() => putDraft(id, ended));
  syncDraftsSoon();
};

export const deleteDraft = async (draft) => {
  const account = requireAccount();
  const here = await filesHere(account.storage, latest(draft).content.media);
  requireAccount(account);
  const { id, content, base, sent, handingOver, filedAs } = latest(draft);
  const mayBeFiled = handingOver || filedAs || isQueued(id) || findDraft(id)?.gone;
  // Files that a submitted report announced are evidence on their way, whatever becomes of its draft.
  const files = content.media.filter((item) => !(mayBeFiled && findUpload(item.id)?.joins === JOINS.announced));
  // One that the server's draft lists, and lacks, may be awaited by a case that this device has not heard of.
  const known = [...(base?.media ?? []), ...(sent?.media ?? [])];
  const awaited = files.filter((item) => !filedAs && hasItem(here, item) && hasItem(known, item) && !findUpload(item.id)?.inDraft);
  const unwanted = files.filter((item) => !awaited.includes(item));
  attachingState.set((ids) => ids.filter((other) => other !== id));
  await closeDraft(draft, files);
  for (const item of awaited) await forgetUpload(account.storage, item);
  await dropFiles(account, unwanted);
};

/** Keeps drafts in step with the server until the returned function is called. */
export const watchDrafts = () => {
  // A kill during Submit can leave the draft beside its queued report.
  const finishSubmit = ({ id }) => (findDraft(id)?.handingOver ? closeDraft({ id }) : findDraft(id) && syncDraftsSoon());
  // A draft's file is usually refused because another device has changed, deleted or submitted the draft.
  const learnWhy = ({ joins }) => joins === JOINS.draft && syncDrafts();
  const retrying = setInterval(() => syncDrafts({ pull: false }), DRAFT_RETRY_DELAY);
  const stops = [
    onChanceToSync(() => syncDrafts()),
    onDelivered(finishSubmit),
    uploadRefusals.subscribe(learnWhy),
    cancelDraftSync,
    () => clearInterval(retrying),
  ];
  syncDrafts();
  return () => stops.forEach((stop) => stop());
};
