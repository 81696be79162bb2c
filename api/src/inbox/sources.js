import { randomBytes } from 'node:crypto';
import { readDelivery } from '#rules/inbox/delivery';
import { keptPayload, SECRET_BYTES, SECRET_PREFIX } from '#rules/inbox/payload';
import { isSame } from '#rules/forms/values';
import { Problem } from '#rules/problem';
import { row, rows, sql } from '../db/query.js';
import { broadcast } from '../models/alert.js';
import { keyedHash, sameHash } from '../secrets.js';
import { sitesOf } from '../settings/sites.js';

// Bound to the source and its count of rotations, so a hash copied from another row or from an older backup opens nothing.
const hashOf = ({ orgId, id, rotations }, secret) => keyedHash('source', JSON.stringify([orgId, id, rotations, secret]));

export const newSecret = () => SECRET_PREFIX + randomBytes(SECRET_BYTES).toString('hex');

export const storeSecret = (source, secret) =>
  rows(sql`INSERT INTO source_links VALUES (${source.id}, ${source.orgId}, ${hashOf(source, secret)})
           ON CONFLICT ("sourceId") DO UPDATE SET "secretHash" = excluded."secretHash"`);

/** A source with its `secretHash`, whichever organization it belongs to, or undefined. */
export const findSender = (id) =>
  row(sql`SELECT s.*, l."secretHash", l."lastRefusal" IS NOT NULL AS "isRefusalKept"
          FROM sources s JOIN source_links l ON l."sourceId" = s.id WHERE s.id = ${id}`);

export const isSecretOf = (sender, secret) => sameHash(hashOf(sender, secret), sender.secretHash);

// A sample or a refusal stays until the next delivery, so it may be older than the rules for secrets.
const shown = (source) => ({ ...source, lastRefusal: keptPayload(source.lastRefusal), sample: keptPayload(source.sample) });

/** A source with how its last deliveries fared and a `sample` of the last payload, or a 404. */
export const readSource = async ({ orgId }, id) => {
  const source = await row(
    sql`SELECT s.*, l."lastAcceptedAt", l."lastRefusal", l.sample FROM sources s LEFT JOIN source_links l ON l."sourceId" = s.id
        WHERE s.id = ${id} AND s."orgId" = ${orgId}`
  );
  if (!source) throw new Problem('not_found');
  return shown(source);
};

/** Sources, each with how its last deliveries fared. */
export const withDeliveries = async (sources) => {
  const ids = sources.map(({ id }) => id);
  const links = await rows(sql`SELECT "sourceId" AS id, "lastAcceptedAt", "lastRefusal" FROM source_links WHERE "sourceId" = ANY(${ids}::uuid[])`);
  return sources.map((source) => shown({ ...source, ...links.find(({ id }) => id === source.id) }));
};

/** Whether a director's `change` does away with the cause of a source's last refusal. */
export const mendsRefusal = async ({ orgId, lastRefusal, sample, mapping }, change, now) => {
  if (lastRefusal?.status === 403) return change.active === true;
  if (lastRefusal?.status !== 422 || !change.mapping || isSame(change.mapping, mapping)) return false;
  return !readDelivery(sample, { mapping: change.mapping, sites: await sitesOf(orgId), now }).problem;
};

export const forgetRefusal = ({ id }) => rows(sql`UPDATE source_links SET "lastRefusal" = NULL WHERE "sourceId" = ${id}`);

const lastNoted = new Map();

/** Keeps how a delivery fared, for the director. A run of deliveries that fare alike is written once a second. */
export const noteDelivery = async ({ id: sourceId, orgId, isRefusalKept }, { at, problem, sample }) => {
  const outcome = `${at.slice(0, 19)} ${problem?.message}`;
  if (lastNoted.get(sourceId) === outcome && (!problem || isRefusalKept)) return;
  lastNoted.set(sourceId, outcome);
  const result = problem
    ? sql`"lastRefusal" = ${JSON.stringify({ at, status: problem.status, message: problem.message })}`
    : sql`"lastAcceptedAt" = ${at}`;
  await rows(
    sql`UPDATE source_links SET ${result}, sample = coalesce(${JSON.stringify(sample) ?? null}::jsonb, sample) WHERE "sourceId" = ${sourceId}`
  );
  await broadcast({ orgId, change: { entity: 'source' } });
};
