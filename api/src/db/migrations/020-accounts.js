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

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  "orgId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  generation integer NOT NULL,
  "expiresAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions ("memberId");
`;
