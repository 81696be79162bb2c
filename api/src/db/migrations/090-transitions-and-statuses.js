export default `
ALTER TABLE incidents ADD COLUMN "transitionLabel" text;
ALTER TABLE workflows ADD COLUMN "statusIds" jsonb;
`;
