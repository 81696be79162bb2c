import { rows, sql } from '../db/query.js';
import { EVENT_COLUMNS } from '../models/audit-event-pages.js';

const NEWEST = 100;

/** The newest entries that say a record was restored, resumed or found altered, and their acknowledgements. Oldest first. */
export const breaksOf = async (orgId, size = Number.MAX_SAFE_INTEGER) =>
  (
    await rows(sql`SELECT ${EVENT_COLUMNS} FROM audit_events
                   WHERE "orgId" = ${orgId} AND entity = 'record' AND action IN ('restore', 'resume', 'recover', 'acknowledge') AND seq < ${size}
                   ORDER BY seq DESC LIMIT ${NEWEST}`)
  ).reverse();
