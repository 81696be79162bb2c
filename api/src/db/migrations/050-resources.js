export default `
CREATE TABLE risk_assessments (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "incidentId" uuid NOT NULL,
  likelihood integer NOT NULL,
  impact integer NOT NULL,
  score integer NOT NULL,
  level text NOT NULL,
  mitigation text NOT NULL,
  "assessedBy" uuid NOT NULL,
  "assessedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON risk_assessments ("incidentId", "assessedAt");
SELECT record_table('risk', 'risk_assessments');
`;
