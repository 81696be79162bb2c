import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

// The engine ends its thread when it can no longer write safely, and has said why.
const stopToo = () => setImmediate(() => process.exit(1));

/** Opens the embedded database in a thread of its own. Returns `reset()`, `exchange(bytes)` for protocol messages, and `close()`. */
export const startEngine = async (folder) => {
  const worker = new Worker(new URL('./worker.js', import.meta.url), { workerData: folder }).once('exit', stopToo);
  await once(worker, 'message');

  const waiting = [];
  worker.on('message', ({ result, error }) => {
    const { resolve, reject } = waiting.shift();
    if (error) reject(error);
    else resolve(result);
  });
  const send = (order) => (message) =>
    new Promise((resolve, reject) => {
      waiting.push({ resolve, reject });
      worker.postMessage({ order, message });
    });

  const close = async () => {
    await send('close')();
    await worker.off('exit', stopToo).terminate();
  };
  return { reset: send('reset'), exchange: send('exchange'), close };
};
