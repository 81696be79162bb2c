import fs from 'node:fs';
import { config, dataPath } from '../config.js';
import { OperatorError } from '../errors.js';

/** Names the database that DATA_DIR belongs to. */
export const PAIRING_FILE = dataPath('pairing');

/** Runs a command's task on an install that exists. Otherwise a mistyped DATA_DIR would be made afresh, and found in perfect order. */
export const runOnInstall = async (name, args) => {
  const exists = [PAIRING_FILE, dataPath('keys'), dataPath('tls')].some((path) => fs.existsSync(path));
  const replacesLostFolder = args.newKeys && config.DATABASE_URL && fs.existsSync(config.DATA_DIR);
  if (!exists && !replacesLostFolder) throw new OperatorError(`${config.DATA_DIR} holds no install of sims. Set DATA_DIR to the server's folder.`);
  return (await import('../tasks.js')).runTask(name, args);
};
