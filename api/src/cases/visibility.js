// The one read path: every list, search, count, export and file is limited by these conditions on `incidents i`.
import { CASE_ROLES } from '#rules/vocabulary';
import { join, sql } from '../db/query.js';

export const seesEveryCase = ({ role }) => CASE_ROLES.includes(role);

/** What a member may see, as conditions that do not overlap. A list reads each from its own index. */
export const scopesOf = ({ id, orgId, role }) =>
  seesEveryCase({ role })
    ? [sql`i."orgId" = ${orgId}`]
    : [sql`i."orgId" = ${orgId} AND i."reporterId" = ${id}`, sql`i."orgId" = ${orgId} AND i."assigneeId" = ${id} AND i."reporterId" <> ${id}`];

/** The same as one condition. */
export const visibleTo = (actor) => join(scopesOf(actor), ') OR (', '((', '))');
