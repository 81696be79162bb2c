import fs from 'node:fs';
import { config, dataPath } from '../config.js';
import { codeOf, OperatorError } from '../errors.js';
import { makeFolder } from '../utils/files.js';
import { takeLock } from './embedded/lock.js';
import { EmbeddedStream } from './embedded/stream.js';
import { startEngine } from './embedded/thread.js';
import { migrate } from './migrate.js';
import { inTransaction, raw, row } from './query.js';
import { isEmbedded, sequelize } from './sequelize.js';
import { FACTS, obstacleIn } from './settings.js';

export const EMBEDDED_FOLDER = dataPath('database');
export const EMBEDDED_NAME = 'the embedded database';

const nameOf = ({ host, pathname }) => `the database ${host}${pathname}`;

/** The database in use, in words and without its password. */
export const DATABASE_NAME = isEmbedded ? EMBEDDED_NAME : nameOf(new URL(config.DATABASE_URL));

/** Creates DATA_DIR if need be, and makes sure that it can be written. */
export const prepareDataDir = () => {
  try {
    makeFolder(config.DATA_DIR);
    fs.accessSync(config.DATA_DIR, fs.constants.W_OK);
  } catch (error) {
    throw new OperatorError(`Cannot write to ${config.DATA_DIR} (${error.code}). Set DATA_DIR to a folder that you own.`);
  }
};

const openEmbedded = async () => {
  const lock = await takeLock();
  const engine = await startEngine(EMBEDDED_FOLDER);
  sequelize.addHook('beforeConnect', (connection) => {
    connection.dialectOptions = { stream: () => new EmbeddedStream(engine) };
  });
  const close = async () => {
    await sequelize.close();
    await engine.close();
    lock.release();
  };
  return { lock, close };
};

const openServer = async (options) => {
  const facts = await row(raw(FACTS)).catch((error) => {
    throw new OperatorError(`Cannot reach ${DATABASE_NAME} (${error.message || codeOf(error)}). Check DATABASE_URL.`);
  });
  const obstacle = obstacleIn(facts, options);
  if (obstacle) throw new OperatorError(`Cannot use ${DATABASE_NAME}. ${obstacle}`);
  return { close: () => sequelize.close() };
};

/**
 * Opens and migrates the database. Returns `close`, and the embedded database's `lock`. `admit` runs in the migration's transaction,
 * where processes take turns, and leaves the database as it was if it throws.
 */
export const openDatabase = async ({ admit, anyEncoding } = {}) => {
  prepareDataDir();
  const database = await (isEmbedded ? openEmbedded() : openServer({ anyEncoding }));
  await inTransaction(async () => {
    await migrate();
    await admit?.();
  });
  return database;
};
