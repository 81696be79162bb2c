// What each kind of field can hold. Reading gives the stored value, undefined for no answer, or a Misfit.
import { fold, listOf } from '../text.js';
import { formatDate } from '../time/clock.js';
import { PERSON_ROLES } from '../vocabulary.js';
import { MAX_LINE, MAX_OPTIONS, MAX_ROWS, MAX_TEXT } from './limits.js';
import { isAnswered, isMap, own, quote, unstorable } from './values.js';

export const QUESTION_KINDS = ['text', 'number', 'choice', 'multi', 'yesno', 'date', 'person'];
export const FIELD_KINDS = [...QUESTION_KINDS, 'section', 'repeat'];

/** A value that its field cannot hold, with the reason. */
export class Misfit {
  constructor(message) {
    this.message = message;
  }
}

const DATE = /^([1-9]\d{3})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Whether a value is a real calendar day, written YYYY-MM-DD. */
export const isDate = (value) => {
  const parts = typeof value === 'string' && DATE.exec(value);
  return Boolean(parts) && (parts[3] <= '28' || new Date(Date.UTC(+parts[1], parts[2] - 1, +parts[3])).getUTCDate() === +parts[3]);
};

const optionIndexes = new WeakMap();

const indexOptions = (field) => {
  const index = new Map();
  const options = field.options ?? [];
  // Later entries win, so a stored value always means itself, even if another option was reworded to match it.
  options.forEach((option, place) => index.set(fold(own(field.optionLabels, option) ?? option), place));
  options.forEach((option, place) => index.set(fold(option), place));
  options.forEach((option, place) => index.set(option, place));
  optionIndexes.set(field, index);
  return index;
};

const placeOf = (field, text) => {
  if (typeof text !== 'string') return undefined;
  const index = optionIndexes.get(field) ?? indexOptions(field);
  return index.get(text) ?? index.get(fold(text));
};

/** The stored option that some text names, by its value or its present wording and in any letter case; undefined if none. */
export const findOption = (field, text) => field.options?.[placeOf(field, text)];

const notAnOption = (value) =>
  new Misfit(typeof value === 'string' ? `${quote(value.trim())} is not one of the options.` : 'Choose from the options.');

const readMulti = (value, field) => {
  if (!Array.isArray(value) || value.length > MAX_OPTIONS) return new Misfit('Give a list of options.');
  const places = value.map((item) => placeOf(field, item));
  if (places.includes(undefined)) return notAnOption(value[places.indexOf(undefined)]);
  return [...new Set(places)].sort((a, b) => a - b).map((place) => field.options[place]);
};

const readText = (value) => {
  const problem = typeof value === 'string' ? unstorable(value)?.body : 'This must be text.';
  return problem ? new Misfit(problem) : value.trim();
};

const PERSON_KEYS = ['name', 'role', 'contact'];

const readPerson = (value) => {
  if (!isMap(value)) return new Misfit('Give a person with a name.');
  const person = {};
  for (const [key, part] of Object.entries(value)) {
    if (!PERSON_KEYS.includes(key)) return new Misfit(`${quote(key)} is not accepted here. A person has a name, a role and a contact.`);
    if (part != null && typeof part !== 'string') return new Misfit(`The ${key} must be text.`);
    if (!isAnswered(part)) continue;
    const text = readText(part);
    if (text instanceof Misfit) return text;
    person[key] = key === 'role' ? fold(text) : text;
    if (person[key].length > MAX_LINE) return new Misfit(`Use at most ${MAX_LINE} characters for the ${key}.`);
  }
  if (!person.name) return new Misfit("Enter the person's name.");
  if (person.role && !PERSON_ROLES.includes(person.role)) return new Misfit(`Choose ${listOf(PERSON_ROLES, 'or')} as the role.`);
  return person;
};

const readRows = (value, field) => {
  if (!Array.isArray(value)) return new Misfit('Give a list of entries.');
  if (value.length > MAX_ROWS) return new Misfit(`Add at most ${field.max ?? MAX_ROWS}.`);
  return value.every(isMap) ? value : new Misfit('Each entry must be a map of answers.');
};

const READERS = {
  text: readText,
  // Adding 0 turns -0 into 0, which is what JSON would store.
  number: (value) => (Number.isFinite(value) ? value + 0 : new Misfit('Enter a number.')),
  choice: (value, field) => findOption(field, value) ?? notAnOption(value),
  multi: readMulti,
  yesno: (value) => (typeof value === 'boolean' ? value : new Misfit('Answer yes or no, as true or false.')),
  date: (value) => (typeof value === 'string' && isDate(value.trim()) ? value.trim() : new Misfit('Give a real date as YYYY-MM-DD.')),
  person: readPerson,
  repeat: readRows,
};

/** Reads one answer: its stored form, undefined if it is blank, or a Misfit. */
export const readAnswer = (field, value) => (isAnswered(value) ? READERS[field.kind](value, field) : undefined);

const outside = (size, { min, max }, tooLow, tooHigh) => {
  if (min != null && size < min) return tooLow(min);
  return max != null && size > max ? tooHigh(max) : undefined;
};

const atLeast = (verb) => (min) => `${verb} at least ${min}.`;
const atMost = (verb) => (max) => `${verb} at most ${max}.`;
const notBefore = (min) => `Choose ${formatDate(min)} or later.`;
const notAfter = (max) => `Choose ${formatDate(max)} or earlier.`;

const BOUNDS = {
  text: (value, field) => (value.length > (field.maxLength ?? MAX_TEXT) ? `Use at most ${field.maxLength ?? MAX_TEXT} characters.` : undefined),
  number: (value, field) => outside(value, field, atLeast('Enter'), atMost('Enter')),
  date: (value, field) => outside(value, field, notBefore, notAfter),
  multi: (value, field) => outside(value.length, field, atLeast('Choose'), atMost('Choose')),
  repeat: (value, field) => outside(value.length, field, atLeast('Add'), atMost('Add')),
};

/** Why a stored answer is outside its field's bounds, or undefined. */
export const boundsProblem = (field, value) => BOUNDS[field.kind]?.(value, field);
