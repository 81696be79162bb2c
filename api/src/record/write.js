// The one write path. Recorded tables refuse any change that does not arrive as an event.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Problem } from '#rules/problem';
import { inTransaction, row, rows, sql } from '../db/query.js';
import { codeOf } from '../errors.js';
import { keyedHash } from '../services/secrets.js';
import { appendEvents } from './append.js';
import { canonical } from './canonical.js';
import { tagOf } from './event.js';

const STALE = '40001';
const DUPLICATE = '23505';

/** Emits 'appended' with an organization's id, after this process has committed events to its log. */
export const recordNews = new EventEmitter();

/** The AuditEvents of an actor's changes, as yet without `seq`. The first takes `id`. */
export const eventsOf = (actor, changes, at, id = randomUUID()) =>
  changes.map(({ entity, entityId, incidentId = null, action, before, after, reason = null }, index) => ({
    id: index === 0 ? id : randomUUID(),
    orgId: actor.orgId,
    actorId: actor.id ?? null,
    device: actor.device ?? null,
    entity,
    entityId,
    incidentId,
    action,
    before,
    after,
    reason,
    at,
  }));

const append = async (actor, changes, id, fingerprint) => {
  const events = eventsOf(actor, changes, new Date().toISOString(), id);
  const stored = events.map((event, index) => ({ ...event, tag: tagOf(event), fingerprint: index === 0 ? fingerprint : null }));
  const assigned = await appendEvents(actor.orgId, stored);
  return events.map((event, index) => {
    const { seq, number } = assigned[index];
    return { ...event, seq, after: number ? { ...event.after, number } : event.after };
  });
};

const attempt = async (actor, decide, id, fingerprint) => {
  const decision = await decide();
  const { changes, alongside } = Array.isArray(decision) ? { changes: decision } : decision;
  const apply = async () => {
    const events = changes.some(Boolean) ? await append(actor, changes.filter(Boolean), id, fingerprint) : [];
    await alongside?.(events);
    return events;
  };
  return alongside ? inTransaction(apply) : apply();
};

const underLock = (orgId, action) =>
  inTransaction(async () => {
    await rows(sql`SELECT lock_record(${orgId})`);
    return action();
  });

/**
 * Applies the changes that `decide` returns and appends an AuditEvent for each, all or none. Do not call it inside a transaction.
 *
 * `actor` is `{ orgId, id?, device? }`; the server itself has no id. `decide` reads what it needs and returns a list of changes
 * (nulls are skipped), or `{ changes, alongside }` to write unrecorded tables in the same transaction. If a row moved after it was
 * read, `decide` runs again with the organization locked. `locked` does so from the start, for rules that span several rows.
 *
 * The first event takes `id`. If that id is in the log from this actor with this `content`, the answer is `{ resent: true }`,
 * whatever `decide` would say now; with other content it is a 409. `conflicts` maps unique constraints to their Problems.
 */
export const record = async (actor, decide, { id = randomUUID(), content = null, locked = false, conflicts = {} } = {}) => {
  const fingerprint = keyedHash('write', canonical([actor.id, content]));
  const run = () => attempt(actor, decide, id, fingerprint);
  try {
    const events = await (locked ? underLock(actor.orgId, run) : run());
    if (events.length > 0) {
      recordNews.emit('appended', actor.orgId);
      return { resent: false, events };
    }
    return (await resendOf(id, fingerprint)) ?? { resent: false, events };
  } catch (error) {
    if (codeOf(error) === STALE && !locked) return record(actor, decide, { id, content, locked: true, conflicts });
    if (!(error instanceof Problem) && ![STALE, DUPLICATE].includes(codeOf(error))) throw error;
    const resend = await resendOf(id, fingerprint);
    if (resend) return resend;
    throw error instanceof Problem ? error : (conflicts[(error.parent ?? error).constraint] ?? new Problem('conflict'));
  }
};

// Asked only once a write has failed or changed nothing, so that a first sending stays one statement.
const resendOf = async (id, fingerprint) => {
  const earlier = await row(sql`SELECT fingerprint FROM audit_events WHERE id = ${id}`);
  if (!earlier) return null;
  if (earlier.fingerprint !== fingerprint) throw new Problem('conflict', 'This id was already used for something else.');
  return { resent: true, events: [] };
};
