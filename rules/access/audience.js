// Who is told that something changed. Even the bare news says that it did, so it goes only to those who may see the change itself.
import { canRead } from './cases.js';
import { CASE_ROLES } from '../vocabulary.js';

/** The entities that every member reads, and that a device keeps whole. */
export const SETTINGS = ['organization', 'member', 'site', 'type', 'workflow'];

const readsOrDid = ({ incident, formerAssigneeId }, member) =>
  canRead(incident, member) || canRead({ ...incident, assigneeId: formerAssigneeId }, member);

/**
 * Whether a member may see a change `{ entity, incident?, formerAssigneeId?, ownerId? }` in their organization. `ownerId` is the member
 * whose shift or account it is about. An entity that is not named here is for directors alone, who read the whole audit trail.
 * How an e-mail fared is in no trail, and is for its addressee alone.
 */
export const maySee = (change, member) =>
  (member.role === 'director' && change.entity !== 'mail') ||
  member.id === change.ownerId ||
  [...SETTINGS, 'dashboard'].includes(change.entity) ||
  (change.entity === 'event' && CASE_ROLES.includes(member.role)) ||
  (Boolean(change.incident) && readsOrDid(change, member));
