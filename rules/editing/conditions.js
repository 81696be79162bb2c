// A condition as the rule picker shows it: a group of parts, of which all, any, none or not all must hold.
import { FACTS } from '../conditions/facts.js';
import { deniedTestOf, partsOf, testOf } from '../conditions/shape.js';

/** Whether a condition makes one test on one field, or denies one. */
export const isSingleTest = (condition) => Boolean(deniedTestOf(condition)) || (!partsOf(condition) && !condition.some);

/** Any condition, or none, as `{ match, parts }`. */
export const readGroup = (condition) => {
  if (!condition) return { match: 'all', parts: [] };
  if (condition.all) return { match: 'all', parts: condition.all };
  if (condition.any) return { match: 'any', parts: condition.any };
  if (!condition.not || isSingleTest(condition)) return { match: 'all', parts: [condition] };
  return condition.not.all ? { match: 'notAll', parts: condition.not.all } : { match: 'none', parts: condition.not.any ?? [condition.not] };
};

/** A group as a condition; null once it is empty. An outermost group of one part is written as that part. */
export const writeGroup = ({ match, parts }, isOutermost) => {
  if (parts.length === 0) return null;
  const lone = parts.length === 1 && (isSingleTest(parts[0]) || parts[0].some) ? parts[0] : null;
  // Written as a denied test, "none of this one" would be read back as a test, and no more could be added to it.
  if (match === 'none') return { not: lone && !isSingleTest({ not: lone }) ? lone : { any: parts } };
  if (match === 'notAll') return { not: { all: parts } };
  return isOutermost && lone ? lone : { [match]: parts };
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
 * A guard picks from `pickable` instead of the form, and each of its subjects also has `owners` and perhaps `typeIds`.
 */
export const subjectsFor = (form, { repeatKey = null, without = null, isGuard = false, pickable } = {}) => {
  const isLeftOut = (node) => Boolean(node) && (node.field === without || isLeftOut(node.parent));
  const ofForm = () =>
    form.nodes.filter((node) => node.kind.hasAnswer && !isLeftOut(node)).map(({ field, repeat }) => ({ field, repeat: repeat?.field }));
  const questions = (pickable?.() ?? ofForm())
    .filter(({ field }) => field.key !== repeatKey)
    .map(({ repeat, ...question }) => ({ ...question, within: repeat && repeat.key !== repeatKey ? repeat : null }));
  const facts = [...FACTS.values()].filter((field) => isGuard || field.key !== '$riskLevel').map((field) => ({ field, within: null }));
  return [...questions, ...facts];
};
