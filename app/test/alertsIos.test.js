import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { joinServer, openApp, setOffline, tap, titlesShown, tray } from './support/alerts';

const PATIENT = { timeout: 20_000 };
const find = (text) => screen.findByText(text, {}, PATIENT);
const press = async (text) => fireEvent.press(await find(text));

const openAlerts = async () => {
  const org = await joinServer();
  await org.signIn();
  openApp();
  await press('Settings');
  await press('Alerts');
  return org;
};

test('a tap opens the incident, and acknowledging it there withdraws the notification', async () => {
  const org = await openAlerts();
  await org.fileCritical();
  await waitFor(() => expect(titlesShown()).toEqual(['Critical incident #1']), PATIENT);
  await tap(tray.history[0]);
  await find('Critical alert not acknowledged yet');
  await press('Acknowledge');
  await find('Critical alert acknowledged');
  await waitFor(() => expect(tray.shown.size).toBe(0), PATIENT);
});

test('a director is told that an iPhone cannot be woken, and a test alert shows with or without the server', async () => {
  await openAlerts();
  await find('This device can receive alerts now');
  expect(screen.getByText(/only through a push vendor/)).toBeOnTheScreen();
  await press('Send a test alert');
  await find(/The server sent a test alert/);
  await waitFor(() => expect(titlesShown()).toEqual(['Test alert']), PATIENT);

  await setOffline(true);
  await find('This device cannot receive alerts now');
  await press('Send a test alert');
  await find(/this device made the test alert itself/);
  await waitFor(() => expect(titlesShown()).toEqual(['Test alert', 'Test alert']), PATIENT);
});

test('with notifications refused, the screen says so and an alert shows inside the app', async () => {
  tray.authorizationStatus = 0;
  await openAlerts();
  await find('Alerts show only inside the app');
  await press('Send a test alert');
  expect(await find('Alerts reach you here.')).toBeOnTheScreen();
});
