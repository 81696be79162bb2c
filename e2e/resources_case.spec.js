import { openCase } from './support/cases.js';
import { boxOf, optionOf, press } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('Acceptance 5: likelihood 4 and impact 5 score 20, which is extreme', async ({ org, device }) => {
  const investigator = await org.invite('investigator');
  await org.file(investigator);
  const page = await device(investigator);
  await openCase(page, 'Door forced', 'Risk');
  await press(page, 'Assess risk');
  await optionOf(page, 'Likelihood', '4').click();
  await optionOf(page, 'Impact', '5').click();
  await expect(page.getByRole('dialog').getByRole('status')).toHaveText('Score 20extreme');
  await boxOf(page, 'Mitigation').fill('Second lock fitted');
  await press(page, 'Save');
  await expect(page.getByTestId('assessment')).toContainText(/Score 20extreme.*Second lock fitted/);

  await test.step('the case is on the dashboard', async () => {
    await press(page, 'Back');
    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await expect(page.getByTestId('widget').filter({ hasText: 'High-risk open cases' })).toContainText('#1 Door forced20 extreme');
  });
});

test('Acceptance 8: 0 or 1500 minutes show an error, and nothing is saved', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const { id } = await org.file(officer);
  const page = await device(officer);
  await openCase(page, 'Door forced', 'Time & Expenses');
  await press(page, 'Add time');
  for (const minutes of ['0', '1500']) {
    await boxOf(page, 'Minutes').fill(minutes);
    await expect(page.getByRole('alert')).toBeHidden();
    await press(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText('Enter whole minutes from 1 to 1440.');
  }
  expect(await officer.get(`/incidents/${id}/time`)).toEqual([]);

  await test.step('90 minutes are booked, and leave the total once voided', async () => {
    await boxOf(page, 'Minutes').fill('90');
    await page.getByRole('combobox', { name: 'Category' }).selectOption('Interviews');
    await press(page, 'Save');
    await expect(page.getByText('Total 1 h 30 min')).toBeVisible();
    await press(page, 'Void 1 h 30 min');
    await boxOf(page, 'Reason').fill('Wrong case');
    await press(page, 'Void entry');
    await expect(page.getByTestId('time-entry')).toContainText(/Interviews.*Voided.*Wrong case/);
    await expect(page.getByText(/^Total /)).toBeHidden();
  });
});

test('a timer survives a restart, and stops itself at 12 hours', async ({ org, device }) => {
  const { id } = await org.file(org.director);
  const page = await device(org.director);
  await openCase(page, 'Door forced', 'Time & Expenses');
  await press(page, 'Start timer');
  await expect(page.getByRole('timer')).toContainText(/00:00:(?!00)/);
  await page.reload();
  await expect(page.getByRole('timer')).toContainText('Running');

  await page.context().setOffline(true);
  await page.clock.install();
  await page.clock.fastForward('13:00:00');
  await expect(page.getByRole('timer')).toHaveText('12:00:00Stopped itself at 12 hours');
  await press(page, 'Book this time');
  await press(page, 'Save');
  await page.context().setOffline(false);
  await expect.poll(async () => (await org.director.get(`/incidents/${id}/time`)).map(({ minutes }) => minutes)).toEqual([720]);
});
