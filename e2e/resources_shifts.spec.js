import { makePhoto, sha256 } from '../api/test/support/media.js';
import { openCase } from './support/cases.js';
import { boxOf, optionOf, press } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const showTab = (page, name) => page.getByRole('tab', { name }).click();

test('an officer with an open shift cannot start another', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const page = await device(officer);
  await showTab(page, 'Activity');
  await press(page, 'Start shift');
  // Another device gets in just ahead of this one, so that no refresh of the screen can show its shift first.
  await page.route('**/shifts', (route) => officer.post('/shifts', { siteId: org.site.id }).then(() => route.continue()), { times: 1 });
  await press(page, 'Start');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('You already have an open shift. End it before you start another.');
  expect(await officer.get('/shifts')).toHaveLength(1);

  await test.step('a director sees it, and ends it with a reason', async () => {
    const director = await device(org.director);
    await showTab(director, 'Activity');
    await press(director, 'End the shift of Olu Officer');
    await boxOf(director, 'Reason').fill('Went home');
    await press(director, 'End');
    await expect(director.getByText('Nobody is on shift.')).toBeVisible();
    await page.reload();
    await expect(page.getByTestId('shift')).toContainText('Ended by Dana Director: Went home');
  });
});

test('a shift, an entry and an expense with a receipt, all entered offline, sync', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const { id } = await org.file(officer);
  const photo = await makePhoto();
  const page = await device(officer);
  await openCase(page, 'Door forced', 'Time & Expenses');
  await page.context().setOffline(true);

  await press(page, 'Add expense');
  await boxOf(page, 'Amount').fill('1,250.5');
  await page.getByRole('combobox', { name: 'Currency' }).selectOption('EUR');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'From library')]);
  await chooser.setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: photo });
  await expect(page.getByRole('button', { name: 'From library' })).toBeHidden();
  await press(page, 'Save');
  await expect(page.getByTestId('expenses-entry')).toContainText(/1,250.50 EUR.*pending sync/);

  await press(page, 'Back');
  await showTab(page, 'Activity');
  await press(page, 'Start shift');
  await press(page, 'Start');
  await press(page, 'Add entry');
  await optionOf(page, 'Kind', 'Alarm response').click();
  await boxOf(page, 'Note').fill('Gate 3 sensor');
  await press(page, 'Incident: None');
  await page.getByRole('radio', { name: '#1 Door forced' }).click();
  await press(page, 'Save');
  await expect(page.getByTestId('activity-entry')).toContainText(/Alarm responseGate 3 sensor.*pending sync/);
  await press(page, 'End shift');
  await press(page, 'End');

  await page.context().setOffline(false);
  await expect.poll(async () => (await officer.get('/shifts'))[0]?.end).toBeTruthy();
  await expect(page.getByTestId('shift')).not.toContainText('pending sync');
  const [shift] = await officer.get('/shifts');
  expect(await officer.get(`/shifts/${shift.id}/activity`)).toMatchObject([{ kind: 'alarm', note: 'Gate 3 sensor', incidentId: id }]);
  const [expense] = await officer.get(`/incidents/${id}/expenses`);
  expect(expense).toMatchObject({ amount: '1250.50', currency: 'EUR' });
  await expect
    .poll(() => officer.get(`/incidents/${id}/media`))
    .toMatchObject([{ id: expense.receiptMediaId, uploadState: 'uploaded', sha256: sha256(photo) }]);
});
