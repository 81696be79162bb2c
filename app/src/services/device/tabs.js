// A phone runs one copy of the app, so it has no other tabs to tell. See the browser's twin.
import pLimit from 'p-limit';

const queues = new Map();

/** Runs actions of one name one after another. */
export const exclusively = (name, action) => {
  if (!queues.has(name)) queues.set(name, pLimit(1));
  return queues.get(name)(action);
};

export const tellTabs = () => {};

export const onTabs = () => () => {};
