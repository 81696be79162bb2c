import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#rules/time/clock';
import { doorOf } from './support/accounts.js';
import { createOnMachine } from './support/machine.js';
import { startMailbox } from './support/mailbox.js';
import { createOrganization } from './support/organization.js';
import { eventually, tamper } from './support/record.js';
import { startServer } from './support/server.js';
import { createSource, sampleEvent } from './support/sources.js';

test('after the clock is set back, a source waits no longer than its allowance says', async (t) => {
  const server = await (await createOnMachine(t)).start();
  const source = await createSource(server, (await createOrganization(server)).director);
  assert.equal((await source.deliver(Array(100).fill(sampleEvent()))).status, 200);
  server.setClock(-HOUR);
  server.passTime(2000);
  assert.equal((await source.deliver(sampleEvent())).status, 200);
});

test('a lockout lasts its fifteen minutes, however the clock is set', async (t) => {
  const server = await (await createOnMachine(t)).start();
  const door = doorOf(server);
  const { email } = (await createOrganization(server)).director;
  await Promise.all(Array.from({ length: 10 }, () => door.signIn(email, 'a guess')));
  for (const step of [HOUR, -HOUR]) {
    server.setClock(step);
    const { status, headers } = await door.signIn(email);
    assert.deepEqual([status, headers['retry-after'] <= 15 * 60], [429, true]);
  }
  server.passTime(15 * MINUTE);
  assert.equal((await door.signIn(email)).status, 200);
});

test('the background check goes on after the clock steps forward and back', async (t) => {
  const server = await (await createOnMachine(t)).start();
  const { email } = (await createOrganization(server)).director;
  const roundBetween = async (from, to) => {
    const director = server.client((await doorOf(server).signIn(email)).data.accessToken);
    await eventually(async () => {
      const at = Date.parse((await director.get('/record/status')).checked?.at);
      return at >= from && at < to;
    });
  };
  await server.stop();
  const now = Date.now();
  await server.start();
  await roundBetween(now, now + DAY);

  // A day is the longest rest between rounds.
  server.setClock(30 * DAY);
  server.passTime(DAY);
  await roundBetween(now + 31 * DAY, now + 32 * DAY);
  server.setClock(0);
  server.passTime(DAY);
  await roundBetween(now + 2 * DAY, now + 3 * DAY);
});

test('a resume under a clock that ran ahead silences no later alarm', async (t) => {
  const server = await (await createOnMachine(t)).start();
  const org = await createOrganization(server);
  const rename = (name) => tamper(server, `UPDATE sites SET name = '${name}'`);
  await rename('First forgery');
  server.setClock(DAY);
  assert.equal((await server.run(['resume'])).code, 0);
  server.setClock(0);
  await rename('Second forgery');
  assert.equal((await server.run(['verify'])).code, 1);
  assert.ok((await org.director.get('/record/status')).alarm);
});

test("after the database's clock is set back, waiting mail goes out and test alerts are taken", async (t) => {
  const mailbox = await startMailbox();
  const server = await startServer({ env: { SMTP_URL: mailbox.url } });
  t.after(() => server.remove().then(mailbox.close));
  const { director } = await createOrganization(server);
  mailbox.refusing = 451;
  await Promise.all([1, 2, 3, 4, 5].map(() => director.post('/alerts/test')));
  await server.stop();
  await tamper(server, `UPDATE alerts SET "createdAt" = "createdAt" + interval '1 hour', "mailAt" = "mailAt" + interval '1 hour'`);
  mailbox.refusing = false;
  await server.start();

  await eventually(() => mailbox.unread.length === 5);
  assert.equal((await director.send('post', '/alerts/test')).status, 200);
});
