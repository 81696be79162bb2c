import { hash } from 'node:crypto';
import canonical from 'safe-stable-stringify';
import { raw } from '../db/query.js';
import { EVENT_COLUMNS, FIELDS } from '../models/audit-event-pages.js';
import { keyedHash } from '../secrets.js';

/** An AuditEvent's columns, with those that only the server keeps. */
export const STORED_COLUMNS = raw(`${EVENT_COLUMNS.text}, tag, fingerprint`);

/** An event's leaf: its fields as RFC 8785 JSON. The tree hashes this text's UTF-8 bytes. */
export const leafOf = (event) => {
  const fields = {};
  for (const field of FIELDS) fields[field] = event[field];
  return canonical(fields);
};

/** The RFC 9162 hash of a leaf's text. */
export const hashOfLeaf = (leaf) => hash('sha256', `\0${leaf}`, 'buffer');

/** Whether an event stores a new incident, and so carries the number that the database gave it. */
export const opensIncident = ({ entity, before }) => entity === 'incident' && before === null;

/** The keyed tag that shows an event to be the server's own. It leaves out what the database assigns: `seq`, and a new incident's number. */
export const tagOf = ({ id, orgId, entity, entityId, incidentId, actorId, action, before, after, reason, device, at }) => {
  const content = opensIncident({ entity, before }) ? { ...after, number: undefined } : after;
  return keyedHash('event', canonical([id, orgId, entity, entityId, incidentId, actorId, action, before, content, reason, device, at]));
};
