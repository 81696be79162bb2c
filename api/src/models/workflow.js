import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { INTEGER, JSONB, TEXT } = DataTypes;

const columns = {
  version: { type: INTEGER, changeable: true },
  name: { type: TEXT, changeable: true },
  statuses: { type: JSONB, changeable: true },
  statusIds: { type: JSONB, changeable: true },
  transitions: { type: JSONB, changeable: true },
  closedStatuses: { type: JSONB, changeable: true },
  dueHours: { type: JSONB, changeable: true },
};

export const Workflow = defineRecorded('workflow', 'workflows', columns, { governs: true });
