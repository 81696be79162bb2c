import { AsyncLocalStorage } from 'node:async_hooks';
import pg from 'pg';
import { Sequelize } from 'sequelize';
import { config } from '../config.js';
import { applySettings } from './settings.js';

// Rows leave the database in the API's own shapes: times as ISO 8601, counts as numbers, money and dates as text.
const { TIMESTAMPTZ, INT8 } = pg.types.builtins;
const readTime = pg.types.getTypeParser(TIMESTAMPTZ);
pg.types.setTypeParser(TIMESTAMPTZ, (text) => new Date(readTime(text)).toJSON());
pg.types.setTypeParser(INT8, Number);

// Every query joins the transaction around it unasked. On the embedded database's single connection, one that forgot would hang.
const storage = new AsyncLocalStorage();
const namespace = {
  run: (action) => storage.run(new Map(), action),
  bind: AsyncLocalStorage.bind,
  get: (key) => storage.getStore()?.get(key),
  set: (key, value) => storage.getStore()?.set(key, value),
};
Sequelize.useCLS(namespace);

export const currentTransaction = () => namespace.get('transaction');

export const isEmbedded = !config.DATABASE_URL;

export const sequelize = new Sequelize(config.DATABASE_URL ?? 'postgres://postgres@embedded/postgres', {
  dialectModule: pg,
  dialectOptions: { connectionTimeoutMillis: 10_000, keepAlive: true, keepAliveInitialDelayMillis: 10_000 },
  databaseVersion: '15.0.0',
  logging: false,
  query: { raw: true },
  define: { timestamps: false },
  pool: isEmbedded ? { min: 1, max: 1, acquire: 300_000 } : { min: 1, max: 10, acquire: 30_000, idle: 600_000 },
});

sequelize.addHook('afterConnect', applySettings);
