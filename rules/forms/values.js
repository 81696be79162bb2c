import { assertStorable } from '../input.js';

/** Whether a value is a JSON object, and not a list or null. */
export const isMap = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** A map's own value for a key, so that a key such as `constructor` is as ordinary as any other. */
export const own = (map, key) => (map != null && Object.prototype.hasOwnProperty.call(map, key) ? map[key] : undefined);

/** Whether a value counts as an answer: `false` and 0 do; blank text, an empty list and a person with no name or contact do not. */
export const isAnswered = (value) => {
  if (typeof value === 'string') return value.trim() !== '';
  if (Array.isArray(value)) return value.length > 0;
  if (isMap(value))
    return Object.keys(value).some((key) => key !== 'role' && value[key] != null && (typeof value[key] !== 'string' || value[key].trim() !== ''));
  return typeof value === 'number' || typeof value === 'boolean';
};

/** Whether two JSON values are equal, whatever the order of their keys. An absent value equals null. */
export const isSame = (a, b) => {
  if (a === b || (a == null && b == null)) return true;
  if (Array.isArray(a)) return Array.isArray(b) && a.length === b.length && a.every((item, index) => isSame(item, b[index]));
  return isMap(a) && isMap(b) && Object.keys({ ...a, ...b }).every((key) => isSame(own(a, key), own(b, key)));
};

/** A copy of a map without its null and undefined entries. */
export const withoutEmpty = (map) => Object.fromEntries(Object.entries(map).filter(([, value]) => value != null));

/** Text cut to a length with an ellipsis, never through the middle of an emoji. */
export const shorten = (text, max) => (text.length <= max ? text : `${text.slice(0, max - 1).replace(/[\ud800-\udbff]$/, '')}…`);

/** Any JSON value as text. */
export const asText = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value));

/** A value as a message quotes it. */
export const quote = (value) => `"${shorten(String(value), 80)}"`;

/** Why some shallow JSON could not be stored, by path (`body` for a bare value); undefined if it could. */
export const unstorable = (value) => {
  try {
    return assertStorable(value);
  } catch (problem) {
    return problem.fields;
  }
};
