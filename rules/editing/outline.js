import { compileForm } from '../forms/compile.js';
import { fold } from '../text.js';
import { labelOf } from '../workflows/actions.js';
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

const byStatuses = ({ from, to }) => JSON.stringify([from, to]);
const byButton = (transition) => byStatuses(transition) + labelOf(transition);
const byContent = (transition) => JSON.stringify(Object.entries(transition).sort());

// Transitions are matched by their whole content, then by their button, then by their statuses alone.
// In any other order, one could be taken for a removed transition between the same statuses.
const identifyAmong = (earlier, transitions) => {
  const unpaired = new Map(earlier);
  const identities = new Map();
  for (const matchKeyOf of [byContent, byButton, byStatuses]) {
    const candidates = indexBy([...unpaired.keys()], (identity) => matchKeyOf(earlier.get(identity)));
    const waiting = [...transitions.keys()].filter((index) => !identities.has(index));
    for (const [matchKey, index] of indexBy(waiting, (at) => matchKeyOf(transitions[at]))) {
      if (!candidates.has(matchKey)) continue;
      identities.set(index, candidates.get(matchKey));
      unpaired.delete(candidates.get(matchKey));
    }
  }
  const ownNames = [...indexBy(transitions, byButton).keys()];
  return new Map(transitions.map((transition, index) => [identities.get(index) ?? `+${ownNames[index]}`, transition]));
};

/** The transitions of a workflow, and of versions made from it, as Maps by identity, so that they can be compared. */
export const transitionsOf = (base, ...versions) => {
  const earlier = indexBy(base.transitions, byButton);
  return [earlier, ...versions.map(({ transitions }) => identifyAmong(earlier, transitions))];
};
