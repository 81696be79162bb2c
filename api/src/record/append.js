// Writers to one organization's log take turns until they commit. So the writes that wait meanwhile go in one statement, with one sync.
import { inBatches } from '../db/batches.js';
import { rows, sql } from '../db/query.js';

/** The one statement that changes the record. */
export const appending = (events) =>
  sql`INSERT INTO audit_events SELECT * FROM jsonb_populate_recordset(NULL::audit_events, ${JSON.stringify(events)})
      RETURNING seq, CASE WHEN entity = 'incident' THEN after -> 'number' END AS number`;

const appendTogether = async (writes) => {
  const assigned = await rows(appending(writes.flat()), 'append');
  return writes.map(({ length }) => assigned.splice(0, length));
};

const queues = new Map();

/** Stores one write's events, all or none, and returns the `seq` and any incident `number` that each was given. */
export const appendEvents = (orgId, events) => {
  if (!queues.has(orgId)) queues.set(orgId, inBatches(appendTogether));
  return queues.get(orgId)(events);
};
