// What the code assumes of PostgreSQL. A cluster, a database or a role may each say otherwise, so every connection sets its own.
const SESSION = {
  // How values are written out, which hashes and the check of the guards depend on.
  DateStyle: 'ISO, MDY',
  IntervalStyle: 'postgres',
  TimeZone: 'UTC',
  bytea_output: 'hex',
  client_encoding: 'UTF8',
  extra_float_digits: '1',
  quote_all_identifiers: 'off',

  // What statements mean.
  array_nulls: 'on',
  gin_fuzzy_search_limit: '0',
  standard_conforming_strings: 'on',
  transform_null_equals: 'off',

  // A write that waited for its lock must see what was committed meanwhile, and one that is refused tries again.
  default_transaction_isolation: 'read committed',
  exit_on_error: 'off',

  // Writers wait for their turn, and migrations, backups and signing hold a transaction for as long as they need.
  idle_in_transaction_session_timeout: '0',
  idle_session_timeout: '0',
  lock_timeout: '0',
  statement_timeout: '0',
  transaction_timeout: '0',

  // Compiling a plan takes longer than any statement here runs.
  jit: 'off',
};

/** Gives a new connection those of the settings that its server knows. */
export const applySettings = async (connection) => {
  await connection.query('SET statement_timeout = 0');
  await connection.query('SELECT set_config(name, value, false) FROM json_each_text($1) JOIN pg_settings ON name = key', [SESSION]);
  // Every other value waits for the disk, and some for a standby too.
  await connection.query(`SELECT set_config('synchronous_commit', 'on', false) WHERE current_setting('synchronous_commit') = 'off'`);
};

const OLDEST_VERSION = 15;

/** The query for what no connection can set. */
export const FACTS = `
  SELECT current_setting('server_version_num')::int / 10000 AS version, current_setting('server_encoding') AS encoding,
    current_setting('transaction_read_only')::boolean AS "readOnly", current_setting('session_replication_role') = 'replica' AS "skipsTriggers",
    coalesce(has_schema_privilege(current_schema(), 'CREATE'), false) AS "mayCreate"`;

/** Why a database with these facts cannot be used, or null. `anyEncoding` is for commands, so that one in a narrower encoding can be moved. */
export const obstacleIn = ({ version, encoding, readOnly, skipsTriggers, mayCreate }, { anyEncoding } = {}) => {
  if (version < OLDEST_VERSION) return `It runs on PostgreSQL ${version}, and sims needs ${OLDEST_VERSION} or later.`;
  if (readOnly) return 'It is a standby, or default_transaction_read_only is on. Point DATABASE_URL at one that takes writes.';
  if (skipsTriggers) return 'Its session_replication_role is replica, which turns off the triggers that keep the record. Reset that setting.';
  if (!mayCreate) return "The role may not create tables in it. Make the role the database's owner, and check its search_path.";
  if (encoding === 'UTF8' || anyEncoding) return null;
  return `Its encoding is ${encoding}, and reports need UTF8. Create one with --encoding=UTF8; "sims backup" and "sims restore" move any data.`;
};
