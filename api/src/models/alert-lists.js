// Reading alerts: for their member's screens, devices and e-mail.
import { canReadAlert } from '#rules/access/audience';
import { shownAlert } from '#rules/access/parts';
import { Problem } from '#rules/problem';
import { empty, row, rows, sql } from '../db/query.js';
import { ACCESS_FIELDS_OF_CASE, alertsVisibleTo, casesVisibleTo } from './access.js';

// An overdue alert lapses once its case moves on.
const IS_OPEN = sql`(a."acknowledgedAt" IS NULL AND (a."dueAt" IS NULL OR a."dueAt" IS NOT DISTINCT FROM i."dueAt"))`;

const selectAlerts = (rest) =>
  sql`SELECT a.id, a.seq, a."memberId", a."incidentId", a.cause, a.severity, a."createdAt", a."acknowledgedAt", ${IS_OPEN} AS open,
        i.number, s.name AS "siteName", s."timeZone", ${ACCESS_FIELDS_OF_CASE} AS incident, to_jsonb(m) AS member
      FROM alerts a JOIN members m ON m.id = a."memberId" LEFT JOIN incidents i ON i.id = a."incidentId" LEFT JOIN sites s ON s.id = a."siteId"
      ${rest}`;

const viewOf = ({ incident, member, ...alert }) => shownAlert(alert, incident, member);

const findAlerts = async (rest) => (await rows(selectAlerts(rest))).map(viewOf);

/** A member's alerts, newest first, with one row more than `limit`. Test alerts are left out. */
export const listAlerts = (actor, { state, cause, cursor, limit }) =>
  findAlerts(
    sql`WHERE ${alertsVisibleTo(actor)} AND a.cause <> 'test' ${state ? sql`AND ${IS_OPEN}` : empty} ${cause ? sql`AND a.cause = ${cause}` : empty}
        ${cursor === undefined ? empty : sql`AND a.seq < ${cursor}`} ORDER BY a.seq DESC LIMIT ${limit + 1}`
  );

/** An alert as its own member gets it, or undefined. */
export const findAlert = async (id) => (await findAlerts(sql`WHERE a.id = ${id}`))[0];

/** One of the member's own alerts about a case, or a 404. */
export const readAlert = async (actor, id) => {
  const alert = await findAlert(id);
  if (!alert || !canReadAlert(alert, actor) || alert.cause === 'test') throw new Problem('not_found');
  return alert;
};

/** Where a device resumes. An alert that is not known, as after a restore, counts as none. */
export const seqOfAlert = async (memberId, id = null) =>
  (await row(sql`SELECT seq FROM alerts WHERE id = ${id} AND "memberId" = ${memberId}`))?.seq ?? 0;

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
        WHERE a."incidentId" = ${incidentId} AND ${casesVisibleTo(actor)} GROUP BY a."createdAt" ORDER BY a."createdAt" DESC`
  );

/** The member's own alerts about a case that were raised by a time and are not acknowledged, oldest first. Overdue alerts are left out. */
export const unacknowledgedAlerts = (actor, incidentId, raisedBy) =>
  rows(
    sql`SELECT id, cause, "createdAt" FROM alerts a WHERE "incidentId" = ${incidentId} AND ${alertsVisibleTo(actor)}
        AND "acknowledgedAt" IS NULL AND cause <> 'overdue' AND "createdAt" <= ${raisedBy ?? 'infinity'} ORDER BY seq`
  );

/** How the e-mail of a member's latest alert fared, as `{ cause, createdAt, outcome }`, or null if it had none. */
export const latestAlertMail = async (actor) => {
  const latest = await row(
    sql`SELECT cause, "createdAt", coalesce("mailOutcome", CASE WHEN "mailAt" IS NOT NULL THEN 'sending' END) AS outcome
        FROM alerts a WHERE ${alertsVisibleTo(actor)} ORDER BY seq DESC LIMIT 1`
  );
  return latest?.outcome ? latest : null;
};
