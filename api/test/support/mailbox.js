import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. `url` is for SMTP_URL, and `next(address)` waits for that address's next unread message. */
export const startMailbox = async () => {
  const unread = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: async (stream, { envelope }, done) => {
      unread.push({ to: envelope.rcptTo.map(({ address }) => address), raw: (await text(stream)).replaceAll('=\r\n', '') });
      arrivals.emit('message');
      done();
    },
  });
  // A server that a test kills resets its connections.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const next = async (address) => {
    const index = unread.findIndex(({ to }) => to.includes(address));
    if (index >= 0) return unread.splice(index, 1)[0];
    await once(arrivals, 'message');
    return next(address);
  };
  return { url: `smtp://127.0.0.1:${smtp.server.address().port}`, unread, next, close: () => new Promise((resolve) => smtp.close(resolve)) };
};
