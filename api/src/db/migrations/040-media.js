export default `
CREATE TABLE media (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "incidentId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  kind text NOT NULL,
  "sizeBytes" integer NOT NULL,
  sha256 text NOT NULL,
  "uploadState" text NOT NULL,
  "storageKey" text,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON media ("incidentId");
SELECT record_table('media', 'media', '{uploadState,storageKey}');
`;
