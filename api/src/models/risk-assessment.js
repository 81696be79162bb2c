import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

const columns = {
  incidentId: UUID,
  ordinal: INTEGER,
  likelihood: INTEGER,
  impact: INTEGER,
  score: INTEGER,
  level: TEXT,
  mitigation: TEXT,
  assessedBy: UUID,
  assessedAt: DATE,
};

export const RiskAssessment = defineRecorded('risk', 'risk_assessments', columns);
