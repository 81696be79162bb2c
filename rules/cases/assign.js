import { z } from 'zod';
import { id } from '../input.js';
import { invalid, Problem } from '../problem.js';
import { assertReads, permissionsFor } from './access.js';
import { addStep, assignedTo, begin } from './decision.js';

export const assignmentInput = z.object({ id: id.optional(), assigneeId: id.nullable() });

/** Gives a case to an active member, or with null to nobody. Naming the present assignee is still a step, so that a resend is known. */
export const decideAssignment = (file, actor, { assigneeId }) => {
  const { incident } = file;
  assertReads(incident, actor);
  if (!permissionsFor(file, actor).assign) throw new Problem('refused', 'Only investigators and directors can assign a case.');
  if (assigneeId && !file.isActiveMember(assigneeId)) throw invalid({ assigneeId: 'Choose an active member of your organization.' });
  return addStep(begin(incident), 'assign', assignedTo(incident, assigneeId), { always: ['assigneeId'] });
};
