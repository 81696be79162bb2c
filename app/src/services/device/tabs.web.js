// All tabs of a browser share one sign-in and one store of unsent work.
const channel = new BroadcastChannel('sims');

/** Runs actions of one name one after another, across all tabs. A tab that closes lets go. */
export const exclusively = (name, action) => navigator.locks.request(name, () => action());

export const tellTabs = (topic, detail) => channel.postMessage({ topic, detail });

export const onTabs = (topic, listener) => {
  const listen = ({ data }) => data.topic === topic && listener(data.detail);
  channel.addEventListener('message', listen);
  return () => channel.removeEventListener('message', listen);
};
