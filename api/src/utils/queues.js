import pLimit from 'p-limit';

/** Returns `(key, action)`, which runs at most `atOnce` actions for each key, in the order they came. */
export const createQueues = (atOnce) => {
  const queues = new Map();
  return (key, action) => {
    const queue = queues.get(key) ?? pLimit(atOnce);
    queues.set(key, queue);
    // Strangers choose some of the keys, so an idle queue is not kept.
    return queue(action).finally(() => {
      if (queues.get(key) === queue && queue.activeCount + queue.pendingCount === 0) queues.delete(key);
    });
  };
};

/** Runs at most `atOnce` tasks in all. A member's tasks join the line one at a time, so that a hundred of them delay a colleague by one. */
export const createTurns = (atOnce) => {
  const shared = pLimit(atOnce);
  const byMember = createQueues(1);
  return (memberId, task) => byMember(memberId, () => shared(task));
};
