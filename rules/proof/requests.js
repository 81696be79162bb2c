import { z } from 'zod';
import { id, reason } from '../input.js';

const count = z.coerce.number('Give a number.').int('Give a whole number.').min(0, 'Give 0 or more.');

/** The two tree sizes of a consistency proof. */
export const consistencyQuery = z
  .object({ from: count, to: count })
  .refine(({ from, to }) => from <= to, { path: ['from'], error: '"from" must not be larger than "to".' });

/** An entry's `seq` and the tree size of its inclusion proof. */
export const inclusionQuery = z
  .object({ seq: count, size: count })
  .refine(({ seq, size }) => seq < size, { path: ['seq'], error: '"seq" must be smaller than "size".' });

/** The tree size under which the record's breaks are proved. */
export const breaksQuery = z.object({ size: count });

/** Where a download of the log starts. */
export const entriesQuery = z.object({ from: count.default(0) });

/** A director's acknowledgement that the record no longer follows from `checkpoint`, the last one that their phone accepted. */
export const acknowledgementInput = z.object({
  id: id.optional(),
  reason,
  checkpoint: z.string('Give the checkpoint as text.').max(2000, 'This is too long for a checkpoint.'),
});
