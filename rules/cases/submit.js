import { invalid } from '../problem.js';
import { runAutomations } from './automations.js';
import { checkReport } from './content.js';
import { criticalAlert } from './decision.js';
import { enterStatus } from './due.js';

// A phone's clock can be wrong, but a report cannot have been begun or filed after it arrived.
const noLaterThan = (time, limit) => (time && new Date(time) < new Date(limit) ? time : limit);

/** Files a report as a case, in the workflow's first status. The database gives it its number. */
export const decideSubmit = (caseContext, actor, request, now) => {
  const { type, workflow } = caseContext;
  const { content, fields } = checkReport(request.content, { type, now, mediaCount: request.mediaCount });
  if (Object.keys(fields).length) throw invalid(fields);

  const { siteId, title, severity, answers, location, occurredAt, persons } = content;
  const filedAt = noLaterThan(request.filedAt, now);
  const filed = {
    id: request.id,
    orgId: actor.orgId,
    version: 1,
    typeId: type.id,
    typeVersion: type.version,
    workflowId: workflow.id,
    workflowVersion: workflow.version,
    siteId,
    title,
    severity,
    reportedSeverity: severity,
    answers,
    location,
    occurredAt,
    persons,
    reporterId: actor.id,
    assigneeId: null,
    pastAssigneeIds: [],
    createdAt: noLaterThan(request.createdAt, filedAt),
    filedAt,
    submittedAt: now,
    ...enterStatus(workflow, workflow.statuses[0], now),
    transitionLabel: null,
    sourceEventId: request.sourceEventId ?? null,
    revisions: {},
    rowIds: {},
  };
  const decision = {
    incident: { ...filed, number: null },
    steps: [{ action: 'submit', before: null, after: filed, reason: null }],
    alerts: severity === 'critical' ? [criticalAlert()] : [],
  };
  return runAutomations(decision, caseContext, null, request.id);
};
