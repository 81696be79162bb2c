// Shifts worked offline, then sent to the real server.
import { waitFor } from '@testing-library/react-native';
import { HOUR, MINUTE, toIso } from '#rules/time/clock';
import { kill, launch } from './support/launch';
import { createOrganization, PASSWORD, reportNetwork } from './support/network';
import { phone } from './support/phone';
import { startRealServer } from './support/realServer';

let server, app, director, officer, site, invite;

const ago = (milliseconds) => toIso(app.now() - milliseconds);
const log = (shift, note, start = ago(0)) => app.logActivity({ shift, site }, { kind: 'patrol', start, note });
const notesOf = async ({ id }) => (await officer.get(`/shifts/${id}/activity`)).map(({ note }) => note);

const setOffline = (offline) => {
  phone.network = offline ? () => Promise.reject(new Error('No network.')) : server.handle;
  reportNetwork(!offline);
};

/** Waits until the queue holds just these writes. */
const expectQueued = (writes) => waitFor(() => expect(app.outboxState.get()).toMatchObject(writes), { timeout: 30_000 });

beforeAll(async () => {
  server = await startRealServer();
  ({ director, site, invite } = await createOrganization(server));
}, 180_000);

afterAll(() => server.stop());

beforeEach(async () => {
  officer = await invite('officer');
  setOffline(false);
  app = await launch();
  await app.setServerUrl(server.url);
  await app.enter('/auth/sign-in', { email: officer.email, password: PASSWORD });
});

afterEach(async () => {
  await app.signOut();
  kill();
});

test("an offline officer's entries extend a shift that a director has ended, and their own end waits as a conflict", async () => {
  const shift = await officer.post('/shifts', { siteId: site.id, start: ago(HOUR) });
  await director.post(`/shifts/${shift.id}/end`, { end: ago(30 * MINUTE), reason: 'No answer on the radio' });
  setOffline(true);
  const [last, end] = [ago(10 * MINUTE), ago(0)];
  await log(shift, 'Gate', ago(20 * MINUTE));
  await log(shift, 'Yard', last);
  await app.endShift({ shift, site, entries: [] }, { end });
  await app.startShift(undefined, site, end);
  setOffline(false);
  await expectQueued([{ body: { end }, problem: { code: 'conflict' } }]);
  expect(await notesOf(shift)).toEqual(['Gate', 'Yard']);
  expect(await officer.get('/shifts')).toMatchObject([{ end: null }, { id: shift.id, end: last }]);
});

test('a refused entry holds up neither later entries nor the end of its shift', async () => {
  const shift = await officer.post('/shifts', { siteId: site.id, start: ago(2 * HOUR) });
  await director.post(`/shifts/${shift.id}/corrections`, { changes: { start: ago(HOUR) }, reason: 'Came late' });
  setOffline(true);
  await log(shift, 'Too early', shift.start);
  await log(shift, 'Yard');
  await app.endShift({ shift, site, entries: [] }, { end: ago(0) });
  setOffline(false);
  await expectQueued([{ body: { note: 'Too early' }, problem: { code: 'invalid' } }]);
  expect([await notesOf(shift), await officer.get('/shifts')]).toMatchObject([['Yard'], [{ end: expect.any(String) }]]);
});

test('entries wait for a start that was refused, and follow it once it goes through', async () => {
  const other = await officer.post('/shifts', { siteId: site.id });
  setOffline(true);
  await app.startShift(undefined, site, ago(0));
  const [{ id, body }] = app.outboxState.get();
  await log({ ...body, memberId: officer.id, end: null }, 'Gate');
  setOffline(false);
  await expectQueued([{ problem: { code: 'conflict' } }, {}]);
  await app.sendQueued();
  expect(app.outboxState.get().map(({ problem }) => problem?.code)).toEqual(['conflict', undefined]);
  await officer.post(`/shifts/${other.id}/end`, {});
  await app.retryWrite(id);
  await expectQueued([]);
  expect(await notesOf({ id })).toEqual(['Gate']);
});
