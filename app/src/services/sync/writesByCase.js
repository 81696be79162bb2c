// Which queued write goes next. Writes leave in the order they were made, and one that cannot leave holds up only those about the same thing.
// A write's `subjectIds` say what it is about: its case, or in a shift just itself.
import { MINUTE } from '#rules/time/clock';

const STUCK_AFTER = { failures: 5, time: MINUTE };

/** Whether a server that is up has failed on this write for so long that the rest should go past it. */
export const isStuck = ({ failing }) => Boolean(failing) && failing.count >= STUCK_AFTER.failures && failing.last - failing.since >= STUCK_AFTER.time;

/** Whether a write must follow earlier ones about these ids. It follows its own subjects, and any that it `waitsFor` without holding them up. */
export const mustFollow = ({ subjectIds, waitsFor = [] }, earlierIds) => [...subjectIds, ...waitsFor].some((id) => earlierIds.has(id));

/** The ids of writes that wait behind a refused or stuck one. */
export const heldIds = (writes) => {
  const blockedIds = new Set();
  const held = new Set();
  for (const write of writes) {
    if (mustFollow(write, blockedIds)) held.add(write.id);
    if (held.has(write.id) || write.problem || isStuck(write)) write.subjectIds.forEach((id) => blockedIds.add(id));
  }
  return held;
};

/** The write to send now, if any. While one waits to be retried, only an urgent write may pass it. */
export const nextToSend = (writes, awaitsRetry) => {
  const blockedIds = new Set();
  let urgentOnly = false;
  for (const write of writes) {
    const isFree = !write.problem && !mustFollow(write, blockedIds);
    if (isFree && !awaitsRetry(write) && (write.urgent || !urgentOnly)) return write;
    urgentOnly ||= isFree && !isStuck(write);
    write.subjectIds.forEach((id) => blockedIds.add(id));
  }
  return undefined;
};
