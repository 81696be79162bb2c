// Reading one case, and turning the engine's decisions about it into changes to the record.
import { canRead } from '#rules/access/cases';
import { isOverdue } from '#rules/cases/due';
import { Problem } from '#rules/problem';
import { applyEvent } from '#rules/record/fold';
import { stepsFor } from '#rules/workflows/actions';
import { raw, row, sql } from '../db/query.js';
import { Member } from '../models/member.js';
import { riskOf } from '../models/risk-assessment.js';
import { eventsWhere } from '../record/pages.js';
import { raiseAlerts } from '../alerts/raise.js';
import { definitionVersion } from '../settings/definitions.js';

/** An incident of the member's organization, whoever may see it, or undefined. */
export const findIncident = async ({ orgId }, id) => {
  const found = await row(sql`SELECT * FROM incidents WHERE id = ${id} AND "orgId" = ${orgId}`, 'incident');
  delete found?.search;
  return found;
};

/** An incident that the member may open, or a 404. */
export const readIncident = async (actor, id) => {
  const incident = await findIncident(actor, id);
  if (!incident || !canRead(incident, actor)) throw new Problem('not_found');
  return incident;
};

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

/** A case as the API shows it. One who may no longer read it, such as a past assignee resending a write, learns only its number. */
export const caseView = (caseContext, actor, now) => {
  const { incident, riskLevel, riskAssessedAt = null } = caseContext;
  if (!canRead(incident, actor)) return { id: incident.id, number: incident.number };
  return { ...incident, draft: false, riskLevel, riskAssessedAt, overdue: isOverdue(incident, now), ...stepsFor(caseContext, actor) };
};

const STEPS = raw(`seq, at, CASE WHEN entity = 'incident' THEN before END AS before, CASE WHEN entity = 'incident' THEN after END AS after`);

/** A case as it stood after the event with a `seq`, or at a time, replayed from the log. */
export const caseAsOf = async (id, moment) => {
  const bound = typeof moment === 'number' ? sql`seq <= ${moment}` : sql`at <= ${moment}`;
  let incident, seq, at;
  for await (const event of eventsWhere(sql`"incidentId" = ${id} AND ${bound}`, STEPS)) {
    if (event.after) incident = applyEvent(incident, event);
    ({ seq, at } = event);
  }
  if (!incident) throw new Problem('not_found', 'This case had not been submitted by then.');
  const overdue = isOverdue(incident, typeof moment === 'number' ? at : moment);
  return { ...incident, draft: false, ...(await riskOf(id, seq)), overdue, actions: [], blockedActions: [], asOf: { seq, at } };
};

/** What `write` must do for a decision: an event for each step, then `more`, with any alerts stored in the same transaction. */
export const decisionChanges = ({ incident, steps, alerts }, more = []) => ({
  changes: [...steps.map((step) => ({ entity: 'incident', entityId: incident.id, incidentId: incident.id, ...step })), ...more],
  alongside: alerts.length > 0 ? () => raiseAlerts(incident, alerts) : undefined,
});
