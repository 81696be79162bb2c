import { addDays, dateInZone, formatDate } from '#rules/time/clock';
import { openCase } from './support/cases.js';
import { boxOf, optionOf, press, pressRow, shown, showTab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('likelihood 4 and impact 5 score 20, which is extreme', async ({ org, device }) => {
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

  await test.step("the level is in the case's header, on the list and on the dashboard", async () => {
    await expect(page.getByTestId('case-status')).toContainText('Extreme risk');
    await press(page, 'Back');
    await expect(page.getByTestId('incident-row')).toContainText('Extreme risk');
    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await expect(page.getByTestId('widget').filter({ hasText: 'High-risk open cases' })).toContainText('#1 Door forced20 extreme');
  });
});

test('0 or 1500 minutes show an error, and nothing is saved', async ({ org, device }) => {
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

test('a timer shows on the home screens, and is booked after its case has passed to someone else', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const { id } = await org.file(org.director);
  await org.director.post(`/incidents/${id}/assignments`, { assigneeId: officer.id });
  const page = await device(officer);
  await openCase(page, 'Door forced', 'Time & Expenses');
  await press(page, 'Start timer');
  await expect(page.getByRole('timer')).toContainText('Running');
  await org.director.post(`/incidents/${id}/assignments`, { assigneeId: org.director.id });
  await page.goto('/');
  await pressRow(page, 'A timer is running');
  await expect(shown(page, 'Time on Door forced')).toBeVisible();
  await press(page, 'Stop timer');
  await press(page, 'Save');
  await expect(page.getByText('No timers')).toBeVisible();
  await expect.poll(() => org.director.get(`/incidents/${id}/time`)).toMatchObject([{ memberId: officer.id }]);
});

test('offline, time gets its own date, and a tab that was never loaded shows no total', async ({ org, device }) => {
  const { id } = await org.file(org.director);
  await org.director.post(`/incidents/${id}/time`, { minutes: 60, category: 'Travel' });
  const page = await device(org.director);
  await openCase(page, 'Door forced', 'Details');
  await page.context().setOffline(true);
  await showTab(page, 'Time & Expenses');
  await press(page, 'Add time');
  await boxOf(page, 'Minutes').fill('30');
  const today = dateInZone(Date.now(), org.site.timeZone);
  await page.getByLabel('Date', { exact: true }).fill(addDays(today, 365));
  await press(page, 'Save');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('This is in the future. Check the date.');
  await page.getByLabel('Date', { exact: true }).fill(addDays(today, -3));
  await press(page, 'Save');
  await expect(page.getByTestId('time-entry')).toContainText(formatDate(addDays(today, -3)));
  await expect(page.getByText('so there is no total')).toHaveCount(2);
  await expect(page.getByText(/^Total /)).toBeHidden();
  await page.context().setOffline(false);
  await expect(page.getByText('Total 1 h 30 min')).toBeVisible();
});
