import { DataTypes } from 'sequelize';
import { defineUnrecorded } from './define.js';

const { BIGINT, DATE, INTEGER, TEXT, UUID } = DataTypes;

const columns = {
  id: { type: UUID, primaryKey: true },
  seq: BIGINT,
  orgId: UUID,
  memberId: UUID,
  incidentId: UUID,
  cause: TEXT,
  severity: TEXT,
  siteId: UUID,
  dueAt: DATE,
  createdAt: DATE,
  acknowledgedAt: DATE,
  mailAt: DATE,
  mailTries: INTEGER,
  mailOutcome: TEXT,
};

export const Alert = defineUnrecorded('alerts', columns);
