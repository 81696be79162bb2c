// A key is made once, from the first label, and names that question for good: answers, rules and CSV columns refer to it.
import { keysOf } from '../conditions/describe.js';
import { compileForm } from '../forms/compile.js';
import { capitalize } from '../text.js';
import { meaningOf } from '../workflows/questions.js';
import { freeName } from './lists.js';

// Counted in characters. A key may have 100 UTF-16 units, and one character can take two.
const KEY_LENGTH = 48;

/** A key for a label, such as `whatHappened`, that is none of `taken`. */
export const keyFor = (label, taken) => {
  const plain = label
    .normalize('NFD')
    .replace(/([a-z])[\u0300-\u036f]+|['’]/gi, '$1')
    .normalize('NFC')
    .toLowerCase();
  const words = plain.split(/[^\p{L}\p{M}\p{N}]+/u).filter(Boolean);
  const camelCase = words.map((word, index) => (index ? capitalize(word) : word));
  return freeName([...camelCase.join('')].slice(0, KEY_LENGTH).join('') || 'question', taken, '');
};

/**
 * A key for a new field that is none of `taken`. A workflow's rules find a question by its key in every type, so the field shares
 * a key with the same question in `otherTypes`, and never with a different one.
 */
export const keyAmong = (field, taken, otherTypes) => {
  const others = otherTypes.flatMap(({ fields }) => compileForm(fields).nodes);
  const isAlike = (node) => meaningOf(node.field) === meaningOf(field);
  const unfit = new Set([...taken, ...others.filter((node) => !isAlike(node)).map(({ key }) => key)]);
  return others.find((node) => isAlike(node) && !unfit.has(node.key))?.key ?? keyFor(field.label, unfit);
};

/** The keys that a new question must avoid: those ever published, those in the form, and those that its rules still look at. */
export const takenKeys = ({ fields, automations }, publishedKeys) =>
  new Set([
    ...publishedKeys,
    ...compileForm(fields).nodes.flatMap(({ field }) => [field.key, ...keysOf(field.showIf), ...keysOf(field.requiredIf)]),
    ...automations.flatMap((automation) => keysOf(automation.when)),
  ]);
