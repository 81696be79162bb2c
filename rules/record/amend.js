// Correcting and voiding a shift, one of its entries or a cost.
import { z } from 'zod';
import { id, reason } from '../input.js';
import { Problem } from '../problem.js';

/** The columns of a row that was never voided. */
export const NOT_VOIDED = { voidedAt: null, voidedBy: null, voidReason: null };

/** The columns of a row that was never corrected. */
export const NOT_CORRECTED = { correctedBy: null, correctionReason: null };

/** The rows that count: those that are not voided. */
export const standing = (rows) => rows.filter(({ voidedAt }) => !voidedAt);

/** Throws if a row is voided, and so can change no more. */
export const assertStanding = (row) => {
  if (row.voidedAt) throw new Problem('conflict', 'This was voided already.', { current: row });
};

/** The columns that void a row. */
export const decideVoid = (row, actor, request, now) => {
  assertStanding(row);
  return { voidedAt: now, voidedBy: actor.id, voidReason: request.reason };
};

/** A correction of some of a shape's fields. `was` holds what its author saw in them. */
export const correctionOf = (shape) => {
  const fields = z.strictObject(shape).partial();
  const changes = fields.refine((given) => Object.keys(given).length > 0, 'Change something first.');
  return z.object({ id: id.optional(), changes, was: fields.optional(), reason });
};

/** Throws if a correction would undo a change that its author has not seen. */
export const assertUnchangedSince = (row, { changes, was = {} }) => {
  const isOvertaken = Object.keys(changes).some((key) => key in was && row[key] !== was[key] && row[key] !== changes[key]);
  if (isOvertaken) throw new Problem('conflict', 'Someone else changed this first. Look at it again before you correct it.', { current: row });
};

/** The columns that a correction sets so that a row holds some values: none if it holds them already. */
export const correctedTo = (row, values, actor, why) => {
  const changed = Object.entries(values).filter(([key, value]) => value !== row[key]);
  return changed.length > 0 ? { ...Object.fromEntries(changed), correctedBy: actor.id, correctionReason: why } : {};
};
