import { own } from '../forms/values.js';
import { HOUR, toIso } from '../time/clock.js';
import { closedStatusesOf } from '../workflows/definition.js';

/** The `status`, `closedAt` and `dueAt` of a case that enters a status at a time. Between two closed statuses, the first closing stands. */
export const enterStatus = (workflow, status, time, closedAt = null) => {
  if (closedStatusesOf(workflow).includes(status)) return { status, closedAt: closedAt ?? time, dueAt: null };
  const hours = own(workflow.dueHours, status);
  return { status, closedAt: null, dueAt: hours ? toIso(new Date(time).getTime() + Math.round(hours * HOUR)) : null };
};

/** Whether a case has rested in its status for longer than its workflow allows. */
export const isOverdue = (incident, now) => incident.dueAt != null && new Date(now) > new Date(incident.dueAt);
