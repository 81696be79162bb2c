// Who may add notes, files, time and expenses to a case, or link an activity to it.
import { addingProblem, canRead, knowsOf } from '#rules/access/cases';
import { invalid, Problem } from '#rules/problem';
import { assignmentsOf } from '../models/audit-event.js';
import { storedIncident } from '../models/incident.js';

/** An incident that the member may open or was once assigned, or a 404. Nothing of it may be shown to them on that ground alone. */
export const knownIncident = async (actor, id) => {
  const incident = await storedIncident(actor, id);
  if (!incident || !knowsOf(incident, actor)) throw new Problem('not_found');
  return incident;
};

/** An incident that the member may add this request's work to, or a 403 or 404. Time gives its `startedAt`. */
export const incidentToAddTo = async (actor, id, { startedAt } = {}) => {
  const incident = await knownIncident(actor, id);
  const assignments = canRead(incident, actor) ? [] : await assignmentsOf(id);
  const problem = addingProblem(incident, actor, assignments, { madeAt: actor.device?.madeAt, startedAt, now: new Date().toISOString() });
  if (problem) throw problem;
  return incident;
};

/** Throws a 422 on `incidentId` unless the member may link an activity to that case. */
export const assertMayLink = (actor, id) =>
  incidentToAddTo(actor, id).catch((problem) => {
    if (!(problem instanceof Problem)) throw problem;
    throw invalid({ incidentId: problem.code === 'refused' ? problem.message : 'Choose one of your incidents.' });
  });
