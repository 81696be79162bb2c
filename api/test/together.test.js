import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createOrganization } from './support/organization.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());

const [org, neighbour] = [await createOrganization(server), await createOrganization(server)];
const officer = await org.invite('officer');
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

test('a refused write fails none of those that arrive with it, and each gets its own answer', async () => {
  const first = await org.file(officer, { title: 'Oldest lantern' });
  const submit = (id, content) => officer.send('post', `/incidents/${id}/submit`, org.report(content));
  const replies = await times(120, (index) => submit(index % 4 === 0 ? first.id : randomUUID(), { title: `Report ${index}` }));

  assert.deepEqual(
    replies.map(({ status }) => status),
    replies.map((_, index) => (index % 4 === 0 ? 409 : 200))
  );
  const told = replies.flatMap(({ data }) => data ?? []).sort((a, b) => b.number - a.number);
  const summaryOf = (incidents) => incidents.map(({ id, number, title }) => [id, number, title]);
  assert.deepEqual(summaryOf(await officer.get('/incidents?limit=200')), summaryOf([...told, first]));
  assert.equal(told[0].number, 91);
});

test('a search finds old cases as well as new, however few rows it asks for', async () => {
  const numbers = async (query) => (await officer.get(`/incidents?limit=1&${query}`)).map(({ number }) => number);
  assert.deepEqual([await numbers('q=lantern'), await numbers('q=report'), await numbers('q=report&cursor=3')], [[1], [91], [2]]);
});

test('members who call at the same moment are each taken for themselves, and a leaver for nobody', async () => {
  const leaver = await org.invite('officer');
  await org.director.patch(`/members/${leaver.id}`, { active: false });
  const callers = [leaver, officer, neighbour.director, org.director];
  const seen = await times(80, async (index) => (await callers[index % 4].send('get', '/me')).data?.member.id);
  assert.deepEqual(
    seen,
    seen.map((_, index) => (index % 4 === 0 ? undefined : callers[index % 4].id))
  );
});
