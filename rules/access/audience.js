// Who is told of something: by an alert, or by a notice that what their device shows has changed.
import { canReadAuditEvent } from './audit.js';
import { canRead } from './cases.js';
import { canReadExternalEvent } from './inbox.js';

/** The entities that every member reads, and that a device keeps whole. */
export const SETTINGS = ['organization', 'member', 'site', 'type', 'workflow'];

/** Whether a member may read an alert. A rule may alert members who cannot open its case: `shownAlert` says what they get. */
export const canReadAlert = (alert, member) => alert.memberId === member.id;

/**
 * Whether a member is told of a change `{ orgId, entity, incident?, formerAssigneeId?, ownerId? }` in their organization. Even a bare notice
 * says that something happened, so it goes only to those who may see what. `ownerId` is the member whose shift, account or e-mail it is about.
 */
export const isToldOf = (change, member) => {
  const { entity, incident, formerAssigneeId, ownerId } = change;
  if (ownerId === member.id || [...SETTINGS, 'dashboard'].includes(entity)) return true;
  // How an e-mail fared is in no trail, and is for its addressee alone.
  if (entity === 'mail') return false;
  if (entity === 'event' && canReadExternalEvent(change, member)) return true;
  const couldReadBefore = Boolean(incident) && canRead({ ...incident, assigneeId: formerAssigneeId }, member);
  return couldReadBefore || canReadAuditEvent(change, member);
};
