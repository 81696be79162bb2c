// Two processes on one embedded database lose rows silently. The lock is a listening socket: the kernel answers for it
// while its holder lives, however busy, and stops the moment the holder dies. Commands also reach the holder through it.
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { dataPath } from '../../config.js';
import { OperatorError } from '../../errors.js';
import { makeFolder } from '../../utils/files.js';

const FOLDER = dataPath('run');
const ATTEMPTS = 5;

// A socket's path holds about 100 bytes and DATA_DIR may be longer, so sockets are named from inside their folder.
const fromFolder = (action) => {
  const previous = process.cwd();
  process.chdir(FOLDER);
  try {
    return action();
  } finally {
    process.chdir(previous);
  }
};

/** A connection to the process that holds the lock, or null. Sockets of dead holders are cleared away. */
export const connectToHolder = async (ownName) => {
  makeFolder(FOLDER);
  for (const name of fs.readdirSync(FOLDER).filter((file) => file.endsWith('.sock') && file !== ownName)) {
    const socket = fromFolder(() => net.connect(name));
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      if (!['ECONNREFUSED', 'ENOENT'].includes(error.code)) throw error;
      fs.rmSync(path.join(FOLDER, name), { force: true });
    }
  }
  return null;
};

/** Takes the lock. Returns `release`, and `callers`, which yields each connection. A contender announces itself first, then looks for others. */
export const takeLock = async () => {
  makeFolder(FOLDER);
  for (let attempt = 1; attempt <= ATTEMPTS; attempt++) {
    const name = randomUUID();
    const file = path.join(FOLDER, `${name}.sock`);
    const server = net.createServer();
    const callers = on(server, 'connection', { close: ['close'] });
    server.on('connection', (socket) => socket.on('error', () => socket.destroy()).unref());
    await once(
      fromFolder(() => server.listen(name)),
      'listening'
    );
    fs.chmodSync(path.join(FOLDER, name), 0o600);
    fs.renameSync(path.join(FOLDER, name), file);
    server.on('close', () => fs.rmSync(file, { force: true })).unref();
    const rival = await connectToHolder(`${name}.sock`);
    if (!rival) return { callers, release: () => server.close() };
    rival.destroy();
    server.close();
    await sleep(Math.random() * 100);
  }
  throw new OperatorError(`Another sims process is using the embedded database in ${dataPath()}. Stop it, or set DATABASE_URL to run several.`);
};
