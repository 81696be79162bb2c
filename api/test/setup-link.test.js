// Every request here comes from loopback with no forwarding header, as it does behind a plain proxy.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { doorOf, newOrganization, nextSetupLink } from './support/accounts.js';
import { startServer } from './support/server.js';

const server = await startServer({ env: { ALLOW_NEW_ORGS: '', TRUST_PROXY: 'loopback' } });
after(() => server.remove());
const door = doorOf(server);

const create = (changes, options) => door.createOrganization(newOrganization(changes), options);
const statusesOf = async (replies) => (await Promise.all(replies)).map(({ status }) => status).sort();
const nextCode = async () => (await nextSetupLink(server)).searchParams.get('setupCode');

let founder;

test('a foreign web page cannot create even the first organization', async () => {
  for (const type of ['text/plain', 'text/plain; x=application/json', 'application/x-www-form-urlencoded', false]) {
    const reply = await create({}, { headers: { Origin: 'https://example.com', 'Content-Type': type } });
    assert.equal(reply.status, 403, type);
  }
  const asking = { Origin: 'https://example.com', 'Access-Control-Request-Method': 'POST', 'Access-Control-Request-Headers': 'content-type' };
  const { headers } = await server.anonymous.send('options', '/orgs', undefined, { headers: asking });
  assert.equal(headers['access-control-allow-origin'], undefined);
});

test('only the first organization needs no code, also when several try at once', async () => {
  const replies = [create(), create(), create()];
  assert.deepEqual(await statusesOf(replies), [200, 403, 403]);
  founder = (await Promise.all(replies)).find(({ data }) => data).data.member;
  assert.match((await create()).error.fields.setupCode, /set-up code/);
});

test('a closed server does not tell a stranger which addresses have an account', async () => {
  assert.equal((await create({ email: founder.email })).status, 403);
});

test('the printed link makes one organization, and then the server prints the next', async () => {
  const setupCode = await nextCode();
  assert.deepEqual(await statusesOf([create({ setupCode }), create({ setupCode })]), [200, 403]);
  assert.match((await create({ setupCode })).error.message, /wrong or has been used/);
  assert.equal((await create({ setupCode: (await nextCode()).toLowerCase() })).status, 200);
});

test('a restart prints the link again, and a founder whose reply was lost can send the same again', async () => {
  const setupCode = await nextCode();
  await server.stop();
  await server.start();
  assert.equal(await nextCode(), setupCode);
  const body = newOrganization({ id: randomUUID(), setupCode });
  const [first, again] = [await door.createOrganization(body), await door.createOrganization(body)];
  assert.deepEqual(again.data.organization, first.data.organization);
});

test('set-up codes cannot be guessed at speed', async () => {
  const guesses = Array.from({ length: 31 }, () => create({ setupCode: 'AAAA-BBBB-CCCC' }, { headers: { 'X-Forwarded-For': '192.0.2.1' } }));
  assert.deepEqual(await statusesOf(guesses), [...Array(30).fill(403), 429]);
});
