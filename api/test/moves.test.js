import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { renameStatuses } from '#rules/editing/workflow';
import { createOrganization } from './support/organization.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());

const setUp = async () => {
  const org = await createOrganization(server);
  const { director, workflow } = org;
  const path = `/workflows/${workflow.id}/moves`;
  return {
    ...org,
    path,
    fileIn: async (status) => {
      const incident = await org.file(director);
      return status === 'Open' ? incident : director.post(`/incidents/${incident.id}/transitions`, { from: 'Open', to: status });
    },
    renameOpen: () => director.put(`/workflows/${workflow.id}`, renameStatuses(workflow, new Map([['Open', 'New']]))),
    move: (body, member = director) => member.send('post', path, { id: randomUUID(), version: 2, statusMap: { Open: 'New' }, ...body }),
    read: ({ id }) => director.get(`/incidents/${id}`),
  };
};

test('open cases of older versions are counted by status, each with the status that it became', async () => {
  const { director, path, fileIn, renameOpen, file } = await setUp();
  for (const status of ['Open', 'Open', 'Investigating', 'Closed']) await fileIn(status);
  assert.deepEqual(await director.get(path), { version: 1, statuses: [] });
  await renameOpen();
  await file(director);
  assert.deepEqual(await director.get(path), {
    version: 2,
    statuses: [
      { status: 'Investigating', count: 1, suggested: 'Investigating' },
      { status: 'Open', count: 2, suggested: 'New' },
    ],
  });
});

test('only open cases in a mapped status move, each with an audit event, and a resend moves nothing more', async () => {
  const { director, fileIn, renameOpen, move, read } = await setUp();
  const [open, working, closed] = [await fileIn('Open'), await fileIn('Investigating'), await fileIn('Closed')];
  await renameOpen();
  const body = { id: randomUUID(), statusMap: { Open: ' new ', Closed: 'New' } };
  assert.deepEqual((await move(body)).data, { moved: 1, remaining: 0 });
  assert.deepEqual((await move(body)).data, { moved: 0, remaining: 0 });

  const moved = await read(open);
  assert.deepEqual([moved.status, moved.workflowVersion, moved.dueAt, moved.version], ['New', 2, open.dueAt, open.version + 1]);
  assert.deepEqual([await read(working), await read(closed)], [working, closed]);
  const { action, actorId, before, after: changed } = (await director.get(`/incidents/${open.id}/audit`)).at(-1);
  assert.deepEqual([action, actorId, before.status, changed.status, changed.workflowVersion], ['move', director.id, 'Open', 'New', 2]);
});

test('a move is refused for other roles and organizations, a stale version, and a status that is closing or unknown', async () => {
  const { path, fileIn, renameOpen, move, read, invite } = await setUp();
  const open = await fileIn('Open');
  await renameOpen();
  const [investigator, stranger] = [await invite('investigator'), (await createOrganization(server)).director];
  for (const [member, status] of [
    [investigator, 403],
    [stranger, 404],
  ]) {
    assert.deepEqual([(await move({}, member)).status, (await member.send('get', path)).status], [status, status]);
  }
  const stale = await move({ version: 1 });
  assert.deepEqual([stale.status, stale.error.current.version], [409, 2]);
  for (const status of ['Closed', 'Nowhere'])
    assert.match((await move({ statusMap: { Open: status } })).error.fields['statusMap.Open'], /not an open status/);
  assert.equal((await move({ statusMap: {} })).status, 422);
  assert.deepEqual(await read(open), open);
});

test('cases of a type that has switched to another workflow can follow it', async () => {
  const { director, type, fileIn, read } = await setUp();
  const open = await fileIn('Open');
  const transitions = [{ from: 'Logged', to: 'Closed', roles: ['director'] }];
  const { id } = await director.post('/workflows', { name: 'Short', statuses: ['Logged', 'Closed'], transitions });
  assert.deepEqual((await director.get(`/workflows/${id}/moves`)).statuses, []);
  await director.put(`/types/${type.id}`, { ...type, workflowId: id });
  await director.post(`/workflows/${id}/moves`, { version: 1, statusMap: { Open: 'Logged' } });
  const moved = await read(open);
  assert.deepEqual([moved.workflowId, moved.status, moved.typeVersion], [id, 'Logged', 1]);
});

test('cases whose form could never meet the new guard are counted before a move, can be left out of it, and say why if moved', async () => {
  const { director, type, file, fileIn, path, move, read, workflow } = await setUp();
  const old = await fileIn('Open');
  await director.put(`/types/${type.id}`, { ...type, fields: [...type.fields, { key: 'towed', label: 'Towed?', kind: 'yesno' }] });
  const recent = await file(director);
  const when = { fieldKey: 'towed', equals: true };
  const transitions = [{ from: 'Open', to: 'Closed', label: 'Close', roles: ['director'], when }];
  await director.put(`/workflows/${workflow.id}`, { name: 'Fleet', version: 1, statuses: ['Open', 'Closed'], transitions });
  assert.deepEqual((await director.get(path)).statuses, [
    { status: 'Open', count: 2, suggested: 'Open', stranded: [{ status: 'Open', count: 1, transitions: [0] }] },
  ]);

  assert.deepEqual((await move({ statusMap: { Open: 'open' }, skipStranded: true })).data, { moved: 1, remaining: 0 });
  assert.deepEqual([(await read(old)).workflowVersion, (await read(recent)).workflowVersion], [1, 2]);

  await move({ statusMap: { Open: 'Open' } });
  const { actions, blockedActions } = await read(old);
  assert.deepEqual([actions, blockedActions.map(({ label }) => label)], [[], ['Close']]);
  assert.match(blockedActions[0].reason, /form does not ask/);
});

test('very many cases move in batches, each exactly once even when two requests race, and the record still verifies', async () => {
  const { director, file, renameOpen, move } = await setUp();
  for (let round = 0; round < 15; round++) await Promise.all(Array.from({ length: 28 }, () => file(director)));
  await renameOpen();
  assert.deepEqual((await move()).data, { moved: 200, remaining: 220 });
  const raced = await Promise.all([move(), move()]);
  assert.deepEqual(raced.map(({ data }) => data.moved).sort(), [20, 200]);
  assert.deepEqual(await director.get('/incidents?status=Open'), []);
  const { code, output } = await server.run(['verify']);
  assert.equal(code, 0, output);
});

test("a type's keys are those of all its versions, at any depth", async () => {
  const { director, type, invite } = await setUp();
  const options = { options: ['key', 'kind'], optionLabels: { key: 'Door key', kind: 'Other kind' } };
  const fields = [{ key: 'items', label: 'Item', kind: 'repeat', fields: [{ key: 'lost', label: 'Lost', kind: 'choice', ...options }] }];
  await director.put(`/types/${type.id}`, { ...type, fields });
  assert.deepEqual(await director.get(`/types/${type.id}/keys`), ['details', 'items', 'lost']);
  assert.equal((await (await invite('officer')).send('get', `/types/${type.id}/keys`)).status, 403);
  assert.equal((await (await createOrganization(server)).director.send('get', `/types/${type.id}/keys`)).status, 404);
});
