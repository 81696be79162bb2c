import { useMemo } from 'react';
import { useRecoilValue } from 'recoil';
import { addUploads, dropUpload, findUpload, JOINS, saveUpload, uploadsState } from '../services/media/savedUploads';
import { memberStorage } from '../services/session/storage';

/** The files that are still on this device only: all of the member's, or one incident's. */
export const useUploads = (incidentId) => {
  const uploads = useRecoilValue(uploadsState);
  return useMemo(() => uploads.filter((upload) => !upload.inDraft && (!incidentId || upload.incidentId === incidentId)), [uploads, incidentId]);
};

/** Call before queueing the write that announces `list`. It throws a Problem on `media` if a file is not on this device. */
export const queueUploads = (incidentId, list) => addUploads(incidentId, list ?? [], JOINS.announced);

/** Holds files for a submitted case until the member confirms them, since what is added can never be deleted. */
export const stageUploads = (incidentId, list) => addUploads(incidentId, list, JOINS.staged);

export const isStaged = (upload) => upload.joins === JOINS.staged;

/** Whether an upload goes nowhere until the member adds it to its case or removes it. */
export const awaitsChoice = (upload) => isStaged(upload) || Boolean(upload.unclaimed);

export const addToCase = (incidentId, list) => addUploads(incidentId, list, JOINS.direct);

export const retryUpload = (id) => saveUpload(memberStorage(), { ...findUpload(id), failure: undefined });

/** Removes attachments from this device, and stops their uploads. */
export const discardAttachments = async (list) => {
  const storage = memberStorage();
  for (const item of list ?? []) await dropUpload(storage, item);
};
