// The embedded database has no background workers, so it neither checkpoints nor vacuums by itself.
import { config } from '../../config.js';
import { freeBytes } from '../../utils/files.js';
import { raw, rows, sql } from '../query.js';

// A checkpoint that runs out of room stops the database. Left alone on a full disk, it can still be read.
const ROOM_BYTES = 4 * 1024 * 1024;

// Autovacuum's own rule, near enough: a table is due once a tenth of it has changed. One at a time, so requests get their turn.
export const upkeep = async () => {
  if (freeBytes(config.DATA_DIR) < ROOM_BYTES) return;
  await rows(sql`SELECT pg_stat_force_next_flush()`);
  const due = await rows(
    sql`SELECT relid::regclass::text AS name FROM pg_stat_user_tables JOIN pg_class ON oid = relid WHERE n_mod_since_analyze > 50 + reltuples / 10`
  );
  for (const { name } of due) await rows(raw(`VACUUM (ANALYZE) ${name}`));
  await rows(sql`CHECKPOINT`);
};
