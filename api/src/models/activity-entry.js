import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { DATE, TEXT, UUID } = DataTypes;

const columns = {
  shiftId: UUID,
  kind: TEXT,
  start: DATE,
  end: DATE,
  note: TEXT,
  incidentId: UUID,
};

export const ActivityEntry = defineRecorded('activity', 'activity_entries', columns);
