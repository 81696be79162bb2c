export const EVENTS_A_SECOND = 100;

/**
 * A source's rate limit. `wait(now)` gives the seconds to wait, or 0 if a delivery may come in. `spend(count)` counts its events.
 * A list longer than the limit is accepted whole and lengthens the next wait, since its sender could never make it fit.
 */
export const createAllowance = () => {
  let [start, spent] = [-Infinity, 0];
  const wait = (now) => {
    const end = start + Math.max(1, spent / EVENTS_A_SECOND) * 1000;
    if (now >= end) [start, spent] = [now, 0];
    return spent < EVENTS_A_SECOND ? 0 : Math.ceil((end - now) / 1000);
  };
  return { wait, spend: (count) => (spent += count) };
};
