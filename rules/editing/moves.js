import { closedStatusesOf, findStatus } from '../workflows/definition.js';
import { findRenames } from './workflow.js';

/** The statuses that open cases can be moved into. */
export const openStatusesOf = (workflow) => workflow.statuses.filter((status) => !closedStatusesOf(workflow).includes(status));

/** The open status of a newer workflow that an older one's status became, by its name or by a renaming; null if there is none. */
export const successorOf = (status, older, newer) => {
  const found = findStatus(newer, status) ?? findRenames(older, newer).get(status);
  return openStatusesOf(newer).includes(found) ? found : null;
};
