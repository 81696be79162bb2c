import { row, sql } from '../db/query.js';
import { alarmOf, logAlarm, raiseAlarm } from './alarm.js';
import { hashOfLeaf, leafOf } from './event.js';
import { faultOf, pagesOf } from './log.js';
import { PAGE } from '../models/audit-event-pages.js';
import { signedSoFar } from './signer.js';
import { storedHashes } from './tree.js';

/** Whether a stretch of the log is worth recording the download of. A program that follows the log would else feed it for ever. */
export const holdsMoreThanDownloads = (orgId, from, size) =>
  row(
    sql`SELECT true FROM audit_events WHERE "orgId" = ${orgId} AND seq >= ${from} AND seq < ${size} AND (entity, action) <> ('export', 'log') LIMIT 1`
  );

/** Yields the log's leaves from a `seq` up to a `size`, one a line. It serves what the database holds, and raises the alarm if that was not signed. */
export async function* leafLines(orgId, from, size) {
  const lookedAt = new Date().toISOString();
  const signed = signedSoFar(orgId).checkpoint?.size ?? 0;
  for await (const { start, events } of pagesOf(orgId, from, size)) {
    const leaves = events.map(leafOf);
    const stored = storedHashes(orgId, start, start + PAGE);
    const wrong = events.find(({ seq }, index) => seq < signed && !stored.leaf(seq).equals(hashOfLeaf(leaves[index])));
    if (wrong && !alarmOf(orgId)?.stopped) {
      const faults = [faultOf(wrong, 'is not the event that was signed.')];
      raiseAlarm(orgId, lookedAt, faults);
      logAlarm(orgId, faults);
    }
    yield leaves.map((leaf) => `${leaf}\n`).join('');
  }
}
