// Who reads a case, and who does what to it. api/src/models/access.js says the same in SQL, and a test holds the two equal.
import { Problem } from '../problem.js';
import { CASE_ROLES } from '../vocabulary.js';
import { lateWorkProblem } from './late-work.js';

/** The fields of a case that `canRead` looks at. Alerts and change notices fetch no others. */
export const ACCESS_FIELDS = ['orgId', 'reporterId', 'assigneeId'];

/** Whether a member may open a case: officers those they reported or are assigned, the others all in their organization. */
export const canRead = (incident, actor) =>
  incident.orgId === actor.orgId && (CASE_ROLES.includes(actor.role) || incident.reporterId === actor.id || incident.assigneeId === actor.id);

/** Whether a case is, or ever was, assigned to a member. */
export const wasAssigned = (incident, actor) => incident.orgId === actor.orgId && incident.pastAssigneeIds.includes(actor.id);

/** Whether a member may learn that a case exists, and its number. A past assignee may, since their queued work can still join it. */
export const knowsOf = (incident, actor) => canRead(incident, actor) || wasAssigned(incident, actor);

/** The Problem that keeps a member from adding some work to a case, or undefined. `lateWorkProblem` describes the last two arguments. */
export const addingProblem = (incident, actor, assignments, work) => {
  if (canRead(incident, actor)) return undefined;
  if (!wasAssigned(incident, actor)) return new Problem('not_found');
  const message = lateWorkProblem(assignments, actor.id, work);
  return message && new Problem('refused', message);
};

/** What a member may do to a case, beside its transitions. */
export const permissionsFor = ({ incident }, actor) => {
  const reads = canRead(incident, actor);
  const works = reads && CASE_ROLES.includes(actor.role);
  return {
    assign: works,
    correct: works || (reads && !incident.closedAt),
    lowerSeverity: works,
    assessRisk: works,
    seal: reads && actor.role === 'director',
  };
};

/** Throws unless the member may open the case. A refusal must never carry the case to someone who may not read it. */
export const assertReads = (incident, actor) => {
  if (canRead(incident, actor)) return;
  throw wasAssigned(incident, actor) ? new Problem('refused', 'This case is no longer assigned to you.') : new Problem('not_found');
};

/** Whether a member may void a time entry or an expense. */
export const canVoid = (entry, member) => entry.memberId === member.id || CASE_ROLES.includes(member.role);

/** Whether a member who may read the incident may also open this item. */
export const canOpenMedia = (item, member) => item.uploadState === 'uploaded' && (!item.sealedAt || member.role === 'director');
