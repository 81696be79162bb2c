import { invalid, Problem } from '#rules/problem';
import { row, rows, sql } from '../db/query.js';
import { Type } from '../models/type.js';

// A save that races its own submit can leave a row behind, so a draft counts only while no incident has its id.
const ownedBy = (actor) => sql`d."reporterId" = ${actor.id} AND NOT EXISTS (SELECT FROM incidents WHERE id = d.id)`;

/** A draft as the API shows it. */
export const draftView = ({ content, ...draft }) => ({ ...content, ...draft, draft: true, number: null });

/** The member's own draft, or undefined. */
export const findDraft = (actor, id) => row(sql`SELECT * FROM drafts d WHERE id = ${id} AND ${ownedBy(actor)}`);

/** The member's drafts with ids above `after`. */
export const listDrafts = (actor, after, limit) =>
  rows(sql`SELECT * FROM drafts d WHERE ${ownedBy(actor)} AND id > ${after} ORDER BY id LIMIT ${limit}`);

/** The type version that content is on: the one it names, else the one its draft began with, else the newest. */
export const typeVersionOf = (content, draft, newest) =>
  content.typeVersion ?? (draft?.content.typeId === content.typeId ? draft.content.typeVersion : newest);

export const unknownType = () => invalid({ typeId: "Choose one of your organization's incident types." });

/** Creates or replaces the member's draft. `sourceEventId` is kept from its first save. `replaces` is the `updatedAt` that it must still have. */
export const saveDraft = async (actor, id, content, { sourceEventId = null, replaces = null } = {}) => {
  const type = content.typeId && (await Type.findOne({ where: { id: content.typeId, orgId: actor.orgId }, attributes: ['version'] }));
  if (content.typeId && !type) throw unknownType();
  const kept = type ? { ...content, typeVersion: typeVersionOf(content, await findDraft(actor, id), type.version) } : content;
  const saved = await row(
    sql`INSERT INTO drafts SELECT ${id}, ${actor.orgId}, ${actor.id}, ${JSON.stringify(kept)}, ${sourceEventId}, now(), now()
        WHERE NOT EXISTS (SELECT FROM incidents WHERE id = ${id})
        ON CONFLICT (id) DO UPDATE SET content = excluded.content, "updatedAt" = greatest(now(), drafts."updatedAt" + interval '1 ms')
        WHERE drafts."reporterId" = ${actor.id} AND drafts."updatedAt" = coalesce(${replaces}, drafts."updatedAt") RETURNING *`
  );
  if (saved) return saved;
  const newer = await findDraft(actor, id);
  throw newer ? new Problem('conflict', 'This draft was saved from elsewhere meanwhile.', { current: draftView(newer) }) : new Problem('not_found');
};

/** Removes the member's draft, and returns it if there was one. */
export const removeDraft = (actor, id) => row(sql`DELETE FROM drafts WHERE id = ${id} AND "reporterId" = ${actor.id} RETURNING *`);
