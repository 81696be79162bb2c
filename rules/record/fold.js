// How events add up to a row. A key of `before` or `after` is a field's name, or a JSON Pointer (RFC 6901) to a part of a field, such as
// /answers/injury. A part that only `after` has was added, and one that only `before` has was removed. Lists grow and shrink at their end.
import { isMap, isSame, own } from '../forms/values.js';

// Past this many changed parts a value is stored whole, since the database copies the whole field for each part that it sets.
const MOST_PARTS = 100;

const mapOf = (value) => (isMap(value) ? value : {});
const isPointer = (key) => key.startsWith('/');
const escapeStep = (step) => String(step).replace(/~/g, '~0').replace(/\//g, '~1');
const unescapeStep = (step) => step.replace(/~1/g, '/').replace(/~0/g, '~');

/** The steps from a row to what a key names: `['answers', 'injury']`, or a field's name alone. */
export const pathOf = (key) => (isPointer(key) ? key.slice(1).split('/').map(unescapeStep) : [key]);

const readPath = (row, path) => path.reduce(own, row);

// Shorter first, so that a list's item 9 is added before its item 10.
const pointersOf = ({ before, after }) =>
  Object.keys({ ...mapOf(before), ...mapOf(after) })
    .filter(isPointer)
    .sort((a, b) => a.length - b.length || (a < b ? -1 : 1));

/** Whether an event names parts of fields. */
export const hasParts = (event) => pointersOf(event).length > 0;

// A copy of a map or list with the part at a path replaced, or with `undefined` removed.
const withPart = (whole, [step, ...rest], value) => {
  const part = rest.length > 0 ? withPart(own(whole, step), rest, value) : value;
  if (Array.isArray(whole)) {
    if (part === undefined) return whole.slice(0, -1);
    if (step < whole.length) return whole.map((item, index) => (String(index) === step ? part : item));
    return [...whole, part];
  }
  const copy = { ...mapOf(whole), [step]: part };
  if (part === undefined) delete copy[step];
  return copy;
};

/** A row as an event leaves it. The row that was given is not changed, and is undefined before its first event. */
export const applyEvent = (row, event) => {
  let next = { ...row, ...mapOf(event.after) };
  if (event.before === null) return next;
  for (const pointer of pointersOf(event)) {
    delete next[pointer];
    next = withPart(next, pathOf(pointer), own(event.after, pointer));
  }
  return next;
};

/** The rows of an entity as some events leave them, in the order in which they joined the record, each with that time as `recordedAt`. */
export const foldRows = (events, entity) => {
  const rows = new Map();
  for (const event of events) {
    if (event.entity === entity) rows.set(event.entityId, applyEvent(rows.get(event.entityId) ?? { recordedAt: event.at }, event));
  }
  return [...rows.values()];
};

const isRows = (value) => Array.isArray(value) && value.length > 0 && value.every(isMap);
const isDivisible = (was, is) => (isMap(was) && isMap(is)) || (isRows(was) && isRows(is));
const isIdentical = (was, is) => was === is || JSON.stringify(was) === JSON.stringify(is);

// Each difference between two values, as `[pointer, was, is]`.
const differences = (pointer, was, is) => {
  if (!isDivisible(was, is)) return isIdentical(was, is) ? [] : [[pointer, was, is]];
  const parts = Object.keys({ ...was, ...is }).flatMap((step) => differences(`${pointer}/${escapeStep(step)}`, own(was, step), own(is, step)));
  return parts.length > MOST_PARTS ? [[pointer, was, is]] : parts;
};

const changedParts = (field, was, is) => differences(`/${field}`, was, is).map(([key, ...values]) => [key === `/${field}` ? field : key, ...values]);

const sidesOf = (parts) => {
  const side = (place) => Object.fromEntries(parts.filter((part) => part[place] !== undefined).map((part) => [part[0], part[place]]));
  return { before: side(1), after: side(2) };
};

/** A change's `before` and `after`, with only the changed parts of some fields. */
export const inParts = ({ before, after }, fields) =>
  sidesOf(
    Object.keys({ ...before, ...after }).flatMap((key) =>
      fields.includes(key) ? changedParts(key, before[key], after[key]) : [[key, before[key], after[key]]]
    )
  );

/** An event with whole fields in place of parts, given its row as it `was` and as it `is` afterwards. */
export const inWhole = (event, was, is) => {
  const fields = pointersOf(event).map((pointer) => pathOf(pointer)[0]);
  if (fields.length === 0) return event;
  const whole = (side, row) => {
    const alreadyWhole = Object.entries(mapOf(side)).filter(([key]) => !isPointer(key));
    return Object.fromEntries([...alreadyWhole, ...fields.map((field) => [field, own(row, field)])]);
  };
  return { ...event, before: whole(event.before, was), after: whole(event.after, is) };
};

/**
 * Compares an event's `before` with the `row` that earlier events made. Gives `{ logged, found }` for the keys that differ, or null.
 * A field that the row lacks is skipped. So is an `adopt` event, whose purpose is to record such a difference.
 */
export const mismatchOf = (row, event) => {
  if (event.action === 'adopt') return null;
  if (event.before === null) return row?.id ? { logged: { id: row.id }, found: {} } : null;
  const before = mapOf(event.before);
  const parts = [...new Set([...Object.keys(before), ...pointersOf(event)])].flatMap((key) => {
    const path = pathOf(key);
    const logged = readPath(row, path);
    if (own(row, path[0]) === undefined || isSame(logged, own(before, key))) return [];
    return isPointer(key) ? differences(key, logged, own(before, key)) : changedParts(key, logged, before[key]);
  });
  const { before: logged, after: found } = sidesOf(parts);
  return parts.length > 0 ? { logged, found } : null;
};

/**
 * Whether one of the record's own `entries` explains an event's mismatch: a `mismatch` entry that names the event, or a later
 * `resume` whose intact history ends before it.
 */
export const isAccountedFor = (event, entries) =>
  entries.some(({ seq, action, after }) =>
    action === 'mismatch' ? after?.eventId === event.id : action === 'resume' && seq > event.seq && after?.kept <= event.seq
  );
