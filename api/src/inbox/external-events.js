// An event is `new`, `dismissed` or `converted`. A converted one names first its draft and then its incident. Every step off a draft
// clears `draftId`, and the log applies a change only to the row that it read, so of two racing steps one is decided again.
import { asFiring } from '#rules/inbox/delivery';
import { shownExternalEvent } from '#rules/inbox/payload';
import { Problem } from '#rules/problem';
import { row, rows, sql } from '../db/query.js';
import { created, updated } from '../record/changes.js';
import { record } from '../record/write.js';
import { keyedHash } from '../secrets.js';

/** A UUID that always comes out the same for a purpose and a text. */
export const derivedId = (purpose, text) =>
  Buffer.from(keyedHash(purpose, text), 'base64url')
    .toString('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

// What `asFiring` asks of the stored events among some ids, by id.
const timesOf = async (ids, timePath = '') => {
  const sentTime = sql`left(payload #>> ${timePath.split('.')}::text[], 100)`;
  const stored = await rows(sql`SELECT id, "occurredAt", ${sentTime} AS "sentTime" FROM external_events WHERE id = ANY(${ids}::uuid[])`);
  return new Map(stored.map((event) => [event.id, event]));
};

/** Stores those of a delivery's events that are new: `{ ids, stored, duplicates }`. */
export const receiveEvents = async ({ id: sourceId, name: sourceName, orgId, mapping }, found, now) => {
  const unhandled = { receivedAt: now, state: 'new', handledBy: null, dismissReason: null, draftId: null, incidentId: null };
  const idOf = ({ identity }) => derivedId('external event', `${sourceId} ${identity}`);
  const possibleIds = found.flatMap((one) => (one.recurrence ? [idOf(one), idOf(one.recurrence)] : [idOf(one)]));
  const ids = [];
  const decide = async () => {
    const known = await timesOf(possibleIds, mapping.occurredAt);
    return found.map((one, index) => {
      const firing = asFiring(one, known.get(idOf(one)));
      const id = idOf(firing);
      ids[index] = id;
      if (known.has(id)) return null;
      known.set(id, firing.event);
      return created('event', { id, orgId, sourceId, sourceName, ...firing.event, ...unhandled }, { action: 'receive' });
    });
  };
  const { events } = await record({ orgId }, decide, { locked: true });
  return { ids, stored: events.length, duplicates: ids.length - events.length };
};

/** An event, with the `incidentNumber` of the incident that it became, or a 404. */
export const readEvent = async ({ orgId }, id) => {
  const event = await row(
    sql`SELECT e.*, i.number AS "incidentNumber" FROM external_events e LEFT JOIN incidents i ON i.id = e."incidentId"
        WHERE e.id = ${id} AND e."orgId" = ${orgId}`
  );
  if (!event) throw new Problem('not_found');
  return shownExternalEvent(event);
};

/** The change that puts an event back in the inbox. */
export const returned = (event, reason) =>
  updated('event', event, { state: 'new', handledBy: null, dismissReason: null, draftId: null }, { action: 'return', reason });

/** The event that a draft was begun from, unless it has since been returned to the inbox. */
export const eventOfDraft = async (draft) =>
  draft?.sourceEventId ? row(sql`SELECT * FROM external_events WHERE id = ${draft.sourceEventId} AND "draftId" = ${draft.id}`) : undefined;

/** The change that ties an event for good to the incident that its draft has become. */
export const filed = (event) => updated('event', event, { draftId: null, incidentId: event.draftId }, { action: 'file', incidentId: event.draftId });

/** Cuts drafts loose from the events that were returned. What was typed in them stays their author's. */
export const untieDrafts = (events) =>
  rows(sql`UPDATE drafts SET "sourceEventId" = NULL WHERE id = ANY(${events.map(({ draftId }) => draftId)}::uuid[])`);

/** The events that wait in a member's drafts. */
export const eventsHeldBy = (member) => rows(sql`SELECT * FROM external_events WHERE "handledBy" = ${member.id} AND "draftId" IS NOT NULL`);
