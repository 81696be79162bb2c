import fs from 'node:fs';
import { openCheckpoint, orgOf, readCheckpoint } from '#rules/proof/checkpoint';
import { fingerprintOf, ProofError, readKey, tidyNote } from '#rules/proof/note';
import { countOf } from '#rules/text';
import { OperatorError } from '../errors.js';
import { runOnInstall } from '../record/install.js';

const MAX_NOTE_BYTES = 65_536;

const believing = (what, read) => {
  try {
    return read();
  } catch (error) {
    throw error instanceof ProofError ? new OperatorError(`${what} cannot be used. ${error.message}`) : error;
  }
};

// Windows PowerShell saves text as UTF-16.
const readSmallFile = (file) => {
  const stats = fs.statSync(file, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new OperatorError(`There is no file ${file}.`);
  if (stats.size > MAX_NOTE_BYTES) throw new OperatorError(`${file} is too large to be a checkpoint or a key.`);
  const bytes = fs.readFileSync(file);
  return bytes.toString(bytes[0] === 0xff && bytes[1] === 0xfe ? 'utf16le' : 'utf8');
};

const readOptions = (options) => {
  const key = options.key === undefined ? undefined : (fs.existsSync(options.key) ? readSmallFile(options.key) : options.key).trim();
  const checkpoint = options.checkpoint === undefined ? undefined : tidyNote(readSmallFile(options.checkpoint));
  if (key !== undefined) believing('--key', () => readKey(key));
  if (checkpoint) believing(options.checkpoint, () => readCheckpoint(checkpoint));
  return { key, checkpoint };
};

export const task = async ({ key, checkpoint }, say) => {
  const [{ checkRecord }, { progressLines, reportOn }, { verifierKey }] = await Promise.all(
    ['check/run', 'check/report', 'keys'].map((name) => import(`../record/${name}.js`))
  );
  const keyOrg = key && believing('--key', () => orgOf(readKey(key).name));
  const saved =
    checkpoint &&
    believing('The checkpoint', () => {
      const orgId = orgOf(readCheckpoint(checkpoint).origin);
      return { orgId, ...openCheckpoint(checkpoint, key ?? verifierKey(orgId)) };
    });

  say('Checking the log, the tables and the media files.');
  const outcome = await checkRecord({ saved, onProgress: progressLines(say) });
  let faults = await reportOn(outcome, say);
  const judge = (holds, right, wrong) => {
    say(holds ? right : `WRONG: ${wrong}`);
    if (!holds) faults += 1;
  };
  const resultOf = (id) => outcome.organizations.find(({ orgId }) => orgId === id);
  if (key) {
    const same = resultOf(keyOrg)?.size > 0 && fingerprintOf(key) === fingerprintOf(verifierKey(keyOrg));
    judge(same, 'The key you gave is the one that signs here.', `No record here is signed with the key you gave (${fingerprintOf(key)}).`);
  }
  if (saved) {
    const { matchesSaved, size } = resultOf(saved.orgId);
    const why = size < saved.size ? `the log holds only ${size}` : 'the log has been rewritten since';
    judge(
      matchesSaved,
      `The log still begins with the ${saved.size} events of your checkpoint.`,
      `Your checkpoint covers ${saved.size} events, but ${why}.`
    );
  }
  say(faults === 0 ? 'The record verifies.' : `The record does NOT verify: ${countOf(faults, 'fault')}. docs/record.md says what to do next.`);
  return faults === 0;
};

export const register = (program) =>
  program
    .command('verify [bundle]')
    .description('check that nothing in the record was altered, or check an exported case bundle by itself')
    .option('--key <key>', "the organization's verifier key, or a file that holds it")
    .option('--checkpoint <file>', 'a checkpoint saved earlier, which the record must still begin with')
    .action(async (bundle, options) => {
      const given = readOptions(options);
      const verified =
        bundle === undefined ? runOnInstall('verify', given) : (await import('../exports/bundle/verify.js')).verifyBundle(bundle, given, console.log);
      if (!(await verified)) process.exitCode = 1;
    });
