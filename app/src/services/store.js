/** A value that lives outside React. `set` takes the next value, or a function of the present one. */
export const createStore = (initial) => {
  let value = initial;
  const changes = createSignal();
  return {
    get: () => value,
    set: (next) => {
      const before = value;
      value = typeof next === 'function' ? next(value) : next;
      if (value !== before) changes.emit(value);
    },
    subscribe: changes.subscribe,
  };
};

/** Something that happens. `subscribe` returns the way to stop listening. */
export const createSignal = () => {
  const listeners = new Set();
  return {
    emit: (...details) => [...listeners].forEach((listener) => listener(...details)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
};
