import { check, date } from '../input.js';
import { DAY, MINUTE, timesShowing, toIso } from '../time/clock.js';
import { zoneStateAt } from '../time/zones.js';

const COUNT = /^\d+(\.\d+)?(E\+?\d+)?$/;
const DATE = /(\d{4})[-/]?(\d\d)[-/]?(\d\d)/;
const CLOCK = /([01]\d|2[0-4])(?::?([0-5]\d)(?::?([0-5]\d|60))?)?(?:[.,](\d+))?/;
const OFFSET = /(Z|UTC|GMT)? ?(?:([+\u2212-])([01]?\d)(?::?([0-5]\d)(?::00)?)?)?/;
const ISO = new RegExp(`^${DATE.source}(?:[T ]${CLOCK.source} ?${OFFSET.source}(?:\\[[\\w/+-]+\\])?)?$`);

const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const MAIL_DATE = /^(?:[A-Z]{3}, )?(\d\d?)[ -]([A-Z]{3})[ -](\d{4})/;
const twoDigits = (number) => String(number).padStart(2, '0');

// "Fri, 1 Jan 2027", as mail and HTTP spell a date.
const withIsoDate = (spelled) =>
  spelled.replace(MAIL_DATE, (_, day, month, year) => `${year}-${twoDigits(MONTHS.indexOf(month) + 1)}-${twoDigits(day)}`);

const [EARLIEST, LATEST] = [Date.UTC(2000, 0), Date.UTC(2200, 0)];
const isPlausible = (time) => time >= EARLIEST && time < LATEST;

// A count since 1970 may be in seconds, milliseconds, microseconds or nanoseconds. At most one of them gives a plausible time.
const readCount = (count) => [count * 1000, count, count / 1e3, count / 1e6].map(Math.round).find(isPlausible);

// A fraction belongs to the last unit given, so 09:30.5 is half a minute past 09:30.
const sinceMidnight = (hours = 0, minutes, seconds, fraction = '0') => {
  const unit = seconds ? 1000 : minutes ? MINUTE : 60 * MINUTE;
  const whole = (Number(hours) * 60 + Number(minutes ?? 0)) * MINUTE + Number(seconds ?? 0) * 1000;
  return whole + Math.floor((Number(fraction.padEnd(9, '0').slice(0, 9)) * unit) / 1e9);
};

const readWallTime = (wall, zone, now) => {
  if (!zone) return { time: wall, note: 'The sender gave no time zone and no known site, so its time was read as UTC.' };
  const [day, clock] = toIso(wall).slice(0, -1).split('T');
  const times = timesShowing(day, clock, zone).map(Date.parse);
  if (times.length === 1) return { time: times[0] };
  if (times.length === 0) {
    const time = wall - zoneStateAt(zone, wall - DAY).offset * MINUTE;
    return { time, note: 'The clocks skipped the time that the sender gave, so it was read as if they had not yet gone forward.' };
  }
  const time = Math.abs(times[0] - now) <= Math.abs(times[1] - now) ? times[0] : times[1];
  return { time, note: 'The clocks showed this time twice that night. The one nearer to its arrival was taken.' };
};

const readIso = (spelled, zone, now) => {
  const [, year, month, day, hours, minutes, seconds, fraction, utc, sign, east, eastMinutes = 0] = spelled.match(ISO) ?? [];
  const given = check(date, `${year}-${month}-${day}`).data;
  const elapsed = sinceMidnight(hours, minutes, seconds, fraction);
  if (!given || year < 1970 || year > 9998 || elapsed > DAY) return null;
  const wall = Date.parse(given) + elapsed;
  const offset = (Number(east) * 60 + Number(eastMinutes)) * MINUTE;
  if (sign) return { time: sign === '+' ? wall - offset : wall + offset };
  if (utc) return { time: wall };
  const read = readWallTime(wall, zone, now);
  return hours ? read : { ...read, note: 'The sender gave a date with no time of day.' };
};

/**
 * A sender's time as `{ occurredAt, timeNote }`, or null if it cannot be read. It takes ISO 8601, mail dates and counts since 1970; a time with
 * no offset is read in `zone`. Whatever had to be assumed is said in the note.
 */
export const readEventTime = (sent, zone, now) => {
  if (sent === '') return { occurredAt: now, timeNote: 'No time was found in the event, so this is when it arrived.' };
  const spelled = sent.trim().toUpperCase();
  const counted = COUNT.test(spelled) && readCount(Number(spelled));
  const read = counted ? { time: counted } : readIso(withIsoDate(spelled), zone, Date.parse(now));
  return read && { occurredAt: toIso(read.time), timeNote: read.note ?? null };
};

/** A sender's time in one spelling, which depends on neither a site's zone nor when it arrived. Null if it gave none. */
export const stampOf = (sent) => {
  const read = sent === '' ? null : readEventTime(sent);
  return read && (read.timeNote ? read.occurredAt.replace('Z', '') : read.occurredAt);
};
