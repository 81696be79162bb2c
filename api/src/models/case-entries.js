// The queries that notes, files, risk assessments, time entries and expenses share. Each takes the entity's model.
import { raw, row, rows, sql } from '../db/query.js';
import { auditEventsVisibleTo } from './access.js';

/** A case's entries that the member may read, in the order in which they joined the record, after the `seq` in `cursor`. */
export const findEntries = (actor, Model, incidentId, { cursor, limit }) =>
  rows(
    // IS TRUE keeps the planner on the case's own index, and off the organization's.
    sql`SELECT entry.*, seq FROM audit_events JOIN ${raw(Model.tableName)} entry ON entry.id = "entityId"
        WHERE audit_events."incidentId" = ${incidentId} AND entity = ${Model.options.entity} AND before IS NULL AND seq > ${cursor}
          AND (${auditEventsVisibleTo(actor)}) IS TRUE
        ORDER BY seq LIMIT ${limit}`
  );

/** One entry as it is stored, or undefined. It is for a decision, or for the reply to the member's own write of it. */
export const storedEntry = ({ orgId }, Model, incidentId, id) =>
  row(sql`SELECT * FROM ${raw(Model.tableName)} WHERE id = ${id} AND "incidentId" = ${incidentId} AND "orgId" = ${orgId}`);
