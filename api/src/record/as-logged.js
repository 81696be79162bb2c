// A row that was edited in the database must not be built on: the edit would become part of the signed record.
import { Problem } from '#rules/problem';
import { applyEvent, mismatchOf } from '#rules/record/fold';
import { rows, sql } from '../db/query.js';
import { tableOfEntity } from '../db/tables.js';
import { isGenuine } from './admission.js';
import { reportFault } from './alarm.js';
import { STORED_COLUMNS } from './event.js';
import { createFollower } from './follower.js';
import { faultOf, hashOfEvent } from './log.js';
import { differingRows, rowFault } from './rows.js';
import { storedHashes } from './tree.js';

// After a resumption the tree also holds events that are not genuine, which the record has owned up to.
const isSigned = (event) =>
  Number.isSafeInteger(event.seq) &&
  storedHashes(event.orgId, event.seq, event.seq + 1)
    .leaf(event.seq)
    .equals(hashOfEvent(event));

const isTrusted = (event) => isGenuine(event) || isSigned(event);

const follower = createFollower(isTrusted);

const refusal = () =>
  new Problem(
    'unavailable',
    'What is stored here was changed outside SIMS, so nothing can be built on it. The server\'s operator must run "sims verify".'
  );

const faultOfReplay = (table, replayed) => {
  if (replayed.isDoubted) return rowFault(table, replayed, 'rests on an event that was changed or forged.');
  return replayed.count === 0 ? rowFault(table, replayed, 'has no event in the log.') : null;
};

// The row may have been put back since the decision read it, so what the decision saw is held against the log as well.
const faultOfChanges = (table, replayed, changes) => {
  let row = { ...table.blank, ...replayed.folded };
  for (const change of JSON.parse(JSON.stringify(changes))) {
    if (mismatchOf(row, change)) return rowFault(table, replayed, 'was read with values that the log does not hold.');
    row = applyEvent(row, change);
  }
  return null;
};

const faultOfRow = async (orgId, changes) => {
  const table = tableOfEntity(changes[0].entity);
  const replayed = await follower.replay(table, orgId, changes[0].entityId);
  return faultOfReplay(table, replayed) ?? (await differingRows(table, orgId, [replayed]))[0]?.fault ?? faultOfChanges(table, replayed, changes);
};

/** The fault of the first row that some changes alter and that is not as the log has it, or null. Unlocked, it may just have moved. */
export const faultAmong = async (orgId, changes) => {
  const byRow = new Map();
  for (const change of changes.filter(({ entity }) => tableOfEntity(entity))) {
    const key = `${change.entity} ${change.entityId}`;
    byRow.set(key, [...(byRow.get(key) ?? []), change]);
  }
  for (const ofRow of byRow.values()) {
    const fault = ofRow[0].before && (await faultOfRow(orgId, ofRow));
    if (fault) return fault;
  }
  return null;
};

const refuseIfFaulty = async (orgId, findFault) => {
  const lookedAt = new Date().toISOString();
  if (!(await findFault())) return;
  follower.forget();
  const fault = await findFault();
  if (!fault) return;
  reportFault(orgId, lookedAt, fault);
  throw refusal();
};

/** Raises the alarm and refuses, unless every row that some changes alter is as the log has it. The organization must be locked. */
export const assertAsLogged = (orgId, changes) => refuseIfFaulty(orgId, () => faultAmong(orgId, changes));

/** A row as the log has it, or undefined. Use it for values that go on into other rows. */
export const loggedRow = async (entity, orgId, id) => {
  const table = tableOfEntity(entity);
  let replayed;
  await refuseIfFaulty(orgId, async () => {
    replayed = await follower.replay(table, orgId, id);
    return replayed.isDoubted && faultOfReplay(table, replayed);
  });
  return replayed.count > 0 ? { ...table.blank, ...replayed.folded } : undefined;
};

/** The one event that a query from its FROM onwards finds, or undefined. Raises the alarm and refuses if it was changed or forged. */
export const trustedEvent = async (query) => {
  const lookedAt = new Date().toISOString();
  const [event] = await rows(sql`SELECT ${STORED_COLUMNS} ${query} LIMIT 1`);
  if (!event || isTrusted(event)) return event;
  reportFault(event.orgId, lookedAt, faultOf(event, 'was changed or forged.'));
  throw refusal();
};
