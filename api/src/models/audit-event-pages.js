// Events can be megabytes each, so a page of them ends at a count or at a weight, whichever comes first.
import { raw, rows, sql } from '../db/query.js';

export const FIELDS = ['id', 'orgId', 'seq', 'entity', 'entityId', 'incidentId', 'actorId', 'action', 'before', 'after', 'reason', 'device', 'at'];

/** The columns of audit_events that make an AuditEvent, and so a leaf. */
export const EVENT_COLUMNS = raw(FIELDS.map((field) => `"${field}"`).join(', '));

export const PAGE = 500;
const PAGE_BYTES = 16 * 2 ** 20;

// Measuring a compressed value would mean unpacking it, so it counts as if it had shrunk as far as any can.
const weightOf = (column) =>
  `coalesce(pg_column_size(${column})::bigint * CASE WHEN pg_column_compression(${column}) IS NULL THEN 1 ELSE 100 END, 0)`;
const WEIGHT = raw(['before', 'after', 'reason'].map(weightOf).join(' + '));

/** The first `events` that meet a condition, at least one if any does. `isFull` says that there may be more. */
export const readPage = async (condition, { order = raw('seq'), limit = PAGE, columns = EVENT_COLUMNS } = {}) => {
  const events = await rows(sql`
    SELECT ${columns}, total >= ${PAGE_BYTES} AS "endsPage" FROM (
      SELECT *, sum(weight) OVER (ORDER BY ${order} ROWS UNBOUNDED PRECEDING) AS total
      FROM (SELECT *, ${WEIGHT} AS weight FROM audit_events WHERE ${condition} ORDER BY ${order} LIMIT ${limit}) counted) weighed
    WHERE total - weight < ${PAGE_BYTES}`);
  const isFull = events.length === limit || Boolean(events.at(-1)?.endsPage);
  for (const event of events) delete event.endsPage;
  return { events, isFull };
};

/** Yields each event that meets a condition, in the log's order. */
export async function* eventsWhere(condition, columns) {
  for (let beyond = sql`true`; ;) {
    const { events, isFull } = await readPage(sql`${condition} AND ${beyond}`, { columns });
    yield* events;
    if (!isFull || !Number.isSafeInteger(events.at(-1).seq)) return;
    beyond = sql`seq > ${events.at(-1).seq}`;
  }
}
