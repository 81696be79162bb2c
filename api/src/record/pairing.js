// A DATA_DIR signs one database. With any other it would raise false alarms, back up nothing, or sign a second history.
// So the two share an id. Where either has none yet, as after 1.0.0, what they hold decides.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { config, dataPath } from '../config.js';
import { SERVER_NAME } from '../db/catalog.js';
import { DATABASE_NAME, EMBEDDED_FOLDER, EMBEDDED_NAME, openDatabase } from '../db/open.js';
import { row, rows, sql } from '../db/query.js';
import { isEmbedded } from '../db/sequelize.js';
import { OperatorError } from '../errors.js';
import { someSealFits } from '../accounts/credentials.js';
import { replaceFile } from '../utils/files.js';
import { alarmOf } from './alarm.js';
import { PAIRING_FILE } from './install.js';
import { eventsBetween, hashOfEvent, logSizes } from './log.js';
import { signedSoFar } from './signer.js';
import { bytesFor, foldersOfRecord, recordPath, storedHashes } from './tree.js';

const readPairing = () => {
  if (!fs.existsSync(PAIRING_FILE)) return null;
  const [id, database] = fs.readFileSync(PAIRING_FILE, 'utf8').split('\n');
  return { id, database };
};

const storedId = async () => (await row(sql`SELECT id FROM install`))?.id;

// The organizations that this folder has signed for, the longest history first.
const signedHere = () =>
  foldersOfRecord()
    .map((orgId) => ({ orgId, bytes: fs.statSync(recordPath(orgId, 'hashes'), { throwIfNoEntry: false })?.size }))
    .filter(({ bytes }) => bytes > 0)
    .sort((a, b) => b.bytes - a.bytes);

const mismatch = (paired) => {
  const elsewhere = paired && paired.database !== DATABASE_NAME;
  const whose = elsewhere ? `${paired.database}, not to ${DATABASE_NAME}` : `another database than ${DATABASE_NAME}`;
  const setting = isEmbedded ? 'Set' : 'Check';
  return new OperatorError(`${config.DATA_DIR} belongs to ${whose}. ${setting} DATABASE_URL, or use another DATA_DIR.`);
};

const wrongKeys = (remedy) => new OperatorError(`The keys in ${config.DATA_DIR} are not those of this database. ${remedy}`);

const isServed = () => row(sql`SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND application_name = ${SERVER_NAME}`);

const holdsOrganization = (orgId) =>
  row(sql`SELECT 1 WHERE EXISTS (SELECT FROM organizations WHERE id = ${orgId})
          OR EXISTS (SELECT FROM audit_events WHERE "orgId" = ${orgId} AND entity = 'organization')`);

// A restored copy has the same keys and history, but its restore was signed in the folder that was restored with it.
const wasRestoredElsewhere = async (orgId) => {
  const { seq } = await row(sql`SELECT max(seq) AS seq FROM audit_events WHERE "orgId" = ${orgId} AND entity = 'record' AND action = 'restore'`);
  if (seq === null || alarmOf(orgId)?.stopped) return false;
  const [restore] = (await eventsBetween(orgId, seq, seq + 1)).events;
  const signed = storedHashes(orgId, seq, seq + 1).leaf(seq);
  return !signed.equals(hashOfEvent(restore));
};

const holdsAllOf = async (signed) => {
  const sizes = await logSizes();
  return signed.every(({ orgId, bytes }) => bytesFor(sizes.get(orgId) ?? 0) >= bytes);
};

const belongTogether = async (paired, id) => {
  const signed = signedHere();
  const samePlace = paired?.database === DATABASE_NAME;
  // At a new address, a database that lacks signed events is an old dump. At the usual one it was tampered with, which a check reports.
  if (paired && id) return paired.id === id && (samePlace || holdsAllOf(signed));
  if (signed.length === 0) return !paired || samePlace;
  const [{ orgId }] = signed;
  return Boolean(await holdsOrganization(orgId)) && !(await wasRestoredElsewhere(orgId));
};

const keysFit = async () => {
  if (!(await row(sql`SELECT 1 FROM organizations LIMIT 1`))) return true;
  // Asking for a key would make a new secret.
  if (!fs.existsSync(dataPath('keys', 'secret'))) return false;
  return foldersOfRecord().some((orgId) => signedSoFar(orgId).checkpoint) || someSealFits();
};

/** Refuses the embedded database before it is opened, and so created, if DATA_DIR belongs to another. */
export const assertMayOpen = () => {
  if (!isEmbedded) return;
  const paired = readPairing();
  if (paired && paired.database !== EMBEDDED_NAME) throw mismatch(paired);
  if (fs.existsSync(EMBEDDED_FOLDER) || (!paired && signedHere().length === 0)) return;
  throw new OperatorError(`${config.DATA_DIR} has lost its database, or DATABASE_URL is missing. Set that, or restore a backup into a new DATA_DIR.`);
};

/** Refuses an open database that is not DATA_DIR's. */
export const assertPaired = async () => {
  const paired = readPairing();
  if (!(await belongTogether(paired, await storedId()))) throw mismatch(paired);
};

/** Gives the database and DATA_DIR their shared id, or with `anew` one that no other folder has. Call it inside a transaction. */
export const storePairing = async ({ anew } = {}) => {
  if (anew) await rows(sql`DELETE FROM install`);
  const id = (await storedId()) ?? (await row(sql`INSERT INTO install VALUES (${randomUUID()}) RETURNING id`)).id;
  const paired = readPairing();
  // Nothing is written unless it changed, so that the server also starts on a full disk.
  if (paired?.id !== id || paired.database !== DATABASE_NAME) replaceFile(PAIRING_FILE, `${id}\n${DATABASE_NAME}\n`);
};

/** `openDatabase`, provided that the database is DATA_DIR's. With `newKeys`, a folder that lacks its keys takes it over. */
export const openInstall = ({ newKeys, anyEncoding } = {}) => {
  assertMayOpen();
  const admit = async () => {
    await assertPaired();
    const fits = await keysFit();
    if (!fits && !newKeys) throw wrongKeys('Check DATA_DIR and DATABASE_URL. If the keys are lost for good, run "sims resume --new-keys".');
    if (!fits && (await isServed())) throw wrongKeys('A server is running on it, so its keys may not be lost. Check DATA_DIR, or stop that server.');
    await storePairing({ anew: !fits });
  };
  return openDatabase({ admit, anyEncoding });
};
