import { DataTypes } from 'sequelize';
import { voidColumns } from './amendments.js';
import { defineRecorded } from './define.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

const columns = {
  incidentId: UUID,
  memberId: UUID,
  minutes: INTEGER,
  category: TEXT,
  startedAt: DATE,
  workedAt: DATE,
  createdAt: DATE,
  ...voidColumns(),
};

export const TimeEntry = defineRecorded('time', 'time_entries', columns);
