// Holds each recorded table against the replay of its events.
import { listOf } from '#rules/text';
import { join, raw, row, rows, sql } from '../../db/query.js';
import { codeOf } from '../../errors.js';
import { foldedRows, openedIn, spansOf } from '../replay.js';
import { columnList, quoted } from '../schema.js';

const ROWS_AT_ONCE = 2000;
const BAD_VALUE = /^22/;

const rowFault = (table, { id, number }, complaint) => ({
  kind: 'row',
  table,
  id,
  message: `Row ${id} of ${table.name}${number ? ` (#${number})` : ''} ${complaint}`,
});

const differing = ({ name, entity, columns }, orgId, after, last) => {
  const each = columns.map(
    (column) => sql`CASE WHEN ${raw(`stored.${quoted(column)} IS DISTINCT FROM wanted.${quoted(column)}`)} THEN ${column}::text END`
  );
  return rows(sql`
    SELECT replayed.id, stored.id IS NULL AS gone, ${raw(entity === 'incident' ? 'wanted.number' : 'NULL')} AS number,
      to_jsonb(array_remove(ARRAY[${join(each)}], NULL)) AS columns
    FROM (${foldedRows(orgId, entity, openedIn(after, last))} OFFSET 0) replayed
    CROSS JOIN LATERAL jsonb_populate_record(NULL::${raw(name)}, replayed.folded) wanted
    LEFT JOIN LATERAL (SELECT ${columnList(columns)} FROM ${raw(name)} WHERE id = replayed.id OFFSET 0) stored ON true
    WHERE ROW(${columnList(columns, 'stored.')}) IS DISTINCT FROM ROW(${columnList(columns, 'wanted.')})
      AND (stored.id IS NOT NULL OR wanted.id IS NOT NULL)
    ORDER BY replayed.seq`);
};

const faultsIn = async (table, orgId, after, last) => {
  try {
    return (await differing(table, orgId, after, last)).map((found) =>
      rowFault(table, found, found.gone ? 'is in the log but has been deleted.' : `differs from the log in ${listOf(found.columns)}.`)
    );
  } catch (error) {
    if (!BAD_VALUE.test(codeOf(error))) throw error;
    // Some event holds a value that its column cannot. Halving the span finds which.
    const middle = after + Math.floor((last - after) / 2);
    if (middle > after) return [...(await faultsIn(table, orgId, after, middle)), ...(await faultsIn(table, orgId, middle, last))];
    const event = await row(sql`SELECT "entityId" AS id FROM audit_events WHERE "orgId" = ${orgId} AND seq = ${last}`);
    return [rowFault(table, event, 'cannot be replayed from its events.')];
  }
};

const droppedColumns = async ({ entity, columns }, orgId) => {
  const first = await row(sql`
    SELECT after FROM audit_events WHERE "orgId" = ${orgId} AND entity = ${entity} AND before IS NULL ORDER BY seq LIMIT 1`);
  return Object.keys(first?.after ?? {}).filter((key) => !columns.includes(key));
};

/** Adds to `findings` each of an organization's rows that is not what its events say. `advance(count)` is awaited after each page. */
export const checkRows = async (table, orgId, findings, advance) => {
  // In a broken log, a key without a column may as well have been forged into the event.
  const dropped = findings.broken ? [] : await droppedColumns(table, orgId);
  if (dropped.length > 0) findings.add({ kind: 'table', message: `The table ${table.name} has lost its column ${listOf(dropped)}.` });
  for await (const { after, last, count } of spansOf(orgId, table.entity)) {
    findings.addAll(await faultsIn(table, orgId, after, last));
    await advance(count);
  }
};

/** Calls `found(orgId, fault)` for each row of a table, in any organization, that no event stored. */
export const findUnloggedRows = async (table, found, advance) => {
  const name = raw(table.name);
  for (let beyond = sql`true`; ;) {
    const { last, count, unlogged } = await row(sql`
      SELECT (array_agg(id ORDER BY id DESC))[1] AS last, count(*), jsonb_agg(id) FILTER (
        WHERE (SELECT 1 FROM audit_events WHERE "entityId" = page.id AND (entity = ${table.entity}) IS TRUE LIMIT 1) IS NULL) AS unlogged
      FROM (SELECT id FROM ${name} WHERE ${beyond} ORDER BY id LIMIT ${ROWS_AT_ONCE}) page`);
    for (const stray of unlogged ? await rows(sql`SELECT id, "orgId" FROM ${name} WHERE id = ANY(${unlogged}::uuid[])`) : []) {
      found(stray.orgId, rowFault(table, stray, 'has no event in the log.'));
    }
    await advance(count);
    if (count < ROWS_AT_ONCE) return;
    beyond = sql`id > ${last}`;
  }
};
