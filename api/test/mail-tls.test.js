import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isLoopback } from '../src/utils/loopback.js';
import { CODE, doorOf } from './support/accounts.js';
import { startMailbox } from './support/mailbox.js';
import { createOrganization } from './support/organization.js';
import { eventually } from './support/record.js';
import { startServer } from './support/server.js';

test('a relay that offers no STARTTLS gets a reset code only if it is on loopback, whatever the address asks for', async (t) => {
  const mailbox = await startMailbox();
  const server = await startServer({ env: { SMTP_URL: mailbox.url } });
  t.after(() => server.remove().then(mailbox.close));
  const { email } = (await createOrganization(server)).director;
  await doorOf(server).askReset(email);
  assert.match((await mailbox.next(email)).raw, CODE);

  // 0.0.0.0 leads to the same mailbox without being a loopback address.
  const elsewhere = mailbox.url.replace('127.0.0.1', '0.0.0.0');
  for (const url of [elsewhere, `${elsewhere}?requireTLS=false&ignoreTLS=true`]) {
    await server.stop();
    server.env.SMTP_URL = url;
    server.output = '';
    await server.start();
    await doorOf(server).askReset(email);
    await eventually(() => mailbox.unread.length > 0 || server.output.includes('Error ETLS'));
    assert.deepEqual(mailbox.unread, [], url);
  }
});

test('a name that only begins like a loopback address is not one', () => {
  const hosts = ['localhost', 'LocalHost', '127.0.0.2', '[::1]', '::ffff:127.0.0.1', '127.0.0.1.example.com', 'localhost.example.com', '10.0.0.1'];
  assert.deepEqual(hosts.filter(isLoopback), hosts.slice(0, 5));
});
