import { formatAnswer } from '../forms/format.js';
import { hasOptions, kindOf } from '../forms/kinds/index.js';
import { findOption, optionLabel } from '../forms/options.js';
import { quote } from '../forms/values.js';
import { fold, listOf } from '../text.js';
import { FACTS } from './facts.js';
import { deniedTestOf, partsOf, testOf } from './shape.js';

// `lacks` is a denied `equals`, which also holds for no answer. `notEquals` needs an answer, and its words say so.
const WORDS = {
  equals: 'is',
  oneOf: 'is',
  lacks: 'is not',
  lacksAll: 'is neither',
  notEquals: 'is answered but is not',
  gt: 'is more than',
  gte: 'is at least',
  lt: 'is less than',
  lte: 'is at most',
};

/** How a test on a field reads, such as "is at least". */
export const testWords = (field, test) => {
  if (test === 'notEquals' && field?.isAlwaysKnown) return WORDS.lacks;
  return kindOf(field).testWords[test] ?? WORDS[test];
};

/** Every key that a condition looks at, once each. */
export const keysOf = (condition) => {
  if (!condition) return [];
  return [...new Set(partsOf(condition)?.flatMap(keysOf) ?? [condition.fieldKey, ...keysOf(condition.some)])];
};

const describeValue = (field, value, sites) => {
  if (field?.key === '$siteId') return sites.find((site) => site.id === fold(String(value)))?.name ?? 'an unknown site';
  if (hasOptions(field)) return optionLabel(field, findOption(field, value) ?? String(value));
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (kindOf(field).isFreeText) return `"${value}"`;
  return field ? formatAnswer(field, value) : String(value);
};

/** The scope in which a test's key is looked up: that of the types it names, if it names any. */
export const scopeOf = ({ typeIds }, scope) => (typeIds && scope.narrow ? { ...scope, ...scope.narrow(typeIds) } : scope);

const findQuestion = (test, scope) => {
  const { form, repeatKey, removed = [], absence = 'removed', whose } = scopeOf(test, scope);
  const key = test.fieldKey;
  const asked = FACTS.get(key) ?? (form?.questions.get(`${repeatKey}.${key}`) ?? form?.questions.get(key))?.field;
  if (asked) return { field: asked, remark: test.typeIds && whose && `in ${whose}` };
  return { field: removed.find(({ field }) => field.key === key)?.field, remark: absence };
};

const nameOf = ({ field, remark }, write) => {
  if (!field) return 'a removed question';
  return remark ? `${write(field.label)} (${remark})` : write(field.label);
};

/** The question that `{ fieldKey, typeIds }` means, by its label and never its key: `"Root cause"`, or `"Cause" (in Injury)`. */
export const nameQuestion = (reference, scope, write = quote) => nameOf(findQuestion(reference, scope), write);

const withoutMark = (label) => label.replace(/[\s?:]+$/, '') || 'a question with no label';

/**
 * A condition as words: "Injury is Yes and Severity is High or Critical". The scope is `{ form, sites, repeatKey?, removed? }`, where
 * `repeatKey` names the repeat that it sits in, and `removed` lists `{ field }` for questions that are gone. A guard's is `scopeOfTypes`.
 */
export const describeCondition = (condition, outermost = {}) => {
  const describe = (part, scope, nested) => {
    const bracket = (words) => (nested ? `(${words})` : words);
    const denied = deniedTestOf(part);
    if (part.not && !denied) return `not (${describe(part.not, scope, false)})`;
    const parts = denied ? undefined : partsOf(part);
    if (parts?.length === 1) return describe(parts[0], scope, nested);
    if (parts) return bracket(parts.map((inner) => describe(inner, scope, true)).join(part.all ? ' and ' : ' or '));

    const made = denied ?? part;
    const question = findQuestion(made, scope);
    const name = nameOf(question, withoutMark);
    const test = testOf(made);
    if (test === 'some') return bracket(`for some ${name}, ${describe(made.some, { ...scopeOf(made, scope), repeatKey: made.fieldKey }, true)}`);
    if (test === 'answered') return `${name} is ${made.answered ? '' : 'not '}answered`;
    if (!test) return name;
    const values = [made[test]].flat().map((value) => describeValue(question.field, value, scope.sites ?? []));
    if (!denied) return `${name} ${testWords(question.field, test)} ${listOf(values, 'or')}`;
    return `${name} ${testWords(question.field, values.length > 1 ? 'lacksAll' : 'lacks')} ${listOf(values, 'nor')}`;
  };
  return condition ? describe(condition, outermost, false) : '';
};
