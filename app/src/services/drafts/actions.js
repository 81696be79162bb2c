import { checkReport } from '#rules/cases/content';
import { isSame } from '#rules/forms/values';
import { invalid } from '#rules/problem';
import { toIso } from '#rules/time/clock';
import { addNote, submitReport } from '../cases';
import { now } from '../clock';
import { findFile } from '../media/files';
import { addUploads, dropUpload, findUpload, JOINS } from '../media/queue';
import { isQueued, onDelivered } from '../outbox';
import { outboxStore } from '../queue';
import { currentAccount, requireAccount } from '../session';
import { onChanceToSync } from '../triggers';
import { describeReport } from '../wording';
import { noteHabits } from './habits';
import { amendDraft, buryDraft, findDraft, putDraft } from './store';
import { cancelDraftSync, syncDrafts, syncDraftsSoon } from './sync';

/** As `checkReport`, now. Submitting would drop what another device typed, so an open clash is a problem too. */
export const checkDraft = ({ content, clashes }, type) => {
  const checked = checkReport(content, { type, now: toIso(now()) });
  return clashes?.length ? { ...checked, fields: { clashes: 'Edited on two devices. Choose which to keep.', ...checked.fields } } : checked;
};

const latest = (draft) => (findDraft(draft.id)?.content ? findDraft(draft.id) : draft);

/** Saves a change to a draft, which need not have been saved before. Resolves to whether it reached the disk. */
export const saveDraft = (draft, changes) => {
  syncDraftsSoon();
  return putDraft(draft.id, { ...latest(draft), ...changes, typedHere: true, handingOver: undefined, editedAt: toIso(now()) });
};

/** Ends a draft here, and on the server at the next chance. Its files are left for whoever has taken them over. */
const closeDraft = async (id) => {
  // With a full disk, removing the draft makes the room to note that it has gone.
  if (!(await buryDraft(id))) await putDraft(id, undefined).then(() => buryDraft(id));
  syncDraftsSoon();
};

export const deleteDraft = async (draft) => {
  const { storage } = requireAccount();
  const { content, handingOver, filedAs } = latest(draft);
  const mayBeFiled = handingOver || filedAs || isQueued(draft.id) || findDraft(draft.id)?.gone;
  // Files that a submitted report announced are evidence on their way, whatever becomes of its draft.
  const files = content.media.filter(({ id }) => !(mayBeFiled && findUpload(id)));
  await closeDraft(draft.id);
  for (const item of files) await dropUpload(storage, item);
};

const isRefusedAs = (id, content) => outboxStore.get().some((write) => write.id === id && write.problem && isSame(write.body, content));

/**
 * Turns a draft into a queued report, or throws the Problem with it. The draft ends only after the report is in the outbox, so a kill
 * at any point leaves at least one of them; they share an id, so it can never leave two reports.
 */
export const submitDraft = async (draft, type) => {
  const account = requireAccount();
  const { content, fields } = checkDraft(draft, type);
  if (Object.keys(fields).length > 0) throw invalid(fields);
  try {
    await putDraft(draft.id, { editedAt: toIso(now()), ...latest(draft), handingOver: true });
    requireAccount(account);
    await addUploads(draft.id, content.media, JOINS.announced);
    requireAccount(account);
    await submitReport(draft.id, content, type);
  } catch (problem) {
    // A report that the server refused is safe in the outbox.
    const isInOutbox = isRefusedAs(draft.id, content);
    if (account === currentAccount()) await (isInOutbox ? closeDraft(draft.id) : amendDraft(draft.id, { handingOver: undefined }));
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
  await addUploads(
    id,
    content.media.filter((item, index) => files[index] && !findUpload(item.id)),
    JOINS.direct
  );
  await closeDraft(id);
};

/** Keeps drafts in step with the server until the returned function is called. */
export const watchDrafts = () => {
  // A kill during Submit can leave the draft beside its queued report.
  const tidy = ({ id }) => (findDraft(id)?.handingOver ? closeDraft(id) : findDraft(id) && syncDraftsSoon());
  const stops = [onChanceToSync(() => syncDrafts()), onDelivered(tidy), cancelDraftSync];
  syncDrafts();
  return () => stops.forEach((stop) => stop());
};
