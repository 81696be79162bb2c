const AMENDMENTS = `
  ADD COLUMN "correctedBy" uuid,
  ADD COLUMN "correctionReason" text,
  ADD COLUMN "voidedAt" timestamptz(3),
  ADD COLUMN "voidedBy" uuid,
  ADD COLUMN "voidReason" text`;

export default `
ALTER TABLE shifts ${AMENDMENTS};
ALTER TABLE activity_entries ${AMENDMENTS};
`;
