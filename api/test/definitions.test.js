import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addStatus, addTransition, removeStatus } from '#rules/editing/workflow';
import { ask, is } from '#rules/starters/parts';
import { createOrganization } from './support/organization.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());

const closing = (...ways) => ({
  statuses: ['Open', 'Closed'],
  transitions: ways.map((way) => ({ from: 'Open', to: 'Closed', roles: ['director'], ...way })),
});

test("a type cannot take another's name in any letter case, by a rename or when it is made, but another organization's is free", async () => {
  const { director, type } = await createOrganization(server);
  for (const reply of [
    await director.send('put', `/types/${type.id}`, { ...type, name: ' THEFT ' }),
    await director.send('post', '/types', { ...type, id: undefined, name: 'theft' }),
  ]) {
    assert.deepEqual([reply.status, reply.error.fields], [422, { name: 'The name "Theft" is already in use. Choose another.' }]);
  }
  const other = await createOrganization(server);
  await other.director.put(`/types/${other.type.id}`, { ...other.type, name: 'Spill' });
  assert.equal((await director.put(`/types/${type.id}`, { ...type, name: 'Spill' })).version, 2);
});

test('of several types that take one name at the same moment, one gets it', async () => {
  const { director } = await createOrganization(server);
  const types = await director.get('/types');
  const replies = await Promise.all(types.map((type) => director.send('put', `/types/${type.id}`, { ...type, name: 'Spill' })));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, ...types.slice(1).map(() => 422)]);
});

test('a stale publish says whether the newer version is your own', async () => {
  const { director, type, invite } = await createOrganization(server);
  await director.put(`/types/${type.id}`, type);
  const messageFor = async (member) => (await member.send('put', `/types/${type.id}`, type)).error.message;
  assert.equal(await messageFor(director), 'You have published version 2 already.');
  assert.equal(await messageFor(await invite('director')), 'Someone else published version 2 first.');
});

test('the server takes the transition that was pressed, and History names it', async () => {
  const { director, type, file } = await createOrganization(server);
  const workflow = await director.post('/workflows', closing({ label: 'Quick close' }, { label: 'False alarm', requires: ['note'] }));
  await director.put(`/types/${type.id}`, { ...type, workflowId: workflow.id });
  const [first, second] = [await file(director), await file(director)];
  const close = ({ id }, more) => director.send('post', `/incidents/${id}/transitions`, { from: 'Open', to: 'Closed', ...more });
  assert.deepEqual(
    first.actions.map(({ label }) => label),
    ['Quick close', 'False alarm']
  );
  assert.deepEqual(Object.keys((await close(first, { label: 'False alarm' })).error.fields), ['note']);
  assert.equal((await close(first, { label: 'False alarm', note: 'A cat' })).data.transitionLabel, 'False alarm');
  const events = await director.get(`/incidents/${first.id}/audit?words=true`);
  assert.equal(events.find(({ action }) => action === 'transition').words.sentence, 'Moved from Open to Closed by "False alarm": A cat');
  assert.equal((await close(second)).data.status, 'Closed');
});

test("a guard that names a type does not read another type's question of the same key", async () => {
  const { director, workflow, file } = await createOrganization(server);
  const publish = (name, label) => director.post('/types', { name, workflowId: workflow.id, fields: [ask('left', label, 'yesno')] });
  const types = [await publish('Crash', 'Left in a safe state?'), await publish('Rollaway', 'Left in gear?')];
  await director.put(`/workflows/${workflow.id}`, { version: 1, ...closing({ when: { ...is('left'), typeIds: [types[0].id] } }) });
  const statuses = [];
  for (const type of types) {
    const { id } = await file(director, { typeId: type.id, answers: { left: true } });
    statuses.push((await director.send('post', `/incidents/${id}/transitions`, { from: 'Open', to: 'Closed' })).status);
  }
  assert.deepEqual(statuses, [200, 403]);
});

test('a replaced status is published as a replacement, so the audit trail says so and no move is suggested', async () => {
  const { director, type, file } = await createOrganization(server);
  const workflow = await director.post('/workflows', closing({}));
  await director.put(`/types/${type.id}`, { ...type, workflowId: workflow.id });
  await file(director);
  await director.put(`/workflows/${workflow.id}`, addTransition(addStatus(removeStatus(workflow, 'Open'), { name: 'Triage' }), 'Triage', 'Closed'));
  assert.equal((await director.get(`/workflows/${workflow.id}/moves`)).statuses[0].suggested, null);
  const [{ words }] = await director.get('/audit?entity=workflow&words=true');
  assert.ok(words.details.includes('Removed the status "Open".'), words.details.join('\n'));
});

test('the questions that a type no longer asks are listed as they were last worded', async () => {
  const { director, type } = await createOrganization(server);
  assert.deepEqual(await director.get('/removed-questions'), []);
  const reworded = await director.put(`/types/${type.id}`, { ...type, fields: [ask('details', 'Full story', 'text')] });
  await director.put(`/types/${type.id}`, { ...reworded, fields: [] });
  assert.deepEqual(await director.get('/removed-questions'), [
    { typeId: type.id, field: { key: 'details', label: 'Full story', kind: 'text', options: [] } },
  ]);
});

test('the audit trail still names a question that a workflow needed and its type has since removed', async () => {
  const { director, type } = await createOrganization(server);
  await director.post('/workflows', closing({ requiresFields: ['details'] }));
  await director.put(`/types/${type.id}`, { ...type, fields: [] });
  const [{ words }] = await director.get('/audit?entity=workflow&words=true');
  assert.match(words.details.at(-1), /Needs "Details" \(removed\)/);
});
