import { z } from 'zod';
import { conditionProblems } from '../conditions/check.js';
import { nameQuestion } from '../conditions/describe.js';
import { conditionInput, countParts, typeIdsInput } from '../conditions/shape.js';
import { compileForm } from '../forms/compile.js';
import { firstRepeated } from '../forms/definition.js';
import { MAX_FIELDS, MAX_LINE } from '../forms/limits.js';
import { boundedList, boundedMap, fieldKey, optionalList, orElse, roleList } from '../forms/schema.js';
import { own, quote, withoutEmpty } from '../forms/values.js';
import { check, oneOf, requiredText, text } from '../input.js';
import { fold } from '../text.js';
import { appliesTo, guardFor, requiredQuestionsOf } from './demands.js';

const MAX_STATUSES = 50;
const MAX_TRANSITIONS = 2500;
const MAX_DEMANDS = 5000;
const MAX_DUE_HOURS = 87_600;
const REQUIREMENTS = ['note', 'assignee', 'risk'];
const EXCLUSIONS = ['reporter', 'assignee'];

export const statusName = text(100);
export const transitionLabel = text(100);

const statusList = boundedList(statusName, MAX_STATUSES, `A workflow can have at most ${MAX_STATUSES} statuses.`);
const wordList = (words) => boundedList(oneOf(words), 10, 'Name each once.').transform((list) => [...new Set(list)]);

// Taking a key out of `requiresFields` is enough to stop requiring it.
const withoutStrayOwners = (transition) => {
  const owners = Object.entries(transition.requiresFieldsOf ?? {}).filter(([key]) => transition.requiresFields.includes(key));
  return { ...transition, requiresFieldsOf: owners.length > 0 ? Object.fromEntries(owners) : null };
};

const transitionShape = z
  .strictObject({
    from: statusName,
    to: statusName,
    roles: roleList,
    requiresFields: optionalList(fieldKey, MAX_FIELDS, `Require at most ${MAX_FIELDS} fields.`),
    requiresFieldsOf: boundedMap(typeIdsInput, MAX_FIELDS, `Require at most ${MAX_FIELDS} fields.`).nullish(),
    label: transitionLabel.nullish(),
    when: conditionInput.nullish(),
    requires: wordList(REQUIREMENTS).nullish(),
    notBy: wordList(EXCLUSIONS).nullish(),
  })
  .transform(withoutStrayOwners)
  .transform(withoutEmpty);

export const dueHoursInput = z
  .number('Give a number of hours.')
  .positive('Give more than 0 hours.')
  .max(MAX_DUE_HOURS, `Give at most ${MAX_DUE_HOURS} hours.`);

const graphInput = z.object({
  statuses: statusList,
  transitions: optionalList(transitionShape, MAX_TRANSITIONS, `A workflow can have at most ${MAX_TRANSITIONS} transitions.`),
  closedStatuses: orElse(statusList, () => null),
  dueHours: orElse(
    boundedMap(dueHoursInput.nullish(), MAX_STATUSES, `Give hours for at most ${MAX_STATUSES} statuses.`).transform(withoutEmpty),
    () => ({})
  ),
});

/** A workflow as a director saves it. `checkWorkflow` judges what it means. */
export const workflowInput = graphInput.extend({
  name: orElse(requiredText(MAX_LINE), () => 'Workflow'),
  statusIds: orElse(boundedMap(requiredText(MAX_LINE), MAX_STATUSES, `Give ids for at most ${MAX_STATUSES} statuses.`), () => null),
});

/** The status that some text names, in any letter case; undefined if none. */
export const findStatus = (workflow, name) => workflow.statuses.find((status) => fold(status) === fold(name));

/** The statuses that close a case: by default, the one named "Closed". */
export const closedStatusesOf = (workflow) => workflow.closedStatuses ?? workflow.statuses.filter((status) => fold(status) === 'closed');

/** The statuses that transitions lead to from some starts, going from the `near` end of each to its `far` one. */
export const reachable = (starts, transitions, near, far) => {
  const reached = new Set(starts);
  for (const status of reached) for (const transition of transitions) if (transition[near] === status) reached.add(transition[far]);
  return reached;
};

const unknownStatus = (workflow, name) => {
  if (workflow.statuses.includes(name)) return undefined;
  const meant = findStatus(workflow, name);
  return name ? `${quote(name)} is not one of the statuses.${meant ? ` Write it as ${quote(meant)}.` : ''}` : 'Choose a status.';
};

const NO_FORM = { fields: [] };

const guardProblemsFor = (transition, type) => conditionProblems(guardFor(transition, type), compileForm(type.fields), { isGuard: true });

// Types share a workflow and need not ask the same questions, so a guard is wrong only if it is wrong for every type.
const guardProblem = (transition, types) => {
  const found = (types.length ? types : [NO_FORM]).map((type) => guardProblemsFor(transition, type));
  const firstFaults = found.map((problems) => problems.find((problem) => !problem.unknown));
  return found.every((problems) => problems.length > 0) ? firstFaults.find(Boolean)?.message : undefined;
};

/** Everything that stops a workflow from being saved: a sentence for each path. `types` are the current types that use it. */
export const checkWorkflow = (given, types = []) => {
  const { data: workflow, fields: misshapen } = check(graphInput, given);
  if (misshapen) return misshapen;
  const { statuses, transitions } = workflow;
  if (statuses.length === 0) return { statuses: 'Add at least one status.' };
  const demands = transitions.reduce((count, { when, requiresFields }) => count + countParts([when]) + requiresFields.length, 0);
  if (demands > MAX_DEMANDS) return { transitions: `A workflow can have at most ${MAX_DEMANDS} required fields and parts of guards in all.` };

  const problems = {};
  const report = (path, message) => {
    if (message) problems[path] ??= message;
  };

  const repeated = firstRepeated(statuses);
  statuses.forEach((status, index) => {
    if (!status) report(`statuses.${index}`, 'Give this status a name.');
    if (status === '__proto__') report(`statuses.${index}`, 'Choose another name.');
  });
  if (repeated) report(`statuses.${statuses.lastIndexOf(repeated)}`, `There are two statuses named ${quote(repeated)}.`);

  const closed = closedStatusesOf(workflow);
  if (closed.length === 0) report('closedStatuses', 'No case could ever close. Name a status "Closed", or mark one as closing the case.');
  for (const status of closed) report('closedStatuses', unknownStatus(workflow, status));
  for (const status of Object.keys(workflow.dueHours)) report(`dueHours.${status}`, unknownStatus(workflow, status));

  transitions.forEach((transition, index) => {
    const { from, to, roles, when } = transition;
    report(`transitions.${index}.from`, unknownStatus(workflow, from));
    report(`transitions.${index}.to`, unknownStatus(workflow, to));
    if (roles.length === 0) report(`transitions.${index}.roles`, `No role may move a case from ${quote(from)} to ${quote(to)}. Choose at least one.`);
    if (when) report(`transitions.${index}.when`, guardProblem(transition, types));
  });

  const known = transitions.filter(({ from, to }) => statuses.includes(from) && statuses.includes(to));
  const entered = reachable([statuses[0]], known, 'from', 'to');
  const closable = reachable(closed, known, 'to', 'from');
  statuses.forEach((status, index) => {
    if (!entered.has(status)) report(`statuses.${index}`, `No case can reach ${quote(status)}. Add a transition to it, or remove it.`);
    if (closed.length && !closable.has(status))
      report(`statuses.${index}`, `A case in ${quote(status)} could never close. Add a transition out of it.`);
  });
  return problems;
};

/**
 * What a director should know before saving a workflow that `checkWorkflow` accepts, by path. None of it blocks a save,
 * because a workflow is saved before the types that use it. `scope` gives names to its questions.
 */
export const warningsForWorkflow = (given, types = [], scope = {}) => {
  const { data: workflow } = check(graphInput, given);
  if (!workflow) return {};
  const warnings = {};
  const closed = closedStatusesOf(workflow);

  if (closed.includes(workflow.statuses[0])) warnings['statuses.0'] = 'Every report will be closed as soon as it is filed.';
  for (const status of closed) if (own(workflow.dueHours, status)) warnings[`dueHours.${status}`] = 'A closed case is never overdue.';
  if (types.length === 0) return warnings;

  const isAsked = (question) => types.some((type) => appliesTo(question, type) && compileForm(type.fields).questions.has(question.fieldKey));
  workflow.transitions.forEach((transition, index) => {
    const unasked = requiredQuestionsOf(transition).find((question) => !isAsked(question));
    if (unasked)
      warnings[`transitions.${index}.requiresFields`] = `No type with this workflow asks ${nameQuestion(unasked, scope)}, so it is skipped.`;
    const lacking = transition.when && types.find((type) => guardProblemsFor(transition, type).length > 0);
    if (lacking)
      warnings[`transitions.${index}.when`] = `${quote(lacking.name)} does not ask what this rule looks at, so there it counts as unanswered.`;
  });
  return warnings;
};
