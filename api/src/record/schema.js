// What the database should hold, read from the migrations' own text, since the database's word for it cannot be taken.
import { raw, rows, sql } from '../db/query.js';
import { importFolder } from '../utils/modules.js';

const migrations = await importFolder(new URL('../db/migrations/', import.meta.url));
const source = migrations.map(([, migration]) => migration.default).join('\n');

export const MIGRATIONS = migrations.map(([name]) => name);

/** Each recorded table, as `{ entity, name, changeable }`. */
export const RECORDED_TABLES = [...source.matchAll(/SELECT record_table\(\s*'(\w+)',\s*'(\w+)'(?:,\s*'\{(.*?)\}')?\s*\)/gs)].map(
  ([, entity, name, changeable = '']) => ({ entity, name, changeable: changeable.match(/\w+/g) ?? [] })
);

const ACCOUNTED_FOR = ['audit_events', 'recorded_tables', ...RECORDED_TABLES.map(({ name }) => name)];

/** The names of the tables that the log does not describe, such as drafts and credentials, in the order they were created. */
export const SIDE_TABLES = [...source.matchAll(/CREATE TABLE (\w+)/g)].map(([, name]) => name).filter((name) => !ACCOUNTED_FOR.includes(name));

/** Each function with a quoted body, as `{ name, body, definition }`. A later definition replaces an earlier. */
export const FUNCTIONS = [
  ...new Map(
    [...source.matchAll(/CREATE (?:OR REPLACE )?(FUNCTION (\w+)\([^;]*?\$\$(.*?)\$\$);/gs)].map(([, definition, name, body]) => [
      name,
      { name, body, definition },
    ])
  ).values(),
];

/** How a server shows in pg_stat_activity, which is how `restore` knows that one is running. */
export const SERVER_NAME = 'sims server';

export const quoted = (name) => `"${name.replaceAll('"', '""')}"`;

/** Column names as SQL, each after an optional prefix such as `stored.`. */
export const columnList = (columns, prefix = '') => raw(columns.map((column) => prefix + quoted(column)).join(', '));

/** The columns of a table that are written to, leaving out generated ones. Empty if there is no such table. */
export const columnsOf = async (table) =>
  (
    await rows(sql`SELECT attname AS name FROM pg_attribute
                   WHERE attrelid = to_regclass(${quoted(table)}) AND attnum > 0 AND NOT attisdropped AND attgenerated = '' ORDER BY attnum`)
  ).map(({ name }) => name);
