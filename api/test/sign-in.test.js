import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { doorOf, NEW_PASSWORD, newAddress, newOrganization, statusOfTokens } from './support/accounts.js';
import { createOrganization, PASSWORD } from './support/organization.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());
const door = doorOf(server);
const org = await createOrganization(server);

test('a new organization has a director, a site in the given zone, a workflow and starter types, and no incidents', async () => {
  const { data } = await door.createOrganization(newOrganization({ name: ' Mill ', timeZone: 'asia/tokyo' }));
  const director = server.client(data.accessToken);
  assert.deepEqual([data.organization.name, data.member.role, data.member.active], ['Mill', 'director', true]);
  assert.deepEqual(
    (await director.get('/sites')).map((site) => site.timeZone),
    ['Asia/Tokyo']
  );
  assert.equal((await director.get('/workflows')).length, 1);
  assert.match(JSON.stringify(await director.get('/types')), /Injury\?/);
  assert.deepEqual(await director.get('/incidents'), []);
});

test('bad input for a new organization is refused on each field', async () => {
  const { status, error } = await door.createOrganization({ name: ' ', email: 'mia', password: 'seven77', timeZone: 'Mars/Base' });
  assert.equal(status, 422);
  assert.deepEqual(Object.keys(error.fields).sort(), ['displayName', 'email', 'name', 'password', 'timeZone']);
});

test('an address has one account, also when two organizations ask for it at once', async () => {
  const email = newAddress();
  const replies = await Promise.all([email, email.toUpperCase()].map((typed) => door.createOrganization(newOrganization({ email: typed }))));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  assert.match(replies.find(({ error }) => error).error.fields.email, /already has an account/);
});

test('resending a new organization after a lost reply signs its director in, but only with the password', async () => {
  const body = newOrganization({ id: randomUUID() });
  const [first, second] = [await door.createOrganization(body), await door.createOrganization(body)];
  assert.deepEqual(second.data.organization, first.data.organization);
  assert.equal((await door.createOrganization({ ...body, password: NEW_PASSWORD })).status, 409);
  assert.equal((await door.createOrganization({ ...body, name: 'Other' })).status, 409);
});

test('an address matches in any letter case and with spaces around it, and a password in any Unicode form', async () => {
  const body = newOrganization({ password: 'crème brûlée'.normalize('NFC') });
  await door.createOrganization(body);
  const { data } = await door.signIn(`  ${body.email.toUpperCase()} `, body.password.normalize('NFD'));
  assert.equal(data.member.email, body.email);
});

test('a wrong password and an unknown address get the same refusal', async () => {
  const [wrong, unknown] = [await door.signIn(org.director.email, 'not it'), await door.signIn(newAddress())];
  assert.equal(wrong.status, 401);
  assert.deepEqual(wrong.body, unknown.body);
});

test('a lost refresh reply does not sign the member out', async () => {
  const { data: session } = await door.signIn(org.director.email);
  await door.refresh(session.refreshToken);
  const { data: renewed } = await door.refresh(session.refreshToken);
  assert.notEqual(renewed.refreshToken, session.refreshToken);
  assert.deepEqual(await statusOfTokens(server, renewed), [200, 200]);
});

test('a refresh token shown after its successor was used ends that session', async () => {
  const { data: first } = await door.signIn(org.director.email);
  const { data: second } = await door.refresh(first.refreshToken);
  const { data: third } = await door.refresh(second.refreshToken);
  assert.equal((await door.refresh(first.refreshToken)).status, 401);
  assert.deepEqual(await statusOfTokens(server, third), [401, 401]);
});

test('a made-up refresh token neither works nor ends the session that it names', async () => {
  const { data: session } = await door.signIn(org.director.email);
  for (const refreshToken of ['nonsense', session.accessToken, session.refreshToken.replace('.0.', '.1.')]) {
    assert.equal((await door.refresh(refreshToken)).status, 401);
    await server.anonymous.post('/auth/sign-out', { refreshToken });
  }
  assert.deepEqual(await statusOfTokens(server, session), [200, 200]);
});

test('signing out ends this device only', async () => {
  const { data: session } = await door.signIn(org.director.email);
  await server.anonymous.post('/auth/sign-out', { refreshToken: session.refreshToken });
  assert.deepEqual(await statusOfTokens(server, session), [401, 401]);
  assert.equal((await org.director.send('get', '/me')).status, 200);
});

test('changing the password needs the current one, signs other devices out and is shown to the member', async () => {
  const officer = await org.invite('officer');
  const { data: otherDevice } = await door.signIn(officer.email);
  const refused = await officer.send('post', '/me/password', { currentPassword: 'not it', password: NEW_PASSWORD });
  assert.deepEqual([refused.status, Object.keys(refused.error.fields)], [422, ['currentPassword']]);

  const session = await officer.post('/me/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
  assert.deepEqual(await statusOfTokens(server, otherDevice), [401, 401]);
  assert.deepEqual([(await door.signIn(officer.email)).status, (await door.signIn(officer.email, NEW_PASSWORD)).status], [401, 200]);
  assert.deepEqual(
    (await server.client(session.accessToken).get('/me')).notices.map(({ action }) => action),
    ['change']
  );
});

test('write access to the database is no way in, and holds no secret to read', async () => {
  const [intruder, victim, other] = [await org.invite('officer'), await org.invite('director'), await org.invite('director')];
  const invite = await org.director.post('/invites', { email: newAddress(), role: 'officer' });
  const stale = await org.director.post('/invites', { email: newAddress(), role: 'officer' });
  const { data: session } = await door.signIn(intruder.email);
  const ownReset = await org.director.post(`/members/${other.id}/reset`);

  const stored = await server.asSuperuser(async (query) => {
    await query('SET session_replication_role = replica');
    await query('UPDATE credentials SET "passwordHash" = (SELECT "passwordHash" FROM credentials WHERE "memberId" = $1) WHERE "memberId" = $2', [
      intruder.id,
      victim.id,
    ]);
    await query('UPDATE sessions SET "memberId" = $2 WHERE "memberId" = $1', [intruder.id, victim.id]);
    await query(`UPDATE invites SET role = 'director' WHERE id = $1`, [invite.id]);
    await query(`UPDATE invites SET "expiresAt" = '2099-01-01' WHERE id = $1`, [stale.id]);
    await query('UPDATE resets SET "memberId" = $2 WHERE id = $1', [ownReset.id, victim.id]);
    const tables = {};
    for (const table of ['audit_events', 'credentials', 'codes', 'sessions', 'invites', 'resets'])
      tables[table] = await query(`SELECT * FROM ${table}`);
    return tables;
  });

  assert.equal((await door.signIn(victim.email)).status, 401);
  assert.deepEqual(await statusOfTokens(server, session), [401, 401]);
  for (const reply of [await door.accept(invite.code), await door.accept(stale.code), await door.reset(ownReset.code)])
    assert.equal(reply.status, 422);

  const codes = [invite.code, ownReset.code].flatMap((code) => [code, code.replaceAll('-', '')]);
  for (const secret of [PASSWORD, session.refreshToken, ...codes]) assert.ok(!(JSON.stringify(stored) + server.output).includes(secret));
  const hashes = [...stored.credentials.map((row) => row.passwordHash), ...stored.codes.map((row) => row.hash)];
  assert.deepEqual(
    hashes.filter((hash) => JSON.stringify(stored.audit_events).includes(hash)),
    []
  );
});

test('a role or a reactivation put into the database opens nothing, until the operator puts it back', async () => {
  const [officer, leaver] = [await org.invite('officer'), await org.invite('officer')];
  await org.director.patch(`/members/${leaver.id}`, { active: false });
  await server.asSuperuser(async (query) => {
    await query('SET session_replication_role = replica');
    await query(`UPDATE members SET role = 'director' WHERE id = $1`, [officer.id]);
    await query('UPDATE members SET active = true WHERE id = $1', [leaver.id]);
  });
  assert.equal((await officer.send('get', '/invites')).status, 401);
  for (const { email } of [officer, leaver]) assert.match((await door.signIn(email)).error.message, /altered outside SIMS/);
  assert.equal((await org.director.send('patch', `/members/${officer.id}`, { role: 'officer' })).status, 503);
  assert.equal((await server.run(['resume'])).code, 0);
  assert.equal((await door.signIn(officer.email)).data.member.role, 'officer');
});
