import { z } from 'zod';
import { date, id, numberInQuery, oneOf, paging, text, time } from '../input.js';
import { addDays, startOfDay, toIso } from '../time/clock.js';

const page = {
  ...paging,
  cursor: numberInQuery.optional(),
  words: oneOf(['true', 'false']).optional().describe('true adds `words` to each event: its sentences, its zone and its case'),
};

const bound = (clock) =>
  z.union([time, date.transform((day) => `${day}T${clock}Z`)], 'Give a time with its zone, or a date as YYYY-MM-DD.').optional();

const inOrder = [({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'The end is before the start.' }];

export const historyQuery = z.object(page);

/** Both ends count. A bare date is that whole day in UTC. */
export const trailQuery = z
  .object({ ...page, entity: text(40).toLowerCase().optional(), actorId: id.optional(), from: bound('00:00:00.000'), to: bound('23:59:59.999') })
  .refine(...inOrder);

const plausibleDate = date.refine((given) => given >= '1971' && given < '9999', 'Check the year.');
const day = z.preprocess((typed) => typed || undefined, plausibleDate.optional());

/** The days that the trail is filtered by. Either end may be open. */
export const periodInput = z.object({ from: day, to: day }).refine(...inOrder);

/** The first and last moments of a period of days in a zone, as the trail's `from` and `to`. */
export const timesOfPeriod = ({ from, to }, zone) => ({
  from: from && startOfDay(from, zone),
  to: to && toIso(Date.parse(startOfDay(addDays(to, 1), zone)) - 1),
});
