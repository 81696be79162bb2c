// The assessment that was made last governs. A list and the dashboard find it from these indexes alone.
export default `
CREATE INDEX ON risk_assessments ("incidentId", "assessedAt", ordinal) INCLUDE (level);
DROP INDEX "risk_assessments_orgId_incidentId_ordinal_score_level_idx";
CREATE INDEX ON risk_assessments ("orgId", "incidentId") INCLUDE ("assessedAt", ordinal, score, level) WHERE level IN ('high', 'extreme');
`;
