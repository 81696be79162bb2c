import { DataTypes } from 'sequelize';
import { defineUnrecorded } from './define.js';

const { DATE, UUID } = DataTypes;

const columns = {
  incidentId: { type: UUID, primaryKey: true },
  orgId: UUID,
  dueAt: DATE,
};

export const Deadline = defineUnrecorded('deadlines', columns);
