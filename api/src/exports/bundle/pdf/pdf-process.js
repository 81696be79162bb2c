// Typesetting takes some 100 MB that the allocator would keep. So each PDF is made by another process, which ends when it has been idle.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Problem } from '#rules/problem';

const IDLE_MS = 5000;
const MEMORY = ['--max-old-space-size=1536', '--max-semi-space-size=32'];

// Each process that waits for more work, with the timer that ends it.
const idle = new Map();

const start = () => {
  const child = fork(new URL('./pdf-process-main.js', import.meta.url), { serialization: 'advanced', execArgv: MEMORY });
  const ended = new AbortController();
  const failure = new Problem('unavailable', 'The server could not make the PDF, so nothing was exported. Try again.');
  for (const end of ['exit', 'error']) child.on(end, () => ended.abort(failure));
  return { child, ended: ended.signal };
};

const wake = (typesetter) => {
  clearTimeout(idle.get(typesetter));
  idle.delete(typesetter);
  return typesetter;
};

const take = () => {
  const waiting = [...idle.keys()].find(({ child }) => child.connected);
  return waiting ? wake(waiting) : start();
};

const putBack = (typesetter) => {
  const timer = setTimeout(() => wake(typesetter).child.kill(), IDLE_MS);
  idle.set(typesetter, timer);
};

/** The same as `casePdf`, without holding up or swelling the server. `signal` stops the work. */
export const casePdfInOwnProcess = async (gathered, signal) => {
  signal.throwIfAborted();
  const typesetter = take();
  const { child, ended } = typesetter;
  const stop = () => child.kill('SIGKILL');
  signal.addEventListener('abort', stop);
  child.send(gathered);
  const [{ pdf, error }] = await once(child, 'message', { signal: ended })
    .catch((cause) => Promise.reject(ended.reason ?? cause))
    .finally(() => signal.removeEventListener('abort', stop));
  putBack(typesetter);
  if (error) throw error;
  return pdf;
};
