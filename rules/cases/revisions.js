// A case's `revisions` has an item for each entry that changed after it was filed, by path: the `version` and `writeId` that last
// changed it, and if it was `corrected`, its `original`. A row that was added has the original null; one that was removed, the row.
import { isSame, own, withoutEmpty } from '../forms/values.js';
import { idsAt, isRowPath, isRows, changedKeys, matchRows, changedRowPaths, rowsAt, splitPath, valueAt, withRowIds } from './rows.js';

export const CORRECTABLE = ['title', 'severity', 'siteId', 'location', 'occurredAt', 'persons'];

/** The paths, such as `title` and `answers.injured`, at which two reports differ. */
export const changedTopPaths = (before, after) => {
  const answers = Object.keys({ ...before.answers, ...after.answers }).map((key) => `answers.${key}`);
  return [...CORRECTABLE, ...answers].filter((path) => !isSame(valueAt(before, path), valueAt(after, path)));
};

/** The paths at which two reports differ, down to the values of their rows. */
export const changedPaths = (before, after) =>
  changedTopPaths(before, after).flatMap((path) =>
    isRows(valueAt(before, path)) || isRows(valueAt(after, path)) ? changedRowPaths(before, after, path) : [path]
  );

/** Whether one path is another, or lies inside it. */
export const isWithin = (path, outer) => path === outer || path.startsWith(`${outer}.`);

// Version 1.0.0 kept one revision for a whole corrected list. This splits it into one for each row and value that changed.
const splitByRow = (incident, list, { original, ...revision }) => {
  const [was, is, ids] = [original ?? [], rowsAt(incident, list), idsAt(incident, list)];
  const places = matchRows(was, is);
  const item = (path, value) => [`${list}.${path}`, { ...revision, original: value ?? null }];
  const itemsOf = (row, index) => {
    const first = was[places[index]];
    return first ? changedKeys(first, row).map((key) => item(`${ids[index]}.${key}`, own(first, key))) : [item(ids[index], null)];
  };
  const removed = was.flatMap((row, index) => (places.includes(index) ? [] : [item(`removed-${index}`, row)]));
  return [[list, { ...revision, corrected: false }], ...is.flatMap(itemsOf), ...removed];
};

/** A case's revisions, with every corrected list split into one revision for each changed row or value. */
export const revisionsOf = (incident) =>
  Object.fromEntries(
    Object.entries(incident.revisions).flatMap(([path, revision]) => {
      const isWholeList = revision.corrected && (isRows(revision.original) || isRows(valueAt(incident, path)));
      return isWholeList ? splitByRow(incident, path, revision) : [[path, revision]];
    })
  );

// Deletes the revisions of a removed row's values, and gives the row as it was first reported.
const takeRow = (revisions, path, row) => {
  const first = { ...row };
  for (const inner of Object.keys(revisions).filter((other) => other.startsWith(`${path}.`))) {
    if (revisions[inner].corrected) first[splitPath(inner).key] = revisions[inner].original;
    delete revisions[inner];
  }
  return withoutEmpty(first);
};

/** A case with some changes laid over it and its rows identified. `changes.answers` is the whole new map. */
export const changedCase = (incident, { rowIds, ...changes }, writeId) =>
  withRowIds(incident, { ...incident, ...changes }, writeId ?? incident.version + 1, rowIds);

/** The changes together with the `revisions` and `rowIds` that they cause in the next step. A correction keeps the value that it first replaced. */
export const withRevisions = (incident, { rowIds, ...changes }, { writeId, corrected }) => {
  const after = changedCase(incident, { ...changes, rowIds }, writeId);
  const revisions = revisionsOf(incident);
  for (const path of changedPaths(incident, after)) {
    const value = valueAt(incident, path);
    const original = value && isRowPath(path) ? takeRow(revisions, path, value) : value;
    const earlier = revisions[path];
    const history = earlier?.corrected ? earlier : { corrected, ...(corrected && { original }) };
    revisions[path] = { ...history, version: incident.version + 1, writeId: writeId ?? null };
  }
  return { ...changes, revisions, ...(!isSame(after.rowIds, incident.rowIds ?? {}) && { rowIds: after.rowIds }) };
};

/** The rows that corrections have taken out of a list, each `{ path, original }`. The case's `revisions` must come from `revisionsOf`. */
export const removedRows = (incident, list) =>
  Object.entries(incident.revisions).flatMap(([path, { original }]) => {
    const isRemoved = splitPath(path).top === list && isRowPath(path) && original && !valueAt(incident, path);
    return isRemoved ? [{ path, original }] : [];
  });
