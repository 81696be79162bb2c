// A change is `{ entity, entityId, action, before, after, incidentId?, reason? }`, and becomes one AuditEvent.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

const incidentOf = (entity, stored) => (entity === 'incident' ? stored.id : stored.incidentId);

/** The change that stores a new row. Give every column, `id` and `orgId` included. */
export const created = (entity, stored, details) => ({
  entity,
  entityId: stored.id,
  incidentId: incidentOf(entity, stored),
  action: 'create',
  before: null,
  after: stored,
  ...details,
});

/** The change that sets some columns of a stored row, or null if they hold those values already. */
export const updated = (entity, stored, wanted, details) => {
  const keys = Object.keys(wanted).filter((key) => wanted[key] !== undefined && !isDeepStrictEqual(wanted[key], stored[key]));
  if (keys.length === 0) return null;
  const pick = (source) => Object.fromEntries(keys.map((key) => [key, source[key]]));
  return {
    entity,
    entityId: stored.id,
    incidentId: incidentOf(entity, stored),
    action: 'update',
    before: pick(stored),
    after: pick(wanted),
    ...details,
  };
};

/** Something that happened and changes no row, such as an export. Its entity must be one that has no table. */
export const noted = (entity, action, facts, details) => ({ entity, entityId: randomUUID(), action, before: null, after: facts, ...details });
