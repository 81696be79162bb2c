import { own } from '../forms/values.js';
import { closedStatusesOf, findStatus } from '../workflows/definition.js';
import { findRenames } from './renames.js';

/** The statuses that open cases can be moved into. */
export const openStatusesOf = (workflow) => workflow.statuses.filter((status) => !closedStatusesOf(workflow).includes(status));

/** The open status of a newer workflow that an older one's status became, by a renaming or by its name; null if there is none. */
export const successorOf = (status, older, newer) => {
  const found = findRenames(older, newer).get(status) ?? findStatus(newer, status);
  return openStatusesOf(newer).includes(found) ? found : null;
};

/** Whether a group of cases, `{ status, deadEnds }`, could never close from the status that a move gives it. */
export const isStrandedIn = ({ status, deadEnds }, workflow, statusMap) => {
  const target = own(statusMap, status);
  return target !== undefined && deadEnds.some((deadEnd) => deadEnd.status === findStatus(workflow, target));
};

const strandedAmong = (groups) => {
  const byStatus = new Map();
  for (const { count, deadEnds } of groups) {
    for (const { status, transitions } of deadEnds) {
      const earlier = byStatus.get(status) ?? { count: 0, transitions: [] };
      byStatus.set(status, { status, count: earlier.count + count, transitions: [...new Set([...earlier.transitions, ...transitions])] });
    }
  }
  return [...byStatus.values()];
};

/**
 * Groups of open cases, each `{ status, count, suggested, deadEnds }`, added up by status. Where some could never close from a new
 * status, `stranded` lists that `status`, their `count` and the `transitions` in their way.
 */
export const summarizeMove = (groups) =>
  [...new Set(groups.map(({ status }) => status))].map((status) => {
    const alike = groups.filter((group) => group.status === status);
    const count = alike.reduce((sum, group) => sum + group.count, 0);
    const stranded = strandedAmong(alike);
    return { status, count, suggested: alike[0].suggested, ...(stranded.length > 0 && { stranded }) };
  });
