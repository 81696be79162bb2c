// A second, quicker writer of leaves, for values fresh from JSON.parse. The signer uses the canonicalize package, so a check holds
// the two against each other: a slip here could raise a false alarm, but not pass a changed event.
import { FIELDS, hashOfLeaf } from '../event.js';
import { hashOfEvent } from '../log.js';

// eslint-disable-next-line no-control-regex -- These are what JSON escapes.
const ESCAPED = /["\\\0-\x1f]/;
const MAX_SHAPES = 2000;

const quote = (text) => (ESCAPED.test(text) ? JSON.stringify(text) : `"${text}"`);

const shapeFrom = (keys) => {
  const sorted = keys.toSorted();
  return { keys, sorted, openers: sorted.map((key, index) => `${index === 0 ? '{' : ','}${quote(key)}:`) };
};

// Most objects have the keys of an earlier one, so sorting and quoting those is done once.
const shapes = new Map();

const shapeOf = (keys) => {
  const name = keys[0] + keys.length;
  const known = shapes.get(name);
  if (known?.keys.length === keys.length && known.keys.every((key, index) => key === keys[index])) return known;
  if (shapes.size >= MAX_SHAPES) shapes.clear();
  return shapes.set(name, shapeFrom(keys)).get(name);
};

const writeObject = (object, { sorted, openers }) => {
  let text = '';
  for (let index = 0; index < sorted.length; index++) text += openers[index] + write(object[sorted[index]]);
  return `${text}}`;
};

const write = (value) => {
  if (typeof value === 'string') return quote(value);
  if (value === null) return 'null';
  if (typeof value !== 'object') return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(write).join(',')}]`;
  const keys = Object.keys(value);
  return keys.length === 0 ? '{}' : writeObject(value, shapeOf(keys));
};

const EVENT = shapeFrom(FIELDS);

/** The same as `hashOfEvent`, in a third of the time. */
export const quickHashOfEvent = (event) => {
  try {
    return hashOfLeaf(writeObject(event, EVENT));
  } catch {
    return hashOfEvent(event);
  }
};
