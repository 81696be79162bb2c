import { conditionProblems } from './check.js';
import { FACTS } from './facts.js';
import { partsOf, testOf } from './shape.js';

// One part that is fixed at `decisive` settles the group: false for "all", true for "any".
const outcomeOfGroup = (outcomes, decisive) => {
  if (outcomes.includes(decisive)) return decisive;
  return outcomes.includes(undefined) ? undefined : !decisive;
};

const outcomeOfTest = (condition, form, repeat) => {
  const { fieldKey } = condition;
  const test = testOf(condition);
  const node = form.resolve(fieldKey, repeat);
  if (!node && !FACTS.has(fieldKey)) return condition.answered === false;
  if (test === 'answered' || test === 'notEquals') return undefined;
  if (test === 'some') return node?.rows && fixedOutcome(condition.some, form, node) !== false ? undefined : false;
  const tests = test === 'oneOf' ? condition.oneOf.map((equals) => ({ fieldKey, equals })) : [condition];
  const isImpossible = (each) => conditionProblems(each, form, { repeat, isGuard: true }).length > 0;
  return tests.every(isImpossible) ? false : undefined;
};

/** True or false where a form's lack of a question or an option settles a condition, whatever is answered; otherwise undefined. */
export const fixedOutcome = (condition, form, repeat = null) => {
  const outcomes = partsOf(condition)?.map((part) => fixedOutcome(part, form, repeat));
  if (!outcomes) return outcomeOfTest(condition, form, repeat);
  if (!condition.not) return outcomeOfGroup(outcomes, Boolean(condition.any));
  return outcomes[0] === undefined ? undefined : !outcomes[0];
};
