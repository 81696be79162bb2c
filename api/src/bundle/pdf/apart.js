// Typesetting takes some 100 MB that the allocator would keep. So PDFs are made one at a time by another process, which ends when idle.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';

const IDLE_MS = 5000;

const inTurn = pLimit(1);
let typesetter;
let idle;

const start = () => {
  const child = fork(new URL('./process.js', import.meta.url), { serialization: 'advanced', execArgv: [] });
  const ended = new AbortController();
  for (const end of ['exit', 'error']) child.on(end, () => ended.abort());
  return { child, signal: ended.signal };
};

const typeset = async (gathered) => {
  clearTimeout(idle);
  if (!typesetter?.child.connected) typesetter = start();
  const { child, signal } = typesetter;
  child.send(gathered);
  const [{ pdf, error }] = await once(child, 'message', { signal });
  idle = setTimeout(() => child.connected && child.disconnect(), IDLE_MS);
  if (error) throw error;
  return pdf;
};

/** The same as `casePdf`, without holding up or swelling the server. */
export const casePdfApart = (gathered) => inTurn(typeset, gathered);
