import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { HOUR, toIso } from '#rules/time/clock';
import { createInstall } from './support/server.js';

const released = (name) => fileURLToPath(new URL(`./formats/1.0.0/${name}`, import.meta.url));

test('a shift, an entry and a dashboard that 1.0.0 stored can be changed, and the record still verifies', async (t) => {
  const install = await createInstall();
  t.after(() => install.remove());
  assert.equal((await install.run(['restore', released('backup.zip')])).code, 0);
  await install.start();
  const { signIn } = JSON.parse(fs.readFileSync(released('expected.json')));
  const director = install.client((await install.anonymous.post('/auth/sign-in', signIn)).accessToken);

  const [shift] = await director.get('/shifts');
  const path = `/shifts/${shift.id}`;
  const start = toIso(Date.parse(shift.start) - HOUR);
  assert.equal((await director.post(`${path}/corrections`, { changes: { start }, reason: 'Gate log' })).start, start);
  const [entry] = await director.get(`${path}/activity`);
  assert.equal((await director.post(`${path}/activity/${entry.id}/void`, { reason: 'Twice' })).voidReason, 'Twice');
  const { version } = await director.get('/dashboard');
  assert.equal((await director.put('/dashboard', { version, widgets: [] })).version, version + 1);

  const { code, output } = await install.run(['verify']);
  assert.equal(code, 0, output);
});
