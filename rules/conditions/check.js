import { check, id } from '../input.js';
import { boundsProblem, Misfit, readAnswer } from '../forms/kinds.js';
import { quote } from '../forms/values.js';
import { nameQuestion } from './describe.js';
import { FACTS } from './facts.js';
import { ORDER_TESTS, partsOf, testOf } from './shape.js';

const EQUALITY_TESTS = ['equals', 'notEquals', 'oneOf'];

/** The tests that a condition can make on a field. */
export const testsFor = (field) => {
  if (field.kind === 'section') return [];
  if (field.kind === 'repeat') return ['some', 'answered'];
  if (field.kind === 'person') return ['answered'];
  const ordered = field.ranked || field.kind === 'number' || field.kind === 'date';
  return [...EQUALITY_TESTS, ...(ordered ? ORDER_TESTS : []), 'answered'];
};

const HOLDS = { text: 'text', number: 'a number', yesno: 'true or false', date: 'a date, YYYY-MM-DD' };

const isOutOfReach = (field, test, value) => {
  const [min, max] = field.ranked ? [0, field.options.length - 1] : [field.min, field.max];
  const bound = field.ranked ? field.options.indexOf(value) : value;
  if (test === 'gt') return max != null && bound >= max;
  if (test === 'gte') return max != null && bound > max;
  return min != null && (test === 'lt' ? bound <= min : bound < min);
};

const valueProblem = (field, test, value) => {
  const name = quote(field.label);
  if (field.key === '$siteId') return check(id, value).fields && `${quote(value)} is not the id of a site.`;
  const answer = readAnswer(field, field.kind === 'multi' ? [value] : value);
  if (answer === undefined) return `Give a value to compare ${name} with.`;
  if (answer instanceof Misfit || (field.kind === 'date' && answer !== value)) {
    return HOLDS[field.kind] ? `${name} holds ${HOLDS[field.kind]}, so it can never be ${quote(value)}.` : `${name} has no option ${quote(value)}.`;
  }
  const impossible = ORDER_TESTS.includes(test) ? isOutOfReach(field, test, answer) : field.kind !== 'multi' && boundsProblem(field, answer);
  return impossible ? `${quote(value)} is beyond what ${name} accepts, so this rule would never apply.` : undefined;
};

const unknownKey = (key, form, removed) => {
  const question = form.questions.get(key);
  if (!question && removed && !key.startsWith('$'))
    return `This rule looks at ${nameQuestion({ fieldKey: key }, { removed })}. Change the rule, or remove it.`;
  if (!question?.repeatKey) return `This rule looks at ${quote(key)}, which is not a question in this form.`;
  const repeat = quote(form.questions.get(question.repeatKey).field.label);
  return `${quote(question.field.label)} is asked once for each ${repeat}. Ask whether it holds in some entry of ${repeat}.`;
};

/**
 * What is wrong with a well-formed condition in a form, as `[{ message, unknown }]`; `unknown` marks a key that the form lacks.
 * `repeat` is the compiled repeat that the condition sits in. Only a guard may ask for the risk level. A builder gives the `removed`
 * questions, as for `describeCondition`, since a director knows them by label and not by key.
 */
export const conditionProblems = (condition, form, options = {}) => {
  const { repeat = null, isGuard = false, removed } = options;
  const parts = partsOf(condition);
  if (parts) return parts.flatMap((part) => conditionProblems(part, form, options));

  const key = condition.fieldKey;
  if (key === '$riskLevel' && !isGuard)
    return [{ message: 'The risk level is assessed after a report is filed, so only a workflow can ask for it.' }];
  if (condition.typeIds && !isGuard) return [{ message: 'Only the rule of a transition can name "typeIds".' }];
  const node = form.resolve(key, repeat);
  const field = FACTS.get(key) ?? node?.field;
  if (!field) return [{ message: unknownKey(key, form, removed), unknown: !key.startsWith('$') && !form.questions.has(key) }];

  const test = testOf(condition);
  if (field.kind === 'section') return [{ message: `${quote(field.label)} is a section and has no answer. Choose a question inside it.` }];
  if (!testsFor(field).includes(test)) return [{ message: `${quote(field.label)} cannot be tested with "${test}".` }];
  if (test === 'some') return conditionProblems(condition.some, form, { ...options, repeat: node });
  if (test === 'answered') return [];
  const message = [condition[test]].flat().reduce((problem, value) => problem ?? valueProblem(field, test, value), undefined);
  return message ? [{ message }] : [];
};
