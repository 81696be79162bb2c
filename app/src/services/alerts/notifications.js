// The only file that imports notifee.
import notifee, { AndroidForegroundServiceType, AndroidImportance, AndroidVisibility, AuthorizationStatus, EventType } from '@notifee/react-native';
import { AppState, Linking, Platform } from 'react-native';

const ALERTS = { id: 'alerts', name: 'Alerts', importance: AndroidImportance.HIGH, sound: 'default', visibility: AndroidVisibility.PUBLIC };
const CONNECTION = { id: 'connection', name: 'Staying connected', importance: AndroidImportance.LOW };
const COMMON = { smallIcon: 'ic_notification', pressAction: { id: 'default' } };

const isAndroid = () => Platform.OS === 'android';

// Ends the foreground service's task. It is set only while Android runs that task.
let endService = null;

const readPermission = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  return authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(ALERTS.id)) ? 'blocked' : 'granted';
};

/** `permission` is granted, unasked or blocked. `background` is how alerts fare once the app is out of sight: kept, stopped or never. */
export const readReadiness = async () => {
  const permission = await readPermission();
  if (!isAndroid()) return { permission, background: 'never' };
  return { permission, background: endService ? 'kept' : 'stopped', batteryLimited: await notifee.isBatteryOptimizationEnabled() };
};

export const prepare = async () => {
  await notifee.createChannels([ALERTS, CONNECTION]);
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

/** Runs or ends Android's foreground service, which keeps the app and so its connection alive. */
export const stayConnected = async (wanted) => {
  if (!isAndroid() || wanted === Boolean(endService)) return;
  if (!wanted) {
    endService();
    endService = null;
    return notifee.stopForegroundService();
  }
  // Android refuses to start one from the background. The next time that the app is opened, it is asked again.
  if (AppState.currentState !== 'active') return;
  await notifee.createChannels([CONNECTION]);
  await notifee.displayNotification({
    id: CONNECTION.id,
    title: 'Listening for critical incidents',
    android: {
      ...COMMON,
      channelId: CONNECTION.id,
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
    },
  });
};

const tapOf = (notification) => (notification && notification.id !== CONNECTION.id ? { ...notification.data } : null);

/** Sets the handlers that must exist before any screen does. `onWake` is for when Android starts the service by itself. */
export const listen = ({ onTap, onWake, onChange }) => {
  const onEvent = async ({ type, detail }) => {
    const tap = type === EventType.PRESS && tapOf(detail.notification);
    if (tap) onTap(tap);
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        endService = resolve;
        onWake().then(onChange);
      })
  );
};

// On iOS the same tap also arrives as an event.
export const launchingTap = async () => (isAndroid() ? tapOf((await notifee.getInitialNotification())?.notification) : null);
