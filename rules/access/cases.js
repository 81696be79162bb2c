import { Problem } from '../problem.js';
import { CASE_ROLES } from '../vocabulary.js';
import { lateWorkProblem } from './late-work.js';

/** Whether a member may open a case: officers those they reported or are assigned, the others all in their organization. */
export const canRead = (incident, actor) =>
  incident.orgId === actor.orgId && (CASE_ROLES.includes(actor.role) || incident.reporterId === actor.id || incident.assigneeId === actor.id);

/** Whether a case is, or ever was, assigned to a member. */
export const wasAssigned = (incident, actor) => incident.orgId === actor.orgId && incident.pastAssigneeIds.includes(actor.id);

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
