import { compileCondition } from '../conditions/evaluate.js';
import { shapeProblem } from '../conditions/shape.js';
import { kindOf } from './kinds/index.js';
import { orderByDependency } from './order.js';

const compiled = new WeakMap();

// The top level and each repeat is a scope: it has its own keys, and each of its fields has a slot in the list of its values.
const newScope = () => ({ nodes: [], byKey: new Map() });

const flatten = (fields) => {
  const nodes = [];
  const top = newScope();
  const add = (list, at, parent, repeat) =>
    list.forEach((field, position) => {
      const scope = repeat?.rows ?? top;
      const kind = kindOf(field);
      const node = {
        field,
        kind,
        key: field.key,
        at: `${at}.${position}`,
        index: nodes.length,
        slot: scope.nodes.length,
        parent,
        repeat,
        rows: kind.isRepeat ? newScope() : null,
        dependsOn: new Set(parent ? [parent] : []),
        showIf: null,
        requiredIf: null,
      };
      nodes.push(node);
      scope.nodes.push(node);
      if (!scope.byKey.has(field.key)) scope.byKey.set(field.key, node);
      if (kind.isSection || (node.rows && !repeat)) add(field.fields ?? [], `${node.at}.fields`, node, node.rows ? node : repeat);
    });
  add(fields, 'fields', null, null);
  return { nodes, top };
};

const listQuestions = (nodes, top) => {
  const questions = new Map();
  for (const { field, key, repeat } of nodes) {
    const isTaken = repeat && (top.byKey.has(key) || questions.has(key));
    questions.set(isTaken ? `${repeat.key}.${key}` : key, { field, repeatKey: repeat?.key ?? null });
  }
  return questions;
};

const build = (fields) => {
  const { nodes, top } = flatten(fields);
  const resolve = (key, repeat) => repeat?.rows.byKey.get(key) ?? top.byKey.get(key);

  for (const node of nodes) {
    const { showIf, requiredIf } = node.field;
    const resolveAndDepend = (key, repeat) => {
      const needed = resolve(key, repeat);
      if (needed) node.dependsOn.add(needed);
      return needed;
    };
    // A half-built rule is left out, so that the builder can preview a form at any moment.
    if (showIf && !shapeProblem(showIf)) node.showIf = compileCondition(showIf, resolveAndDepend, node.repeat);
    // Being required changes no answer, so it is judged after the form has settled and can never form a cycle.
    if (requiredIf && !shapeProblem(requiredIf)) node.requiredIf = compileCondition(requiredIf, resolve, node.repeat);
  }
  return { fields, nodes, top, resolve, questions: listQuestions(nodes, top), order: orderByDependency(nodes) };
};

/**
 * Prepares a list of fields for settling, once per list. `questions` maps each key to `{ field, repeatKey }` in form order;
 * a field in a repeat whose key is also used elsewhere is listed as `repeatKey.key`.
 */
export const compileForm = (fields) => {
  if (!compiled.has(fields)) compiled.set(fields, build(fields));
  return compiled.get(fields);
};

/** The field that a path such as `injury` or `injured.0.name` names, or undefined. */
export const fieldAt = (form, path) => {
  const [key, , rowKey] = path.split('.');
  const node = form.top.byKey.get(key);
  return (rowKey === undefined ? node : node?.rows?.byKey.get(rowKey))?.field;
};
