import { isIPv6 } from 'node:net';
import os from 'node:os';
import { config } from '../config.js';

export const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '::1'];

const listensEverywhere = ['0.0.0.0', '::'].includes(config.HOST);

/** Whether other machines can connect. */
export const listensOutside = !LOOPBACK_NAMES.includes(config.HOST);

const boundNames = listensOutside && !listensEverywhere ? [config.HOST] : [];

/** The names that the operator gave this server. */
export const givenNames = config.SERVER_NAMES ?? boundNames;

/** The names by which other machines could reach it at this moment. They come and go with network interfaces. */
export const foundNames = () => {
  if (!listensEverywhere) return boundNames;
  const addresses = Object.values(os.networkInterfaces()).flat();
  return [...addresses.filter(({ internal, family }) => !internal && family === 'IPv4').map(({ address }) => address), os.hostname()];
};

/** The addresses to give out, best first, and the found names that are `uncovered` by the certificate. */
export const addressesOf = (port, covers = () => true) => {
  const names = listensOutside && givenNames.length > 0 ? givenNames : ['localhost', ...foundNames()];
  const addresses = [...new Set(names)].filter(covers).map((name) => `https://${isIPv6(name) ? `[${name}]` : name}:${port}`);
  return { addresses, uncovered: names.filter((name) => !covers(name)) };
};
