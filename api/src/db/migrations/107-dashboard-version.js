export default `
ALTER TABLE dashboards ADD COLUMN version integer NOT NULL DEFAULT 1;
`;
