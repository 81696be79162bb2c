// The shape of a form. What a well-shaped form may mean is judged in definition.js.
import { z } from 'zod';
import { conditionInput } from '../conditions/shape.js';
import { id, oneOf, text } from '../input.js';
import { ROLES, SEVERITIES } from '../vocabulary.js';
import { FIELD_KINDS } from './kinds.js';
import { MAX_AUTOMATIONS, MAX_FIELD_DEPTH, MAX_FIELDS, MAX_LINE, MAX_OPTIONS, MAX_TEXT } from './limits.js';
import { withoutEmpty } from './values.js';

export const TOO_MANY_FIELDS = `A form can have at most ${MAX_FIELDS} fields.`;

/** A list whose length is refused before any of its items is read. */
export const boundedList = (item, max, message) =>
  z.preprocess(
    (value, context) => {
      if (Array.isArray(value) && value.length > max) context.addIssue({ code: 'custom', message });
      return value;
    },
    z.array(item, { error: ({ input }) => (input == null ? undefined : 'This must be a list.') })
  );

/** A value that takes `fallback()` when it is absent or null. */
export const orElse = (schema, fallback) => schema.nullish().transform((value) => value ?? fallback());

/** An optional list, empty when it is absent or null. */
export const optionalList = (item, max, message) => orElse(boundedList(item, max, message), () => []);

export const flag = z.boolean('Give true or false.');

export const fieldKey = text(100)
  .min(1, 'This is required.')
  .refine((key) => !/^\$|\./.test(key) && key !== '__proto__', 'A key cannot start with $, hold a full stop or be __proto__.');

const bound = z.union([z.number(), text(10)], 'Give a number, or a date as YYYY-MM-DD.');

const fieldList = (depth) =>
  depth > MAX_FIELD_DEPTH
    ? boundedList(z.unknown(), 0, `Fields can be nested at most ${MAX_FIELD_DEPTH} deep.`)
    : boundedList(fieldInput(depth), MAX_FIELDS, TOO_MANY_FIELDS);

const fieldInput = (depth) =>
  z
    .strictObject({
      key: fieldKey,
      label: text(500),
      kind: oneOf(FIELD_KINDS),
      options: optionalList(text(MAX_LINE), MAX_OPTIONS, `Give at most ${MAX_OPTIONS} options.`),
      optionLabels: z.record(z.string(), text(MAX_LINE)).nullish(),
      required: orElse(flag, () => false),
      showIf: conditionInput.nullish(),
      requiredIf: conditionInput.nullish(),
      help: text(2000).nullish(),
      multiline: flag.nullish(),
      min: bound.nullish(),
      max: bound.nullish(),
      maxLength: z.int('Give a whole number.').min(1, 'Allow at least 1.').max(MAX_TEXT, `Allow at most ${MAX_TEXT}.`).nullish(),
      fields: fieldList(depth + 1).nullish(),
    })
    .transform((field) => ({ ...withoutEmpty(field), showIf: field.showIf ?? null }));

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
  fields: orElse(fieldList(1), () => []),
  automations: optionalList(automationInput, MAX_AUTOMATIONS, `A type can have at most ${MAX_AUTOMATIONS} automations.`),
});
