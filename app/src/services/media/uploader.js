// Sends queued files separately from the outbox, so that no report ever waits for a video.
import { Problem } from '#rules/problem';
import { toIso } from '#rules/time/clock';
import { api } from '../session/api';
import { now } from '../session/clock';
import { readReply } from '../session/http';
import { onDelivered } from '../sync/outbox';
import { outboxState } from '../sync/savedWrites';
import { memberStorage } from '../session/storage';
import { exclusively } from '../device/tabs';
import { uploadRetryDelay } from '../sync/retryDelays';
import { onChanceToSync } from '../sync/triggers';
import { findFile } from './files';
import { amendUpload, dropUpload, findUpload, isCurrent, JOINS, noteUpload, uploadRefusals, uploadsState } from './savedUploads';
import { postFile } from './transfer';

const STALL_MS = 90_000;
const TEMPORARY_CODES = ['offline', 'signed_out', 'too_fast', 'failed', 'unavailable'];

// Its report, or the expense whose receipt it is, is still on this device.
const isHeld = ({ id, incidentId }) => outboxState.get().some((write) => write.id === incidentId || write.body?.receipt?.id === id);

const isToSend = ({ joins, inDraft, failure }) => joins !== JOINS.staged && !inDraft && !failure?.final;

// A question of a few bytes comes before each upload. It finds out that the network is down, that the announcement
// has not arrived, or that an earlier try got through, without sending a video to learn it.
const askServer = ({ incidentId, id }) =>
  api.get(`/incidents/${incidentId}/media/${id}`).catch((problem) => (problem.code === 'not_found' ? null : Promise.reject(problem)));

// The server takes a past assignee's file only if it was added while they were on the case.
const whenAdded = ({ queuedAt }) => ({ clock: toIso(queuedAt), madeAt: toIso(now() - (Date.now() - queuedAt)) });

const transmit = async (storage, upload, control) => {
  const { id, incidentId } = upload;
  const file = await findFile(storage.scope, upload);
  if (!file) throw new Problem('not_found', 'The file is no longer on this device.');
  let stall;
  const onProgress = (progress) => {
    clearTimeout(stall);
    if (control.signal.aborted) return;
    stall = setTimeout(() => control.abort(), STALL_MS);
    noteUpload(id, { progress });
  };
  const send = async (target) => {
    const reply = await postFile(target, { id, file, onProgress, signal: control.signal }).catch((error) => {
      throw error instanceof Problem ? error : new Problem('offline');
    });
    return readReply(reply);
  };
  // Another device may have taken the file out of the draft, and then it must not reach the record.
  const query = upload.joins === JOINS.draft ? '?announced=true' : '';
  onProgress(0);
  try {
    return await api.authorized(send, `/incidents/${incidentId}/media${query}`, whenAdded(upload));
  } finally {
    // This also silences a progress report that arrives after the reply.
    control.abort();
    clearTimeout(stall);
  }
};

const failureOf = ({ code, message }) => {
  if (!code || code === 'offline') return { message: 'The connection was lost.' };
  return TEMPORARY_CODES.includes(code) ? { message } : { message, final: true };
};

/** Sends the signed-in member's uploads until the returned function is called. `onUploaded` gets each confirmed item. */
export const startUploader = (onUploaded) => {
  const storage = memberStorage();
  // One photo and one video at a time, so that a photo does not wait for a video either.
  const sending = new Map();
  const retries = new Map();
  let stopped = false;

  const retryLater = (id) => {
    const last = retries.get(id);
    clearTimeout(last?.timer);
    const failures = (last?.failures ?? 0) + 1;
    const timer = setTimeout(() => noteUpload(id, { awaitsRetry: false }), uploadRetryDelay(failures));
    retries.set(id, { failures, timer });
    noteUpload(id, { awaitsRetry: true });
  };

  const deliver = async (upload, control) => {
    const known = !stopped && (await askServer(upload));
    if (stopped || !isCurrent(upload)) return;
    if (upload.joins === JOINS.announced && (!known || known.draft)) return noteUpload(upload.id, { unclaimed: !isHeld(upload) });
    noteUpload(upload.id, { unclaimed: false });
    const item = known?.uploadState === 'uploaded' ? known : await transmit(storage, upload, control);
    if (item.sha256 !== upload.sha256) throw new Problem('conflict', 'The server’s copy differs from the file on this device, so the file is kept.');
    if (item.draft) return amendUpload(storage, upload, { inDraft: true, failure: undefined });
    onUploaded?.(item);
    await dropUpload(storage, upload);
  };

  const attempt = async (upload) => {
    const control = new AbortController();
    sending.set(upload.kind, { id: upload.id, control });
    try {
      await exclusively(`upload ${upload.kind}`, () => deliver(upload, control));
    } catch (error) {
      const current = !stopped && isCurrent(upload) && findUpload(upload.id);
      // With no signal an upload has not failed. It is waiting, as the report is.
      if (current && (error.code !== 'offline' || current.progress !== undefined)) {
        const failure = failureOf(error);
        await amendUpload(storage, upload, { failure }).catch(() => noteUpload(upload.id, { failure, progress: undefined }));
        if (failure.final) uploadRefusals.emit(upload);
      }
    }
    if (!stopped && isCurrent(upload) && isToSend(findUpload(upload.id))) retryLater(upload.id);
    sending.delete(upload.kind);
    sendNext();
  };

  const isDue = (upload) => isToSend(upload) && !upload.awaitsRetry && !isHeld(upload);

  const sendNext = () => {
    if (stopped) return;
    for (const { id, control } of sending.values()) if (!findUpload(id)) control.abort();
    for (const upload of uploadsState.get()) if (!sending.has(upload.kind) && isDue(upload)) attempt(upload);
  };

  const retryAllNow = () => {
    retries.forEach(({ timer }) => clearTimeout(timer));
    retries.clear();
    uploadsState.set(uploadsState.get().map((upload) => ({ ...upload, awaitsRetry: false })));
  };

  const followOutbox = () => {
    for (const upload of uploadsState.get()) if (upload.unclaimed && isHeld(upload)) noteUpload(upload.id, { unclaimed: false });
    sendNext();
  };

  const subscriptions = [
    uploadsState.subscribe(sendNext),
    outboxState.subscribe(followOutbox),
    onChanceToSync(retryAllNow),
    onDelivered(retryAllNow),
  ];
  uploadsState.load().then(sendNext);
  return () => {
    stopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    sending.forEach(({ control }) => control.abort());
    retryAllNow();
  };
};
