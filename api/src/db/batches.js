// A round trip costs this process more than the few rows in it, so requests that want the same statement at once share one.
import pg from 'pg';
import { raw, rows, sql } from './query.js';
import { currentTransaction } from './sequelize.js';

const MOST = 64;

/**
 * Makes a function of one item from `run(items)`, which sends one statement and returns a result for each item. Items that arrive in
 * the same turn of the event loop share a run, and with `oneAtATime` so do those that arrive during a run. No item is answered by a
 * run that began before it, or refused because of another item.
 */
export const inBatches = (run, { oneAtATime = false } = {}) => {
  const waiting = [];
  let isDraining = false;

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

  const drain = async () => {
    while (waiting.length > 0) {
      const answered = answer(waiting.splice(0, MOST));
      if (oneAtATime) await answered;
    }
    isDraining = false;
  };

  return (item) =>
    new Promise((resolve, reject) => {
      // A transaction has its own connection, and sees what others cannot.
      if (currentTransaction()) return answer([{ item, resolve, reject }]);
      waiting.push({ item, resolve, reject });
      if (!isDraining) setImmediate(drain);
      isDraining = true;
    });
};

/** A function from an object of UUIDs to the row that `select` finds for them, or undefined. `select` reads them as columns of `asked`. */
export const rowFinder = (name, keys, select) => {
  const columns = raw(keys.map((key) => `"${key}" uuid`).join(', '));
  return inBatches(async (items) => {
    const found = await rows(
      sql`SELECT asked.ordinality, found.* FROM ROWS FROM (json_to_recordset(${JSON.stringify(items, keys)}) AS (${columns})) WITH ORDINALITY asked,
            LATERAL (${select} LIMIT 1) found`,
      name
    );
    const results = [];
    for (const { ordinality, ...result } of found) results[ordinality - 1] = result;
    return results;
  });
};
