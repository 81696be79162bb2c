import { ringAlarm } from './support/android';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { keepListening } from '../src/services/alerts/background';
import { readinessState } from '../src/services/alerts/receiver';
import { feedSocket, joinServer, leaveSignedIn, setOffline, titlesShown, tray } from './support/alerts';

const LISTENING = 'Listening for critical incidents';
const NOT_RECEIVING = 'Not receiving alerts';

const eventually = (assertion) => waitFor(assertion, { timeout: 20_000 });
const notice = () => tray.shown.get('connection')?.title;
const says = (title) => eventually(() => expect(notice()).toBe(title));

const leavePhoneListening = async () => {
  const org = await joinServer();
  await org.signIn();
  await says(LISTENING);
  AppState.currentState = 'background';
  return org;
};

test('after a kill the alarm shows missed alerts, and listens again only if Android lets it start the service', async () => {
  const org = await leaveSignedIn();
  await org.file(org.director, { severity: 'critical' });
  Object.assign(tray, { batteryLimited: true });
  AppState.currentState = 'background';
  // All that the killed run left behind is its alarm.
  await keepListening('connected').catch(() => {});

  await ringAlarm().wake();
  await eventually(() => expect(titlesShown()).toEqual(['Critical incident #1']));
  expect([notice(), readinessState.get().background, tray.alarms.size]).toEqual([NOT_RECEIVING, 'stopped', 1]);

  tray.batteryLimited = false;
  await ringAlarm().wake();
  await says(LISTENING);
  await eventually(() => expect(readinessState.get().background).toBe('kept'));
});

test('a connection that died in silence stops being claimed with no timer running, and is replaced', async () => {
  const org = await leavePhoneListening();
  const dead = feedSocket();
  dead.pause();
  await org.fileCritical();

  const { wake } = ringAlarm();
  expect(notice()).toBe(NOT_RECEIVING);
  await wake();
  expect(tray.wakeLocks).toHaveLength(1);
  await eventually(() => expect([notice(), titlesShown(), tray.alarms.size]).toEqual([LISTENING, ['Critical incident #1'], 1]));
  dead.terminate();
});

test('while the server is away the notification says so, and the phone is kept awake to try again', async () => {
  await leavePhoneListening();
  await setOffline(true);
  await says(NOT_RECEIVING);
  expect([tray.wakeLocks.length, tray.alarms.size]).toEqual([1, 1]);
  await setOffline(false);
  await says(LISTENING);
});

test("the server's beat keeps the alarm ahead", async () => {
  await leavePhoneListening();
  const ringsAt = () => tray.alarms.get('connection').trigger.timestamp;
  const first = ringsAt();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(first - 60_000);
  feedSocket().emit('message', Buffer.from('{"type":"beat"}'), false);
  await eventually(() => expect(ringsAt()).toBe(first + 120_000));
  clock.mockRestore();
});

test('a director who is demoted stops listening, and no alarm is left to ring', async () => {
  const org = await joinServer();
  const member = await org.invite('director');
  await org.signIn(member);
  await says(LISTENING);
  AppState.currentState = 'background';
  await org.director.patch(`/members/${member.id}`, { role: 'investigator' });
  await eventually(() => expect([notice(), tray.alarms.size, tray.service]).toEqual([undefined, 0, null]));
});
