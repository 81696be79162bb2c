// Lists that a member adds to through the outbox: a case's notes, time, expenses and risk, and a shift's activity.
import { useMemo } from 'react';
import { sessionState } from '../services/session/session';
import { onDelivered } from '../services/sync/outbox';
import { caseOf } from '../services/sync/rewrites';
import { useQueued } from './outbox';
import { keepRow, listKey, RECENT, useServerList, withCase } from './server';

const myId = () => sessionState.get().member.id;

// What a queued write changes in a row, by the last step of its route.
const CHANGES = {
  end: ({ body }) => ({ end: body.end }),
  corrections: ({ body }) => ({ ...body.changes, correctedBy: myId(), correctionReason: body.reason }),
  void: ({ body, stamp }) => ({ voidedAt: stamp.madeAt, voidedBy: myId(), voidReason: body.reason }),
  link: ({ body }) => ({ incidentId: body.incidentId, incidentNumber: null }),
};

/** An entry or a shift with the member's queued changes to it applied. */
export const withQueuedChanges = (stored, writes) =>
  writes.reduce((row, write) => {
    const [id, step] = write.path.split('/').slice(-2);
    return id === row.id && step in CHANGES && !write.problem ? { ...row, ...CHANGES[step](write), pending: true } : row;
  }, stored);

const keepFor = (caseId) => (caseId ? withCase(caseId) : RECENT);

// A delivered entry takes the place of its preview at once, rather than vanishing until the next load.
onDelivered((write, entry) => {
  if (write.preview && entry?.id) keepRow(listKey(write.path), keepFor(caseOf(write)), entry, (items) => [...items, entry]);
});

/** Every row at a path, kept for use offline, with the member's queued entries and changes. `caseId` is the case that it is part of, if any. */
export const useEntries = (path, caseId) => {
  const queued = useQueued();
  const awaitsReport = queued.some(({ kind, id }) => kind === 'submit' && id === caseId);
  const source = useServerList(awaitsReport ? null : path, { keep: keepFor(caseId), all: true });
  const items = useMemo(() => {
    const stored = new Set(source.items.map(({ id }) => id));
    const previews = queued
      .filter((write) => write.path === path && write.preview)
      .map((write) => ({ id: write.body.id ?? write.id, ...write.preview, pending: true, refused: Boolean(write.problem) }));
    return [...source.items, ...previews.filter(({ id }) => !stored.has(id))].map((row) => withQueuedChanges(row, queued));
  }, [source.items, queued, path]);
  return { ...source, items };
};
