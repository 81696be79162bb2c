import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { CODE, doorOf, NEW_PASSWORD, newAddress, statusOfTokens } from './support/accounts.js';
import { startMailbox } from './support/mailbox.js';
import { createOrganization, PASSWORD } from './support/organization.js';
import { startServer } from './support/server.js';

const mailbox = await startMailbox();
const server = await startServer({ env: { SMTP_URL: mailbox.url, MAIL_FROM: 'sims@example.com' } });
after(() => Promise.all([server.remove(), mailbox.close()]));
const door = doorOf(server);
const org = await createOrganization(server);

const mailedCode = async (email) => {
  await door.askReset(email);
  return (await mailbox.next(email)).raw.match(`Your code is (${CODE.source})`)[1];
};
const noticesOf = async ({ accessToken }) =>
  (await server.client(accessToken).get('/me')).notices.map(({ action, via, issuerName }) => [action, via, issuerName]);

test('an e-mailed code sets a new password once, signs every device out and is shown to the member', async () => {
  const officer = await org.invite('officer');
  const code = await mailedCode(officer.email);
  const { data: session } = await door.reset(` ${code.toLowerCase()} `);
  assert.deepEqual(await statusOfTokens(server, officer), [401, 401]);
  assert.deepEqual([(await door.signIn(officer.email)).status, (await door.signIn(officer.email, NEW_PASSWORD)).status], [401, 200]);
  assert.match((await door.reset(code, 'a third password')).error.fields.code, /used already/);
  assert.deepEqual(await noticesOf(session), [
    ['use', 'email', null],
    ['issue', 'email', null],
  ]);
});

test('the mail names every button on the way to the field for its code', async () => {
  const { email } = await org.invite('officer');
  await door.askReset(email);
  assert.match((await mailbox.next(email)).raw, /"Forgot your password\?", then "I have a code"/);
});

test('known, unknown and deactivated addresses get the same answer, and only the first gets mail', async () => {
  const [officer, leaver] = [await org.invite('officer'), await org.invite('officer')];
  await org.director.patch(`/members/${leaver.id}`, { active: false });
  for (const email of [newAddress(), leaver.email, officer.email])
    assert.deepEqual((await door.askReset(email)).body, { ok: true, data: { byEmail: true } });
  assert.match((await mailbox.next(officer.email)).raw, /^From: sims@example.com/m);
  assert.deepEqual(mailbox.unread, []);
});

test('a stranger who keeps asking signs nobody out, cancels no code, adds one event and is then slowed', async () => {
  const officer = await org.invite('officer');
  const fromDirector = await org.director.post(`/members/${officer.id}/reset`);
  const { data: session } = await door.signIn(officer.email);
  const codes = new Set();
  for (let asked = 0; asked < 5; asked++) codes.add(await mailedCode(officer.email));
  assert.equal((await door.askReset(officer.email)).status, 429);
  assert.equal(codes.size, 1);
  assert.deepEqual(await noticesOf(session), [
    ['issue', 'email', null],
    ['issue', 'director', 'Dana Director'],
  ]);
  assert.equal((await door.reset(fromDirector.code)).status, 200);
  assert.match((await door.reset([...codes][0])).error.fields.code, /withdrawn/);
});

test("a director's code signs the member out when issued, and both its issue and its use are audited and shown", async () => {
  const officer = await org.invite('officer');
  const { id, code } = await org.director.post(`/members/${officer.id}/reset`);
  assert.deepEqual(await statusOfTokens(server, officer), [401, 401]);
  const { data: session } = await door.reset(code);
  assert.deepEqual(await noticesOf(session), [
    ['use', 'director', 'Dana Director'],
    ['issue', 'director', 'Dana Director'],
  ]);
  const events = (await org.director.get('/audit?entity=reset&limit=200')).filter(({ entityId }) => entityId === id);
  assert.deepEqual(events.map(({ action, actorId }) => [action, actorId]).sort(), [
    ['issue', org.director.id],
    ['use', officer.id],
  ]);
});

test('a resent request gives the same code, and a new code replaces the last', async () => {
  const officer = await org.invite('officer');
  const issue = (id) => org.director.post(`/members/${officer.id}/reset`, { id });
  const first = await issue(randomUUID());
  assert.equal((await issue(first.id)).code, first.code);
  const second = await issue();
  assert.deepEqual([(await door.reset(first.code)).status, (await door.reset(second.code)).status], [422, 200]);
});

test('a code used twice at once sets one password', async () => {
  const officer = await org.invite('officer');
  const { code } = await org.director.post(`/members/${officer.id}/reset`);
  const passwords = ['first of two', 'second of two'];
  const replies = await Promise.all(passwords.map((password) => door.reset(code, password)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
  assert.equal((await door.signIn(officer.email, passwords[replies.findIndex(({ data }) => data)])).status, 200);
});

test('a code dies when its member changes the password or is deactivated', async () => {
  const [officer, leaver] = [await org.invite('officer'), await org.invite('officer')];
  const codes = [await mailedCode(officer.email), await mailedCode(leaver.email)];
  await officer.post('/me/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
  await org.director.patch(`/members/${leaver.id}`, { active: false });
  for (const code of codes) assert.match((await door.reset(code)).error.fields.code, /withdrawn/);
});

test('an invite code resets nothing, and a director cannot skip the current password with a code of their own', async () => {
  const { code } = await org.director.post('/invites', { email: newAddress(), role: 'officer' });
  assert.equal((await door.reset(code)).status, 422);
  assert.equal((await org.director.send('post', `/members/${org.director.id}/reset`)).status, 403);
});

test('no code is sent to an address that was put into the database', async () => {
  const [victim, officer, planted] = [await org.invite('director'), await org.invite('officer'), newAddress()];
  await server.asSuperuser(async (query) => {
    await query('SET session_replication_role = replica');
    await query('UPDATE members SET email = $2 WHERE id = $1', [victim.id, planted]);
  });
  await door.askReset(planted);
  await mailedCode(officer.email);
  assert.deepEqual(mailbox.unread, []);
  assert.doesNotMatch(JSON.stringify(await org.director.get('/audit?entity=reset&limit=200')), new RegExp(victim.id));
});

test('sims reset-password rescues a sole director, whether or not the server runs', async () => {
  const { director } = await createOrganization(server);
  const running = await server.run(['reset-password', ` ${director.email.toUpperCase()}`]);
  assert.equal(running.code, 0);
  assert.deepEqual(await statusOfTokens(server, director), [401, 401]);
  assert.equal((await door.reset(running.output.match(CODE)[0])).status, 200);

  await server.stop();
  const stopped = await server.run(['reset-password', director.email]);
  await server.start();
  const { data: session } = await door.reset(stopped.output.match(CODE)[0]);
  assert.deepEqual((await noticesOf(session))[0], ['use', 'operator', null]);
});

test('sims reset-password fails with one line for an unknown address', async () => {
  const { code, output } = await server.run(['reset-password', 'nobody@example.com']);
  assert.equal(code, 1);
  assert.match(output, /^No account has the address nobody@example.com.*\n$/);
});
