import { compileForm } from '../forms/compile.js';
import { fold } from '../text.js';
import { indexBy } from './lists.js';

/**
 * Versions of one form as Maps from a field's identity to `{ field, parent, repeatKey }`, in form order, so that they can be compared.
 * The identity is the key, or `repeatKey.key` where some version uses that key more than once.
 */
export const outlinesOf = (...types) => {
  const forms = types.map((type) => compileForm(type.fields));
  const shared = new Set(
    forms.flatMap((form) => [...form.questions].filter(([name, { field }]) => name !== field.key).map(([, { field }]) => field.key))
  );
  const identify = (node) => (node.repeat && shared.has(node.key) ? `${node.repeat.key}.${node.key}` : node.key);
  return forms.map(
    (form) =>
      new Map(
        form.nodes.map((node) => [identify(node), { field: node.field, parent: node.parent && identify(node.parent), repeatKey: node.repeat?.key }])
      )
  );
};

/** A type's automations by identity. */
export const automationsOf = (type) => indexBy(type.automations, ({ name }) => fold(name));

/** A workflow's transitions by identity. */
export const transitionsOf = (workflow) => indexBy(workflow.transitions, ({ from, to }) => JSON.stringify([from, to]));
