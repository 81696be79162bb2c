// Loaded into a server ahead of its own code. It shows the clocks and the network that the file named by TEST_MACHINE describes.
import fs from 'node:fs';
import os from 'node:os';

const machine = () => JSON.parse(fs.readFileSync(process.env.TEST_MACHINE, 'utf8'));

globalThis.Date = class extends Date {
  constructor(...given) {
    super(...(given.length > 0 ? given : [Date.now()]));
  }

  static now() {
    const { steppedMs, passedMs } = machine();
    return super.now() + steppedMs + passedMs;
  }
};

const elapsed = performance.now.bind(performance);
performance.now = () => elapsed() + machine().passedMs;

os.hostname = () => machine().hostname;
os.networkInterfaces = () => ({ eth0: machine().addresses.map((address) => ({ address, family: 'IPv4', internal: false })) });
