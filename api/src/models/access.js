// The policy of rules/access/, as SQL. Every query that serves a member takes its condition from here.
import { TRAIL_ROLES } from '#rules/access/audit';
import { ACCESS_FIELDS } from '#rules/access/cases';
import { INBOX_ROLES } from '#rules/access/inbox';
import { seesAllShifts } from '#rules/access/shifts';
import { CASE_ROLES } from '#rules/vocabulary';
import { join, raw, sql } from '../db/query.js';

const EVERY_CASE = [sql`true`];

// `canRead` within the organization, as conditions on `incidents i`. They must not overlap, since a list reads each from its own index.
const readableCases = ({ id, role }) => {
  if (CASE_ROLES.includes(role)) return EVERY_CASE;
  return [sql`i."reporterId" = ${id}`, sql`i."assigneeId" = ${id} AND i."reporterId" <> ${id}`];
};

/** Whether a query may skip looking up each row's case. */
export const readsEveryCase = (actor) => readableCases(actor) === EVERY_CASE;

/** `canRead`, as separate conditions on `incidents i`. */
export const caseScopesOf = (actor) => readableCases(actor).map((condition) => sql`i."orgId" = ${actor.orgId} AND (${condition})`);

/** `canRead`, as one condition on `incidents i`. */
export const casesVisibleTo = (actor) => join(caseScopesOf(actor), ') OR (', '((', '))');

/** `knowsOf`, on `incidents i`. */
export const casesKnownTo = (actor) =>
  sql`(${casesVisibleTo(actor)} OR i."orgId" = ${actor.orgId} AND i."pastAssigneeIds" @> to_jsonb(${actor.id}::text))`;

const readsCase = (actor, incidentId) =>
  readsEveryCase(actor) ? sql`true` : sql`EXISTS (SELECT FROM incidents i WHERE i.id = ${incidentId} AND ${casesVisibleTo(actor)})`;

const hasRole = (actor, roles) => (roles.includes(actor.role) ? sql`true` : sql`false`);

/** `canReadAuditEvent`, on `audit_events`. A note, a file, an assessment or a cost is listed if the audit event that added it may be read. */
export const auditEventsVisibleTo = (actor) => {
  const incidentId = sql`audit_events."incidentId"`;
  const ofCases = readsCase(actor, incidentId);
  const readable = TRAIL_ROLES.includes(actor.role) ? sql`${incidentId} IS NULL OR ${ofCases}` : sql`${incidentId} IS NOT NULL AND ${ofCases}`;
  return sql`audit_events."orgId" = ${actor.orgId} AND (${readable})`;
};

/** `canReadExternalEvent`, on `external_events e`. */
export const externalEventsVisibleTo = (actor) =>
  sql`e."orgId" = ${actor.orgId} AND ${hasRole(actor, INBOX_ROLES)} AND (e."incidentId" IS NULL OR ${readsCase(actor, sql`e."incidentId"`)})`;

/** `canReadShift`, on `shifts s`. */
export const shiftsVisibleTo = (actor) => sql`s."orgId" = ${actor.orgId} AND ${seesAllShifts(actor) ? sql`true` : sql`s."memberId" = ${actor.id}`}`;

/** `canReadAlert`, on `alerts a`. */
export const alertsVisibleTo = (actor) => sql`a."memberId" = ${actor.id}`;

/** What `canRead` needs of `incidents i`, as JSON. It is for a query that serves many members at once, and leaves the policy to judge each. */
export const ACCESS_FIELDS_OF_CASE = raw(`jsonb_build_object(${ACCESS_FIELDS.map((field) => `'${field}', i."${field}"`)})`);
