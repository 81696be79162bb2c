import { ACTIVITY_LABELS, checkActivity, checkShiftEnd, checkShiftStart, shiftAlreadyOpen } from '#rules/resources/shifts';
import { formatDateTime, toIso } from '#rules/time/clock';
import { amend } from '../services/cache';
import { now } from '../services/clock';
import { noteHabits } from '../services/drafts/habits';
import { newId } from '../services/ids';
import { onDelivered } from '../services/outbox';
import { memberStorage } from '../services/storage';
import { queueAndWait, useEntries, useQueued } from './outbox';
import { listKey, send, useServerList } from './server';
import { useMember } from './session';

// The server's answer takes the place of the queued write at once, so the shift never seems to vanish or reopen.
onDelivered(({ kind }, shift) => {
  if (kind !== 'shift' && kind !== 'shift end') return;
  amend(listKey('/shifts', { memberId: shift.memberId }), ({ items, next }) => ({
    items: [shift, ...items.filter(({ id }) => id !== shift.id)],
    next,
  }));
});

/** This member's recent shifts as a source, with queued starts and ends applied, and the `open` one. */
export const useOwnShifts = () => {
  const memberId = useMember()?.id;
  const source = useServerList('/shifts', { params: { memberId }, keep: true });
  const starts = useQueued({ kind: 'shift' }).filter(({ id }) => !source.items.some((shift) => shift.id === id));
  const ends = useQueued({ kind: 'shift end' }).filter(({ problem }) => !problem);
  const items = [
    ...starts.map(({ body, problem }) => ({ ...body, memberId, end: null, pending: true, refused: Boolean(problem) })),
    ...source.items,
  ].map((shift) => {
    const ending = ends.find(({ lanes }) => lanes.includes(shift.id));
    return ending ? { ...shift, end: ending.body.end, pending: true } : shift;
  });
  return { ...source, items, open: items.find(({ end, refused }) => !end && !refused) };
};

/** A shift's entries as a source, earliest first, queued ones included. */
export const useActivity = (shift) => {
  const source = useEntries(shift ? `/shifts/${shift.id}/activity` : null);
  return { ...source, items: [...source.items].sort((a, b) => a.start.localeCompare(b.start)) };
};

const clockAt = (site) => ({ now: toIso(now()), zone: site.timeZone });

export const startShift = async (open, site, start) => {
  if (open) throw shiftAlreadyOpen();
  checkShiftStart(start, toIso(now()));
  await noteHabits(memberStorage(), { siteId: site.id });
  const body = { id: newId(), siteId: site.id, start };
  const words = { summary: `Start of shift at ${site.name}`, text: `Shift at ${site.name} from ${formatDateTime(start, site.timeZone)}` };
  return queueAndWait({ id: body.id, kind: 'shift', lanes: [body.id], path: '/shifts', body, zone: site.timeZone, ...words });
};

export const endShift = async (shift, site, entries, end) => {
  checkShiftEnd(
    shift,
    entries.filter(({ refused }) => !refused),
    end,
    clockAt(site)
  );
  const body = { id: newId(), end };
  const words = { summary: `End of shift at ${site.name}`, text: `Shift at ${site.name} ended ${formatDateTime(end, site.timeZone)}` };
  return queueAndWait({ id: body.id, kind: 'shift end', lanes: [shift.id], path: `/shifts/${shift.id}/end`, body, zone: site.timeZone, ...words });
};

export const endForgottenShift = (shift, ending) => send('post', `/shifts/${shift.id}/end`, ending);

export const logActivity = async (shift, site, entry) => {
  checkActivity(shift, entry, clockAt(site));
  const body = { ...entry, id: newId() };
  const times = [entry.start, entry.end].filter(Boolean).map((time) => formatDateTime(time, site.timeZone));
  const words = {
    summary: `${ACTIVITY_LABELS[entry.kind]} at ${site.name}`,
    text: `${ACTIVITY_LABELS[entry.kind]}, ${times.join(' to ')}\n${entry.note}`,
  };
  const lanes = [shift.id, entry.incidentId].filter(Boolean);
  return queueAndWait({
    id: body.id,
    kind: 'activity',
    lanes,
    path: `/shifts/${shift.id}/activity`,
    body,
    preview: body,
    zone: site.timeZone,
    ...words,
  });
};
