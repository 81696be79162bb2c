import { row, sql } from '../db/query.js';

// It is asked for at every change, and a source gone wrong may have sent millions.
const MOST_COUNTED = 1000;

export const countNewEvents = async ({ orgId }) =>
  (await row(sql`SELECT count(*) FROM (SELECT FROM external_events WHERE "orgId" = ${orgId} AND state = 'new' LIMIT ${MOST_COUNTED}) waiting`)).count;
