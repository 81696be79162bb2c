import { compileCondition } from '../conditions/evaluate.js';
import { InvalidAnswer } from './kinds/define.js';
import { readAnswer } from './kinds/index.js';
import { isMap, own } from './values.js';

const NO_ROWS = [];

// A frame holds the answers of the top level or of one row, by slot. `values` is what conditions see; an answer in `invalid` counts as unanswered.
const newFrame = (scope, given) => ({
  given,
  values: new Array(scope.nodes.length).fill(undefined),
  shown: new Array(scope.nodes.length).fill(false),
  invalid: null,
  rows: null,
});

const settleField = (node, frame, state) => {
  const { field, kind, parent, slot } = node;
  if (parent !== node.repeat && !frame.shown[parent.slot]) return;
  if (node.showIf && !node.showIf(state, frame)) return;
  frame.shown[slot] = true;
  if (!kind.hasAnswer) return;
  const value = readAnswer(kind, own(frame.given, node.key), field);
  if (value instanceof InvalidAnswer) {
    frame.invalid ??= [];
    frame.invalid[slot] = value;
    return;
  }
  frame.values[slot] = value;
  if (node.rows && value) {
    frame.rows ??= [];
    frame.rows[slot] = value.map((row) => newFrame(node.rows, row));
  }
};

/** The frames of a repeat's rows: none if it is hidden or unanswered. */
export const rowsOf = (frame, node) => frame.rows?.[node.slot] ?? NO_ROWS;

/** The one pass: each field is visited after everything that decides whether it shows. */
export const runForm = (form, answers, context) => {
  const top = newFrame(form.top, isMap(answers) ? answers : {});
  const state = { top, context: context ?? {}, memo: null };
  for (const node of form.order) {
    if (node.repeat) for (const row of rowsOf(top, node.repeat)) settleField(node, row, state);
    else settleField(node, top, state);
  }
  return state;
};

/** Whether a compiled field must be answered, in a settled frame. */
export const isRequiredIn = (state, frame, node) =>
  frame.shown[node.slot] && node.kind.hasAnswer && (node.field.required === true || (node.requiredIf?.(state, frame) ?? false));

/** The answers of a settled frame, in form order. An invalid answer stays as it was given, so that nothing typed is lost. */
export const collect = (scope, frame) => {
  const answers = {};
  for (const node of scope.nodes) {
    const value = frame.values[node.slot];
    if (value !== undefined) answers[node.key] = node.rows ? rowsOf(frame, node).map((row) => collect(node.rows, row)) : value;
    else if (frame.invalid?.[node.slot]) answers[node.key] = frame.given[node.key];
  }
  return answers;
};

/**
 * Works out what a form shows and requires for some answers and `{ severity, siteId }`.
 * The `answers` returned have no hidden, blank or unknown keys; those given are not changed.
 */
export const settle = (form, answers, context) => {
  const state = runForm(form, answers, context);

  const ask = (path, question) => {
    const node = form.top.byKey.get(path);
    if (node) return question(state.top, node);
    const [key, index, rowKey] = path.split('.');
    const repeat = form.top.byKey.get(key);
    const rowNode = repeat?.rows?.byKey.get(rowKey);
    const row = rowNode && rowsOf(state.top, repeat)[Number(index)];
    return Boolean(row) && question(row, rowNode);
  };

  return {
    answers: collect(form.top, state.top),
    isShown: (path) => ask(path, (frame, node) => frame.shown[node.slot]),
    isRequired: (path) => ask(path, (frame, node) => isRequiredIn(state, frame, node)),
    // For guards and automations, which see the settled answers beside the case's present facts.
    holds: (condition, facts) =>
      compileCondition(condition, form.resolve)({ top: state.top, context: { ...state.context, ...facts }, memo: null }, state.top),
  };
};
