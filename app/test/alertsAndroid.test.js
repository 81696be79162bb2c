import { runHeadlessTask } from './support/android';
import { act, screen, waitFor } from '@testing-library/react-native';
import { feedState } from '../src/services/alerts/feed';
import { readinessState } from '../src/services/alerts/receiver';
import { sessionState } from '../src/services/session/session';
import { joinServer, openApp, setOffline, titlesShown, tray } from './support/alerts';

const PATIENT = { timeout: 20_000 };
const eventually = (assertion) => waitFor(assertion, PATIENT);

test('with no screen open, a critical incident shows its number and site, and a tap from a cold start opens it', async () => {
  const org = await joinServer();
  const site = await org.director.post('/sites', { name: 'Dock <b>4</b>', timeZone: 'UTC' });
  await org.signIn();
  const { id } = await org.fileCritical({ siteId: site.id, title: 'Stabbing', persons: [{ name: 'Vera Victim', role: 'victim' }] });
  await eventually(() => expect(titlesShown()).toEqual(['Critical incident #1']));
  const notification = tray.history.find(({ data }) => data.incidentId === id);
  expect(notification).toMatchObject({ body: 'Dock &#60;b&#62;4&#60;/b&#62;', android: { channelId: 'alerts', smallIcon: 'ic_notification' } });
  expect(JSON.stringify(notification)).not.toMatch(/Stabbing|Vera/);

  tray.launchedBy = notification;
  await runHeadlessTask('app.notifee.notification-event', { type: 1, detail: { notification } });
  openApp();
  expect(await screen.findByText('Critical alert not acknowledged yet', {}, PATIENT)).toBeOnTheScreen();
});

test('a phone that was away shows each missed alert once, and sums up a flood', async () => {
  const org = await joinServer();
  await org.signIn();
  await org.fileCritical();
  await eventually(() => expect(titlesShown()).toHaveLength(1));
  await setOffline(true);
  await eventually(() => expect(feedState.get().state).toBe('offline'));
  for (let count = 0; count < 12; count++) await org.fileCritical();
  await setOffline(false);
  await eventually(() => expect(titlesShown()).toHaveLength(12));

  await setOffline(true);
  await setOffline(false);
  await org.fileCritical();
  const singly = [4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14].map((number) => `Critical incident #${number}`);
  await eventually(() => expect(titlesShown()).toEqual(['Critical incident #1', '2 more alerts', ...singly]));
});

test("a director's phone runs the foreground service until they are deactivated, which also clears their notifications", async () => {
  const org = await joinServer();
  const member = await org.invite('director');
  await org.signIn(member);
  await eventually(() =>
    expect(tray.shown.get('connection')?.android).toMatchObject({ asForegroundService: true, foregroundServiceTypes: [2 ** 30] })
  );
  const { service } = tray;
  await org.fileCritical();
  await eventually(() => expect([readinessState.get().background, titlesShown().length]).toEqual(['kept', 1]));

  await org.director.patch(`/members/${member.id}`, { active: false });
  await act(() => service);
  await eventually(() => expect([sessionState.get().member, tray.serviceStops, tray.shown.size, tray.alarms.size]).toEqual([null, 1, 0, 0]));
});

test("an officer's phone is connected, with no foreground service", async () => {
  const org = await joinServer();
  await org.signIn(await org.invite('officer'));
  await eventually(() => expect(feedState.get().state).toBe('connected'));
  expect(tray.history).toEqual([]);
});
