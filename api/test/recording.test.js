// Walks the router's own table: what each route leaves in the log, and what it does when it is sent twice.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { NEW_PASSWORD } from './support/accounts.js';
import { requestFor, ROUTES, send } from './support/examples/index.js';
import { PASSWORD } from './support/organization.js';
import { eventsOf, leavesOf } from './support/record.js';
import { createScene, startStage } from './support/scene.js';
import { faultsFoundIn } from './support/traffic.js';

const { server, close } = await startStage();
after(close);
const scene = await createScene(server);
const { director, officer } = scene;

const DEVICE = { id: 'phone-7', model: 'Pixel 8' };
const secrets = new Set([PASSWORD, NEW_PASSWORD, scene.words.draft, director.accessToken, director.refreshToken]);
const resendable = [];

const logSize = async () => (await director.get('/audit?limit=1'))[0].seq + 1;
const eventsSince = (size, reader = director) => eventsOf(reader, size);

const sendWatched = async (route, request) => {
  const size = await logSize();
  const reply = await send(scene, route, { ...request, headers: { 'Sims-Device': encodeURIComponent(JSON.stringify(DEVICE)) } });
  await route.settle?.(scene);
  for (const name of ['accessToken', 'refreshToken', 'code', 'secret']) {
    for (const secret of [reply.data?.[name], request.body?.[name], request.token].filter(Boolean))
      secrets.add(secret).add(secret.replaceAll('-', ''));
  }
  return { ...reply, size, events: await eventsSince(size) };
};

const assertRecorded = async (route, { data, size }) => {
  // A new organization has a log of its own.
  const [from, reader] = route.name === 'POST /orgs' ? [0, server.client(data.accessToken)] : [size, director];
  const event = (await eventsSince(from, reader)).find(({ entity }) => entity === route.records);
  assert.ok(event, `no ${route.records} event was appended`);
  if (route.who.signedOut === 401 && !route.who.source) assert.deepEqual([typeof event.actorId, event.device], ['string', DEVICE]);
};

for (const route of ROUTES) {
  const writes = route.method !== 'get' || route.records;
  test(`${route.name} ${route.records ? `appends its ${route.records} event, once` : 'appends nothing'}`, async () => {
    if (writes) assert.equal([route.records, route.unrecorded].filter(Boolean).length, 1, 'Declare what it `records`, or why it is `unrecorded`.');
    const request = await requestFor(route, scene);
    const first = await sendWatched(route, request);
    assert.equal(first.status, 200, first.text);
    if (route.records) await assertRecorded(route, first);
    else assert.deepEqual(first.events, []);
    if (!writes) return;

    const second = await sendWatched(route, request);
    if (route.again === 'appends') return assertRecorded(route, second);
    assert.deepEqual([second.status, second.events], [route.again ?? 200, []], second.text);
    if (route.records && !route.again) assert.equal(second.data?.id, first.data?.id);
    if (!request.body?.id && !route.other) return;

    const next = await requestFor(route, scene);
    const otherContent = { ...next, body: { ...next.body, id: request.body.id }, ...(await route.other?.(scene, request)) };
    const third = await sendWatched(route, otherContent);
    assert.deepEqual([third.status, third.events], [409, []], third.text);
    resendable.push([route, request]);
  });
}

test('every write with an id can still be sent again once its case is closed and its type has changed', async () => {
  for (const { id, status } of await director.get('/incidents?limit=200')) {
    if (status !== 'New') await director.post(`/incidents/${id}/transitions`, { from: status, to: 'Closed' });
  }
  await director.put(`/types/${scene.form.id}`, { ...scene.form, version: 2, fields: [], archived: true });
  assert.ok(resendable.length > 20);
  for (const [route, request] of resendable) {
    const { status, events } = await sendWatched(route, request);
    assert.deepEqual([route.name, status, events], [route.name, 200, []]);
  }
});

test("another member cannot reuse a write's id, even with the same content", async () => {
  const [route, request] = resendable.find(([{ name }]) => name === 'POST /incidents/:id/notes');
  assert.equal(request.token, officer.token);
  assert.equal((await send(scene, route, { ...request, token: director.token })).status, 409);
});

test("no password, token, code, secret or draft content is in the log or the server's output, and the record verifies", async () => {
  const log = (await leavesOf(director)).join('\n');
  assert.ok(log.includes(scene.words.case) && secrets.size > 20);
  assert.deepEqual(
    [...secrets].filter((secret) => (log + server.output).includes(secret)),
    []
  );
  assert.equal(log.match(/"(passwordHash|secretHash|seal)":/), null);
  assert.equal(await faultsFoundIn(server), null);
});
