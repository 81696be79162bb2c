// A command that needs the database exports `task(args, say)`. The embedded database admits one process,
// so while a server holds it, the task runs inside that server and its lines come back over the lock's socket.
import fs from 'node:fs';
import { createInterface } from 'node:readline';
import { config } from './config.js';
import { connectToHolder } from './db/embedded/lock.js';
import { EMBEDDED_FOLDER, prepareDataDir } from './db/open.js';
import { isEmbedded } from './db/sequelize.js';
import { logError, OperatorError } from './errors.js';
import { assertMayOpen, openInstall } from './record/pairing.js';

const perform = async (name, args, say) => (await import(`./commands/${name}.js`)).task(args, say);
const send = (socket, message) => socket.write(`${JSON.stringify(message)}\n`);
const linesOf = (socket) => createInterface({ input: socket }).on('error', () => socket.destroy());

/** Performs the tasks that commands send to the lock's holder. */
export const acceptTasks = async (lock) => {
  for await (const [socket] of lock.callers) {
    linesOf(socket).once('line', async (line) => {
      try {
        const { name, args } = JSON.parse(line);
        send(socket, { done: true, result: await perform(name, args, (said) => send(socket, { said })) });
      } catch (error) {
        if (!(error instanceof OperatorError)) logError('task', error);
        send(socket, { failure: error.message });
      }
      socket.end();
    });
  }
};

const askHolder = async (holder, name, args, say) => {
  send(holder, { name, args });
  for await (const line of linesOf(holder)) {
    const { said, failure, done, result } = JSON.parse(line);
    if (failure) throw new OperatorError(failure);
    if (done) return result;
    say(said);
  }
  throw new OperatorError('The process that holds the database stopped before this was done. Try again.');
};

/** Runs a command's task wherever the database is, and returns its result. Arguments and result are JSON, so give absolute paths. */
export const runTask = async (name, args, say = console.log) => {
  assertMayOpen();
  if (isEmbedded && !fs.existsSync(EMBEDDED_FOLDER))
    throw new OperatorError(`${config.DATA_DIR} holds no database. Set DATABASE_URL to the server's.`);
  prepareDataDir();
  const holder = isEmbedded && (await connectToHolder());
  if (holder) return askHolder(holder, name, args, say);
  const database = await openInstall({ newKeys: args.newKeys, anyEncoding: true });
  if (database.lock) acceptTasks(database.lock);
  try {
    return await perform(name, args, say);
  } finally {
    await database.close();
  }
};
