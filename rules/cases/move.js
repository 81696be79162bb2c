import { own, quote } from '../forms/values.js';
import { invalid, Problem } from '../problem.js';
import { HOUR, toIso } from '../time/clock.js';
import { closedStatusesOf, findStatus } from '../workflows/definition.js';
import { assertReads } from '../access/cases.js';
import { addStep, begin } from './decision.js';
import { enterStatus } from './due.js';

// Moving a case must not wipe out the time that it has already waited.
const restingSince = ({ incident, workflow }, now) => {
  const hours = own(workflow.dueHours, incident.status);
  return hours && incident.dueAt ? toIso(new Date(incident.dueAt).getTime() - Math.round(hours * HOUR)) : now;
};

/** Moves an open case to a newer workflow. `statusMap` gives each old status its new one; a status that kept its name needs no entry. */
export const decideMove = (caseContext, actor, { workflow, statusMap }, now) => {
  const { incident } = caseContext;
  assertReads(incident, actor);
  if (actor.role !== 'director') throw new Problem('refused', 'Only directors can move a case to another workflow.');
  if (incident.closedAt) throw new Problem('conflict', 'A closed case keeps its workflow.', { current: incident });
  if (workflow.id === incident.workflowId && workflow.version <= incident.workflowVersion) {
    throw new Problem('conflict', 'This case already follows that version of the workflow, or a newer one.', { current: incident });
  }

  const path = `statusMap.${incident.status}`;
  const status = findStatus(workflow, own(statusMap, incident.status) ?? incident.status);
  if (!status) throw invalid({ [path]: `Choose the new status for cases in ${quote(incident.status)}.` });
  if (closedStatusesOf(workflow).includes(status))
    throw invalid({ [path]: `${quote(status)} would close these cases without the workflow's checks. Choose an open status.` });

  const changes = { workflowId: workflow.id, workflowVersion: workflow.version, ...enterStatus(workflow, status, restingSince(caseContext, now)) };
  return addStep(begin(incident), 'move', changes, { always: ['status', 'workflowVersion'] });
};
