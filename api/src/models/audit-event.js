// What is read from the log for a member, or to decide or describe something. record/ owns the table itself.
import { empty, raw, row, rows, sql } from '../db/query.js';
import { eventsWhere, readPage } from './audit-event-pages.js';
import { ACCESS_FIELDS_OF_CASE, auditEventsVisibleTo } from './access.js';

/** A page `{ events, isFull }` of a case's history as the member may read it, oldest first. */
export const readHistory = (actor, incidentId, { cursor = -1, limit }) =>
  readPage(sql`${auditEventsVisibleTo(actor)} AND "incidentId" = ${incidentId} AND seq > ${cursor}`, { limit });

// The trail is read in the order of seq. Told only of times, it would read everything between now and the period.
const inPeriod = async ({ orgId }, from = '-infinity', to = 'infinity') => {
  const period = sql`at BETWEEN ${from} AND ${to}`;
  const { first, last } = await row(
    sql`SELECT min(seq) AS first, max(seq) AS last FROM (SELECT seq FROM audit_events WHERE "orgId" = ${orgId} AND ${period} OFFSET 0) period`
  );
  return sql`seq BETWEEN ${first} AND ${last} AND (${period}) IS TRUE`;
};

/** A page `{ events, isFull }` of the organization's trail as the member may read it, newest first. */
export const readTrail = async (actor, { entity, actorId, from, to, cursor, limit }) =>
  readPage(
    sql`${auditEventsVisibleTo(actor)}
        ${entity ? sql`AND entity = ${entity}` : empty}
        ${actorId ? sql`AND "actorId" = ${actorId}` : empty}
        ${from || to ? sql`AND ${await inPeriod(actor, from, to)}` : empty}
        ${cursor === undefined ? empty : sql`AND seq < ${cursor}`}`,
    { order: sql`seq DESC`, limit }
  );

const STEPS = raw(`seq, at, CASE WHEN entity = 'incident' THEN before END AS before, CASE WHEN entity = 'incident' THEN after END AS after`);

/** Yields a case's audit events up to a `seq` or a time. Only those that change the incident itself have a `before` and an `after`. */
export const stepsOfCase = (actor, incidentId, moment) => {
  const bound = typeof moment === 'number' ? sql`seq <= ${moment}` : sql`at <= ${moment}`;
  return eventsWhere(sql`"incidentId" = ${incidentId} AND ${bound} AND (${auditEventsVisibleTo(actor)}) IS TRUE`, STEPS);
};

/** Yields the audit events of one row, up to a `seq`. */
export const stepsOfRow = (orgId, id, lastSeq) =>
  eventsWhere(sql`"entityId" = ${id} AND seq <= ${lastSeq} AND ("orgId" = ${orgId}) IS TRUE`, raw('seq, entity, before, after'));

/** Each `{ assigneeId, at }` that a case has had, oldest first. */
export const assignmentsOf = (id) =>
  rows(
    sql`SELECT after ->> 'assigneeId' AS "assigneeId", at FROM audit_events
        WHERE "incidentId" = ${id} AND entity = 'incident' AND after -> 'assigneeId' IS NOT NULL ORDER BY seq`
  );

/** Each time that a member of the organization was renamed, as `{ seq, id, name }` with the name that they had before. */
export const renamesIn = (orgId) =>
  rows(
    sql`SELECT seq, "entityId" AS id, before ->> 'displayName' AS name FROM audit_events
        WHERE "orgId" = ${orgId} AND entity = 'member' AND before ->> 'displayName' IS NOT NULL ORDER BY seq`
  );

/** The transitions that any of some cases made at any of some times. */
export const transitionsAt = (incidentIds, times) =>
  rows(
    sql`SELECT "incidentId", "actorId", at, reason, after ->> 'status' AS status FROM audit_events
        WHERE "incidentId" = ANY(${incidentIds}::uuid[]) AND at = ANY(${times}::timestamptz[]) AND action = 'transition'`
  );

/** Whether a case has at least so many audit events. */
export const hasAuditEvents = async (incidentId, count) =>
  (await readPage(sql`"incidentId" = ${incidentId}`, { columns: raw('seq'), limit: count })).isFull;

/** What `isToldOf` judges, for some logs `{ orgId, next }`: one row for each kind of change and set of people concerned, with its last `seq`. */
export const changesSince = (logs) =>
  rows(
    sql`SELECT log."orgId", max(e.seq) AS seq, e.entity, concerned.incident,
          CASE WHEN e.entity = 'incident' THEN e.before ->> 'assigneeId' END AS "formerAssigneeId",
          CASE e.entity
            WHEN 'shift' THEN (SELECT "memberId" FROM shifts WHERE id = e."entityId")
            WHEN 'activity' THEN (SELECT s."memberId" FROM activity_entries a JOIN shifts s ON s.id = a."shiftId" WHERE a.id = e."entityId")
            WHEN 'reset' THEN (SELECT "memberId" FROM resets WHERE id = e."entityId")
            WHEN 'password' THEN e."actorId"
          END AS "ownerId"
        FROM unnest(${logs.map(({ orgId }) => orgId)}::uuid[], ${logs.map(({ next }) => next)}::bigint[]) log("orgId", next)
          JOIN LATERAL (SELECT * FROM audit_events WHERE "orgId" = log."orgId" AND seq >= log.next OFFSET 0) e ON true
          LEFT JOIN LATERAL (SELECT ${ACCESS_FIELDS_OF_CASE} AS incident FROM incidents i WHERE id = e."incidentId" OFFSET 0) concerned ON true
        GROUP BY 1, 3, 4, 5, 6`
  );

/** How many audit events an organization has stored below a `size`. */
export const countAuditEvents = async (orgId, size) =>
  (await row(sql`SELECT count(*) FROM audit_events WHERE "orgId" = ${orgId} AND seq < ${size}`)).count;

/** The selections that a bundle makes from the audit events under a checkpoint's `size`. Each yields them in the log's order. */
export const signedAuditEvents = (orgId, size) => {
  const where = (condition) => eventsWhere(sql`"orgId" = ${orgId} AND seq < ${size} AND ${condition}`);
  return {
    ofCase: (id) => where(sql`"incidentId" = ${id}`),
    ofTheRecord: () => where(sql`entity = 'record' AND action IN ('resume', 'restore', 'mismatch')`),
    publishOf: (id, version) => where(sql`"entityId" = ${id} AND action = 'publish' AND after ->> 'version' = ${String(version)}`),
    naming: (ids) => where(sql`entity IN ('organization', 'member', 'site') AND "entityId" = ANY(${ids}::uuid[])`),
  };
};
