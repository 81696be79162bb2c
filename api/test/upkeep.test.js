// Runs the job in this process, on an embedded database of its own.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, test } from 'node:test';
import { createInstall } from './support/server.js';

const install = await createInstall({ embedded: true });
Object.assign(process.env, install.env);
const { openDatabase } = await import('../src/db/open.js');
const { raw, row } = await import('../src/db/query.js');
const { upkeep } = await import('../src/db/embedded/upkeep.js');
const { start } = await import('../src/jobs/upkeep.js');
const database = await openDatabase();
after(() => database.close().then(install.remove));

const ask = async (statement) => (await row(raw(statement)))?.answer;
const sizeOfTable = () => ask(`SELECT pg_relation_size('probe') AS answer`);
const logToReplay = async () => Number(await ask('SELECT pg_current_wal_lsn() - redo_lsn AS answer FROM pg_control_checkpoint()'));

test('upkeep frees the room of old row versions, so a table that is rewritten again and again stops growing', async () => {
  await ask(`CREATE TABLE probe AS SELECT n, repeat('x', 200) AS filler FROM generate_series(1, 2000) n`);
  await ask('CREATE INDEX ON probe (n)');
  const first = await sizeOfTable();
  for (let round = 0; round < 6; round++) {
    await ask('UPDATE probe SET n = n + 1');
    await upkeep();
  }
  assert.ok((await sizeOfTable()) < 2.5 * first, `${first} bytes grew to ${await sizeOfTable()}`);
});

test('upkeep gives the planner statistics, and leaves a table alone while it is unchanged', async () => {
  const vacuums = () => ask(`SELECT vacuum_count AS answer FROM pg_stat_user_tables WHERE relname = 'probe'`);
  assert.equal(await ask(`SELECT n_distinct AS answer FROM pg_stats WHERE tablename = 'probe' AND attname = 'filler'`), 1);
  await upkeep();
  assert.equal(await vacuums(), 6);
});

test('upkeep leaves a full disk alone, where a checkpoint would stop the database', async (t) => {
  await ask('INSERT INTO probe SELECT * FROM probe');
  t.mock.method(fs, 'statfsSync', () => ({ bsize: 4096, bavail: 0 }));
  await upkeep();
  assert.ok((await logToReplay()) > 400_000);
});

test('upkeep checkpoints every minute, so a crash has little to replay', async (t) => {
  await ask('INSERT INTO probe SELECT * FROM probe');
  assert.ok((await logToReplay()) > 400_000);
  const timers = t.mock.method(globalThis, 'setTimeout');
  const stop = start();
  const [run, restMs] = timers.mock.calls[0].arguments;
  await run().finally(stop);
  assert.equal(restMs, 60_000);
  assert.ok((await logToReplay()) < 10_000);
});
