import assert from 'node:assert/strict';
import fs from 'node:fs';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { after, test } from 'node:test';
import { createInstall, scratchFolder } from './support/server.js';

const install = await createInstall({ embedded: true });
after(() => install.remove());

test('every commit is synced to disk before it is acknowledged', async (t) => {
  await install.asSuperuser(async (query) => {
    await query('CREATE TABLE probe (n integer)');
    const syncs = t.mock.method(fs, 'fsyncSync');
    for (let n = 1; n <= 10; n++) {
      await query('INSERT INTO probe VALUES ($1)', [n]);
      assert.ok(syncs.mock.callCount() >= n, `${syncs.mock.callCount()} syncs after ${n} commits`);
    }
  });
});

test('a second server is kept out while the first lives, and takes over at once after a crash', async () => {
  await install.start();
  const second = await install.run(['serve'], { PORT: '0' });
  assert.equal(second.code, 1);
  assert.match(second.output, /^Another sims process is using the embedded database.*\n$/);
  await install.stop('SIGKILL');
  await install.start();
  assert.equal((await install.anonymous.send('get', '/healthz')).status, 200);
  await install.stop();
});

test('a new install in a deep folder keeps its files to their owner, and names a taken port in one line', async (t) => {
  const root = scratchFolder();
  const squatter = net.createServer().listen(0, '127.0.0.1');
  t.after(() => squatter.close(() => fs.rmSync(root, { recursive: true })));
  await once(squatter, 'listening');
  const folder = path.join(root, 'deep'.repeat(40));
  const { code, output } = await install.run(['serve'], { DATA_DIR: folder, PORT: String(squatter.address().port) });
  assert.equal(code, 1);
  assert.match(output, /^Port \d+ is taken.*\n$/);
  const names = ['.', ...fs.readdirSync(folder, { recursive: true })].filter((name) => !name.startsWith('database/'));
  const open = names.filter((name) => fs.statSync(path.join(folder, name)).mode & 0o077);
  assert.deepEqual(open, []);
});

test('an unreachable database, an unwritable folder and a bad setting each get one line', async () => {
  const file = path.join(install.dataDir, 'tls', 'authority.crt');
  assert.match(
    (await install.run([], { DATABASE_URL: 'postgres://ana:hunter2@127.0.0.1:1/sims' })).output,
    /^Cannot reach the database 127.0.0.1:1\/sims .*\n$/
  );
  assert.match((await install.run([], { DATA_DIR: path.join(file, 'data') })).output, /^Cannot write to .*\n$/);
  assert.match((await install.run([], { TRUST_PROXY: 'true' })).output, /^TRUST_PROXY: Give addresses.*\n$/);
  assert.equal((await install.run([], { PORT: 'eighty' })).output, 'PORT: Give a number from 0 to 65535.\n');
});
