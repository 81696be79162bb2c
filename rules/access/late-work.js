// Work that a phone queued may arrive after its author has been taken off the case.
import { DAY } from '../time/clock.js';

/** How long after leaving a case a member's earlier work is still accepted. */
const LATE_DAYS = 7;

// When work was made is only the device's word, so it must not be enough to use up a case's places for files.
const LATE_FILES_AWAITED = 10;
const PLACES_KEPT = 10;

export const NO_LATE_ROOM = 'This case is no longer assigned to you, and takes no more of your files. Pass this one to an investigator.';

/** How many more files a past assignee may add to a case that has some `free` places, while some of their own are still `awaited`. */
export const lateRoom = ({ free, awaited }) => Math.max(Math.min(free - PLACES_KEPT, LATE_FILES_AWAITED - awaited), 0);

// Work that says nothing of when it was made was made now. A timer belongs to the moment it was started.
const momentsOf = ({ madeAt, startedAt }) => [madeAt, startedAt].filter(Boolean).map(Date.parse);

const pastPeriodsOf = (assignments, memberId) => {
  const changes = assignments.filter(({ assigneeId }, index) => assigneeId !== assignments[index - 1]?.assigneeId);
  return changes.flatMap(({ assigneeId, at }, index) => {
    const next = changes[index + 1];
    return assigneeId === memberId && next ? [{ from: Date.parse(at), until: Date.parse(next.at) }] : [];
  });
};

/**
 * Why a past assignee's work cannot join a case, or undefined if it can. `assignments` are the case's, oldest first, each
 * `{ assigneeId, at }`. `work` has the time `now`, and may have its `madeAt` and `startedAt`.
 */
export const lateWorkProblem = (assignments, memberId, work) => {
  const holdsIt = ({ from, until }) => momentsOf(work).some((moment) => from <= moment && moment <= until);
  const period = pastPeriodsOf(assignments, memberId).findLast(holdsIt);
  if (!period) return 'This case was no longer assigned to you when you made this. Pass it to an investigator.';
  if (Date.parse(work.now) - period.until <= LATE_DAYS * DAY) return undefined;
  return `This arrived more than ${LATE_DAYS} days after you were taken off the case. Pass it to an investigator.`;
};
