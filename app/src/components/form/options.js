import { optionLabel } from '#rules/forms/options';

/** A list of more options than this is searched. */
export const MOST_BUTTONS = 12;

/** A field's options as an input takes them. */
export const optionsOf = (field) => (field.options ?? []).map((value) => ({ value, label: optionLabel(field, value) }));
