import pLimit from 'p-limit';

/** Runs at most `concurrency` tasks at once. A member's tasks join the line one at a time, so that a hundred of them delay a colleague by one. */
export const createTurns = (concurrency) => {
  const shared = pLimit(concurrency);
  const byMember = new Map();
  return (memberId, task) => {
    if (!byMember.has(memberId)) byMember.set(memberId, pLimit(1));
    return byMember.get(memberId)(shared, task);
  };
};
