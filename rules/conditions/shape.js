import { z } from 'zod';
import { MAX_KEY_LENGTH, MAX_OPTIONS, MAX_TEXT } from '../forms/limits.js';
import { isMap, isSame, quote } from '../forms/values.js';
import { check, id } from '../input.js';
import { listOf } from '../text.js';

const MAX_CONDITION_DEPTH = 10;
const MAX_CONDITION_PARTS = 1000;
export const MAX_PARTS_IN_ALL = 10_000;
const MAX_TYPES = 200;

/** The tests of a field whose answer can be compared with a value. */
export const VALUE_TESTS = ['equals', 'notEquals', 'oneOf', 'answered'];
export const ORDER_TESTS = ['gt', 'gte', 'lt', 'lte'];
const TESTS = ['equals', 'notEquals', 'oneOf', ...ORDER_TESTS, 'answered', 'some'];

/** The test that a condition on one field makes, such as "equals". */
export const testOf = (condition) => TESTS.find((test) => condition[test] !== undefined);

/** The conditions that `all`, `any` or `not` joins; undefined for a condition on one field. */
export const partsOf = (condition) => condition.all ?? condition.any ?? (condition.not ? [condition.not] : undefined);

/** The `equals` or `oneOf` test that a condition denies, as "does not include Helmet" does; undefined for any other condition. */
export const deniedTestOf = ({ not }) => (not && ['equals', 'oneOf'].includes(testOf(not)) ? not : undefined);

/** A condition with each part that names a field passed through `change`. */
export const mapTests = (condition, change) => {
  if (!condition) return condition;
  if (condition.not) return { not: mapTests(condition.not, change) };
  if (condition.all) return { all: condition.all.map((part) => mapTests(part, change)) };
  if (condition.any) return { any: condition.any.map((part) => mapTests(part, change)) };
  return change(condition.some ? { ...condition, some: mapTests(condition.some, change) } : condition);
};

/** The types whose question a workflow means, where its key is another question in others. */
export const typeIdsInput = z
  .array(id, 'Give a list of type ids.')
  .min(1, 'Name at least one type.')
  .max(MAX_TYPES, `Name at most ${MAX_TYPES} types.`);

const typeIdsProblem = ({ fieldKey, typeIds }) => {
  if (typeIds === undefined) return undefined;
  if (fieldKey.startsWith('$')) return `${quote(fieldKey)} is the same in every type, so it takes no "typeIds".`;
  const { data } = check(typeIdsInput, typeIds);
  return isSame(data, typeIds) && data ? undefined : `"typeIds" takes a list of 1 to ${MAX_TYPES} type ids, in lower case.`;
};

/** How many tests and groups some well-formed conditions hold in all. */
export const countParts = (conditions) =>
  conditions.filter(Boolean).reduce((count, condition) => count + 1 + countParts(partsOf(condition) ?? [condition.some]), 0);

const isScalar = (value) => (typeof value === 'string' ? value.length <= MAX_TEXT : typeof value === 'boolean' || Number.isFinite(value));

const testProblem = (test, value) => {
  if (test === 'answered') return typeof value === 'boolean' ? undefined : '"answered" takes true or false.';
  if (test !== 'oneOf') return isScalar(value) ? undefined : 'Choose a value to compare with.';
  if (!Array.isArray(value) || value.length === 0 || !value.every(isScalar)) return 'Choose at least one value to compare with.';
  return value.length > MAX_OPTIONS ? `Compare with at most ${MAX_OPTIONS} values.` : undefined;
};

/** Why a value is not a well-formed condition, or undefined. */
export const shapeProblem = (root) => {
  let parts = 0;
  const visit = (condition, depth) => {
    if (depth > MAX_CONDITION_DEPTH) return `A rule can be nested at most ${MAX_CONDITION_DEPTH} deep.`;
    if (++parts > MAX_CONDITION_PARTS) return `A rule can have at most ${MAX_CONDITION_PARTS} parts.`;
    if (!isMap(condition)) return 'A rule is an object, such as { "fieldKey": "injury", "equals": true }.';
    const keys = Object.keys(condition).filter((key) => condition[key] !== undefined);
    if (keys.length === 1 && keys[0] === 'not') return visit(condition.not, depth + 1);
    if (keys.length === 1 && (keys[0] === 'all' || keys[0] === 'any')) {
      const list = condition[keys[0]];
      if (!Array.isArray(list) || list.length === 0) return 'A group needs at least one rule.';
      return list.reduce((problem, part) => problem ?? visit(part, depth + 1), undefined);
    }
    if (typeof condition.fieldKey !== 'string' || condition.fieldKey === '') return 'Choose the question that this rule looks at.';
    if (condition.fieldKey.length > MAX_KEY_LENGTH) return `A key has at most ${MAX_KEY_LENGTH} characters.`;
    const tests = keys.filter((key) => key !== 'fieldKey' && key !== 'typeIds');
    const unknown = tests.find((test) => !TESTS.includes(test));
    if (unknown !== undefined) return `${quote(unknown)} is not a test. Use ${listOf(TESTS, 'or')}.`;
    if (tests.length !== 1) return tests.length ? 'A rule makes one test. Join several with "all" or "any".' : 'Choose a value to compare with.';
    const [test] = tests;
    return typeIdsProblem(condition) ?? (test === 'some' ? visit(condition.some, depth + 1) : testProblem(test, condition[test]));
  };
  return visit(root, 1);
};

/** A well-formed condition. Any fault in it is reported on the condition as a whole. */
export const conditionInput = z
  .unknown()
  .superRefine((condition, context) => {
    const message = shapeProblem(condition);
    if (message) context.addIssue({ code: 'custom', message });
  })
  .meta({ type: 'object', description: 'A condition: { fieldKey, <test> }, { all: [] }, { any: [] } or { not }.' });
