import { DataTypes } from 'sequelize';
import { sequelize } from '../db/sequelize.js';

const { INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const Workflow = sequelize.define(
  'Workflow',
  {
    id: { type: UUID, primaryKey: true },
    orgId: UUID,
    version: INTEGER,
    name: TEXT,
    statuses: JSONB,
    transitions: JSONB,
    closedStatuses: JSONB,
    dueHours: JSONB,
  },
  { tableName: 'workflows' }
);
