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

const step = (from, to) => ({ from, to, roles: ['investigator', 'director'], requiresFields: [] });
const plan = (middle) => ({
  statuses: ['Open', middle, 'Closed'],
  transitions: [step('Open', middle), step('Open', 'Closed'), step(middle, 'Closed'), step('Closed', 'Open')],
});
const workflow = await org.director.post('/workflows', { name: 'Plain', ...plan('Review') });
const type = await org.director.post('/types', { ...org.type, id: undefined, name: 'Plain', workflowId: workflow.id });
const open = async (content) => `/incidents/${(await org.file(officer, { typeId: type.id, ...content })).id}`;

test('an officer is offered no Close, and forcing it is refused', async () => {
  const path = await open();
  assert.deepEqual((await officer.get(path)).actions, []);
  assert.deepEqual(
    (await investigator.get(path)).actions.map(({ to }) => to),
    ['Review', 'Closed']
  );
  assert.equal((await officer.send('post', `${path}/transitions`, { from: 'Open', to: 'Closed' })).status, 403);
});

test('of two transitions at once one wins, and the other sees the new state', async () => {
  const path = await open();
  const replies = await Promise.all([
    investigator.send('post', `${path}/transitions`, { from: 'Open', to: 'Review' }),
    org.director.send('post', `${path}/transitions`, { from: 'Open', to: 'Closed' }),
  ]);
  const [won, lost] = replies.sort((a, b) => a.status - b.status);
  assert.deepEqual([won.status, lost.status, lost.error.current.status], [200, 409, won.data.status]);
});

test('reopening clears closedAt, a resent close changes nothing, and the past stays readable', async () => {
  const path = await open();
  const close = { id: randomUUID(), from: 'Open', to: 'Closed', note: 'Lock replaced' };
  const closed = await investigator.post(`${path}/transitions`, close);
  assert.ok(closed.closedAt);
  await investigator.post(`${path}/transitions`, { from: 'Closed', to: 'Open' });
  const resent = await investigator.post(`${path}/transitions`, close);
  assert.deepEqual([resent.status, resent.closedAt, resent.version], ['Open', null, 3]);
  const [note, ...others] = await officer.get(`${path}/notes`);
  assert.deepEqual([note.text, others], ['Lock replaced', []]);
  assert.equal((await officer.get(`${path}?asOf=${note.seq}`)).status, 'Closed');
  assert.equal((await officer.send('get', `${path}?asOf=2001-01-01T00:00:00Z`)).status, 404);
});

test('a case in a renamed status is still found, and still closes', async () => {
  const path = await open();
  const { id } = await investigator.post(`${path}/transitions`, { from: 'Open', to: 'Review' });
  await org.director.put(`/workflows/${workflow.id}`, { ...workflow, ...plan('Checking') });
  const stale = await org.director.send('put', `/workflows/${workflow.id}`, { ...workflow, ...plan('Vetting') });
  assert.deepEqual([stale.status, stale.error.current.version], [409, 2]);
  assert.deepEqual((await officer.get(`/workflows/${workflow.id}?version=1`)).statuses, workflow.statuses);
  assert.deepEqual(
    (await org.director.get(`/workflows/${workflow.id}/versions`)).map(({ version }) => version),
    [2, 1]
  );
  assert.ok((await officer.get('/statuses')).includes('Review'));
  assert.ok((await investigator.get('/incidents?status=review')).some((row) => row.id === id));
  assert.equal((await investigator.post(`${path}/transitions`, { from: 'Review', to: 'Closed' })).status, 'Closed');
});

test('an officer reads a case only while assigned, and afterwards a resent write tells them only its number', async () => {
  const path = await open();
  assert.equal((await colleague.send('get', path)).status, 404);
  assert.equal((await stranger.director.send('get', path)).status, 404);
  assert.equal((await officer.send('post', `${path}/assignments`, { assigneeId: colleague.id })).status, 403);
  assert.equal((await investigator.send('post', `${path}/assignments`, { assigneeId: stranger.director.id })).status, 422);
  await investigator.post(`${path}/assignments`, { assigneeId: colleague.id });
  const correction = { id: randomUUID(), baseVersion: 2, changes: { location: 'Gate 4' }, reason: 'Checked the log' };
  await colleague.post(`${path}/corrections`, correction);
  await investigator.post(`${path}/assignments`, { assigneeId: null });
  assert.equal((await colleague.send('get', `${path}/notes`)).status, 404);
  assert.deepEqual(Object.keys(await colleague.post(`${path}/corrections`, correction)), ['id', 'number']);
});

test('of two members who take a case at once one gets it, and a closed case is not assigned', async () => {
  const path = await open();
  const take = (member, from) => member.send('post', `${path}/assignments`, { assigneeId: member.id, from });
  const [won, lost] = (await Promise.all([take(investigator, null), take(org.director, null)])).sort((a, b) => a.status - b.status);
  assert.deepEqual([won.status, lost.status, lost.error.current.assigneeId], [200, 409, won.data.assigneeId]);
  await investigator.post(`${path}/transitions`, { from: 'Open', to: 'Closed' });
  const late = await investigator.send('post', `${path}/assignments`, { assigneeId: colleague.id });
  assert.deepEqual([late.status, late.error.current.status], [409, 'Closed']);
});

test('corrections of different fields both land, and of the same field conflict', async () => {
  const path = await open();
  const correct = (member, changes) => member.send('post', `${path}/corrections`, { baseVersion: 1, changes, reason: 'Checked the log' });
  const both = await Promise.all([correct(officer, { location: 'Gate 4' }), correct(investigator, { title: 'Door jammed' })]);
  assert.deepEqual(
    both.map(({ status }) => status),
    [200, 200]
  );
  const late = await correct(investigator, { location: 'Gate 5' });
  assert.deepEqual([late.status, late.error.current.location, late.error.current.title], [409, 'Gate 4', 'Door jammed']);
  assert.equal((await correct(investigator, { siteId: stranger.site.id })).status, 422);
});

test('notes page in order, and an amendment must name a note of the same case', async () => {
  const path = await open();
  const first = await officer.post(`${path}/notes`, { text: 'One' });
  await officer.post(`${path}/notes`, { text: 'Two', amendsId: first.id });
  const page = await officer.send('get', `${path}/notes?limit=1`);
  const rest = await officer.send('get', `${path}/notes?limit=1&cursor=${page.next}`);
  assert.deepEqual([page.data[0].text, rest.data[0].amendsId, rest.next], ['One', first.id, null]);
  assert.equal((await officer.send('post', `${await open()}/notes`, { text: 'Three', amendsId: first.id })).status, 422);
});

test('a type is refused with a circular rule, or a workflow or assignee of another organization', async () => {
  const circular = [{ key: 'a', label: 'A', kind: 'yesno', showIf: { fieldKey: 'a', equals: true } }];
  const automations = [{ name: 'Hand over', when: { fieldKey: 'details', answered: true }, assignTo: stranger.director.id }];
  const problemsOf = async (wrong) => Object.keys((await org.director.send('put', `/types/${type.id}`, { ...type, ...wrong })).error.fields);
  assert.deepEqual(await problemsOf({ fields: circular }), ['fields.0.showIf']);
  assert.deepEqual(await problemsOf({ workflowId: stranger.workflow.id, automations }), ['workflowId', 'automations.0.assignTo']);
  assert.equal((await investigator.send('put', `/types/${type.id}`, type)).status, 403);
});
