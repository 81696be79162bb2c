import { Problem } from '../problem.js';
import { CASE_ROLES } from '../vocabulary.js';

/** Whether a member may open a case: officers those they reported or are assigned, the others all in their organization. */
export const canRead = (incident, actor) =>
  incident.orgId === actor.orgId && (CASE_ROLES.includes(actor.role) || incident.reporterId === actor.id || incident.assigneeId === actor.id);

/** Whether a member may add notes, media, time and expenses. A past assignee may, so that work queued offline still arrives. */
export const canAddTo = (incident, actor) =>
  canRead(incident, actor) || (incident.orgId === actor.orgId && incident.pastAssigneeIds.includes(actor.id));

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
  throw canAddTo(incident, actor) ? new Problem('refused', 'This case is no longer assigned to you.') : new Problem('not_found');
};
