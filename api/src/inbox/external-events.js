// An event is `new`, `dismissed` or `converted`. A converted one names first its draft and then its incident. Every step off a draft
// clears `draftId`, and the log applies a change only to the row that it read, so of two racing steps one is decided again.
import { asFiring } from '#rules/inbox/delivery';
import { timesOf } from '../models/external-event.js';
import { created, updated } from '../record/changes.js';
import { record } from '../record/write.js';
import { keyedHash } from '../secrets.js';

/** A UUID that always comes out the same for a purpose and a text. */
export const derivedId = (purpose, text) =>
  Buffer.from(keyedHash(purpose, text), 'base64url')
    .toString('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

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

/** The change that puts an event back in the inbox. */
export const returned = (externalEvent, reason) =>
  updated('event', externalEvent, { state: 'new', handledBy: null, dismissReason: null, draftId: null }, { action: 'return', reason });

/** The change that ties an event for good to the incident that its draft has become. */
export const filed = (externalEvent) =>
  updated('event', externalEvent, { draftId: null, incidentId: externalEvent.draftId }, { action: 'file', incidentId: externalEvent.draftId });
