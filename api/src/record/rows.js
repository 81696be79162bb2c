// Holds stored rows against their replay. The database compares them, since it knows each column's own type.
import { listOf } from '#rules/text';
import { columnList, quoted } from '../db/catalog.js';
import { join, raw, rows, sql } from '../db/query.js';
import { codeOf } from '../errors.js';
import { ofEntity } from './replay.js';

const BAD_VALUE = /^22/;

/** The fault of one row of a table. */
export const rowFault = (table, { id, number }, complaint) => ({
  kind: 'row',
  table,
  id,
  message: `Row ${id} of ${table.name}${number ? ` (#${number})` : ''} ${complaint}`,
});

const compare = ({ name, entity, columns }, orgId, replayed) => {
  const each = columns.map(
    (column) => sql`CASE WHEN ${raw(`stored.${quoted(column)} IS DISTINCT FROM wanted.${quoted(column)}`)} THEN ${column}::text END`
  );
  const given = JSON.stringify(replayed.map(({ id, lastSeq, folded }) => ({ id, lastSeq, folded })));
  return rows(sql`
    SELECT replayed.id, stored.id IS NULL AS gone, ${raw(entity === 'incident' ? 'wanted.number' : 'NULL')} AS number,
      to_jsonb(array_remove(ARRAY[${join(each)}], NULL)) AS columns,
      (SELECT max(seq) FROM audit_events WHERE "entityId" = replayed.id AND ${ofEntity(orgId, entity)}) > replayed."lastSeq" AS "hasMoved"
    FROM jsonb_to_recordset(${given}) replayed(id uuid, "lastSeq" numeric, folded jsonb)
    CROSS JOIN LATERAL jsonb_populate_record(NULL::${raw(name)}, replayed.folded) wanted
    LEFT JOIN LATERAL (SELECT ${columnList(columns)} FROM ${raw(name)} WHERE id = replayed.id OFFSET 0) stored ON true
    WHERE ROW(${columnList(columns, 'stored.')}) IS DISTINCT FROM ROW(${columnList(columns, 'wanted.')})
      AND (stored.id IS NOT NULL OR wanted.id IS NOT NULL)`);
};

/** For each replayed row that is stored otherwise, its `fault`, and whether it `hasMoved` by a later event than the replay saw. */
export const differingRows = async (table, orgId, replayed) => {
  try {
    return (await compare(table, orgId, replayed)).map((found) => ({
      fault: rowFault(table, found, found.gone ? 'is in the log but has been deleted.' : `differs from the log in ${listOf(found.columns)}.`),
      // A forged seq may lie beyond what a JavaScript number can count to, and would seem to move for ever.
      hasMoved: found.hasMoved && Number.isSafeInteger(replayed.find(({ id }) => id === found.id).lastSeq),
    }));
  } catch (error) {
    if (!(error instanceof RangeError) && !BAD_VALUE.test(codeOf(error))) throw error;
    if (replayed.length === 1) return [{ fault: rowFault(table, replayed[0], 'cannot be replayed from its events.') }];
    // Some event holds a value that its column cannot. Halving the batch finds which.
    const middle = Math.floor(replayed.length / 2);
    return [...(await differingRows(table, orgId, replayed.slice(0, middle))), ...(await differingRows(table, orgId, replayed.slice(middle)))];
  }
};
