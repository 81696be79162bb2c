import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createOrganization } from './support/organization.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());

const org = await createOrganization(server);
const [officer, colleague, investigator] = await Promise.all([org.invite('officer'), org.invite('officer'), org.invite('investigator')]);
const stranger = await createOrganization(server);

const yesno = (key, showIf = null) => ({ key, label: key, kind: 'yesno', options: [], required: true, showIf });
const chain = await org.director.post('/types', {
  name: 'Chain',
  defaultSeverity: 'medium',
  workflowId: org.workflow.id,
  fields: [
    yesno('injury'),
    yesno('treated', { fieldKey: 'injury', equals: true }),
    { key: 'hospital', label: 'Hospital', kind: 'text', options: [], required: true, showIf: { fieldKey: 'treated', equals: true } },
  ],
});
const submit = (member, content, id = randomUUID()) => member.send('post', `/incidents/${id}/submit`, org.report(content));

test('reports submitted at the same moment get consecutive numbers, each organization from 1', async () => {
  const filed = await Promise.all(Array.from({ length: 20 }, (_, index) => org.file(index % 2 ? officer : colleague)));
  const numbers = filed.map(({ number }) => number).sort((a, b) => a - b);
  assert.deepEqual(
    numbers,
    Array.from({ length: 20 }, (_, index) => index + 1)
  );
  assert.equal((await stranger.file(stranger.director)).number, 1);
});

test('a submitted report reads back as it was answered, in the first status with the default severity', async () => {
  const filed = await org.file(officer, { title: ' O’Brien 田中 Иван 😀 ', persons: [{ name: 'Ana', role: 'Witness' }] });
  assert.deepEqual(await officer.get(`/incidents/${filed.id}`), filed);
  assert.deepEqual([filed.title, filed.status, filed.severity, filed.draft], ['O’Brien 田中 Иван 😀', 'Open', 'low', false]);
});

test('hidden answers are neither required nor stored, and an unknown key is refused by name', async () => {
  const hidden = await submit(officer, { typeId: chain.id, answers: { injury: false, treated: true, hospital: 'General' } });
  assert.deepEqual(hidden.data.answers, { injury: false });
  const missing = await submit(officer, { typeId: chain.id, title: '', answers: { injury: true, shoe: 9 } });
  assert.equal(missing.status, 422);
  assert.deepEqual(Object.keys(missing.error.fields).sort(), ['answers.shoe', 'answers.treated', 'title']);
});

test('a report from the future, or with the type or site of another organization, is refused on its field', async () => {
  const wrong = { occurredAt: new Date(Date.now() + 6 * 60_000).toISOString(), typeId: stranger.type.id, siteId: stranger.site.id, typeVersion: 7 };
  for (const [key, value] of Object.entries(wrong)) assert.deepEqual(Object.keys((await submit(officer, { [key]: value })).error.fields), [key]);
  assert.equal((await submit(officer, { occurredAt: new Date(Date.now() + 4 * 60_000).toISOString() })).status, 200);
});

test('a resent submit makes one incident and one event, and the same id with other content is a conflict', async () => {
  const [id, report] = [randomUUID(), org.report({ severity: 'critical' })];
  const replies = await Promise.all([1, 2, 3, 4].map(() => officer.post(`/incidents/${id}/submit`, report)));
  assert.equal(new Set(replies.map(({ number }) => number)).size, 1);
  await investigator.post(`/incidents/${id}/transitions`, { from: 'Open', to: 'Closed', note: 'Done' });
  assert.equal((await officer.post(`/incidents/${id}/submit`, report)).status, 'Closed');
  assert.equal((await officer.send('post', `/incidents/${id}/submit`, { ...report, title: 'Edited' })).status, 409);
  const taken = await colleague.send('post', `/incidents/${id}/submit`, report);
  assert.deepEqual([taken.status, taken.error.current], [409, undefined]);
  assert.equal((await org.file(officer)).number, replies[0].number + 1);
});

test('a draft is private, keeps its type version (F7), and becomes the incident on submit', async () => {
  const type = await org.director.post('/types', { name: 'Versioned', defaultSeverity: 'low', workflowId: org.workflow.id, fields: [] });
  const path = `/incidents/${randomUUID()}`;
  await officer.put(path, { typeId: type.id, title: 'Half a' });
  for (const other of [colleague, org.director]) {
    for (const method of ['get', 'put', 'delete']) assert.equal((await other.send(method, path, method === 'put' ? {} : undefined)).status, 404);
    assert.equal((await other.send('post', `${path}/submit`, org.report())).status, 404);
  }
  await org.director.put(`/types/${type.id}`, { ...type, fields: [yesno('added')], archived: true });
  await officer.put(path, org.report({ typeId: type.id }));
  assert.equal((await officer.get('/drafts')).length, 1);
  const filed = await officer.post(`${path}/submit`);
  assert.equal(filed.typeVersion, 1);
  assert.equal((await officer.post(`${path}/submit`)).number, filed.number);
  assert.deepEqual(await officer.get('/drafts'), []);
});

test('a deleted draft leaves nothing, and nothing submitted can be deleted or overwritten', async () => {
  const path = `/incidents/${randomUUID()}`;
  for (let edit = 0; edit < 10; edit++) await officer.put(path, { typeId: org.type.id, title: `Whispered ${edit}` });
  await officer.delete(path);
  assert.equal((await officer.send('get', path)).status, 404);
  const { id } = await org.file(officer);
  for (const target of [`/incidents/${id}`, `/incidents/${id}/notes`, `/types/${org.type.id}`])
    assert.equal((await org.director.send('delete', target)).status, 403);
  assert.equal((await officer.send('put', `/incidents/${id}`, org.report())).status, 403);
  const traces = await server.asSuperuser((query) =>
    query(`SELECT id FROM audit_events e WHERE e::text LIKE '%Whispered%' UNION SELECT id FROM drafts d WHERE d::text LIKE '%Whispered%'`)
  );
  assert.deepEqual(traces, []);
});

test('unreadable, oversized and unstorable bodies each get their own refusal', async () => {
  const path = `/incidents/${randomUUID()}/submit`;
  assert.equal((await officer.send('post', path, Buffer.from('{"title":'))).status, 400);
  assert.equal((await submit(officer, { location: 'x'.repeat(2_000_000) })).status, 413);
  assert.deepEqual(Object.keys((await submit(officer, { title: 'a\0b' })).error.fields), ['title']);
  assert.equal((await server.anonymous.send('post', path, org.report())).status, 401);
});
