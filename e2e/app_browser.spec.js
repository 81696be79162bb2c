import { PASSWORD } from '../api/test/support/organization.js';
import { rowOf } from './support/cases.js';
import { boxOf, fill, openSettings, optionOf, press, pressRow, shown } from './support/controls.js';
import { expect, signIn, test } from './support/fixtures.js';
import { fileReport, startReport, submitReport } from './support/report.js';

const expectTitle = (page, name) => expect(page.getByRole('heading', { name, level: 1, exact: true })).toBeVisible();

test('a link opened before signing in is followed afterwards, but the next member starts at home', async ({ org, device }) => {
  const { id } = await org.file(org.director);
  const page = await device();
  await page.goto(`/app/incidents/case/${id}/notes`);
  await fill(page, 'E-mail', org.director.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await press(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Notes', selected: true })).toBeVisible();

  await press(page, 'Back');
  await openSettings(page);
  await press(page, 'Sign out');
  await press(page, 'Sign out now');
  await signIn(page, await org.invite('officer'));
});

test("an unknown address, a director's screen and another's case each tell an officer so, with a way on", async ({ org, device }) => {
  const { id } = await org.file(org.director);
  const page = await device(await org.invite('officer'));
  for (const address of ['nowhere', 'settings/members']) {
    await page.goto(`/app/${address}`);
    await expectTitle(page, 'Not found');
    await press(page, 'Go to Incidents');
    await expectTitle(page, 'Incidents');
  }
  await page.goto(`/app/incidents/case/${id}`);
  await expect(page.getByText('This does not exist, or you may not see it.')).toBeVisible();
  await press(page, 'Back');
  await expectTitle(page, 'Incidents');
});

test("a reload keeps the list's filters, and the way back from a question to its form", async ({ org, device }) => {
  await org.file(org.director);
  const page = await device(org.director);
  await page.getByRole('checkbox', { name: 'Assigned to me' }).click();
  await expect(page).toHaveURL(/assignee=me/);
  await page.reload();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await press(page, 'Clear search and filters');
  await expect(rowOf(page, 'Door forced')).toBeVisible();

  await openSettings(page);
  for (const row of ['Incident types', 'General', 'Details']) await pressRow(page, row);
  await expect(page).toHaveURL(/field/);
  await page.goBack();
  await expectTitle(page, 'General');
  await page.goForward();
  await expectTitle(page, 'Question');
  await page.reload();
  await press(page, 'Done');
  await expectTitle(page, 'General');
  await press(page, 'Back');
  await expectTitle(page, 'Incident types');
});

test('the keyboard alone opens a case and comes back to its row, and rows are reached in the order shown', async ({ org, device }) => {
  await org.file(org.director, { title: 'Older' });
  const page = await device(org.director, { hasTouch: false });
  await expect(rowOf(page, 'Older')).toBeVisible();
  await startReport(page, 'General');
  await optionOf(page, 'Severity', 'High').press('Space');
  await expect(optionOf(page, 'Severity', 'High')).toBeChecked();
  await fill(page, 'Title', 'Newer');
  await submitReport(page);

  await rowOf(page, 'Newer').press('Tab');
  await expect(rowOf(page, 'Older')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Case #1' })).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(rowOf(page, 'Older')).toBeFocused();
});

test('a crash in the report form offers a way back, and the draft is still there', async ({ org, device }) => {
  const page = await device(await org.invite('officer'));
  await startReport(page, 'General');
  await fill(page, 'Details', 'Glass on both sides of the door');

  // The form trims the title as it checks it, so this makes one title crash it.
  const mend = await page.evaluateHandle(() => {
    const { trim } = String.prototype;
    String.prototype.trim = function () {
      if (this.startsWith('Crash')) throw new Error('A fault, for the test');
      return trim.call(this);
    };
    return () => (String.prototype.trim = trim);
  });
  await fill(page, 'Title', 'Crash');
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await mend.evaluate((run) => run());

  await press(page, 'Back');
  await pressRow(page, '1 draft');
  await page.getByText('Crash', { exact: true }).click();
  await expect(boxOf(page, 'Details')).toHaveValue('Glass on both sides of the door');
});

test('an officer reloads with no network and files a report, and the service worker holds only the app', async ({ org, device }) => {
  const page = await device(await org.invite('officer'), { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
  await fileReport(page, 'General', { type: { Title: 'Fence cut' }, pending: true });
  await page.context().setOffline(false);
  await expect(rowOf(page, 'Fence cut')).toContainText('#1');

  const kept = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => new URL(url).pathname);
  });
  expect(kept).toContain('/app/index.html');
  expect(kept.filter((path) => !path.startsWith('/app/'))).toEqual([]);
  await expect(shown(page, 'A new version')).toHaveCount(0);
});
