// The signed-in member's files that the server has not confirmed. An upload is the announced item plus `incidentId`, `queuedAt`,
// how it `joins` the record, and `failure` once it has failed. `progress`, `awaitsRetry` and `unclaimed` last for this run only.
// A draft can still be deleted, so a file that the server holds only for a draft stays here too, marked `inDraft`.
import { invalid } from '#rules/problem';
import { countOf } from '#rules/text';
import { exclusively } from '../device/tabs';
import { savedAtom } from '../session/savedAtom';
import { memberStorage } from '../session/storage';
import { createSignal } from '../state';
import { findFile, removeFile } from './files';

/** By a report or an expense that announces it; by its own upload; with the draft that lists it; or not until the member confirms. */
export const JOINS = { announced: 'announced', direct: 'direct', draft: 'draft', staged: 'staged' };

// Each tab has its own delay after a failure, or two would set each other off without end.
const withOwnDelay = (saved, shown) => saved && { ...saved, awaitsRetry: shown?.awaitsRetry };

export const uploadsState = savedAtom('uploads', { sortBy: 'queuedAt', merge: withOwnDelay });

/** Emits an upload that the server has refused for good. */
export const uploadRefusals = createSignal();

export const findUpload = uploadsState.find;

/** Changes an upload for this run only. */
export const noteUpload = (id, changes) =>
  uploadsState.set((uploads) => uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));

// Changes take turns, so that one which was decided on an older entry never lands last.
const inTurn = (change) => exclusively('upload queue', change);

const store = (storage, { progress, awaitsRetry, unclaimed, ...upload }) => uploadsState.save(upload.id, upload, storage);

export const saveUpload = (storage, upload) => inTurn(() => store(storage, upload));

/** Whether an upload has been neither dropped nor queued afresh since it was read. */
export const isCurrent = ({ id, queuedAt }) => findUpload(id)?.queuedAt === queuedAt;

/** Saves the outcome of an attempt, if the upload is still the one that was attempted. */
export const amendUpload = (storage, upload, changes) => inTurn(async () => isCurrent(upload) && store(storage, { ...upload, ...changes }));

/** Takes an attachment out of the queue, and leaves its file. */
export const forgetUpload = (storage, item) => inTurn(() => uploadsState.remove(item.id, storage));

/** Forgets an attachment and removes its file. The file goes first, so that none is ever left with nothing pointing to it. */
export const dropUpload = async (storage, item) => {
  await removeFile(storage.scope, item);
  await forgetUpload(storage, item);
};

/** Those attachments of a list whose files are on this device. */
export const filesHere = async ({ scope }, list) => {
  const files = await Promise.all(list.map((item) => findFile(scope, item)));
  return list.filter((_item, index) => files[index]);
};

/** Queues a file that is on this device, afresh if it was queued before. */
export const queueUpload = (storage, { id, kind, sizeBytes, sha256 }, incidentId, joins) => {
  const queuedAt = Math.max(Date.now(), (uploadsState.get().at(-1)?.queuedAt ?? 0) + 1);
  return saveUpload(storage, { id, kind, sizeBytes, sha256, incidentId, joins, queuedAt });
};

/** Queues kept files for an incident. It refuses any that are not on this device, since they could never arrive. */
export const addUploads = async (incidentId, list, joins) => {
  const storage = memberStorage();
  const absent = list.length - (await filesHere(storage, list)).length;
  if (absent > 0) throw invalid({ media: `${countOf(absent, 'attachment is', 'attachments are')} not on this device.` });
  for (const item of list) await queueUpload(storage, item, incidentId, joins);
};
