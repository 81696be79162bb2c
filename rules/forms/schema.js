// The shape of a form. What a well-shaped form may mean is judged in definition.js.
import { z } from 'zod';
import { conditionInput } from '../conditions/shape.js';
import { flag, id, oneOf, text } from '../input.js';
import { ROLES, SEVERITIES } from '../vocabulary.js';
import { FIELD_KINDS, KIND_SETTINGS } from './kinds/index.js';
import { MAX_AUTOMATIONS, MAX_FIELD_DEPTH, MAX_FIELDS, MAX_KEY_LENGTH, MAX_LINE, MAX_OPTIONS, MAX_OPTIONS_IN_FORM } from './limits.js';
import { isMap, withoutEmpty } from './values.js';

// Size is judged before anything inside is read, so an oversized input is refused at once.
const sized = (schema, tooLarge) =>
  z.preprocess((value, context) => {
    const message = tooLarge(value);
    if (message) context.addIssue({ code: 'custom', message });
    return value;
  }, schema);

const lengthOf = (list) => (Array.isArray(list) ? list.length : 0);

const arrayOf = (item) => z.array(item, { error: ({ input }) => (input == null ? undefined : 'This must be a list.') });

/** A list of at most `max` items. */
export const boundedList = (item, max, message) => sized(arrayOf(item), (list) => lengthOf(list) > max && message);

/** A map of at most `max` entries. */
export const boundedMap = (value, max, message) =>
  sized(z.record(z.string(), value), (map) => isMap(map) && Object.keys(map).length > max && message);

/** A value that takes `fallback()` when it is absent or null. */
export const orElse = (schema, fallback) => schema.nullish().transform((value) => value ?? fallback());

/** An optional list, empty when it is absent or null. */
export const optionalList = (item, max, message) => orElse(boundedList(item, max, message), () => []);

export const fieldKey = text(MAX_KEY_LENGTH)
  .min(1, 'This is required.')
  .refine((key) => !/^\$|\./.test(key) && key !== '__proto__', 'A key cannot start with $, hold a full stop or be __proto__.');

export const fieldLabel = text(500);

const kindSettings = Object.fromEntries(Object.entries(KIND_SETTINGS).map(([key, { schema }]) => [key, schema.nullish()]));

const fieldList = (depth) =>
  depth > MAX_FIELD_DEPTH ? boundedList(z.unknown(), 0, `Fields can be nested at most ${MAX_FIELD_DEPTH} deep.`) : arrayOf(fieldInput(depth));

const fieldInput = (depth) =>
  z
    .strictObject({
      key: fieldKey,
      label: fieldLabel,
      kind: oneOf(FIELD_KINDS),
      options: optionalList(text(MAX_LINE), MAX_OPTIONS, `Give at most ${MAX_OPTIONS} options.`),
      optionLabels: boundedMap(text(MAX_LINE), MAX_OPTIONS, `Reword at most ${MAX_OPTIONS} options.`).nullish(),
      required: orElse(flag, () => false),
      showIf: conditionInput.nullish(),
      requiredIf: conditionInput.nullish(),
      help: text(2000).nullish(),
      ...kindSettings,
      fields: fieldList(depth + 1).nullish(),
    })
    .transform((field) => ({ ...withoutEmpty(field), showIf: field.showIf ?? null }));

const oversizeOf = (fields) => {
  const lists = [fields];
  let count = 0;
  let options = 0;
  for (let next = 0; next < lists.length; next++) {
    count += lengthOf(lists[next]);
    if (count > MAX_FIELDS) return `A form can have at most ${MAX_FIELDS} fields.`;
    for (const field of lengthOf(lists[next]) ? lists[next].filter(isMap) : []) {
      options += Math.max(lengthOf(field.options), isMap(field.optionLabels) ? Object.keys(field.optionLabels).length : 0);
      lists.push(field.fields);
    }
  }
  return options > MAX_OPTIONS_IN_FORM && `A form can have at most ${MAX_OPTIONS_IN_FORM} options in all.`;
};

export const roleList = boundedList(oneOf(ROLES), 10, 'Name each role once.').transform((roles) => [...new Set(roles)]);

const automationInput = z
  .strictObject({
    name: text(MAX_LINE),
    when: conditionInput.nullish(),
    severityAtLeast: oneOf(SEVERITIES).nullish(),
    assignTo: id.nullish(),
    alertRoles: roleList.nullish(),
    requiresMedia: flag.nullish(),
  })
  .transform((automation) => ({ ...withoutEmpty(automation), when: automation.when ?? null }));

export const formInput = z.object({
  fields: orElse(sized(fieldList(1), oversizeOf), () => []),
  automations: optionalList(automationInput, MAX_AUTOMATIONS, `A type can have at most ${MAX_AUTOMATIONS} automations.`),
});
