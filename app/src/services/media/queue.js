// The signed-in member's files that the server has not confirmed. An upload is the announced item plus `incidentId`, `queuedAt`,
// how it `joins` the record, and `failure` once it has failed. `progress`, `resting` and `unclaimed` last for this run only.
import { invalid } from '#rules/problem';
import { countOf } from '#rules/text';
import { currentAccount, sessionStore } from '../session';
import { memberStorage } from '../storage';
import { createStore } from '../store';
import { onTabs, tellTabs } from '../tabs';
import { findFile, removeFile } from './files';

/** By a report or an expense that announces it; by its own upload; or not until the member confirms. */
export const JOINS = { announced: 'announced', direct: 'direct', staged: 'staged' };

const FOLDER = 'uploads/';

export const uploadsStore = createStore([]);

sessionStore.subscribe(({ member }) => member || uploadsStore.set([]));

export const findUpload = (id) => uploadsStore.get().find((upload) => upload.id === id);

/** Changes an upload for this run only. */
export const noteUpload = (id, changes) =>
  uploadsStore.set((uploads) => uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));

// What was saved for a member who has since signed out stays out of the next member's list.
const show = (storage, id, upload) => {
  if (currentAccount()?.storage.scope !== storage.scope) return;
  uploadsStore.set((uploads) => [...uploads.filter((other) => other.id !== id), ...(upload ? [upload] : [])].sort((a, b) => a.queuedAt - b.queuedAt));
};

export const saveUpload = async (storage, { progress, resting, unclaimed, ...upload }) => {
  await storage.set(FOLDER + upload.id, upload);
  show(storage, upload.id, upload);
  tellTabs('uploads', upload.id);
};

/** Forgets an attachment and removes its file. The file goes first, so that none is ever left with nothing pointing to it. */
export const dropUpload = async (storage, item) => {
  await removeFile(storage.scope, item);
  await storage.remove(FOLDER + item.id);
  show(storage, item.id, null);
  tellTabs('uploads', item.id);
};

onTabs('uploads', async (id) => {
  const storage = currentAccount()?.storage;
  const saved = await storage?.get(FOLDER + id);
  // Each tab has its own pause after a failure, or two would set each other off without end.
  if (storage) show(storage, id, saved && { ...saved, resting: findUpload(id)?.resting });
});

export const loadUploads = async (storage) => {
  for (const [, upload] of await storage.entries(FOLDER)) if (!findUpload(upload.id)) show(storage, upload.id, upload);
};

/** Queues kept files for an incident. It refuses any that are not on this device, since they could never arrive. */
export const addUploads = async (incidentId, list, joins) => {
  const storage = memberStorage();
  const absent = (await Promise.all(list.map((item) => findFile(storage.scope, item)))).filter((file) => !file).length;
  if (absent > 0) {
    const them = absent === 1 ? 'it' : 'them';
    throw invalid({
      media: `${countOf(absent, 'attachment is', 'attachments are')} not on this device. Submit from the device that has ${them}, or remove ${them} here.`,
    });
  }
  for (const { id, kind, sizeBytes, sha256 } of list) {
    const queuedAt = Math.max(Date.now(), (uploadsStore.get().at(-1)?.queuedAt ?? 0) + 1);
    await saveUpload(storage, { id, kind, sizeBytes, sha256, incidentId, joins, queuedAt });
  }
};
