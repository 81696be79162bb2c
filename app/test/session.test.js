import { MINUTE } from '#rules/time/clock';
import { failure, pass, startField } from './support/field';
import { phone } from './support/phone';

const refreshes = ({ standIn }) => standIn.requests.filter((request) => request === 'POST /auth/refresh').length;
const signedInId = ({ app }) => app.sessionState.get().member?.id;

/** Holds back the replies to matching requests until the returned function is called. */
const delayReplies = (field, pattern) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  field.intercept(pattern, async (_request, proceed) => (await Promise.all([proceed(), released]))[0]);
  return () => pass(release() ?? field.intercept());
};

test('after one sign-in the app starts with no network, with its types, workflows, sites and members', async () => {
  const field = await startField();
  await field.setOffline(true);
  await field.restart();
  expect(signedInId(field)).toBe(field.member.id);
  expect(['/types', '/workflows', '/sites', '/members'].map((list) => field.app.cacheState.get().get(list).length)).toEqual([7, 1, 1, 2]);
});

test('the refresh token is in the keychain and nowhere else, and signing out ends it here and on the server', async () => {
  const field = await startField();
  const [{ password: refreshToken }] = global.mockPhone.keychain.values();
  expect([...global.mockPhone.disk.values()].join()).not.toContain(refreshToken);
  await field.app.signOut();
  await field.restart();
  expect([global.mockPhone.keychain.size, signedInId(field)]).toEqual([0, undefined]);
  await expect(field.anonymous.post('/auth/refresh', { refreshToken })).rejects.toMatchObject({ status: 401 });
});

test('five requests that get 401 together share one refresh, and all go on', async () => {
  const field = await startField();
  field.standIn.accessTokens.clear();
  const replies = await Promise.all(Array.from({ length: 5 }, () => field.app.api.get('/sites')));
  expect([replies, refreshes(field)]).toEqual([Array(5).fill([field.site]), 1]);
});

test('a 401 that arrives after the refresh has finished needs no second one', async () => {
  const field = await startField();
  field.standIn.accessTokens.clear();
  const release = delayReplies(field, /sites/);
  const slow = field.app.api.get('/sites');
  await field.app.api.get('/me');
  await release();
  expect([await slow, refreshes(field)]).toEqual([[field.site], 1]);
});

test.each([
  ['is dropped', () => Promise.reject(new Error('lost'))],
  ['loses its reply', async (_request, proceed) => Promise.reject(await proceed())],
  ['meets a server error', async () => failure(500, 'failed')],
  ['is told to slow down', async () => failure(429, 'too_fast')],
  ["meets a proxy's 401", async () => ({ status: 401, headers: {}, body: 'Proxy sign-in' })],
])('a refresh that %s signs nobody out, and the queue goes on', async (_name, fault) => {
  const field = await startField();
  field.standIn.accessTokens.clear();
  field.intercept(/refresh/, fault);
  await field.submit();
  await field.restart();
  field.intercept();
  await pass(MINUTE);
  expect([signedInId(field), field.standIn.counter]).toEqual([field.member.id, 1]);
});

test('a 401 for a token that was just refreshed leads to Sign in', async () => {
  const field = await startField();
  field.intercept(/sites/, async () => failure(401, 'signed_out'));
  await expect(field.app.api.get('/sites')).rejects.toMatchObject({ code: 'signed_out' });
  expect([refreshes(field), signedInId(field)]).toEqual([1, undefined]);
});

test('when both tokens expire offline, the member returns to Sign in with drafts and queue intact', async () => {
  const field = await startField();
  await field.setOffline(true);
  await field.submit();
  await field.app.currentAccount().storage.set('draft/1', { title: 'Half written' });
  field.standIn.accessTokens.clear();
  field.standIn.refreshTokens.clear();
  await field.setOffline(false);
  expect(field.app.sessionState.get()).toMatchObject({ member: null, endedBecause: expect.stringContaining('still on this device') });

  await field.signIn(field.member);
  await pass();
  expect([field.standIn.counter, await field.app.currentAccount().storage.get('draft/1')]).toEqual([1, { title: 'Half written' }]);
});

test("the next member on a phone neither sees nor sends the queue, and it goes as its author's when they return", async () => {
  const field = await startField();
  await field.setOffline(true);
  await field.submit();
  await field.app.signOut();
  await field.setOffline(false);
  await field.signIn(field.director);
  await pass(MINUTE);
  expect([field.queued(), field.standIn.counter]).toEqual([[], 0]);

  await field.app.signOut();
  await field.signIn(field.member);
  await pass();
  expect([...field.standIn.incidents.values()]).toMatchObject([{ reporterId: field.member.id }]);
});

test.each([
  ['a write', false],
  ['a write that meets a 401', true],
])('%s that is under way at sign-out is never sent, shown or kept as the next member', async (_name, isExpired) => {
  const field = await startField();
  const next = await field.invite('officer');
  if (isExpired) field.standIn.accessTokens.clear();
  const release = delayReplies(field, /submit|incidents$/);
  const delivered = jest.fn();
  field.app.onDelivered(delivered);
  for (const title of ['Private one', 'Private two']) await field.submit({ title });
  const reading = field.app.api.get('/incidents').catch(({ code }) => code);
  await field.app.signOut();
  await field.signIn(next);
  await release();
  await pass(MINUTE);

  expect([await reading, delivered.mock.calls, field.queued(), signedInId(field)]).toEqual(['signed_out', [], [], next.id]);
  expect(field.titles()).toEqual(isExpired ? [] : ['Private one']);
  expect(JSON.stringify(await field.app.currentAccount().storage.entries())).not.toContain('Private');
});

test('a sign-out holds even if a refresh is under way and the app is then killed', async () => {
  const field = await startField();
  field.standIn.accessTokens.clear();
  const release = delayReplies(field, /refresh/);
  field.app.api.get('/me');
  await pass();
  field.app.signOut();
  await pass();
  await field.restart();
  await release();
  expect(signedInId(field)).toBeUndefined();
});

test("work queued for one server is not offered to another, even one that claims the member's id", async () => {
  const field = await startField();
  await field.setOffline(true);
  await field.submit();
  await field.app.signOut();
  field.standIn.offline = false;
  phone.network = field.standIn.answer;
  await field.app.setServerUrl('other.example');
  await field.signIn(field.member);
  await pass(MINUTE);
  expect([field.queued(), field.standIn.counter]).toEqual([[], 0]);
});

test("a leaver's password, and nothing else, opens their undelivered reports and drafts", async () => {
  const field = await startField();
  await field.setOffline(true);
  await field.submit({ title: 'Last shift', answers: { details: 'Van at the gate' } });
  const content = field.report({ title: 'Half written', typeVersion: 1, answers: { details: 'Two men' } });
  await field.app.currentAccount().storage.set('draft/1', { id: '1', content });
  await field.director.patch(`/members/${field.member.id}`, { active: false });
  await field.setOffline(false);
  await field.restart();

  await expect(field.signIn(field.member, 'a guessed password')).rejects.toThrow('wrong');
  expect(field.app.leaverState.get()).toBeNull();
  await expect(field.signIn(field.member)).rejects.toThrow('deactivated');
  expect(field.app.leaverState.get().pieces).toEqual([
    expect.stringMatching(/^Report: Last shift\nOlu Officer, .*Site: Main site.*Details: Van at the gate$/s),
    expect.stringMatching(/^Draft: General report\nTitle: Half written.*Details: Two men$/s),
  ]);
  await field.signIn(field.director);
  expect([field.app.leaverState.get(), field.queued()]).toEqual([null, []]);
});

test("a server's address is read as people type it, and only over https", async () => {
  const { app } = await startField();
  for (const typed of ['sims.example.com', ' HTTPS://Sims.Example.com/app/incidents ', 'https://sims.example.com:443/']) {
    expect(await app.setServerUrl(typed)).toBe('https://sims.example.com');
  }
  expect(await app.setServerUrl('192.168.1.20:8443')).toBe('https://192.168.1.20:8443');
  for (const typed of ['http://sims.example.com', 'ftp://sims.example.com', 'dana@example.com', 'sims example', 'sims:99999', '']) {
    await expect(app.setServerUrl(typed)).rejects.toMatchObject({ fields: { serverUrl: expect.any(String) } });
  }
});
