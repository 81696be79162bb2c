import fs from 'node:fs';
import path from 'node:path';
import { createOrganization } from '../api/test/support/organization.js';
import { tamper } from '../api/test/support/record.js';
import { startServer } from '../api/test/support/server.js';
import { press } from './support/controls.js';
import { expect, test as base } from './support/fixtures.js';

// The journey leaves a broken record behind, so it has a server of its own.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  ownServer: async ({}, use) => {
    const server = await startServer();
    await use(server);
    await server.remove();
  },
});

const openRecord = async (page) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Record/ }).click();
};

test('a rewrite signed again with the server’s own key is caught by phones, and acknowledging it is never silent', async ({
  ownServer: server,
  device,
}) => {
  test.slow();
  const org = await createOrganization(server);
  const officer = await org.invite('officer');
  const incident = await org.file(officer);
  const director = await device(org.director, { baseURL: server.url });
  const phone = await device(officer, { baseURL: server.url });
  const saved = path.join(server.dataDir, 'saved.txt');

  await test.step('both phones verify the record, and the director saves a checkpoint', async () => {
    for (const page of [director, phone]) {
      await openRecord(page);
      await press(page, 'Check now');
      await expect(page.getByText('No fault found')).toBeVisible();
      await expect(page.getByText(/^([0-9A-F]{4}\s){7}[0-9A-F]{4}$/)).toBeVisible();
    }
    const [download] = await Promise.all([director.waitForEvent('download'), director.getByRole('button', { name: 'Save checkpoint' }).click()]);
    await download.saveAs(saved);
    expect((await server.run(['verify', '--checkpoint', saved])).code).toBe(0);
  });

  await test.step('after a row was edited, the officer’s check finds it, and only the director is told which', async () => {
    await tamper(server, `UPDATE incidents SET title = 'Nothing happened' WHERE id = '${incident.id}'`);
    await press(phone, 'Check now');
    await expect(phone.getByRole('alert')).toContainText('What you read in a case may not be what was filed.');
    await expect(phone.getByText('No fault found')).toHaveCount(0);
    await phone.goto('/');
    await expect(phone.getByRole('button', { name: 'See what happened' })).toContainText("The record failed the server's check");
    await director.reload();
    await expect(director.getByRole('alert')).toContainText('(#1) differs from the log in title');
  });

  await test.step('the owner removes the report from log and tables, and has the server sign afresh', async () => {
    await server.stop();
    await tamper(server, `DELETE FROM audit_events WHERE "incidentId" = '${incident.id}'`, 'DELETE FROM incidents');
    fs.rmSync(path.join(server.dataDir, 'record'), { recursive: true });
    await server.start();
    await org.file(officer, { title: 'Nothing happened' });
    expect((await server.run(['verify'])).code).toBe(0);
    expect((await server.run(['verify', '--checkpoint', saved])).output).toContain('the log has been rewritten since');
  });

  await test.step('both phones warn on their home screens, unasked', async () => {
    for (const page of [director, phone]) {
      await page.goto('/');
      await expect(page.getByRole('button', { name: 'See what happened' })).toContainText('The record may have been altered');
      await page.getByRole('button', { name: 'See what happened' }).click();
      await expect(page.getByText('Entries that this device saw earlier are gone or have changed.')).toBeVisible();
    }
    await expect(phone.getByRole('button', { name: /Acknowledge/ })).toHaveCount(0);
  });

  await test.step('the director acknowledges it, and the officer’s phone follows but says so until that is read', async () => {
    await director.getByRole('button', { name: 'Acknowledge the change' }).click();
    await director.getByRole('textbox', { name: 'Reason' }).fill('Restored after the disk failed');
    await director.getByRole('button', { name: 'Acknowledge', exact: true }).click();
    await press(director, 'Check now');
    await expect(director.getByText('No fault found')).toBeVisible();

    await phone.goto('/');
    await expect(phone.getByText("The record's history was changed")).toBeVisible();
    await phone.getByRole('button', { name: 'See what happened' }).click();
    await expect(phone.getByText('According to the server, Dana Director acknowledged it: “Restored after the disk failed”')).toBeVisible();
    await phone.getByRole('button', { name: 'I have read this' }).click();
    await expect(phone.getByRole('button', { name: 'Save the earlier checkpoint' })).toBeVisible();
    await phone.getByRole('button', { name: 'Back' }).click();
    await expect(phone.getByRole('heading', { name: 'Incidents', exact: true })).toBeVisible();
    await expect(phone.getByText("The record's history was changed")).toHaveCount(0);
  });
});
