import { check, reason as reasonText } from '#rules/input';
import { OperatorError } from '../errors.js';
import { runOnInstall } from '../record/install.js';

export const task = async ({ reason, newKeys }, say) => {
  const [{ checkRecord }, { progressLines, reportOn, titleOf }, { resumeRecords }, { signNewEvents }] = await Promise.all(
    ['check/run', 'check/report', 'resume/run', 'signer'].map((name) => import(`../record/${name}.js`))
  );
  const repairs = [];
  const onFault = (orgId, fault) => ['row', 'file', 'mismatch'].includes(fault.kind) && repairs.push({ orgId, ...fault });
  say('Checking the record first.');
  const { database, organizations } = await checkRecord({ onProgress: progressLines(say), onFault });
  await reportOn({ database, organizations }, say);

  if ([...database, ...organizations.flatMap(({ findings }) => findings.faults)].some(({ kind }) => kind === 'table')) {
    throw new OperatorError(
      'A table or a column is gone, which resume cannot put back. "sims backup" and "sims restore" rebuild the tables from the log.'
    );
  }
  // Resuming with the wrong folder would put events that are not genuine into a sound log.
  if (!newKeys && organizations.some(({ findings, checkpoint, size }) => !checkpoint && findings.firstWrong === 0 && findings.count >= size)) {
    throw new OperatorError('The keys in DATA_DIR are not those of this database. Check DATA_DIR. If its keys are lost for good, add --new-keys.');
  }
  const failed = organizations
    .filter(({ findings }) => findings.count + database.length > 0)
    .map((result) => ({ ...result, repairs: repairs.filter(({ orgId }) => orgId === result.orgId) }));
  if (failed.length + database.length > 0) await resumeRecords(failed, database, reason);
  for (const { orgId } of organizations) await signNewEvents(orgId);

  for (const { orgId, findings } of failed) {
    say(`${await titleOf(orgId)}: the break is on the record, and new events are signed.`);
    if (findings.broken) say('  Phones that saw the earlier history will warn until a director acknowledges it, under Settings, Record.');
  }
  const { resealAccounts } = await import('../accounts/credentials.js');
  if (newKeys && (await resealAccounts()))
    say('Passwords and ingest secrets went with the old keys. Begin with "sims reset-password" for a director.');
  if (failed.length === 0) say('The record verifies and is being signed. There was nothing to resume.');
};

export const register = (program) =>
  program
    .command('resume')
    .description('put a failed check on the record for good, and start signing again')
    .option('--reason <text>', 'what happened, for the record')
    .option('--new-keys', 'go on with the keys in DATA_DIR, after those that signed the record were lost')
    .action(async (options) => {
      const { data: reason, fields } = check(reasonText.optional(), options.reason);
      if (fields) throw new OperatorError(`--reason: ${fields.body}`);
      await runOnInstall('resume', { reason, newKeys: options.newKeys });
    });
