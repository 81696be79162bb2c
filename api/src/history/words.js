// Gathers what rules/history needs to put events into words, as things stood at each event.
import { describeEvent } from '#rules/history/describe';
import { describeAnyEvent } from '#rules/history/generic';
import { Problem } from '#rules/problem';
import { applyEvent, hasParts, inWhole } from '#rules/record/fold';
import { logError } from '../errors.js';
import { renamesIn, stepsOfRow, transitionsAt } from '../models/audit-event.js';
import { findCaseLabels } from '../models/incident.js';
import { Member } from '../models/member.js';
import { Site } from '../models/site.js';
import { Type } from '../models/type.js';
import { Workflow } from '../models/workflow.js';
import { definitionVersion, removedQuestionsOf } from '../settings/definitions.js';

const distinct = (values) => [...new Set(values.filter(Boolean))];

/** What gives names to an organization's ids: its `members`, `sites`, `types` and `workflows`, and the members' `renames` in order. */
const directoryOf = async (orgId) => ({
  members: await Member.findAll({ where: { orgId }, attributes: ['id', 'displayName'] }),
  sites: await Site.findAll({ where: { orgId }, attributes: ['id', 'name', 'timeZone'], order: ['createdAt', 'id'] }),
  types: await Type.findAll({ where: { orgId }, attributes: ['id', 'name', 'fields'] }),
  workflows: await Workflow.findAll({ where: { orgId }, attributes: ['id', 'name'] }),
  renames: await renamesIn(orgId),
});

const membersAt = ({ members, renames }, seq) => {
  const names = new Map(renames.flatMap((rename) => (rename.seq > seq ? [[rename.id, rename.name]] : [])).reverse());
  const renamed = ({ id, displayName }) => names.has(id) && names.get(id) !== displayName;
  return members.map((member) => (renamed(member) ? { ...member, formerName: names.get(member.id) } : member));
};

// An update holds only what changed, so the rest of its row comes from the events before it. A publish holds everything.
const needsItsRow = (event) =>
  event.before && (event.entity === 'incident' ? event.action === 'move' || hasParts(event) : event.action !== 'publish');

// Yields each event with whole fields, and the row as it left it. Only one row is held at a time.
async function* withRows(orgId, events) {
  for (const event of events.filter((one) => !needsItsRow(one))) yield [event, event.after];
  const updates = events.filter(needsItsRow);
  for (const id of distinct(updates.map(({ entityId }) => entityId))) {
    const wanted = new Map(updates.filter(({ entityId }) => entityId === id).map((event) => [event.seq, event]));
    const folded = new Map();
    for await (const step of stepsOfRow(orgId, id, Math.max(...wanted.keys()))) {
      const was = folded.get(step.entity);
      const is = applyEvent(was, step);
      folded.set(step.entity, is);
      if (wanted.has(step.seq)) yield [inWhole(wanted.get(step.seq), was, is), is];
    }
  }
}

// The trail is needed most when something was forged, so it is read without a form that is refused.
const withoutForm = (error) => {
  if (!(error instanceof Problem)) throw error;
};

const casesOf = async (actor, events) => {
  const found = await findCaseLabels(actor, distinct(events.map(({ incidentId }) => incidentId)));
  for (const incident of found)
    incident.type = await definitionVersion('type', actor.orgId, incident.typeId, incident.typeVersion).catch(withoutForm);
  return new Map(found.map((incident) => [incident.id, incident]));
};

// A move's note is also stored as a note, and as the reason of any correction made on the way. All three share the write's time.
const movesWithNotes = async (events) => {
  const companions = events.filter(({ entity, action }) => entity === 'note' || action === 'correct');
  const moves = await transitionsAt(distinct(companions.map(({ incidentId }) => incidentId)), distinct(companions.map(({ at }) => at)));
  const keyOf = ({ incidentId, actorId, at, reason, after }) => JSON.stringify([incidentId, actorId, at, reason ?? after?.text]);
  const statuses = new Map(moves.map((move) => [keyOf(move), move.status]));
  return new Map(companions.map((event) => [event.seq, statuses.get(keyOf(event))]));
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
 * A caller who has them already gives the `directory`, and the events' `cases` by id, each with its `type`.
 */
export const withWords = async (actor, events, known = {}) => {
  const { orgId } = actor;
  const directory = known.directory ?? (await directoryOf(orgId));
  const cases = known.cases ?? (await casesOf(actor, events));
  const movedTo = await movesWithNotes(events);
  const removed = events.some(({ entity }) => entity === 'workflow') ? await removedQuestionsOf(orgId) : [];
  const words = new Map();
  for await (const [event, subject] of withRows(orgId, events)) {
    const incident = cases.get(event.incidentId);
    const siteId = incident?.siteId ?? subject?.siteId ?? event.entityId;
    const zone = (directory.sites.find(({ id }) => id === siteId) ?? directory.sites[0]).timeZone;
    const context = {
      ...directory,
      removed,
      members: membersAt(directory, event.seq),
      subject,
      zone,
      type: incident?.type,
      movedTo: movedTo.get(event.seq),
    };
    words.set(event.seq, { ...wordsOf(event, context), zone, caseNumber: incident?.number ?? null });
  }
  return events.map((event) => ({ ...event, words: words.get(event.seq) }));
};
