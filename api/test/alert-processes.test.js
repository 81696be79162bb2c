import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { connectDevice } from './support/feed.js';
import { startMailbox } from './support/mailbox.js';
import { createOrganization } from './support/organization.js';
import { onPostgres, startServer } from './support/server.js';

describe('two processes on one PostgreSQL database', { skip: !onPostgres && 'needs TEST_DATABASE_URL' }, () => {
  const CRITICAL = { severity: 'critical' };
  let mailbox, first, second;
  before(async () => {
    mailbox = await startMailbox();
    first = await startServer({ env: { SMTP_URL: mailbox.url } });
    second = await first.addProcess().start();
  });
  after(async () => {
    await first.remove();
    await mailbox.close();
  });

  test("each delivers the other's alerts, and hangs up on a leaver whom the other let go", async () => {
    const org = await createOrganization(first);
    const colleague = await org.invite('director');
    const [here, there] = [await connectDevice(first, org.director), await connectDevice(second, colleague)];
    await org.file(org.director, CRITICAL);
    await org.file(second.client(colleague.accessToken), CRITICAL);
    for (const device of [here, there])
      assert.deepEqual(
        (await device.receive(2)).map(({ number }) => number),
        [1, 2]
      );
    await org.director.patch(`/members/${colleague.id}`, { active: false });
    assert.equal(await there.closed, 4401);
  });

  test('each overdue case is alerted and e-mailed by only one of them', async () => {
    const org = await createOrganization(first);
    const transitions = [{ from: 'New', to: 'Closed', roles: ['director'], requiresFields: [] }];
    const workflow = await org.director.post('/workflows', { name: 'Hurried', statuses: ['New', 'Closed'], transitions, dueHours: { New: 0.00001 } });
    const type = await org.director.post('/types', { name: 'Hurried', defaultSeverity: 'low', workflowId: workflow.id, fields: [] });
    await Promise.all(Array.from({ length: 60 }, () => org.file(org.director, { typeId: type.id })));
    const subjects = new Set();
    for (let count = 0; count < 60; count++) subjects.add((await mailbox.next(org.director.email)).raw.match(/#\d+ is overdue/)[0]);
    assert.equal(subjects.size, 60);
    assert.equal((await org.director.get('/alerts?limit=200')).length, 60);
  });

  test('a process that loses its listening connection catches up, and then listens again', async () => {
    const org = await createOrganization(first);
    const leaver = await org.invite('director');
    const [device, leaving] = [await connectDevice(second, org.director), await connectDevice(second, leaver)];
    // Frozen meanwhile, so that it is certain to miss the news.
    second.process.kill('SIGSTOP');
    const cut = await first.asSuperuser((query) =>
      query(`SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'sims listener'`)
    );
    await org.director.patch(`/members/${leaver.id}`, { active: false });
    await org.file(org.director, CRITICAL);
    second.process.kill('SIGCONT');

    assert.equal(cut.length, 2);
    await device.receive(1);
    assert.deepEqual([await leaving.closed, leaving.alerts], [4401, []]);
    await org.file(org.director, CRITICAL);
    assert.deepEqual(
      (await device.receive(2)).map(({ number }) => number),
      [1, 2]
    );
  });
});
