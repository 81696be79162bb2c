import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';
import { addDays } from '#rules/time/clock';
import { entryReportsState, watchEntryReports } from '../services/shifts/entryReports';
import { onDelivered } from '../services/sync/outbox';
import { useDraft } from './drafts';
import { useEntries, withQueuedChanges } from './entries';
import { useQueued } from './outbox';
import { keepRow, listKey, RECENT, send, useServerList } from './server';
import { useMember } from './session';

export { reloadShown } from './source';
export { linkToChosenCase, startReportFrom } from '../services/shifts/entryReports';
export { correctActivity, correctShift, endShift, logActivity, startShift, voidActivity, voidShift } from '../services/shifts/writes';

const keepIn = (key, row) => keepRow(key, RECENT, row, (items) => [row, ...items]);

// The server's answer takes the place of the queued write at once, so a shift never seems to vanish or reopen.
onDelivered(({ kind }, row) => {
  if (['shift', 'shift end', 'shift change'].includes(kind)) keepIn(listKey('/shifts', { memberId: row.memberId }), row);
  if (kind === 'activity change') keepIn(listKey(`/shifts/${row.shiftId}/activity`), row);
});

/** This member's recent shifts as a source, with queued starts and changes applied, and the `open` one. */
export const useOwnShifts = () => {
  const memberId = useMember()?.id;
  const source = useServerList('/shifts', { params: { memberId }, keep: RECENT });
  const queued = useQueued();
  const starts = queued
    .filter(({ id, kind }) => kind === 'shift' && !source.items.some((shift) => shift.id === id))
    .map(({ body, problem }) => ({ ...body, memberId, end: null, pending: true, refused: Boolean(problem) }));
  const items = [...starts, ...source.items].map((shift) => withQueuedChanges(shift, queued));
  return { ...source, items, open: items.find(({ end, voidedAt, refused }) => !end && !voidedAt && !refused) };
};

/** As a source, the shifts around a date of one member, or else of all whom this member sees. Their own recent ones are there offline too. */
export const useShiftsAround = (date, memberId) => {
  // A day either side takes in that date in every zone.
  const params = { memberId, from: `${addDays(date, -1)}T00:00Z`, to: `${addDays(date, 2)}T00:00Z` };
  const source = useServerList('/shifts', { params, all: true });
  const own = useOwnShifts().items.filter((shift) => shift.memberId === (memberId ?? shift.memberId));
  const queued = useQueued();
  const others = source.items.filter(({ id }) => !own.some((shift) => shift.id === id)).map((shift) => withQueuedChanges(shift, queued));
  return { ...source, items: [...own, ...others] };
};

export const useOpenShifts = () => useServerList('/shifts', { params: { open: 'true' }, all: true });

/** A shift's entries as a source, earliest first, with queued entries and changes. */
export const useActivity = (shift) => {
  const source = useEntries(`/shifts/${shift.id}/activity`);
  return { ...source, items: [...source.items].sort((a, b) => a.start.localeCompare(b.start)) };
};

export const endForgottenShift = (shift, ending) => send('post', `/shifts/${shift.id}/end`, ending);

export const useEntryReportLinks = () => useEffect(() => watchEntryReports(), []);

/** The id of the draft that was started from an entry on this device, for as long as it is one. */
export const useEntryDraftId = (entry) => {
  const reportId = useRecoilValue(entryReportsState)?.get(entry.id)?.reportId;
  return useDraft(reportId)?.content ? reportId : undefined;
};
