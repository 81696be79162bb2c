// What a director edits: a type or a workflow without its id, version and other bookkeeping.
import { typeInput } from '../forms/definition.js';
import { isSame } from '../forms/values.js';
import { check } from '../input.js';
import { CASE_ROLES } from '../vocabulary.js';
import { workflowInput } from '../workflows/definition.js';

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
  statusIds: workflow?.statusIds ?? null,
  transitions: workflow?.transitions ?? [],
  closedStatuses: workflow?.closedStatuses ?? null,
  dueHours: workflow?.dueHours ?? {},
});

const CONTENTS = { type: typeContent, workflow: workflowContent };
const INPUTS = { type: typeInput, workflow: workflowInput };

/** The editable part of a 'type' or a 'workflow'. */
export const contentOf = (kind, definition) => CONTENTS[kind](definition);

/** Whether a published version is what publishing `value` makes, once the server has trimmed it and filled in its defaults. */
export const isPublishedAs = (kind, value, published) => {
  const { data } = check(INPUTS[kind], value);
  return Boolean(data) && isSame(contentOf(kind, data), contentOf(kind, published));
};

/** The smallest workflow that can be published. */
export const newWorkflow = (name) =>
  workflowContent({
    name,
    statuses: ['Open', 'Closed'],
    closedStatuses: ['Closed'],
    transitions: [{ from: 'Open', to: 'Closed', label: 'Close', roles: CASE_ROLES, requiresFields: [] }],
  });
