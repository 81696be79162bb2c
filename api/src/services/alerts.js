import { rows, sql } from '../db/query.js';

/** Stores one alert for each active member whose role is named, inside the transaction of the change that caused it. */
export const raiseAlerts = (incident, alerts) =>
  rows(
    sql`INSERT INTO alerts ("orgId", "memberId", "incidentId", cause)
        SELECT "orgId", id, ${incident.id}, ${alerts[0].cause} FROM members
        WHERE "orgId" = ${incident.orgId} AND active AND role = ANY(${alerts.flatMap(({ roles }) => roles)})`
  );
