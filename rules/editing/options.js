// An option is stored under its first wording for good. Later wordings go in `optionLabels`, so rules and old answers still match.
import { optionLabel } from '../forms/options.js';
import { fold } from '../text.js';
import { freeName, moveTo, patch } from './lists.js';

/** The options in typed or pasted text, one to a line, without bullets, tick boxes or blank lines. */
export const readOptionLines = (text) =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.replace(/^\s*(?:[•◦▪☐□○]|[-*]\s|\[ ?\])/, '').trim())
    .filter(Boolean);

const withLabels = (field, entries) => patch(field, { optionLabels: Object.fromEntries(entries) }, []);
const otherLabels = (field, option) => Object.entries(field.optionLabels ?? {}).filter(([value]) => value !== option);

/** A field with new words for one option. */
export const rewordOption = (field, option, words) =>
  withLabels(field, [...otherLabels(field, option), ...(words === option ? [] : [[option, words]])]);

/** A field with more options. Words that it already offers are skipped. */
export const addOptions = (field, wordings) =>
  wordings.reduce((grown, words) => {
    if (grown.options.some((option) => fold(optionLabel(grown, option)) === fold(words))) return grown;
    const option = freeName(words, grown.options);
    return rewordOption({ ...grown, options: [...grown.options, option] }, option, words);
  }, field);

/** A field without one option. */
export const removeOption = (field, option) =>
  withLabels({ ...field, options: field.options.filter((other) => other !== option) }, otherLabels(field, option));

/** A field with one option moved up or down. */
export const shiftOption = (field, option, steps) => {
  const index = field.options.indexOf(option);
  return { ...field, options: moveTo(field.options, index, index + steps) };
};
