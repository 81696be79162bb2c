import { conditionProblems } from '../conditions/check.js';
import { countParts, MAX_PARTS_IN_ALL } from '../conditions/shape.js';
import { check, flag, id, oneOf, requiredText } from '../input.js';
import { fold, listOf } from '../text.js';
import { SEVERITIES } from '../vocabulary.js';
import { compileForm } from './compile.js';
import { hasOptions, KIND_SETTINGS } from './kinds/index.js';
import { MAX_LINE } from './limits.js';
import { optionLabel } from './options.js';
import { cyclesIn } from './order.js';
import { formInput, orElse } from './schema.js';
import { quote } from './values.js';

/** An incident type as a director saves it. `checkType` judges what it means. */
export const typeInput = formInput.extend({
  name: requiredText(MAX_LINE),
  defaultSeverity: orElse(oneOf(SEVERITIES), () => 'medium'),
  workflowId: id,
  archived: orElse(flag, () => false),
});

/** The first text that another in the list repeats, whatever its letter case; undefined if none. */
export const firstRepeated = (texts) => {
  const seen = new Set();
  for (const text of texts) {
    if (seen.has(fold(text))) return text;
    seen.add(fold(text));
  }
  return undefined;
};

/** Why a type or workflow cannot take a name that one of `others` has, or undefined. One that shares its name already may keep it. */
export const nameTakenProblem = (name, publishedName, others) => {
  if (publishedName !== undefined && fold(name) === fold(publishedName)) return undefined;
  const sameName = others.find((other) => fold(other.name) === fold(name));
  return sameName && `The name ${quote(sameName.name)} is already in use${sameName.archived ? ', by an archived type' : ''}. Choose another.`;
};

const optionsProblem = (field) => {
  if (!hasOptions(field)) return undefined;
  if (field.options.length === 0) return `Give ${quote(field.label)} at least one option.`;
  const labels = field.options.map((option) => optionLabel(field, option));
  if (field.options.includes('') || labels.includes('')) return `An option of ${quote(field.label)} is blank.`;
  const repeated = firstRepeated(field.options) ?? firstRepeated(labels);
  return repeated && `${quote(field.label)} lists ${quote(repeated)} twice.`;
};

const settingProblem = ({ field, kind }, key) => {
  if (field[key] === undefined) return undefined;
  return kind.settings[key] ? kind.settings[key].problem?.(field) : KIND_SETTINGS[key].misplaced;
};

const contentsProblem = ({ field, kind, repeat }) => {
  const count = field.fields?.length ?? 0;
  if (kind.isRepeat && repeat) return `${quote(field.label)} cannot repeat inside ${quote(repeat.field.label)}, which already repeats.`;
  if (kind.isRepeat) return count ? undefined : `Add at least one question to ${quote(field.label)}.`;
  return count && !kind.isSection ? 'Only a section or a repeat can hold other fields.' : undefined;
};

const cycleProblem = (cycle, position) => {
  const name = (step) => quote(cycle[(position + step) % cycle.length].field.label);
  if (cycle.length === 1) return `${name(0)} depends on its own answer, so it could never appear.`;
  const others = Array.from({ length: Math.min(cycle.length - 1, 4) }, (_, step) => name(step + 1));
  if (cycle.length > 5) others.push(`${cycle.length - 5} more`);
  return `${listOf([name(0), ...others])} depend on each other in a circle. Remove one of their rules.`;
};

/** Everything that stops a type's fields and automations from being saved: a sentence for each path, such as `fields.2.showIf`. */
export const checkType = (type, { removed } = {}) => {
  const { data, fields: shapeProblems } = check(formInput, type);
  if (shapeProblems) return shapeProblems;
  const form = compileForm(data.fields);
  const rules = [...form.nodes.flatMap(({ field }) => [field.showIf, field.requiredIf]), ...data.automations.map(({ when }) => when)];
  if (countParts(rules) > MAX_PARTS_IN_ALL) return { fields: `A type's rules can have at most ${MAX_PARTS_IN_ALL} parts in all.` };

  const problems = {};
  const report = (path, message) => {
    if (message) problems[path] ??= message;
  };
  const ruleProblem = (condition, repeat) => condition && conditionProblems(condition, form, { repeat, removed })[0]?.message;
  const cycles = new Map(cyclesIn(form).flatMap((cycle) => cycle.map((node, position) => [node, cycleProblem(cycle, position)])));

  for (const node of form.nodes) {
    const { field, at, repeat } = node;
    const holder = form.resolve(field.key, repeat);
    if (holder !== node) report(`${at}.key`, `The key ${quote(field.key)} is already used by ${quote(holder.field.label)}.`);
    if (!field.label) report(`${at}.label`, 'Give this field a label.');
    report(`${at}.options`, optionsProblem(field));
    for (const key of Object.keys(KIND_SETTINGS)) report(`${at}.${key}`, settingProblem(node, key));
    report(`${at}.fields`, contentsProblem(node));
    if (field.showIf) report(`${at}.showIf`, ruleProblem(field.showIf, repeat) ?? cycles.get(node));
    report(`${at}.requiredIf`, ruleProblem(field.requiredIf, repeat));
  }
  data.automations.forEach((automation, index) => {
    if (!automation.name) report(`automations.${index}.name`, 'Give this automation a name. History shows it.');
    report(`automations.${index}.when`, ruleProblem(automation.when, null));
  });
  return problems;
};
