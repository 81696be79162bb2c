// The triggers, functions and keys by which the database refuses changes to the record.
import { isDeepStrictEqual } from 'node:util';
import { raw, rows, sql } from '../db/query.js';
import { FUNCTIONS, RECORDED_TABLES } from './schema.js';

// Triggers are spelt as pg_get_triggerdef spells them.
const refusal = (table, name, when, condition = '') => ({
  table,
  name,
  definition: `TRIGGER ${name} BEFORE ${when} ON ${table} FOR EACH STATEMENT ${condition}EXECUTE FUNCTION refuse_change()`,
});

const TRIGGERS = [
  {
    table: 'audit_events',
    name: 'apply_event',
    definition: 'TRIGGER apply_event BEFORE INSERT ON audit_events FOR EACH ROW EXECUTE FUNCTION apply_event()',
  },
  ...['audit_events', 'recorded_tables'].map((table) => refusal(table, 'keep_rows', 'DELETE OR UPDATE OR TRUNCATE')),
  ...RECORDED_TABLES.flatMap(({ name }) => [
    refusal(name, 'keep_rows', 'DELETE OR TRUNCATE'),
    refusal(name, 'only_by_event', 'INSERT OR UPDATE', 'WHEN (pg_trigger_depth() = 0) '),
  ]),
];

const KEYS = [
  { table: 'audit_events', name: 'audit_events_pkey', definition: 'PRIMARY KEY ("orgId", seq)' },
  { table: 'audit_events', name: 'audit_events_id_key', definition: 'UNIQUE (id)' },
  ...RECORDED_TABLES.map(({ name }) => ({ table: name, name: `${name}_pkey`, definition: 'PRIMARY KEY (id)' })),
];

const HERE = sql`(SELECT oid FROM pg_namespace WHERE nspname = current_schema())`;
const guardFault = (message, ...repairs) => ({ kind: 'guard', message, repairs });

/** Runs an action with a table's trigger off. Call it inside a transaction, so that nobody else ever finds it off. */
export const withoutTrigger = async (table, trigger, action) => {
  await rows(raw(`ALTER TABLE ${table} DISABLE TRIGGER ${trigger}`));
  const result = await action();
  await rows(raw(`ALTER TABLE ${table} ENABLE TRIGGER ${trigger}`));
  return result;
};

const functionFaults = async () => {
  const found = await rows(sql`SELECT proname AS name, prosrc AS body FROM pg_proc WHERE pronamespace = ${HERE}`);
  return FUNCTIONS.filter(({ name, body }) => !found.some((other) => other.name === name && other.body === body)).map(({ name, definition }) =>
    guardFault(`The database function ${name} was dropped or changed.`, raw(`CREATE OR REPLACE ${definition}`))
  );
};

const triggerFaults = async () => {
  const found = await rows(sql`SELECT pg_get_triggerdef(oid, true) AS definition, tgenabled::text AS state FROM pg_trigger WHERE NOT tgisinternal`);
  const states = new Map(found.map(({ definition, state }) => [definition, state]));
  return TRIGGERS.flatMap(({ table, name, definition }) => {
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
  const wrong = [...RECORDED_TABLES.filter((table) => lacks(listed, table)), ...listed.filter((table) => lacks(RECORDED_TABLES, table))];
  return [...new Set(wrong.map(({ name }) => name))].map((name) =>
    guardFault(
      `The table ${name} was removed from recorded_tables, or its entry there is wrong.`,
      raw('ALTER TABLE recorded_tables DISABLE TRIGGER keep_rows'),
      raw('DELETE FROM recorded_tables'),
      sql`INSERT INTO recorded_tables SELECT * FROM jsonb_populate_recordset(NULL::recorded_tables, ${JSON.stringify(RECORDED_TABLES)})`,
      raw('ALTER TABLE recorded_tables ENABLE TRIGGER keep_rows')
    )
  );
};

/** Each guard that is not in place, as a fault with the statements that `repairs` it. They are to be run in this order. */
export const guardFaults = async () => [...(await functionFaults()), ...(await triggerFaults()), ...(await keyFaults()), ...(await listFaults())];
