// The whole app against the real server, for the tests of alerts. Importing this file starts both.
import { act, render } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { WebSocket } from 'ws';
import App from '../../src/App';
import { startAlerts } from '../../src/services/alerts/receiver';
import { http } from '../../src/services/session/http';
import { saveSession } from '../../src/services/session/session';
import { enter, setServerUrl } from '../../src/services/session/signIn';
import { createOrganization, PASSWORD, plugIn, reportNetwork } from './network';
import { phone } from './phone';
import { startRealServer } from './realServer';
import './standIn';

export const tray = global.mockTray;

let server;
let offline = false;
let socket;

beforeAll(async () => {
  server = await startRealServer();
  global.WebSocket = class extends WebSocket {
    constructor(url) {
      // Checking the scratch server's certificate makes the connection fail, as having no network does.
      super(url, { rejectUnauthorized: offline });
      this.on('error', () => {});
      socket = this;
    }
  };
  // A real server's messages arrive when they will, outside any act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  startAlerts();
});

afterAll(() => server.stop());

beforeEach(() => {
  offline = false;
  Object.assign(tray, { history: [], authorizationStatus: 1, serviceStops: 0, wakeLocks: [], batteryLimited: false });
  AppState.currentState = 'active';
});

const plugIntoServer = () => {
  phone.network = (request) => (offline ? Promise.reject(new Error('No network.')) : server.handle(request));
  plugIn(http);
};

/** A new organization whose director is signed in on this phone's disk alone, as after a kill. Only for a file's first test. */
export const leaveSignedIn = async () => {
  plugIntoServer();
  const org = await createOrganization(server);
  const { data } = JSON.parse(
    (await server.handle({ method: 'post', url: `${server.url}/auth/sign-in`, body: { email: org.director.email, password: PASSWORD } })).body
  );
  await saveSession(server.url, data);
  return org;
};

/** The feed's newest connection, to be silenced or spoken through. */
export const feedSocket = () => socket;

/** A new organization, whose director's phone this is once `signIn` is called. No screen shows until `openApp`. */
export const joinServer = async () => {
  plugIntoServer();
  await setServerUrl(server.url);
  const org = await createOrganization(server);
  const signIn = ({ email } = org.director) => act(() => enter('/auth/sign-in', { email, password: PASSWORD }));
  return { ...org, signIn, fileCritical: (content) => org.file(org.director, { severity: 'critical', ...content }) };
};

export const openApp = () => render(<App />);

export const setOffline = (value) => act(async () => reportNetwork(!(offline = value)));

/** The titles of all that was ever shown, the foreground service's own notification aside. */
export const titlesShown = () => tray.history.filter(({ id }) => id !== 'connection').map(({ title }) => title);

/** Taps a notification while the app is open. */
export const tap = (notification) => act(() => DeviceEventEmitter.emit('app.notifee.notification-event', { type: 1, detail: { notification } }));
