import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { createOrganization, PASSWORD } from './support/organization.js';
import { eventsOf, leavesOf } from './support/record.js';
import { createInstall, startServer } from './support/server.js';
import { createSource, sampleEvent } from './support/sources.js';

const server = await startServer();
after(() => server.remove());
const org = await createOrganization(server);
const { director, type } = org;
const investigator = await org.invite('investigator');
const source = await createSource(server, director);

const newEvent = async (parts) => (await source.deliver(sampleEvent(parts))).data.ids[0];
const convert = (member, eventId, id = randomUUID()) => member.send('post', `/events/${eventId}/convert`, { id, typeId: type.id });
const draftOf = async (member, eventId) => (await convert(member, eventId)).data;
const stateOf = async (id) => (await director.get(`/events/${id}`)).state;
const trailOf = async (id) => (await eventsOf(director)).filter(({ entityId }) => entityId === id);

test('Convert gives a prefilled draft, whose incident names the event, and resending changes nothing', async () => {
  const eventId = await newEvent();
  const draft = await draftOf(investigator, eventId);
  assert.deepEqual(
    [draft.draft, draft.sourceEventId, draft.title, draft.siteId, draft.location, draft.occurredAt],
    [true, eventId, 'Door forced', org.site.id, 'North gate', '2026-03-02T01:00:00.000Z']
  );
  await investigator.put(`/incidents/${draft.id}`, { ...draft, title: 'Door forced twice' });
  assert.equal((await convert(investigator, eventId, draft.id)).data.title, 'Door forced twice');
  const incident = await investigator.post(`/incidents/${draft.id}/submit`);
  assert.equal(incident.sourceEventId, eventId);
  assert.equal((await convert(investigator, eventId, draft.id)).data.number, incident.number);
  assert.equal((await director.get(`/events/${eventId}`)).incidentNumber, incident.number);
  assert.equal((await director.send('post', `/events/${eventId}/return`)).status, 409);
  const history = await director.get(`/incidents/${incident.id}/audit?words=true`);
  assert.equal(history.at(-1).words.sentence, 'Event "Door forced" from Door controller became an incident');

  const bundle = path.join(server.dataDir, 'case.zip');
  fs.writeFileSync(bundle, (await director.send('get', `/incidents/${incident.id}/export`, undefined, { responseType: 'arraybuffer' })).body);
  const { code, output } = await server.run(['verify', bundle, '--key', (await director.get('/record/key')).key]);
  assert.equal(code, 0, output);
});

test('of several people converting at once, one gets a draft and the rest are told who', async () => {
  const eventId = await newEvent();
  const replies = await Promise.all([director, investigator, director, investigator].map((member) => convert(member, eventId)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409, 409]);
  assert.ok(replies.some(({ error }) => /^(Dana|Ivo) .* has already converted/.test(error?.message)));
  const drafts = [...(await director.get('/drafts')), ...(await investigator.get('/drafts'))];
  assert.equal(drafts.filter(({ sourceEventId }) => sourceEventId === eventId).length, 1);
});

test('Convert never overwrites a draft that has the id already', async () => {
  const [eventId, id] = [await newEvent(), randomUUID()];
  await investigator.put(`/incidents/${id}`, { title: 'Mine' });
  assert.equal((await convert(investigator, eventId, id)).status, 409);
  assert.deepEqual([(await investigator.get(`/incidents/${id}`)).title, await stateOf(eventId)], ['Mine', 'new']);
});

test('deleting the draft returns the event to the inbox, and the log holds nothing of the draft', async () => {
  const eventId = await newEvent();
  const draft = await draftOf(investigator, eventId);
  await investigator.put(`/incidents/${draft.id}`, { ...draft, title: 'A private hunch' });
  await investigator.delete(`/incidents/${draft.id}`);
  assert.equal((await convert(investigator, eventId, draft.id)).status, 200);
  assert.equal(await stateOf(eventId), 'new');
  assert.deepEqual(
    (await trailOf(eventId)).map(({ action }) => action),
    ['receive', 'convert', 'return']
  );
  assert.doesNotMatch((await leavesOf(director)).join(), /private hunch/);
  assert.equal((await convert(director, eventId)).status, 200);
});

test("a leaver's drafts give their events back", async () => {
  const [leaver, eventId] = [await org.invite('investigator'), await newEvent()];
  await draftOf(leaver, eventId);
  await director.patch(`/members/${leaver.id}`, { active: false });
  assert.equal(await stateOf(eventId), 'new');
});

test("only a director takes an event out of another's draft, which stays its author's as an ordinary report", async () => {
  const [holder, eventId] = [await org.invite('investigator'), await newEvent()];
  const draft = await draftOf(holder, eventId);
  assert.equal((await investigator.send('post', `/events/${eventId}/return`)).status, 403);
  assert.equal((await director.post(`/events/${eventId}/return`)).state, 'new');
  assert.equal((await holder.post(`/incidents/${draft.id}/submit`)).sourceEventId, null);
  assert.equal(await stateOf(eventId), 'new');
});

test('a submit that races a return leaves the event and the incident in agreement', async () => {
  for (let round = 0; round < 8; round++) {
    const eventId = await newEvent();
    const { id } = await draftOf(investigator, eventId);
    const [incident] = await Promise.all([investigator.post(`/incidents/${id}/submit`), director.send('post', `/events/${eventId}/return`)]);
    const { state, incidentId } = await director.get(`/events/${eventId}`);
    assert.deepEqual([state, incidentId], incident.sourceEventId ? ['converted', id] : ['new', null]);
  }
});

test('Dismiss needs a reason, and the trail has who, before and after', async () => {
  const eventId = await newEvent({ externalId: 'drill' });
  const dismiss = (body) => investigator.send('post', `/events/${eventId}/dismiss`, body);
  assert.deepEqual((await dismiss({ reason: '  ' })).error.fields, { reason: 'This is required.' });
  const dismissal = { id: randomUUID(), reason: 'Planned drill' };
  assert.deepEqual([(await dismiss(dismissal)).data.dismissReason, (await dismiss(dismissal)).status], ['Planned drill', 200]);
  const { actorId, before, after: left, reason } = (await trailOf(eventId)).at(-1);
  assert.deepEqual([actorId, before.state, left.state, reason], [investigator.id, 'new', 'dismissed', 'Planned drill']);
  assert.equal((await convert(director, eventId)).status, 409);
  await newEvent({ externalId: 'drill' });
  assert.equal(await stateOf(eventId), 'dismissed');
  assert.equal((await investigator.post(`/events/${eventId}/return`)).state, 'new');
});

test('the inbox pages through one state, for the investigators and directors of its organization only', async () => {
  const other = await createOrganization(server);
  const { deliver } = await createSource(server, other.director);
  const [dismissed, ...ids] = (await deliver(Array.from({ length: 8 }, () => sampleEvent()))).data.ids;
  await other.director.post(`/events/${dismissed}/dismiss`, { reason: 'A test' });
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await other.director.send('get', `/events?state=new&limit=3&cursor=${cursor}`);
    seen.push(...page.data.map(({ id }) => id));
    cursor = page.next;
  }
  assert.deepEqual(seen.sort(), ids.sort());
  assert.equal((await (await other.invite('officer')).send('get', '/events')).status, 403);
  assert.equal((await convert(director, ids[0])).status, 404);
});

test('a restored backup verifies, holds the same events, and still knows the secret and the duplicates', async (t) => {
  const event = sampleEvent({ payload: { text: 'a\0b', number: 1e21 } });
  await source.deliver(event);
  const backup = path.join(server.dataDir, 'backup.sims');
  const restored = await createInstall();
  t.after(() => restored.remove());
  for (const [install, ...args] of [
    [server, 'backup', backup],
    [restored, 'restore', backup],
    [restored, 'verify'],
  ]) {
    const { code, output } = await install.run(args);
    assert.equal(code, 0, output);
  }
  await restored.start();
  const { accessToken } = await restored.anonymous.post('/auth/sign-in', { email: director.email, password: PASSWORD });
  assert.deepEqual(await restored.client(accessToken).get('/events'), await director.get('/events'));
  assert.equal((await restored.client(source.secret).post(source.path, event)).duplicates, 1);
});
