// Keeps an Android phone connected while the app is closed, and says so only while it is.
//
// Android does not restart notifee's service after a kill, and JavaScript's timers stop while the phone sleeps. So an alarm is kept a
// few minutes ahead. If it rings, Android itself turns the notification into a warning, and starts the app's code to connect again.
import notifee, { AlarmType, AndroidForegroundServiceType, AndroidImportance, TriggerType } from '@notifee/react-native';
import { NativeModules } from 'react-native';
import { MINUTE } from '#rules/time/clock';

const CHANNEL = { id: 'connection', name: 'Staying connected', importance: AndroidImportance.LOW };
const ALARM_MS = 3 * MINUTE;
// Long enough for the first few tries after a server's restart.
const AWAKE_MS = 30_000;

const WORDS = {
  connected: { title: 'Listening for critical incidents' },
  connecting: { title: 'Not receiving alerts yet', body: 'Connecting to the server…' },
  offline: { title: 'Not receiving alerts', body: 'The server cannot be reached. SIMS keeps trying.' },
  alarm: { title: 'Not receiving alerts', body: 'Open SIMS to listen again.' },
};

// Ends the foreground service's task. It is set only while Android runs that task.
let endService = null;
// The state that the service's notification shows.
let shown = null;
let alarmSetAt = null;

// They share one id, so each replaces the last.
const notificationOf = (state, android) => ({
  id: CHANNEL.id,
  ...WORDS[state],
  data: { state },
  android: { channelId: CHANNEL.id, smallIcon: 'ic_notification', pressAction: { id: 'default' }, ...android },
});

// An exact alarm would need a permission that Android withholds from most apps.
const setAlarm = () => {
  alarmSetAt = Date.now();
  const alarmManager = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };
  return notifee.createTriggerNotification(notificationOf('alarm'), { type: TriggerType.TIMESTAMP, timestamp: alarmSetAt + ALARM_MS, alarmManager });
};

export const isKeptRunning = () => Boolean(endService);

export const isConnectionNotice = (notification) => notification?.id === CHANNEL.id;

export const isAlarm = (notification) => isConnectionNotice(notification) && notification.data?.state === 'alarm';

const stayAwake = () => NativeModules.StayAwake.hold(AWAKE_MS);

/** Call when the alarm has rung. */
export const noteAlarm = () => {
  stayAwake();
  shown = 'alarm';
};

/** Call at each sign of life from the server. */
export const putOffAlarm = async () => {
  if (shown === 'connected' && Math.abs(Date.now() - alarmSetAt) >= MINUTE) await setAlarm();
};

/** Runs the service, with a notification that tells the feed's `state`. It rejects if Android will not start one from the background. */
export const keepListening = async (state) => {
  if (state === shown && isKeptRunning()) return;
  if (shown === 'connected' && state !== 'connected') stayAwake();
  shown = state;
  await notifee.createChannels([CHANNEL]);
  await setAlarm();
  const foregroundServiceTypes = [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE];
  await notifee.displayNotification(notificationOf(state, { ongoing: true, asForegroundService: true, foregroundServiceTypes }));
};

/** Ends the service and its alarm, which may be left from an earlier run of the app. */
export const stopListening = async () => {
  shown = null;
  await notifee.cancelNotification(CHANNEL.id);
  if (!endService) return;
  endService();
  endService = null;
  await notifee.stopForegroundService();
};

/** Calls the listener whenever Android has started the service. */
export const onServiceStart = (listener) =>
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        endService = resolve;
        listener();
      })
  );
