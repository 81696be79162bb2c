import { DRAFT_LIMITS } from '#rules/drafts';
import { formatSize } from '#rules/media/media';
import { invalid, Problem } from '#rules/problem';
import { inTransaction, row, rows, sql } from '../db/query.js';
import { Type } from '../models/type.js';

const PAGE_BYTES = 2 * 2 ** 20;
const MAKE_ROOM = 'Submit or delete some drafts to make room.';

// A save that races its own submit can leave a row behind, so a draft counts only while no incident has its id.
const ownedBy = (actor) => sql`d."reporterId" = ${actor.id} AND NOT EXISTS (SELECT FROM incidents WHERE id = d.id)`;

/** A draft as the API shows it. */
export const draftView = ({ content, ...draft }) => ({ ...content, ...draft, draft: true, number: null });

/** The member's own draft, or undefined. */
export const findDraft = (actor, id) => row(sql`SELECT * FROM drafts d WHERE id = ${id} AND ${ownedBy(actor)}`);

/** `{ drafts, next }`: the member's drafts with ids above `after`, until there are `limit` or they pass the bytes of a page. */
export const listDrafts = async (actor, after, limit) => {
  const listed = await rows(sql`SELECT id FROM drafts d WHERE ${ownedBy(actor)} AND id > ${after} ORDER BY id LIMIT ${limit + 1}`);
  const ids = listed.slice(0, limit).map(({ id }) => id);
  // Each step measures one more draft, so those beyond the page are never read.
  const [{ taken }] = await rows(
    sql`WITH RECURSIVE page (taken, bytes) AS (
          SELECT 0, 0 UNION ALL
          SELECT taken + 1, bytes + coalesce((SELECT octet_length(content::text) FROM drafts WHERE id = (${ids}::uuid[])[taken + 1]), 0)
          FROM page WHERE taken < ${ids.length} AND bytes < ${PAGE_BYTES})
        SELECT max(taken) AS taken FROM page`
  );
  const drafts = await rows(sql`SELECT * FROM drafts WHERE id = ANY(${ids.slice(0, taken)}) AND "reporterId" = ${actor.id} ORDER BY id`);
  return { drafts, next: taken < listed.length ? ids[taken - 1] : null };
};

/** The type version that content is on: the one it names, else the one its draft began with, else the newest. */
export const typeVersionOf = (content, draft, newest) =>
  content.typeVersion ?? (draft?.content.typeId === content.typeId ? draft.content.typeVersion : newest);

export const unknownType = () => invalid({ typeId: "Choose one of your organization's incident types." });

// A member who is over a limit can still make a draft smaller. The lock lasts as long as the transaction, so saves cannot outrun the count.
const assertRoomFor = async (actor, id, json) => {
  await rows(sql`SELECT pg_advisory_xact_lock(hashtextextended(${`drafts ${actor.id}`}, 0))`);
  const { count, bytes, before, after } = await row(
    sql`SELECT count(*)::integer AS count, coalesce(sum(size), 0)::float8 AS bytes, max(size) FILTER (WHERE id = ${id}) AS before,
          octet_length(${json}::jsonb::text) AS after
        FROM (SELECT id, octet_length(content::text) AS size FROM drafts d WHERE ${ownedBy(actor)} OFFSET 0) own`
  );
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
  const { bytes } = await row(
    sql`SELECT coalesce(sum(m."sizeBytes"), 0)::float8 AS bytes FROM drafts d JOIN draft_media m ON m."incidentId" = d.id WHERE ${ownedBy(actor)}`
  );
  if (bytes + sizeBytes <= DRAFT_LIMITS.mediaBytes) return;
  throw new Problem('too_large', `The server keeps at most ${DRAFT_LIMITS.mediaBytes / 2 ** 30} GB of files in one member's drafts. ${MAKE_ROOM}`);
};

/** The refusal of a save or a deletion that was decided on an older version of a draft. */
export const savedElsewhere = (draft) => new Problem('conflict', 'This draft was saved from elsewhere meanwhile.', { current: draftView(draft) });

/** Creates or replaces the member's draft. `sourceEventId` is kept from its first save. `replaces` is the `updatedAt` that it must still have. */
export const saveDraft = async (actor, id, content, { sourceEventId = null, replaces = null } = {}) => {
  const type = content.typeId && (await Type.findOne({ where: { id: content.typeId, orgId: actor.orgId }, attributes: ['version'] }));
  if (content.typeId && !type) throw unknownType();
  const kept = type ? { ...content, typeVersion: typeVersionOf(content, await findDraft(actor, id), type.version) } : content;
  const json = JSON.stringify(kept);
  const saved = await inTransaction(async () => {
    await assertRoomFor(actor, id, json);
    return row(
      sql`INSERT INTO drafts SELECT ${id}, ${actor.orgId}, ${actor.id}, ${json}, ${sourceEventId}, now(), now()
          WHERE NOT EXISTS (SELECT FROM incidents WHERE id = ${id})
          ON CONFLICT (id) DO UPDATE SET content = excluded.content, "updatedAt" = greatest(now(), drafts."updatedAt" + interval '1 ms')
          WHERE drafts."reporterId" = ${actor.id} AND drafts."updatedAt" = coalesce(${replaces}, drafts."updatedAt") RETURNING *`
    );
  });
  if (saved) return saved;
  const newer = await findDraft(actor, id);
  throw newer ? savedElsewhere(newer) : new Problem('not_found');
};

/** Removes the member's draft, and returns it if there was one. */
export const removeDraft = (actor, id) => row(sql`DELETE FROM drafts WHERE id = ${id} AND "reporterId" = ${actor.id} RETURNING *`);
