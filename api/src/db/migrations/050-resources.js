export default `
-- "workedAt" is the time that the dashboard counts an entry under: its start, or else when it was entered.
CREATE TABLE time_entries (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "incidentId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  minutes integer NOT NULL,
  category text NOT NULL,
  "startedAt" timestamptz(3),
  "workedAt" timestamptz(3) NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "voidedAt" timestamptz(3),
  "voidedBy" uuid,
  "voidReason" text
);
CREATE INDEX ON time_entries ("orgId", "workedAt") INCLUDE ("incidentId", "memberId", minutes) WHERE "voidedAt" IS NULL;
SELECT record_table('time', 'time_entries', '{voidedAt,voidedBy,voidReason}');

CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "incidentId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  amount numeric NOT NULL,
  currency text NOT NULL,
  category text NOT NULL,
  date date NOT NULL,
  "receiptMediaId" uuid,
  "createdAt" timestamptz(3) NOT NULL,
  "voidedAt" timestamptz(3),
  "voidedBy" uuid,
  "voidReason" text
);
CREATE INDEX ON expenses ("orgId", date) INCLUDE ("incidentId", currency, amount) WHERE "voidedAt" IS NULL;
SELECT record_table('expense', 'expenses', '{voidedAt,voidedBy,voidReason}');

-- Of a case's assessments, the one with the highest ordinal governs.
CREATE TABLE risk_assessments (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "incidentId" uuid NOT NULL,
  ordinal integer NOT NULL,
  likelihood integer NOT NULL,
  impact integer NOT NULL,
  score integer NOT NULL,
  level text NOT NULL,
  mitigation text NOT NULL,
  "assessedBy" uuid NOT NULL,
  "assessedAt" timestamptz(3) NOT NULL,
  UNIQUE ("incidentId", ordinal)
);
CREATE INDEX ON risk_assessments ("orgId", "incidentId") INCLUDE (ordinal, score, level) WHERE level IN ('high', 'extreme');
SELECT record_table('risk', 'risk_assessments');

CREATE TABLE shifts (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  "siteId" uuid NOT NULL,
  start timestamptz(3) NOT NULL,
  "end" timestamptz(3),
  "endedBy" uuid,
  "endReason" text
);
CREATE UNIQUE INDEX one_open_shift ON shifts ("memberId") WHERE "end" IS NULL;
CREATE INDEX ON shifts ("orgId", start, id);
CREATE INDEX ON shifts ("orgId", "memberId", start, id);
CREATE INDEX ON shifts ("orgId", "end");
SELECT record_table('shift', 'shifts', '{end,endedBy,endReason}');

CREATE TABLE activity_entries (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "shiftId" uuid NOT NULL,
  kind text NOT NULL,
  start timestamptz(3) NOT NULL,
  "end" timestamptz(3),
  note text NOT NULL,
  "incidentId" uuid
);
CREATE INDEX ON activity_entries ("shiftId", start, id);
SELECT record_table('activity', 'activity_entries');

CREATE TABLE dashboards (id uuid PRIMARY KEY, "orgId" uuid NOT NULL UNIQUE, widgets jsonb NOT NULL);
SELECT record_table('dashboard', 'dashboards', '{widgets}');

-- The dashboard counts from these indexes alone.
CREATE INDEX ON incidents ("orgId", "occurredAt") INCLUDE ("siteId", "typeId", severity, "closedAt", "reporterId", "assigneeId");
CREATE INDEX ON incidents ("orgId", id) INCLUDE (number, "occurredAt", "siteId") WHERE "closedAt" IS NULL;
`;
