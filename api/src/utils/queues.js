import pLimit from 'p-limit';

/** Returns `(key, action)`, which runs at most `atOnce` actions for each key, in the order they came. */
export const createQueues = (atOnce) => {
  const queues = new Map();
  return async (key, action) => {
    const queue = queues.get(key) ?? { run: pLimit(atOnce), length: 0 };
    queues.set(key, queue);
    queue.length += 1;
    try {
      return await queue.run(action);
    } finally {
      queue.length -= 1;
      if (queue.length === 0) queues.delete(key);
    }
  };
};
