// The short forms of the builders, and the request that moves cases.
import { z } from 'zod';
import { versionInput } from '../cases/content.js';
import { FIELD_KINDS, hasOptions } from '../forms/kinds/index.js';
import { MAX_LINE, MAX_OPTIONS } from '../forms/limits.js';
import { boundedMap, fieldLabel } from '../forms/schema.js';
import { flag, id, oneOf, requiredText } from '../input.js';
import { fold } from '../text.js';
import { dueHoursInput, statusName } from '../workflows/definition.js';
import { readOptionLines } from './options.js';

const REQUIRED = 'This is required.';

const isNew = (taken) => (name) => !taken.some((other) => fold(other) === fold(name));

/** A name that none of `taken` has, in any letter case. */
export const nameInput = (taken) => z.object({ name: requiredText(MAX_LINE).refine(isNew(taken), 'This name is already in use.') });

const optionLines = z
  .string()
  .default('')
  .transform(readOptionLines)
  .refine((lines) => lines.length <= MAX_OPTIONS, `Give at most ${MAX_OPTIONS} options.`)
  .refine((lines) => lines.every((line) => line.length <= MAX_LINE), `Keep each option to ${MAX_LINE} characters, on a line of its own.`);

/** Options to add, one to a line. */
export const optionsInput = z.object({ options: optionLines.refine((lines) => lines.length > 0, REQUIRED) });

/** What is asked when a field is added. The rest is set afterwards. */
export const newFieldInput = z
  .object({ label: fieldLabel.min(1, REQUIRED), kind: oneOf(FIELD_KINDS), options: optionLines, required: z.boolean().optional() })
  .refine((field) => !hasOptions(field) || field.options.length > 0, { path: ['options'], message: 'Give at least one option.' });

/** A status's settings. `taken` are the names of the others. */
export const statusInput = (taken) =>
  z.object({
    name: statusName.min(1, REQUIRED).refine(isNew(taken), 'There is already a status with this name.'),
    closes: z.boolean().optional(),
    dueHours: dueHoursInput.optional(),
  });

/**
 * Moves open cases to a workflow's `version`.
 * Only cases in a status that `statusMap` names are moved; with `skipStranded`, only those that could close from there.
 */
export const moveInput = z.object({
  id: id.optional(),
  version: versionInput,
  skipStranded: flag.optional(),
  statusMap: boundedMap(statusName, MAX_OPTIONS, `Name at most ${MAX_OPTIONS} old statuses.`).refine(
    (map) => Object.keys(map).length > 0,
    'Choose the new status for at least one old one.'
  ),
});
