// Notifee's own JavaScript runs, so its validators judge every call. Only the native module beneath it is replaced.
global.mockTray ??= { shown: new Map(), alarms: new Map(), history: [], authorizationStatus: 1, launchedBy: null, serviceStops: 0, wakeLocks: [] };

jest.mock('@notifee/react-native', () => {
  const { AppState, NativeModules } = require('react-native');
  const tray = global.mockTray;
  const settings = async () => ({ authorizationStatus: tray.authorizationStatus });
  const cancel = (ids) => {
    for (const id of ids) for (const place of [tray.shown, tray.alarms]) place.delete(id);
  };
  NativeModules.StayAwake = { hold: (milliseconds) => tray.wakeLocks.push(milliseconds) };
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    addListener: () => {},
    removeListeners: () => {},
    createChannels: async () => {},
    getNotificationSettings: settings,
    requestPermission: settings,
    isChannelBlocked: async () => false,
    isBatteryOptimizationEnabled: async () => Boolean(tray.batteryLimited),
    displayNotification: async (notification) => {
      const startsService = notification.android?.asForegroundService && !tray.service;
      // The rule since Android 12.
      if (startsService && AppState.currentState === 'background' && tray.batteryLimited) throw new Error('startForegroundService() not allowed');
      tray.shown.set(notification.id, notification);
      tray.history.push(notification);
      if (startsService) tray.startService(notification);
    },
    createTriggerNotification: async (notification, trigger) => {
      // Without SCHEDULE_EXACT_ALARM, which the manifest removes, notifee drops an exact alarm in silence.
      if (trigger.alarmManager.type <= 1) tray.alarms.set(notification.id, { notification, trigger });
    },
    cancelNotification: async (id) => cancel([id]),
    cancelAllNotifications: async () => cancel([...tray.shown.keys(), ...tray.alarms.keys()]),
    cancelAllNotificationsWithIds: async (ids) => cancel(ids),
    stopForegroundService: async () => void tray.serviceStops++,
    getInitialNotification: async () => {
      const notification = tray.launchedBy;
      tray.launchedBy = null;
      return notification && { notification };
    },
  };
  return jest.requireActual('@notifee/react-native');
});
