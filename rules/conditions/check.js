import { InvalidAnswer } from '../forms/kinds/define.js';
import { kindOf, readAnswer } from '../forms/kinds/index.js';
import { check, id } from '../input.js';
import { quote } from '../forms/values.js';
import { nameQuestion } from './describe.js';
import { FACTS } from './facts.js';
import { ORDER_TESTS, partsOf, testOf } from './shape.js';

/** The tests that a condition can make on a field. */
export const testsFor = (field) => [...kindOf(field).tests, ...(field.ranked ? ORDER_TESTS : [])];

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
  const kind = kindOf(field);
  const answer = readAnswer(kind, kind.isList ? [value] : value, field);
  if (answer === undefined) return `Give a value to compare ${name} with.`;
  // An ordered value is compared as it is written, so it must be written as it would be stored.
  if (answer instanceof InvalidAnswer || (kind.orderedAs && answer !== value)) {
    return kind.hasOptions ? `${name} has no option ${quote(value)}.` : `${name} holds ${kind.valueWords}, so it can never be ${quote(value)}.`;
  }
  const impossible = ORDER_TESTS.includes(test) ? isOutOfReach(field, test, answer) : !kind.isList && kind.boundsProblem(answer, field);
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
  if (kindOf(field).isSection) return [{ message: `${quote(field.label)} is a section and has no answer. Choose a question inside it.` }];
  if (!testsFor(field).includes(test)) return [{ message: `${quote(field.label)} cannot be tested with "${test}".` }];
  if (test === 'some') return conditionProblems(condition.some, form, { ...options, repeat: node });
  if (test === 'answered') return [];
  const message = [condition[test]].flat().reduce((problem, value) => problem ?? valueProblem(field, test, value), undefined);
  return message ? [{ message }] : [];
};
