import { isSame } from '../forms/values.js';
import { fold } from '../text.js';

/** A list with the item at an index replaced by any number of others. */
export const replaceAt = (list, index, ...items) => [...list.slice(0, index), ...items, ...list.slice(index + 1)];

/** A list with one item moved to another index, or to the nearest end. */
export const moveTo = (list, from, to) => {
  const rest = replaceAt(list, from);
  const index = Math.max(0, Math.min(rest.length, to));
  return [...rest.slice(0, index), list[from], ...rest.slice(index)];
};

const isUnset = (value) => value == null || value === '' || value === false || (typeof value === 'object' && Object.keys(value).length === 0);

/** Whether two settings differ. An absent key, null, false, blank text and an empty list all mean the same. */
export const differs = (a, b) => !(isUnset(a) && isUnset(b)) && !isSame(a, b);

/** A record with some settings changed. One that is cleared is left out, unless it is named in `kept`. */
export const patch = (record, changes, kept) =>
  Object.fromEntries(
    Object.entries({ ...record, ...changes }).filter(([key, value]) => kept.includes(key) || !Object.keys(changes).includes(key) || !isUnset(value))
  );

/** The first of "name", "name 2", "name 3"… that is not taken in any letter case. */
export const freeName = (name, taken, separator = ' ') => {
  const used = new Set([...taken].map(fold));
  let candidate = name;
  for (let count = 2; used.has(fold(candidate)); count++) candidate = `${name}${separator}${count}`;
  return candidate;
};

/** A list as a Map by a name that may repeat; each key is the name with its count so far, such as "a#2". */
export const indexBy = (list, nameOf) => {
  const counts = new Map();
  return new Map(
    list.map((item) => {
      const name = nameOf(item);
      counts.set(name, (counts.get(name) ?? 0) + 1);
      return [`${name}#${counts.get(name)}`, item];
    })
  );
};

/** Whether the items that two lists share come in another order. */
export const isReordered = (before, after) => {
  const [inBefore, inAfter] = [new Set(before), new Set(after)];
  const shared = after.filter((item) => inBefore.has(item));
  return before.filter((item) => inAfter.has(item)).some((item, index) => item !== shared[index]);
};
