// Every alert is stored here, in a transaction that holds its organization's lock.
import { Problem } from '#rules/problem';
import { inTransaction, row, rows, sql } from '../db/query.js';
import { canMail } from '../mail/send.js';

export const CHANNEL = 'alerts';

const OVERDUE_BATCH = 50;
const TESTS_A_MINUTE = 5;
const FIRST_MAIL = sql`CASE WHEN ${canMail} THEN now() END`;

/** Tells every process, once the transaction commits. News that holds only `orgId` means that there are new alerts. `change` is one that the log lacks. */
export const announce = (news) => rows(sql`SELECT pg_notify(${CHANNEL}, ${JSON.stringify(news)})`);

const raiseUnderLock = (orgId, store) =>
  inTransaction(async () => {
    await rows(sql`SELECT lock_record(${orgId})`);
    const stored = await store();
    await announce({ orgId });
    return stored;
  });

/** Stores one alert for each active member whose role is named, inside the transaction of the change that caused it. */
export const raiseAlerts = async ({ id, orgId, severity, siteId }, alerts) => {
  const rolesOf = (some) => some.flatMap(({ roles }) => roles);
  const critical = rolesOf(alerts.filter(({ cause }) => cause === 'critical'));
  await rows(
    sql`INSERT INTO alerts ("orgId", "memberId", "incidentId", cause, severity, "siteId", "mailAt")
        SELECT "orgId", id, ${id}, CASE WHEN role = ANY(${critical}) THEN 'critical' ELSE 'automation' END, ${severity}, ${siteId}, ${FIRST_MAIL}
        FROM members WHERE "orgId" = ${orgId} AND active AND role = ANY(${rolesOf(alerts)})`
  );
  await announce({ orgId });
};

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

/** Sends a member an alert about no case, along the path of a real one. Returns its `id`. */
export const raiseTestAlert = ({ id, orgId }) =>
  raiseUnderLock(orgId, async () => {
    const { count } = await row(
      sql`SELECT count(*) FROM alerts WHERE "incidentId" IS NULL AND "memberId" = ${id}
          AND "createdAt" BETWEEN now() - interval '1 minute' AND now() + interval '1 minute'`
    );
    if (count >= TESTS_A_MINUTE) throw new Problem('too_fast', `You can send ${TESTS_A_MINUTE} test alerts a minute. Wait a little.`);
    return row(sql`INSERT INTO alerts ("orgId", "memberId", cause, "mailAt") VALUES (${orgId}, ${id}, 'test', ${FIRST_MAIL}) RETURNING id`);
  });
