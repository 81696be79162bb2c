import { canRead } from './cases.js';

export const TRAIL_ROLES = ['director'];

/** Whether a member may read an audit event. One about an `incident` is read with that case, and any other only in the whole trail. */
export const canReadAuditEvent = ({ orgId, incident }, member) =>
  orgId === member.orgId && (incident ? canRead(incident, member) : TRAIL_ROLES.includes(member.role));
