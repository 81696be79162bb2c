import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { checkpointOf, createFiledOrganization, eventsOf, eventually, follows, tamper } from './support/record.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());

const alarmOf = async ({ director }) => (await director.get('/record/status')).alarm;
const retitle = (org, title) =>
  tamper(
    server,
    `UPDATE audit_events SET after = jsonb_set(after, '{title}', '"${title}"') WHERE "orgId" = '${org.id}' AND seq = ${org.seq.incident}`
  );
const runCheck = async ({ director }) => {
  await director.post('/record/checks');
  await eventually(async () => !(await director.get('/record/status')).checking);
  return director.get('/record/status');
};

test('verify raises no false alarm while the server is taking writes', async () => {
  const org = await createFiledOrganization(server);
  let verifying = true;
  const work = async () => {
    while (verifying) await org.director.post(`/incidents/${(await org.file(org.director)).id}/assignments`, { assigneeId: org.director.id });
  };
  const workers = [work(), work(), work()];
  const runs = [await server.run(['verify']), await server.run(['verify'])];
  verifying = false;
  await Promise.all(workers);
  for (const { code, output } of runs) assert.equal(code, 0, output);
  assert.equal(await alarmOf(org), null);
});

test('verify holds the record against a key and a checkpoint kept elsewhere, however an editor saved them', async () => {
  const [org, other] = [await createFiledOrganization(server), await createFiledOrganization(server)];
  const file = path.join(server.dataDir, 'saved.txt');
  fs.writeFileSync(file, `\ufeff${org.checkpoint.note.replaceAll('\n', '\r\n')}`, 'utf16le');
  await org.file(org.director);
  const good = await server.run(['verify', '--checkpoint', file, '--key', ` ${org.checkpoint.key} `]);
  assert.equal(good.code, 0, good.output);
  assert.match(good.output, new RegExp(`still begins with the ${org.size} events`));

  const refusals = [
    [['--checkpoint', file, '--key', other.checkpoint.key], /^The checkpoint cannot be used. It is signed with another key.\n$/],
    [['--key', 'nonsense'], /^--key cannot be used. This is not a verifier key.*\n$/],
    [['--checkpoint', `${file}.absent`], /^There is no file .*\n$/],
  ];
  for (const [args, message] of refusals) {
    const { code, output } = await server.run(['verify', ...args]);
    assert.deepEqual([code, message.test(output)], [1, true], output);
  }
  assert.match((await server.run(['verify'], { DATA_DIR: path.join(server.dataDir, 'typo') })).output, /holds no install of sims/);
});

test('a rolled-back tail is not signed over, even once new reports have filled its place', async () => {
  const org = await createFiledOrganization(server);
  await tamper(server, `DELETE FROM audit_events WHERE "orgId" = '${org.id}' AND seq = ${org.size - 1}`);
  for (const number of [2, 3, 4]) assert.equal((await org.file(org.director)).number, number);
  assert.equal((await checkpointOf(org.director)).note, org.checkpoint.note);
  assert.equal((await alarmOf(org)).stopped, true);
  const acknowledging = await org.director.send('post', '/record/acknowledgements', { reason: 'Fine', checkpoint: org.checkpoint.note });
  assert.equal(acknowledging.status, 409);
});

test('an incident renumbered before it was signed is never signed', async () => {
  const org = await createFiledOrganization(server);
  await server.stop();
  fs.rmSync(path.join(server.dataDir, 'record', org.id), { recursive: true });
  await tamper(server, `UPDATE audit_events SET after = jsonb_set(after, '{number}', '7') WHERE "orgId" = '${org.id}' AND seq = ${org.seq.incident}`);
  await server.start();
  assert.equal((await checkpointOf(org.director)).size, org.seq.incident);
  assert.match((await alarmOf(org)).faults[0].message, /has the wrong incident number: 1 was next/);
});

test('the server finds a rewritten past by itself, and a change that is put back still leaves a trace', async () => {
  const org = await createFiledOrganization(server);
  await server.stop();
  await retitle(org, 'Nothing happened');
  await server.start();
  assert.match((await eventually(() => alarmOf(org))).faults[0].message, new RegExp(`^Event ${org.seq.incident} `));
  assert.match(server.output, new RegExp(`organization ${org.id} fails its check`));

  await retitle(org, 'Door forced');
  assert.equal((await runCheck(org)).alarm, null);
  const now = await checkpointOf(org.director);
  assert.deepEqual([now.stopped, now.size, await follows(org.director, org.checkpoint, now)], [false, org.size + 1, true]);
  assert.equal((await eventsOf(org.director)).at(-1).action, 'recover');
});

test('a director reads the counts of a check, and only a director can acknowledge a break', async () => {
  const org = await createFiledOrganization(server);
  const investigator = await org.invite('investigator');
  const { checked, alarm } = await runCheck(org);
  assert.deepEqual([checked.faults, checked.files, alarm], [0, 1, null]);
  assert.equal((await investigator.send('post', '/record/acknowledgements')).status, 403);
  const { error } = await org.director.send('post', '/record/acknowledgements', { reason: 'Why not', checkpoint: 'not one' });
  assert.deepEqual(error.fields, { checkpoint: 'This is not a signed note.' });
});

test('with the keys lost, resume asks before it signs with new ones', async (t) => {
  const install = await startServer();
  t.after(() => install.remove());
  const org = await createFiledOrganization(install);
  await install.stop();
  for (const folder of ['keys', 'record']) fs.rmSync(path.join(install.dataDir, folder), { recursive: true });
  const refused = await install.run(['resume']);
  assert.deepEqual([refused.code, /not those of this database/.test(refused.output)], [1, true], refused.output);
  assert.equal((await install.run(['resume', '--new-keys'])).code, 0);
  assert.equal((await install.run(['verify'])).code, 0);
  assert.match((await install.run(['verify', '--key', org.checkpoint.key])).output, /WRONG: No record here is signed with the key you gave/);
});
