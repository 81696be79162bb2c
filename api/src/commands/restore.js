import path from 'node:path';
import { countOf } from '#rules/text';

const restore = async (file, options) => {
  const { restoreBackup } = await import('../backup/restore.js');
  const { madeAt, orgIds, faults } = await restoreBackup(path.resolve(file), options, console.log);
  console.log(`Restored ${countOf(orgIds.length, 'organization')} as of ${madeAt}. The restore is on the record, and everyone must sign in again.`);
  console.log('Phones that saw later entries will warn until a director acknowledges the restore, under Settings, Record.');
  if (faults > 0) console.log('The record does NOT verify. Run "sims resume" to put that on the record.');
};

export const register = (program) =>
  program
    .command('restore <file>')
    .description('fill an empty install from a backup, and verify it')
    .option('--keep-broken', 'restore even if the record in the backup does not verify')
    .action(restore);
