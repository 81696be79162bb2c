// Puts what a check found on the record for good, and starts signing again from the log as it then stands.
import fs from 'node:fs';
import { guardFaults } from '../../db/guards/faults.js';
import { repairGuards } from '../../db/guards/install.js';
import { inTransaction, row, rows, sql } from '../../db/query.js';
import { clearState, writeState } from '../alarm.js';
import { noted } from '../changes.js';
import { hashOfEvent, logSize, pagesOf } from '../log.js';
import { holdingTree, signNewEvents } from '../signer.js';
import { Frontier, recordPath, storeCheckpoint, storeLeaves } from '../tree.js';
import { appendAsFound, fillGaps, straighten } from './log.js';
import { settleRow } from './rows.js';

const damage = ({ id, incidentId, sha256, found }) => noted('record', 'damage', { sha256, found }, { entityId: id, incidentId });

const mismatch = ({ event: { id, seq, entity, incidentId }, logged, found }) =>
  noted('record', 'mismatch', { eventId: id, seq, entity, logged, found }, { incidentId });

const changeFor = (orgId, fault, { broken }) => {
  if (fault.kind === 'row') return settleRow(orgId, fault, broken);
  return fault.kind === 'file' ? damage(fault) : mismatch(fault);
};

const recordBreak = async ({ orgId, findings, checkpoint, repairs }, database, reason) => {
  if (findings.broken) await fillGaps(orgId);
  const changes = [];
  for (const fault of repairs) changes.push(await changeFor(orgId, fault, findings));
  const { lastNumber } = await row(sql`SELECT coalesce(max(number), 0) AS "lastNumber" FROM incidents WHERE "orgId" = ${orgId}`);
  const facts = {
    count: findings.count + database.length,
    faults: [...findings.faults, ...database].map(({ message }) => message),
    lastGood: checkpoint?.note ?? null,
    kept: Math.min(findings.firstWrong, checkpoint?.size ?? 0),
    lastNumber,
  };
  await appendAsFound(orgId, [...changes.filter(Boolean), noted('record', 'resume', facts, { reason })]);
  return logSize(orgId);
};

const rebuildTree = async (orgId, size) => {
  const scratch = recordPath(orgId, 'hashes.tmp');
  const frontier = new Frontier();
  fs.rmSync(scratch, { force: true });
  for await (const { events } of pagesOf(orgId, 0, size)) await storeLeaves(scratch, frontier, events.map(hashOfEvent));
  fs.renameSync(scratch, recordPath(orgId, 'hashes'));
  await storeCheckpoint(orgId, frontier);
};

/**
 * Resumes the organizations of a check's outcome, each with the row, file and mismatch faults to settle as `repairs`. The alarm is lifted last,
 * so a run that is cut short can simply be repeated.
 */
export const resumeRecords = async (organizations, database, reason) => {
  const sizes = new Map();
  await inTransaction(async () => {
    await rows(sql`LOCK TABLE audit_events IN ACCESS EXCLUSIVE MODE`);
    for (const { orgId, findings, checkpoint } of organizations) if (findings.broken) await straighten(orgId, checkpoint?.size ?? 0);
    await repairGuards(await guardFaults());
    for (const result of organizations) sizes.set(result.orgId, await recordBreak(result, database, reason));
  });
  for (const { orgId, findings } of organizations) {
    await holdingTree(orgId, async () => {
      if (findings.broken) await rebuildTree(orgId, sizes.get(orgId));
      writeState(orgId, 'resumed', { at: new Date().toISOString() });
      for (const state of ['alarm', 'checked']) clearState(orgId, state);
    });
    await signNewEvents(orgId);
  }
};
