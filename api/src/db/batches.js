import pLimit from 'p-limit';
import pg from 'pg';
import { currentTransaction } from './sequelize.js';

const MOST = 64;

/**
 * Makes a function of one item from `run(items)`, which sends one statement and returns a result for each item. Items that arrive in
 * the same turn of the event loop share a run, and so do those that arrive during a run. No item is answered by a
 * run that began before it, or refused because of another item.
 */
export const inBatches = (run) => {
  const waiting = [];
  const oneAtATime = pLimit(1);

  const answer = async (batch) => {
    try {
      const results = await run(batch.map(({ item }) => item));
      batch.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      // A statement is all or nothing, so when the database refuses it each item goes again alone.
      if (batch.length > 1 && error instanceof pg.DatabaseError) await Promise.all(batch.map((one) => answer([one])));
      else for (const { reject } of batch) reject(error);
    }
  };

  const answerWaiting = () => waiting.length > 0 && answer(waiting.splice(0, MOST));

  return (item) =>
    new Promise((resolve, reject) => {
      // A transaction has its own connection, and sees what others cannot.
      if (currentTransaction()) return answer([{ item, resolve, reject }]);
      waiting.push({ item, resolve, reject });
      setImmediate(oneAtATime, answerWaiting);
    });
};
