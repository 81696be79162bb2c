// The id that this database shares with its DATA_DIR. It has no model, so no backup carries it and a restored copy gets its own.
export default `
CREATE TABLE install (id uuid NOT NULL);
`;
