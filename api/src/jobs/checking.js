// Checks the whole record at every start and then again and again, so that a rewritten past is not served in silence.
import { DAY, MINUTE } from '#rules/time/clock';
import { checkAtPace, stopChecks } from '../record/watch.js';
import { repeat } from '../utils/repeat.js';

// A round takes at most a twentieth of the process's time, and is followed by a rest of four times its own length.
const REST_WITHIN = 19;
const REST_BETWEEN = 4;

export const start = () => {
  let dueAt = 0;
  const stop = repeat('checking', 1000, async () => {
    const startedAt = performance.now();
    if (startedAt < dueAt) return;
    try {
      await checkAtPace(REST_WITHIN);
    } finally {
      dueAt = performance.now() + Math.min(DAY, Math.max(MINUTE, (performance.now() - startedAt) * REST_BETWEEN));
    }
  });
  return () => Promise.all([stopChecks(), stop()]);
};
