// One test of a rule as the picker asks for it: a question, a comparison, and the values to compare with.
import { conditionProblems, testsFor } from '../conditions/check.js';
import { testWords } from '../conditions/describe.js';
import { shapeProblem, testOf } from '../conditions/shape.js';
import { findOption } from '../forms/kinds.js';
import { valuesOf } from './conditions.js';
import { hasOptions } from './options.js';

const PRESENCE = [
  { value: 'answered', label: 'is answered' },
  { value: 'unanswered', label: 'is not answered' },
];

/** The comparisons that make sense for a field, as `{ value, label }`. "Is" with several values stands for `oneOf`. */
export const comparisonsFor = (field) => {
  const isUseful = (test) => !['oneOf', 'some', 'answered'].includes(test) && !(field.kind === 'yesno' && test === 'notEquals');
  const tests = testsFor(field)
    .filter(isUseful)
    .map((test) => ({ value: test, label: testWords(field, test) }));
  // A case always has a site and a severity.
  return field.key === '$siteId' || field.key === '$severity' ? tests : [...tests, ...PRESENCE];
};

/** Whether a comparison needs a value. */
export const takesValue = (comparison) => !PRESENCE.some(({ value }) => value === comparison);

/** A test as `{ comparison, values }`. Options that the field no longer has are left out. */
export const readTest = (test, field) => {
  const made = testOf(test);
  if (made === 'answered') return { comparison: test.answered ? 'answered' : 'unanswered', values: [] };
  const values = hasOptions(field) ? valuesOf(test).flatMap((value) => findOption(field, value) ?? []) : valuesOf(test);
  return { comparison: made === 'oneOf' ? 'equals' : made, values };
};

/** The condition for what was picked. A question inside a repeat is asked of some row of it. */
export const writeTest = ({ field, within }, { comparison, values }) => {
  const compared = comparison === 'equals' && values.length > 1 ? { oneOf: values } : { [comparison]: values[0] };
  const test = { fieldKey: field.key, ...(takesValue(comparison) ? compared : { answered: comparison === 'answered' }) };
  return within ? { fieldKey: within.key, some: test } : test;
};

/** Why a picked test cannot be used in a form, or undefined. */
export const testProblem = (test, form, { repeatKey, isGuard }) =>
  shapeProblem(test) ?? conditionProblems(test, form, { repeat: repeatKey ? form.resolve(repeatKey) : null, isGuard })[0]?.message;
