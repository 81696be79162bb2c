// Runs the real `sims` command on a scratch folder: on the embedded database, or on a new database of TEST_DATABASE_URL's server.
import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openEngine } from '../../src/db/embedded/engine.js';
import { createClient } from './client.js';

const CLI = fileURLToPath(new URL('../../src/cli.js', import.meta.url));
const BLANK_DATABASE = fileURLToPath(new URL('../../../node_modules/.cache/blank-database', import.meta.url));

// A test file that fails while setting up never reaches its `after`.
const children = [];
for (const end of ['exit', 'uncaughtExceptionMonitor']) process.on(end, () => children.forEach((child) => child.kill('SIGKILL')));

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

export const scratchFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'sims-'));

const withClient = async (connectionString, action) => {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return await action(async (text, values) => (await client.query(text, values)).rows);
  } finally {
    await client.end();
  }
};

// Creating an embedded database takes seconds, so each install starts from a copy of one.
const copyBlankDatabase = async (target) => {
  if (!fs.existsSync(BLANK_DATABASE)) {
    const made = `${BLANK_DATABASE}-${randomUUID()}`;
    await (await openEngine(made)).close();
    await fs.promises.rename(made, BLANK_DATABASE).catch(() => fs.rmSync(made, { recursive: true }));
  }
  fs.cpSync(BLANK_DATABASE, target, { recursive: true });
};

// One server process of an install, not yet running.
const createProcess = (cli, env) => {
  const server = {
    env,
    dataDir: env.DATA_DIR,
    output: '',

    /** Starts the server. A restart keeps its port. */
    async start() {
      const child = spawn(process.execPath, [cli, 'serve'], { env: server.env, stdio: ['ignore', 'pipe', 'pipe'] });
      server.process = child;
      server.ended = once(child, 'close').then(([code, signal]) => code ?? signal);
      children.push(child);
      server.url = await new Promise((resolve, reject) => {
        const listen = (chunk) => {
          server.output += chunk;
          const port = String(chunk).match(/running at https:\S+:(\d+)/)?.[1];
          if (port) resolve(`https://127.0.0.1:${(server.env.PORT = port)}`);
        };
        child.stdout.on('data', listen);
        child.stderr.on('data', listen);
        server.ended.then(() => reject(new Error(`The server stopped:\n${server.output}`)));
      });
      server.authority = fs.readFileSync(path.join(server.dataDir, 'tls', 'authority.crt'));
      server.anonymous = server.client();
      return server;
    },

    /** Signals the server, and returns its exit code once it has ended. */
    stop(signal = 'SIGTERM') {
      server.process?.kill(signal);
      server.process = null;
      return Promise.resolve(server.ended);
    },

    client: (token) => createClient(server, token),
  };
  return server;
};

/**
 * An empty install, not yet running, on which anyone may create organizations. `env` adds settings; `postgres` is the URL of another PostgreSQL server, and `embedded` keeps it
 * off any; `cli` is another copy of the command.
 */
export const createInstall = async ({ env = {}, postgres = process.env.TEST_DATABASE_URL, embedded = !postgres, cli = CLI } = {}) => {
  const dataDir = scratchFolder();
  const name = `sims_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = embedded ? '' : new URL(`/${name}`, postgres).href;
  const administer = (statement) => withClient(postgres, (query) => query(statement));
  await (embedded ? copyBlankDatabase(path.join(dataDir, 'database')) : administer(`CREATE DATABASE ${name}`));

  const settings = { PORT: '0', HOST: '127.0.0.1', DATA_DIR: dataDir, DATABASE_URL: databaseUrl, ALLOW_NEW_ORGS: 'true' };
  const install = createProcess(cli, { ...process.env, ...settings, ...env });
  const processes = [install];

  return Object.assign(install, {
    /** One more server process on the same database and DATA_DIR, not yet running. */
    addProcess() {
      processes.push(createProcess(cli, { ...install.env, PORT: '0' }));
      return processes.at(-1);
    },

    /** Runs a command to its end: `{ code, output }`. */
    run: (args, extraEnv) =>
      new Promise((resolve) => {
        execFile(process.execPath, [cli, ...args], { env: { ...install.env, ...extraEnv } }, (error, stdout, stderr) =>
          resolve({ code: error?.code ?? 0, output: stdout + stderr })
        );
      }),

    /** Gives `action` a `query(text, values)` as the database's superuser. An embedded server is stopped meanwhile. */
    async asSuperuser(action) {
      if (!embedded) return withClient(databaseUrl, action);
      const wasRunning = Boolean(install.process);
      await install.stop();
      const engine = await openEngine(path.join(dataDir, 'database'));
      try {
        return await action(async (text, values) => (await engine.query(text, values)).rows);
      } finally {
        await engine.close();
        if (wasRunning) await install.start();
      }
    },

    async remove() {
      await Promise.all(processes.map((server) => server.stop('SIGKILL')));
      if (!embedded) await administer(`DROP DATABASE ${name} WITH (FORCE)`);
      fs.rmSync(dataDir, { recursive: true, force: true });
    },
  });
};

/** A running install. Call its `remove` when done. */
export const startServer = async (options) => (await createInstall(options)).start();
