// Seeded nonsense in every part of every route's example. FUZZ_RUNS and FUZZ_SEED make it dig deeper.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { NEW_PASSWORD } from './support/accounts.js';
import { placesIn, requestFor, ROUTES, send, withValue } from './support/examples/index.js';
import { oddHeaders, oddKey, oddText, oddValue } from './support/nonsense.js';
import { PASSWORD } from './support/organization.js';
import { createScene, startStage } from './support/scene.js';
import { faultsFoundIn } from './support/traffic.js';

const RUNS = { seed: Number(process.env.FUZZ_SEED ?? 8), numRuns: Number(process.env.FUZZ_RUNS ?? 20), endOnFailure: true };

const { server, close } = await startStage();
after(close);
const scene = await createScene(server);

const pick = (list, index) => list[index % list.length];

const change = fc.record({
  where: fc.nat(),
  how: fc.constantFrom('value', 'value', 'value', 'text', 'text', 'text', 'key', 'absent', 'headers'),
  value: oddValue,
  text: oddText,
  key: oddKey,
  headers: oddHeaders,
});

const spoil = (route, request, { where, how, value, text, key, headers }) => {
  const query = { ...Object.fromEntries(Object.keys(route.query?.shape ?? {}).map((name) => [name, ''])), ...request.query };
  const whole = { ...request, query };
  const places = ['path', 'query', 'body'].flatMap((part) => placesIn(whole[part], [part]).slice(part === 'body' && !request.file ? 0 : 1));
  const place = places.some(({ value: held }) => held !== undefined) && pick(places, where);
  if (!place || how === 'headers') return { ...request, headers };
  if (place.at[0] === 'path') return withValue(whole, place.at, pick([encodeURIComponent(text.toWellFormed()).slice(0, 300), '%', '%ff'], where));
  if (place.at[0] === 'query' || request.file) return withValue(whole, place.at, how === 'key' ? [key, key] : text.slice(0, 1000));
  const spoilt = { value, text, absent: undefined, key: { ...Object(place.value), [key]: value } }[how];
  const { body } = withValue(whole, place.at, spoilt);
  return { ...request, body: Buffer.from(JSON.stringify(body) ?? '') };
};

const assertAnswered = (reply, request) => {
  const asked = JSON.stringify({ ...request, token: undefined, file: undefined, body: String(request.body).slice(0, 1500) });
  assert.ok(reply.status < 500, `${reply.status} for ${asked}\n${server.output.slice(-1500)}`);
  if (reply.status >= 400) assert.ok(reply.error?.code && reply.error.message, `${reply.status} without words for ${asked}: ${reply.text}`);
};

for (const [index, route] of ROUTES.entries()) {
  test(`${route.name} never answers nonsense with a 500`, async () => {
    let sound;
    const tryOne = async (drawn) => {
      sound ??= await requestFor(route, scene);
      const request = spoil(route, sound, drawn);
      const reply = await send(scene, route, { ...request, headers: { 'X-Forwarded-For': `192.0.2.${drawn.where % 250}`, ...request.headers } });
      assertAnswered(reply, request);
      if (reply.status < 300 && route.method !== 'get') sound = null;
    };
    const hasInput = route.query || route.method !== 'get';
    await fc.assert(fc.asyncProperty(change, tryOne), {
      ...RUNS,
      seed: RUNS.seed + index,
      ...(!hasInput && { numRuns: Math.ceil(RUNS.numRuns / 5) }),
    });
  });
}

test('a body that is no JSON, or is not what its headers say, is refused on every route that reads one', async () => {
  const bodies = [
    [Buffer.from('{"a":')],
    [Buffer.from([0xff, 0xfe, 0x00, 0x80])],
    [Buffer.from('{}'), { 'Content-Encoding': 'gzip' }],
    [gzipSync('{"a": 1}').subarray(0, 14), { 'Content-Encoding': 'gzip' }],
    [Buffer.from('{"__proto__": {"role": "director"}, "n": 1e999}')],
    [Buffer.from('--edge\r\nContent-Disposition: form-data\r\n\r\n'), { 'Content-Type': 'multipart/form-data; boundary=edge' }],
  ];
  for (const route of ROUTES.filter(({ body, upload }) => body ?? upload)) {
    const sound = await requestFor(route, scene);
    for (const [body, headers] of bodies) {
      const request = { ...sound, file: undefined, body, headers };
      const reply = await send(scene, route, request);
      assertAnswered(reply, request);
      assert.ok([400, 422].includes(reply.status), `${route.name} answered ${reply.status} to ${body}`);
    }
  }
});

test('whatever was accepted can be listed, told in words, exported and verified', async () => {
  const { director } = scene;
  for (const path of ['/incidents.csv', '/dashboard/data', '/statuses', '/types', '/workflows', '/sources', '/events', '/alerts'])
    await director.get(path);
  const exported = new Set([scene.incident.id]);
  for (let cursor = ''; cursor !== null;) {
    const { status, data, next } = await director.send('get', `/audit?words=true&limit=200&cursor=${cursor}`);
    assert.equal(status, 200, server.output);
    for (const { incidentId, after: stored } of data) if (incidentId && /[^ -~]|\\u/.test(JSON.stringify(stored))) exported.add(incidentId);
    cursor = next;
  }
  for (const id of [...exported].slice(0, RUNS.numRuns / 4)) await director.get(`/incidents/${id}/export`);
  assert.equal(await faultsFoundIn(server), null);
});

test("a failure in the database is logged with its place, and without the request's token, secret or words", async () => {
  // PostgreSQL quotes the failing row in this error.
  const refuseAll = (table) => `ALTER TABLE ${table} ADD CONSTRAINT never CHECK (false) NOT VALID`;
  const writes = ROUTES.filter(({ records, name }) => (records && name !== 'POST /auth/reset') || name === 'PUT /incidents/:id');
  const requests = [];
  for (const route of writes) requests.push(await requestFor(route, scene));
  await server.asSuperuser(async (query) => {
    for (const table of ['audit_events', 'drafts']) await query(refuseAll(table));
  });

  const secrets = [PASSWORD, NEW_PASSWORD, scene.typedWord, '@example.com', ...Object.values(scene.words)];
  let failed = 0;
  for (const [index, route] of writes.entries()) {
    const { status, text } = await send(scene, route, requests[index]);
    if (status === 500) failed += 1;
    assert.doesNotMatch(text, /constraint|audit_events|\.js/);
    secrets.push(...[requests[index].token, requests[index].body?.code].filter(Boolean));
  }
  await server.stop();
  assert.ok(failed > 25 && server.output.includes('POST /incidents/:id/submit: '), server.output);
  assert.deepEqual(
    secrets.filter((secret) => server.output.includes(secret)),
    []
  );
});
