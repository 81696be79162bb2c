import { describeCondition } from '../conditions/describe.js';
import { KIND_SETTINGS, kindOf } from '../forms/kinds/index.js';
import { optionLabel } from '../forms/options.js';
import { quote } from '../forms/values.js';
import { listOf } from '../text.js';
import { differs, isReordered } from './lists.js';
import { outlinesOf } from './outline.js';

const listOptions = (field, options) =>
  `the ${options.length === 1 ? 'option' : 'options'} ${listOf(options.map((option) => quote(optionLabel(field, option))))}`;

const optionChanges = (old, field) => {
  const [was, is, name] = [old.options ?? [], field.options ?? [], quote(field.label)];
  const added = is.filter((option) => !was.includes(option));
  const removed = was.filter((option) => !is.includes(option));
  const reworded = is.filter((option) => was.includes(option) && optionLabel(old, option) !== optionLabel(field, option));
  return [
    added.length > 0 && `Added ${listOptions(field, added)} to ${name}.`,
    removed.length > 0 && `Removed ${listOptions(old, removed)} from ${name}.`,
    ...reworded.map((option) => `Reworded ${listOptions(old, [option])} of ${name} to ${quote(optionLabel(field, option))}.`),
    isReordered(was, is) && `Reordered the options of ${name}.`,
  ];
};

const COMMON_SETTINGS = {
  kind: (field, name) => `${name} is now of the kind ${kindOf(field).name}.`,
  required: (field, name) => `${name} is ${field.required ? 'now' : 'no longer always'} required.`,
  showIf: (field, name, say) => (field.showIf ? `${name} now shows when ${say(field.showIf)}.` : `${name} now always shows.`),
  requiredIf: (field, name, say) =>
    field.requiredIf ? `${name} is now required when ${say(field.requiredIf)}.` : `${name} is no longer required by a rule.`,
  help: (field, name) => (field.help ? `The hint of ${name} is now ${quote(field.help)}.` : `${name} no longer has a hint.`),
};

const settingChanges = (old, field, name, say) =>
  [...Object.keys(COMMON_SETTINGS), ...Object.keys(KIND_SETTINGS)]
    .filter((key) => differs(old[key], field[key]))
    .map((key) => {
      // After a change of kind, a setting that was cleared may belong only to the old kind.
      const describe = COMMON_SETTINGS[key] ?? (kindOf(field).settings[key] ?? KIND_SETTINGS[key]).describe;
      return describe(field, name, say);
    });

const added = (field, holder, say) =>
  [
    `Added the ${field.required ? 'required ' : ''}${kindOf(field).noun} ${quote(field.label)}${holder ? ` to ${quote(holder.label)}` : ''}`,
    field.showIf && `shown when ${say(field.showIf)}`,
    field.requiredIf && `required when ${say(field.requiredIf)}`,
  ]
    .filter(Boolean)
    .join(', ') + '.';

/** What changed in a type's fields, a sentence each. Its rules are worded in `scope`. */
export const describeFieldChanges = (before, after, scope) => {
  const [was, is] = outlinesOf(before, after);

  const edits = [...is].flatMap(([identity, { field, parent, repeatKey }]) => {
    const say = (condition) => describeCondition(condition, { ...scope, repeatKey });
    const holder = is.get(parent)?.field;
    if (!was.has(identity)) return added(field, holder, say);
    const { field: old, parent: oldParent } = was.get(identity);
    const name = quote(field.label);
    return [
      old.label !== field.label && `Reworded ${quote(old.label)} to ${name}.`,
      oldParent !== parent &&
        (holder ? `Moved ${name} into ${quote(holder.label)}.` : `Moved ${name} out of ${quote(was.get(oldParent).field.label)}.`),
      ...settingChanges(old, field, name, say),
      ...optionChanges(old, field),
    ];
  });
  const removals = [...was]
    .filter(([identity]) => !is.has(identity))
    .map(([, { field }]) => `Removed the ${kindOf(field).noun} ${quote(field.label)}.`);

  const childrenOf = (outline, parent) => [...outline].filter(([, entry]) => entry.parent === parent).map(([identity]) => identity);
  const reorderings = [...new Set([...is.values()].map((entry) => entry.parent))]
    .filter((parent) => isReordered(childrenOf(was, parent), childrenOf(is, parent)))
    .map((parent) => `Reordered the questions${parent ? ` in ${quote(is.get(parent).field.label)}` : ''}.`);
  return [...edits, ...removals, ...reorderings].filter(Boolean);
};
