import { fold } from '../text.js';
import { own, quote } from './values.js';

/** The words shown for a stored option. Rewording an option changes these and never the stored value. */
export const optionLabel = (field, option) => own(field.optionLabels, option) ?? option;

const optionIndexes = new WeakMap();

const indexOptions = (field) => {
  const index = new Map();
  const options = field.options ?? [];
  // Later entries win, so a stored value always means itself, even if another option was reworded to match it.
  options.forEach((option, place) => index.set(fold(optionLabel(field, option)), place));
  options.forEach((option, place) => index.set(fold(option), place));
  options.forEach((option, place) => index.set(option, place));
  optionIndexes.set(field, index);
  return index;
};

/** Where in a field's list is the option that some text names; undefined if none. */
export const placeOfOption = (field, text) => {
  if (typeof text !== 'string') return undefined;
  const index = optionIndexes.get(field) ?? indexOptions(field);
  return index.get(text) ?? index.get(fold(text));
};

/** The stored option that some text names, by its value or its present wording and in any letter case; undefined if none. */
export const findOption = (field, text) => field.options?.[placeOfOption(field, text)];

/** Why a value that names no option is refused. */
export const notAnOption = (value) => (typeof value === 'string' ? `${quote(value.trim())} is not one of the options.` : 'Choose from the options.');
