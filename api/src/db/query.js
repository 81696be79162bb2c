import sql from 'sql-template-tag';
import { currentTransaction, sequelize } from './sequelize.js';

export { default as sql, empty, join, raw } from 'sql-template-tag';

/** The rows of a statement built with the `sql` tag. Give a `name` to a hot statement whose text never varies, to have it prepared. */
export const rows = async ({ text, values }, name) => {
  const held = currentTransaction()?.connection;
  const connection = held ?? (await sequelize.connectionManager.getConnection());
  try {
    return (await connection.query({ text, values, name })).rows;
  } finally {
    if (!held) sequelize.connectionManager.releaseConnection(connection);
  }
};

/** The first row of a statement, or undefined. */
export const row = async (statement, name) => (await rows(statement, name))[0];

/** Runs an action in a transaction, or in the one already open. Models and `rows` inside it join by themselves. */
export const inTransaction = (action) => (currentTransaction() ? action() : sequelize.transaction(() => action()));

/** Waits for a named lock, which every process shares, and holds it until the transaction ends. */
export const lockUntilCommit = (name) => rows(sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
