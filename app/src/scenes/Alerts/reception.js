import { allowNotifications, openBatterySettings } from '../../recoil/alerts';

const ALLOW = { label: 'Allow notifications', onPress: allowNotifications };

const verdictOf = ({ state, permission, background }) => {
  if (state === 'connecting' || !permission) return { tone: 'info', title: 'Connecting…' };
  if (state === 'offline') {
    const message = 'The server cannot be reached. Alerts that you miss show as soon as it can.';
    return { tone: 'danger', icon: 'bell-off-outline', title: 'This device cannot receive alerts now', message };
  }
  const inBrowser = background === 'tab';
  if (permission === 'granted') {
    const message =
      background === 'kept' ? 'It stays connected while the app is closed.' : `They show while ${inBrowser ? 'this tab' : 'the app'} is open.`;
    return { tone: 'primary', icon: 'bell-ring-outline', title: 'This device can receive alerts now', message };
  }
  const quiet = { tone: 'warning', icon: 'bell-off-outline', title: 'Alerts show only inside the app' };
  if (permission === 'unsupported') return { ...quiet, message: 'This browser cannot show notifications. Use the phone app to be sure of them.' };
  if (permission === 'blocked' && inBrowser)
    return { ...quiet, message: "Notifications are blocked. Allow them in the browser's settings for this site." };
  return { ...quiet, message: 'Notifications are not allowed on this device.', action: ALLOW };
};

const cautionOf = ({ background, batteryLimited, byEmail }) => {
  if (background === 'stopped')
    return { title: 'Alerts stop when the app is closed', message: 'Android is not keeping it connected. Close the app and open it again.' };
  if (background === 'never') {
    const instead = byEmail ? 'Turn on notifications for your e-mail.' : 'Ask whoever runs your server to set up e-mail, which reaches you anyway.';
    return {
      title: 'This device cannot be woken',
      message: `iOS wakes a closed app only through a push vendor, and this server uses none. ${instead}`,
    };
  }
  if (!batteryLimited) return null;
  const action = { label: 'Open battery settings', onPress: openBatterySettings };
  return {
    title: 'Battery saving may stop alerts',
    message: 'Let SIMS use the battery without limits, so that it can start listening again by itself.',
    action,
  };
};

/** What to tell a member about this device, as the props of Notices. Only a director is expected to be reachable at all hours. */
export const noticesAbout = (reception, role) => {
  const caution = role === 'director' && cautionOf(reception);
  return [verdictOf(reception), ...(caution ? [{ tone: 'warning', ...caution }] : [])];
};
