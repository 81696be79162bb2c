import { DataTypes } from 'sequelize';
import { keptPayload } from '#rules/inbox/payload';
import { Problem } from '#rules/problem';
import { row, sql } from '../db/query.js';
import { defineRecorded } from './define.js';
import { listInOrganization } from './in-organization.js';
import { SourceLink } from './source-link.js';

const { BOOLEAN, DATE, INTEGER, JSONB, TEXT } = DataTypes;

const columns = {
  name: { type: TEXT, changeable: true },
  mapping: { type: JSONB, changeable: true },
  active: { type: BOOLEAN, changeable: true },
  rotations: { type: INTEGER, changeable: true },
  createdAt: DATE,
};

export const Source = defineRecorded('source', 'sources', columns, { governs: true });

/** A source with its `secretHash`, whichever organization it belongs to, or undefined. */
export const findSender = (id) =>
  row(sql`SELECT s.*, l."secretHash", l."lastRefusal" IS NOT NULL AS "isRefusalKept"
          FROM sources s JOIN source_links l ON l."sourceId" = s.id WHERE s.id = ${id}`);

// A sample or a refusal stays until the next delivery, so it may be older than the rules for secrets.
const withSecretsHidden = (source) => ({ ...source, lastRefusal: keptPayload(source.lastRefusal), sample: keptPayload(source.sample) });

/** A source with how its last deliveries fared and a `sample` of the last payload, or a 404. */
export const readSource = async ({ orgId }, id) => {
  const source = await row(
    sql`SELECT s.*, l."lastAcceptedAt", l."lastRefusal", l.sample FROM sources s LEFT JOIN source_links l ON l."sourceId" = s.id
        WHERE s.id = ${id} AND s."orgId" = ${orgId}`
  );
  if (!source) throw new Problem('not_found');
  return withSecretsHidden(source);
};

/** The organization's sources, each with how its last deliveries fared. */
export const listSources = async (actor, query) => {
  const sources = await listInOrganization(Source, actor, query);
  const attributes = [['sourceId', 'id'], 'lastAcceptedAt', 'lastRefusal'];
  const links = await SourceLink.findAll({ where: { sourceId: sources.map(({ id }) => id) }, attributes });
  return sources.map((source) => withSecretsHidden({ ...source, ...links.find(({ id }) => id === source.id) }));
};
