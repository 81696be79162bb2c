export default `
CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "orgId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  "incidentId" uuid NOT NULL,
  cause text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON alerts ("memberId", "createdAt");
`;
