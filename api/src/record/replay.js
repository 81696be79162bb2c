// A recorded row is the fold of its events' `after`. The fold runs in SQL, where it takes each column's own type, and where one
// statement sees a row and its events as of the same moment however busy the server is.
import { raw, row, sql } from '../db/query.js';

// Large enough that planning a statement costs little beside running it.
const SPAN = 2000;

const fieldsOf = (alias) => raw(`CASE WHEN jsonb_typeof(${alias}.after) = 'object' THEN ${alias}.after ELSE '{}' END`);

// IS TRUE keeps the planner to the index on entityId, also before it has statistics.
const SAME_ROW = raw(`other."entityId" = opening."entityId" AND (other."orgId" = opening."orgId" AND other.entity = opening.entity) IS TRUE`);

/** SQL for the `id`, first `seq` and `folded` fields of each row whose first event, `opening`, meets a condition. */
export const foldedRows = (orgId, entity, condition) => sql`
  SELECT opening."entityId" AS id, opening.seq, coalesce((
    SELECT ${fieldsOf('opening')} || jsonb_object_agg(field.key, field.value ORDER BY other.seq)
    FROM audit_events other, jsonb_each(${fieldsOf('other')}) field
    WHERE ${SAME_ROW} AND other.seq > opening.seq), ${fieldsOf('opening')}) AS folded
  FROM audit_events opening
  WHERE opening."orgId" = ${orgId} AND opening.entity = ${entity} AND ${condition}
    AND (SELECT 1 FROM audit_events other WHERE ${SAME_ROW} AND other.seq < opening.seq LIMIT 1) IS NULL`;

/** The condition that a row's first event lies in `(after, last]`. */
export const openedIn = (after, last) => sql`opening.seq > ${after} AND opening.seq <= ${last}`;

/** Yields spans `{ after, last, count }` of `seq` that each hold a page of one entity's events. */
export async function* spansOf(orgId, entity) {
  for (let after = -1; ;) {
    const { last, count } = await row(sql`
      SELECT max(seq) AS last, count(*) FROM (
        SELECT seq FROM audit_events WHERE "orgId" = ${orgId} AND entity = ${entity} AND seq > ${after} ORDER BY seq LIMIT ${SPAN}) page`);
    if (!Number.isSafeInteger(last)) return;
    yield { after, last, count };
    if (count < SPAN) return;
    after = last;
  }
}
