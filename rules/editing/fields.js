// Edits of a type's fields. A place is written like a problem's path: `fields.2.fields.0`. Each edit returns a new type.
import { mapTests } from '../conditions/shape.js';
import { compileForm } from '../forms/compile.js';
import { hasAnswer, hasOptions, holdsFields, KIND_SETTINGS, kindOf } from '../forms/kinds/index.js';
import { MAX_FIELD_DEPTH } from '../forms/limits.js';
import { shorten } from '../forms/values.js';
import { keyAmong, keyFor, takenKeys } from './keys.js';
import { moveTo, patch, replaceAt } from './lists.js';
import { addOptions } from './options.js';

const ALWAYS_WRITTEN = ['key', 'label', 'kind', 'options', 'required', 'showIf', 'fields'];

/** The compiled field at a place, or undefined. */
export const nodeAt = (type, at) => compileForm(type.fields).nodes.find((node) => node.at === at);

/** How many sections and repeats a compiled field is inside. */
export const depthOf = (node) => (node.parent ? 1 + depthOf(node.parent) : 0);

/** Whether a compiled field is another, or lies inside it. */
export const isWithin = (node, outer) => Boolean(node) && (node === outer || isWithin(node.parent, outer));

const positionsOf = (at) =>
  at
    ? at
        .split('.')
        .filter((step) => step !== 'fields')
        .map(Number)
    : [];

const changeList = (holder, [position, ...deeper], change) => ({
  ...holder,
  fields:
    position === undefined ? change(holder.fields ?? []) : replaceAt(holder.fields, position, changeList(holder.fields[position], deeper, change)),
});

const changeAt = (type, at, change) => {
  const positions = positionsOf(at);
  const index = positions.pop();
  return changeList(type, positions, (list) => change(list, index));
};

const append = (type, inside, field) => changeList(type, positionsOf(inside), (list) => [...list, field]);

const blankField = (key, label, kind) => ({
  key,
  label,
  kind,
  options: [],
  required: false,
  showIf: null,
  ...(holdsFields({ kind }) && { fields: [] }),
});

/**
 * Adds a field at the end of the form, or of the section or repeat at `inside`. `publishedKeys` are those of every earlier version,
 * and `otherTypes` the rest of the organization's.
 */
export const addField = (type, { label, kind, options = [], required = false }, { inside = null, publishedKeys = [], otherTypes = [] } = {}) => {
  const key = keyAmong({ label, kind }, takenKeys(type, publishedKeys), otherTypes);
  const field = { ...blankField(key, label.trim(), kind), required: required && hasAnswer({ kind }) };
  return append(type, inside, hasOptions(field) ? addOptions(field, options) : field);
};

/** Changes a field's settings, and never its key. */
export const editField = (type, at, changes) =>
  changeAt(type, at, (list, index) => replaceAt(list, index, patch(list[index], { ...changes, key: list[index].key }, ALWAYS_WRITTEN)));

/** The settings that turn a question into another kind, dropping what the new kind cannot use. */
export const asKind = (field, kind) => ({
  kind,
  ...(!hasOptions({ kind }) && { options: [], optionLabels: null }),
  ...(!hasAnswer({ kind }) && { required: false, requiredIf: null }),
  ...(kind !== field.kind && Object.fromEntries(Object.keys(KIND_SETTINGS).map((key) => [key, null]))),
});

/** Removes a field with all inside it. Rules that look at it are left for the director to mend, since a guess would change their meaning. */
export const removeField = (type, at) => changeAt(type, at, (list, index) => replaceAt(list, index));

/** Moves a field up or down among its neighbours. */
export const shiftField = (type, at, steps) => changeAt(type, at, (list, index) => moveTo(list, index, index + steps));

const heightOf = (field) => (holdsFields(field) ? 1 + Math.max(1, ...(field.fields ?? []).map(heightOf)) : 1);
const hasRepeat = (field) => kindOf(field).isRepeat || (field.fields ?? []).some(hasRepeat);

/** Whether a field may go inside a compiled section or repeat; null stands for the top of the form. */
export const fitsInside = (field, holder) =>
  !holder || (depthOf(holder) + 1 + heightOf(field) <= MAX_FIELD_DEPTH && !((holder.rows || holder.repeat) && hasRepeat(field)));

/** The compiled sections and repeats that the field at a place can be moved into. */
export const holdersFor = (type, at) => {
  const moving = nodeAt(type, at);
  return compileForm(type.fields).nodes.filter((node) => holdsFields(node.field) && !isWithin(node, moving) && fitsInside(moving.field, node));
};

/** Moves a field to the end of a section or repeat, or of the form. Gives `{ type, at }` with its new place. */
export const moveField = (type, at, inside) => {
  const field = { ...nodeAt(type, at).field };
  // Appending first leaves every other place as it was.
  const moved = removeField(append(type, inside, field), at);
  return { type: moved, at: compileForm(moved.fields).nodes.find((node) => node.field === field).at };
};

/** A type with some unpublished fields under fresh keys, in its rules too. `nodes` are compiled fields, and `taken` the keys to avoid. */
export const withFreshKeys = (type, nodes, taken) => {
  const fresh = new Map();
  for (const { key, field } of nodes) fresh.set(key, keyFor(field.label, [...taken, ...fresh.values()]));
  const keyOf = (key) => fresh.get(key) ?? key;
  const inRule = (condition) => mapTests(condition, (test) => ({ ...test, fieldKey: keyOf(test.fieldKey) }));
  const inField = (field) => {
    const changes = { key: keyOf(field.key), showIf: inRule(field.showIf), requiredIf: inRule(field.requiredIf) };
    return patch(field, field.fields ? { ...changes, fields: field.fields.map(inField) } : changes, ALWAYS_WRITTEN);
  };
  return {
    ...type,
    fields: type.fields.map(inField),
    automations: type.automations.map((automation) => ({ ...automation, when: inRule(automation.when) })),
  };
};

/** Puts a copy after a field. All in the copy gets a new key, and its rules look at the copy's own questions. Gives `{ type, at }`. */
export const duplicateField = (type, at, { publishedKeys = [], otherTypes = [] } = {}) => {
  const { field } = nodeAt(type, at);
  const alone = { fields: [field], automations: [] };
  const elsewhere = otherTypes.flatMap(({ fields }) => compileForm(fields).nodes.map(({ key }) => key));
  const [copy] = withFreshKeys(alone, compileForm(alone.fields).nodes, takenKeys(type, [...publishedKeys, ...elsewhere])).fields;
  const labelled = { ...copy, label: `${shorten(field.label, 490)} (copy)` };
  return {
    type: changeAt(type, at, (list, index) => replaceAt(list, index, list[index], labelled)),
    at: at.replace(/\d+$/, (index) => Number(index) + 1),
  };
};
