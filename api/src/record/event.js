import canonicalize from 'canonicalize';
import { raw } from '../db/query.js';
import { keyedHash } from '../services/secrets.js';

const FIELDS = ['id', 'orgId', 'seq', 'entity', 'entityId', 'incidentId', 'actorId', 'action', 'before', 'after', 'reason', 'device', 'at'];

/** The columns of audit_events that make an AuditEvent, and so a leaf. */
export const EVENT_COLUMNS = raw(FIELDS.map((field) => `"${field}"`).join(', '));

/** The keyed tag that shows an event to be the server's own. It leaves out what the database assigns: `seq`, and a new incident's number. */
export const tagOf = ({ id, orgId, entity, entityId, incidentId, actorId, action, before, after, reason, device, at }) => {
  const content = entity === 'incident' && before === null ? { ...after, number: undefined } : after;
  return keyedHash('event', canonicalize([id, orgId, entity, entityId, incidentId, actorId, action, before, content, reason, device, at]));
};
