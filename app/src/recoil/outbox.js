import { useEffect, useMemo } from 'react';
import { useRecoilValue } from 'recoil';
import { api } from '../services/session/api';
import { refusedWrites } from '../services/sync/sendQueue';
import { reachableState } from '../services/session/http';
import { leaverState } from '../services/session/leaver';
import { sendQueued } from '../services/sync/outbox';
import { outboxState } from '../services/sync/savedWrites';
import { syncNow } from '../services/sync/triggers';

export { discardWrite, queueAndWait, queueWrite, retryWrite } from '../services/sync/outbox';

export const useReachable = () => useRecoilValue(reachableState);

/** Tries everything that waits, and resolves to whether the server could be reached. */
export const syncAndWait = async () => {
  syncNow();
  await Promise.all([sendQueued(), api.get('/healthz').catch(() => {})]);
  return reachableState.get();
};

/** `{ pieces, files }` that a leaver has on this device, from when they give their password until `hideLeaversWork`. */
export const useLeaversWork = () => useRecoilValue(leaverState);

export const hideLeaversWork = () => leaverState.set(null);

/** Calls `listener(write, problem, { noted, shown })` when a queued write is refused or loses a conflict. */
export const useRefusedWrites = (listener) => useEffect(() => refusedWrites.subscribe(listener), [listener]);

/** This member's queued writes, oldest first, each with `problem` if it was refused. */
export const useQueued = ({ kind, subjectId, id } = {}) => {
  const items = useRecoilValue(outboxState);
  return useMemo(
    () => items.filter((item) => (!kind || item.kind === kind) && (!subjectId || item.subjectIds.includes(subjectId)) && (!id || item.id === id)),
    [items, kind, subjectId, id]
  );
};
