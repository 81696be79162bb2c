import { logError } from '../errors.js';

/** Runs an action again and again, resting between runs. Returns a function that stops it and waits for the run under way. */
export const repeat = (name, restMs, action) => {
  let timer;
  let running;
  const run = async () => {
    try {
      await action();
    } catch (error) {
      logError(name, error);
    }
    if (timer) timer.refresh();
  };
  timer = setTimeout(() => (running = run()), restMs);
  return async () => {
    clearTimeout(timer);
    timer = null;
    await running;
  };
};
