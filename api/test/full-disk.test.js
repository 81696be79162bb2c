import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { beginUpload, filesIn, makePhoto, upload } from './support/media.js';
import { createOrganization } from './support/organization.js';
import { onPostgres, startServer } from './support/server.js';
import { createTraffic, faultsFoundIn, UNHARMED } from './support/traffic.js';

const server = await startServer({ env: { NODE_OPTIONS: `--import=${new URL('./support/full-disk.js', import.meta.url)}` } });
after(() => server.remove());
const org = await createOrganization(server);
const traffic = createTraffic(org);
const incident = await org.file(org.director);

const whileFull = async (action) => {
  const flag = path.join(server.dataDir, 'full');
  fs.writeFileSync(flag, '');
  await action().finally(() => fs.rmSync(flag));
};

const claimFree = (t, megabytes) => {
  const flag = path.join(server.dataDir, 'free');
  fs.writeFileSync(flag, String(megabytes * 1024 * 1024));
  t.after(() => fs.rmSync(flag));
};

test('uploads leave the last 64 MB to reports', async (t) => {
  claimFree(t, 64);
  assert.match((await upload(org.director, incident.id, await makePhoto())).error.message, /disk is full/);
  assert.equal((await org.file(org.director)).number, 2);
});

// Starts uploads that each declare a size and then stall, and gives the statuses of those that are refused.
const refusedAmong = async (t, { count, megabytes }) => {
  const headers = { 'Content-Length': megabytes * 1024 * 1024 };
  const uploads = Array.from({ length: count }, () => beginUpload(server, org.director, incident.id, headers));
  const statuses = [];
  for (const { request, status } of uploads) {
    request.write(Buffer.alloc(1000));
    status.then((code) => statuses.push(code));
  }
  t.after(async () => {
    for (const { request } of uploads) request.destroy();
    while (filesIn(server, 'incoming').length > 0) await setTimeout(10);
  });
  while (statuses.length + filesIn(server, 'incoming').length < count) await setTimeout(10);
  return statuses;
};

test('uploads that come at once cannot all count on the same free space', { timeout: 60_000 }, async (t) => {
  claimFree(t, 64 + 150);
  assert.deepEqual(await refusedAmong(t, { count: 3, megabytes: 100 }), [503, 503]);
});

test('room is given back when an upload ends, and one member cannot hold all of it', { timeout: 60_000 }, async (t) => {
  claimFree(t, 64 + 2250);
  assert.deepEqual(await refusedAmong(t, { count: 11, megabytes: 199 }), [429]);
});

test('an upload that runs out of room is refused with the cause, and leaves no file', (t) => {
  claimFree(t, 1000);
  return whileFull(async () => {
    const { status, error } = await upload(org.director, incident.id, await makePhoto());
    assert.deepEqual([status, filesIn(server, 'incoming', 'media')], [503, []]);
    assert.match(error.message, /disk is full/);
  });
});

test('a disk that fills under load answers 503, and work goes on once there is room', async () => {
  await traffic.during(async () => {
    await traffic.seen(20);
    await whileFull(async () => {
      await traffic.seen(60, 503);
      assert.equal((await org.director.get('/me')).member.id, org.director.id);
    });
    await traffic.seen(20);
  });
  assert.deepEqual(await traffic.audit(), UNHARMED);
  assert.deepEqual([...traffic.statuses.keys()].sort(), [200, 503]);
  assert.equal(await faultsFoundIn(server), null);
});

test('a server whose database is elsewhere starts and takes reports with its own disk full', { skip: !onPostgres }, () =>
  whileFull(async () => {
    await server.stop();
    await server.start();
    assert.equal((await org.director.send('post', `/incidents/${randomUUID()}/submit`, org.report())).status, 200);
  })
);

test('an embedded database with no room for its write-ahead log stops and says why, with nothing lost', { skip: onPostgres }, async () => {
  await server.stop();
  const script = fileURLToPath(new URL('./support/overrun-log.js', import.meta.url));
  const { status, stderr } = spawnSync(process.execPath, [script], { env: server.env, timeout: 90_000 });
  fs.rmSync(path.join(server.dataDir, 'full'));
  assert.equal(status, 1);
  assert.match(String(stderr), /^The embedded database stopped, most likely because the disk is full.*\n$/);

  await server.start();
  assert.deepEqual(await traffic.audit(), UNHARMED);
  assert.equal(await faultsFoundIn(server), null);
});
