import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createOrganization } from './support/organization.js';
import { eventsOf, leavesOf, tamper } from './support/record.js';
import { startServer } from './support/server.js';
import { createSource, sampleEvent } from './support/sources.js';

const server = await startServer();
after(() => server.remove());
const { director, invite } = await createOrganization(server);
const tokyo = await director.post('/sites', { name: 'Tokyo Bay', timeZone: 'Asia/Tokyo' });
const newSource = (mapping) => createSource(server, director, { mapping });
const statusOf = async (reply) => (await reply).status;
const refusalOf = async ({ id }) => (await director.get('/sources')).find((source) => source.id === id).lastRefusal;

test('an event in the plain shape is stored as sent, at the site that it names in any case or spacing', async () => {
  const source = await newSource();
  assert.equal(await statusOf(source.deliver(sampleEvent({ externalId: 'x1', siteName: ' TOKYO  bay', occurredAt: '2026-03-02 10:00' }))), 200);
  const [{ externalId, eventType, occurredAt, siteId, payload, state }] = await source.events();
  assert.deepEqual(
    [externalId, eventType, occurredAt, siteId, payload, state],
    ['x1', 'door_forced', '2026-03-02T01:00:00.000Z', tokyo.id, { door: 'D-14' }, 'new']
  );
});

test('a list becomes several events, and one that cannot be read does not cost the others', async () => {
  const source = await newSource({ events: '$.alerts[*]', externalId: 'fingerprint', occurredAt: 'startsAt' });
  const alerts = [{ fingerprint: 'd4', startsAt: '2027-01-01T09:00:00+09:00' }, { fingerprint: 'd5' }, { fingerprint: 'd4' }];
  const { data } = await source.deliver({ alerts });
  assert.deepEqual([data.stored, data.duplicates], [2, 1]);
  const mixed = await source.deliver({ alerts: [{ name: 'no id' }, { fingerprint: 'd6' }] });
  assert.equal(mixed.status, 422);
  assert.match((await refusalOf(source)).message, /^Event 1 of 2: No id.*"fingerprint"/);
  assert.deepEqual((await source.events()).map(({ externalId }) => externalId).sort(), ['d4', 'd5', 'd6']);
});

test('the secret counts in the URL, in Basic auth, in a header and in the body, and is kept nowhere', async () => {
  const source = await newSource({ externalId: 'id' });
  const { secret, path } = source;
  const basic = Buffer.from(`hook:${secret}`).toString('base64');
  const escaped = `\\u0073${secret.slice(1)}`;
  const replies = [
    await server.anonymous.send('post', `${path}?secret=${secret}`, { id: 1, url: `${path}?secret=${secret}` }),
    await server.anonymous.send('post', path, { id: 2, echo: `Basic ${basic}` }, { headers: { Authorization: `Basic ${basic}` } }),
    await server.anonymous.send('post', path, { id: 3 }, { auth: { username: secret, password: '' } }),
    await server.anonymous.send('post', path, { id: 4 }, { headers: { 'X-Api-Key': secret } }),
    await server.anonymous.send('post', path, { id: 5, sharedSecret: secret, [secret]: [{ again: secret }] }),
    await source.deliver(`{"id":"${escaped}","eventType":"${escaped}","siteName":"${escaped}"}`),
    await source.deliver({ id: 7, occurredAt: secret }),
  ];
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 200, 200, 200, 200, 422]
  );
  const stored = await server.asSuperuser((query) => query('SELECT * FROM source_links'));
  const kept = JSON.stringify([await leavesOf(director), await source.events(), stored, server.output]);
  assert.ok(!kept.includes(secret.slice(5)) && !kept.includes(basic));
  assert.equal((await source.events()).length, 6);
});

test('the same event arriving 20 times at once makes one entry, and another source keeps its own', async () => {
  const [source, other] = [await newSource(), await newSource()];
  const event = sampleEvent();
  const statuses = await Promise.all([other, ...Array(20).fill(source)].map(({ deliver }) => statusOf(deliver(event))));
  assert.deepEqual(statuses, Array(21).fill(200));
  assert.deepEqual([(await source.events()).length, (await other.events()).length], [1, 1]);
});

test("a sender's own passwords and tokens are kept nowhere, whether its event is taken or refused", async () => {
  const source = await newSource();
  const secrets = { api_token: 'hunter2a', password: 'hunter2b', camera: { url: 'rtsp://admin:hunter2c@cam/live', form: 'user=ann&pwd=hunter2d' } };
  await source.deliver({ externalId: 'a1', eventType: 'login token=hunter2e', door: 'D-14', ...secrets });
  assert.equal(await statusOf(source.deliver({ externalId: 'a2', occurredAt: 'now&apiKey=hunter2f', ...secrets })), 422);
  const stored = await server.asSuperuser(async (query) => [await query('SELECT * FROM source_links'), await query('SELECT * FROM external_events')]);
  assert.doesNotMatch(JSON.stringify([stored, await leavesOf(director), server.output]), /hunter2/);
  assert.equal((await source.events())[0].payload.door, 'D-14');
});

const ALERTMANAGER = { events: 'alerts', externalId: 'fingerprint', occurredAt: 'startsAt' };
const fire = async (source, ...times) => {
  const { data } = await source.deliver({ alerts: times.map((startsAt) => ({ fingerprint: 'd4', startsAt })) });
  return [data.stored, data.duplicates];
};
const externalIdsOf = async (source) => (await source.events()).map(({ externalId }) => externalId).sort();

test('an id that comes back with another time is another event, and either one sent again is a duplicate', async () => {
  const source = await newSource(ALERTMANAGER);
  assert.deepEqual(await fire(source, '2027-01-01T01:00:00Z'), [1, 0]);
  assert.deepEqual(await fire(source, '2027-01-08T01:00:00Z'), [1, 0]);
  assert.deepEqual(await fire(source, '2027-01-08T10:00:00+09:00', 1798765200), [0, 2]);
  assert.deepEqual(await externalIdsOf(source), ['d4', 'd4@2027-01-08T01:00:00.000Z']);
  assert.deepEqual(await fire(await newSource(ALERTMANAGER), '2027-01-01T01:00Z', '2027-01-08T01:00Z', '2027-01-08T01:00Z'), [2, 1]);
});

test('neither the time of arrival nor a time that the mapping does not name makes another event', async () => {
  const [mapped, plain] = [await newSource(ALERTMANAGER), await newSource()];
  await fire(mapped, undefined);
  assert.deepEqual(await fire(mapped, undefined), [0, 1]);
  for (const occurredAt of ['2027-01-01T01:00Z', '2027-01-08T01:00Z']) await plain.deliver({ externalId: 'p1', occurredAt });
  assert.deepEqual(await externalIdsOf(plain), ['p1']);
});

test("events still match after the time is mapped, and after their site's zone is changed", async () => {
  const source = await newSource({ ...ALERTMANAGER, occurredAt: null });
  await fire(source, '2027-01-01T01:00:00Z');
  await director.patch(`/sources/${source.id}`, { mapping: ALERTMANAGER });
  assert.deepEqual(await fire(source, '2027-01-01T01:00:00Z', '2027-01-08T01:00:00Z'), [1, 1]);

  const site = await director.post('/sites', { name: 'Quay', timeZone: 'Europe/Oslo' });
  const local = await newSource({ externalId: 'id', occurredAt: 'at' });
  const firings = ['2027-01-01 09:00', '2027-01-02 09:00'].map((at) => ({ id: 7, at, siteName: 'Quay' }));
  assert.equal((await local.deliver(firings)).data.stored, 2);
  await director.put(`/sites/${site.id}`, { ...site, timeZone: 'Asia/Tokyo' });
  assert.equal((await local.deliver(firings)).data.stored, 0);
});

test('a refusal goes when its cause is put right, not before, and comes back with the next one', async () => {
  const source = await newSource();
  const change = async (body) => (await director.patch(`/sources/${source.id}`, body)).lastRefusal?.status;
  await source.deliver({ data: { id: 7 } });
  assert.deepEqual([await change({ name: 'Doors' }), await change({ mapping: { externalId: 'data.uuid' } })], [422, 422]);
  assert.equal(await change({ mapping: { externalId: 'data.id' } }), undefined);
  for (let round = 0; round < 2; round++) {
    await change({ active: false });
    await source.deliver(sampleEvent());
    assert.equal((await refusalOf(source)).status, 403);
    assert.equal(await change({ active: true }), undefined);
  }
});

test('odd payloads are stored, and two different ids never become one event', async () => {
  const source = await newSource({ externalId: 'id' });
  const long = 'x'.repeat(9000);
  const ids = ['9007199254740992', '9007199254740993', '1e999', '2e999', '"a\\u0000"', '"a\\\\u0000"', '"a"', '"A"', '"\\ud800"', '"\\ud801"'];
  const bodies = [
    ...[...ids, `"${long}1"`, `"${long}2"`].map((id) => `{"id":${id}}`),
    '{"id":"keys","__proto__":{"a":1},"constructor":2,"toJSON":3,"\\u0000":4,"n":[-0,5e-324,1.7976931348623157e+308,1e21,1.10]}',
    `{"id":"deep","a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
    '{"externalId":"bare","payload":"just words"}',
  ];
  for (const body of bodies) assert.equal((await source.deliver(body)).data?.stored, 1, body.slice(0, 60));
  const events = await source.events();
  assert.ok(events.some(({ externalId, payload }) => externalId === '9007199254740993' && payload.id === externalId));
  assert.deepEqual(events.find(({ externalId }) => externalId === 'keys').payload['[__proto__]'], { a: 1 });
});

test('each refusal has its status and shows on the source, and only a sender with the secret leaves a sample', async () => {
  const source = await newSource();
  const cases = [
    [() => source.deliver(sampleEvent({ payload: 'x'.repeat(256 * 1024) })), 413, /256 KB/],
    [() => source.deliver('id=1'), 400, /not valid JSON/],
    [() => source.deliver(Buffer.from('{"externalId":"é"}', 'latin1')), 422, /not UTF-8/],
    [() => source.deliver('null'), 422, /JSON object/],
    [() => source.deliver(sampleEvent({ occurredAt: '01/02/2026' })), 422, /"01\/02\/2026" at "occurredAt" is not a time/],
    [() => source.deliver({ data: { id: 7 }, apiKey: 'theirs' }), 422, /No id/],
    [() => server.anonymous.send('post', source.path, { planted: true }), 401, /no whole secret/],
  ];
  for (const [send, status, message] of cases) {
    assert.equal(await statusOf(send()), status);
    assert.match((await refusalOf(source)).message, message);
  }
  assert.deepEqual((await director.get(`/sources/${source.id}`)).sample, { data: { id: 7 }, apiKey: '[secret removed]' });
  assert.equal(await statusOf(source.deliver(sampleEvent({ payload: 'x'.repeat(255 * 1024) }))), 200);
  assert.equal((await source.events()).length, 1);
});

test('a source past its allowance gets 429, which neither a wrong secret nor another source can bring about', async () => {
  const [source, other] = [await newSource(), await newSource()];
  const flood = Array(1000).fill(sampleEvent());
  assert.equal(await statusOf(server.client(other.secret).send('post', source.path, flood)), 401);
  assert.equal(await statusOf(source.deliver(flood)), 200);
  const { status, headers } = await source.deliver(sampleEvent());
  assert.equal(status, 429);
  assert.ok(headers['retry-after'] >= 1);
  assert.equal((await refusalOf(source)).status, 429);
  assert.equal(await statusOf(other.deliver(sampleEvent())), 200);
});

test('a secret is shown once, stops when replaced or switched off, and each step is on the record', async () => {
  const id = randomUUID();
  const source = await createSource(server, director, { id });
  assert.equal((await director.post('/sources', { id, name: source.name })).secret, undefined);
  assert.doesNotMatch(JSON.stringify([await director.get('/sources'), await director.get(`/sources/${id}`)]), /sims_|secretHash/);
  const renewed = server.client((await director.post(`/sources/${id}/rotate`)).secret);
  const deliver = () => statusOf(renewed.send('post', source.path, sampleEvent()));
  assert.deepEqual([await statusOf(source.deliver(sampleEvent())), await deliver()], [401, 200]);
  await director.patch(`/sources/${id}`, { active: false });
  assert.equal(await deliver(), 403);
  await director.patch(`/sources/${id}`, { active: true });
  assert.equal(await deliver(), 200);
  const actions = (await eventsOf(director)).filter(({ entityId }) => entityId === id).map(({ action }) => action);
  assert.deepEqual(actions, ['create', 'rotate', 'update', 'update']);
});

test("only its own organization's directors manage a source", async () => {
  const source = await newSource();
  const stranger = (await createOrganization(server)).director;
  assert.equal(await statusOf((await invite('investigator')).send('get', '/sources')), 403);
  assert.equal(await statusOf(stranger.send('post', `/sources/${source.id}/rotate`)), 404);
  assert.deepEqual(await stranger.get('/sources'), []);
});

test("a hash copied from another source's row opens nothing", async () => {
  const [source, other] = [await newSource(), await newSource()];
  const copied = `(SELECT "secretHash" FROM source_links WHERE "sourceId" = '${other.id}')`;
  await tamper(server, `UPDATE source_links SET "secretHash" = ${copied} WHERE "sourceId" = '${source.id}'`);
  assert.equal(await statusOf(server.client(other.secret).send('post', source.path, sampleEvent())), 401);
});

test('the record verifies after all of these', async () => {
  const { code, output } = await server.run(['verify']);
  assert.equal(code, 0, output);
});
