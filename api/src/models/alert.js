import { DataTypes } from 'sequelize';
import { Problem } from '#rules/problem';
import { inTransaction, row, rows, sql } from '../db/query.js';
import { canMail } from '../mail/send.js';
import { defineUnrecorded } from './define.js';

const { BIGINT, DATE, INTEGER, TEXT, UUID } = DataTypes;

const columns = {
  id: { type: UUID, primaryKey: true },
  seq: BIGINT,
  orgId: UUID,
  memberId: UUID,
  incidentId: UUID,
  cause: TEXT,
  severity: TEXT,
  siteId: UUID,
  dueAt: DATE,
  createdAt: DATE,
  acknowledgedAt: DATE,
  mailAt: DATE,
  mailTries: INTEGER,
  mailOutcome: TEXT,
};

export const Alert = defineUnrecorded('alerts', columns);

/** The order in which waiting e-mails are sent: critical first, overdue last. */
export const MAIL_ORDER = sql`cause <> 'critical', cause = 'overdue', "mailAt"`;

export const CHANNEL = 'alerts';

const TESTS_A_MINUTE = 5;

/** When a new alert's e-mail is first tried. */
export const FIRST_MAIL = sql`CASE WHEN ${canMail} THEN now() END`;

/**
 * Tells every server process some news, once the transaction commits. `{ orgId }` alone says that there are new alerts. It may add an
 * alert that was `acknowledged`, or a `change` that is not in the log.
 */
export const broadcast = (news) => rows(sql`SELECT pg_notify(${CHANNEL}, ${JSON.stringify(news)})`);

/** Runs `store`, which inserts alerts. The organization's lock makes one member's alerts commit in the order of their `seq`. */
export const raiseUnderLock = (orgId, store) =>
  inTransaction(async () => {
    await rows(sql`SELECT lock_record(${orgId})`);
    const stored = await store();
    await broadcast({ orgId });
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
  await broadcast({ orgId });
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

export const markAcknowledged = (id, now) => rows(sql`UPDATE alerts SET "acknowledgedAt" = ${now} WHERE id = ${id}`);
