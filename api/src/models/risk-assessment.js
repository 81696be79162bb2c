import { DataTypes } from 'sequelize';
import { empty, row, sql } from '../db/query.js';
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

/**
 * The SQL form of the rules' `governingAssessment`: a subquery for the `level`, `assessedAt` and `ordinal` of the one that governs a case.
 * With `lastSeq`, it is chosen among those that the log held by that event.
 */
export const governingOf = (incidentId, lastSeq) =>
  sql`(SELECT level, "assessedAt", ordinal FROM risk_assessments candidate WHERE candidate."incidentId" = ${incidentId}
       ${lastSeq === undefined ? empty : sql`AND EXISTS (SELECT FROM audit_events WHERE "entityId" = candidate.id AND seq <= ${lastSeq})`}
       ORDER BY "assessedAt" DESC, ordinal DESC LIMIT 1)`;

/** The `{ riskLevel, riskAssessedAt }` of a case that the member has read, now or after the event `lastSeq`. Both are null if it has no assessment. */
export const riskOf = async (incidentId, lastSeq) => {
  const governing = await row(governingOf(incidentId, lastSeq), lastSeq === undefined ? 'governing risk' : undefined);
  return { riskLevel: governing?.level ?? null, riskAssessedAt: governing?.assessedAt ?? null };
};

/** The ordinal that a case's next assessment takes. Ordinals go by arrival. */
export const nextOrdinal = async (incidentId) =>
  (await row(sql`SELECT count(*) + 1 AS ordinal FROM risk_assessments WHERE "incidentId" = ${incidentId}`)).ordinal;
