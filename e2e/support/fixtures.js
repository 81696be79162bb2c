import { test as base, expect } from '@playwright/test';
import { createOrganization, PASSWORD } from '../../api/test/support/organization.js';
import { startServer } from '../../api/test/support/server.js';
import { PHONE } from './browser.js';

export { expect };

export const signIn = async (page, { email, password = PASSWORD }) => {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Incidents', exact: true })).toBeVisible();
};

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.remove();
    },
    { scope: 'worker' },
  ],

  org: async ({ server }, use) => use(await createOrganization(server)),

  /** `device(member, options)` opens the app on a phone of its own, signed in if a member is given. An uncaught error fails the test. */
  device: async ({ browser, server }, use) => {
    const contexts = [];
    const errors = [];
    await use(async (member, options) => {
      const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      await page.goto('/');
      if (member) await signIn(page, member);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
