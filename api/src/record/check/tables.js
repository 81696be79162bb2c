// Holds each recorded table against the replay of its events.
import { raw, row, rows, sql } from '../../db/query.js';
import { mismatchFault } from '../mismatches.js';
import { replayRows, replayTable } from '../replay.js';
import { differingRows, rowFault } from '../rows.js';

const ROWS_AT_ONCE = 2000;

// A row that was written to after its replay is replayed again, so the check holds however busy the server is.
const faultsAmong = async (table, orgId, replayed) => {
  const differing = await differingRows(table, orgId, replayed);
  const faults = differing.filter(({ hasMoved }) => !hasMoved).map(({ fault }) => fault);
  const moved = differing.filter(({ hasMoved }) => hasMoved).map(({ fault }) => fault.id);
  for await (const again of replayRows(table, orgId, moved)) faults.push(...(await faultsAmong(table, orgId, again)));
  return faults;
};

/**
 * Adds to `findings` each of an organization's rows that is not what its events say, and each event that does not follow from those
 * before it. `advance(count)` is awaited after each page.
 */
export const checkRows = async (table, orgId, findings, advance) => {
  for await (const replayed of replayTable(table, orgId)) {
    // After an event that was lost or changed, mismatches are only what is to be expected.
    for (const mismatch of replayed.flatMap(({ mismatches }) => mismatches).filter(({ event }) => event.seq < findings.firstWrong)) {
      const fault = await mismatchFault(orgId, mismatch);
      if (fault) findings.add(fault);
    }
    findings.addAll(await faultsAmong(table, orgId, replayed));
    await advance(replayed.reduce((sum, { count }) => sum + count, 0));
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
