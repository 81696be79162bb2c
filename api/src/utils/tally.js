import { LRUCache } from 'lru-cache';

const MAX_KEYS = 100_000;

/**
 * Counts up to `most` for each key, in a window that opens with the key's first count. lru-cache times it by the monotonic clock;
 * the rate-limiting libraries read the date, so setting the clock would stretch or end their windows.
 */
export const createTally = (most, windowMs) => {
  const windows = new LRUCache({ maxSize: MAX_KEYS, sizeCalculation: () => 1, ttl: windowMs });
  return {
    /** The milliseconds until this key may count again, or 0. */
    waitOf: (key) => (windows.peek(key)?.count >= most ? windows.getRemainingTTL(key) : 0),

    /** Counts one, and returns a function that takes it back. */
    count(key) {
      const window = windows.get(key) ?? { count: 0 };
      if (window.count === 0) windows.set(key, window);
      window.count += 1;
      return () => (window.count -= 1);
    },
  };
};
