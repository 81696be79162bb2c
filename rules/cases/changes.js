// What a screen sends when a member edits a filed case: only the entries that differ, so that it never undoes a colleague's work.
import { isSame, own } from '../forms/values.js';
import { isRetyped } from '../time/wall.js';
import { settleCase } from './form.js';
import { changedCase, CORRECTABLE, changedPaths, changedTopPaths } from './revisions.js';
import { withRowChanges } from './row-changes.js';
import { idsAt, listsIn, rowsAt, splitPath, valueAt, withRowIds, withRows } from './rows.js';

// In a form each row carries its id, under a key that no question can have.
const ROW_ID = '$rowId';

/** The part of a case that can be corrected. */
export const contentOf = (incident) => Object.fromEntries([...CORRECTABLE, 'answers'].map((key) => [key, incident[key]]));

/** A case's content for a form, which keeps track of its rows as they are changed, added and removed. */
export const editableOf = (incident) =>
  listsIn(incident).reduce(
    (content, list) => {
      const rows = rowsAt(incident, list).map((row, index) => ({ ...row, [ROW_ID]: idsAt(incident, list)[index] }));
      return withRows(content, list, rows);
    },
    { ...contentOf(incident), tracksRows: true }
  );

const tidy = (value) => (typeof value === 'string' ? value.trim() : value);
const tidied = ({ [ROW_ID]: _id, ...values }) => Object.fromEntries(Object.entries(values).map(([key, value]) => [key, tidy(value)]));

// The case as some edited content would leave it. A new row's id starts with `prefix`.
const editedCase = (type, incident, { tracksRows, ...content }, prefix = 'new') => {
  const edited = { ...incident, ...tidied(content) };
  const occurredAt = isRetyped(incident.occurredAt, edited.occurredAt) ? incident.occurredAt : edited.occurredAt;
  const settled = { ...edited, occurredAt, persons: edited.persons.map(tidied), answers: settleCase(type, edited).answers };
  const trackedLists = tracksRows ? listsIn(content) : [];
  const idsIn = (list) => rowsAt(content, list).map((row) => own(row, ROW_ID));
  return withRowIds(incident, settled, prefix, Object.fromEntries(trackedLists.map((list) => [list, idsIn(list)])));
};

/** The paths at which some edited content differs from a case, once the form has settled. */
export const editedPaths = (type, incident, content) => changedPaths(incident, editedCase(type, incident, content));

const changesAt = (paths, edited) => {
  const changes = {};
  for (const path of paths) {
    const { answerKey } = splitPath(path);
    if (answerKey) changes.answers = { ...changes.answers, [answerKey]: valueAt(edited, path) };
    else changes[path] = valueAt(edited, path);
  }
  return changes;
};

/** The entries, with lists whole, that would turn a case into some edited content. A cleared or newly hidden answer is null. */
export const changesBetween = (type, incident, content) => {
  const edited = editedCase(type, incident, content);
  return changesAt(changedTopPaths(incident, edited), edited);
};

// A row that a colleague has removed since is added back whole, or if both removed it, left alone.
const rowChangesAt = (paths, edited, present) => {
  const changes = new Map();
  for (const path of paths) {
    const { top: list, rowId, key } = splitPath(path);
    const rowPath = `${list}.${rowId}`;
    const row = valueAt(edited, rowPath);
    const isThere = Boolean(valueAt(present, rowPath));
    const note = (action, values) => changes.set(rowPath, { list, rowId, action, ...(values && { values }) });
    if (row && isThere) note('change', key ? { ...changes.get(rowPath)?.values, [key]: valueAt(edited, path) } : row);
    else if (row) note('add', row);
    else if (isThere) note('remove');
  }
  return [...changes.values()];
};

/**
 * The `{ changes, rows }` to send for content that was edited from `base`, now that the case stands as `present`.
 * A new row's id starts with `prefix`.
 */
export const correctionFor = (type, { base, content }, present, prefix) => {
  const edited = editedCase(type, base, content, prefix);
  const paths = changedPaths(base, edited);
  const isInRow = (path) => splitPath(path).rowId !== undefined;
  const whole = paths.filter((path) => !isInRow(path));
  return { changes: changesAt(whole, edited), rows: rowChangesAt(paths.filter(isInRow), edited, present) };
};

/** A case's content with some changes laid over it. */
export const withChanges = (incident, changes) => ({ ...contentOf(incident), ...changes, answers: { ...incident.answers, ...changes.answers } });

/** The case as a correction's `{ changes, rows }` would leave it. */
export const correctedCase = (type, incident, { changes, rows }) => {
  const content = withChanges(incident, withRowChanges(incident, changes, rows));
  return changedCase(incident, { ...content, answers: settleCase(type, { ...incident, ...content }).answers });
};

/** Those of some paths that somebody else has given another value since the editing began from `base`. */
export const clashingPaths = (paths, base, present) => paths.filter((path) => !isSame(valueAt(base, path), valueAt(present, path)));
