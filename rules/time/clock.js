import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { zoneStateAt } from './zones.js';

dayjs.extend(utc);

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const millis = (time) => new Date(time).getTime();

/** A time as ISO 8601 in UTC. */
export const toIso = (time) => new Date(time).toISOString();

/** What the clocks of a zone showed at a time, in a dayjs pattern. */
export const formatInZone = (time, zone, pattern) => dayjs.utc(millis(time) + zoneStateAt(zone, millis(time)).offset * MINUTE).format(pattern);

/** A zone's label at a time, such as "JST". */
export const zoneLabel = (time, zone) => zoneStateAt(zone, millis(time)).label;

/** "10:00 JST". */
export const formatTime = (time, zone) => `${formatInZone(time, zone, 'HH:mm')} ${zoneLabel(time, zone)}`;

/** "6 Jan 2027, 10:00 JST". */
export const formatDateTime = (time, zone) => `${formatInZone(time, zone, 'D MMM YYYY')}, ${formatTime(time, zone)}`;

/** A YYYY-MM-DD date as "6 Jan 2027", the same day in every zone. */
export const formatDate = (date) => dayjs.utc(date).format('D MMM YYYY');

/** The YYYY-MM-DD date in a zone at a time. */
export const dateInZone = (time, zone) => formatInZone(time, zone, 'YYYY-MM-DD');

/** The YYYY-MM-DD date some days after another. */
export const addDays = (date, days) => dayjs.utc(date).add(days, 'day').format('YYYY-MM-DD');

/**
 * The times, as ISO 8601, at which a zone's clocks showed a date and an HH:mm[:ss]:
 * none if the clocks skipped it, and two, the earlier first, if they repeated it.
 */
export const timesShowing = (date, clock, zone) => {
  const wall = Date.parse(`${date}T${clock}Z`);
  const offsets = new Set([wall - DAY, wall + DAY].map((time) => zoneStateAt(zone, time).offset));
  return [...offsets]
    .filter((offset) => zoneStateAt(zone, wall - offset * MINUTE).offset === offset)
    .map((offset) => toIso(wall - offset * MINUTE))
    .sort();
};

/** When a YYYY-MM-DD date begins in a zone. Where the clocks skip midnight, that is the moment they jump. */
export const startOfDay = (date, zone) => {
  const wall = Date.parse(`${date}T00:00Z`);
  return timesShowing(date, '00:00', zone)[0] ?? toIso(wall - zoneStateAt(zone, wall - DAY).offset * MINUTE);
};

/** Whole minutes that passed between two times, whatever the clocks did meanwhile. */
export const minutesBetween = (start, end) => Math.round((millis(end) - millis(start)) / MINUTE);

/** Minutes as "45 min", "9 h" or "1 h 30 min". */
export const formatDuration = (minutes) => {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`].filter(Boolean).join(' ');
};

/** How long ago a time was, in its largest unit: "just now", "5 min ago", "3 h ago", "12 d ago". */
export const formatAge = (time, now) => {
  const age = millis(now) - millis(time);
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  return age < DAY ? `${Math.floor(age / HOUR)} h ago` : `${Math.floor(age / DAY)} d ago`;
};
