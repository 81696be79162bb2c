export default `
-- Each file that is opened or listed is looked for among the sealed ones.
CREATE INDEX ON media ("orgId", sha256) WHERE "sealedAt" IS NOT NULL;
`;
