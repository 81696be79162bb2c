// What shifts, their entries and costs share in judging a time.
import { invalid } from '../problem.js';

/** When a write was made: the moment that its device gives, unless that is after `now`. */
export const timeMade = (device, now) => (device?.madeAt < now ? device.madeAt : now);

/** Whether two times read alike on a screen, which shows no seconds. */
export const isSameMinute = (a, b) => a.slice(0, 16) === b.slice(0, 16);

/** A time, or `bound` if the time is earlier by seconds alone, which no screen shows. */
export const notSecondsBefore = (time, bound) => (time < bound && isSameMinute(time, bound) ? bound : time);

/** A time, or `bound` if the time is later by seconds alone. */
export const notSecondsAfter = (time, bound) => (bound && time > bound && isSameMinute(time, bound) ? bound : time);

/** Throws a 422 if any field in a map has a message. */
export const refuseAny = (problems) => {
  const found = Object.entries(problems).filter(([, message]) => message);
  if (found.length > 0) throw invalid(Object.fromEntries(found));
};
