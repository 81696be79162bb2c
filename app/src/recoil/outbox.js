import { useEffect, useMemo } from 'react';
import { useRecoilValue } from 'recoil';
import { api } from '../services/session/api';
import { amend } from '../services/sync/cache';
import { refusedWrites } from '../services/sync/sendQueue';
import { reachableState } from '../services/session/http';
import { leaverState } from '../services/session/leaver';
import { onDelivered, sendQueued } from '../services/sync/outbox';
import { outboxState } from '../services/sync/savedWrites';
import { syncNow } from '../services/sync/triggers';
import { listKey, useServerList } from './server';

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

// A delivered entry takes the place of its preview at once, rather than vanishing until the next load.
onDelivered(({ path, preview }, data) => {
  if (!preview || !data?.id) return;
  amend(listKey(path), (list) => (list.items.some(({ id }) => id === data.id) ? list : { ...list, items: [...list.items, data] }));
});

/** Every row at a path, kept for use offline, followed by the previews of writes queued to that path. */
export const useEntries = (path) => {
  const queued = useRecoilValue(outboxState);
  const awaitsReport = queued.some((item) => item.kind === 'submit' && path?.startsWith(`/incidents/${item.id}/`));
  const source = useServerList(awaitsReport ? null : path, { keep: true, all: true });
  const items = useMemo(() => {
    const stored = new Set(source.items.map(({ id }) => id));
    const previews = queued
      .filter((item) => item.path === path && item.preview)
      .map((item) => ({ id: item.body.id ?? item.id, ...item.preview, pending: true, refused: Boolean(item.problem) }));
    return [...source.items, ...previews.filter(({ id }) => !stored.has(id))];
  }, [source.items, queued, path]);
  return { ...source, items };
};
