// What an event must show before it is signed. From then on its hash in the tree vouches for it.
import { row, rows, sql } from '../db/query.js';
import { sameHash } from '../secrets.js';
import { opensIncident, tagOf } from './event.js';
import { faultOf, missing } from './log.js';

/** Whether an event says exactly what this server wrote. */
export const isGenuine = (event) => {
  try {
    return sameHash(tagOf(event), event.tag);
  } catch {
    return false;
  }
};

/** The last incident number given before an event. */
export const numberBefore = async (orgId, seq) => (await row(sql`SELECT last_number(${orgId}, ${seq}) AS number`)).number;

const firstUses = async (events) => {
  const repeated = await rows(
    sql`SELECT id, min(seq) AS seq FROM audit_events WHERE id = ANY(${events.map(({ id }) => id)}::uuid[]) GROUP BY id HAVING count(*) > 1`
  );
  return new Map(repeated.map(({ id, seq }) => [id, seq]));
};

/** What is wrong with a page of events that no checkpoint covers yet, in the log's order. */
export const admissionFaults = async (orgId, { start, end, events }) => {
  const faults = [];
  const firstUse = await firstUses(events);
  let number = events.some(opensIncident) ? await numberBefore(orgId, start) : null;
  let expected = start;
  for (const event of events) {
    if (event.seq > expected) faults.push(missing(expected, event.seq));
    const numbered = opensIncident(event) && event.action !== 'adopt';
    if (!isGenuine(event)) faults.push(faultOf(event, 'is not genuine: this server did not write it as it stands.'));
    else if (firstUse.get(event.id) < event.seq) faults.push(faultOf(event, `is a copy of event ${firstUse.get(event.id)}.`));
    else if (event.seq < expected) faults.push(faultOf(event, 'shares its place with another event.'));
    else if (numbered && event.after.number !== number + 1) faults.push(faultOf(event, `has the wrong incident number: ${number + 1} was next.`));
    if (numbered) number += 1;
    if (event.entity === 'record' && event.action === 'resume') number = event.after?.lastNumber;
    expected = event.seq + 1;
  }
  if (expected < end) faults.push(missing(expected, end));
  return faults;
};
