import { DAY, toIso } from '#rules/time/clock';
import { config } from '../config.js';
import { listensOutside } from '../tls/server-names.js';

const EXPIRY_NOTICE_MS = 90 * DAY;
// Longer than the time that requests in flight are given.
const STOP_MS = 30_000;

const certificateLines = ({ authorityFile, replaced, expiresAt }, uncovered) => [
  'Its certificate was made on this machine, so a browser will warn you once: choose Advanced, then Proceed.',
  `To be rid of the warning, and on phones, trust ${authorityFile}, or set TLS_CERT and TLS_KEY.`,
  replaced && 'The certificate has changed since the last start, so every device must trust that file again.',
  uncovered.length > 0 && `The certificate does not cover ${uncovered.join(', ')}. If phones need that, list it in SERVER_NAMES.`,
  expiresAt - Date.now() < EXPIRY_NOTICE_MS && `The certificate ends on ${toIso(expiresAt).slice(0, 10)}. docs/server.md says how to renew it.`,
];

const giveUp = () => {
  console.error('The database did not answer while the server was stopping. Nothing acknowledged is lost.');
  process.exit(1);
};

const stopOnSignal = (stop) => {
  let stopping;
  const stopOnce = async () => {
    setTimeout(giveUp, STOP_MS);
    await stop();
    process.exit(0);
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stopOnce()));
};

/** Starts the server, says where it is, and stops it cleanly on Ctrl-C or SIGTERM. */
export const serve = async () => {
  const [{ startServer }, { printSetupLink }] = await Promise.all([import('../server.js'), import('../accounts/setup-code.js')]);
  const { addresses, uncovered, generated, stop } = await startServer();
  stopOnSignal(stop);

  const [first, ...others] = addresses;
  const lines = [
    `SIMS is running at ${first}`,
    ...others.map((address) => `            and at ${address}`),
    `Data is kept in ${config.DATA_DIR}${config.DATABASE_URL ? ' and in PostgreSQL' : ''}.`,
    ...(generated ? certificateLines(generated, uncovered) : []),
    !listensOutside && 'Only this machine can connect. Set HOST=0.0.0.0 to let phones in.',
  ];
  console.log(lines.filter(Boolean).join('\n'));
  await printSetupLink(first);
};

export const register = (program) => program.command('serve', { isDefault: true }).description('serve the API and the app over TLS').action(serve);
