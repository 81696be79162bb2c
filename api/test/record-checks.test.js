import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createFiledOrganization, checkpointOf, eventually, leavesOf, tamper } from './support/record.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());

const runCheck = async (member) => {
  const { askedAt } = await member.post('/record/checks');
  await eventually(async () => !(await member.get('/record/status')).checking);
  return { ...(await member.get('/record/status')), askedAt };
};

test("an officer's check finds a forged title, and every role learns of the alarm, but only a director of its faults", async () => {
  const org = await createFiledOrganization(server);
  const [officer, investigator] = [await org.invite('officer'), await org.invite('investigator')];
  const clear = await runCheck(officer);
  assert.deepEqual([clear.alarm, clear.checked.passed], [null, true]);

  await tamper(server, `UPDATE incidents SET title = 'Nothing happened' WHERE id = '${org.incident.id}'`);
  assert.equal((await runCheck(officer)).checked.passed, false);
  for (const member of [officer, investigator]) {
    const { alarm, checked } = await member.get('/record/status');
    assert.deepEqual(
      [Object.keys(alarm), Object.keys(checked)],
      [
        ['since', 'stopped'],
        ['startedAt', 'at', 'passed'],
      ]
    );
  }
  assert.match((await org.director.get('/record/status')).alarm.faults[0].message, /differs from the log in title/);
});

test('members who keep asking share checks with long rests between, and the last to ask gets one that began afterwards', async (t) => {
  const install = await startServer();
  t.after(() => install.remove());
  const { director } = await createFiledOrganization(install);
  // The background round does not rest for anyone, so it is got out of the way.
  await install.stop();
  const restartedAt = new Date().toISOString();
  await install.start();
  const background = await eventually(async () => {
    const { checked } = await director.get('/record/status');
    return checked?.startedAt > restartedAt && checked;
  });

  const checks = new Map();
  while (checks.size < 3) {
    const replies = await Promise.all(Array.from({ length: 5 }, () => director.post('/record/checks')));
    for (const { checked } of replies) if (checked.at > background.at) checks.set(Date.parse(checked.startedAt), Date.parse(checked.at));
  }
  const [[start, end], [nextStart]] = [...checks].sort(([a], [b]) => a - b);
  assert.ok(nextStart - end >= 3 * (end - start), JSON.stringify([...checks]));
  const { checked, askedAt } = await runCheck(director);
  assert.ok(checked.startedAt >= askedAt);
});

test('a download of the log is recorded in words, and a program that follows the log does not feed it for ever', async () => {
  const { director } = await createFiledOrganization(server);
  const { size } = await checkpointOf(director);
  const newest = async () => (await director.get('/audit?limit=1&words=true'))[0];

  assert.equal((await leavesOf(director)).length, size);
  const { seq, actorId, words } = await newest();
  assert.deepEqual([seq, actorId, words.sentence], [size, director.id, 'The whole log downloaded']);
  assert.deepEqual([(await leavesOf(director, `?from=${size}`)).length, (await newest()).seq], [1, size]);

  await leavesOf(director, '?from=1');
  assert.deepEqual((await newest()).words.details, [`Entries 1 to ${size}`]);
});

test('a download of the log is on the record before its first line arrives, so cutting it off hides nothing', async () => {
  const { director } = await createFiledOrganization(server);
  const { body } = await director.send('get', '/record/entries', undefined, { responseType: 'stream' });
  body.destroy();
  assert.equal((await director.get('/audit?limit=1&words=true'))[0].words.sentence, 'The whole log downloaded');
});
