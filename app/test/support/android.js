// Import this first, to have notifee and the app take the phone for an Android one. It lists the tasks that Android may start.
import { AppRegistry, Platform } from 'react-native';

Platform.OS = 'android';

const tasks = new Map();
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provide) => tasks.set(name, provide));

export const runHeadlessTask = (name, data) => tasks.get(name)()(data);
