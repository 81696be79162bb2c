// A condition becomes a closure `(state, row) => boolean`. `state.top` and `row` are the frames of forms/settle.js.
import { findOption } from '../forms/kinds.js';
import { fold } from '../text.js';
import { FACTS } from './facts.js';
import { testOf } from './shape.js';

const NEVER = () => false;

const ORDER = { gt: (a, b) => a > b, gte: (a, b) => a >= b, lt: (a, b) => a < b, lte: (a, b) => a <= b };

// Many rules may look at one long text, and every row may ask the same `some`: each is worked out once per pass.
const once = (state, key, work) => {
  state.memo ??= new Map();
  if (!state.memo.has(key)) state.memo.set(key, work(key, state));
  return state.memo.get(key);
};

const matcher = (field, values) => {
  if (field.kind === 'text') {
    const texts = new Set(values.filter((value) => typeof value === 'string').map(fold));
    return (answer, state) => texts.has(once(state, answer, fold));
  }
  const wanted = new Set(field.kind === 'choice' || field.kind === 'multi' ? values.map((value) => findOption(field, value)) : values);
  if (field.kind !== 'multi') return (answer) => wanted.has(answer);
  const options = [...wanted];
  const setOf = (answer) => new Set(answer);
  return (answer, state) => {
    const ticked = once(state, answer, setOf);
    return options.some((option) => ticked.has(option));
  };
};

const comparer = (field, test, bound) => {
  const compare = ORDER[test];
  if (field.ranked) {
    const rank = field.options.indexOf(findOption(field, bound));
    return rank < 0 ? NEVER : (answer) => compare(field.options.indexOf(answer), rank);
  }
  const fits = (field.kind === 'number' && typeof bound === 'number') || (field.kind === 'date' && typeof bound === 'string');
  return fits ? (answer) => compare(answer, bound) : NEVER;
};

const judge = (field, test, value) => {
  if (test === 'oneOf') return matcher(field, value);
  if (test === 'equals') return matcher(field, [value]);
  if (test !== 'notEquals') return comparer(field, test, value);
  const matches = matcher(field, [value]);
  return (answer, state) => !matches(answer, state);
};

const reader = (fact, node) => {
  if (fact) return (state) => state.context[fact.fact] || undefined;
  const { slot } = node;
  return node.repeat ? (_state, row) => row.values[slot] : (state) => state.top.values[slot];
};

/**
 * Compiles a well-formed condition. `resolve(key, repeat)` finds the compiled field that a key means inside a repeat, or at the top level.
 * A key that means nothing is unanswered: a workflow's guard may name a question that only some of its types ask.
 */
export const compileCondition = (condition, resolve, repeat = null) => {
  if (condition.not) {
    const holds = compileCondition(condition.not, resolve, repeat);
    return (state, row) => !holds(state, row);
  }
  if (condition.all || condition.any) {
    const parts = (condition.all ?? condition.any).map((part) => compileCondition(part, resolve, repeat));
    return condition.all ? (state, row) => parts.every((holds) => holds(state, row)) : (state, row) => parts.some((holds) => holds(state, row));
  }

  const test = testOf(condition);
  const value = condition[test];
  const fact = FACTS.get(condition.fieldKey);
  const node = fact ? undefined : resolve(condition.fieldKey, repeat);
  if (!fact && !node) return () => test === 'answered' && !value;

  if (test === 'some') {
    if (node?.field.kind !== 'repeat') return NEVER;
    const holds = compileCondition(value, resolve, node);
    const inSomeRow = (_key, state) => state.top.rows?.[node.slot]?.some((row) => holds(state, row)) ?? false;
    return (state) => once(state, holds, inSomeRow);
  }

  const read = reader(fact, node);
  if (test === 'answered') return (state, row) => (read(state, row) !== undefined) === value;
  const passes = judge(fact ?? node.field, test, value);
  return (state, row) => {
    const answer = read(state, row);
    return answer !== undefined && passes(answer, state);
  };
};
