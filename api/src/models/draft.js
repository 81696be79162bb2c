import { DataTypes } from 'sequelize';
import { row, rows, sql } from '../db/query.js';
import { defineUnrecorded } from './define.js';

const { DATE, JSONB, UUID } = DataTypes;

const columns = {
  id: { type: UUID, primaryKey: true },
  orgId: UUID,
  reporterId: UUID,
  content: JSONB,
  sourceEventId: UUID,
  createdAt: DATE,
  updatedAt: DATE,
};

export const Draft = defineUnrecorded('drafts', columns);

const PAGE_BYTES = 2 * 2 ** 20;

// A save that races its own submit can leave a row behind, so a draft counts only while no incident has its id.
const ownedBy = (actor) => sql`d."reporterId" = ${actor.id} AND NOT EXISTS (SELECT FROM incidents WHERE id = d.id)`;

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

/** The `count` and `bytes` of the member's drafts, and the bytes of one of them `before` (null if it is new) and `after` it holds `json`. */
export const measureDrafts = (actor, id, json) =>
  row(
    sql`SELECT count(*)::integer AS count, coalesce(sum(size), 0)::float8 AS bytes, max(size) FILTER (WHERE id = ${id}) AS before,
          octet_length(${json}::jsonb::text) AS after
        FROM (SELECT id, octet_length(content::text) AS size FROM drafts d WHERE ${ownedBy(actor)} OFFSET 0) own`
  );

/** The `bytes` of all that is uploaded to the member's drafts. */
export const measureDraftUploads = (actor) =>
  row(sql`SELECT coalesce(sum(m."sizeBytes"), 0)::float8 AS bytes FROM drafts d JOIN draft_media m ON m."incidentId" = d.id WHERE ${ownedBy(actor)}`);

/** Stores the member's draft and returns it. Returns undefined if it is submitted, another's, or not the version that this `replaces`. */
export const upsertDraft = (actor, id, json, { sourceEventId = null, replaces = null } = {}) =>
  row(
    sql`INSERT INTO drafts SELECT ${id}, ${actor.orgId}, ${actor.id}, ${json}, ${sourceEventId}, now(), now()
        WHERE NOT EXISTS (SELECT FROM incidents WHERE id = ${id})
        ON CONFLICT (id) DO UPDATE SET content = excluded.content, "updatedAt" = greatest(now(), drafts."updatedAt" + interval '1 ms')
        WHERE drafts."reporterId" = ${actor.id} AND drafts."updatedAt" = coalesce(${replaces}, drafts."updatedAt") RETURNING *`
  );

/** Removes the member's draft, and returns it if there was one. */
export const removeDraft = (actor, id) => row(sql`DELETE FROM drafts WHERE id = ${id} AND "reporterId" = ${actor.id} RETURNING *`);

// A range of one entity, in order, keeps the planner to the index on entity. With `=` it may read the whole log backwards.
const lastEventOf = (orgId, entity) => sql`(
  SELECT seq FROM audit_events WHERE "orgId" = ${orgId} AND entity BETWEEN ${entity} AND ${entity} ORDER BY entity DESC, seq DESC LIMIT 1)`;

/** All that a submit must read, in one round trip: `lastPublish`, `hasSite`, and the `draft` with this id, whoever owns it. */
export const findSubmitFacts = ({ orgId }, id, siteId) =>
  row(
    sql`SELECT greatest(${lastEventOf(orgId, 'type')}, ${lastEventOf(orgId, 'workflow')}) AS "lastPublish",
          (SELECT true FROM sites WHERE id = ${siteId} AND "orgId" = ${orgId}) AS "hasSite",
          (SELECT to_jsonb(d) FROM drafts d WHERE id = ${id}) AS draft`,
    'submit facts'
  );

/** Cuts drafts loose from the inbox items that were returned. What was typed in them stays their author's. */
export const untieDrafts = (externalEvents) =>
  rows(sql`UPDATE drafts SET "sourceEventId" = NULL WHERE id = ANY(${externalEvents.map(({ draftId }) => draftId)}::uuid[])`);
