// Checks that run inside a serving process: the background round, and those that members ask for.
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { logError } from '../errors.js';
import { alarmOf, clearState, logAlarm, readState, writeState } from './alarm.js';
import { checkRecord } from './check/run.js';

const HEARTBEAT_MS = 1000;
const ABANDONED_MS = 60_000;
// Resting in fewer, longer stretches spares the timers.
const WORK_MS = 10;
// A small record is checked in less than this, with no rest at all.
const FREE_MS = 500;

// Any member may ask, so an organization's next check waits this many times as long as its last one took.
const REST_AFTER_ASKED = 4;

const stopping = new AbortController();
const restsUntil = new Map();
const answering = new Set();
const inTurn = pLimit(1);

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

/** How far the check that a member asked for has come, `{ stage, done, total }`, or null. Any process may be running it. */
export const checkUnderWay = (orgId) => {
  // Processes share only the clock that can be set. A beat from far ahead is as dead as an old one, and a live check soon beats again.
  const { at, ...progress } = readState(orgId, 'checking') ?? {};
  return Math.abs(Date.now() - at) < ABANDONED_MS ? progress : null;
};

// Organizations take turns, and leave half the time to filing. One that must rest does so outside the queue.
const checkInTurn = async (orgId, onProgress) => {
  await sleep(Math.max(0, (restsUntil.get(orgId) ?? 0) - performance.now()), null, { signal: stopping.signal });
  await inTurn(async () => {
    const startedAt = performance.now();
    clearState(orgId, 'asked');
    try {
      await checkAtPace(1, { only: orgId, onProgress });
    } finally {
      restsUntil.set(orgId, performance.now() + (performance.now() - startedAt) * REST_AFTER_ASKED);
    }
  });
};

const answerRequest = async (orgId) => {
  let progress = { stage: 'waiting', done: 0 };
  const beat = () => writeState(orgId, 'checking', { ...progress, at: Date.now() });
  beat();
  const heart = setInterval(() => {
    try {
      beat();
    } catch (error) {
      logError('checking', error);
    }
  }, HEARTBEAT_MS);
  try {
    await checkInTurn(orgId, ({ stage, done, total }) => (progress = { stage, done, total }));
  } finally {
    clearInterval(heart);
    clearState(orgId, 'checking');
  }
};

const answerRequests = async (orgId) => {
  try {
    while (readState(orgId, 'asked') && !checkUnderWay(orgId)) await answerRequest(orgId);
  } catch (error) {
    if (!stopping.signal.aborted) logError('checking', error);
  }
};

/**
 * Has one organization checked. A check that is under way may be past what the asker has just seen, so the answer is always one
 * that begins after the asking. All who ask until then share it.
 */
export const askForCheck = (orgId) => {
  if (!readState(orgId, 'asked')) writeState(orgId, 'asked', true);
  const answer = answerRequests(orgId).finally(() => answering.delete(answer));
  answering.add(answer);
};

/** Ends every check of this process. */
export const stopChecks = () => {
  stopping.abort();
  return Promise.all(answering);
};
