import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback. `url` is for SMTP_URL, and `next(address)` waits for that address's next unread message.
 * Set `refusing` to a code such as 451 to have it answer that, and `scan` to a function that it awaits before it says that it has a message.
 * `asked` lists every recipient that it was ever offered.
 */
export const startMailbox = async () => {
  const unread = [];
  const asked = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) => {
      asked.push(address);
      done(mailbox.refusing && Object.assign(new Error('Not taken'), { responseCode: mailbox.refusing }));
    },
    onData: async (stream, { envelope }, done) => {
      unread.push({ to: envelope.rcptTo.map(({ address }) => address), raw: (await text(stream)).replaceAll('=\r\n', '') });
      const scanning = mailbox.scan?.();
      arrivals.emit('message');
      await scanning;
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
  const mailbox = {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    unread,
    asked,
    next,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mailbox;
};
