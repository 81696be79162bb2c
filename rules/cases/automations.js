import { SEVERITIES } from '../vocabulary.js';
import { addStep, assignedTo } from './decision.js';
import { settleCase } from './form.js';
import { withRevisions } from './revisions.js';

/** Whether one severity is below another. */
export const isLessSevere = (a, b) => SEVERITIES.indexOf(a) < SEVERITIES.indexOf(b);

const raised = (severity, { severityAtLeast }) => (isLessSevere(severity, severityAtLeast) ? severityAtLeast : severity);

const holding = (automations, settled, severity) => automations.filter(({ when }) => !when || settled.holds(when, { severity }));

/**
 * The automations that fire for a case, in order: those that hold now and did not hold `before` (null on submit).
 * One that raises the severity can set off others, wherever they are in the list; none fires twice.
 */
export const firingAutomations = (type, incident, before = null) => {
  if (!type.automations?.length) return [];
  const spent = new Set(before ? holding(type.automations, settleCase(type, before), before.severity) : []);
  const settled = settleCase(type, incident);
  const firing = [];
  for (let severity = incident.severity, judged = null; severity !== judged;) {
    const fresh = holding(type.automations, settled, severity).filter((automation) => !spent.has(automation));
    for (const automation of fresh) spent.add(automation);
    firing.push(...fresh);
    judged = severity;
    severity = fresh.reduce(raised, severity);
  }
  return firing;
};

/** The decision with a step for each automation that its changes set off. */
export const runAutomations = (decision, { type, isActiveMember }, before, writeId) =>
  firingAutomations(type, decision.incident, before).reduce((sofar, automation) => {
    const { incident } = sofar;
    const { name, assignTo, alertRoles } = automation;
    const assigns = assignTo && !incident.assigneeId && isActiveMember(assignTo);
    const changes = { severity: raised(incident.severity, automation), ...(assigns && assignedTo(incident, assignTo)) };
    const next = addStep(sofar, 'automation', withRevisions(incident, changes, { writeId, corrected: false }), { reason: name });
    return alertRoles?.length ? { ...next, alerts: [...next.alerts, { cause: 'automation', roles: alertRoles, name }] } : next;
  }, decision);
