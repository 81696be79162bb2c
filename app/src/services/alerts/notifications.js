import notifee, { AndroidImportance, AndroidVisibility, AuthorizationStatus, EventType } from '@notifee/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { isAlarm, isConnectionNotice, isKeptRunning, keepListening, noteAlarm, onServiceStart, stopListening } from './background';

export { putOffAlarm } from './background';

const ALERTS = { id: 'alerts', name: 'Alerts', importance: AndroidImportance.HIGH, sound: 'default', visibility: AndroidVisibility.PUBLIC };
const COMMON = { smallIcon: 'ic_notification', pressAction: { id: 'default' } };

const isAndroid = () => Platform.OS === 'android';

const readPermission = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  return authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(ALERTS.id)) ? 'blocked' : 'granted';
};

/** `permission` is granted, unasked or blocked. `background` is how alerts fare once the app is out of sight: kept, stopped or never. */
export const readReadiness = async () => {
  const permission = await readPermission();
  if (!isAndroid()) return { permission, background: 'never' };
  return { permission, background: isKeptRunning() ? 'kept' : 'stopped', batteryLimited: await notifee.isBatteryOptimizationEnabled() };
};

export const prepare = async () => {
  await notifee.createChannels([ALERTS]);
  // Android can ask only over a screen of the app's own.
  if (AppState.currentState !== 'background') await notifee.requestPermission();
};

/** Once it has been refused, the system asks no more, and only its settings can allow it. */
export const askPermission = async () => {
  await notifee.requestPermission();
  if ((await readPermission()) !== 'granted') await (isAndroid() ? notifee.openNotificationSettings() : Linking.openSettings());
};

export const openBatterySettings = () => notifee.openBatteryOptimizationSettings();

/** Resolves to whether the system shows it. */
export const show = async (notification) => {
  await notifee.displayNotification({
    ...notification,
    // Android reads it as HTML, and it names a site.
    ...(isAndroid() && { body: notification.body.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`) }),
    android: { ...COMMON, channelId: ALERTS.id, importance: ALERTS.importance, visibility: ALERTS.visibility, sound: ALERTS.sound },
    ios: { sound: 'default', foregroundPresentationOptions: { banner: true, list: true, sound: true } },
  });
  return (await readPermission()) === 'granted';
};

export const withdraw = (id) => notifee.cancelNotification(id);

export const withdrawAll = () => notifee.cancelAllNotifications();

/** On Android, keeps the app running while `wanted`, and shows the feed's `state`. */
export const stayConnected = async (wanted, state) => {
  if (isAndroid()) await (wanted ? keepListening(state) : stopListening());
};

const tapOf = (notification) => (notification && !isConnectionNotice(notification) ? { ...notification.data } : null);

/** Sets the handlers that must exist before any screen does. `onAlarm` is for when the server has not been heard for too long. */
export const listen = ({ onTap, onAlarm, onChange }) => {
  const onEvent = async ({ type, detail }) => {
    const tap = type === EventType.PRESS && tapOf(detail.notification);
    if (tap) onTap(tap);
    if (type !== EventType.DELIVERED || !isAlarm(detail.notification)) return;
    noteAlarm();
    await onAlarm();
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  onServiceStart(onChange);
};

// On iOS the same tap also arrives as an event.
export const launchingTap = async () => (isAndroid() ? tapOf((await notifee.getInitialNotification())?.notification) : null);
