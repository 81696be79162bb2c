// A phone runs one copy of the app, so it has no other tabs to tell. See the browser's twin.
const queues = new Map();

/** Runs actions of one name one after another. */
export const exclusively = (name, action) => {
  const result = (queues.get(name) ?? Promise.resolve()).then(action);
  queues.set(
    name,
    result.catch(() => {})
  );
  return result;
};

export const tellTabs = () => {};

export const onTabs = () => () => {};
