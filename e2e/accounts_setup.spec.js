import { newAddress, nextSetupLink } from '../api/test/support/accounts.js';
import { createOrganization, PASSWORD } from '../api/test/support/organization.js';
import { startServer } from '../api/test/support/server.js';
import { fill, press, pressRow } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const found = async (page, name) => {
  await fill(page, 'Organization name', name);
  await fill(page, 'Your name', 'Mia Okafor');
  await fill(page, 'E-mail', newAddress());
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Create organization');
};

test('after the first, an organization is created from the set-up link, or with its code typed in', async ({ device }) => {
  const server = await startServer({ env: { ALLOW_NEW_ORGS: '' } });
  try {
    await createOrganization(server);

    await test.step('the link opens the form, and needs nothing more', async () => {
      const page = await device(null, { baseURL: server.url });
      await page.goto((await nextSetupLink(server)).href);
      await found(page, 'Northgate Mill');
      await expect(page.getByText('No incidents yet')).toBeVisible();
    });

    await test.step('without the link the form asks for the code, and keeps what was typed', async () => {
      const page = await device(null, { baseURL: server.url });
      await pressRow(page, 'New organization');
      await found(page, 'Southgate Mill');
      await expect(page.getByRole('alert')).toContainText('operator for a set-up code');
      await fill(page, 'Set-up code', (await nextSetupLink(server)).searchParams.get('setupCode'));
      await press(page, 'Create organization');
      await expect(page.getByText('No incidents yet')).toBeVisible();
    });
  } finally {
    await server.remove();
  }
});
