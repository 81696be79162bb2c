// The whole check of the record: guards, history, tables and media. It only reads the database, a page at a time.
import { listOf } from '#rules/text';
import { columnsOf } from '../../db/catalog.js';
import { guardFaults } from '../../db/guards/faults.js';
import { RECORDED_TABLES } from '../../db/tables.js';
import { lowerAlarm, raiseAlarm, writeState } from '../alarm.js';
import { logSizes } from '../log.js';
import { foldersOfRecord } from '../tree.js';
import { Findings } from './findings.js';
import { checkHistory } from './history.js';
import { checkMedia } from './media.js';
import { checkRows, findUnloggedRows } from './tables.js';

/**
 * Checks one organization, or all that the database or DATA_DIR knows of, and sets or lifts their alarms. Returns the faults of the
 * `database` as a whole, and `organizations`: `{ orgId, findings, size, checkpoint, matchesSaved, files }` each.
 *
 * `onProgress({ orgId, stage, done, total })` is awaited after each page, so it sets the pace, and may throw to stop the check.
 * `saved` is `{ orgId, size, root }` of a checkpoint kept elsewhere. `onFault(orgId, fault)` hears of every fault.
 */
export const checkRecord = async ({ only, saved, onProgress, onFault } = {}) => {
  const lookedAt = new Date().toISOString();
  const known = foldersOfRecord();
  const sizes = await logSizes();
  const orgIds = only ? [only] : [...new Set([...known, ...sizes.keys(), ...(saved ? [saved.orgId] : [])])].sort();
  const results = new Map();
  const resultOf = (orgId) => {
    if (!results.has(orgId)) results.set(orgId, { orgId, findings: new Findings((fault) => onFault?.(orgId, fault)), size: 0, files: 0 });
    return results.get(orgId);
  };
  const counter = (orgId, stage, total) => {
    let done = 0;
    return (count) => onProgress?.({ orgId, stage, done: (done += count), total });
  };

  const tables = [];
  const database = [];
  for (const table of RECORDED_TABLES) {
    const columns = await columnsOf(table.name);
    const lost = table.columns.filter((column) => !columns.includes(column));
    const complaint = columns.length === 0 ? 'was dropped' : `has lost its column ${listOf(lost)}`;
    if (lost.length === 0) tables.push(table);
    else database.push({ kind: 'table', message: `The table ${table.name} ${complaint}.` });
  }
  database.push(...(await guardFaults()));

  for (const orgId of orgIds) {
    const result = resultOf(orgId);
    const { findings } = result;
    const advance = counter(orgId, 'hashing events', sizes.get(orgId));
    Object.assign(result, await checkHistory(orgId, findings, { saved: saved?.orgId === orgId ? saved : undefined, advance }));
    const replayed = counter(orgId, 'replaying events', result.size);
    for (const table of tables) await checkRows(table, orgId, findings, replayed);
    result.files = await checkMedia(orgId, findings, counter(orgId, 'hashing files'));
  }

  const searched = counter(only, 'looking for rows without events');
  const found = (orgId, fault) => (!only || orgId === only) && resultOf(orgId).findings.add(fault);
  for (const table of tables) await findUnloggedRows(table, found, searched);

  for (const { orgId, findings, size, files } of results.values()) {
    if (size === 0 && !known.includes(orgId)) continue;
    const count = findings.count + database.length;
    if (count > 0) raiseAlarm(orgId, lookedAt, [...findings.faults, ...database], count);
    else lowerAlarm(orgId, lookedAt);
    writeState(orgId, 'checked', { startedAt: lookedAt, at: new Date().toISOString(), events: size, files, faults: count });
  }
  return { database, organizations: [...results.values()] };
};
