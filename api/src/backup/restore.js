// A restore is all or nothing: the database fills in one transaction, and the files are taken away again unless it commits.
import fs from 'node:fs';
import path from 'node:path';
import { config, dataPath } from '../config.js';
import { SERVER_NAME } from '../db/catalog.js';
import { openDatabase } from '../db/open.js';
import { inTransaction, row, sql } from '../db/query.js';
import { codeOf, OperatorError } from '../errors.js';
import { noted } from '../record/changes.js';
import { progressLines, reportOn } from '../record/check/report.js';
import { checkRecord } from '../record/check/run.js';
import { assertMayOpen, assertPaired, storePairing } from '../record/pairing.js';
import { signNewEvents } from '../record/signer.js';
import { record } from '../record/write.js';
import { makeFolder, syncPath } from '../utils/files.js';
import { assertIntact, unpackArchive } from './archive.js';
import { loadDatabase } from './load.js';
import { readManifest } from './manifest.js';

const FOLDERS = ['keys', 'record', 'media'];
const UNPACKED = dataPath('restoring');
const BAD_CONTENT = /^(2[235]...|ENOENT|EISDIR)$/;

const remove = (folder) => fs.rmSync(folder, { recursive: true, force: true });
const holdsFiles = (folder) =>
  fs.existsSync(folder) && fs.readdirSync(folder, { recursive: true, withFileTypes: true }).some((entry) => !entry.isDirectory());

const assertEmpty = async () => {
  const { used, served, free } = await row(sql`
    SELECT EXISTS (SELECT FROM audit_events) OR EXISTS (SELECT FROM organizations) AS used,
      EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND application_name = ${SERVER_NAME}) AS served,
      pg_try_advisory_xact_lock(hashtextextended('restore', 0)) AS free`);
  if (used)
    throw new OperatorError('The database is not empty. Restore never overwrites: give it a new DATA_DIR, and a new database if you use one.');
  if (served || !free) throw new OperatorError('Another sims process is using this database. Stop it, then restore.');
  if (['record', 'media'].some((name) => holdsFiles(dataPath(name)))) {
    const cutShort = fs.existsSync(UNPACKED) ? ' It may be what is left of a restore that was cut short.' : '';
    throw new OperatorError(`${config.DATA_DIR} is not empty.${cutShort} Restore never overwrites: give it a new DATA_DIR.`);
  }
};

const moveIn = () => {
  // A server that was started once has made a secret. Nothing here depends on it, but a key is never thrown away.
  if (holdsFiles(dataPath('keys'))) fs.renameSync(dataPath('keys'), dataPath(`keys-replaced-${Date.now()}`));
  for (const name of FOLDERS) {
    remove(dataPath(name));
    if (fs.existsSync(path.join(UNPACKED, name))) fs.renameSync(path.join(UNPACKED, name), dataPath(name));
  }
  syncPath(config.DATA_DIR);
};

const checkAndRecord = async ({ madeAt }, keepBroken, say) => {
  const outcome = await checkRecord({ onProgress: progressLines(say) });
  const faults = await reportOn(outcome, say);
  if (faults > 0 && !keepBroken) {
    throw new OperatorError(
      'The record in this backup does not verify, so nothing was restored. --keep-broken restores it all the same, with the alarm raised.'
    );
  }
  const restored = outcome.organizations.filter(({ size }) => size > 0);
  for (const { orgId, size } of restored) await record({ orgId }, () => [noted('record', 'restore', { backupMadeAt: madeAt, kept: size })]);
  return { madeAt, faults, orgIds: restored.map(({ orgId }) => orgId) };
};

const fill = async (file, keepBroken, say, undo) => {
  await assertEmpty();
  await assertPaired();
  remove(UNPACKED);
  makeFolder(UNPACKED);
  undo.push(UNPACKED);
  await unpackArchive(file, UNPACKED);
  const manifest = readManifest(UNPACKED);
  await loadDatabase(UNPACKED, progressLines(say));
  undo.push(...FOLDERS.map((name) => dataPath(name)));
  moveIn();
  const restored = await checkAndRecord(manifest, keepBroken, say);
  await storePairing({ anew: true });
  return restored;
};

/** Restores a backup into an empty install. Returns when it was `madeAt`, its `orgIds`, and how many `faults` were kept. */
export const restoreBackup = async (file, { keepBroken }, say) => {
  await assertIntact(file);
  assertMayOpen();
  const database = await openDatabase();
  const undo = [];
  try {
    const restored = await inTransaction(() => fill(file, keepBroken, say, undo));
    undo.length = 1;
    for (const orgId of restored.orgIds) await signNewEvents(orgId);
    return restored;
  } catch (error) {
    if (error instanceof OperatorError || !BAD_CONTENT.test(codeOf(error))) throw error;
    throw new OperatorError(`The backup's content is not valid (${error.message}), so nothing was restored.`);
  } finally {
    undo.forEach(remove);
    await database.close();
  }
};
