import { formatDateTime, formatDuration, MINUTE, minutesBetween } from '../time/clock.js';

// Less than this is the network's delay, or an ordinary clock's drift.
const NOTICEABLE = 2 * MINUTE;

const differ = (a, b) => Math.abs(Date.parse(a) - Date.parse(b)) >= NOTICEABLE;

// The first match wins. Order matters, since Edge's user agent also names Chrome and Safari, and Android's also names Linux.
const BROWSERS = { Edg: 'Edge', OPR: 'Opera', Firefox: 'Firefox', FxiOS: 'Firefox', CriOS: 'Chrome', Chrome: 'Chrome', Safari: 'Safari' };
const SYSTEMS = { iPhone: 'iPhone', iPad: 'iPad', Android: 'Android', Windows: 'Windows', CrOS: 'ChromeOS', 'Mac OS': 'macOS', Linux: 'Linux' };

const nameIn = (agent, names) => names[Object.keys(names).find((mark) => agent.includes(mark))];

// The record keeps a browser's whole user agent.
const systemOf = (system) =>
  system?.startsWith('Mozilla/') ? [nameIn(system, BROWSERS), nameIn(system, SYSTEMS)].filter(Boolean).join(' on ') : system;

/** "Pixel 8, Android 15, app 1.0", or null for a write that named no device. */
export const describeDevice = (device) =>
  [device?.model, systemOf(device?.system), device?.app && `app ${device.app}`].filter(Boolean).join(', ') || null;

/** A sentence for each way in which the device's time differs from the server's: a write that waited, and a clock that was wrong. */
export const describeClocks = (at, device, zone) => {
  const { clock, madeAt } = device ?? {};
  const error = clock && madeAt && minutesBetween(madeAt, clock);
  const amount = error ? `, ${formatDuration(Math.abs(error))} ${error > 0 ? 'fast' : 'slow'}` : '';
  return [
    madeAt && differ(madeAt, at) && `Made on the device on ${formatDateTime(madeAt, zone)}`,
    clock && differ(clock, madeAt ?? at) && `The device's clock read ${formatDateTime(clock, zone)}${amount}`,
  ].filter(Boolean);
};
