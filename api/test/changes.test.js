import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { restAfter } from '../src/alerts/changes.js';
import { connectDevice } from './support/feed.js';
import { createOrganization } from './support/organization.js';
import { eventually } from './support/record.js';
import { startServer } from './support/server.js';
import { createSource, sampleEvent } from './support/sources.js';

const server = await startServer();
after(() => server.remove());

const noticesOf = ({ messages }) => messages.filter(({ type }) => type === 'changed');

// `toldOf(act)` names the members whose devices hear of what `act` does in one write.
const createTeam = async () => {
  const org = await createOrganization(server);
  const [investigator, olu, pia] = [await org.invite('investigator'), await org.invite('officer'), await org.invite('officer')];
  const members = { director: org.director, investigator, olu, pia };
  const toldOf = async (act) => {
    const devices = await Promise.all(Object.values(members).map((member) => connectDevice(server, member)));
    await act();
    await devices[0].until(() => noticesOf(devices[0]).length > 0);
    // Everyone hears of a new site, so whoever has heard of nothing else by then was not told.
    await org.director.post('/sites', { name: crypto.randomUUID(), timeZone: 'UTC' });
    await eventually(() => devices.every((device) => noticesOf(device).some(({ settings }) => settings)));
    return Object.keys(members).filter((_name, index) => noticesOf(devices[index]).some(({ settings }) => !settings));
  };
  return { org, ...members, toldOf };
};

test('a change to a case is told to those who read it, and to no other officer', async () => {
  const { org, director, olu, toldOf } = await createTeam();
  let incident;
  assert.deepEqual(await toldOf(async () => (incident = await org.file(olu, { severity: 'critical' }))), ['director', 'investigator', 'olu']);
  assert.deepEqual(await toldOf(() => director.post(`/incidents/${incident.id}/notes`, { text: 'On my way' })), ['director', 'investigator', 'olu']);
  const [alert] = await director.get('/alerts');
  assert.deepEqual(await toldOf(() => director.post(`/alerts/${alert.id}/ack`)), ['director', 'investigator', 'olu']);
});

test('an officer hears of gaining and of losing a case, and of nothing after that', async () => {
  const { org, director, pia, toldOf } = await createTeam();
  const { id } = await org.file(director);
  const assign = (assigneeId) => () => director.post(`/incidents/${id}/assignments`, { assigneeId });
  assert.deepEqual(await toldOf(assign(pia.id)), ['director', 'investigator', 'pia']);
  assert.deepEqual(await toldOf(assign(null)), ['director', 'investigator', 'pia']);
  assert.deepEqual(await toldOf(() => director.post(`/incidents/${id}/notes`, { text: 'Handed back' })), ['director', 'investigator']);
});

test("the inbox, a member's shift and an invite are each told to those who may see them", async () => {
  const { org, director, olu, toldOf } = await createTeam();
  const source = await createSource(server, director);
  assert.deepEqual(await toldOf(() => source.deliver(sampleEvent())), ['director', 'investigator']);
  let shift;
  const start = new Date(Date.now() - 3_600_000).toISOString();
  assert.deepEqual(await toldOf(async () => (shift = await olu.post('/shifts', { siteId: org.site.id, start }))), ['director', 'olu']);
  assert.deepEqual(await toldOf(() => olu.post(`/shifts/${shift.id}/activity`, { kind: 'patrol', start })), ['director', 'olu']);
  assert.deepEqual(await toldOf(() => director.post('/invites', { email: 'new@example.com', role: 'officer' })), ['director']);
});

test("a source's refused delivery is told to directors alone", async () => {
  const { director, toldOf } = await createTeam();
  const source = await createSource(server, director);
  assert.deepEqual(await toldOf(() => source.deliver('not JSON')), ['director']);
});

test('a member who is demoted while connected is told so, and from then on only what the new role reads', async () => {
  const org = await createOrganization(server);
  const member = await org.invite('investigator');
  const [device, witness] = [await connectDevice(server, member), await connectDevice(server, org.director)];
  await org.director.patch(`/members/${member.id}`, { role: 'officer' });
  await eventually(() => noticesOf(witness).length === 1);
  await org.file(org.director);
  await eventually(() => noticesOf(witness).length === 2);
  await org.director.post('/sites', { name: 'Dock 4', timeZone: 'UTC' });
  await eventually(() => noticesOf(device).length >= 2);
  assert.deepEqual(noticesOf(device), Array(2).fill({ type: 'changed', settings: true }));
});

test('nothing is told to another organization', async () => {
  const [org, other] = [await createOrganization(server), await createOrganization(server)];
  const [device, outsider] = [await connectDevice(server, org.director), await connectDevice(server, other.director)];
  await org.file(org.director);
  await eventually(() => noticesOf(device).length > 0);
  await other.director.post('/sites', { name: 'Dock 4', timeZone: 'UTC' });
  await eventually(() => noticesOf(outsider).length > 0);
  assert.deepEqual(noticesOf(outsider), [{ type: 'changed', settings: true }]);
});

test('while changes keep coming a lone device is told ever less often, and promptly again after a lull', () => {
  let rest = 0;
  const rests = [1, 1, 1, 1, 1, 1, 0, 1].map((told) => (rest = restAfter(rest, told)));
  assert.deepEqual(rests, [100, 300, 700, 1500, 3100, 3100, 0, 100]);
});

test('the inbox counts the events that are new', async () => {
  const org = await createOrganization(server);
  const source = await createSource(server, org.director);
  await source.deliver([sampleEvent(), sampleEvent(), sampleEvent()]);
  await org.director.post(`/events/${(await source.events())[0].id}/dismiss`, { reason: 'A drill' });
  assert.deepEqual(await org.director.get('/inbox'), { new: 2 });
});
