// What a director edits: a type or a workflow without its id, version and other bookkeeping.
import { CASE_ROLES } from '../vocabulary.js';

/** The editable part of a type. Of nothing, it is an empty type. */
export const typeContent = (type) => ({
  name: type?.name ?? '',
  defaultSeverity: type?.defaultSeverity ?? 'medium',
  workflowId: type?.workflowId ?? null,
  fields: type?.fields ?? [],
  automations: type?.automations ?? [],
  archived: type?.archived ?? false,
});

/** The editable part of a workflow. Of nothing, it is an empty workflow. */
export const workflowContent = (workflow) => ({
  name: workflow?.name ?? '',
  statuses: workflow?.statuses ?? [],
  transitions: workflow?.transitions ?? [],
  closedStatuses: workflow?.closedStatuses ?? null,
  dueHours: workflow?.dueHours ?? {},
});

/** The smallest workflow that can be published. */
export const newWorkflow = (name) =>
  workflowContent({
    name,
    statuses: ['Open', 'Closed'],
    closedStatuses: ['Closed'],
    transitions: [{ from: 'Open', to: 'Closed', label: 'Close', roles: CASE_ROLES, requiresFields: [] }],
  });
