export default `
-- Rows are added under the organization's lock, so one member's alerts commit in the order of seq and a device can resume from one.
CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  "orgId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  "incidentId" uuid,
  cause text NOT NULL,
  severity text,
  "siteId" uuid,
  "dueAt" timestamptz(3),
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  "acknowledgedAt" timestamptz(3),
  "mailAt" timestamptz(3),
  "mailTries" integer NOT NULL DEFAULT 0,
  UNIQUE ("incidentId", "memberId", "dueAt")
);
CREATE INDEX ON alerts ("memberId", seq);
CREATE INDEX ON alerts ("mailAt") WHERE "mailAt" IS NOT NULL;

-- The due times that have not alerted yet, so that finding overdue cases never reads those that are done with.
CREATE TABLE deadlines ("incidentId" uuid PRIMARY KEY, "orgId" uuid NOT NULL, "dueAt" timestamptz(3) NOT NULL);
CREATE INDEX ON deadlines ("dueAt");

CREATE FUNCTION keep_deadline() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW."dueAt" IS NULL THEN
    DELETE FROM deadlines WHERE "incidentId" = NEW.id;
  ELSE
    INSERT INTO deadlines VALUES (NEW.id, NEW."orgId", NEW."dueAt") ON CONFLICT ("incidentId") DO UPDATE SET "dueAt" = excluded."dueAt";
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER first_deadline AFTER INSERT ON incidents FOR EACH ROW WHEN (NEW."dueAt" IS NOT NULL) EXECUTE FUNCTION keep_deadline();
CREATE TRIGGER next_deadline AFTER UPDATE OF "dueAt" ON incidents FOR EACH ROW WHEN (NEW."dueAt" IS DISTINCT FROM OLD."dueAt")
  EXECUTE FUNCTION keep_deadline();

-- However a session ends, every process hears of it and hangs up.
CREATE FUNCTION tell_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('alerts', json_build_object('orgId', OLD."orgId", 'endedSessionId', OLD.id)::text);
  RETURN NULL;
END $$;
CREATE TRIGGER tell_session_end AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION tell_session_end();
`;
