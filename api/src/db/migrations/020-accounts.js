export default `
CREATE TABLE organizations (id uuid PRIMARY KEY, "orgId" uuid NOT NULL, name text NOT NULL, "createdAt" timestamptz(3) NOT NULL);
SELECT record_table('organization', 'organizations');

CREATE TABLE members (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "authUid" text NOT NULL,
  email text NOT NULL UNIQUE,
  "displayName" text NOT NULL,
  role text NOT NULL,
  active boolean NOT NULL,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON members ("orgId");
SELECT record_table('member', 'members', '{displayName,role,active}');

CREATE TABLE sites (id uuid PRIMARY KEY, "orgId" uuid NOT NULL, name text NOT NULL, "timeZone" text NOT NULL, "createdAt" timestamptz(3) NOT NULL);
CREATE INDEX ON sites ("orgId");
SELECT record_table('site', 'sites', '{name,timeZone}');

CREATE TABLE invites (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  email text NOT NULL,
  role text NOT NULL,
  "issuedBy" uuid NOT NULL,
  state text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "expiresAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON invites ("orgId") WHERE state = 'pending';
SELECT record_table('invite', 'invites', '{state}');

CREATE TABLE resets (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  via text NOT NULL,
  "issuedBy" uuid,
  state text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "expiresAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON resets ("orgId") WHERE state = 'pending';
CREATE INDEX ON resets ("memberId");
SELECT record_table('reset', 'resets', '{state}');

-- The tables below stay out of the log. What they hold is keyed from DATA_DIR, so it can be neither read nor forged from here.
CREATE TABLE credentials ("memberId" uuid PRIMARY KEY, "orgId" uuid NOT NULL, "passwordHash" text NOT NULL, seal text NOT NULL);

CREATE TABLE codes (hash text PRIMARY KEY, "orgId" uuid NOT NULL, "subjectId" uuid NOT NULL);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  generation integer NOT NULL,
  "expiresAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions ("memberId");
`;
