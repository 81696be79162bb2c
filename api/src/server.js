import { once } from 'node:events';
import https from 'node:https';
import app from './app.js';
import { config } from './config.js';
import { prepareDrain } from './drain.js';
import { OperatorError } from './errors.js';
import { openInstall } from './record/pairing.js';
import { loadCertificate } from './tls/certificate.js';
import { addressesOf } from './tls/server-names.js';
import { acceptTasks } from './tasks.js';
import { importFolder } from './utils/modules.js';

// Node's default of five minutes would cut off a 200 MB video on a slow link.
const REQUEST_MS = 3_600_000;
const SILENCE_MS = 120_000;

const listen = async ({ cert, key }) => {
  try {
    const server = https.createServer({ cert, key, requestTimeout: REQUEST_MS, keepAliveTimeout: 65_000 }, app).setTimeout(SILENCE_MS);
    await once(server.listen(config.PORT, config.HOST), 'listening');
    return server;
  } catch (error) {
    if (error.code === 'EADDRINUSE') throw new OperatorError(`Port ${config.PORT} is taken. Stop what uses it, or set PORT.`);
    if (error.library) throw new OperatorError(`TLS_CERT and TLS_KEY are not a PEM certificate and its key (${error.reason}).`);
    throw new OperatorError(`Cannot listen on ${config.HOST}:${config.PORT} (${error.code}). Check HOST and PORT.`);
  }
};

/**
 * Opens the database, listens, and starts each module of jobs/: its `start(server)` may return a function that stops it.
 * A job that holds sockets open closes them on the server's 'stopping' event. `stop` lets requests in flight finish.
 */
export const startServer = async () => {
  const database = await openInstall();
  const certificate = await loadCertificate();
  const jobs = await importFolder(new URL('./jobs/', import.meta.url));
  const server = await listen(certificate);
  const { addresses, uncovered } = addressesOf(server.address().port, certificate.generated?.covers);
  app.locals.origin = addresses[0];
  const drain = prepareDrain(server);
  const stoppers = await Promise.all(jobs.map(([, job]) => job.start(server)));
  if (database.lock) acceptTasks(database.lock);
  const stop = async () => {
    server.emit('stopping');
    await drain();
    await Promise.all(stoppers.map((stopJob) => stopJob?.()));
    await database.close();
  };
  return { addresses, uncovered, generated: certificate.generated, stop };
};
