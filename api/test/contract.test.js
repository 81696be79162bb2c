// The API as another program uses it: the least that each route asks for, with no ids and no headers but the token.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { CODE } from './support/accounts.js';
import { startMailbox } from './support/mailbox.js';
import { fetchFile, makePhoto, sha256 } from './support/media.js';
import { startServer } from './support/server.js';

const mailbox = await startMailbox();
const server = await startServer({ env: { SMTP_URL: mailbox.url } });
after(() => server.remove().then(mailbox.close));
const { anonymous } = server;

const SESSION = 'accessToken refreshToken member organization';
const has = (thing, names) => {
  const lacking = names.split(' ').filter((name) => thing[name] === undefined);
  assert.deepEqual(lacking, [], `lacking in ${JSON.stringify(thing)}`);
  return thing;
};
const refusal = async (client, status, ...request) => {
  const { status: given, body } = await client.send(...request);
  assert.deepEqual([given, body.ok], [status, false]);
  return has(body.error, 'code message');
};

const founding = await anonymous.post('/orgs', { name: 'Mill', displayName: 'Mia', email: 'mia@example.com', password: 'north gate at night' });
const director = server.client(founding.accessToken);
const { code } = await director.post('/invites', { email: 'olu@example.com', role: 'officer' });
const joining = await anonymous.post('/invites/accept', { code, displayName: 'Olu', password: 'south gate by day' });
const officer = server.client(joining.accessToken);

const site = await director.post('/sites', { name: 'Tokyo', timeZone: 'Asia/Tokyo' });
const graph = { name: 'Short', statuses: ['Open', 'Closed'], transitions: [{ from: 'Open', to: 'Closed', roles: ['director'], requiresFields: [] }] };
const workflow = await director.post('/workflows', graph);
const fields = [{ key: 'injury', label: 'Injury?', kind: 'yesno', options: [], required: true, showIf: null }];
const form = { name: 'Fall', defaultSeverity: 'critical', workflowId: workflow.id, fields };
const type = await director.post('/types', form);
const content = { typeId: type.id, siteId: site.id, title: 'Fall', location: 'Stairs', occurredAt: '2026-01-05T01:00:00Z', persons: [] };
const at = `/incidents/${randomUUID()}`;

test('accounts: each way in gives the same four things, and a code works once', async () => {
  assert.equal((await anonymous.send('get', '/healthz')).status, 200);
  const signedIn = await anonymous.post('/auth/sign-in', { email: 'mia@example.com', password: 'north gate at night' });
  for (const session of [founding, joining, signedIn, await anonymous.post('/auth/refresh', { refreshToken: signedIn.refreshToken })]) {
    has(has(session, SESSION).organization, 'id name createdAt');
    has(session.member, 'id orgId authUid displayName role active');
  }
  await refusal(anonymous, 401, 'post', '/auth/sign-in', { email: 'mia@example.com', password: 'a wrong guess' });
  await refusal(anonymous, 422, 'post', '/invites/accept', { code, displayName: 'Eve', password: 'south gate by day' });

  const invite = await director.post('/invites', { email: 'ivo@example.com', role: 'officer' });
  const { member } = await anonymous.post('/invites/accept', { code: invite.code, displayName: 'Ivo', password: 'west gate at dawn' });
  const ask = async (email) => (await anonymous.send('post', '/auth/reset', { email })).body;
  assert.deepEqual(await ask('ivo@example.com'), await ask('nobody@example.com'));
  await anonymous.post('/auth/reset/confirm', {
    code: (await mailbox.next('ivo@example.com')).raw.split('\r\n\r\n').slice(1).join().match(CODE)[0],
    password: 'east gate at dusk',
  });
  assert.equal((await director.patch(`/members/${member.id}`, { role: 'investigator' })).role, 'investigator');
  assert.equal((await director.patch(`/members/${member.id}`, { active: false })).active, false);
});

test('settings: a PUT names the version that it replaces, and a stale one is a 409 with the current one', async () => {
  has(await director.put(`/sites/${site.id}`, { name: 'Osaka', timeZone: 'Asia/Tokyo' }), 'id orgId name timeZone');
  for (const [path, body] of [
    [`/workflows/${has(workflow, 'id orgId statuses transitions version').id}`, graph],
    [`/types/${has(type, 'id orgId name defaultSeverity workflowId fields version').id}`, form],
  ]) {
    assert.equal((await director.put(path, { ...body, version: 1 })).version, 2);
    assert.equal((await refusal(director, 409, 'put', path, { ...body, name: 'Late', version: 1 })).current.version, 2);
  }
});

test('a report: an incomplete draft is saved, refused on its field, completed and submitted with no body', async () => {
  assert.equal((await officer.put(at, {})).draft, true);
  await officer.put(at, content);
  has((await refusal(officer, 422, 'post', `${at}/submit`)).fields, 'answers.injury');
  await officer.put(at, { ...content, answers: { injury: false } });
  const incident = await officer.post(`${at}/submit`);
  has(incident, 'id orgId number typeId siteId title severity status answers location occurredAt persons reporterId assigneeId version');
  has(incident, 'createdAt submittedAt closedAt draft sourceEventId');
  assert.equal((await officer.post(`${at}/submit`, { id: incident.id })).number, 1);
  await refusal(officer, 403, 'delete', at);
  await refusal(officer, 400, 'post', `${at}/notes`, Buffer.from('{"text":'));

  const filters = `status=Open&typeId=${type.id}&severity=critical&q=fall`;
  has((await director.get(`/incidents?${filters}`))[0], 'id number title typeId severity status');
  assert.deepEqual(await officer.get('/incidents?assignee=me'), []);
  assert.match((await director.send('get', `/incidents.csv?${filters}`)).body, /Stairs/);
});

test('a case: notes, media, time, expenses and risk come back with the fields of the data model', async () => {
  const [photo, upload] = [await makePhoto(), new FormData()];
  upload.append('file', new Blob([photo]), 'stairs');
  for (const [list, body, names] of [
    ['notes', { text: 'Wet floor' }, 'id incidentId authorId text createdAt'],
    ['media', upload, 'id incidentId storageKey kind sizeBytes uploadState createdAt sha256'],
    ['time', { minutes: 30, category: 'patrol' }, 'id incidentId memberId minutes startedAt category'],
    [
      'expenses',
      { amount: '12.50', currency: 'EUR', category: 'taxi', date: '2026-01-05' },
      'id incidentId memberId amount currency receiptMediaId date',
    ],
    ['risk', { likelihood: 4, impact: 5, mitigation: 'Mats' }, 'id incidentId likelihood impact score level mitigation assessedBy assessedAt'],
  ]) {
    const { id } = has(await director.post(`${at}/${list}`, body), names);
    assert.equal(has((await officer.get(`${at}/${list}`))[0], names).id, id);
  }
  const [[item], [expense]] = [await officer.get(`${at}/media`), await officer.get(`${at}/expenses`)];
  assert.deepEqual([item.sha256, expense.amount, expense.date], [sha256(photo), '12.50', '2026-01-05']);
  const { status, body } = await fetchFile(officer, `/media/${item.id}`, { Range: 'bytes=2-9' });
  assert.deepEqual([status, body], [206, photo.subarray(2, 10)]);
});

test('a case: it is assigned, corrected and closed, and a stale step is a 409 with the current case', async () => {
  const { version, actions } = await director.get(at);
  assert.deepEqual([actions.map(({ to }) => to), (await officer.get(at)).actions], [['Closed'], []]);
  assert.equal((await director.post(`${at}/assignments`, { assigneeId: joining.member.id })).assigneeId, joining.member.id);
  const correction = (location) => ['post', `${at}/corrections`, { baseVersion: version, changes: { location }, reason: 'Checked' }];
  assert.equal((await officer.send(...correction('Lift'))).data.location, 'Lift');
  assert.equal((await refusal(director, 409, ...correction('Roof'))).current.location, 'Lift');

  const closing = ['post', `${at}/transitions`, { from: 'Open', to: 'Closed' }];
  await refusal(officer, 403, ...closing);
  assert.ok((await director.send(...closing)).data.closedAt);
  assert.equal((await refusal(director, 409, ...closing)).current.status, 'Closed');

  const [first] = await officer.get(`${at}/audit`);
  has(first, 'id orgId entity entityId actorId action before after at seq incidentId');
  for (const asOf of [first.seq, first.at]) assert.equal((await officer.get(`${at}?asOf=${asOf}`)).location, 'Stairs');
  assert.equal(String((await fetchFile(officer, `${at}/export`)).body.subarray(0, 2)), 'PK');
  assert.equal((await director.get(`/audit?entity=incident&actorId=${joining.member.id}&from=${first.at}&to=${first.at}`))[0].id, first.id);
});

test('the record: the checkpoint counts the lines of the log', async () => {
  assert.match((await officer.get('/record/key')).key, /^\S+\+[0-9a-f]{8}\+\S+$/);
  const size = Number((await officer.get('/record/checkpoint')).checkpoint.split('\n')[1]);
  assert.equal((await director.send('get', '/record/entries')).body.trimEnd().split('\n').length, size);
  assert.equal(Buffer.from((await officer.get(`/record/consistency?from=1&to=${size}`)).proof[0], 'base64').length, 32);
});

test('a shift: it starts and ends with no times given, and a second open one is a 409', async () => {
  const shift = has(await officer.post('/shifts', { siteId: site.id }), 'id memberId siteId start end');
  await refusal(officer, 409, 'post', '/shifts', { siteId: site.id });
  has(await officer.post(`/shifts/${shift.id}/activity`, { kind: 'patrol', start: shift.start }), 'id shiftId kind start end note incidentId');
  assert.ok((await officer.post(`/shifts/${shift.id}/end`)).end);
  assert.deepEqual([(await officer.get('/shifts')).length, (await officer.get(`/shifts/${shift.id}/activity`)).length], [1, 1]);
});

test('the dashboard: six widgets at first, and figures for those that are put back', async () => {
  const { widgets } = await director.get('/dashboard');
  assert.equal(widgets.map((widget) => has(widget, 'kind position filter')).length, 6);
  await director.put('/dashboard', { widgets: widgets.slice(0, 1) });
  for (const span of ['from=2026-01-01&to=2026-01-31', 'from=1970-01-01T00:00:00Z&to=9999-12-31T00:00:00Z']) {
    assert.deepEqual((await director.get(`/dashboard/data?${span}`)).widgets[0].rows, [{ typeId: type.id, count: 1 }]);
  }
});

test('events and alerts: a duplicate is one event, which is converted or dismissed, and an alert is acknowledged', async () => {
  const source = has(await director.post('/sources', { name: 'Doors' }), 'id orgId name active secret');
  assert.equal((await director.get('/sources'))[0].secret, undefined);
  for (const externalId of ['a', 'a', 'b']) {
    const event = { externalId, eventType: 'door_forced', occurredAt: '2026-01-05T01:00:00Z', siteName: 'Osaka', payload: { door: 3 } };
    await server.client(source.secret).post(`/ingest/${source.id}`, event);
  }
  const [one, other, ...more] = await director.get('/events?state=new');
  has(one, 'id sourceId externalId eventType occurredAt siteName payload state dismissReason');
  assert.deepEqual([more, (await director.post(`/events/${one.id}/convert`, { typeId: type.id })).sourceEventId], [[], one.id]);
  assert.equal((await director.post(`/events/${other.id}/dismiss`, { reason: 'A test' })).state, 'dismissed');

  const [alert] = await director.get('/alerts');
  assert.equal(`/incidents/${alert.incidentId}`, at);
  await director.post(`/alerts/${alert.id}/ack`);
});
