// How photos and videos join the record: announced by their hashes, uploaded, or brought along from a draft.
import { canRead } from '#rules/access/cases';
import { lateRoom, NO_LATE_ROOM } from '#rules/access/late-work';
import { MAX_MEDIA, TOO_MUCH_MEDIA } from '#rules/media/media';
import { invalid, Problem } from '#rules/problem';
import { created, updated } from '../record/changes.js';
import { storedIncident } from '../models/incident.js';
import { assertRoomForUpload } from '../cases/drafts.js';
import { incidentToAddTo, knownIncident } from '../cases/late-work.js';
import { deleteDraftMedia, DraftMedia } from '../models/draft-media.js';
import { findDraft } from '../models/draft.js';
import { countMedia, findMedia } from '../models/media.js';

// The SQLSTATE on which the write path decides again.
const STALE = '40001';

const UNKNOWN_YET = { storageKey: null, mimeType: null, durationSeconds: null, sealedAt: null, sealedBy: null, sealReason: null };

const newItem = (actor, incidentId, item, now) => ({
  uploadState: 'pending',
  ...UNKNOWN_YET,
  ...item,
  orgId: actor.orgId,
  incidentId,
  memberId: actor.id,
  createdAt: now,
});

const isSameFile = (a, b) => a.sha256 === b.sha256 && a.sizeBytes === b.sizeBytes && a.kind === b.kind;

// How many more files the member may add to a case or draft, and what to tell them if that is too few.
const roomIn = async (actor, incidentId) => {
  const { held, awaited } = await countMedia(incidentId, actor.id);
  const free = Math.max(MAX_MEDIA - held, 0);
  const incident = await storedIncident(actor, incidentId);
  const hasLeft = incident && !canRead(incident, actor);
  return hasLeft ? { room: lateRoom({ free, awaited }), refusal: NO_LATE_ROOM } : { room: free, refusal: TOO_MUCH_MEDIA };
};

const assertRoom = async (actor, incidentId, wanted, field) => {
  const { room, refusal } = await roomIn(actor, incidentId);
  if (wanted > room) throw invalid({ [field]: refusal });
};

/** The changes that add files to a case by their hashes, while they are still on the phone. Write them `locked`, or the count can be outrun. */
export const announce = async (actor, incidentId, list, now, field = 'media') => {
  if (list.length > 0) await assertRoom(actor, incidentId, list.length, field);
  return list.map((item) => created('media', newItem(actor, incidentId, item, now)));
};

/** As `announce`, for those files that the case lacks. Those that do not fit are left out, so that they cannot hold up an alert. */
export const announceMissing = async (actor, incidentId, list, now) => {
  const missing = [];
  for (const item of list) if ((await findMedia(item.id))?.incidentId !== incidentId) missing.push(item);
  return announce(actor, incidentId, missing.slice(0, (await roomIn(actor, incidentId)).room), now);
};

/** The changes that give a new incident its media: what was uploaded to its draft, and what its report announces. */
export const mediaAtSubmit = (actor, incidentId, announced, uploaded, now) => {
  const items = new Map(uploaded.map((item) => [item.id, item]));
  for (const item of announced) {
    if (!items.has(item.id)) items.set(item.id, newItem(actor, incidentId, item, now));
    if (!isSameFile(items.get(item.id), item)) throw invalid({ media: `Two different files have the id ${item.id}.` });
  }
  if (items.size > MAX_MEDIA) throw invalid({ media: TOO_MUCH_MEDIA });
  return [...items.values()].map((item) => created('media', item));
};

/** Clears a submitted draft's uploads, inside the submit's transaction. If they changed after they were read, the submit is decided again. */
export const takeDraftMedia = async (draftId, uploaded, removedDraft) => {
  const taken = await deleteDraftMedia(draftId);
  const keysOf = (items) => String(items.map(({ storageKey }) => storageKey).sort());
  if (keysOf(taken) !== keysOf(uploaded) || (!removedDraft && uploaded.length > 0))
    throw Object.assign(new Error('The draft changed.'), { code: STALE });
};

/** Whether uploads to this id go to the member's draft. It is a 404 unless that, or a case that they read or once had. */
export const isDraftTarget = async (actor, id) => {
  if (await findDraft(actor, id)) return true;
  await knownIncident(actor, id);
  return false;
};

/** The member's own item of this incident or draft with this id, or undefined. Anyone else's is a 409. */
const ownMedia = async (actor, incidentId, id) => {
  const item = await findMedia(id);
  if (item && (item.incidentId !== incidentId || item.memberId !== actor.id))
    throw new Problem('conflict', 'This id was already used for something else.');
  return item;
};

/**
 * Decides what a stored `file` changes. The organization must be locked, so that the count holds and a draft cannot be submitted meanwhile.
 * With `announced`, the file is taken only if its draft lists it or its case awaits it.
 */
export const decideUpload = async (actor, incidentId, file, now, { announced = false } = {}) => {
  const toDraft = await isDraftTarget(actor, incidentId);
  const known = await ownMedia(actor, incidentId, file.id);
  if (known && !isSameFile(known, file)) {
    throw new Problem('conflict', `This is not the file that was ${known.storageKey ? 'uploaded' : 'announced'} with this id, so it was not stored.`);
  }
  if (known?.storageKey) return [];
  // A file that was given up has left its place to others.
  if (known?.uploadState === 'failed') await assertRoom(actor, incidentId, 1, 'file');
  if (known) return [updated('media', known, { ...file, uploadState: 'uploaded' }, { action: 'upload' })];

  // A file that was announced is part of the case already, so only a new one depends on when it was added.
  if (!toDraft) await incidentToAddTo(actor, incidentId);
  if (announced && !(await findDraft(actor, incidentId))?.content.media?.some(({ id }) => id === file.id)) {
    throw new Problem('conflict', 'This file is no longer part of the report, so it was not stored.');
  }
  await assertRoom(actor, incidentId, 1, 'file');
  const item = newItem(actor, incidentId, { ...file, uploadState: 'uploaded' }, now);
  if (!toDraft) return [created('media', item)];
  await assertRoomForUpload(actor, file.sizeBytes);
  return { changes: [], alongside: () => DraftMedia.create(item) };
};

/** If the very file that was announced breaks a limit it will never arrive, and colleagues should stop waiting for it. */
export const decideRefusal = async (actor, incidentId, { id, sha256 }) => {
  const known = await ownMedia(actor, incidentId, id);
  return known?.uploadState === 'pending' && known.sha256 === sha256
    ? [updated('media', known, { uploadState: 'failed' }, { action: 'refuse' })]
    : [];
};
