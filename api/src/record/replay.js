// A recorded row is the fold of its events. A replayed row is `{ id, folded, lastSeq, count, mismatches }`.
import { applyEvent, mismatchOf } from '#rules/record/fold';
import { raw, row, sql } from '../db/query.js';
import { readPage } from '../models/audit-event-pages.js';

const SPAN = 500;
const COLUMNS = raw('id, seq, entity, "entityId", "incidentId", action, before, after');
const BY_ROW = raw('"entityId", seq');

/** The condition that an event is of an organization's entity. IS TRUE keeps the planner to the index on entityId, also before it has statistics. */
export const ofEntity = (orgId, entity) => sql`("orgId" = ${orgId} AND entity = ${entity}) IS TRUE`;

/** A row before its first event. A column that no event sets keeps its default. */
export const unplayed = ({ defaults }, id) => ({ id, folded: defaults, lastSeq: -1, count: 0, mismatches: [] });

/** A replayed row after one more event. */
export const playEvent = (table, replayed, event) => {
  const { id, folded, count, mismatches } = replayed;
  // A column that is newer than the row, and has no default, held null.
  const known = count > 0 ? { ...table.blank, ...folded } : undefined;
  const mismatch = mismatchOf(known, event);
  const { before: _before, after: _after, ...heading } = event;
  return {
    id,
    folded: applyEvent(folded, event),
    lastSeq: event.seq,
    count: count + 1,
    mismatches: mismatch ? [...mismatches, { event: heading, ...mismatch }] : mismatches,
  };
};

/** Yields the rows with some ids, replayed, a batch at a time. Only one page of events and the rows that it ends are ever held. */
export async function* replayRows(table, orgId, ids) {
  let open;
  for (let left = ids.toSorted(); left.length > 0; left = left.filter((id) => id >= open.id)) {
    const beyond = open ? sql`("entityId" > ${open.id} OR seq > ${open.lastSeq}) IS TRUE` : sql`true`;
    const condition = sql`"entityId" = ANY(${left}::uuid[]) AND ${ofEntity(orgId, table.entity)} AND ${beyond}`;
    const { events, isFull } = await readPage(condition, { order: BY_ROW, limit: 4 * SPAN, columns: COLUMNS });
    const ended = [];
    for (const event of events) {
      if (open && open.id !== event.entityId) ended.push(open);
      open = playEvent(table, open?.id === event.entityId ? open : unplayed(table, event.entityId), event);
    }
    if (open && !isFull) ended.push(open);
    if (ended.length > 0) yield ended;
    if (!isFull) return;
  }
}

/** One row replayed, or undefined if it has no events. */
export const replayRow = async (table, orgId, id) => (await replayRows(table, orgId, [id]).next()).value?.[0];

/** Yields spans `{ after, last }` of `seq` that each hold a page of one entity's events. */
export async function* spansOf(orgId, entity) {
  for (let after = -1; ;) {
    const { last, count } = await row(sql`
      SELECT max(seq) AS last, count(*) FROM (
        SELECT seq FROM audit_events WHERE "orgId" = ${orgId} AND entity = ${entity} AND seq > ${after} ORDER BY seq LIMIT ${SPAN}) page`);
    if (!Number.isSafeInteger(last)) return;
    yield { after, last };
    if (count < SPAN) return;
    after = last;
  }
}

/** Yields all of an organization's rows of a table, replayed, a batch at a time. */
export async function* replayTable(table, orgId) {
  for await (const { after, last } of spansOf(orgId, table.entity)) {
    const { ids } = await row(sql`
      SELECT coalesce(jsonb_agg(DISTINCT "entityId"), '[]') AS ids FROM audit_events opening
      WHERE "orgId" = ${orgId} AND entity = ${table.entity} AND seq > ${after} AND seq <= ${last} AND (
        SELECT 1 FROM audit_events WHERE "entityId" = opening."entityId" AND seq < opening.seq AND ${ofEntity(orgId, table.entity)} LIMIT 1) IS NULL`);
    yield* replayRows(table, orgId, ids);
  }
}
