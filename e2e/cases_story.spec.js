import { PASSWORD } from '../api/test/support/organization.js';
import { openCase, rowOf, statusOf, takeAction } from './support/cases.js';
import { boxOf, press } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fileReport } from './support/report.js';

const choosePassword = async (page, submitLabel) => {
  await boxOf(page, 'Password').fill(PASSWORD);
  await press(page, submitLabel);
  await expect(page.getByRole('heading', { name: 'No incidents yet' })).toBeVisible();
};

test('a new team files an injury report and closes it, and all of it is there after a restart', async ({ server, device }) => {
  const director = await device();

  await test.step('a director creates the organization', async () => {
    await director.getByRole('button', { name: 'New organization' }).click();
    await boxOf(director, 'Organization name').fill('Northgate Mall');
    await boxOf(director, 'Your name').fill('Dana Reyes');
    await boxOf(director, 'E-mail').fill('dana@northgate.example');
    await choosePassword(director, 'Create organization');
    await director.getByRole('tab', { name: 'Settings' }).click();
    await director.getByRole('button', { name: /^Members/ }).click();
  });

  const join = (role, name) =>
    test.step(`${name} is invited, and joins`, async () => {
      await press(director, 'Invite a member');
      await boxOf(director, 'E-mail').fill(`${role}@northgate.example`);
      await director.getByRole('radio', { name: role }).click();
      await press(director, 'Create invite');
      const code = await director.getByTestId('code').textContent();
      await press(director, 'Done');

      const page = await device();
      await page.getByRole('button', { name: 'Accept an invite' }).click();
      await boxOf(page, 'Invite code').fill(code);
      await press(page, 'Continue');
      await boxOf(page, 'Your name').fill(name);
      await choosePassword(page, 'Join');
      return page;
    });
  const officer = await join('Officer', 'Olu Ade');
  const investigator = await join('Investigator', 'Ivo Marek');

  await test.step('the officer files an injury report', async () => {
    const type = { 'Describe the injury': 'Sprained ankle', Location: 'Loading bay', Title: 'Fall from the ramp' };
    expect(await fileReport(officer, 'Injury', { choose: { 'Injury?': 'Yes' }, type })).toBe(1);
  });

  await test.step('the investigator takes the case and closes it', async () => {
    await investigator.reload();
    await openCase(investigator, 'Fall from the ramp');
    await press(investigator, 'Assign');
    await press(investigator, 'Choose me');
    await press(investigator, 'Save');
    await takeAction(investigator, 'Close', 'Handrail fitted');
    await expect(statusOf(investigator)).toContainText('Closed');
    await expect(statusOf(investigator)).not.toContainText('pending sync');
  });

  await test.step('after a restart the director, who has not seen the case before, finds all of it', async () => {
    await server.stop();
    await server.start();
    await director.goto('/');
    await expect(rowOf(director, 'Fall from the ramp')).toContainText(/#1 · Injury.*Closed/);
    await openCase(director, 'Fall from the ramp');
    for (const text of ['Sprained ankle', 'Loading bay', 'Olu Ade']) await expect(director.getByText(text, { exact: true })).toBeVisible();
    await director.getByRole('tab', { name: 'Notes' }).click();
    await expect(director.getByTestId('note')).toContainText(/Ivo Marek.*Handrail fitted/);
  });
});
