import fs from 'node:fs';
import { config, dataPath } from '../config.js';
import { codeOf, OperatorError } from '../errors.js';
import { makeFolder } from '../utils/files.js';
import { takeLock } from './embedded/lock.js';
import { EmbeddedStream } from './embedded/stream.js';
import { startEngine } from './embedded/thread.js';
import { migrate } from './migrate.js';
import { isEmbedded, sequelize } from './sequelize.js';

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
  const engine = await startEngine(dataPath('database'));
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

const openServer = async () => {
  try {
    await sequelize.authenticate();
  } catch (error) {
    const { host, pathname } = new URL(config.DATABASE_URL);
    throw new OperatorError(`Cannot reach the database ${host}${pathname} (${error.message || codeOf(error)}). Check DATABASE_URL.`);
  }
  return { close: () => sequelize.close() };
};

/** Opens and migrates the database. Returns `close`, and the embedded database's `lock`. */
export const openDatabase = async () => {
  prepareDataDir();
  const database = await (isEmbedded ? openEmbedded() : openServer());
  await migrate();
  return database;
};
