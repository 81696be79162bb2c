// Signs each organization's new events within a second of their commit.
import { setTimeout as sleep } from 'node:timers/promises';
import { showAsServer } from '../db/catalog.js';
import { logError } from '../errors.js';
import { alarmOf } from '../record/alarm.js';
import { logSizes } from '../record/log.js';
import { signedSoFar, signNewEvents } from '../record/signer.js';
import { foldersOfRecord } from '../record/tree.js';
import { recordNews } from '../record/write.js';
import { repeat } from '../utils/repeat.js';

const SIGN_MS = 250;
const SWEEP_MS = 2000;
// Organizations take turns, but none waits long behind another's backlog.
const PATIENCE_MS = 50;

export const start = async () => {
  const due = new Set();
  const underWay = new Map();
  const swept = new Map();
  const markDue = (orgId) => due.add(orgId);

  const signOne = async (orgId) => {
    try {
      await signNewEvents(orgId);
    } catch (error) {
      // The next sweep tries again.
      swept.delete(orgId);
      logError('signing', error);
    }
  };

  const signDue = async () => {
    for (const orgId of [...due].filter((id) => !underWay.has(id))) {
      due.delete(orgId);
      const run = signOne(orgId).then(() => underWay.delete(orgId));
      underWay.set(orgId, run);
      await Promise.race([run, sleep(PATIENCE_MS)]);
    }
  };

  // Finds what this process was not told of: events of one that crashed, and logs that grew or shrank by hand.
  const sweep = async () => {
    await showAsServer();
    const folders = foldersOfRecord();
    const sizes = await logSizes();
    for (const orgId of new Set([...folders, ...sizes.keys()])) {
      const size = sizes.get(orgId) ?? 0;
      if (alarmOf(orgId)?.gone || (swept.get(orgId) !== size && signedSoFar(orgId).checkpoint?.size !== size)) markDue(orgId);
      swept.set(orgId, size);
    }
  };

  recordNews.on('appended', markDue);
  await sweep();
  const stoppers = [repeat('signing', SIGN_MS, signDue), repeat('signing', SWEEP_MS, sweep)];
  return async () => {
    await Promise.all(stoppers.map((stop) => stop()));
    await Promise.all([...underWay.values(), ...[...due].map(signOne)]);
  };
};
