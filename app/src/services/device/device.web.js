import { version } from '../../../package.json';
import { newId } from './ids';

/** A browser talks to the server that handed out the app. */
export const FIXED_SERVER = window.location.origin;

export const deviceDetails = () => {
  localStorage.deviceId ??= newId();
  return { id: localStorage.deviceId, model: 'Browser', system: navigator.userAgent.slice(0, 200), app: version };
};

/** Tells whether the device has any network, now and whenever that changes. */
export const onNetwork = (listener) => {
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
};
