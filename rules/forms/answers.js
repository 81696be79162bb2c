import { MAX_PROBLEMS } from './limits.js';
import { collect, isRequiredIn, rowsOf, runForm } from './settle.js';
import { isMap, quote } from './values.js';

export const REQUIRED = 'This is required.';

/**
 * Settles and judges a form's answers: `{ answers, fields, remaining }`. `fields` has a message for each path that is wrong, such as
 * `answers.injured.0.name`, in form order; `remaining` counts the required answers still missing.
 */
export const checkAnswers = (form, answers, context) => {
  const state = runForm(form, answers, context);
  const fields = {};
  let problems = 0;
  let remaining = 0;
  const report = (path, message) => {
    if (problems++ < MAX_PROBLEMS) fields[path] = message;
  };

  const checkScope = (scope, frame, at) => {
    for (const node of scope.nodes) {
      if (!frame.shown[node.slot]) continue;
      const value = frame.values[node.slot];
      const problem = value === undefined ? frame.invalid?.[node.slot]?.message : node.kind.boundsProblem(value, node.field);
      const isMissing = value === undefined && isRequiredIn(state, frame, node);
      if (isMissing) remaining++;
      if (problem || isMissing) report(`${at}.${node.key}`, problem ?? (node.rows ? 'Add at least one.' : REQUIRED));
      if (node.rows) rowsOf(frame, node).forEach((row, index) => checkScope(node.rows, row, `${at}.${node.key}.${index}`));
    }
    for (const key of Object.keys(frame.given)) {
      if (!scope.byKey.get(key)?.kind.hasAnswer) report(`${at}.${key}`, `${quote(key)} is not a question in this form.`);
    }
  };

  if (answers != null && !isMap(answers)) report('answers', 'Give the answers as a map from key to value.');
  checkScope(form.top, state.top, 'answers');
  return { answers: collect(form.top, state.top), fields, remaining };
};
