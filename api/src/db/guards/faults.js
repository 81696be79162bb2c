// Holds the database's guards against those that are declared, and says how to put each right.
import { isDeepStrictEqual } from 'node:util';
import { raw, rows, sql } from '../query.js';
import { KEYS, LISTED_TABLES, TRIGGERS } from './declared.js';
import { FUNCTIONS } from './functions.js';

const HERE = sql`(SELECT oid FROM pg_namespace WHERE nspname = current_schema())`;
const guardFault = (message, ...repairs) => ({ kind: 'guard', message, repairs });

const FIX_SEARCH_PATH = sql`SELECT set_config('search_path', quote_ident(current_schema()) || ', pg_temp', true)`;

const functionFaults = async () => {
  const found = await rows(sql`SELECT proname AS name, prosrc AS body FROM pg_proc WHERE pronamespace = ${HERE}`);
  return FUNCTIONS.filter(({ name, body }) => !found.some((other) => other.name === name && other.body === body)).map(({ name, definition }) =>
    guardFault(`The database function ${name} was dropped or changed.`, FIX_SEARCH_PATH, raw(`CREATE OR REPLACE ${definition}`))
  );
};

const triggerFaults = async () => {
  const found = await rows(sql`SELECT pg_get_triggerdef(oid, true) AS definition, tgenabled::text AS state FROM pg_trigger WHERE NOT tgisinternal`);
  const states = new Map(found.map(({ definition, state }) => [definition, state]));
  // A table that is gone is a fault of its own, and no trigger can be put on it.
  const tables = (await rows(sql`SELECT relname AS name FROM pg_class WHERE relnamespace = ${HERE}`)).map(({ name }) => name);
  return TRIGGERS.filter(({ table }) => tables.includes(table)).flatMap(({ table, name, definition }) => {
    const state = states.get(`CREATE ${definition}`);
    if (state === 'O' || state === 'A') return [];
    const message = `The trigger ${name} on ${table} was ${state ? 'disabled' : 'dropped or changed'}.`;
    return guardFault(message, raw(`DROP TRIGGER IF EXISTS ${name} ON ${table}`), raw(`CREATE ${definition}`));
  });
};

const keyFaults = async () => {
  const found = await rows(
    sql`SELECT conrelid::regclass::text AS table, pg_get_constraintdef(oid) AS definition FROM pg_constraint WHERE connamespace = ${HERE}`
  );
  return KEYS.filter(({ table, definition }) => !found.some((other) => other.table === table && other.definition === definition)).map(
    ({ table, name, definition }) =>
      guardFault(
        `The key ${name} on ${table} was dropped or changed.`,
        raw(`ALTER TABLE ${table} DROP CONSTRAINT IF EXISTS ${name}, ADD CONSTRAINT ${name} ${definition}`)
      )
  );
};

const listFaults = async () => {
  const listed = await rows(sql`SELECT entity, name, to_jsonb(changeable) AS changeable FROM recorded_tables`);
  const lacks = (tables, table) => !tables.some((other) => isDeepStrictEqual(other, table));
  const wrong = [...LISTED_TABLES.filter((table) => lacks(listed, table)), ...listed.filter((table) => lacks(LISTED_TABLES, table))];
  return [...new Set(wrong.map(({ name }) => name))].map((name) =>
    guardFault(
      `The table ${name} was removed from recorded_tables, or its entry there is wrong.`,
      raw('ALTER TABLE recorded_tables DISABLE TRIGGER keep_rows'),
      raw('DELETE FROM recorded_tables'),
      sql`INSERT INTO recorded_tables SELECT * FROM jsonb_populate_recordset(NULL::recorded_tables, ${JSON.stringify(LISTED_TABLES)})`,
      raw('ALTER TABLE recorded_tables ENABLE TRIGGER keep_rows')
    )
  );
};

/** The guards that follow from the models and are not in place. Keys are left out, since migrations make those. */
export const declaredGuardFaults = async () => [...(await functionFaults()), ...(await triggerFaults()), ...(await listFaults())];

/** Each guard that is not in place, as a fault with the statements that `repairs` it. They are to be run in this order. */
export const guardFaults = async () => [...(await functionFaults()), ...(await triggerFaults()), ...(await keyFaults()), ...(await listFaults())];
