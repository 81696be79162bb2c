// One test of a rule as the picker asks for it: a question, a comparison, and the values to compare with.
import { conditionProblems, testsFor } from '../conditions/check.js';
import { scopeOf, testWords } from '../conditions/describe.js';
import { deniedTestOf, shapeProblem, testOf } from '../conditions/shape.js';
import { hasOptions, kindOf } from '../forms/kinds/index.js';
import { findOption } from '../forms/options.js';
import { appliesTo } from '../workflows/demands.js';
import { valuesOf } from './conditions.js';

const PRESENCE = [
  { value: 'answered', label: 'is answered' },
  { value: 'unanswered', label: 'is not answered' },
];

// "Is not" denies "is", and so also holds while there is no answer. The engine's `notEquals` needs one.
const LACKS = 'lacks';

/** The comparisons that make sense for a field, as `{ value, label }`. "Is" with several values stands for `oneOf`. */
export const comparisonsFor = (field) => {
  const denials = field.isAlwaysKnown ? [LACKS] : [LACKS, 'notEquals'];
  const tests = testsFor(field)
    .filter((test) => !['oneOf', 'some', 'answered'].includes(test))
    .flatMap((test) => (test === 'notEquals' ? denials : [test]))
    .filter((test) => !kindOf(field).hiddenTests.includes(test))
    .map((test) => ({ value: test, label: testWords(field, test) }));
  return field.isAlwaysKnown ? tests : [...tests, ...PRESENCE];
};

/** Whether a comparison needs a value. */
export const takesValue = (comparison) => !PRESENCE.some(({ value }) => value === comparison);

/** Whether a comparison can be made with several options at once. */
export const takesSeveral = (comparison) => comparison === 'equals' || comparison === LACKS;

/** Whether a comparison with a value holds for a field that has no answer. */
export const holdsUnanswered = (field, comparison) => comparison === LACKS && !field.isAlwaysKnown;

/** The index of the one subject that a test looks at, or -1. A key that is several questions leaves the choice to the director. */
export const findSubject = (subjects, condition) => {
  const test = deniedTestOf(condition) ?? condition;
  const isMeant = ({ field, within, owners }) => !within && field.key === test.fieldKey && (owners?.some((type) => appliesTo(test, type)) ?? true);
  const meant = subjects.filter(isMeant);
  return meant.length === 1 ? subjects.indexOf(meant[0]) : -1;
};

/** A test as `{ comparison, values }`. Options that the field no longer has are left out. */
export const readTest = (condition, field) => {
  const denied = deniedTestOf(condition);
  const test = denied ?? condition;
  const made = testOf(test);
  if (made === 'answered') return { comparison: test.answered ? 'answered' : 'unanswered', values: [] };
  const values = hasOptions(field) ? valuesOf(test).flatMap((value) => findOption(field, value) ?? []) : valuesOf(test);
  if (denied || (made === 'notEquals' && field.isAlwaysKnown)) return { comparison: LACKS, values };
  return { comparison: made === 'oneOf' ? 'equals' : made, values };
};

const comparedBy = (comparison, values) => {
  if (!takesValue(comparison)) return { answered: comparison === 'answered' };
  if (!takesSeveral(comparison)) return { [comparison]: values[0] };
  return values.length > 1 ? { oneOf: values } : { equals: values[0] };
};

/** The condition for what was picked. A question inside a repeat is asked of some row of it. */
export const writeTest = ({ field, within, typeIds }, { comparison, values }) => {
  const whose = typeIds && { typeIds };
  const compared = { fieldKey: field.key, ...(!within && whose), ...comparedBy(comparison, values) };
  const test = comparison === LACKS ? { not: compared } : compared;
  return within ? { fieldKey: within.key, ...whose, some: test } : test;
};

/** Why a test of a subject cannot be used in a rule's scope, or undefined. */
export const testProblem = (test, scope, subject = {}) => {
  const { form, repeatKey, isGuard } = scopeOf(subject, scope);
  return shapeProblem(test) ?? conditionProblems(test, form, { repeat: repeatKey ? form.resolve(repeatKey) : null, isGuard })[0]?.message;
};
