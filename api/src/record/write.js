// The one write path. Recorded tables refuse any change that does not arrive as an event.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import canonical from 'safe-stable-stringify';
import { Problem } from '#rules/problem';
import { inParts } from '#rules/record/fold';
import { ROLES } from '#rules/vocabulary';
import { inTransaction, row, rows, sql } from '../db/query.js';
import { tableOfEntity } from '../db/tables.js';
import { codeOf } from '../errors.js';
import { Member } from '../models/member.js';
import { keyedHash } from '../secrets.js';
import { appendEvents } from './append.js';
import { assertAsLogged, faultAmong } from './as-logged.js';
import { tagOf } from './event.js';

const STALE = '40001';
const DUPLICATE = '23505';

/** Emits 'appended' with an organization's id, after this process has committed events to its log. */
export const recordNews = new EventEmitter();

// A new row is logged whole, and a change by the parts that it changes.
const asLogged = (change) => {
  const table = tableOfEntity(change.entity);
  if (!table) return change;
  const unknown = Object.keys(change.after).find((key) => change.after[key] !== undefined && !table.columns.includes(key));
  if (unknown) throw new Error(`The model of ${table.name} has no column ${unknown}.`);
  return change.before ? inParts(change, table.loggedInParts) : { before: null, after: { ...table.defaults, ...change.after } };
};

/** The AuditEvents of an actor's changes, as yet without `seq`. The first takes `id`. */
export const eventsOf = (actor, changes, at, id = randomUUID()) =>
  changes.map((change, index) => {
    const { entity, entityId, incidentId = null, action, reason = null } = change;
    const { before, after } = asLogged(change);
    const by = { orgId: actor.orgId, actorId: actor.id ?? null, device: actor.device ?? null };
    return { id: index === 0 ? id : randomUUID(), ...by, entity, entityId, incidentId, action, before, after, reason, at };
  });

const append = async (actor, changes, { id, fingerprint, locked }) => {
  const events = eventsOf(actor, changes, new Date().toISOString(), id);
  const isFirstOfItsCase = (event, index) => events.findIndex(({ incidentId }) => incidentId === event.incidentId) === index;
  // The database takes a `seq` as the last event that the decision saw, and looks at those since.
  const stored = events.map((event, index) => ({
    ...event,
    seq: !locked && isFirstOfItsCase(event, index) ? actor.seenSeq : null,
    tag: tagOf(event),
    fingerprint: index === 0 ? fingerprint : null,
  }));
  const assigned = await appendEvents(actor.orgId, stored);
  return events.map((event, index) => {
    const { seq, number } = assigned[index];
    return { ...event, seq, after: number ? { ...event.after, number } : event.after };
  });
};

// A signed-in member was let in before the write had its turn.
const assertStillAllowed = async ({ id, role, seenSeq }) => {
  if (seenSeq === undefined) return;
  const member = await Member.findByPk(id);
  if (!member.active || ROLES.indexOf(member.role) < ROLES.indexOf(role))
    throw new Problem('refused', `You are no longer ${role === 'director' ? 'a' : 'an'} ${role}.`);
};

const attempt = async (actor, decide, options) => {
  if (options.locked) await assertStillAllowed(actor);
  const decision = await decide();
  const { changes: listed, alongside } = Array.isArray(decision) ? { changes: decision } : decision;
  const changes = listed.filter(Boolean);
  if (options.locked) await assertAsLogged(actor.orgId, changes);
  else if (await faultAmong(actor.orgId, changes)) throw Object.assign(new Error('A row is not as it was read.'), { code: STALE });
  const apply = async () => {
    const events = changes.length > 0 ? await append(actor, changes, options) : [];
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
 * `actor` is `{ orgId, id?, device?, seenSeq? }`; the server itself has no id. `decide` reads what it needs and returns a list of
 * changes (nulls are skipped), or `{ changes, alongside }` to write unrecorded tables in the same transaction. If an event after
 * `seenSeq` touched the same row, the same case or an entity that governs, `decide` runs again with the organization locked. `locked`
 * does so from the start, for rules that span other rows. A change to a row that is not as the log has it is refused.
 *
 * The first event takes `id`. If that id is in the log from this actor with this `content`, the answer is `{ resent: true }`,
 * whatever `decide` would say now; with other content it is a 409. `conflicts` maps unique constraints to their Problems.
 */
export const record = async (actor, decide, { id = randomUUID(), content = null, locked = actor.seenSeq === undefined, conflicts = {} } = {}) => {
  const fingerprint = keyedHash('write', canonical([actor.id, content]));
  const run = () => attempt(actor, decide, { id, fingerprint, locked });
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
