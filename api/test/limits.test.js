// Callers on other machines are played through X-Forwarded-For, which this server believes from loopback.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { doorOf, newAddress, newOrganization } from './support/accounts.js';
import { createOrganization, PASSWORD } from './support/organization.js';
import { startServer } from './support/server.js';

const server = await startServer({ env: { TRUST_PROXY: 'loopback' } });
after(() => server.remove());
const door = doorOf(server);

const from = (address) => ({ headers: { 'X-Forwarded-For': address } });
const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

test('from other machines only the first organization can be made, also when several try at once', async () => {
  const replies = await times(3, () => door.createOrganization(newOrganization(), from('192.0.2.1')));
  assert.deepEqual([countOf(replies, 200), countOf(replies, 403)], [1, 2]);
  assert.match(replies.find(({ error }) => error).error.message, /ALLOW_NEW_ORGS/);
  assert.equal((await door.createOrganization(newOrganization())).status, 200);
});

test('a request that a proxy passed on is not local, whatever address it claims', async () => {
  for (const headers of [{ 'X-Forwarded-For': '127.0.0.1' }, { Forwarded: 'for=192.0.2.1' }, { 'X-Real-IP': '192.0.2.1' }]) {
    assert.equal((await door.createOrganization(newOrganization(), { headers })).status, 403);
  }
});

test('a closed server does not tell a stranger which addresses have an account', async () => {
  const { director } = await createOrganization(server);
  assert.equal((await door.createOrganization(newOrganization({ email: director.email }), from('192.0.2.1'))).status, 403);
});

test('ten wrong passwords, even sent at once, shut that caller out of that account and nobody else', async () => {
  const org = await createOrganization(server);
  const [officer, guesser] = [await org.invite('officer'), from('192.0.2.2')];
  const replies = await times(14, () => door.signIn(officer.email, 'a guess', guesser));
  assert.deepEqual([countOf(replies, 401), countOf(replies, 429)], [10, 4]);

  const { status, error, headers } = await door.signIn(officer.email, PASSWORD, guesser);
  assert.deepEqual([status, error.code], [429, 'too_fast']);
  assert.ok(Number(headers['retry-after']) > 0);
  assert.equal((await door.signIn(org.director.email, PASSWORD, guesser)).status, 200);
  assert.equal((await door.signIn(officer.email, PASSWORD, from('192.0.2.3'))).status, 200);
  assert.equal((await org.file(officer)).number, 1);
});

test('an address with no account is limited alike', async () => {
  const email = newAddress();
  assert.equal(countOf(await times(11, () => door.signIn(email, 'a guess')), 429), 1);
});

test('right passwords never count', async () => {
  const { director } = await createOrganization(server);
  assert.equal(countOf(await times(15, () => door.signIn(director.email)), 200), 15);
});

test('wrong invite and reset codes share one limit for each caller', async () => {
  const paths = ['/invites/accept', '/invites/preview', '/auth/reset/confirm'];
  const body = { code: 'AAAA-BBBB-CCCC', displayName: 'Noor', password: PASSWORD };
  const replies = await times(33, (_, index) => server.anonymous.send('post', paths[index % 3], body, from('192.0.2.4')));
  assert.deepEqual([countOf(replies, 422), countOf(replies, 429)], [30, 3]);
  assert.equal((await door.accept(body.code)).status, 422);
});

test('without a mail server, asking for a reset says so and issues nothing', async () => {
  const { director } = await createOrganization(server);
  assert.deepEqual((await door.askReset(director.email)).data, { byEmail: false });
  assert.deepEqual((await director.get('/me')).notices, []);
});

test('ALLOW_NEW_ORGS lets another machine make twenty organizations an hour', async () => {
  await server.stop();
  server.env.ALLOW_NEW_ORGS = 'true';
  await server.start();
  const replies = await times(21, () => door.createOrganization(newOrganization(), from('192.0.2.5')));
  assert.deepEqual([countOf(replies, 200), countOf(replies, 429)], [20, 1]);
});
