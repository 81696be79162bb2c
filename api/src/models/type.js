import { DataTypes } from 'sequelize';
import { sequelize } from '../db/sequelize.js';

const { BOOLEAN, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const Type = sequelize.define(
  'Type',
  {
    id: { type: UUID, primaryKey: true },
    orgId: UUID,
    version: INTEGER,
    name: TEXT,
    defaultSeverity: TEXT,
    workflowId: UUID,
    fields: JSONB,
    automations: JSONB,
    archived: BOOLEAN,
  },
  { tableName: 'types' }
);
