import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { transitionCase, submitReport, useCase, useIncidentList } from '../src/recoil/incidents';
import { reloadShown } from '../src/recoil/server';
import IncidentList from '../src/scenes/Incidents/IncidentList';
import { cacheState, MAX_RECENT, recall, remember, withCase } from '../src/services/sync/cache';
import { loadOrganization, loadVersion } from '../src/services/sync/organization';
import { signOut } from '../src/services/session/signIn';
import { renderInApp } from './support/render';
import { signInToStandIn } from './support/standIn';

const onDisk = (words) => [...global.mockPhone.disk].filter((entry) => entry.join().includes(words)).length;
const emptyMemory = () =>
  act(() => cacheState.set(new Map([...cacheState.get()].filter(([key]) => /^\/(types|workflows|sites|members)$/.test(key)))));

/** Mounts a hook as a screen. `seen` has every value that it has given, and `now()` the last. */
const watch = (useValue) => {
  const seen = [];
  const Probe = () => void seen.push(useValue());
  const { unmount } = renderInApp(<Probe />);
  return { seen, unmount, now: () => seen.at(-1) };
};

const openCase = async (id) => {
  const opened = watch(() => useCase(id));
  await waitFor(() => expect(opened.now().caseContext).toBeDefined());
  return opened;
};

test('a case that was opened can be read and worked offline, with queued steps applied', async () => {
  const org = await signInToStandIn('investigator');
  const { id } = await org.file(org.director);
  (await openCase(id)).unmount();
  await org.setOffline(true);
  await emptyMemory();
  const opened = await openCase(id);
  await act(() => transitionCase(opened.now().caseContext, { to: 'Closed' }));
  expect(opened.now().caseContext.incident).toMatchObject({ status: 'Closed', pending: true, actions: [{ to: 'Open' }] });

  const since = opened.seen.length;
  await org.setOffline(false);
  await waitFor(() => expect(opened.now().caseContext.incident.pending).toBe(false));
  expect(new Set(opened.seen.slice(since).map(({ caseContext }) => caseContext.incident.status))).toEqual(new Set(['Closed']));
});

test('offline, a row of the list shows its queued step, also when its case has to be read from the disk', async () => {
  const org = await signInToStandIn('investigator');
  const { id } = await org.file(org.director);
  const list = watch(() => useIncidentList({}));
  await waitFor(() => expect(list.now().items).toHaveLength(1));
  list.unmount();
  const opened = await openCase(id);
  await org.setOffline(true);
  await act(() => transitionCase(opened.now().caseContext, { to: 'Closed' }));
  opened.unmount();
  await emptyMemory();
  renderInApp(<IncidentList />);
  await waitFor(() => expect(screen.getByTestId('incident-row')).toHaveTextContent(/Closed.*pending sync/));
});

test('a case that is no longer theirs to see leaves the screen and the phone', async () => {
  const org = await signInToStandIn('officer');
  const { id } = await org.file(org.director, { title: 'Payroll theft' });
  await org.director.post(`/incidents/${id}/assignments`, { assigneeId: org.member.id });
  const opened = await openCase(id);
  expect(onDisk('Payroll theft')).toBe(1);
  await org.director.post(`/incidents/${id}/assignments`, { assigneeId: null });
  await act(async () => reloadShown());
  await waitFor(() => expect(opened.now()).toMatchObject({ caseContext: undefined, error: { code: 'not_found' } }));
  expect(onDisk(id)).toBe(0);
});

test('only the most recently opened cases are kept, each with its tabs, and none after sign-out', async () => {
  await signInToStandIn();
  const ids = Array.from({ length: MAX_RECENT + 1 }, () => randomUUID());
  const recallCase = (id) => recall(`/incidents/${id}`, withCase(id));
  for (const id of [...ids.slice(0, -1), ids[0], ids.at(-1)]) {
    await remember(`/incidents/${id}`, withCase(id), { title: 'A kept case' });
    await remember(`/incidents/${id}/notes`, withCase(id), ['A kept note']);
  }
  expect([onDisk('A kept case'), onDisk('A kept note'), await recallCase(ids[1]), await recallCase(ids[0])]).toEqual([
    MAX_RECENT,
    MAX_RECENT,
    undefined,
    { title: 'A kept case' },
  ]);
  await signOut();
  expect(onDisk('A kept')).toBe(0);
});

test('the version that a draft began with is still there offline after a director has published the next', async () => {
  const org = await signInToStandIn();
  await org.director.put(`/types/${org.type.id}`, { ...org.type, name: 'Renamed' });
  await loadOrganization();
  await org.setOffline(true);
  await emptyMemory();
  expect(await loadVersion('/types', org.type.id, 1)).toMatchObject({ name: 'General' });
});

test('a queued report stays in the list at every moment of its delivery', async () => {
  const org = await signInToStandIn();
  const list = watch(() => useIncidentList({}));
  await waitFor(() => expect(list.now().loading).toBe(false));
  await org.setOffline(true);
  await act(() => submitReport(randomUUID(), org.report(), org.type));
  const since = list.seen.length - 1;
  await org.setOffline(false);
  await waitFor(() => expect(list.now().items).toMatchObject([{ number: 1 }]));
  expect(new Set(list.seen.slice(since).map(({ items }) => items.length))).toEqual(new Set([1]));
});

test('offline, a filter searches the rows that are kept and those that are queued', async () => {
  const org = await signInToStandIn();
  for (const title of ['Fence cut', 'Door forced']) await org.file(org.member, { title });
  const whole = watch(() => useIncidentList({}));
  await waitFor(() => expect(whole.now().items).toHaveLength(2));
  await org.setOffline(true);
  for (const title of ['Fence climbed', 'Light out']) await act(() => submitReport(randomUUID(), org.report({ title }), org.type));
  const found = watch(() => useIncidentList({ q: ' FENCE ' }));
  await waitFor(() => expect(found.now().items.map(({ title }) => title)).toEqual(['Fence climbed', 'Fence cut']));
});

test('with 500 reports queued, each has a key of its own and the list draws only a screenful', async () => {
  const org = await signInToStandIn();
  await org.setOffline(true);
  for (let count = 1; count <= 500; count++) await submitReport(randomUUID(), org.report({ title: `Report ${count}` }), org.type);
  renderInApp(<IncidentList />);
  await screen.findByText(/Report 500/);
  await act(() => new Promise(setTimeout));
  expect(onDisk('/outbox/')).toBe(500);
  expect(screen.getAllByText('pending sync').length).toBeLessThan(30);
});
