import { raw, rows, sql } from './query.js';

/** Drops the tables' indexes, keys aside, and returns the statements that build them again. That is quicker than keeping them up in a bulk load. */
export const dropIndexes = async (tables) => {
  const indexes = await rows(sql`SELECT indexrelid::regclass::text AS name, pg_get_indexdef(indexrelid) AS definition FROM pg_index
                                 WHERE indrelid = ANY(${tables}::regclass[]) AND indexrelid NOT IN (SELECT conindid FROM pg_constraint)`);
  for (const { name } of indexes) await rows(raw(`DROP INDEX ${name}`));
  return indexes.map(({ definition }) => raw(definition));
};
