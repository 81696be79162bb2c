import { isIPv6 } from 'node:net';
import { config } from '../config.js';

/** Starts the server, says where it is, and stops it cleanly on Ctrl-C or SIGTERM. */
export const serve = async () => {
  const [{ startServer }, { outsideNames }] = await Promise.all([import('../server.js'), import('../services/certificate.js')]);
  const { port, authorityFile, stop } = await startServer();
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));

  const outside = outsideNames();
  const names = outside.includes(config.HOST) ? outside : ['localhost', ...outside];
  const [first, ...others] = names.map((name) => `https://${isIPv6(name) ? `[${name}]` : name}:${port}`);
  const lines = [`SIMS is running at ${first}`, ...others.map((address) => `            and at ${address}`)];
  lines.push(`Data is kept in ${config.DATA_DIR}${config.DATABASE_URL ? ' and in PostgreSQL' : ''}.`);
  if (authorityFile) {
    lines.push(
      'Its certificate was made on this machine, so a browser will warn you once: choose Advanced, then Proceed.',
      `To be rid of the warning, and on phones, trust ${authorityFile}, or set TLS_CERT and TLS_KEY.`
    );
  }
  if (outside.length === 0) lines.push('Only this machine can connect. Set HOST=0.0.0.0 to let phones in.');
  console.log(lines.join('\n'));
};

export const register = (program) => program.command('serve', { isDefault: true }).description('serve the API and the app over TLS').action(serve);
