import { AsyncLocalStorage } from 'node:async_hooks';
import pg from 'pg';
import { config } from '../config.js';
import { repeat } from '../utils/repeat.js';
import { isEmbedded, sequelize } from './sequelize.js';

const PROBE_MS = 1000;
const PATIENCE_MS = 10_000;

// The embedded database has one connection, which hears its own notifications as each transaction commits.
const listenOnPool = async (subscribe) => {
  sequelize.addHook('afterConnect', subscribe);
  const connection = await sequelize.connectionManager.getConnection();
  await subscribe(connection).finally(() => sequelize.connectionManager.releaseConnection(connection));
};

const listenOnOwnConnection = async (subscribe) => {
  let client = null;
  const keepListening = async () => {
    try {
      // A connection that died in silence shows only when it is used.
      if (client) return await client.query('SELECT');
      client = new pg.Client({
        connectionString: config.DATABASE_URL,
        application_name: 'sims listener',
        connectionTimeoutMillis: PATIENCE_MS,
        query_timeout: PATIENCE_MS,
      });
      await client.on('error', () => {}).connect();
      await subscribe(client);
    } catch (error) {
      client.end();
      client = null;
      throw error;
    }
  };
  await keepListening();
  const stop = repeat('listening', PROBE_MS, keepListening);
  return () => stop().then(() => client?.end());
};

/**
 * Calls `onNews` with each payload that any process sends to a channel. `onResume` is called whenever listening starts again, since
 * what was sent meanwhile is lost. May return a function that stops it.
 */
export const listen = (channel, { onNews, onResume }) => {
  // Bound here, or on the embedded database their queries would join the transaction that sent the news.
  const [hear, resume] = [onNews, onResume].map((listener) => AsyncLocalStorage.bind(listener));
  return (isEmbedded ? listenOnPool : listenOnOwnConnection)(async (client) => {
    await client.on('notification', ({ payload }) => hear(payload)).query(`LISTEN ${channel}`);
    resume();
  });
};
