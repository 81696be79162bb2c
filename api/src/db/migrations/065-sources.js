export default `
CREATE TABLE sources (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  name text NOT NULL,
  mapping jsonb NOT NULL,
  active boolean NOT NULL,
  rotations integer NOT NULL,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON sources ("orgId");
SELECT record_table('source', 'sources', '{name,mapping,active,rotations}');

-- An event's id is derived from its source and the sender's id, so the primary key is what keeps duplicates out.
CREATE TABLE external_events (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "sourceId" uuid NOT NULL,
  "sourceName" text NOT NULL,
  "externalId" text NOT NULL,
  "eventType" text NOT NULL,
  "occurredAt" timestamptz(3) NOT NULL,
  "timeNote" text,
  "siteName" text NOT NULL,
  "siteId" uuid,
  payload jsonb,
  "receivedAt" timestamptz(3) NOT NULL,
  state text NOT NULL,
  "handledBy" uuid,
  "dismissReason" text,
  "draftId" uuid,
  "incidentId" uuid
);
CREATE INDEX ON external_events ("orgId", "receivedAt", "occurredAt", id);
CREATE INDEX ON external_events ("orgId", state, "receivedAt", "occurredAt", id);
CREATE INDEX ON external_events ("handledBy") WHERE "draftId" IS NOT NULL;
SELECT record_table('event', 'external_events', '{state,handledBy,dismissReason,draftId,incidentId}');

-- Outside the record: the keyed hash of a source's secret, and how its last deliveries fared.
CREATE TABLE source_links (
  "sourceId" uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "secretHash" text NOT NULL,
  "lastAcceptedAt" timestamptz(3),
  "lastRefusal" jsonb,
  sample jsonb
);
`;
