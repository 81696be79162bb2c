import fs from 'node:fs';
import path from 'node:path';
import { countOf } from '#rules/text';
import { OperatorError } from '../errors.js';
import { runOnInstall } from '../record/install.js';

export const task = async ({ file }, say) => {
  const [{ isReplaceable }, { writeBackup }, { progressLines, titleOf }, { logSizes }] = await Promise.all(
    ['backup/archive', 'backup/write', 'record/check/report', 'record/log'].map((name) => import(`../${name}.js`))
  );
  // It would take the place of an earlier backup, perhaps the only one of an install that was lost.
  if (fs.existsSync(file) && (await logSizes()).size === 0) {
    throw new OperatorError(`This install is empty, so ${file} was left as it is. Check DATA_DIR and DATABASE_URL.`);
  }
  try {
    fs.accessSync(path.dirname(file), fs.constants.W_OK);
    if (!(await isReplaceable(file))) throw new OperatorError(`${file} exists and is not a backup. Choose another name.`);
    const { bytes, events, files, absent, alarmed } = await writeBackup(file, progressLines(say));
    say(`Wrote ${file}: ${countOf(events, 'event')} and ${countOf(files, 'media file')} in ${(bytes / 1e6).toFixed(1)} MB.`);
    say('It holds the keys and all personal data, unencrypted. Keep it where only you can read it.');
    if (absent.length > 0) say(`WARNING: ${countOf(absent.length, 'media file')} could not be found, such as ${JSON.stringify(absent[0])}.`);
    for (const orgId of alarmed) say(`WARNING: the record of ${await titleOf(orgId)} has failed a check. Run "sims verify".`);
  } catch (error) {
    throw error.syscall ? new OperatorError(`Cannot write ${file} (${error.message}).`) : error;
  }
};

export const register = (program) =>
  program
    .command('backup <file>')
    .description('write the database, media, keys and checkpoints to one file; the server may be running')
    .action((file) => runOnInstall('backup', { file: path.resolve(file) }));
