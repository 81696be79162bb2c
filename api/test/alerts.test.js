import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { connectDevice, openFeed } from './support/feed.js';
import { createOrganization, PASSWORD } from './support/organization.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());

const CRITICAL = { severity: 'critical' };
const numbersOf = (alerts) => alerts.map(({ number }) => number);
const causesOf = async (member) => (await member.get('/alerts')).map(({ cause }) => cause);

test('a critical report reaches each active director at once, and nobody else', async () => {
  const [org, other] = [await createOrganization(server), await createOrganization(server)];
  const [second, leaver, investigator] = [await org.invite('director'), await org.invite('director'), await org.invite('investigator')];
  await org.director.patch(`/members/${leaver.id}`, { active: false });
  const devices = await Promise.all([org.director, second].map((member) => connectDevice(server, member)));
  await org.file(investigator, { severity: 'high' });
  const incident = await org.file(investigator, { ...CRITICAL, title: 'Stabbing', persons: [{ name: 'Vera Victim', role: 'victim' }] });

  for (const device of devices) {
    const [alert] = await device.receive(1);
    assert.deepEqual([alert.incidentId, alert.number, alert.severity, alert.siteName], [incident.id, 2, 'critical', org.site.name]);
    assert.doesNotMatch(JSON.stringify(alert), /Stabbing|Vera/);
  }
  assert.deepEqual([await causesOf(second), await causesOf(investigator), await causesOf(other.director)], [['critical'], [], []]);
  assert.equal((await investigator.get(`/incidents/${incident.id}/alerts`))[0].recipients, 2);
});

test('a report that is sent again raises no second alert', async () => {
  const org = await createOrganization(server);
  const [path, report] = [`/incidents/${randomUUID()}/submit`, org.report(CRITICAL)];
  await Promise.all([1, 2, 3].map(() => org.director.post(path, report)));
  assert.deepEqual(await causesOf(org.director), ['critical']);
});

test('raising a case to critical alerts, and correcting it further does not', async () => {
  const org = await createOrganization(server);
  const { id, version } = await org.file(org.director);
  const raised = await org.director.post(`/incidents/${id}/corrections`, { baseVersion: version, changes: CRITICAL, reason: 'A weapon was found' });
  await org.director.post(`/incidents/${id}/corrections`, { baseVersion: raised.version, changes: { location: 'Gate 4' }, reason: 'Wrong gate' });
  assert.deepEqual(await causesOf(org.director), ['critical']);
});

test('an automation alerts its roles once each, and does not open the case to officers', async () => {
  const org = await createOrganization(server);
  const officer = await org.invite('officer');
  const automations = [
    { name: 'Everyone', alertRoles: ['officer', 'director'] },
    { name: 'Officers again', alertRoles: ['officer'] },
  ];
  const type = await org.director.post('/types', { name: 'Fire', defaultSeverity: 'critical', workflowId: org.workflow.id, fields: [], automations });
  const { id } = await org.file(org.director, { typeId: type.id });

  assert.deepEqual([await causesOf(org.director), await causesOf(officer)], [['critical'], ['automation']]);
  const [alert] = await officer.get('/alerts');
  assert.equal(alert.canOpen, false);
  assert.equal((await officer.send('get', `/incidents/${id}/alerts`)).status, 404);
  assert.equal((await officer.post(`/alerts/${alert.id}/ack`)).open, false);
});

test('an acknowledgement is recorded once, and the reporter hears of it', async () => {
  const org = await createOrganization(server);
  const officer = await org.invite('officer');
  const phone = await connectDevice(server, officer);
  const { id } = await org.file(officer, CRITICAL);
  const [alert] = await org.director.get('/alerts?state=open');
  assert.equal((await officer.send('post', `/alerts/${alert.id}/ack`)).status, 404);

  const replies = await Promise.all([1, 2, 3].map(() => org.director.post(`/alerts/${alert.id}/ack`)));
  const [{ acknowledgedAt }] = replies;
  assert.deepEqual(new Set(replies.map((reply) => reply.acknowledgedAt)), new Set([acknowledgedAt]));
  await phone.until(() => phone.messages.some(({ alertId }) => alertId === alert.id));
  const [round] = await officer.get(`/incidents/${id}/alerts`);
  assert.deepEqual(
    round.acknowledgements.map(({ memberId }) => memberId),
    [org.director.id]
  );
  const told = (await officer.get(`/incidents/${id}/audit?words=true`)).filter(({ entity }) => entity === 'alert');
  assert.deepEqual(
    told.map(({ words, at }) => [words.sentence, words.who, at]),
    [['Critical alert acknowledged', 'Dana Director', round.acknowledgements[0].at]]
  );
  assert.deepEqual(await org.director.get('/alerts?state=open'), []);
  assert.equal((await org.director.send('delete', `/alerts/${alert.id}`)).status, 403);
});

test("closing a case acknowledges the closer's own alert on the record, and leaves a colleague's open", async () => {
  const org = await createOrganization(server);
  const second = await org.invite('director');
  const { id, status } = await org.file(second, CRITICAL);
  const close = { id: randomUUID(), from: status, to: 'Closed', note: 'False alarm' };
  for (let sent = 0; sent < 2; sent++) await org.director.post(`/incidents/${id}/transitions`, close);
  assert.deepEqual([numbersOf(await org.director.get('/alerts?state=open')), numbersOf(await second.get('/alerts?state=open'))], [[], [1]]);
  const [{ acknowledgements }] = await second.get(`/incidents/${id}/alerts`);
  assert.deepEqual(
    acknowledgements.map(({ memberId }) => memberId),
    [org.director.id]
  );
});

test('a closing that waited on a phone does not acknowledge an alert raised meanwhile', async () => {
  const org = await createOrganization(server);
  const { id, status } = await org.file(org.director, CRITICAL);
  const headers = { 'Sims-Device': encodeURIComponent(JSON.stringify({ madeAt: new Date(Date.now() - 60_000).toISOString() })) };
  const closed = await org.director.send('post', `/incidents/${id}/transitions`, { from: status, to: 'Closed', note: 'Nothing found' }, { headers });
  assert.equal(closed.data.status, 'Closed');
  assert.deepEqual(numbersOf(await org.director.get('/alerts?state=open&cause=critical')), [1]);
  assert.deepEqual(await org.director.get('/alerts?cause=overdue'), []);
});

test('a device that was away gets what it missed, in order, over more than one page and while more arrive', async () => {
  const org = await createOrganization(server);
  const fileMany = (count) => Promise.all(Array.from({ length: count }, () => org.file(org.director, CRITICAL)));
  await fileMany(1);
  const [seen] = await org.director.get('/alerts');
  await fileMany(210);
  const [device] = await Promise.all([connectDevice(server, org.director, seen.id), fileMany(10)]);
  assert.deepEqual(
    numbersOf(await device.receive(220)),
    Array.from({ length: 220 }, (_, index) => index + 2)
  );

  const first = await org.director.send('get', '/alerts?limit=200');
  const rest = await org.director.get(`/alerts?cursor=${first.next}`);
  assert.equal(new Set(numbersOf([...first.data, ...rest])).size, 221);
});

test('a device whose last alert is unknown, as after a restore, gets all that are open', async () => {
  const org = await createOrganization(server);
  for (let count = 0; count < 3; count++) await org.file(org.director, CRITICAL);
  await org.director.post(`/alerts/${(await org.director.get('/alerts'))[1].id}/ack`);
  assert.deepEqual(numbersOf(await (await connectDevice(server, org.director, randomUUID())).receive(2)), [1, 3]);
});

test('an overdue case alerts the directors and its assignee once for each due time', async () => {
  const org = await createOrganization(server);
  const [assignee, bystander] = [await org.invite('investigator'), await org.invite('investigator')];
  const step = (from, to) => ({ from, to, roles: ['director'], requiresFields: [] });
  const workflow = await org.director.post('/workflows', {
    name: 'Hurried',
    statuses: ['New', 'Urgent', 'Closed'],
    transitions: [step('New', 'Urgent'), step('Urgent', 'New'), step('New', 'Closed')],
    dueHours: { New: 24, Urgent: 0.00001 },
  });
  const type = await org.director.post('/types', { name: 'Hurried', defaultSeverity: 'low', workflowId: workflow.id, fields: [] });
  const { id } = await org.file(org.director, { typeId: type.id });
  const move = (from, to) => org.director.post(`/incidents/${id}/transitions`, { from, to });
  await org.director.post(`/incidents/${id}/assignments`, { assigneeId: assignee.id });
  const device = await connectDevice(server, assignee);

  await move('New', 'Urgent');
  await device.receive(1);
  await move('Urgent', 'New');
  assert.deepEqual(await assignee.get('/alerts?state=open'), []);
  await move('New', 'Urgent');
  await device.receive(2);
  assert.deepEqual(
    [await causesOf(org.director), await causesOf(assignee), await causesOf(bystander)],
    [['overdue', 'overdue'], ['overdue', 'overdue'], []]
  );
});

test('a test alert reaches the caller alone, stays off the list, and is limited', async () => {
  const org = await createOrganization(server);
  const device = await connectDevice(server, org.director);
  const { id } = await org.director.post('/alerts/test');
  const [alert] = await device.receive(1);
  assert.deepEqual([alert.id, alert.cause, alert.canOpen], [id, 'test', false]);
  assert.deepEqual(await causesOf(org.director), []);
  const more = await Promise.all([1, 2, 3, 4, 5].map(() => org.director.send('post', '/alerts/test')));
  assert.deepEqual(more.map(({ status }) => status).sort(), [200, 200, 200, 200, 429]);
});

test("signing out hangs up that session's socket alone, and a leaver's stop too", async () => {
  const org = await createOrganization(server);
  const member = await org.invite('director');
  const elsewhere = await server.anonymous.post('/auth/sign-in', { email: member.email, password: PASSWORD });
  const [phone, laptop] = [await connectDevice(server, member), await connectDevice(server, elsewhere)];

  await server.anonymous.post('/auth/sign-out', { refreshToken: member.refreshToken });
  assert.equal(await phone.closed, 4401);
  await org.file(org.director, CRITICAL);
  await laptop.receive(1);
  await org.director.patch(`/members/${member.id}`, { active: false });
  assert.equal(await laptop.closed, 4401);
  assert.equal(await (await openFeed(server, { token: elsewhere.accessToken })).closed, 4401);
});

test('a greeting that is wrong, unreadable or too long is hung up on, and told nothing', async () => {
  for (const [greeting, code] of [
    [{ token: 'guess' }, 4401],
    ['not JSON', 4400],
    ['null', 4400],
    [{ token: 'x', after: 7 }, 4400],
    ['x'.repeat(5000), 1009],
  ]) {
    const feed = await openFeed(server, greeting);
    assert.deepEqual([await feed.closed, feed.messages], [code, []]);
  }
});

test('the record verifies with acknowledgements in it, and the server stops with devices connected', async () => {
  const { code, output } = await server.run(['verify']);
  assert.equal(code, 0, output);
  await server.stop();
  assert.doesNotMatch(server.output, /Error/);
});
