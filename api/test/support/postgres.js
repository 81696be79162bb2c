// A scratch PostgreSQL server on loopback, from the binaries in POSTGRES_BIN or else Debian's.
import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const DEBIAN = '/usr/lib/postgresql';

export const postgresProgram = (name) => path.join(process.env.POSTGRES_BIN ?? path.join(DEBIAN, fs.readdirSync(DEBIAN).sort().at(-1), 'bin'), name);

// PostgreSQL refuses to run as root.
const account = () => {
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
};

const freePort = async () => {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
};

/** Starts a new cluster with any extra `settings`. Returns its `url`, with `stop(mode)` and `start` to await, and `remove`. */
export const startPostgres = async (settings = {}) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'sims-postgres-'));
  const user = account();
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const command = (name, ...args) => [postgresProgram(name), ['-D', folder, ...args], { ...user, cwd: folder, stdio: 'pipe' }];
  const run = (...args) => promisify(execFile)(...command(...args));
  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };

  await run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync');
  fs.appendFileSync(
    path.join(folder, 'postgresql.conf'),
    Object.entries(all)
      .map(([name, value]) => `${name} = '${value}'\n`)
      .join('')
  );
  const start = () => run('pg_ctl', '--log', path.join(folder, 'log'), 'start');
  const stop = (mode = 'fast') => run('pg_ctl', '--mode', mode, 'stop');
  const remove = () => {
    if (fs.existsSync(path.join(folder, 'postmaster.pid'))) execFileSync(...command('pg_ctl', '--mode', 'immediate', 'stop'));
    fs.rmSync(folder, { recursive: true });
  };
  await start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop, remove };
};
