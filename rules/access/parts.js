// Which parts of a case a member gets, in each form that it takes.
import { withoutSendersSecrets } from '../inbox/payload.js';
import { canRead } from './cases.js';

/**
 * A `view` of a case, present or past, judged by the `incident` as it stands. One who may no longer read it, such as a past assignee
 * who resends a write, gets only its number.
 */
export const shownCase = (view, incident, member) => (canRead(incident, member) ? view : { id: incident.id, number: incident.number });

/** An alert holds its case's number, severity and site and no more, so it is shown whole even to a member who cannot open the case. */
export const shownAlert = (alert, incident, member) => ({ ...alert, canOpen: canRead(incident, member) });

/** An audit event as it is shown to a member who may read it. */
export const shownAuditEvent = (auditEvent, _member) => withoutSendersSecrets(auditEvent);
