import fs from 'node:fs';
import path from 'node:path';
import { replaceFile } from '../../src/utils/files.js';
import { createInstall, scratchFolder } from './server.js';

const PRELOAD = new URL('./machine-preload.js', import.meta.url);

/**
 * An install, not yet running, on a machine that the test controls. `setClock(ms)` puts the clock that far from the true time,
 * `passTime(ms)` lets time go by on every clock, and `setNetwork({ hostname, addresses })` changes what the server finds.
 */
export const createOnMachine = async (t, env) => {
  const folder = scratchFolder();
  const file = path.join(folder, 'machine.json');
  const state = { steppedMs: 0, passedMs: 0, hostname: 'gatehouse', addresses: ['192.0.2.10'] };
  const change = (changes) => replaceFile(file, JSON.stringify(Object.assign(state, changes)));
  change({});
  const install = await createInstall({ env: { NODE_OPTIONS: `--import=${PRELOAD}`, TEST_MACHINE: file, ...env } });
  t.after(() => install.remove().then(() => fs.rmSync(folder, { recursive: true })));
  return Object.assign(install, {
    setClock: (steppedMs) => change({ steppedMs }),
    passTime: (ms) => change({ passedMs: state.passedMs + ms }),
    setNetwork: change,
  });
};
