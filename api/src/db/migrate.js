import { OperatorError } from '../errors.js';
import { importFolder } from '../utils/modules.js';
import { installGuards } from './guards/install.js';
import { inTransaction, raw, rows, sql } from './query.js';

const migrations = new Map(await importFolder(new URL('./migrations/', import.meta.url)));

export const MIGRATIONS = [...migrations.keys()];

/** Applies the migrations that this database lacks and brings its guards up to date, all or none. Processes that start together take turns. */
export const migrate = () =>
  inTransaction(async () => {
    await rows(sql`SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
    await rows(sql`CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`);
    const applied = (await rows(sql`SELECT name FROM migrations`)).map(({ name }) => name);
    if (applied.some((name) => !migrations.has(name))) throw new OperatorError('This database was written by a newer version of sims. Upgrade sims.');
    for (const [name, { default: statements }] of migrations) {
      if (applied.includes(name)) continue;
      await rows(raw(statements));
      await rows(sql`INSERT INTO migrations VALUES (${name})`);
    }
    await installGuards();
  });
