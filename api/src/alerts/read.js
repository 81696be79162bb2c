import { canRead } from '#rules/access/cases';
import { Problem } from '#rules/problem';
import { empty, rows, sql } from '../db/query.js';

// An overdue alert lapses once its case moves on.
const IS_OPEN = sql`(a."acknowledgedAt" IS NULL AND (a."dueAt" IS NULL OR a."dueAt" IS NOT DISTINCT FROM i."dueAt"))`;

const selectAlerts = (rest) =>
  sql`SELECT a.id, a.seq, a."memberId", a."incidentId", a.cause, a.severity, a."createdAt", a."acknowledgedAt", ${IS_OPEN} AS open,
        i.number, s.name AS "siteName", s."timeZone", a."orgId", i."reporterId", i."assigneeId", m.role
      FROM alerts a JOIN members m ON m.id = a."memberId" LEFT JOIN incidents i ON i.id = a."incidentId" LEFT JOIN sites s ON s.id = a."siteId"
      ${rest}`;

// A rule may alert officers, who learn the number, severity and site of a case that they cannot open.
const viewOf = ({ orgId, reporterId, assigneeId, role, ...alert }) => ({
  ...alert,
  canOpen: alert.incidentId !== null && canRead({ orgId, reporterId, assigneeId }, { id: alert.memberId, orgId, role }),
});

const findAlerts = async (rest) => (await rows(selectAlerts(rest))).map(viewOf);

/** A member's alerts, newest first, with one row more than `limit`. Test alerts are left out. */
export const listAlerts = (actor, { state, cause, cursor, limit }) =>
  findAlerts(
    sql`WHERE a."memberId" = ${actor.id} AND a.cause <> 'test' ${state ? sql`AND ${IS_OPEN}` : empty} ${cause ? sql`AND a.cause = ${cause}` : empty}
        ${cursor === undefined ? empty : sql`AND a.seq < ${cursor}`} ORDER BY a.seq DESC LIMIT ${limit + 1}`
  );

/** The alerts with these ids, whoever they are for. */
export const alertsById = (ids) => findAlerts(sql`WHERE a.id = ANY(${ids}::uuid[])`);

/** One of the member's own alerts about a case, or a 404. */
export const readAlert = async (actor, id) => {
  const [alert] = await alertsById([id]);
  if (alert?.memberId !== actor.id || alert.cause === 'test') throw new Problem('not_found');
  return alert;
};

/** Where a device resumes. An alert that is not known, as after a restore, counts as none. */
export const seqOfAlert = async (memberId, id = null) =>
  (await rows(sql`SELECT seq FROM alerts WHERE id = ${id} AND "memberId" = ${memberId}`))[0]?.seq ?? 0;

/** For each device `{ sessionId, seq }` that is still signed in, up to `limit` open alerts after its `seq`: one list a device, in one query. */
export const alertsAwaiting = async (devices, limit) => {
  const awaiting = selectAlerts(
    sql`WHERE a."memberId" = sessions."memberId" AND a.seq > device.seq AND m.active AND ${IS_OPEN}
        AND (a.cause <> 'test' OR a."createdAt" > now() - interval '1 minute') ORDER BY a.seq LIMIT ${limit}`
  );
  const found = await rows(
    sql`SELECT device.place, alert.*
        FROM unnest(${devices.map(({ sessionId }) => sessionId)}::uuid[], ${devices.map(({ seq }) => seq)}::bigint[]) WITH ORDINALITY device(id, seq, place)
          JOIN sessions ON sessions.id = device.id, LATERAL (${awaiting}) alert ORDER BY alert.seq`
  );
  const lists = devices.map(() => []);
  for (const { place, ...alert } of found) lists[place - 1].push(viewOf(alert));
  return lists;
};

/** Each time that a case raised alerts, newest first: how many members it reached, who acknowledged as the log has it, and the caller's own open alert. */
export const roundsOfAlerts = (actor, incidentId) =>
  rows(
    sql`SELECT a."createdAt", CASE WHEN bool_or(a.cause = 'critical') THEN 'critical' ELSE min(a.cause) END AS cause, count(*) AS recipients,
          min(a.id::text) FILTER (WHERE a."memberId" = ${actor.id} AND ${IS_OPEN}) AS "openAlertId",
          coalesce(jsonb_agg(jsonb_build_object('memberId', e."actorId", 'at', to_char(e.at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
            ORDER BY e.seq) FILTER (WHERE e.id IS NOT NULL), '[]') AS acknowledgements
        FROM alerts a JOIN incidents i ON i.id = a."incidentId" LEFT JOIN audit_events e ON e."entityId" = a.id AND e.entity = 'alert'
        WHERE a."incidentId" = ${incidentId} GROUP BY a."createdAt" ORDER BY a."createdAt" DESC`
  );
