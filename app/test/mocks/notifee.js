// Notifee's own JavaScript runs, so its validators judge every call. Only the native module beneath it is replaced.
global.mockTray ??= { shown: new Map(), history: [], authorizationStatus: 1, launchedBy: null, serviceStops: 0 };

jest.mock('@notifee/react-native', () => {
  const { NativeModules } = require('react-native');
  const tray = global.mockTray;
  const settings = async () => ({ authorizationStatus: tray.authorizationStatus });
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    addListener: () => {},
    removeListeners: () => {},
    createChannels: async () => {},
    getNotificationSettings: settings,
    requestPermission: settings,
    isChannelBlocked: async () => false,
    isBatteryOptimizationEnabled: async () => false,
    displayNotification: async (notification) => {
      tray.shown.set(notification.id, notification);
      tray.history.push(notification);
    },
    cancelNotification: async (id) => tray.shown.delete(id),
    cancelAllNotifications: async () => tray.shown.clear(),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => tray.shown.delete(id)),
    stopForegroundService: async () => void tray.serviceStops++,
    getInitialNotification: async () => {
      const notification = tray.launchedBy;
      tray.launchedBy = null;
      return notification && { notification };
    },
  };
  return jest.requireActual('@notifee/react-native');
});
