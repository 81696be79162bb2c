// Changes to single rows of a list, which leave its other rows to whoever else is working on them.
import { z } from 'zod';
import { withoutEmpty } from '../forms/values.js';
import { oneOf } from '../input.js';
import { invalid, Problem } from '../problem.js';
import { answersInput } from './content.js';
import { rowsAt, rowsById, valueAt, withRows } from './rows.js';

const MAX_ROW_CHANGES = 2000;

const rowChange = z.object({
  list: z.string('Name the list.').regex(/^(persons|answers\.[^.]+)$/, 'Name the list as "persons" or "answers.<key>".'),
  rowId: z.string("Give the row's id as text.").regex(/^[\w-]{1,64}$/, 'A row id has 1 to 64 letters, digits and hyphens.'),
  action: oneOf(['add', 'change', 'remove']),
  values: answersInput.optional(),
});

export const rowChangesInput = z
  .array(rowChange, 'Give the changes to rows as a list.')
  .max(MAX_ROW_CHANGES, `Change at most ${MAX_ROW_CHANGES} rows at once.`)
  .optional();

/** The paths that some row changes are aimed at. */
export const pathsOfRowChanges = (rows = []) =>
  rows.flatMap(({ list, rowId, action, values = {} }) =>
    action === 'change' ? Object.keys(values).map((key) => `${list}.${rowId}.${key}`) : [`${list}.${rowId}`]
  );

const changedList = (incident, list, changes) => {
  const rows = rowsById(incident, list);
  for (const { rowId, action, values } of changes) {
    if (rows.has(rowId) === (action === 'add')) {
      throw new Problem('conflict', `Someone else ${action === 'add' ? 'added' : 'removed'} that entry first.`, { current: incident });
    }
    if (action === 'remove') rows.delete(rowId);
    else rows.set(rowId, withoutEmpty({ ...rows.get(rowId), ...values }));
  }
  return rows;
};

/** Some `changes` to a case, with each list that `rows` touch added whole, and those lists' `rowIds`. */
export const withRowChanges = (incident, changes, rows = []) =>
  [...new Set(rows.map(({ list }) => list))].reduce((sofar, list) => {
    if (valueAt(changes, list)) throw invalid({ rows: `Either replace ${list} whole or change its rows, but not both.` });
    const changed = changedList(
      incident,
      list,
      rows.filter((change) => change.list === list)
    );
    return { ...withRows(sofar, list, [...changed.values()]), rowIds: { ...sofar.rowIds, [list]: [...changed.keys()] } };
  }, changes);

/** Throws if a row was added to a list that the settled report no longer asks for, where it would be dropped without a word. */
export const assertRowsKept = (report, rows = []) => {
  const lost = rows.find(({ list, action }) => action === 'add' && rowsAt(report, list).length === 0);
  if (lost) throw invalid({ [lost.list]: 'With its other answers, the case no longer asks this.' });
};
