import { formatAnswer, optionLabel } from '../forms/format.js';
import { findOption } from '../forms/kinds.js';
import { fold, listOf } from '../text.js';
import { FACTS } from './facts.js';
import { partsOf, testOf } from './shape.js';

const WORDS = { equals: 'is', notEquals: 'is not', oneOf: 'is', gt: 'is more than', gte: 'is at least', lt: 'is less than', lte: 'is at most' };
const WORDS_BY_KIND = {
  date: { gt: 'is after', gte: 'is on or after', lt: 'is before', lte: 'is on or before' },
  multi: { equals: 'includes', notEquals: 'does not include', oneOf: 'includes' },
};

/** How a test on a field reads, such as "is at least". */
export const testWords = (field, test) => WORDS_BY_KIND[field?.kind]?.[test] ?? WORDS[test];

/** Every key that a condition looks at, once each. */
export const keysOf = (condition) => {
  if (!condition) return [];
  return [...new Set(partsOf(condition)?.flatMap(keysOf) ?? [condition.fieldKey, ...keysOf(condition.some)])];
};

const valueWords = (field, value, sites) => {
  if (field?.key === '$siteId') return sites.find((site) => site.id === fold(String(value)))?.name ?? 'an unknown site';
  if (field?.kind === 'choice' || field?.kind === 'multi') return optionLabel(field, findOption(field, value) ?? String(value));
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field?.kind === 'text') return `"${value}"`;
  return field ? formatAnswer(field, value) : String(value);
};

/** A condition as words: "Injury is Yes and Severity is High or Critical". `repeatKey` names the repeat that it sits in. */
export const describeCondition = (condition, { form, questions = form?.questions, sites = [], repeatKey = null } = {}) => {
  const describe = (part, within, nested) => {
    const bracket = (words) => (nested ? `(${words})` : words);
    if (part.not) return `not (${describe(part.not, within, false)})`;
    const parts = partsOf(part);
    if (parts?.length === 1) return describe(parts[0], within, nested);
    if (parts) return bracket(parts.map((inner) => describe(inner, within, true)).join(part.all ? ' and ' : ' or '));

    const key = part.fieldKey;
    const field = FACTS.get(key) ?? (questions?.get(`${within}.${key}`) ?? questions?.get(key))?.field;
    const name = field?.label?.replace(/[\s?:]+$/, '') || key;
    const test = testOf(part);
    if (test === 'some') return bracket(`for some ${name}, ${describe(part.some, key, true)}`);
    if (test === 'answered') return `${name} is ${part.answered ? '' : 'not '}answered`;
    if (!test) return name;
    const values = [part[test]].flat().map((value) => valueWords(field, value, sites));
    return `${name} ${testWords(field, test)} ${listOf(values, 'or')}`;
  };
  return condition ? describe(condition, repeatKey, false) : '';
};
