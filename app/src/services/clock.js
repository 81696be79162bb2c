// The device's clock can be wrong, and can be changed at any moment. Time here is that clock plus an offset learned from the server.
// `performance.now()` cannot be changed but stands still while the device sleeps, so it gives only the least time that has passed.
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import { MINUTE, toIso } from '#rules/time/clock';
import { findZone } from '#rules/time/zones';
import { deviceStorage } from './disk';

dayjs.extend(timezone);

const SLACK = 5000;
const THIS_RUN = Math.random();

let offset = 0;
// The server's time when it was last heard. `tick` is missing if that was before this start of the app.
let heard = null;
let saved = null;

const earliestNow = () => (heard ? heard.time + (heard.tick === undefined ? 0 : performance.now() - heard.tick) : 0);

const save = () => {
  saved = { offset, time: heard.time };
  deviceStorage.set('clock', saved).catch(() => {});
};

export const restoreClock = async () => {
  saved = await deviceStorage.get('clock');
  if (saved && !heard) [offset, heard] = [saved.offset, { time: saved.time }];
};

/** Takes the time from a reply to a request that left at `sentTick`. The server read its clock at some moment in between. */
export const learnTime = (serverTime, sentTick) => {
  const tick = performance.now();
  const believed = Date.now() + offset;
  const fits = believed >= serverTime && believed <= serverTime + (tick - sentTick) && believed - serverTime < MINUTE;
  if (!fits) offset = serverTime - Date.now();
  heard = { time: Date.now() + offset, tick };
  if (!saved || Math.abs(offset - saved.offset) > 1000 || heard.time - saved.time > MINUTE) save();
};

/** The time in milliseconds, corrected to the server's. */
export const now = () => {
  const setBackBy = Math.round(earliestNow() - (Date.now() + offset));
  if (setBackBy > SLACK) {
    offset += setBackBy;
    heard = { time: Date.now() + offset };
    save();
  }
  return Date.now() + offset;
};

/** Whether the clock is known not to have been changed since the server was last heard. */
export const isClockSure = () => heard?.tick !== undefined && Math.abs(now() - earliestNow()) < SLACK;

/** This moment by both clocks, with what `inHindsight` needs to judge it later. */
export const stamp = () => ({
  madeAt: toIso(now()),
  clock: toIso(Date.now()),
  doubt: isClockSure() ? undefined : { notBefore: earliestNow(), run: THIS_RUN, tick: performance.now() },
});

/**
 * When a stamp was really made, in milliseconds, asked once the server has been heard again. A clock set forward looks like sleep
 * until then. It was changed either after the stamp or before it, and the time that is known to have passed tells which.
 */
export const inHindsight = ({ madeAt, clock, doubt }) => {
  const believed = Date.parse(madeAt);
  if (!doubt) return believed;
  const corrected = Date.parse(clock) + offset;
  const notAfter = now() - (doubt.run === THIS_RUN ? performance.now() - doubt.tick : 0);
  const isPossible = (time) => time > doubt.notBefore - SLACK && time < notAfter + SLACK;
  const needsNoSleep = Math.abs(corrected - doubt.notBefore) < SLACK;
  if (isPossible(believed) && !needsNoSleep && doubt.notBefore > 0) return believed;
  return isPossible(corrected) ? corrected : Math.round(Math.min(Math.max(believed, doubt.notBefore), notAfter));
};

export const deviceZone = () => findZone(dayjs.tz.guess() ?? 'UTC') ?? 'UTC';

export const deviceLocale = () => Intl.NumberFormat().resolvedOptions().locale;
