import { z } from 'zod';
import { numberInQuery, paging } from '#rules/input';
import { raw, rows, sql } from '../db/query.js';
import { Page } from '../middleware/router.js';
import { readIncident } from './cases.js';

export const entriesQuery = z.object({ ...paging, cursor: numberInQuery.default(0) });

/** A handler that pages what hangs on a case, such as its notes, in the order in which it joined the record. */
export const listEntries =
  (entity, table) =>
  async ({ actor, params, query: { cursor, limit } }) => {
    await readIncident(actor, params.id);
    const found = await rows(
      sql`SELECT entry.*, e.seq FROM audit_events e JOIN ${raw(table)} entry ON entry.id = e."entityId"
          WHERE e."incidentId" = ${params.id} AND e.entity = ${entity} AND e.before IS NULL AND e.seq > ${cursor} ORDER BY e.seq LIMIT ${limit + 1}`
    );
    return new Page(found, limit, ({ seq }) => seq);
  };
