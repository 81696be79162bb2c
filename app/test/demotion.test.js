import { act, waitFor } from '@testing-library/react-native';
import { useCase, useIncidentList } from '../src/recoil/incidents';
import { reloadShown } from '../src/recoil/server';
import { loadOrganization } from '../src/services/sync/organization';
import { sessionState } from '../src/services/session/session';
import { phone } from './support/phone';
import { renderInApp } from './support/render';
import { signInToStandIn } from './support/standIn';

const isOnDisk = (words) => [...global.mockPhone.disk].some((entry) => entry.join().includes(words));

const showCaseAndList = async (role) => {
  const org = await signInToStandIn(role);
  const { id } = await org.file(org.director, { title: 'Locker theft' });
  const shown = {};
  const Probe = () => void Object.assign(shown, { title: useCase(id).caseContext?.incident.title, rows: useIncidentList({}).items.length });
  renderInApp(<Probe />);
  await waitFor(() => expect([shown, isOnDisk('Locker theft')]).toEqual([{ title: 'Locker theft', rows: 1 }, true]));

  // The network goes as soon as the new role is known, so that no later reply can do the emptying.
  const learnRole = async (next) => {
    await org.director.patch(`/members/${org.member.id}`, { role: next });
    const { network } = phone;
    phone.network = (request) => (request.url.endsWith('/me') ? network(request) : Promise.reject(new Error('No network.')));
    await act(loadOrganization);
  };
  return { shown, learnRole };
};

test('a demotion empties the screen and the disk by itself, and replies that were on their way undo none of it', async () => {
  const { shown, learnRole } = await showCaseAndList('investigator');
  const { network } = phone;
  const held = [];
  phone.network = async (request) => {
    const reply = await network(request);
    if (/\/incidents|\/me$/.test(request.url)) await new Promise((resolve) => held.push(resolve));
    return reply;
  };
  await act(async () => reloadShown());
  loadOrganization();
  await waitFor(() => expect(held).toHaveLength(3));
  phone.network = network;

  await learnRole('officer');
  await act(async () => held.forEach((release) => release()));
  await act(() => new Promise(setTimeout));
  expect([shown, isOnDisk('Locker theft')]).toEqual([{ title: undefined, rows: 0 }, false]);
  expect(sessionState.get().member.role).toBe('officer');
});

test('a promotion keeps what the device has for working offline', async () => {
  const { shown, learnRole } = await showCaseAndList('investigator');
  await learnRole('director');
  expect([shown, isOnDisk('Locker theft')]).toEqual([{ title: 'Locker theft', rows: 1 }, true]);
});
