export default `
ALTER TABLE alerts ADD COLUMN "mailOutcome" text;

-- It names the reset and never holds its code, which is worked out again at each try.
CREATE TABLE reset_mails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "orgId" uuid NOT NULL,
  "memberId" uuid NOT NULL UNIQUE,
  "resetId" uuid NOT NULL,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  "mailAt" timestamptz(3) DEFAULT now(),
  "mailTries" integer NOT NULL DEFAULT 0,
  "mailOutcome" text
);
CREATE INDEX ON reset_mails ("mailAt") WHERE "mailAt" IS NOT NULL;
`;
