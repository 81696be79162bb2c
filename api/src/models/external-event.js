import { DataTypes } from 'sequelize';
import { shownExternalEvent } from '#rules/inbox/payload';
import { Problem } from '#rules/problem';
import { empty, raw, row, rows, sql } from '../db/query.js';
import { externalEventsVisibleTo } from './access.js';
import { defineRecorded } from './define.js';

const { DATE, JSONB, TEXT, UUID } = DataTypes;

const columns = {
  sourceId: UUID,
  sourceName: TEXT,
  externalId: TEXT,
  eventType: TEXT,
  occurredAt: DATE,
  timeNote: TEXT,
  siteName: TEXT,
  siteId: UUID,
  payload: JSONB,
  receivedAt: DATE,
  state: { type: TEXT, changeable: true },
  handledBy: { type: UUID, changeable: true },
  dismissReason: { type: TEXT, changeable: true },
  draftId: { type: UUID, changeable: true },
  incidentId: { type: UUID, changeable: true },
};

export const ExternalEvent = defineRecorded('event', 'external_events', columns);

const LISTED = raw(
  `id, "orgId", "sourceId", "sourceName", "externalId", "eventType", "occurredAt", "timeNote", "siteName", "siteId", "receivedAt",
   state, "handledBy", "dismissReason", "draftId", "incidentId", (SELECT number FROM incidents WHERE id = e."incidentId") AS "incidentNumber"`
);

const PLACE = raw('"receivedAt", "occurredAt", id');

/** Up to `limit` events that the member may read, last received first. `cursor` is the id of the last one read. */
export const listExternalEvents = async (actor, { state, cursor, limit, payloads }) => {
  const visible = sql`external_events e WHERE ${externalEventsVisibleTo(actor)}`;
  const found = await rows(
    sql`SELECT ${LISTED} ${payloads === 'false' ? empty : sql`, payload`} FROM ${visible}
        ${state ? sql`AND state = ${state}` : empty}
        ${cursor ? sql`AND (${PLACE}) < (SELECT ${PLACE} FROM ${visible} AND id = ${cursor})` : empty}
        ORDER BY "receivedAt" DESC, "occurredAt" DESC, id DESC LIMIT ${limit}`
  );
  return found.map(shownExternalEvent);
};

/** An event that the member may read, with the `incidentNumber` of the case that it became, or a 404. */
export const readExternalEvent = async (actor, id) => {
  const found = await row(sql`SELECT ${LISTED}, payload FROM external_events e WHERE id = ${id} AND ${externalEventsVisibleTo(actor)}`);
  if (!found) throw new Problem('not_found');
  return shownExternalEvent(found);
};

// The count is asked for at every change, and a source gone wrong may have sent millions.
const MOST_COUNTED = 1000;

export const countNewExternalEvents = async (actor) => {
  const waiting = sql`SELECT FROM external_events e WHERE ${externalEventsVisibleTo(actor)} AND state = 'new' LIMIT ${MOST_COUNTED}`;
  return (await row(sql`SELECT count(*) FROM (${waiting}) waiting`)).count;
};

/** What `asFiring` asks of the stored events among some ids, by id. */
export const timesOf = async (ids, timePath = '') => {
  const sentTime = sql`left(payload #>> ${timePath.split('.')}::text[], 100)`;
  const stored = await rows(sql`SELECT id, "occurredAt", ${sentTime} AS "sentTime" FROM external_events WHERE id = ANY(${ids}::uuid[])`);
  return new Map(stored.map((event) => [event.id, event]));
};

/** The event that a draft was begun from, unless it has since been returned to the inbox. */
export const eventOfDraft = async (draft) =>
  draft?.sourceEventId ? row(sql`SELECT * FROM external_events WHERE id = ${draft.sourceEventId} AND "draftId" = ${draft.id}`) : undefined;

/** The events that wait in a member's drafts. */
export const eventsHeldBy = (member) => rows(sql`SELECT * FROM external_events WHERE "handledBy" = ${member.id} AND "draftId" IS NOT NULL`);
