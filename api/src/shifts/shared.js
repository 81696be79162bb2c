// What the routes of shifts and of their entries share.
import { z } from 'zod';
import { id, paging, time } from '#rules/input';
import { Page } from '../middleware/router.js';
import { updated } from '../record/changes.js';

/** The paging of a list that is ordered by start. */
export const pagingByStart = {
  ...paging,
  cursor: z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([time, id], 'This is not a cursor.'))
    .optional(),
};

export const pageByStart = (found, limit) => new Page(found, limit, (stored) => `${stored.start}_${stored.id}`);

/** The change that sets a decision's columns, with the reason that they give. A decision that corrects is recorded as a correction. */
export const decided = (entity, stored, columns, action) =>
  updated(entity, stored, columns, {
    action: columns.correctionReason ? 'correct' : action,
    reason: columns.correctionReason ?? columns.voidReason ?? columns.endReason,
  });
