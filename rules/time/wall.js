// A time that a person types is a date and a minute on some site's clocks. One that names no moment there is kept without a zone.
import { check, time } from '../input.js';
import { dateInZone, formatInZone, MINUTE, timesShowing } from './clock.js';
import { isDate } from './dates.js';

/** What a field shows for a value: its `date` and `clock` in a zone, and the `moment` that it names, if any. */
export const wallOf = (value, zone) => {
  const moment = check(time, value).data;
  const [date = '', clock = ''] = moment ? [dateInZone(moment, zone), formatInZone(moment, zone, 'HH:mm')] : (value?.split('T') ?? []);
  return { moment, date, clock };
};

/** Whether a date and a clock are both complete. */
export const isWhole = (date, clock) => isDate(date) && date >= '1970' && /^\d\d:\d\d$/.test(clock);

/** The moments at which a zone's clocks showed what was typed: none, one or two. */
export const timesAt = (date, clock, zone) => (isWhole(date, clock) ? timesShowing(date, clock, zone) : []);

/** The value for a typed date and clock. In an hour that the clocks repeat, it is the first pass unless `isSecond`. */
export const fromWall = (date, clock, zone, isSecond = false) => {
  if (!date && !clock) return undefined;
  return timesAt(date, clock, zone).at(isSecond ? -1 : 0) ?? `${date}T${clock}`;
};

/**
 * A field's value after its site moves to another zone. A typed time keeps what it shows. One that was read off a clock, as "Now" is,
 * has seconds, and stays the same moment.
 */
export const inOtherZone = (value, from, to) => {
  const { moment, date, clock } = wallOf(value, from);
  const isExact = moment && Date.parse(moment) % MINUTE !== 0;
  const showsTheSame = moment && wallOf(value, to).date === date && wallOf(value, to).clock === clock;
  return isExact || showsTheSame ? value : fromWall(date, clock, to);
};

/** Whether a time is a stored one typed again, which loses only the seconds that no screen shows. */
export const isRetyped = (stored, typed) => Date.parse(typed) === Math.floor(Date.parse(stored) / MINUTE) * MINUTE;
