// Hashes new events into an organization's tree and signs it. The tree only ever grows from the hashes that were signed before,
// so no checkpoint can contradict an earlier one.
import { Problem } from '#rules/problem';
import { sameBytes } from '#rules/proof/merkle';
import { ProofError } from '#rules/proof/note';
import { inTransaction, lockUntilCommit } from '../db/query.js';
import { isEmbedded } from '../db/sequelize.js';
import { admissionFaults } from './admission.js';
import { alarmOf, clearState, logAlarm, raiseAlarm, treeFault } from './alarm.js';
import { noted } from './changes.js';
import { eventsBetween, faultOf, hashOfEvent, logSize, missing, pagesOf } from './log.js';
import { firstMismatch } from './mismatches.js';
import { PAGE } from '../models/audit-event-pages.js';
import { createQueues } from '../utils/queues.js';
import { Frontier, lastCheckpoint, recordPath, storeCheckpoint, storedHashes, storeLeaves } from './tree.js';
import { record } from './write.js';

// A long backlog is signed in steps, so that a crash loses little and other processes get their turn.
const STEP = 20 * PAGE;

const inTurn = createQueues(1);
const waiting = new Map();

// The embedded database admits one process, and a transaction there would keep every request waiting for the disk.
const amongProcesses = (orgId, action) =>
  isEmbedded
    ? action()
    : inTransaction(async () => {
        await lockUntilCommit(`tree ${orgId}`);
        return action();
      });

/** Runs an action while nobody else, in any process, writes this organization's tree. */
export const holdingTree = (orgId, action) => inTurn(orgId, () => amongProcesses(orgId, action));

/** The last `checkpoint` (null before the first), or the `fault` that keeps it from being used. */
export const signedSoFar = (orgId) => {
  try {
    return { checkpoint: lastCheckpoint(orgId) };
  } catch (error) {
    if (!(error instanceof ProofError)) throw error;
    return { checkpoint: null, fault: treeFault(orgId, 'checkpoint', error.message) };
  }
};

// Rolling the database back takes the last signed event away, even if new events have filled its place since.
const jointFault = async (orgId, checkpoint, frontier) => {
  const { size, root } = checkpoint;
  if (!sameBytes(frontier.root, root)) return treeFault(orgId, 'hashes', 'It does not match the checkpoint.');
  const [last] = (await eventsBetween(orgId, size - 1, size)).events;
  if (!last) return missing(Math.min(await logSize(orgId), size - 1), size);
  const signed = storedHashes(orgId, size - 1, size).leaf(size - 1);
  return signed.equals(hashOfEvent(last)) ? null : faultOf(last, 'is not the event that was signed.');
};

// Returns whether there is more to sign before `target`.
const signStep = async (orgId, target) => {
  if (alarmOf(orgId)?.stopped) return false;
  const lookedAt = new Date().toISOString();
  const { checkpoint, fault: unreadable } = signedSoFar(orgId);
  const frontier = Frontier.stored(orgId, checkpoint?.size ?? 0);
  let fault = unreadable ?? (checkpoint && (await jointFault(orgId, checkpoint, frontier)));
  const hashes = [];
  for await (const page of fault ? [] : pagesOf(orgId, frontier.size, Math.min(target, frontier.size + STEP))) {
    [fault] = await admissionFaults(orgId, page);
    const soundOf = (events) => events.filter(({ seq }) => !fault || seq < fault.seq);
    fault = (await firstMismatch(orgId, soundOf(page.events))) ?? fault;
    hashes.push(...soundOf(page.events).map(hashOfEvent));
    if (fault) break;
  }
  if (hashes.length > 0) {
    await storeLeaves(recordPath(orgId, 'hashes'), frontier, hashes);
    await storeCheckpoint(orgId, frontier);
  }
  if (!fault) return frontier.size < target;
  raiseAlarm(orgId, lookedAt, [fault]);
  logAlarm(orgId, [fault]);
  return false;
};

// Whoever changes the record and then changes it back still leaves this trace.
const noteAlarmGone = async (orgId) => {
  if (!alarmOf(orgId)?.gone) return;
  await holdingTree(orgId, async () => {
    const { gone, since, count, faults } = alarmOf(orgId) ?? {};
    if (!gone) return;
    await record({ orgId }, () => [noted('record', 'recover', { since, count, faults: faults.map(({ message }) => message) })]);
    clearState(orgId, 'alarm');
  });
};

const catchUp = async (orgId) => {
  await noteAlarmGone(orgId);
  const target = await logSize(orgId);
  while (await holdingTree(orgId, () => signStep(orgId, target)));
};

/** Signs every event committed before the call, unless the history is broken. Callers who arrive together share one run. */
export const signNewEvents = (orgId) => {
  if (!waiting.has(orgId)) {
    const run = inTurn(orgId, () => waiting.delete(orgId)).then(() => catchUp(orgId));
    waiting.set(orgId, run);
  }
  return waiting.get(orgId);
};

/**
 * A checkpoint, `{ origin, size, root, note, stopped }`, that covers every write acknowledged so far. While signing is `stopped` it is
 * the last good one, and later events have no proof. Do not call it inside a transaction.
 */
export const currentCheckpoint = async (orgId) => {
  await signNewEvents(orgId);
  const { checkpoint } = signedSoFar(orgId);
  if (!checkpoint) throw new Problem('unavailable', 'The record has no checkpoint that can be trusted. Its operator must run "sims verify".');
  return { ...checkpoint, stopped: Boolean(alarmOf(orgId)?.stopped) };
};
