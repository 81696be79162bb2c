// Names in SQL, and what the database says of itself.
import { raw, rows, sql } from './query.js';

/** How a server shows in pg_stat_activity, which is how `restore` knows that one is running. */
export const SERVER_NAME = 'sims server';

export const showAsServer = () => rows(sql`SELECT set_config('application_name', ${SERVER_NAME}, false)`);

export const pingDatabase = () => rows(sql`SELECT 1`);

export const quoted = (name) => `"${name.replaceAll('"', '""')}"`;

/** Column names as SQL, each after an optional prefix such as `stored.`. */
export const columnList = (columns, prefix = '') => raw(columns.map((column) => prefix + quoted(column)).join(', '));

/** The columns that a table has now, leaving out generated ones. Empty if there is no such table. */
export const columnsOf = async (table) =>
  (
    await rows(sql`SELECT attname AS name FROM pg_attribute
                   WHERE attrelid = to_regclass(${quoted(table)}) AND attnum > 0 AND NOT attisdropped AND attgenerated = '' ORDER BY attnum`)
  ).map(({ name }) => name);
