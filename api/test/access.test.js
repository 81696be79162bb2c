// Every route of the router's own table, called by everyone who might try.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { callerOf, EXAMPLES, placesIn, requestFor, ROUTES, send, withValue } from './support/examples/index.js';
import { filesIn } from './support/media.js';
import { createScene, startStage } from './support/scene.js';
import { faultsFoundIn } from './support/traffic.js';

const { server, close } = await startStage();
after(close);
const [home, abroad] = await Promise.all([createScene(server), createScene(server)]);
const nextDoor = await home.nextDoor();

// The leaver and the outsider are directors, so it is never their role that stops them.
const leaver = await home.invite('director');
leaver.member = await home.director.patch(`/members/${leaver.id}`, { active: false });
Object.assign(home, { leaver, outsider: abroad.director });

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const isId = (value) => typeof value === 'string' && value.match(UUID)?.[0] === value;

// The log's last event stands for all that is recorded. Drafts and files are the rest.
const stateOf = async (...scenes) => [
  filesIn(server, 'media'),
  ...(await Promise.all(scenes.flatMap(({ director, officer }) => [director.get('/audit?limit=1'), officer.get('/drafts?limit=200')]))),
];

const assertUntold = (reply, request, secrets, label) => {
  const told = secrets.filter((secret) => reply.text.includes(secret) && !JSON.stringify(request).includes(secret));
  assert.deepEqual(told, [], `${label} was told too much: ${reply.text.slice(0, 300)}`);
};

const hiddenFrom = (part) => {
  const { organization, case: ofCases, draft } = home.words;
  if (part === 'officer') return [];
  if (['director', 'investigator'].includes(part)) return [draft];
  return ['stranger', 'formerAssignee'].includes(part) ? [draft, ofCases] : [draft, ofCases, organization, home.id];
};

test('every example belongs to a route', () => {
  assert.deepEqual(Object.keys(EXAMPLES).sort(), ROUTES.map(({ name }) => name).sort());
});

for (const route of ROUTES) {
  test(`${route.name} lets in only those it should, and its refusals tell nothing and change nothing`, async () => {
    const parts = Object.keys(route.who);
    const refused = parts.filter((part) => route.who[part] !== 200);
    const statuses = {};

    const shared = refused.length > 0 && (await requestFor(route, home, callerOf(home, 'signedOut')));
    const before = shared && (await stateOf(home, abroad));
    for (const part of refused) {
      const request = { ...shared, token: callerOf(home, part).token };
      const reply = await send(home, route, request);
      statuses[part] = reply.status;
      assertUntold(reply, request, [...Object.values(home.words), ...(reply.text.match(UUID) ?? [])], part);
    }
    if (shared) assert.deepEqual(await stateOf(home, abroad), before);

    for (const part of parts.filter((other) => !refused.includes(other))) {
      const request = await requestFor(route, home, callerOf(home, part));
      const reply = await send(home, route, request);
      await route.settle?.(home);
      statuses[part] = reply.status;
      // With a password, a code or a token in hand, the caller is someone else.
      if (!route.who.source && route.who.signedOut !== 200 && !reply.data?.accessToken) assertUntold(reply, request, hiddenFrom(part), part);
    }
    assert.deepEqual(statuses, route.who);
  });
}

const partOf = (request, at) => at.reduce((value, key) => value[key], request);

// Each id of the example is replaced by the one that stands in its place in someone else's. An id that is to name something new is
// replaced by one that they have used.
const tryIdsOf = async (theirScene, route, own, places, secrets) => {
  const isNewId = (at) => at.at(-1) === 'id' || (route.creates && at[0] === 'path');
  const theirs = await requestFor(route, theirScene);
  const spent = places.some(isNewId) && (await requestFor(route, theirScene));
  if (spent) assert.equal((await send(theirScene, route, spent)).status, 200);

  const before = await stateOf(home, theirScene);
  for (const at of places) {
    const foreignId = partOf(isNewId(at) ? spent : theirs, at);
    if (foreignId === partOf(own, at)) continue;
    const [label, request] = [`${route.name} with their ${at.join('.')}`, withValue(own, at, foreignId)];
    const reply = await send(home, route, request);
    assertUntold(reply, request, secrets, label);
    assert.ok((reply.status >= 400 || at[0] === 'query') && reply.status < 500, `${label} answered ${reply.status}`);
    if (isNewId(at)) continue;
    const forNothing = await send(home, route, withValue(own, at, randomUUID()));
    assert.deepEqual(reply.body, forNothing.body, `${label} differs from an id that names nothing`);
  }
  if (route.method !== 'get') assert.deepEqual(await stateOf(home, theirScene), before);
};

test('the ids of another organization, and of another officer, count as unknown wherever they are put', async (t) => {
  for (const route of ROUTES) {
    const own = await requestFor(route, home);
    const ids = placesIn({ path: own.path, query: own.query, body: own.body }).filter(({ value }) => isId(value));
    const places = ids.map(({ at }) => at);
    if (places.length === 0) continue;
    await t.test(route.name, async () => {
      await tryIdsOf(abroad, route, own, places, [...Object.values(abroad.words), abroad.id]);
      if (route.caller === 'officer' && route.who.signedOut !== 200)
        await tryIdsOf(nextDoor, route, own, places, [nextDoor.words.case, nextDoor.words.draft]);
      assert.equal((await send(home, route, own)).status, 200);
    });
  }
});

test('DELETE answers 403 wherever something is stored, even to a director, and 401 to a stranger', async () => {
  const before = await stateOf(home);
  const [incident, paths] = [
    `/incidents/${home.incident.id}`,
    ROUTES.map(({ path }) => path.replace(/:\w+/g, (path.startsWith('/media') ? home.photo : home.incident).id)),
  ];
  for (const path of new Set([`${incident}/notes/${home.note.id}`, ...paths])) {
    const statuses = [(await home.director.send('delete', path)).status, (await server.anonymous.send('delete', path)).status];
    assert.deepEqual(statuses, [403, 401], path);
  }
  assert.deepEqual(await stateOf(home), before);
});

test('after all that, the record verifies', async () => assert.equal(await faultsFoundIn(server), null));
