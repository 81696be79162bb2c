import { z } from 'zod';
import { id } from '../input.js';
import { invalid, Problem } from '../problem.js';
import { assertReads, permissionsFor } from '../access/cases.js';
import { addStep, assignedTo, begin } from './decision.js';

export const ASSIGNED_MEANWHILE = 'Someone else assigned this case first.';

export const assignmentInput = z.object({
  id: id.optional(),
  assigneeId: id.nullable(),
  from: id.nullish().describe('The assignee whom the caller saw, or null for nobody. If the case has another by now, the answer is 409.'),
});

/** Whether a case's assignee can change. A closed case keeps its own, unless it has none and needs one to leave its status. */
export const isAssignable = ({ incident, workflow }) =>
  !incident.closedAt ||
  (!incident.assigneeId && workflow.transitions.some(({ from, requires }) => from === incident.status && requires?.includes('assignee')));

/** Gives a case to an active member, or with null to nobody. Even the present assignee is recorded, so that a resend is recognized. */
export const decideAssignment = (caseContext, actor, { assigneeId, from }) => {
  const { incident } = caseContext;
  assertReads(incident, actor);
  if (!permissionsFor(caseContext, actor).assign) throw new Problem('refused', 'Only investigators and directors can assign a case.');
  if (!isAssignable(caseContext)) throw new Problem('conflict', 'This case is closed. Reopen it to assign it.', { current: incident });
  if (from !== undefined && ![from, assigneeId].includes(incident.assigneeId)) {
    throw new Problem('conflict', ASSIGNED_MEANWHILE, { current: incident });
  }
  if (assigneeId && !caseContext.isActiveMember(assigneeId)) throw invalid({ assigneeId: 'Choose an active member of your organization.' });
  return addStep(begin(incident), 'assign', assignedTo(incident, assigneeId), { always: ['assigneeId'] });
};
