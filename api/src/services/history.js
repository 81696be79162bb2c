// Gathers what rules/history needs to put events into words, as things stood at each event.
import { describeEvent } from '#rules/history/describe';
import { describeAnyEvent } from '#rules/history/generic';
import { logError } from '../errors.js';
import { rows, sql } from '../db/query.js';
import { definitionVersion } from './definitions.js';

const distinct = (values) => [...new Set(values.filter(Boolean))];

/** What gives names to an organization's ids: its `members`, `sites`, `types` and `workflows`, and the members' `renames` in order. */
export const directoryOf = async (orgId) => ({
  members: await rows(sql`SELECT id, "displayName" FROM members WHERE "orgId" = ${orgId}`),
  sites: await rows(sql`SELECT id, name, "timeZone" FROM sites WHERE "orgId" = ${orgId} ORDER BY "createdAt", id`),
  types: await rows(sql`SELECT id, name, fields FROM types WHERE "orgId" = ${orgId}`),
  workflows: await rows(sql`SELECT id, name FROM workflows WHERE "orgId" = ${orgId}`),
  renames: await rows(
    sql`SELECT seq, "entityId" AS id, before ->> 'displayName' AS name FROM audit_events
        WHERE "orgId" = ${orgId} AND entity = 'member' AND before ->> 'displayName' IS NOT NULL ORDER BY seq`
  ),
});

const membersAt = ({ members, renames }, seq) => {
  const names = new Map(renames.flatMap((rename) => (rename.seq > seq ? [[rename.id, rename.name]] : [])).reverse());
  const renamed = ({ id, displayName }) => names.has(id) && names.get(id) !== displayName;
  return members.map((member) => (renamed(member) ? { ...member, formerName: names.get(member.id) } : member));
};

// An update holds only what changed, so the rest of its row comes from the events before it. A publish holds everything.
const subjectsOf = async (orgId, events) => {
  const updates = events.filter(({ entity, action, before }) => before && (entity === 'incident' ? action === 'move' : action !== 'publish'));
  const history = await rows(
    sql`SELECT seq, entity, "entityId", after FROM audit_events
        WHERE "entityId" = ANY(${distinct(updates.map(({ entityId }) => entityId))}::uuid[]) AND "orgId" = ${orgId} ORDER BY seq`
  );
  const [states, subjects] = [new Map(), new Map()];
  for (const { seq, entity, entityId, after } of history) {
    const key = `${entity} ${entityId}`;
    subjects.set(seq, states.set(key, { ...states.get(key), ...after }).get(key));
  }
  return subjects;
};

const casesOf = async (orgId, events) => {
  const ids = distinct(events.map(({ incidentId }) => incidentId));
  const found = await rows(
    sql`SELECT id, number, "typeId", "typeVersion", "siteId" FROM incidents WHERE id = ANY(${ids}::uuid[]) AND "orgId" = ${orgId}`
  );
  for (const incident of found) incident.type = await definitionVersion('type', orgId, incident.typeId, incident.typeVersion);
  return new Map(found.map((incident) => [incident.id, incident]));
};

// A row forged in the database can have any shape, and must not keep the rest of the trail from being read.
const wordsOf = (event, context) => {
  try {
    return describeEvent(event, context);
  } catch (error) {
    logError(`describing event ${event.seq}`, error);
    return { ...describeAnyEvent(event, context), who: 'Unknown', device: null, clocks: [] };
  }
};

/**
 * The events, each with its `words`. Times are in the zone of the event's case or site, or else of the organization's first site.
 * A caller who has the events' cases already gives them as `known`, by id, each with its `type`.
 */
export const withWords = async (orgId, events, known) => {
  const directory = await directoryOf(orgId);
  const subjects = await subjectsOf(orgId, events);
  const cases = known ?? (await casesOf(orgId, events));
  return events.map((event) => {
    const incident = cases.get(event.incidentId);
    const subject = subjects.get(event.seq) ?? event.after;
    const siteId = incident?.siteId ?? subject?.siteId ?? event.entityId;
    const zone = (directory.sites.find(({ id }) => id === siteId) ?? directory.sites[0]).timeZone;
    const context = { ...directory, members: membersAt(directory, event.seq), subject, zone, type: incident?.type };
    return { ...event, words: { ...wordsOf(event, context), zone, caseNumber: incident?.number ?? null } };
  });
};
