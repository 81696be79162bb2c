import { DataTypes } from 'sequelize';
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
  voidedAt: { type: DATE, changeable: true },
  voidedBy: { type: UUID, changeable: true },
  voidReason: { type: TEXT, changeable: true },
};

export const TimeEntry = defineRecorded('time', 'time_entries', columns);
