import { startMailbox } from '../api/test/support/mailbox.js';
import { startServer } from '../api/test/support/server.js';
import { openSettings, press, pressRow } from './support/controls.js';
import { test as base, expect } from './support/fixtures.js';

const test = base.extend({
  mailbox: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const mailbox = await startMailbox();
      await use(mailbox);
      await mailbox.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ mailbox }, use) => {
      const server = await startServer({ env: { SMTP_URL: mailbox.url } });
      await use(server);
      await server.remove();
    },
    { scope: 'worker' },
  ],
});

test('a test alert says whether its e-mail was taken', async ({ org, device, mailbox }) => {
  const page = await device(org.director);
  await openSettings(page);
  await pressRow(page, 'Alerts');
  await expect(page.getByText(`A test alert also tries e-mail to ${org.director.email}.`)).toBeVisible();

  mailbox.refusing = 550;
  await press(page, 'Send a test alert');
  await expect(page.getByText('Your test alert was not e-mailed')).toBeVisible();

  mailbox.refusing = false;
  await press(page, 'Send a test alert');
  await expect(page.getByText(`The mail server took your test alert for ${org.director.email}.`)).toBeVisible();
});
