import { CASE_ROLES } from '../vocabulary.js';
import { canRead } from './cases.js';

export const INBOX_ROLES = CASE_ROLES;

/** Whether a member may read an inbox item. One that has become an `incident` is read only with that case. */
export const canReadExternalEvent = ({ orgId, incident }, member) =>
  orgId === member.orgId && INBOX_ROLES.includes(member.role) && (!incident || canRead(incident, member));

/** Whether a member may put an event back in the inbox: a dismissed one, or one still in a draft if it is theirs or they direct. */
export const canReturn = (externalEvent, member) =>
  externalEvent.state === 'dismissed' || (Boolean(externalEvent.draftId) && (externalEvent.handledBy === member.id || member.role === 'director'));
