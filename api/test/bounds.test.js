// The stated limits on size, nesting and pages, on every route that they apply to.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import https from 'node:https';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { MAX_DEPTH, MAX_PAGE } from '#rules/input';
import { BODY_KB } from '../src/middleware/json.js';
import { placesIn, requestFor, ROUTES, send, urlOf, withValue } from './support/examples/index.js';
import { createScene, startStage } from './support/scene.js';

const { server, close } = await startStage();
after(close);
const scene = await createScene(server);

// Only the headers are sent, so an answer shows that the server did not wait for the body.
const statusUnread = async (route, request, length) => {
  const headers = { Authorization: `Bearer ${request.token}`, 'Content-Length': length };
  const call = https.request(server.url + urlOf(route, request), { method: route.method, ca: server.authority, headers, agent: false });
  call.flushHeaders();
  const [{ statusCode }] = await once(call, 'response', { signal: AbortSignal.timeout(20_000) }).finally(() => call.on('error', () => {}).destroy());
  return statusCode;
};

const BOMB = gzipSync(`{"a":"${'x'.repeat(50_000_000)}"}`);
const PILE = `e${'\u0301\u0316'.repeat(51)}`;
const abyss = (depth) => Buffer.from(`{"a":${'['.repeat(depth)}${']'.repeat(depth)}}`);

for (const route of ROUTES.filter(({ body, reads }) => body ?? reads)) {
  test(`${route.name} refuses a body that is too large or too deep, and a text or list that is too long`, async () => {
    const request = await requestFor(route, scene);
    const reply = (body, headers) => send(scene, route, { ...request, body, headers });
    const maxBytes = (route.bodyKb ?? BODY_KB) * 1024;
    const fitting = (length) => Math.min(length, maxBytes / 4);
    assert.equal(await statusUnread(route, request, maxBytes + 1), 413);
    assert.equal((await reply(BOMB, { 'Content-Encoding': 'gzip' })).status, 413);
    const deep = await reply(abyss(fitting(100_000)));
    assert.equal(deep.status, 422);
    if (!route.body) return;
    assert.match(deep.error.message, new RegExp(`${MAX_DEPTH} levels`));

    for (const { at, value } of placesIn(request.body)) {
      // A draft keeps its answers as they were typed, and they are judged when it is submitted.
      if (route.unrecorded && at[0] === 'answers') continue;
      if (typeof value !== 'string' && !Array.isArray(value)) continue;
      const tooLong = 'x'.repeat((route.longest?.[at.join('.')] ?? fitting(60_000)) + 1);
      const { status, text } = await reply(withValue(request.body, at, Array.isArray(value) ? Array(fitting(20_000)).fill(7) : tooLong));
      if (typeof value === 'string') assert.match((await reply(withValue(request.body, at, PILE))).error.message, /accents/);
      assert.ok(status === 422 && text.length < 30_000, `${at.join('.')}: ${status} with ${text.length} characters: ${text.slice(0, 200)}`);
    }
  });
}

test('every list takes `limit` and `cursor`, and its pages add up to the whole', async () => {
  const paged = [];
  for (const route of ROUTES.filter(({ method, media }) => method === 'get' && !media)) {
    const request = await requestFor(route, scene);
    const page = (limit, cursor) => send(scene, route, { ...request, query: { ...request.query, limit, ...(cursor && { cursor }) } });
    const whole = await page(MAX_PAGE);
    if (!Array.isArray(whole.data)) continue;
    assert.equal(whole.next, null, route.name);
    if (route.whole) continue;

    assert.ok(whole.data.length > 1, `${route.name} needs a second row in the scene`);
    const limit = Math.ceil(whole.data.length / 4);
    const pages = [await page(limit)];
    while (pages.at(-1).next !== null && pages.length < 5) pages.push(await page(limit, pages.at(-1).next));
    assert.deepEqual([route.name, pages[0].data.length, pages.flatMap(({ data }) => data)], [route.name, limit, whole.data]);
    assert.deepEqual([(await page(MAX_PAGE + 1)).status, (await page(0)).status, (await page(1, 'nonsense')).status], [422, 422, 422], route.name);
    paged.push(route.name);
  }
  assert.ok(paged.length >= 20, String(paged));
});
