import { DataTypes } from 'sequelize';
import { defineUnrecorded } from './define.js';

const { DATE, JSONB, UUID } = DataTypes;

const columns = {
  id: { type: UUID, primaryKey: true },
  orgId: UUID,
  reporterId: UUID,
  content: JSONB,
  sourceEventId: UUID,
  createdAt: DATE,
  updatedAt: DATE,
};

export const Draft = defineUnrecorded('drafts', columns);
