// What shifts, their entries and costs share in judging a time.
import { invalid } from '../problem.js';

/** When a write was made: the moment that its device gives, unless that is after `now`. */
export const timeMade = (device, now) => (device?.madeAt < now ? device.madeAt : now);

/** Whether two times read alike on a screen, which shows no seconds. */
export const isSameMinute = (a, b) => a.slice(0, 16) === b.slice(0, 16);

/** A time, moved up to `bound` if only unseen seconds put it earlier. */
export const notSecondsBefore = (time, bound) => (time < bound && isSameMinute(time, bound) ? bound : time);

/** A time, moved back to `bound` if only unseen seconds put it later. */
export const notSecondsAfter = (time, bound) => (bound && time > bound && isSameMinute(time, bound) ? bound : time);

/** Throws those of a map's messages that are set, each on its field. */
export const refuseAny = (problems) => {
  const found = Object.entries(problems).filter(([, message]) => message);
  if (found.length > 0) throw invalid(Object.fromEntries(found));
};
