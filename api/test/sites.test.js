import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createOrganization } from './support/organization.js';
import { startServer } from './support/server.js';
import { createSource, sampleEvent } from './support/sources.js';
import { faultsFoundIn } from './support/traffic.js';

const server = await startServer();
after(() => server.remove());

const addSite = ({ director }, name) => director.post('/sites', { name, timeZone: 'UTC' });
const retire = ({ director }, { id }) => director.send('put', `/sites/${id}`, { archived: true });

test('a retired site stays listed, still takes a queued report and shift, and can be brought back', async () => {
  const org = await createOrganization(server);
  const [officer, dock] = [await org.invite('officer'), await addSite(org, 'Dock')];
  assert.deepEqual(await org.director.put(`/sites/${dock.id}`, { ...dock, archived: true }), { ...dock, archived: true });
  await org.director.put(`/sites/${dock.id}`, { name: 'Old dock', timeZone: 'UTC' });
  assert.equal((await officer.get('/sites')).find(({ id }) => id === dock.id).archived, true);
  assert.equal((await org.file(officer, { siteId: dock.id })).siteId, dock.id);
  assert.equal((await officer.post('/shifts', { siteId: dock.id })).siteId, dock.id);

  assert.equal((await org.director.put(`/sites/${dock.id}`, { archived: false })).name, 'Old dock');
  const sentences = (await org.director.get('/audit?entity=site&words=true&limit=3')).map(({ words }) => words.sentence);
  assert.deepEqual(sentences, ['Site "Old dock" brought back into use', 'Site "Dock" renamed to "Old dock"', 'Site "Dock" retired']);
  assert.equal(await faultsFoundIn(server), null);
});

test('one site stays in use, also when the last two are retired at once', async () => {
  const org = await createOrganization(server);
  const replies = await Promise.all([org.site, await addSite(org, 'Dock')].map((site) => retire(org, site)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
});

test('an event goes to the site in use when a retired one has the same name', async () => {
  const org = await createOrganization(server);
  await retire(org, await addSite(org, 'Dock'));
  const dock = await addSite(org, 'Dock');
  const source = await createSource(server, org.director);
  await source.deliver(sampleEvent({ siteName: 'dock' }));
  assert.equal((await source.events())[0].siteId, dock.id);
});
