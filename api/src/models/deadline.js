import { DataTypes } from 'sequelize';
import { rows, sql } from '../db/query.js';
import { FIRST_MAIL, raiseUnderLock } from './alert.js';
import { defineUnrecorded } from './define.js';

const { DATE, UUID } = DataTypes;

const columns = {
  incidentId: { type: UUID, primaryKey: true },
  orgId: UUID,
  dueAt: DATE,
};

export const Deadline = defineUnrecorded('deadlines', columns);

const OVERDUE_BATCH = 50;

/** Alerts the directors and the assignee of cases whose due time has passed. The process that removes a deadline is the one to alert. */
export const raiseOverdueAlerts = async () => {
  const late = await rows(sql`SELECT DISTINCT "orgId" FROM (SELECT "orgId" FROM deadlines WHERE "dueAt" < now() ORDER BY "dueAt" LIMIT 1000) first`);
  for (const { orgId } of late) {
    await raiseUnderLock(orgId, () =>
      rows(
        sql`WITH passed AS (
              DELETE FROM deadlines WHERE "incidentId" = ANY(ARRAY(
                SELECT "incidentId" FROM deadlines WHERE "orgId" = ${orgId} AND "dueAt" < now() ORDER BY "dueAt" LIMIT ${OVERDUE_BATCH}))
              RETURNING "incidentId", "dueAt")
            INSERT INTO alerts ("orgId", "memberId", "incidentId", cause, severity, "siteId", "dueAt", "mailAt")
            SELECT i."orgId", m.id, i.id, 'overdue', i.severity, i."siteId", passed."dueAt", ${FIRST_MAIL}
            FROM passed JOIN incidents i ON i.id = passed."incidentId"
              JOIN members m ON m."orgId" = i."orgId" AND m.active AND (m.role = 'director' OR m.id = i."assigneeId")
            ON CONFLICT DO NOTHING`
      )
    );
  }
};
