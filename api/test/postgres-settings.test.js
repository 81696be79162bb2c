import assert from 'node:assert/strict';
import fs from 'node:fs';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { obstacleIn } from '../src/db/settings.js';
import { createOrganization } from './support/organization.js';
import { createFiledOrganization } from './support/record.js';
import { createInstall, onPostgres, scratchFolder } from './support/server.js';

const needsPostgres = { skip: !onPostgres };

const UNUSUAL = {
  DateStyle: 'SQL, DMY',
  IntervalStyle: 'sql_standard',
  TimeZone: 'Pacific/Chatham',
  array_nulls: 'off',
  bytea_output: 'escape',
  client_encoding: 'LATIN1',
  default_transaction_isolation: 'repeatable read',
  exit_on_error: 'on',
  extra_float_digits: '-10',
  gin_fuzzy_search_limit: '1',
  idle_in_transaction_session_timeout: '1',
  lock_timeout: '1',
  quote_all_identifiers: 'on',
  standard_conforming_strings: 'off',
  synchronous_commit: 'off',
  transform_null_equals: 'on',
};

const nameOf = (install) => new URL(install.env.DATABASE_URL).pathname.slice(1);

// An install, and `administer`, which runs statements from another database.
const newInstall = async (t) => {
  const [install, other] = await Promise.all([createInstall(), createInstall()]);
  t.after(() => Promise.all([install.remove(), other.remove()]));
  const administer = (...statements) =>
    other.asSuperuser(async (query) => {
      for (const statement of statements) await query(statement);
    });
  const configure = (settings) =>
    administer(
      `ALTER DATABASE ${nameOf(install)} RESET ALL`,
      ...Object.entries(settings).map(([name, value]) => `ALTER DATABASE ${nameOf(install)} SET ${name} = '${value}'`)
    );
  return Object.assign(install, { administer, configure });
};

const scratchFile = (t) => {
  const folder = scratchFolder();
  t.after(() => fs.rmSync(folder, { recursive: true }));
  return path.join(folder, 'sims.zip');
};

const assertRuns = async (install, ...args) => {
  const { code, output } = await install.run(args);
  assert.equal(code, 0, output);
};

test("a database's own settings change nothing: filing, reading, verifying and restoring", needsPostgres, async (t) => {
  const [install, target] = await Promise.all([newInstall(t), newInstall(t)]);
  await Promise.all([install.configure(UNUSUAL), target.configure(UNUSUAL)]);
  const org = await createFiledOrganization(await install.start());
  const content = { title: 'O’Neill’s C:\\new 東門', occurredAt: '2026-03-04T05:06:07.089Z', severity: 'critical' };
  const filed = await Promise.all(Array.from({ length: 20 }, () => org.file(org.director, content)));
  assert.equal(new Set(filed.map(({ number }) => number)).size, 20);
  const { title, occurredAt, severity } = await org.director.get(`/incidents/${filed[0].id}`);
  assert.deepEqual({ title, occurredAt, severity }, content);

  await assertRuns(install, 'verify');
  const backup = scratchFile(t);
  await assertRuns(install, 'backup', backup);
  await assertRuns(target, 'restore', backup);
  await install.configure({});
  await assertRuns(install, 'verify');
});

test('a write waits for the disk, even where the database would not', needsPostgres, async (t) => {
  const install = await newInstall(t);
  await install.configure({ synchronous_commit: 'off' });
  await install.start();
  await install.asSuperuser((query) => query(`ALTER TABLE sessions ADD CHECK (current_setting('synchronous_commit') = 'on')`));
  assert.ok((await createOrganization(install)).director.accessToken);
});

test('a database that cannot work is refused at start, in one line', needsPostgres, async (t) => {
  const install = await newInstall(t);
  const cases = [
    [{ default_transaction_read_only: 'on' }, /standby/],
    [{ session_replication_role: 'replica' }, /turns off the triggers/],
    [{ search_path: 'nowhere' }, /may not create tables/],
  ];
  for (const [settings, why] of cases) {
    await install.configure(settings);
    const { code, output } = await install.run(['serve']);
    assert.deepEqual([code, /^Cannot use the database .*\n$/.test(output), why.test(output)], [1, true, true], output);
  }
});

test('a PostgreSQL older than 15 is refused', () => {
  const sound = { encoding: 'UTF8', mayCreate: true };
  assert.match(obstacleIn({ ...sound, version: 14 }), /PostgreSQL 14, and sims needs 15/);
  assert.equal(obstacleIn({ ...sound, version: 15 }), null);
});

test('a LATIN1 database is not served, but what it holds can be backed up and moved', needsPostgres, async (t) => {
  const [install, target] = await Promise.all([newInstall(t), newInstall(t)]);
  const org = await createOrganization(await install.start());
  await org.file(org.director);
  await install.stop();
  await install.administer(`UPDATE pg_database SET encoding = pg_char_to_encoding('LATIN1') WHERE datname = '${nameOf(install)}'`);

  assert.match((await install.run(['serve'])).output, /^Cannot use the database .* Its encoding is LATIN1.*\n$/);
  const backup = scratchFile(t);
  await assertRuns(install, 'backup', backup);
  await assertRuns(target, 'restore', backup);
});

test('a frozen database fails the health check, which passes again once it thaws', needsPostgres, async (t) => {
  const install = await createInstall();
  const database = new URL(install.env.DATABASE_URL);
  const callers = [];
  let frozen = false;
  const relay = net.createServer((caller) => {
    const upstream = net.connect(database.port || 5432, database.hostname);
    for (const socket of [caller, upstream]) socket.on('error', () => {}).on('close', () => [caller, upstream].forEach((end) => end.destroy()));
    upstream.pipe(caller);
    caller.on('data', (bytes) => upstream.write(bytes));
    callers.push(frozen ? caller.pause() : caller);
  });
  t.after(() => install.remove().then(() => relay.close()));
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  install.env.DATABASE_URL = Object.assign(new URL(database), { host: `127.0.0.1:${relay.address().port}` }).href;
  await install.start();
  const health = async () => (await install.anonymous.send('get', '/healthz', undefined, { timeout: 60_000 })).status;

  frozen = true;
  for (const caller of callers) caller.pause();
  assert.equal(await health(), 503);
  frozen = false;
  for (const caller of callers) caller.resume();
  assert.equal(await health(), 200);
});
