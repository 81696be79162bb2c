// What changed between two versions, in plain words. `before` is null for the first version.
import { describeCondition } from '../conditions/describe.js';
import { compileForm } from '../forms/compile.js';
import { quote } from '../forms/values.js';
import { capitalize } from '../text.js';
import { scopeOfTypes } from '../workflows/questions.js';
import { nameRoles } from './automations.js';
import { typeContent, workflowContent } from './content.js';
import { describeFieldChanges } from './field-changes.js';
import { differs, isReordered } from './lists.js';
import { automationsOf, transitionsOf } from './outline.js';
import { findRenames } from './renames.js';
import { describeAutomation, describeExclusions, describeNeeds, describeTransition } from './words.js';
import { formatHours, nameTransition, renameStatuses, statusSettings } from './workflow.js';

const onlyIn = (one, other) => [...one].filter(([identity]) => !other.has(identity)).map(([, item]) => item);
const inBoth = (was, is) => [...is].filter(([identity]) => was.has(identity)).map(([identity, item]) => [was.get(identity), item]);
const actsDifferently = (a, b) => Object.keys({ ...a, ...b }).some((key) => key !== 'name' && differs(a[key], b[key]));

const automationChanges = (before, after, context) => {
  const [was, is] = [automationsOf(before), automationsOf(after)];
  const gone = onlyIn(was, is);
  const renamed = (old, { name }) => `Renamed the automation ${quote(old.name)} to ${quote(name)}.`;
  const additions = onlyIn(is, was).map((automation) => {
    const index = gone.findIndex((old) => !actsDifferently(old, automation));
    return index < 0
      ? `Added the automation ${quote(automation.name)}. ${describeAutomation(automation, context)}`
      : renamed(gone.splice(index, 1)[0], automation);
  });
  const edits = inBoth(was, is).flatMap(([old, automation]) => [
    old.name !== automation.name && renamed(old, automation),
    actsDifferently(old, automation) && `Changed the automation ${quote(automation.name)}. ${describeAutomation(automation, context)}`,
  ]);
  const reordered = isReordered([...was.keys()], [...is.keys()]) && 'Reordered the automations.';
  return [...additions, ...edits, ...gone.map(({ name }) => `Removed the automation ${quote(name)}.`), reordered];
};

/** The differences between two versions of a type, a sentence each. `sites`, `members` and `workflows` give names to ids. */
export const describeTypeChanges = (earlier, later, { sites = [], members = [], workflows = [] } = {}) => {
  const [before, after] = [typeContent(earlier), typeContent(later)];
  const workflow = workflows.find(({ id }) => id === after.workflowId);
  const scope = { form: compileForm(after.fields), removed: compileForm(before.fields).nodes, sites, members };
  return [
    before.name !== after.name &&
      (earlier ? `Renamed the type from ${quote(before.name)} to ${quote(after.name)}.` : `Created the type ${quote(after.name)}.`),
    before.archived !== after.archived &&
      (after.archived ? 'Archived the type, so it is not offered for new reports.' : 'Brought the type back into use.'),
    (!earlier || before.defaultSeverity !== after.defaultSeverity) && `New reports start with ${capitalize(after.defaultSeverity)} severity.`,
    before.workflowId !== after.workflowId &&
      (workflow ? `New cases follow the workflow ${quote(workflow.name)}.` : earlier && 'New cases follow another workflow.'),
    ...describeFieldChanges(before, after, scope),
    ...automationChanges(before, after, scope),
  ].filter(Boolean);
};

const statusChanges = (before, after) => {
  const edits = after.statuses.flatMap((status) => {
    const [was, is, name] = [statusSettings(before, status), statusSettings(after, status), quote(status)];
    return [
      !before.statuses.includes(status) && `Added the status ${name}.`,
      was.closes !== is.closes && `${name} ${is.closes ? 'now' : 'no longer'} closes a case.`,
      was.dueHours !== is.dueHours &&
        (is.dueHours ? `A case in ${name} is overdue after ${formatHours(is.dueHours)}.` : `A case in ${name} is no longer due by a set time.`),
    ];
  });
  return [
    ...edits,
    ...before.statuses.filter((status) => !after.statuses.includes(status)).map((status) => `Removed the status ${quote(status)}.`),
    isReordered(before.statuses, after.statuses) && 'Reordered the statuses.',
    after.statuses.length > 0 && before.statuses[0] !== after.statuses[0] && `New cases start in ${quote(after.statuses[0])}.`,
  ];
};

const transitionEdits = (old, transition, context) => {
  const name = capitalize(nameTransition(transition));
  const changed = (...keys) => keys.some((key) => differs(old[key], transition[key]));
  const [needs, excluded] = [describeNeeds(transition, context), describeExclusions(transition)];
  return [
    changed('label') && `The button of ${nameTransition(old)} now reads ${quote(transition.label || transition.to)}.`,
    changed('roles') && `${name} is now open to ${nameRoles(transition.roles) || 'nobody'}, and was to ${nameRoles(old.roles) || 'nobody'}.`,
    changed('notBy') && `${name} ${excluded ? `now needs a second person: not ${excluded}` : 'no longer needs a second person'}.`,
    changed('when') &&
      `${name} ${transition.when ? `is now offered only when ${describeCondition(transition.when, context)}` : 'no longer has a rule'}.`,
    changed('requiresFields', 'requiresFieldsOf', 'requires') &&
      `${name} ${needs ? `now needs ${needs}` : `no longer needs ${describeNeeds(old, context)}`}.`,
  ];
};

/** The differences between two versions of a workflow, a sentence each. Its rules are worded in a `scope`, or else by `types`, `sites` and `removed`. */
export const describeWorkflowChanges = (earlier, later, { types = [], sites, removed, scope } = {}) => {
  const after = workflowContent(later);
  const renames = findRenames(workflowContent(earlier), after);
  const before = renameStatuses(workflowContent(earlier), renames);
  const context = scope ?? scopeOfTypes(types, { sites, removed });
  const [was, is] = transitionsOf(before, after);
  return [
    before.name !== after.name &&
      (earlier ? `Renamed the workflow from ${quote(before.name)} to ${quote(after.name)}.` : `Created the workflow ${quote(after.name)}.`),
    ...[...renames].map(([old, name]) => `Renamed the status ${quote(old)} to ${quote(name)}.`),
    ...statusChanges(before, after),
    ...onlyIn(is, was).map((transition) => `Added ${nameTransition(transition)}. ${describeTransition(transition, context)}`),
    ...inBoth(was, is).flatMap(([old, transition]) => transitionEdits(old, transition, context)),
    ...onlyIn(was, is).map((transition) => `Removed ${nameTransition(transition)}.`),
    isReordered([...was.keys()], [...is.keys()]) && 'Reordered the transitions.',
  ].filter(Boolean);
};
