// What checks have found, kept beside the tree so that the database's owner cannot clear it and every process sees it.
// A fault is `{ kind, message }`. Those of kind 'event' and 'tree' are breaks in the history. They stop the signing, as a 'mismatch' does.
import fs from 'node:fs';
import { replaceFile } from '../utils/files.js';
import { recordPath } from './tree.js';

const FAULTS_KEPT = 20;

/** One of an organization's small state files, or null. */
export const readState = (orgId, name) => {
  try {
    return JSON.parse(fs.readFileSync(recordPath(orgId, `${name}.json`), 'utf8'));
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
};

export const writeState = (orgId, name, value) => replaceFile(recordPath(orgId, `${name}.json`), JSON.stringify(value));

export const clearState = (orgId, name) => fs.rmSync(recordPath(orgId, `${name}.json`), { force: true });

export const breaksHistory = ({ kind }) => kind === 'event' || kind === 'tree';

/** The standing alarm, `{ since, at, stopped, count, faults, gone? }`, or null. `gone` means that a later check found all well. */
export const alarmOf = (orgId) => readState(orgId, 'alarm');

// A time that has not come yet was written before the clock was set back, and so before the look began.
const isSince = (at, lookedAt) => at >= lookedAt && at <= new Date().toISOString();

/** Tells the directors and the operator what a look at the record, begun at `lookedAt`, has found. */
export const raiseAlarm = (orgId, lookedAt, faults, count = faults.length) => {
  if (isSince(readState(orgId, 'resumed')?.at, lookedAt)) return;
  const standing = alarmOf(orgId);
  const at = new Date().toISOString();
  const stopped = faults.some((fault) => breaksHistory(fault) || fault.kind === 'mismatch');
  const kept = faults.slice(0, FAULTS_KEPT).map(({ kind, message }) => ({ kind, message }));
  // A check that began before the signer met its fault may have missed it.
  if (standing?.stopped && !stopped && isSince(standing.at, lookedAt)) return;
  writeState(orgId, 'alarm', { since: standing?.since ?? at, at, stopped, count, faults: kept });
};

/** Marks the alarm as gone, after a whole check that began at `lookedAt` found nothing. The signer then notes it in the log. */
export const lowerAlarm = (orgId, lookedAt) => {
  const standing = alarmOf(orgId);
  if (standing && !standing.gone && !isSince(standing.at, lookedAt)) writeState(orgId, 'alarm', { ...standing, gone: true });
};

/** The fault of a checkpoint or hash file that cannot be used. */
export const treeFault = (orgId, file, why) => ({ kind: 'tree', message: `The file record/${orgId}/${file} is damaged. ${why}` });

/** Says in the server's output that an organization's record has failed a check. */
export const logAlarm = (orgId, [{ message }]) =>
  console.error(`${new Date().toISOString()} The record of organization ${orgId} fails its check. ${message} Run "sims verify".`);

/** Raises and logs the alarm for a fault that was met outside a check, unless one stands already. */
export const reportFault = (orgId, lookedAt, fault) => {
  const standing = alarmOf(orgId);
  if (standing && !standing.gone) return;
  raiseAlarm(orgId, lookedAt, [fault]);
  logAlarm(orgId, [fault]);
};
