// Browsers on phones show notifications only through a service worker, so there the app's own banner has to do.
const SUPPORTED = 'Notification' in window && !/Android/.test(navigator.userAgent);
const PERMISSIONS = { granted: 'granted', default: 'unasked', denied: 'blocked' };

const open = new Map();
let tapped;

const readPermission = () => (SUPPORTED ? PERMISSIONS[Notification.permission] : 'unsupported');

export const readReadiness = async () => ({ permission: readPermission(), background: 'tab' });

// A browser asks for permission only after a press.
export const prepare = async () => {};

export const askPermission = () => Notification.requestPermission();

// A browser is never `batteryLimited`.
export const openBatterySettings = null;

export const withdraw = (id) => open.get(id)?.close();

export const withdrawAll = () => open.forEach((notification) => notification.close());

export const show = async ({ id, title, body, data }) => {
  if (readPermission() !== 'granted') return false;
  const notification = new Notification(title, { body, tag: id, icon: '/app/icon.svg', requireInteraction: true });
  open.set(id, notification);
  notification.onclose = () => open.delete(id);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapped({ ...data });
  };
  return true;
};

export const stayConnected = async () => {};

export const putOffAlarm = async () => {};

export const listen = ({ onTap, onChange }) => {
  tapped = onTap;
  // The permission is changed in the browser's own menus.
  window.addEventListener('focus', onChange);
};

export const launchingTap = async () => null;
