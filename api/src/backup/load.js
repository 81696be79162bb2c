// Fills an empty database from an unpacked backup. It runs inside `restore`'s transaction.
import fs from 'node:fs';
import path from 'node:path';
import { columnList } from '../db/catalog.js';
import { dropIndexes } from '../db/indexes.js';
import { raw, rows, sql } from '../db/query.js';
import { BACKED_UP_TABLES, RECORDED_TABLES } from '../db/tables.js';
import { OperatorError } from '../errors.js';
import { FIELDS } from '../models/audit-event-pages.js';
import { logSizes } from '../record/log.js';
import { replayTable } from '../record/replay.js';

const LOG = { name: 'audit_events', columns: [...FIELDS, 'tag', 'fingerprint'], defaults: {} };
const MAX_LINE = 64 * 2 ** 20;

// Lines are split here because readline would also split at U+2028, which JSON leaves unescaped.
async function* batchesOf(file) {
  let rest = '';
  for await (const chunk of fs.createReadStream(file, { encoding: 'utf8', highWaterMark: 2 ** 20 })) {
    const lines = (rest + chunk).split('\n');
    rest = lines.pop();
    if (rest.length > MAX_LINE) throw new OperatorError(`The backup's ${path.basename(file)} holds a line that is too long.`);
    if (lines.length > 0) yield lines;
  }
  if (rest) yield [rest];
}

// A column that is newer than the backup takes its default.
const insertRows = ({ name, columns, defaults }, json) =>
  rows(sql`INSERT INTO ${raw(name)} (${columnList(columns)}) OVERRIDING SYSTEM VALUE SELECT ${columnList(columns)}
           FROM jsonb_populate_recordset(jsonb_populate_record(NULL::${raw(name)}, ${JSON.stringify(defaults)}), ${json})`);

const loadFile = async (table, file, advance) => {
  for await (const lines of batchesOf(file)) {
    await insertRows(table, `[${lines.join(',')}]`);
    advance?.(lines.length);
  }
};

const catchUpSequences = async (table) => {
  const counted = await rows(sql`SELECT attname AS name, pg_get_serial_sequence(${table}, attname) AS sequence FROM pg_attribute
                                 WHERE attrelid = to_regclass(${table}) AND attnum > 0 AND NOT attisdropped`);
  for (const { name, sequence } of counted.filter((column) => column.sequence)) {
    await rows(sql`SELECT setval(${sequence}, max(${columnList([name])})) FROM ${raw(table)}`);
  }
};

const replay = async (table, orgId, advance) => {
  for await (const replayed of replayTable(table, orgId)) {
    await insertRows(table, JSON.stringify(replayed.map(({ folded }) => folded).filter(({ id }) => id)));
    advance(replayed.reduce((sum, { count }) => sum + count, 0));
  }
};

const indexingAfter = async (tables, load, onProgress) => {
  const indexes = await dropIndexes(tables);
  await load();
  for (const [done, index] of indexes.entries()) {
    onProgress({ stage: 'building indexes', done, total: indexes.length });
    await rows(index);
  }
};

const filesIn = (folder) => (fs.existsSync(folder) ? fs.readdirSync(folder).map((name) => path.join(folder, name)) : []);

export const loadDatabase = async (folder, onProgress) => {
  const counter =
    (stage, total, done = 0) =>
    (count) =>
      onProgress({ stage, done: (done += count), total });
  const recorded = RECORDED_TABLES.map(({ name }) => name);
  const tables = [LOG, ...RECORDED_TABLES, ...BACKED_UP_TABLES].map(({ name }) => name);
  for (const table of tables) await rows(raw(`ALTER TABLE ${table} DISABLE TRIGGER USER`));

  const loadLog = async () => {
    const loaded = counter('loading events');
    for (const file of filesIn(path.join(folder, 'log'))) await loadFile(LOG, file, loaded);
  };
  const replayLog = async () => {
    for (const [orgId, size] of await logSizes()) {
      const replayed = counter('rebuilding tables', size);
      for (const table of RECORDED_TABLES) await replay(table, orgId, replayed);
    }
  };
  await indexingAfter(['audit_events'], loadLog, onProgress);
  await rows(sql`ANALYZE audit_events`);
  await indexingAfter(recorded, replayLog, onProgress);
  for (const table of BACKED_UP_TABLES) {
    const file = path.join(folder, 'tables', `${table.name}.jsonl`);
    // The table is newer than the backup.
    if (!fs.existsSync(file)) continue;
    await rows(raw(`DELETE FROM ${table.name}`));
    await loadFile(table, file);
    await catchUpSequences(table.name);
  }

  for (const table of tables) await rows(raw(`ALTER TABLE ${table} ENABLE TRIGGER USER; ANALYZE ${table}`));
};
