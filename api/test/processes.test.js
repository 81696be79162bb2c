import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { makePhoto, fetchFile, upload } from './support/media.js';
import { createOrganization } from './support/organization.js';
import { checkpointOf } from './support/record.js';
import { createInstall, onPostgres } from './support/server.js';
import { crash, createTraffic, faultsFoundIn, UNHARMED } from './support/traffic.js';

test('two processes on one PostgreSQL and one DATA_DIR', { skip: !onPostgres }, async (t) => {
  const first = await createInstall();
  t.after(() => first.remove());
  const second = first.addProcess();
  await Promise.all([first.start(), second.start()]);
  const org = await createOrganization(first);
  const onSecond = second.client(org.director.token);
  const traffic = createTraffic(org, [org.director, onSecond]);

  await t.test('started together, they apply each migration once and agree on the certificate and the key', async () => {
    const applied = await first.asSuperuser((query) => query(`SELECT name || '.js' AS file FROM migrations ORDER BY 1`));
    assert.deepEqual(
      applied.map(({ file }) => file),
      fs.readdirSync(new URL('../src/db/migrations/', import.meta.url))
    );
    assert.deepEqual(second.authority, first.authority);
    assert.deepEqual(await onSecond.get('/record/key'), await org.director.get('/record/key'));
  });

  await t.test('they number without gap or duplicate, and sign one history', async () => {
    await traffic.during(() => traffic.seen(300));
    assert.deepEqual([[...traffic.statuses.keys()], await traffic.audit()], [[200], UNHARMED]);
    assert.equal((await checkpointOf(onSecond)).note, (await checkpointOf(org.director)).note);
  });

  await t.test('a write sent to both at once is stored once', async () => {
    const [path, report] = [`/incidents/${crypto.randomUUID()}/submit`, org.report()];
    const [one, other] = await Promise.all([org.director.post(path, report), onSecond.post(path, report)]);
    assert.deepEqual([other.number, (await org.file(onSecond)).number], [one.number, one.number + 1]);
  });

  await t.test('what one changes holds at once on the other: a file, a new form, a role, a leaver', async () => {
    const [{ id }, photo] = [await org.file(onSecond), await makePhoto()];
    assert.deepEqual((await fetchFile(onSecond, `/media/${(await upload(org.director, id, photo)).data.id}`)).body, photo);

    await org.director.put(`/types/${org.type.id}`, { ...org.type, name: 'Renamed' });
    assert.equal((await org.file(onSecond)).typeVersion, 2);

    const member = await org.invite('investigator');
    const asks = async () => (await second.client(member.token).send('get', `/incidents/${id}`)).status;
    const files = async () => (await second.client(member.token).send('post', `/incidents/${crypto.randomUUID()}/submit`, org.report())).status;
    assert.deepEqual([await asks(), await files()], [200, 200]);
    await org.director.patch(`/members/${member.id}`, { role: 'officer' });
    assert.deepEqual([await asks(), await files()], [404, 200]);
    await org.director.patch(`/members/${member.id}`, { active: false });
    assert.deepEqual([await files(), await asks()], [401, 401]);
  });

  await t.test('when either is killed under load the other carries on, and the record verifies', async () => {
    for (const [round, server] of [first, second].entries()) await crash(server, traffic, round);
    await traffic.during(async () => {
      await second.stop('SIGKILL');
      await traffic.seen(30);
    });
    await second.start();
    assert.deepEqual(await traffic.audit(), UNHARMED);
    assert.equal(await faultsFoundIn(first), null);
  });
});
