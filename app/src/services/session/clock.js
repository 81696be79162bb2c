// The device's clock can be wrong, and can be changed at any moment. Time here is that clock plus an offset learned from the server.
// `performance.now()` cannot be changed but stands still while the device sleeps, so it gives only the least time that has passed.
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import { MINUTE, toIso } from '#rules/time/clock';
import { findZone } from '#rules/time/zones';
import { deviceStorage } from '../device/disk';

dayjs.extend(timezone);

const SLACK = 5000;
const THIS_RUN = Math.random();

let offset = 0;
// A `time` that has certainly come, and the `tick` at which it had. `isExact` if the server said so during this run of the app, and
// `isSetBack` if the clock has since been seen to jump back.
let known = null;
let saved = null;

const earliestNow = () => (known ? known.time + performance.now() - known.tick : 0);

const save = () => {
  saved = { offset, time: known.time, isSetBack: known.isSetBack };
  deviceStorage.set('clock', saved).catch(() => {});
};

export const restoreClock = async () => {
  const found = await deviceStorage.get('clock');
  if (found && !known) [saved, offset, known] = [found, found.offset, { ...found, tick: performance.now() }];
};

/** Call as a request leaves, and give the result the server's time from its reply. The server read its clock in between. */
export const timeExchange = () => {
  const [sentClock, sentTick] = [Date.now(), performance.now()];
  return (serverTime) => {
    const tick = performance.now();
    const trip = Math.max(tick - sentTick, Date.now() - sentClock);
    // The app was frozen with the reply unread, so its time is stale.
    if (trip > MINUTE) return;
    const ahead = Date.now() + offset - serverTime;
    if (ahead < 0 || ahead > trip) offset = serverTime - Date.now();
    known = { time: Date.now() + offset, tick, isExact: true };
    if (!saved || saved.isSetBack || Math.abs(offset - saved.offset) > 1000 || known.time - saved.time > MINUTE) save();
  };
};

/** The time in milliseconds, corrected to the server's. */
export const now = () => {
  const setBackBy = Math.round(earliestNow() - (Date.now() + offset));
  if (setBackBy > SLACK) {
    offset += setBackBy;
    known = { time: Date.now() + offset, tick: performance.now(), isSetBack: true };
    save();
  }
  return Date.now() + offset;
};

/** Whether the clock is known not to have been changed since the server was last heard. */
export const isClockSure = () => now() - earliestNow() < SLACK && Boolean(known?.isExact);

/** This moment by both clocks, with what `inHindsight` needs to judge it later. */
export const stamp = () => ({
  madeAt: toIso(now()),
  clock: toIso(Date.now()),
  doubt: isClockSure() ? undefined : { notBefore: earliestNow(), isSetBack: known?.isSetBack, run: THIS_RUN, tick: performance.now() },
});

/**
 * When a doubtful stamp was really made, in milliseconds, asked once the server has been heard again. A clock set forward looks like
 * sleep until then. It was changed either after the stamp or before it, and the time that is known to have passed tells which.
 */
export const inHindsight = ({ madeAt, clock, doubt }) => {
  const believed = Date.parse(madeAt);
  const corrected = Date.parse(clock) + offset;
  const notAfter = now() - (doubt.run === THIS_RUN ? performance.now() - doubt.tick : 0);
  const changedBefore = doubt.isSetBack || Math.abs(corrected - doubt.notBefore) < SLACK;
  const candidates = changedBefore ? [corrected, believed] : [believed, corrected];
  const possible = candidates.find((time) => time > doubt.notBefore - SLACK && time < notAfter + SLACK);
  return possible ?? Math.round(Math.min(Math.max(believed, doubt.notBefore), notAfter));
};

export const deviceZone = () => findZone(dayjs.tz.guess() ?? 'UTC') ?? 'UTC';

export const deviceLocale = () => Intl.NumberFormat().resolvedOptions().locale;
