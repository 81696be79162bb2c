// Logs that 1.0.0 wrote after its database had been edited. Never edit or remake tampered/. Its keys guard only this fictional data.
// In `built-on`, an answer and a site's name were edited and then changed through the app; later a guard was taken down, and resumed.
// In `resumed`, one event was deleted, one changed and the case edited, all of which `sims resume` then recorded.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { exportCase } from './support/bundle.js';
import { checkpointOf, follows } from './support/record.js';
import { createInstall } from './support/server.js';

const file = (name) => fileURLToPath(new URL(`./tampered/1.0.0/${name}`, import.meta.url));
const FACTS = JSON.parse(fs.readFileSync(file('facts.json')));

const open = async (t, name, ...options) => {
  const install = await createInstall();
  t.after(() => install.remove());
  const restored = await install.run(['restore', file(`${name}-backup.zip`), ...options]);
  const { signIn, key, incidentId } = FACTS[name];
  const start = async () => install.client((await (await install.start()).anonymous.post('/auth/sign-in', signIn)).accessToken);
  const verifyExport = async (director) => {
    const { zip, text } = await exportCase(director, incidentId);
    fs.writeFileSync(path.join(install.dataDir, 'case.zip'), zip);
    return { text, ...(await install.run(['verify', path.join(install.dataDir, 'case.zip'), '--key', key])) };
  };
  return { install, restored, start, verifyExport, incidentId, verifyOld: () => install.run(['verify', file(`${name}-case.zip`), '--key', key]) };
};

test('a log that took in forged values is named by verify and by the bundle reader, until resume records it', async (t) => {
  const { install, restored, start, verifyExport, verifyOld, incidentId } = await open(t, 'built-on', '--keep-broken');
  assert.deepEqual(restored.output.match(/(?<=WRONG: ).*/g), [
    'Event 13 (incident correct) does not follow from the events before it: answers had been changed outside the log.',
    'Event 14 (site update) does not follow from the events before it: name had been changed outside the log.',
  ]);
  const old = await verifyOld();
  assert.equal(old.code, 1);
  assert.match(old.output, /WRONG: Event 13 does not follow from the events before it/);

  const director = await start();
  const stopped = await checkpointOf(director);
  assert.equal(stopped.stopped, true);
  assert.equal((await director.send('get', `/incidents/${incidentId}/export`)).status, 503);

  assert.equal((await install.run(['resume', '--reason', 'Found on upgrading'])).code, 0);
  const verified = await install.run(['verify']);
  assert.equal(verified.code, 0, verified.output);
  const resumed = await checkpointOf(director);
  assert.ok(!resumed.stopped && resumed.size > stopped.size && (await follows(director, stopped, resumed)));

  const exported = await verifyExport(director);
  assert.equal(exported.code, 0, exported.output);
  assert.match(exported.output, /Take note: Event 13 does not follow/);
  assert.match(exported.text.slice(0, 1000), /changed outside the record/);
  assert.match(exported.text, /"What happened" was recorded as "The guard struck the visitor", and had been changed to "The visitor slipped"/);
});

test('the signer does not sign an event that took in a forged value', async (t) => {
  const { install, start } = await open(t, 'built-on', '--keep-broken');
  fs.rmSync(path.join(install.dataDir, 'record'), { recursive: true });
  const { size, stopped } = await checkpointOf(await start());
  assert.deepEqual({ size, stopped }, { size: 13, stopped: true });
});

test('gaps and adoptions that are on the record raise no new alarm, and the case can still be worked and exported', async (t) => {
  const { install, restored, start, verifyExport, verifyOld, incidentId } = await open(t, 'resumed');
  assert.equal(restored.code, 0, restored.output);
  assert.equal((await verifyOld()).code, 0);
  const director = await start();
  const { version } = await director.get(`/incidents/${incidentId}`);
  await director.post(`/incidents/${incidentId}/corrections`, { baseVersion: version, changes: { answers: { where: 'West' } }, reason: 'Checked' });
  assert.equal((await verifyExport(director)).code, 0);
  assert.equal((await install.run(['verify'])).code, 0);
});
