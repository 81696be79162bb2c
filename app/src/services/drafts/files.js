// A draft's files. Each is uploaded once the server's draft lists it, and stays on this device until it is on the record or removed.
import { hasItem } from '#rules/drafts';
import { MAX_PAGE } from '#rules/input';
import { api } from '../session/api';
import { dropUpload, filesHere, findUpload, forgetUpload, JOINS, queueUpload } from '../media/savedUploads';
import { isQueued } from '../sync/outbox';
import { findDraft } from './savedDrafts';

/** Makes the queue of uploads match what the server's draft lists: `listed`, which is nothing if it has no such draft. */
export const queueListedFiles = async ({ storage }, id, listed) => {
  for (const item of await filesHere(storage, findDraft(id)?.content?.media ?? [])) {
    const { content, handingOver } = findDraft(id) ?? {};
    // From Submit on, the files are the report's.
    if (!content || handingOver || isQueued(id)) return;
    const upload = findUpload(item.id);
    const isWanted = hasItem(listed, item) && hasItem(content.media, item);
    if (upload && !isWanted) await forgetUpload(storage, item);
    if (isWanted && upload?.joins !== JOINS.draft) await queueUpload(storage, item, id, JOINS.draft);
  }
};

export const dropFiles = async ({ storage }, list) => {
  for (const item of list) await dropUpload(storage, item);
};

/** Tells a case to stop waiting for the files that were removed from its draft here, before this device knew of the case. */
export const withdrawFiles = async (id, removedIds = []) => {
  const onCase = removedIds.length > 0 ? await api.get(`/incidents/${id}/media`, { limit: MAX_PAGE }) : [];
  const awaited = onCase.filter((item) => item.uploadState === 'pending' && removedIds.includes(item.id));
  for (const item of awaited) await api.post(`/incidents/${id}/media/${item.id}/withdraw`, {});
};

/** For a draft that was submitted elsewhere: queues the files here that its case holds or awaits, and returns those that it lacks. */
export const handFilesToCase = async ({ storage }, id, list) => {
  const here = await filesHere(storage, list);
  const onCase = here.length > 0 ? await api.get(`/incidents/${id}/media`, { limit: MAX_PAGE }) : [];
  for (const item of here) {
    if (hasItem(onCase, item)) await queueUpload(storage, item, id, JOINS.announced);
    else if (!isQueued(id) && !findDraft(id)?.handingOver) await forgetUpload(storage, item);
  }
  return here.filter((item) => !hasItem(onCase, item));
};
