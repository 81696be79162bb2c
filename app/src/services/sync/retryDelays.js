// How many milliseconds each kind of unsent work waits, after some failures in a row, before it is tried again.
import { MINUTE } from '#rules/time/clock';

const doubling = (failures, { first, longest }) => Math.min(first * 2 ** (failures - 1), longest);

/** Shortened at random, so that phones do not all return at once after an outage. */
export const writeRetryDelay = (failures) => doubling(failures, { first: 1000, longest: 30_000 }) * (0.75 + Math.random() / 4);

export const uploadRetryDelay = (failures) => doubling(failures, { first: 2000, longest: 5 * MINUTE });

export const DRAFT_RETRY_DELAY = 30_000;
