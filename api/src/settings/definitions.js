// Types and workflows. A publish logs the whole definition, so any version is one event away.
import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { typeInput } from '#rules/forms/definition';
import { parse } from '#rules/input';
import { STARTER_TYPES, STARTER_WORKFLOW } from '#rules/starters/index';
import { workflowInput } from '#rules/workflows/definition';
import { removedFrom } from '#rules/workflows/questions';
import { newestPublish, publishOfVersion } from '../models/publishes.js';
import { Type } from '../models/type.js';
import { trustedEvent } from '../record/as-logged.js';
import { created } from '../record/changes.js';

// A version never changes, and the engine compiles a form once for as long as it is handed the same object.
const versions = new LRUCache({ maxSize: 8_000_000, sizeCalculation: (definition) => JSON.stringify(definition).length });

/** One version of a 'type' or 'workflow', or undefined. One whose event was edited is refused, or it would be obeyed and remembered. */
export const definitionVersion = async (entity, orgId, id, version) => {
  const key = `${entity} ${orgId} ${id} ${version}`;
  if (!versions.has(key)) {
    const auditEvent = await trustedEvent(publishOfVersion(entity, orgId, id, version));
    if (auditEvent) versions.set(key, { ...auditEvent.after, id, orgId });
  }
  return versions.get(key);
};

const newestDefinition = async (entity, orgId, id) => (await trustedEvent(newestPublish(entity, orgId, id)))?.after;

const newest = new LRUCache({ max: 10_000 });

/**
 * The `typeVersion`, `workflowId` and `workflowVersion` that a new report of a type gets, or undefined. They come from the log, since a
 * row's could be forged, and are remembered until the organization's `lastPublish` is another event.
 */
export const newestVersions = async (orgId, typeId, lastPublish) => {
  const key = `${orgId} ${typeId} ${lastPublish}`;
  if (!newest.has(key)) {
    const type = await newestDefinition('type', orgId, typeId);
    const workflow = type && (await newestDefinition('workflow', orgId, type.workflowId));
    if (workflow) newest.set(key, { typeVersion: type.version, workflowId: type.workflowId, workflowVersion: workflow.version });
  }
  return newest.get(key);
};

/** The questions that earlier versions of an organization's types asked and the newest do not, each `{ typeId, field }`. */
export const removedQuestionsOf = async (orgId) => {
  const removed = [];
  for (const type of await Type.findAll({ where: { orgId }, order: ['id'] })) {
    const older = [];
    for (let version = 1; version < type.version; version++) older.push(await definitionVersion('type', orgId, type.id, version));
    removed.push(...removedFrom(older, type));
  }
  return removed;
};

/** The change that stores a definition's first version. */
export const firstVersion = (entity, id, orgId, definition) => created(entity, { ...definition, id, orgId, version: 1 }, { action: 'publish' });

/** The change that replaces a stored definition with its next version. */
export const nextVersion = (entity, { id, orgId: _orgId, ...before }, definition) => ({
  entity,
  entityId: id,
  action: 'publish',
  before,
  after: { ...definition, version: before.version + 1 },
});

/** The workflow and types that let a new organization file at once. */
export const starterChanges = (orgId) => {
  const workflowId = randomUUID();
  return [
    firstVersion('workflow', workflowId, orgId, parse(workflowInput, STARTER_WORKFLOW)),
    ...STARTER_TYPES.map((type) => firstVersion('type', randomUUID(), orgId, parse(typeInput, { ...type, workflowId }))),
  ];
};
