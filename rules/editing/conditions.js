// A condition as the rule picker shows it: a group of parts, of which all, any, none or not all must hold.
import { FACTS } from '../conditions/facts.js';
import { partsOf, testOf } from '../conditions/shape.js';

/** Whether a condition makes one test on one field. */
export const isSingleTest = (condition) => !partsOf(condition) && !condition.some;

/** Any condition, or none, as `{ match, parts }`. */
export const readGroup = (condition) => {
  if (!condition) return { match: 'all', parts: [] };
  if (condition.all) return { match: 'all', parts: condition.all };
  if (condition.any) return { match: 'any', parts: condition.any };
  if (!condition.not) return { match: 'all', parts: [condition] };
  return condition.not.all ? { match: 'notAll', parts: condition.not.all } : { match: 'none', parts: condition.not.any ?? [condition.not] };
};

/** A group as a condition; null once it is empty. An outermost group of one part is written as that part. */
export const writeGroup = ({ match, parts }, isOutermost) => {
  if (parts.length === 0) return null;
  const lone = parts.length === 1 && !partsOf(parts[0]) ? parts[0] : null;
  if (match === 'none') return { not: lone ?? { any: parts } };
  if (match === 'notAll') return { not: { all: parts } };
  return isOutermost && lone ? lone : { [match]: parts };
};

/** A condition with each part that names a field passed through `change`. */
export const mapTests = (condition, change) => {
  if (!condition) return condition;
  if (condition.not) return { not: mapTests(condition.not, change) };
  if (condition.all) return { all: condition.all.map((part) => mapTests(part, change)) };
  if (condition.any) return { any: condition.any.map((part) => mapTests(part, change)) };
  return change(condition.some ? { ...condition, some: mapTests(condition.some, change) } : condition);
};

/** Every part of a condition that names a field, as `{ test, node }`; `node` is that field in the compiled form, if it is there. */
export const testsIn = (condition, form, repeat = null) => {
  if (!condition) return [];
  const parts = partsOf(condition);
  if (parts) return parts.flatMap((part) => testsIn(part, form, repeat));
  const node = form.resolve(condition.fieldKey, repeat);
  return [{ test: condition, node }, ...testsIn(condition.some, form, node?.rows ? node : repeat)];
};

/** The values that a test compares with. */
export const valuesOf = (test) => (['answered', 'some'].includes(testOf(test)) ? [] : [test[testOf(test)]].flat());

/**
 * What a rule can look at, as `{ field, within }`. From outside a repeat, one of its questions is reached `within` that repeat.
 * `repeatKey` names the repeat that the rule sits in, and `without` a field to leave out with all inside it.
 */
export const subjectsFor = (form, { repeatKey = null, without = null, isGuard = false } = {}) => {
  const isLeftOut = (node) => Boolean(node) && (node.field === without || isLeftOut(node.parent));
  const questions = form.nodes
    .filter((node) => node.field.kind !== 'section' && node.key !== repeatKey && !isLeftOut(node))
    .map(({ field, repeat }) => ({ field, within: repeat && repeat.key !== repeatKey ? repeat.field : null }));
  const facts = [...FACTS.values()].filter((field) => isGuard || field.key !== '$riskLevel').map((field) => ({ field, within: null }));
  return [...questions, ...facts];
};

/** The fields of several types as one form for a workflow's rules: each key once, with the options of all. */
export const pooledFields = (types) => {
  const pool = (lists) => {
    const byKey = new Map();
    const add = (field) => (field.kind === 'section' ? field.fields?.forEach(add) : byKey.set(field.key, [...(byKey.get(field.key) ?? []), field]));
    lists.flat().forEach(add);
    return [...byKey.values()].map((alike) => ({
      key: alike[0].key,
      label: alike[0].label,
      kind: alike[0].kind,
      options: [...new Set(alike.flatMap((field) => field.options ?? []))],
      optionLabels: Object.fromEntries(alike.flatMap((field) => Object.entries(field.optionLabels ?? {})).reverse()),
      fields: pool(alike.map((field) => field.fields ?? [])),
    }));
  };
  return pool(types.map((type) => type.fields));
};
