// Queries for the tables that every member of an organization shares, such as its sites.
import { Problem } from '#rules/problem';
import { empty, raw, rows, sql } from '../db/query.js';

/** A row of the actor's organization, or a 404. */
export const readInOrganization = async (model, { orgId }, id) => {
  const found = await model.findOne({ where: { id, orgId } });
  if (!found) throw new Problem('not_found');
  return found;
};

/** The rows of the actor's organization after the one with the id `cursor`, by default oldest first. With a `limit`, one more than that. */
export const listInOrganization = (model, { orgId }, { limit, cursor }, { where = sql`true`, by = 'createdAt' } = {}) => {
  const table = raw(model.tableName);
  const order = raw(`"${by}", id`);
  const after = cursor ? sql`AND (${order}) > (SELECT ${order} FROM ${table} WHERE id = ${cursor} AND "orgId" = ${orgId})` : empty;
  return rows(sql`SELECT * FROM ${table} WHERE "orgId" = ${orgId} AND ${where} ${after} ORDER BY ${order} LIMIT ${limit ? limit + 1 : null}`);
};
