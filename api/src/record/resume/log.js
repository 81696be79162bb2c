// The only code that writes to the log past its triggers. It runs inside `resume`'s transaction, with the log locked.
import { randomUUID } from 'node:crypto';
import { withoutTriggers } from '../../db/guards/install.js';
import { rows, sql } from '../../db/query.js';
import { noted } from '../changes.js';
import { tagOf } from '../event.js';
import { logSize } from '../log.js';
import { PAGE } from '../../models/audit-event-pages.js';
import { storedHashes } from '../tree.js';

const insert = (orgId, changes) =>
  withoutTriggers('audit_events', ['apply_event'], async () => {
    const at = new Date().toISOString();
    for (let start = 0; start < changes.length; start += PAGE) {
      const events = changes.slice(start, start + PAGE).map(({ incidentId = null, reason = null, ...change }) => {
        // The tag must be of what is stored, and what was found may not survive JSON unchanged.
        const event = JSON.parse(JSON.stringify({ id: randomUUID(), orgId, actorId: null, device: null, at, incidentId, reason, ...change }));
        return { ...event, tag: tagOf(event) };
      });
      await rows(sql`INSERT INTO audit_events SELECT * FROM jsonb_populate_recordset(NULL::audit_events, ${JSON.stringify(events)})`);
    }
  });

/** Appends events that describe what is already so, and which therefore are not applied to the tables. */
export const appendAsFound = async (orgId, changes) => {
  const size = await logSize(orgId);
  await insert(
    orgId,
    changes.map((change, index) => ({ ...change, seq: size + index }))
  );
};

/**
 * Gives each event a place and an id of its own, and changes nothing else. An event keeps a place that was signed; the others
 * follow in their order. The log's key is dropped for this, and comes back with the other guards.
 */
export const straighten = async (orgId, signed) => {
  const moves = sql`
    WITH placed AS (
      SELECT ctid, seq, at, seq >= 0 AND seq < ${signed} AND row_number() OVER (PARTITION BY seq ORDER BY at, ctid) = 1 AS stays
      FROM audit_events WHERE "orgId" = ${orgId})
    SELECT ctid AS target, seq AS was,
      (SELECT coalesce(max(seq), -1) FROM placed WHERE stays) + row_number() OVER (ORDER BY seq < 0, seq, at, ctid) AS seq
    FROM placed WHERE NOT stays`;
  await rows(sql`ALTER TABLE audit_events DISABLE TRIGGER USER`);
  if ((await rows(sql`SELECT 1 FROM (${moves}) move WHERE seq <> was LIMIT 1`)).length > 0) {
    await rows(sql`ALTER TABLE audit_events DROP CONSTRAINT IF EXISTS audit_events_pkey`);
    await rows(sql`UPDATE audit_events SET seq = move.seq FROM (${moves}) move WHERE ctid = move.target AND move.seq <> move.was`);
  }
  await rows(sql`
    UPDATE audit_events SET id = gen_random_uuid() WHERE ctid IN (
      SELECT ctid FROM (SELECT ctid, row_number() OVER (PARTITION BY id ORDER BY seq) AS use FROM audit_events WHERE "orgId" = ${orgId}) uses WHERE use > 1)`);
  await rows(sql`ALTER TABLE audit_events ENABLE TRIGGER USER`);
};

/** Puts an entry in the place of each lost event, with the hash that was signed there, so that later events keep their `seq`. */
export const fillGaps = async (orgId) => {
  const gaps = await rows(sql`
    SELECT start, seq AS end FROM (SELECT seq, lag(seq, 1, -1::bigint) OVER (ORDER BY seq) + 1 AS start FROM audit_events WHERE "orgId" = ${orgId}) steps
    WHERE start < seq`);
  for (const gap of gaps) {
    for (let start = gap.start; start < gap.end; start += PAGE) {
      const places = Array.from({ length: Math.min(PAGE, gap.end - start) }, (_, index) => start + index);
      const stored = storedHashes(orgId, start, start + places.length);
      await insert(
        orgId,
        places.map((seq) => ({ ...noted('record', 'gap', { leafHash: stored.leaf(seq).toString('base64') }), seq }))
      );
    }
  }
};
