// From here on the record's functions and triggers follow from the models: see db/guards/.
export default `
CREATE TABLE installed_guards (digest text NOT NULL);
DROP FUNCTION IF EXISTS record_table, store_incident;
`;
