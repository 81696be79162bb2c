// Import this first, to have notifee and the app take the phone for an Android one. It lists the tasks that Android may start.
import { AppRegistry, Platform } from 'react-native';

Platform.OS = 'android';

const tasks = new Map();
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provide) => tasks.set(name, provide));

export const runHeadlessTask = (name, data) => tasks.get(name)()(data);

const tray = global.mockTray;

// Notifee's service runs one task, and is over when that ends.
tray.startService = (notification) => {
  tray.service = runHeadlessTask('app.notifee.foreground-service-headless-task', { notification }).then(() => (tray.service = null));
};

/** Rings the alarm as notifee's receiver does: it shows the notification by itself, and only then starts JavaScript, in `wake`. */
export const ringAlarm = () => {
  const { notification } = tray.alarms.get('connection');
  tray.alarms.delete(notification.id);
  tray.shown.set(notification.id, notification);
  return { wake: () => runHeadlessTask('app.notifee.notification-event', { type: 3, detail: { notification } }) };
};
