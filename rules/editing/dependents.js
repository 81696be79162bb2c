import { compileForm } from '../forms/compile.js';
import { findOption, optionLabel } from '../forms/options.js';
import { quote } from '../forms/values.js';
import { capitalize } from '../text.js';
import { guardFor, requiredKeysFor } from '../workflows/demands.js';
import { testsIn, valuesOf } from './conditions.js';
import { isWithin, nodeAt } from './fields.js';
import { nameTransition } from './workflow.js';

/** Every rule of a type, as `{ condition, path, node?, name }`. */
export const rulesOfType = ({ fields, automations }) =>
  [
    ...compileForm(fields).nodes.flatMap((node) => [
      { condition: node.field.showIf, path: `${node.at}.showIf`, node, name: `the rule that shows ${quote(node.field.label)}` },
      { condition: node.field.requiredIf, path: `${node.at}.requiredIf`, node, name: `the rule that requires ${quote(node.field.label)}` },
    ]),
    ...automations.map(({ name, when }, index) => ({ condition: when, path: `automations.${index}.when`, name: `the automation ${quote(name)}` })),
  ].filter((rule) => rule.condition);

/** Every guard of a workflow, in the same shape. */
export const rulesOfWorkflow = ({ transitions }) =>
  transitions
    .map((transition, index) => ({
      condition: transition.when,
      path: `transitions.${index}.when`,
      name: `the rule of ${nameTransition(transition)}`,
    }))
    .filter((rule) => rule.condition);

// `option` narrows the search to one option of the target. A rule that would be removed along with the target does not count.
const rulesNeeding = (rules, form, target, option) => {
  const whole = option === undefined;
  const isNeeded = ({ test, node }) =>
    whole ? isWithin(node, target) : node === target && valuesOf(test).some((value) => findOption(target.field, value) === option);
  return rules
    .filter(({ condition, node }) => !(whole && isWithin(node, target)) && testsIn(condition, form, node?.repeat).some(isNeeded))
    .map((rule) => rule.name);
};

const transitionsNeeding = (workflow, type, target, option) => {
  const form = compileForm(type.fields);
  const guards = rulesOfWorkflow({ transitions: workflow.transitions.map((transition) => ({ ...transition, when: guardFor(transition, type) })) });
  const keys = new Set(option === undefined ? form.nodes.filter((node) => isWithin(node, target)).map((node) => node.key) : []);
  const requiring = workflow.transitions.filter((transition) => requiredKeysFor(transition, type).some((key) => keys.has(key)));
  return [...rulesNeeding(guards, form, target, option), ...requiring.map(nameTransition)];
};

/** What needs the field at a place, or one `option` of it: a phrase for each rule, automation and transition. */
export const dependentsOf = ({ type, workflow }, at, option) => {
  const target = nodeAt(type, at);
  const rules = rulesNeeding(rulesOfType(type), compileForm(type.fields), target, option);
  return [...rules, ...(workflow ? transitionsNeeding(workflow, type, target, option) : [])].map(capitalize);
};

/** What a workflow asks of a type's published version that the edited one no longer has: a sentence each. */
export const lostToWorkflow = (before, after, workflow) => {
  const form = compileForm(before.fields);
  const { questions } = compileForm(after.fields);
  return form.nodes.flatMap((node) => {
    const warn = (name, option) =>
      transitionsNeeding(workflow, before, node, option).map((dependent) => `${name} is gone, but ${dependent} needs it.`);
    const { field } = node;
    const kept = questions.get(field.key)?.field;
    if (!kept) return node.kind.hasAnswer ? warn(quote(field.label)) : [];
    const gone = field.options.filter((option) => !kept.options.includes(option));
    return gone.flatMap((option) => warn(`The option ${quote(optionLabel(field, option))}`, option));
  });
};
