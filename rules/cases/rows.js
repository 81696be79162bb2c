// The persons and each repeat are lists of rows. A row's id is kept beside its list, in `rowIds`, so that it stays the same row when
// others come and go. A list that `rowIds` leaves out has its rows' positions as their ids.
//
// A path names an entry of a report: `location`, `answers.injury`, a row `answers.injured.<id>`, or a value `persons.<id>.name`.
import { isMap, isSame, own } from '../forms/values.js';

/** A path's parts: its `top` entry, that entry's `answerKey` if it is an answer, and inside a list the `rowId` and the row's `key`. */
export const splitPath = (path) => {
  const [first, ...rest] = path.split('.');
  const answerKey = first === 'answers' ? rest.shift() : undefined;
  const [rowId, key] = rest;
  return { top: answerKey === undefined ? first : `answers.${answerKey}`, answerKey, rowId, key };
};

/** Whether a path names a whole row, and not a list or one of the row's values. */
export const isRowPath = (path) => {
  const { rowId, key } = splitPath(path);
  return rowId !== undefined && key === undefined;
};

/** Whether a value is a list of rows, and not of options. */
export const isRows = (value) => Array.isArray(value) && value.length > 0 && value.every(isMap);

const topValueAt = (report, path) => {
  const { top, answerKey } = splitPath(path);
  return answerKey === undefined ? own(report, top) : own(report.answers, answerKey);
};

/** The rows of a report's list, such as `persons` or `answers.injured`. */
export const rowsAt = (report, list) => (isRows(topValueAt(report, list)) ? topValueAt(report, list) : []);

/** The ids of a list's rows, in order. */
export const idsAt = (report, list) => own(report.rowIds, list) ?? rowsAt(report, list).map((_row, index) => String(index));

/** A list's rows by id, in order. */
export const rowsById = (report, list) => {
  const rows = rowsAt(report, list);
  return new Map(idsAt(report, list).map((id, index) => [id, rows[index]]));
};

/** The value at any path, or null. */
export const valueAt = (report, path) => {
  const { top, rowId, key } = splitPath(path);
  if (rowId === undefined) return topValueAt(report, top) ?? null;
  const row = rowsById(report, top).get(rowId);
  return (key === undefined ? row : own(row, key)) ?? null;
};

/** The paths of the lists that have rows in a report. */
export const listsIn = (report) =>
  ['persons', ...Object.keys(report.answers ?? {}).map((key) => `answers.${key}`)].filter((list) => rowsAt(report, list).length > 0);

/** A report, or some changes to one, with a list's rows replaced. */
export const withRows = (report, list, rows) => {
  const { answerKey } = splitPath(list);
  return answerKey === undefined ? { ...report, [list]: rows } : { ...report, answers: { ...report.answers, [answerKey]: rows } };
};

// A person with no contact is stored with an empty one.
const valueIn = (row, key) => (own(row, key) === '' ? null : own(row, key));

/** The keys at which two rows differ. */
export const changedKeys = (was, is) => Object.keys({ ...was, ...is }).filter((key) => !isSame(valueIn(was, key), valueIn(is, key)));

// The share of values that two rows have in common, plus 0.01 so that even wholly different rows are paired by position.
const likeness = (was, is) => 1.01 - changedKeys(was, is).length / Math.max(Object.keys({ ...was, ...is }).length, 1);

/** For each row of `after`, the position of the row in `before` that it is a version of, or undefined if it is new. Order is kept. */
export const matchRows = (before, after) => {
  // best[i][j] is the greatest total likeness that the rows from before[i] and after[j] on can reach.
  const best = Array.from({ length: before.length + 1 }, () => new Array(after.length + 1).fill(0));
  const paired = (i, j) => likeness(before[i], after[j]) + best[i + 1][j + 1];
  for (let i = before.length - 1; i >= 0; i--) {
    for (let j = after.length - 1; j >= 0; j--) best[i][j] = Math.max(paired(i, j), best[i + 1][j], best[i][j + 1]);
  }
  const places = after.map(() => undefined);
  for (let i = 0, j = 0; i < before.length && j < after.length;) {
    if (best[i][j] === paired(i, j)) places[j++] = i++;
    else if (best[i][j] === best[i + 1][j]) i++;
    else j++;
  }
  return places;
};

const idsFollowing = (before, after, list, known) => {
  const [was, is, ids] = [rowsAt(before, list), rowsAt(after, list), idsAt(before, list)];
  if (isSame(was, is)) return ids;
  return own(known, list) ?? matchRows(was, is).map((place) => ids[place]);
};

/**
 * A report that follows `before`, with its `rowIds`. `known` has the ids of the lists whose rows were tracked; other lists are
 * matched by what they hold. A row that is left without an id is new, and gets one that starts with `prefix`.
 */
export const withRowIds = (before, after, prefix, known) => {
  const lists = listsIn(after).map((list) => {
    const ids = idsFollowing(before, after, list, known);
    return [list, ids.map((id, index) => id ?? `${prefix}-${index}`)];
  });
  const isListed = ([list, ids]) => own(before.rowIds, list) || !isSame(ids, idsAt(before, list));
  return { ...after, rowIds: Object.fromEntries(lists.filter(isListed)) };
};

/** The paths at which a list differs between two reports: each row that came or went, and each changed value of a row that stayed. */
export const changedRowPaths = (before, after, list) => {
  const [was, is] = [rowsById(before, list), rowsById(after, list)];
  const ids = new Set([...was.keys(), ...is.keys()]);
  return [...ids].flatMap((id) => {
    if (!was.has(id) || !is.has(id)) return [`${list}.${id}`];
    return changedKeys(was.get(id), is.get(id)).map((key) => `${list}.${id}.${key}`);
  });
};
