// A condition becomes a closure `(state, row) => boolean`. `state.top` and `row` are the frames of forms/settle.js.
import { kindOf } from '../forms/kinds/index.js';
import { findOption } from '../forms/options.js';
import { FACTS } from './facts.js';
import { once } from './once.js';
import { testOf } from './shape.js';

const NEVER = () => false;

const ORDER = { gt: (a, b) => a > b, gte: (a, b) => a >= b, lt: (a, b) => a < b, lte: (a, b) => a <= b };

const comparer = (field, test, bound) => {
  const compare = ORDER[test];
  if (field.ranked) {
    const rank = field.options.indexOf(findOption(field, bound));
    return rank < 0 ? NEVER : (answer) => compare(field.options.indexOf(answer), rank);
  }
  return typeof bound === kindOf(field).orderedAs ? (answer) => compare(answer, bound) : NEVER;
};

const judge = (field, test, value) => {
  const { matcher } = kindOf(field);
  if (test === 'oneOf') return matcher(value, field);
  if (test === 'equals') return matcher([value], field);
  if (test !== 'notEquals') return comparer(field, test, value);
  const matches = matcher([value], field);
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
    if (!node?.rows) return NEVER;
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
