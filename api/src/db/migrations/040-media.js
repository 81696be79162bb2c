export default `
-- An announced item has its hash from the start. What only the file can tell is null until it arrives.
CREATE TABLE media (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "incidentId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  kind text NOT NULL,
  "sizeBytes" integer NOT NULL,
  sha256 text NOT NULL,
  "uploadState" text NOT NULL,
  "storageKey" text UNIQUE,
  "mimeType" text,
  "durationSeconds" integer,
  "createdAt" timestamptz(3) NOT NULL,
  "sealedAt" timestamptz(3),
  "sealedBy" uuid,
  "sealReason" text
);
CREATE INDEX ON media ("incidentId");

-- Uploads to a draft, outside the record. One whose draft is gone waits here only until its file has been removed.
CREATE TABLE draft_media (LIKE media INCLUDING INDEXES);
ALTER TABLE draft_media ALTER "incidentId" DROP NOT NULL;

SELECT record_table('media', 'media', '{uploadState,storageKey,mimeType,durationSeconds,sealedAt,sealedBy,sealReason}');
`;
