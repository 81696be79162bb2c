import { z } from 'zod';
import { id, paging } from '#rules/input';
import { empty, raw, rows, sql } from '../db/query.js';
import { Page } from '../middleware/router.js';

/** The query of a list that the app keeps whole. It is paged only when a `limit` is given. */
export const rosterQuery = z.object({ limit: paging.limit.unwrap().optional(), cursor: id.optional() });

/** An organization's rows of a small table that meet a condition, in the order of a column: by default, oldest first. */
export const roster = async (table, orgId, { limit = Infinity, cursor }, { where = sql`true`, by = 'createdAt' } = {}) => {
  const order = raw(`"${by}", id`);
  const after = cursor ? sql`AND (${order}) > (SELECT ${order} FROM ${raw(table)} WHERE id = ${cursor} AND "orgId" = ${orgId})` : empty;
  const found = await rows(
    sql`SELECT * FROM ${raw(table)} WHERE "orgId" = ${orgId} AND ${where} ${after}
        ORDER BY ${order} LIMIT ${Number.isFinite(limit) ? limit + 1 : null}`
  );
  return new Page(found, limit, (last) => last.id);
};
