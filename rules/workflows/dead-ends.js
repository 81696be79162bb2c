import { closedStatusesOf, reachable } from './definition.js';
import { isImpossibleFor } from './demands.js';

/**
 * The statuses in which a case of one type version could never close, because its form cannot meet the guards on every way out.
 * Each is `{ status, isEntered, transitions }`: whether a new case can get there, and the indexes of the transitions in its way.
 */
export const deadEndsOf = (workflow, type) => {
  const impossible = workflow.transitions.flatMap((transition, index) => (isImpossibleFor(transition, type) ? [index] : []));
  if (impossible.length === 0) return [];
  const possible = workflow.transitions.filter((_, index) => !impossible.includes(index));
  const closable = reachable(closedStatusesOf(workflow), possible, 'to', 'from');
  const entered = reachable([workflow.statuses[0]], possible, 'from', 'to');
  return workflow.statuses
    .filter((status) => !closable.has(status))
    .map((status) => {
      const ahead = reachable([status], possible, 'from', 'to');
      return { status, isEntered: entered.has(status), transitions: impossible.filter((index) => ahead.has(workflow.transitions[index].from)) };
    })
    .filter(({ transitions }) => transitions.length > 0);
};
