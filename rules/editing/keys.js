// A key is made once, from the first label, and names that question for good: answers, rules and CSV columns hang on it.
import { keysOf } from '../conditions/describe.js';
import { compileForm } from '../forms/compile.js';
import { capitalize } from '../text.js';
import { freeName } from './lists.js';

const KEY_WORDS = 5;
const KEY_LENGTH = 40;

/** A key for a label, such as `whatHappened`, that is none of `taken`. One label gives one key, so a workflow can require it of several types. */
export const keyFor = (label, taken) => {
  const plain = label
    .normalize('NFD')
    .replace(/([a-z])[\u0300-\u036f]+|['’]/gi, '$1')
    .normalize('NFC')
    .toLowerCase();
  const words = plain.split(/[^\p{L}\p{M}\p{N}]+/u).filter(Boolean);
  const camelCase = words.slice(0, KEY_WORDS).map((word, index) => (index ? capitalize(word) : word));
  return freeName([...camelCase.join('')].slice(0, KEY_LENGTH).join('') || 'question', taken, '');
};

/** The keys that a new question must avoid: those ever published, those in the form, and those that its rules still look at. */
export const takenKeys = ({ fields, automations }, publishedKeys) =>
  new Set([
    ...publishedKeys,
    ...compileForm(fields).nodes.flatMap(({ field }) => [field.key, ...keysOf(field.showIf), ...keysOf(field.requiredIf)]),
    ...automations.flatMap((automation) => keysOf(automation.when)),
  ]);
