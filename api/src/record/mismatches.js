// An event's `before` must be what the events before it made of its row. Otherwise the row was edited, and the event built on the edit.
import { isAccountedFor, pathOf } from '#rules/record/fold';
import { listOf } from '#rules/text';
import { rows, sql } from '../db/query.js';
import { tableOfEntity } from '../db/tables.js';
import { isGenuine } from './admission.js';
import { STORED_COLUMNS } from './event.js';
import { createFollower } from './follower.js';
import { faultOf } from './log.js';
import { playEvent, unplayed } from './replay.js';

const follower = createFollower();

/** The fault of a mismatch `{ event, logged, found }`, or null if the record accounts for it. */
export const mismatchFault = async (orgId, mismatch) => {
  const { event, logged, found } = mismatch;
  const entries = await rows(sql`
    SELECT ${STORED_COLUMNS} FROM audit_events WHERE "orgId" = ${orgId} AND entity = 'record' AND seq > ${event.seq}
      AND (action = 'resume' OR action = 'mismatch' AND after ->> 'eventId' = ${event.id})`);
  if (isAccountedFor(event, entries.filter(isGenuine))) return null;
  const fields = [...new Set(Object.keys({ ...logged, ...found }).map((key) => pathOf(key)[0]))];
  const complaint = `does not follow from the events before it: ${listOf(fields)} had been changed outside the log.`;
  return { ...faultOf(event, complaint), ...mismatch, kind: 'mismatch' };
};

const rowsWithEarlierEvents = async (orgId, events) => {
  const found = await rows(sql`
    SELECT DISTINCT entity || ' ' || "entityId" AS key FROM audit_events
    WHERE "entityId" = ANY(${events.map(({ entityId }) => entityId)}::uuid[]) AND ("orgId" = ${orgId} AND seq < ${events[0].seq}) IS TRUE`);
  return new Set(found.map(({ key }) => key));
};

const findMismatch = async (orgId, events) => {
  const older = await rowsWithEarlierEvents(orgId, events);
  const played = new Map();
  for (const event of events) {
    const table = tableOfEntity(event.entity);
    if (!table) continue;
    const key = `${event.entity} ${event.entityId}`;
    const was =
      played.get(key) ?? (older.has(key) ? await follower.replay(table, orgId, event.entityId, event.seq) : unplayed(table, event.entityId));
    const is = playEvent(table, was, event);
    played.set(key, is);
    const fault = is.mismatches.length > was.mismatches.length && (await mismatchFault(orgId, is.mismatches.at(-1)));
    if (fault) return fault;
  }
  return null;
};

/** The fault of the first of some consecutive events that does not follow from those before it, or null. */
export const firstMismatch = async (orgId, events) => {
  if (events.length === 0 || !(await findMismatch(orgId, events))) return null;
  follower.forget();
  return findMismatch(orgId, events);
};
