// Edits of a workflow. Each returns a new one.
import { own, quote } from '../forms/values.js';
import { countOf } from '../text.js';
import { CASE_ROLES } from '../vocabulary.js';
import { closedStatusesOf } from '../workflows/definition.js';
import { appliesTo, requiredQuestionsOf } from '../workflows/demands.js';
import { moveTo, patch, replaceAt } from './lists.js';
import { idOf, idsWith, newStatusId, touches } from './renames.js';

/** A transition as a sentence names it. */
export const nameTransition = ({ from, to, label }) => `the transition ${label ? `${quote(label)} ` : ''}from ${from} to ${to}`;

/** Due hours as "4 hours", or as "7 days" where they are whole days beyond the first. */
export const formatHours = (hours) => (hours > 24 && hours % 24 === 0 ? countOf(hours / 24, 'day') : countOf(hours, 'hour'));

/** A workflow with statuses renamed everywhere at once. `names` is a Map from old name to new. */
export const renameStatuses = (workflow, names) => {
  if (names.size === 0) return workflow;
  const rename = (status) => names.get(status) ?? status;
  return {
    ...workflow,
    statuses: workflow.statuses.map(rename),
    statusIds: idsWith(workflow.statuses.map((status) => [rename(status), idOf(workflow, status)])),
    // Written out, since a status that closed cases only by being named "Closed" must go on closing them.
    closedStatuses: closedStatusesOf(workflow).map(rename),
    dueHours: Object.fromEntries(Object.entries(workflow.dueHours).map(([status, hours]) => [rename(status), hours])),
    transitions: workflow.transitions.map((transition) => ({ ...transition, from: rename(transition.from), to: rename(transition.to) })),
  };
};

/** A status's settings: `{ name, closes, dueHours }`. */
export const statusSettings = (workflow, name) => ({
  name,
  closes: closedStatusesOf(workflow).includes(name),
  dueHours: own(workflow.dueHours, name),
});

/** A status's settings in a few words, such as "Start · Due in 24 hours". */
export const describeStatus = (workflow, status) => {
  const { closes, dueHours } = statusSettings(workflow, status);
  return [workflow.statuses[0] === status && 'Start', closes && 'Closes the case', dueHours && `Due in ${formatHours(dueHours)}`]
    .filter(Boolean)
    .join(' · ');
};

const withSettings = (workflow, { name, closes, dueHours }) => {
  const closed = closedStatusesOf(workflow);
  const others = Object.entries(workflow.dueHours).filter(([status]) => status !== name);
  return {
    ...workflow,
    ...(closed.includes(name) !== Boolean(closes) && { closedStatuses: closes ? [...closed, name] : closed.filter((status) => status !== name) }),
    dueHours: Object.fromEntries(dueHours && !closes ? [...others, [name, dueHours]] : others),
  };
};

/** Adds a status: a closing one at the end, any other before the closing ones. */
export const addStatus = (workflow, settings) => {
  const firstClosed = workflow.statuses.findIndex((status) => closedStatusesOf(workflow).includes(status));
  const last = workflow.statuses.length;
  const statuses = moveTo([...workflow.statuses, settings.name], last, settings.closes || firstClosed < 0 ? last : firstClosed);
  const statusIds = { ...workflow.statusIds, [settings.name]: newStatusId(workflow, settings.name) };
  return withSettings({ ...workflow, statuses, statusIds }, settings);
};

/** Changes a status's settings. A new name follows it into every transition. */
export const editStatus = (workflow, name, settings) =>
  withSettings(name === settings.name ? workflow : renameStatuses(workflow, new Map([[name, settings.name]])), settings);

/** Removes a status with the transitions into and out of it. */
export const removeStatus = (workflow, name) => ({
  ...withSettings(workflow, { name }),
  statuses: workflow.statuses.filter((status) => status !== name),
  statusIds: idsWith(Object.entries(workflow.statusIds ?? {}).filter(([status]) => status !== name)),
  transitions: workflow.transitions.filter((transition) => !touches(transition, name)),
});

/** Moves a status up or down. New cases start in the first. */
export const shiftStatus = (workflow, name, steps) => {
  const index = workflow.statuses.indexOf(name);
  return { ...workflow, statuses: moveTo(workflow.statuses, index, index + steps) };
};

/** Adds a transition, open to the roles that work cases. */
export const addTransition = (workflow, from, to) => ({
  ...workflow,
  transitions: [...workflow.transitions, { from, to, roles: CASE_ROLES, requiresFields: [] }],
});

/** Changes a transition's settings. */
export const editTransition = (workflow, index, changes) => ({
  ...workflow,
  transitions: replaceAt(workflow.transitions, index, patch(workflow.transitions[index], changes, ['from', 'to', 'roles', 'requiresFields'])),
});

const requiring = (questions) => ({
  requiresFields: questions.map(({ fieldKey }) => fieldKey),
  requiresFieldsOf: Object.fromEntries(questions.filter(({ typeIds }) => typeIds).map(({ fieldKey, typeIds }) => [fieldKey, typeIds])),
});

/** Whether a transition requires one of `pickableQuestions` in every type that asks it. A key that is several questions must say which. */
export const isRequiredBy = (transition, { field, owners, typeIds }) => {
  const required = requiredQuestionsOf(transition).find(({ fieldKey }) => fieldKey === field.key);
  if (!required || (typeIds && !required.typeIds)) return false;
  return owners.every((type) => appliesTo(required, type));
};

/** The settings with which a transition no longer requires a key. */
export const withoutRequired = (transition, key) => requiring(requiredQuestionsOf(transition).filter(({ fieldKey }) => fieldKey !== key));

/** The settings with which a transition also requires one of `pickableQuestions`. */
export const withRequired = (transition, { field, typeIds }) => {
  const others = requiredQuestionsOf(withoutRequired(transition, field.key));
  const earlier = own(transition.requiresFieldsOf, field.key) ?? [];
  return requiring([...others, { fieldKey: field.key, typeIds: typeIds && [...new Set([...earlier, ...typeIds])] }]);
};

/** A workflow without one transition. */
export const removeTransition = (workflow, index) => ({ ...workflow, transitions: replaceAt(workflow.transitions, index) });
