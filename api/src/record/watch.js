// Checks that run inside a serving process: the background round, and those that directors ask for.
import { setTimeout as sleep } from 'node:timers/promises';
import { logError } from '../errors.js';
import { alarmOf, clearState, logAlarm, readState, writeState } from './alarm.js';
import { checkRecord } from './check/run.js';

const HEARTBEAT_MS = 1000;
const ABANDONED_MS = 60_000;
// Resting in fewer, longer stretches spares the timers.
const WORK_MS = 10;
// A small record is checked in less than this, with no rest at all.
const FREE_MS = 500;

const stopping = new AbortController();
let asked = Promise.resolve();

/** Runs a check that rests `restFactor` times as long as it works. It ends early, and quietly, when the server stops. */
export const checkAtPace = async (restFactor, { only, onProgress } = {}) => {
  const startedAt = new Date().toISOString();
  let restedAt = performance.now() + FREE_MS;
  const pace = async (progress) => {
    stopping.signal.throwIfAborted();
    onProgress?.(progress);
    const worked = performance.now() - restedAt;
    if (worked < WORK_MS) return;
    await sleep(worked * restFactor, null, { signal: stopping.signal });
    restedAt = performance.now();
  };
  try {
    for (const { orgId } of (await checkRecord({ only, onProgress: pace })).organizations) {
      const alarm = alarmOf(orgId);
      if (alarm?.since >= startedAt) logAlarm(orgId, alarm.faults);
    }
  } catch (error) {
    if (!stopping.signal.aborted) throw error;
  }
};

/** How far the check that a director asked for has come, `{ stage, done, total }`, or null. Any process may be running it. */
export const checkUnderWay = (orgId) => {
  const { at, ...progress } = readState(orgId, 'checking') ?? {};
  return Date.now() - at < ABANDONED_MS ? progress : null;
};

/** Starts a check of one organization, unless one is under way. Such checks take turns, and leave half the time to filing. */
export const askForCheck = (orgId) => {
  if (checkUnderWay(orgId)) return;
  let progress = { stage: 'waiting', done: 0 };
  const beat = () => writeState(orgId, 'checking', { ...progress, at: Date.now() });
  const onProgress = ({ stage, done, total }) => (progress = { stage, done, total });
  beat();
  const heart = setInterval(() => {
    Promise.resolve()
      .then(beat)
      .catch((error) => logError('checking', error));
  }, HEARTBEAT_MS);
  asked = asked
    .then(() => checkAtPace(1, { only: orgId, onProgress }))
    .catch((error) => logError('checking', error))
    .finally(() => {
      clearInterval(heart);
      clearState(orgId, 'checking');
    });
};

/** Ends every check of this process. */
export const stopChecks = () => {
  stopping.abort();
  return asked;
};
