import { DRAFT_LIMITS } from '#rules/drafts';
import { formatSize } from '#rules/media/media';
import { invalid, Problem } from '#rules/problem';
import { inTransaction, lockUntilCommit } from '../db/query.js';
import { findDraft, measureDrafts, measureDraftUploads, upsertDraft } from '../models/draft.js';
import { Type } from '../models/type.js';

const MAKE_ROOM = 'Submit or delete some drafts to make room.';

/** A draft as the API shows it. */
export const draftView = ({ content, ...draft }) => ({ ...content, ...draft, draft: true, number: null });

/** The type version that content is on: the one it names, else the one its draft began with, else the newest. */
export const typeVersionOf = (content, draft, newest) =>
  content.typeVersion ?? (draft?.content.typeId === content.typeId ? draft.content.typeVersion : newest);

export const unknownType = () => invalid({ typeId: "Choose one of your organization's incident types." });

// A member who is over a limit can still make a draft smaller. The lock lasts as long as the transaction, so saves cannot outrun the count.
const assertRoomFor = async (actor, id, json) => {
  await lockUntilCommit(`drafts ${actor.id}`);
  const { count, bytes, before, after } = await measureDrafts(actor, id, json);
  if (before === null && count >= DRAFT_LIMITS.count) {
    throw new Problem('too_large', `The server keeps at most ${DRAFT_LIMITS.count} drafts for one member. ${MAKE_ROOM}`);
  }
  const growth = after - (before ?? 0);
  if (growth > 0 && bytes + growth > DRAFT_LIMITS.bytes) {
    throw new Problem('too_large', `The server keeps at most ${formatSize(DRAFT_LIMITS.bytes)} of text in one member's drafts. ${MAKE_ROOM}`);
  }
};

/** Throws unless the member's drafts have room for one more upload of this size. */
export const assertRoomForUpload = async (actor, sizeBytes) => {
  const { bytes } = await measureDraftUploads(actor);
  if (bytes + sizeBytes <= DRAFT_LIMITS.mediaBytes) return;
  throw new Problem('too_large', `The server keeps at most ${DRAFT_LIMITS.mediaBytes / 2 ** 30} GB of files in one member's drafts. ${MAKE_ROOM}`);
};

/** The refusal of a save or a deletion that was decided on an older version of a draft. */
export const savedElsewhere = (draft) => new Problem('conflict', 'This draft was saved from elsewhere meanwhile.', { current: draftView(draft) });

/** Creates or replaces the member's draft. Options: `sourceEventId`, kept from its first save, and `replaces`, the `updatedAt` it must have. */
export const saveDraft = async (actor, id, content, options) => {
  const type = content.typeId && (await Type.findOne({ where: { id: content.typeId, orgId: actor.orgId }, attributes: ['version'] }));
  if (content.typeId && !type) throw unknownType();
  const kept = type ? { ...content, typeVersion: typeVersionOf(content, await findDraft(actor, id), type.version) } : content;
  const json = JSON.stringify(kept);
  const saved = await inTransaction(async () => {
    await assertRoomFor(actor, id, json);
    return upsertDraft(actor, id, json, options);
  });
  if (saved) return saved;
  const newer = await findDraft(actor, id);
  throw newer ? savedElsewhere(newer) : new Problem('not_found');
};
