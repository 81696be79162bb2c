// The triggers and keys that the models call for, spelt as PostgreSQL spells them back.
import { RECORDED_TABLES } from '../tables.js';

const trigger = (table, name, when, action) => ({ table, name, definition: `TRIGGER ${name} ${when} ON ${table} ${action}` });

const keepRows = (table, when) => trigger(table, 'keep_rows', `BEFORE ${when}`, 'FOR EACH STATEMENT EXECUTE FUNCTION refuse_change()');

const onlyByEvent = (table) =>
  trigger(table, 'only_by_event', 'BEFORE INSERT OR UPDATE', 'FOR EACH STATEMENT WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_change()');

const requireEvent = (table) => {
  const plain = trigger(
    table,
    'require_event',
    'AFTER INSERT OR UPDATE',
    'DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION require_event()'
  );
  return { ...plain, definition: `CONSTRAINT ${plain.definition}` };
};

export const TRIGGERS = [
  trigger('audit_events', 'apply_event', 'BEFORE INSERT', 'FOR EACH ROW EXECUTE FUNCTION apply_event()'),
  ...['audit_events', 'recorded_tables'].map((table) => keepRows(table, 'DELETE OR UPDATE OR TRUNCATE')),
  ...RECORDED_TABLES.flatMap(({ name }) => [keepRows(name, 'DELETE OR TRUNCATE'), onlyByEvent(name), requireEvent(name)]),
];

export const KEYS = [
  { table: 'audit_events', name: 'audit_events_pkey', definition: 'PRIMARY KEY ("orgId", seq)' },
  { table: 'audit_events', name: 'audit_events_id_key', definition: 'UNIQUE (id)' },
  ...RECORDED_TABLES.map(({ name }) => ({ table: name, name: `${name}_pkey`, definition: 'PRIMARY KEY (id)' })),
];

/** The rows of recorded_tables, from which `apply_event` learns what an event may change. */
export const LISTED_TABLES = RECORDED_TABLES.map(({ entity, name, changeable }) => ({ entity, name, changeable }));
