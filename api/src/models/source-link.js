import { DataTypes } from 'sequelize';
import { defineUnrecorded } from './define.js';

const { DATE, JSONB, TEXT, UUID } = DataTypes;

const columns = {
  sourceId: { type: UUID, primaryKey: true },
  orgId: UUID,
  secretHash: TEXT,
  lastAcceptedAt: DATE,
  lastRefusal: JSONB,
  sample: JSONB,
};

export const SourceLink = defineUnrecorded('source_links', columns);

export const forgetRefusal = ({ id }) => SourceLink.update({ lastRefusal: null }, { where: { sourceId: id } });
