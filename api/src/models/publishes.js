// Queries for the versions of a 'type' or a 'workflow'. Each is an event of the log, which holds the whole definition.
import { rows, sql } from '../db/query.js';

const publishes = (entity, orgId, id) => sql`FROM audit_events WHERE "entityId" = ${id} AND entity = ${entity} AND "orgId" = ${orgId}`;

/** For `trustedEvent`: the publish of one version. */
export const publishOfVersion = (entity, orgId, id, version) =>
  sql`${publishes(entity, orgId, id)} AND after ->> 'version' = ${String(version)} ORDER BY seq`;

/** For `trustedEvent`: the newest publish. */
export const newestPublish = (entity, orgId, id) => sql`${publishes(entity, orgId, id)} AND (action = 'publish' OR before IS NULL) ORDER BY seq DESC`;

/** Who published each version and when, newest first, from below version `before`. */
export const versionHistory = (entity, orgId, id, before, limit) =>
  rows(
    sql`SELECT (after ->> 'version')::int AS version, after ->> 'name' AS name, "actorId" AS "publishedBy", at AS "publishedAt"
        ${publishes(entity, orgId, id)} AND (after ->> 'version')::int < ${before} ORDER BY seq DESC LIMIT ${limit}`
  );
