export default `ALTER TABLE sites ADD COLUMN archived boolean NOT NULL DEFAULT false`;
