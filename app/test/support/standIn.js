// Importing this file gives every test a clean phone, and signs the app out afterwards.
import { act, cleanup } from '@testing-library/react-native';
import { http, reachableState } from '../../src/services/session/http';
import { leaverState } from '../../src/services/session/leaver';
import { currentAccount } from '../../src/services/session/session';
import { enter, setServerUrl, signOut } from '../../src/services/session/signIn';
import { createOrganization, PASSWORD, plugIn, reportNetwork } from './network';
import { phone, resetPhone } from './phone';
import { createStandIn } from './standIn/server';

export { PASSWORD };

afterEach(async () => {
  cleanup();
  global.mockPhone.diskFull = false;
  if (currentAccount()) await signOut();
  leaverState.set(null);
  global.mockPhone.disk.clear();
  reportNetwork(true);
  reachableState.set(true);
  resetPhone();
});

/**
 * Connects the app to a new stand-in with one organization, and signs nobody in. The result has what `createOrganization` gives,
 * and `standIn`, `signIn(member)` and `setOffline(boolean)`. Other members' clients work while the phone is offline.
 */
export const startStandIn = async (options) => {
  const standIn = createStandIn();
  phone.network = standIn.handle;
  plugIn(http);
  await act(() => setServerUrl(standIn.url));
  const setOffline = (offline) =>
    act(async () => {
      standIn.offline = offline;
      reportNetwork(!offline);
    });
  const signIn = ({ email }) => act(() => enter('/auth/sign-in', { email, password: PASSWORD }));
  return { ...(await createOrganization({ url: standIn.url, handle: standIn.answer }, options)), standIn, signIn, setOffline };
};

/** As `startStandIn`, with the app signed in as a new `member` of that role. */
export const signInToStandIn = async (role = 'officer', options) => {
  const org = await startStandIn(options);
  const member = role === 'director' ? org.director : await org.invite(role);
  await org.signIn(member);
  return { ...org, member };
};
