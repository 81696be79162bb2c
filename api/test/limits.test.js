// Callers on other machines are played through X-Forwarded-For, which this server believes from loopback.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { doorOf, NEW_PASSWORD, newAddress, newOrganization } from './support/accounts.js';
import { createOrganization, PASSWORD } from './support/organization.js';
import { startServer } from './support/server.js';

const server = await startServer({ env: { TRUST_PROXY: 'loopback' } });
after(() => server.remove());
const door = doorOf(server);

const from = (address) => ({ headers: { 'X-Forwarded-For': address } });
const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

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

test('a flood of wrong passwords from one address locks nobody out elsewhere, and colleagues get in ahead of it', async () => {
  const org = await createOrganization(server);
  const [officer, guesser] = [await org.invite('officer'), from('192.0.2.6')];
  const order = [];
  const noting = (name, reply) => reply.finally(() => order.push(name));
  const flood = Array.from({ length: 120 }, () => noting('guess', door.signIn(org.director.email, 'a guess', guesser)));
  await Promise.race(flood);
  const colleagues = await Promise.all([from('192.0.2.7'), guesser].map((where) => noting('colleague', door.signIn(officer.email, PASSWORD, where))));
  const replies = await Promise.all(flood);

  assert.deepEqual([countOf(replies, 401), countOf(replies, 429), countOf(colleagues, 200)], [10, 110, 2]);
  assert.equal(order.at(-1), 'guess');
  assert.equal((await door.signIn(org.director.email, PASSWORD, from('192.0.2.8'))).status, 200);
});

test('a password reset lifts a lockout', async () => {
  const org = await createOrganization(server);
  const [officer, phone] = [await org.invite('officer'), from('192.0.2.9')];
  assert.equal(countOf(await times(11, () => door.signIn(officer.email, 'forgotten', phone)), 429), 1);
  const { code } = await org.director.post(`/members/${officer.id}/reset`);
  assert.equal((await door.reset(code)).status, 200);
  assert.equal((await door.signIn(officer.email, NEW_PASSWORD, phone)).status, 200);
});

test('guesses from many addresses close an account to new addresses, but not to one that its owner uses', async () => {
  const { email } = (await createOrganization(server)).director;
  const desk = from('192.0.2.10');
  assert.equal((await door.signIn(email, PASSWORD, desk)).status, 200);
  const replies = await times(105, (_, index) => door.signIn(email, 'a guess', from(`198.51.100.${index}`)));
  assert.deepEqual([countOf(replies, 401), countOf(replies, 429)], [100, 5]);
  assert.equal((await door.signIn(email, PASSWORD, from('192.0.2.11'))).status, 429);
  assert.equal((await door.signIn(email, PASSWORD, desk)).status, 200);
});

test('a sign-in of a megabyte is refused unread, and the longest password still fits', async () => {
  assert.equal((await door.signIn(newAddress(), 'x'.repeat(1_000_000))).status, 413);
  const founder = newOrganization({ name: '語'.repeat(120), displayName: '語'.repeat(120), password: '語'.repeat(256) });
  const escaped = JSON.stringify(founder).replaceAll('語', '\\u8a9e');
  assert.equal((await door.createOrganization(Buffer.from(escaped))).status, 200);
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
  const replies = await times(21, () => door.createOrganization(newOrganization(), from('192.0.2.5')));
  assert.deepEqual([countOf(replies, 200), countOf(replies, 429)], [20, 1]);
});
