import { conditionProblems } from '../conditions/check.js';
import { countParts, MAX_PARTS_IN_ALL } from '../conditions/shape.js';
import { check, id, oneOf, requiredText } from '../input.js';
import { fold, listOf } from '../text.js';
import { SEVERITIES } from '../vocabulary.js';
import { compileForm } from './compile.js';
import { optionLabel } from './format.js';
import { isDate } from './kinds.js';
import { MAX_LINE, MAX_ROWS } from './limits.js';
import { cyclesIn } from './order.js';
import { flag, formInput, orElse } from './schema.js';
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
  return texts.find((text) => seen.size === seen.add(fold(text)).size);
};

/** Why a type or workflow cannot take a name that one of `others` has, or undefined. One that shares its name already may keep it. */
export const nameTakenProblem = (name, publishedName, others) => {
  if (publishedName !== undefined && fold(name) === fold(publishedName)) return undefined;
  const namesake = others.find((other) => fold(other.name) === fold(name));
  return namesake && `The name ${quote(namesake.name)} is already in use${namesake.archived ? ', by an archived type' : ''}. Choose another.`;
};

const optionsProblem = (field) => {
  if (field.kind !== 'choice' && field.kind !== 'multi') return undefined;
  if (field.options.length === 0) return `Give ${quote(field.label)} at least one option.`;
  const labels = field.options.map((option) => optionLabel(field, option));
  if (field.options.includes('') || labels.includes('')) return `An option of ${quote(field.label)} is blank.`;
  const repeated = firstRepeated(field.options) ?? firstRepeated(labels);
  return repeated && `${quote(field.label)} lists ${quote(repeated)} twice.`;
};

const boundProblem = (field, side) => {
  const { kind, min, [side]: bound } = field;
  if (bound === undefined) return undefined;
  if (kind === 'number' && typeof bound !== 'number') return 'Give a number.';
  if (kind === 'date' && !isDate(bound)) return 'Give a real date as YYYY-MM-DD.';
  if (kind === 'multi' || kind === 'repeat') {
    const least = side === 'min' ? 0 : 1;
    if (!Number.isInteger(bound) || bound < least) return `Give a whole number from ${least}.`;
    if (kind === 'repeat' && bound > MAX_ROWS) return `A repeat can have at most ${MAX_ROWS} rows.`;
    if (kind === 'multi' && side === 'min' && bound > field.options.length) return `${quote(field.label)} does not have ${bound} options.`;
  } else if (kind !== 'number' && kind !== 'date') {
    return 'Only a number, a date, a multiple choice or a repeat can have a minimum or maximum.';
  }
  return side === 'max' && min > bound ? `The maximum of ${quote(field.label)} is below its minimum.` : undefined;
};

const contentsProblem = ({ field, repeat }) => {
  const count = field.fields?.length ?? 0;
  if (field.kind === 'repeat' && repeat) return `${quote(field.label)} cannot repeat inside ${quote(repeat.field.label)}, which already repeats.`;
  if (field.kind === 'repeat') return count ? undefined : `Add at least one question to ${quote(field.label)}.`;
  return count && field.kind !== 'section' ? 'Only a section or a repeat can hold other fields.' : undefined;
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
  const { data, fields: misshapen } = check(formInput, type);
  if (misshapen) return misshapen;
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
    for (const side of ['min', 'max']) report(`${at}.${side}`, boundProblem(field, side));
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
