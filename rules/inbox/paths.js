// A path names a value in a payload by its keys and list positions, joined with dots: `data.doors.0.name`.
import { own } from '../forms/values.js';

export const MAX_PATH = 200;

const MOST_OFFERED = 300;

const isBranch = (value) => typeof value === 'object' && value !== null;

/** A path without the JSONPath spellings that vendors' manuals use: `$.alerts[0].id` as `alerts.0.id`, and `alerts[*]` as `alerts`. */
export const tidyPath = (path) =>
  path
    .replace(/\[\*?\]$/, '')
    .replace(/\[(\d+)\]/g, '.$1')
    .replace(/^\$?\./, '');

/** The value at a path, or undefined. A key may itself hold dots, as in `{ "event.id": 7 }`. */
export const findAt = (value, path) => {
  if (!isBranch(value)) return undefined;
  let found = own(value, path);
  for (let dot = path.indexOf('.'); dot >= 0 && found === undefined; dot = path.indexOf('.', dot + 1)) {
    found = findAt(own(value, path.slice(0, dot)), path.slice(dot + 1));
  }
  return found;
};

/** What a payload holds, as `{ path, value }`, shallowest first. Of a list, only the first entry is entered. */
export const pathsOf = (payload) => {
  const found = [];
  const enter = (value, prefix) => {
    if (!isBranch(value)) return;
    const entries = Object.entries(Array.isArray(value) ? value.slice(0, 1) : value);
    for (const [key, inner] of entries) {
      if (found.length < MOST_OFFERED && prefix.length + key.length <= MAX_PATH) found.push({ path: prefix + key, value: inner });
    }
  };
  enter(payload, '');
  for (let index = 0; index < found.length; index++) enter(found[index].value, `${found[index].path}.`);
  return found;
};
