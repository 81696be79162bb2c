import { z } from 'zod';
import { date, id, numberInQuery, oneOf, paging, text, time } from '../input.js';

const page = {
  ...paging,
  cursor: numberInQuery.optional(),
  words: oneOf(['true', 'false']).optional().describe('true adds `words` to each event: its sentences, its zone and its case'),
};

const bound = (clock) =>
  z.union([time, date.transform((day) => `${day}T${clock}Z`)], 'Give a time with its zone, or a date as YYYY-MM-DD.').optional();

export const historyQuery = z.object(page);

/** Both ends count. A bare date is that whole day in UTC. */
export const trailQuery = z
  .object({ ...page, entity: text(40).toLowerCase().optional(), actorId: id.optional(), from: bound('00:00:00.000'), to: bound('23:59:59.999') })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'The end is before the start.' });
