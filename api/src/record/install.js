import fs from 'node:fs';
import { config, dataPath } from '../config.js';
import { OperatorError } from '../errors.js';

/** Runs a command's task on an install that exists. Otherwise a mistyped DATA_DIR would be made afresh, and found in perfect order. */
export const runOnInstall = async (name, args) => {
  if (!['keys', 'tls'].some((folder) => fs.existsSync(dataPath(folder)))) {
    throw new OperatorError(`${config.DATA_DIR} holds no install of sims. Set DATA_DIR to the server's folder.`);
  }
  return (await import('../tasks.js')).runTask(name, args);
};
