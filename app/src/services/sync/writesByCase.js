// Which queued write goes next. Writes leave in the order they were made; one that cannot leave holds up only its own lanes.
import { MINUTE } from '#rules/time/clock';

const STUCK_AFTER = { failures: 5, time: MINUTE };

/** Milliseconds to wait after some failures in a row: doubling from a second to half a minute, and spread so phones do not return as one. */
export const backoff = (failures) => Math.min(1000 * 2 ** (failures - 1), 30_000) * (0.75 + Math.random() / 4);

/** Whether a server that is up has failed on this write for so long that the rest should go past it. */
export const isStuck = ({ failing }) => Boolean(failing) && failing.count >= STUCK_AFTER.failures && failing.last - failing.since >= STUCK_AFTER.time;

/** The lanes that must be clear for a write to leave: its own, and any that it `waitsFor` without holding them up itself. */
export const lanesNeeded = ({ lanes, waitsFor = [] }) => [...lanes, ...waitsFor];

/** The ids of writes that wait behind a refused or stuck one. */
export const heldIds = (items) => {
  const closed = new Set();
  const held = new Set();
  for (const item of items) {
    if (lanesNeeded(item).some((lane) => closed.has(lane))) held.add(item.id);
    if (held.has(item.id) || item.problem || isStuck(item)) item.lanes.forEach((lane) => closed.add(lane));
  }
  return held;
};

/** The write to send now, if any. While one rests after a failure, only an urgent write may pass it. */
export const nextToSend = (items, isResting) => {
  const closed = new Set();
  let urgentOnly = false;
  for (const item of items) {
    const isFree = !item.problem && !lanesNeeded(item).some((lane) => closed.has(lane));
    if (isFree && !isResting(item) && (item.urgent || !urgentOnly)) return item;
    urgentOnly ||= isFree && !isStuck(item);
    item.lanes.forEach((lane) => closed.add(lane));
  }
  return undefined;
};
