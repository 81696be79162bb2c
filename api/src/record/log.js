// Reads the log in order, a page at a time, so that memory stays flat and other queries get their turn.
import { setImmediate } from 'node:timers/promises';
import { raw, row, rows, sql } from '../db/query.js';
import { hashOfLeaf, leafOf, STORED_COLUMNS } from './event.js';
import { PAGE, readPage } from '../models/audit-event-pages.js';

// A forged seq may lie beyond what a JavaScript number can count to.
const SIZE = raw(`least(seq, ${Number.MAX_SAFE_INTEGER - 1}) + 1 AS size`);

/** Each organization that has events, with the `size` of its log, all as of one moment. */
export const logSizes = async () => {
  const found = await rows(sql`
    WITH RECURSIVE heads AS (
      (SELECT "orgId", seq FROM audit_events ORDER BY "orgId" DESC, seq DESC LIMIT 1)
      UNION ALL
      SELECT next.* FROM heads, LATERAL (
        SELECT "orgId", seq FROM audit_events WHERE "orgId" < heads."orgId" ORDER BY "orgId" DESC, seq DESC LIMIT 1) next)
    SELECT "orgId", ${SIZE} FROM heads`);
  return new Map(found.map(({ orgId, size }) => [orgId, size]));
};

/** The size of one organization's log. */
export const logSize = async (orgId) =>
  (await row(sql`SELECT ${SIZE} FROM audit_events WHERE "orgId" = ${orgId} ORDER BY seq DESC LIMIT 1`, 'log size'))?.size ?? 0;

const between = (orgId, start, end) => sql`"orgId" = ${orgId} AND seq >= ${start} AND seq < ${end}`;

// One more than a page has places, so that two events in one place are both read.
const limit = PAGE + 1;

/** A page of the events `[start, end)`, with every column. */
export const eventsBetween = (orgId, start, end) => readPage(between(orgId, start, end), { limit, columns: STORED_COLUMNS });

const LEAF_COLUMNS = raw(
  `id, NULL AS "orgId", seq, entity, "entityId", "incidentId", "actorId", action, before, after, reason, device, date_part('epoch', at) AS at`
);

/** As `eventsBetween`, with only what a leaf needs and in the forms that are quickest to read. */
export const leavesBetween = async (orgId, start, end) => {
  const page = await readPage(between(orgId, start, end), { limit, columns: LEAF_COLUMNS });
  for (const event of page.events) Object.assign(event, { orgId, at: new Date(Math.round(event.at * 1000)).toJSON() });
  return page;
};

const pageAt = async (orgId, start, to, read) => {
  const end = Math.min(start + PAGE, to);
  const { events, isFull } = await read(orgId, start, end);
  if (events.length > 0) return { start, end: isFull ? events.at(-1).seq + 1 : end, events };
  const next = await row(sql`SELECT seq FROM audit_events WHERE "orgId" = ${orgId} AND seq >= ${end} ORDER BY seq LIMIT 1`);
  return { start, end: Math.min(next?.seq ?? to, to), events };
};

/** Yields `{ start, end, events }` for `[from, to)`. A stretch with none is one page. The database reads the next while the caller works. */
export async function* pagesOf(orgId, from, to, read = eventsBetween) {
  const ask = (start) => (start < to ? pageAt(orgId, start, to, read) : null);
  for (let page = await ask(from); page;) {
    const coming = ask(page.end);
    const settled = Promise.allSettled([coming]);
    // The statement leaves only once this thread lets go.
    await setImmediate();
    try {
      yield page;
    } finally {
      await settled;
    }
    page = await coming;
  }
}

/** The hash of an event's leaf. One that was given JSON nested too deep to write out hashes as an empty leaf. */
export const hashOfEvent = (event) => {
  try {
    return hashOfLeaf(leafOf(event));
  } catch {
    return hashOfLeaf('');
  }
};

// A fault's message reaches the server's output, so it quotes nothing that a report says.
const nameOf = ({ seq, entity, action }) => `Event ${seq} (${`${entity} ${action}`.replace(/[^\w ]/g, '?').slice(0, 60)})`;

/** The fault of the events `[start, end)` being absent. */
export const missing = (start, end) => ({
  kind: 'event',
  seq: start,
  end,
  message: end - start === 1 ? `Event ${start} is missing.` : `Events ${start} to ${end - 1} are missing.`,
});

/** A fault of one event. */
export const faultOf = (event, complaint) => ({ kind: 'event', seq: event.seq, end: event.seq + 1, message: `${nameOf(event)} ${complaint}` });
