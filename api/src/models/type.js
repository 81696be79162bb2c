import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { BOOLEAN, INTEGER, JSONB, TEXT, UUID } = DataTypes;

const columns = {
  version: { type: INTEGER, changeable: true },
  name: { type: TEXT, changeable: true },
  defaultSeverity: { type: TEXT, changeable: true },
  workflowId: { type: UUID, changeable: true },
  fields: { type: JSONB, changeable: true },
  automations: { type: JSONB, changeable: true },
  archived: { type: BOOLEAN, changeable: true },
};

export const Type = defineRecorded('type', 'types', columns, { governs: true });
