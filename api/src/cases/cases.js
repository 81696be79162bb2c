// Showing one case, and turning the engine's decisions about it into changes to the record.
import { shownCase } from '#rules/access/parts';
import { isOverdue } from '#rules/cases/due';
import { Problem } from '#rules/problem';
import { applyEvent } from '#rules/record/fold';
import { stepsFor } from '#rules/workflows/actions';
import { stepsOfCase } from '../models/audit-event.js';
import { storedIncident } from '../models/incident.js';
import { Member } from '../models/member.js';
import { riskOf } from '../models/risk-assessment.js';
import { raiseAlerts } from '../models/alert.js';
import { definitionVersion } from '../settings/definitions.js';

/** The engine's `isActiveMember`, knowing those whom a type's automations name and any others given. */
export const activeMemberTest = async (type, ...others) => {
  const ids = [...type.automations.map(({ assignTo }) => assignTo), ...others].filter(Boolean);
  const active = ids.length > 0 ? await Member.findAll({ where: { id: ids, orgId: type.orgId, active: true }, attributes: ['id'] }) : [];
  return (id) => active.some((member) => member.id === id);
};

/** All that the engine needs to decide about a case. `assigneeId` is a member whom the decision may name. */
export const caseContextOf = async (incident, assigneeId) => {
  const type = await definitionVersion('type', incident.orgId, incident.typeId, incident.typeVersion);
  const workflow = await definitionVersion('workflow', incident.orgId, incident.workflowId, incident.workflowVersion);
  return { incident, type, workflow, ...(await riskOf(incident.id)), isActiveMember: await activeMemberTest(type, assigneeId) };
};

/** A case as the API shows it to a member. */
export const caseView = (caseContext, actor, now) => {
  const { incident, riskLevel, riskAssessedAt = null } = caseContext;
  const view = { ...incident, draft: false, riskLevel, riskAssessedAt, overdue: isOverdue(incident, now), ...stepsFor(caseContext, actor) };
  return shownCase(view, incident, actor);
};

/** The view of a case as it is stored now, or undefined. It is the reply to a write. */
export const viewNow = async (actor, id, now) => {
  const incident = await storedIncident(actor, id);
  return incident && caseView(await caseContextOf(incident), actor, now);
};

/** The view of a case as it stood after the audit event with a `seq`, or at a time, replayed from the log. */
export const caseAsOf = async (actor, incident, moment) => {
  let past, seq, at;
  for await (const auditEvent of stepsOfCase(actor, incident.id, moment)) {
    if (auditEvent.after) past = applyEvent(past, auditEvent);
    ({ seq, at } = auditEvent);
  }
  if (!past) throw new Problem('not_found', 'This case had not been submitted by then.');
  const overdue = isOverdue(past, typeof moment === 'number' ? at : moment);
  const view = { ...past, draft: false, ...(await riskOf(incident.id, seq)), overdue, actions: [], blockedActions: [], asOf: { seq, at } };
  return shownCase(view, incident, actor);
};

/** What `write` must do for a decision: an event for each step, then `more`, with any alerts stored in the same transaction. */
export const decisionChanges = ({ incident, steps, alerts }, more = []) => ({
  changes: [...steps.map((step) => ({ entity: 'incident', entityId: incident.id, incidentId: incident.id, ...step })), ...more],
  alongside: alerts.length > 0 ? () => raiseAlerts(incident, alerts) : undefined,
});
