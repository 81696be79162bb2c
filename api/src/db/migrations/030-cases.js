const INCIDENT_FIELDS = `id, "orgId", number, version, "typeId", "typeVersion", "workflowId", "workflowVersion", "siteId", title, severity,
  "reportedSeverity", status, answers, location, "occurredAt", persons, "reporterId", "assigneeId", "pastAssigneeIds", "createdAt", "filedAt",
  "submittedAt", "closedAt", "dueAt", "sourceEventId", revisions`;

export default `
-- These two hold the newest version. Each publish logs the whole definition, so the log holds the older ones.
CREATE TABLE workflows (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  version integer NOT NULL,
  name text NOT NULL,
  statuses jsonb NOT NULL,
  transitions jsonb NOT NULL,
  "closedStatuses" jsonb,
  "dueHours" jsonb NOT NULL
);
CREATE INDEX ON workflows ("orgId");
SELECT record_table('workflow', 'workflows', '{version,name,statuses,transitions,closedStatuses,dueHours}');

CREATE TABLE types (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  version integer NOT NULL,
  name text NOT NULL,
  "defaultSeverity" text NOT NULL,
  "workflowId" uuid NOT NULL,
  fields jsonb NOT NULL,
  automations jsonb NOT NULL,
  archived boolean NOT NULL
);
CREATE INDEX ON types ("orgId");
SELECT record_table('type', 'types', '{version,name,defaultSeverity,workflowId,fields,automations,archived}');

-- Words without letter case, accents or punctuation. Reports and searches both go through it.
-- These two are PL/pgSQL, which is compiled once, where an SQL function would be planned again for every report.
CREATE FUNCTION search_words(content text) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  content := left(content, 50000);
  IF octet_length(content) > length(content) THEN
    content := regexp_replace(normalize(content, NFKD), '[\\u0300-\\u036f]', '', 'g');
  END IF;
  RETURN strip(to_tsvector('simple', regexp_replace(content, '[!-/:-@[-\`{-~\\u2010-\\u2027\\u00ab\\u00bb]+', ' ', 'g')));
END $$;

CREATE FUNCTION strings_of(content jsonb) RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  RETURN regexp_replace(jsonb_path_query_array(content, 'strict $.** ? (@.type() == "string")')::text, '\\\\.', ' ', 'g');
END $$;

CREATE FUNCTION search_query(typed text) RETURNS tsquery LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (SELECT string_agg(quote_literal(word) || ':*', ' & ')::tsquery FROM unnest(tsvector_to_array(search_words(typed))) word);

CREATE TABLE incidents (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  number integer NOT NULL,
  version integer NOT NULL,
  "typeId" uuid NOT NULL,
  "typeVersion" integer NOT NULL,
  "workflowId" uuid NOT NULL,
  "workflowVersion" integer NOT NULL,
  "siteId" uuid NOT NULL,
  title text NOT NULL,
  severity text NOT NULL,
  "reportedSeverity" text NOT NULL,
  status text NOT NULL,
  answers jsonb NOT NULL,
  location text NOT NULL,
  "occurredAt" timestamptz(3) NOT NULL,
  persons jsonb NOT NULL,
  "reporterId" uuid NOT NULL,
  "assigneeId" uuid,
  "pastAssigneeIds" jsonb NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "filedAt" timestamptz(3) NOT NULL,
  "submittedAt" timestamptz(3) NOT NULL,
  "closedAt" timestamptz(3),
  "dueAt" timestamptz(3),
  "sourceEventId" uuid,
  revisions jsonb NOT NULL,
  search tsvector GENERATED ALWAYS AS (search_words(title || ' ' || location || ' ' || strings_of(persons) || ' ' || strings_of(answers))) STORED,
  UNIQUE ("orgId", number)
);
-- A list follows one of these in order. The columns after the number let it pass over what other filters reject without reading the case.
CREATE INDEX ON incidents ("orgId", "typeId", number, "siteId", severity);
CREATE INDEX ON incidents ("orgId", "siteId", number, "typeId", severity);
CREATE INDEX ON incidents ("orgId", severity, number, "typeId", "siteId");
CREATE INDEX ON incidents ("orgId", lower(status), number, "typeId", "siteId", severity);
CREATE INDEX ON incidents ("orgId", "reporterId", number, "typeId", "siteId", severity, lower(status));
CREATE INDEX ON incidents ("orgId", "assigneeId", number, "typeId", "siteId", severity, lower(status)) WHERE "assigneeId" IS NOT NULL;
CREATE INDEX ON incidents ("orgId", number, "dueAt", "typeId", "siteId", severity, lower(status), "reporterId", "assigneeId") WHERE "dueAt" IS NOT NULL;
CREATE INDEX ON incidents USING gin (search);
SELECT record_table('incident', 'incidents',
  '{version,workflowId,workflowVersion,siteId,title,severity,status,answers,location,occurredAt,persons,assigneeId,pastAssigneeIds,closedAt,dueAt,revisions}');

-- apply_event calls this for a new incident. Its statement is planned once, which matters while the organization is locked.
CREATE FUNCTION store_incident(fields jsonb) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO incidents (${INCIDENT_FIELDS}) SELECT ${INCIDENT_FIELDS} FROM jsonb_populate_record(NULL::incidents, fields);
END $$;

CREATE TABLE notes (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "incidentId" uuid NOT NULL,
  "authorId" uuid NOT NULL,
  text text NOT NULL,
  "amendsId" uuid,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON notes ("incidentId");
SELECT record_table('note', 'notes');

-- Private scratch, outside the record.
CREATE TABLE drafts (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "reporterId" uuid NOT NULL,
  content jsonb NOT NULL,
  "sourceEventId" uuid,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON drafts ("reporterId");
`;
