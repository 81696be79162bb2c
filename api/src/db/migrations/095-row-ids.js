export default `
ALTER TABLE incidents ADD COLUMN "rowIds" jsonb NOT NULL DEFAULT '{}';
`;
