// The log only grows, so a backup needs to stop the world just long enough to note its sizes and copy the side tables.
// The events up to those sizes are then read a page at a time. Recorded tables are left out, since the log rebuilds them.
import fs from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { dataPath } from '../config.js';
import { MIGRATIONS } from '../db/migrate.js';
import { inTransaction, raw, row, rows, sql } from '../db/query.js';
import { BACKED_UP_TABLES } from '../db/tables.js';
import { alarmOf } from '../record/alarm.js';
import { logSizes, pagesOf } from '../record/log.js';
import { spansOf } from '../record/replay.js';
import { signedSoFar, signNewEvents } from '../record/signer.js';
import { bytesFor, foldersOfRecord } from '../record/tree.js';
import { makeFolder } from '../utils/files.js';
import { isEntryName, writeArchive } from './archive.js';
import { FORMAT } from './manifest.js';

const ROWS_AT_ONCE = 2000;
const BYTES_AT_ONCE = 16 * 2 ** 20;

const held = (name, content) => ({ name, open: () => Readable.from([content], { objectMode: false }) });
const onDisk = (name, file = dataPath(name), range) => ({ name, open: () => fs.createReadStream(file, range) });

// Taken before the log's sizes, so that no checkpoint in the backup is ahead of its log.
const treeEntries = (orgId) => {
  const folder = `record/${orgId}`;
  const small = ['checkpoint', 'alarm.json'].filter((name) => fs.existsSync(dataPath(folder, name)));
  const entries = small.map((name) => held(`${folder}/${name}`, fs.readFileSync(dataPath(folder, name))));
  const { checkpoint } = signedSoFar(orgId);
  if (!checkpoint || !fs.existsSync(dataPath(folder, 'hashes'))) return entries;
  return [...entries, onDisk(`${folder}/hashes`, undefined, { end: bytesFor(checkpoint.size) - 1 })];
};

const copyTable = async (table, file) => {
  const handle = await fs.promises.open(file, 'wx', 0o600);
  try {
    const { widest } = await row(raw(`SELECT coalesce(max(octet_length(stored::text)), 1) AS widest FROM ${table} stored`));
    const count = Math.min(ROWS_AT_ONCE, Math.ceil(BYTES_AT_ONCE / widest));
    await rows(raw(`DECLARE side NO SCROLL CURSOR FOR SELECT to_jsonb(stored)::text AS line FROM ${table} stored`));
    for (let page; (page = await rows(raw(`FETCH ${count} FROM side`))).length > 0;)
      await handle.appendFile(page.map(({ line }) => `${line}\n`).join(''));
    await rows(raw('CLOSE side'));
  } finally {
    await handle.close();
  }
};

// A draft's file may be deleted before its turn comes, so it is held open. Files on the record never go.
const holdFiles = async ({ name: table, columns }, handles) => {
  if (!columns.includes('storageKey')) return;
  for (const { name } of await rows(sql`SELECT 'media/' || "storageKey" AS name FROM ${raw(table)} WHERE "storageKey" IS NOT NULL`)) {
    const handle = isEntryName(name) && !handles.has(name) && (await fs.promises.open(dataPath(name)).catch(() => null));
    if (handle) handles.set(name, handle);
  }
};

const takeSnapshot = (folder, handles) =>
  inTransaction(async () => {
    await rows(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ`);
    const sizes = await logSizes();
    for (const table of BACKED_UP_TABLES) await holdFiles(table, handles);
    for (const { name } of BACKED_UP_TABLES) await copyTable(name, path.join(folder, name));
    return sizes;
  });

async function* eventLines(orgId, size, advance) {
  for await (const { events } of pagesOf(orgId, 0, size)) {
    yield events.map((event) => `${JSON.stringify(event)}\n`).join('');
    advance(events.length);
  }
}

const mediaNames = async (orgId, size) => {
  const names = new Set();
  for await (const { after, last } of spansOf(orgId, 'media')) {
    const found = await rows(sql`SELECT after ->> 'storageKey' AS key FROM audit_events
                                 WHERE "orgId" = ${orgId} AND entity = 'media' AND seq > ${after} AND seq <= ${Math.min(last, size - 1)}`);
    for (const { key } of found) if (key) names.add(`media/${key}`);
  }
  return [...names];
};

/** Writes a backup. Returns its `bytes`, how many `events` and `files` it holds, the files that are `absent`, and the `alarmed` organizations. */
export const writeBackup = async (file, onProgress) => {
  for (const orgId of (await logSizes()).keys()) await signNewEvents(orgId);
  const trees = foldersOfRecord().flatMap(treeEntries);
  makeFolder(dataPath('cache'));
  const scratch = fs.mkdtempSync(dataPath('cache', 'backup-'));
  const handles = new Map();
  try {
    const madeAt = new Date().toISOString();
    const sizes = await takeSnapshot(scratch, handles);
    const media = new Set(handles.keys());
    const absent = [];
    for (const [orgId, size] of sizes) {
      for (const name of await mediaNames(orgId, size)) {
        const isThere = isEntryName(name) && (await fs.promises.stat(dataPath(name)).catch(() => null))?.isFile();
        if (isThere) media.add(name);
        else absent.push(name);
      }
    }

    const events = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    let done = 0;
    const advance = (count) => onProgress({ stage: 'copying events', done: (done += count), total: events });
    const copying = (name, index) => ({
      name,
      open: () => {
        onProgress({ stage: 'copying files', done: index, total: media.size });
        return handles.get(name)?.createReadStream() ?? onDisk(name).open();
      },
    });
    const keys = fs.existsSync(dataPath('keys')) ? fs.readdirSync(dataPath('keys')) : [];
    const bytes = await writeArchive(file, [
      held('manifest.json', JSON.stringify({ format: FORMAT, madeAt, migrations: MIGRATIONS })),
      ...keys.map((name) => onDisk(`keys/${name}`)).filter(({ name }) => isEntryName(name)),
      ...trees,
      ...[...sizes].map(([orgId, size]) => ({
        name: `log/${orgId}.jsonl`,
        open: () => Readable.from(eventLines(orgId, size, advance), { objectMode: false }),
      })),
      ...BACKED_UP_TABLES.map(({ name }) => onDisk(`tables/${name}.jsonl`, path.join(scratch, name))),
      ...[...media].map(copying),
    ]);
    return { bytes, events, files: media.size, absent, alarmed: foldersOfRecord().filter(alarmOf) };
  } finally {
    await Promise.all([...handles.values()].map((handle) => handle.close()));
    fs.rmSync(scratch, { recursive: true, force: true });
  }
};
