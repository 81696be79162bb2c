import { createSource, sampleEvent } from '../api/test/support/sources.js';
import { openCase } from './support/cases.js';
import { optionOf, press, select, sheetOf } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { startReport, submitReport } from './support/report.js';

const clockOf = (page) => page.getByLabel('Occurred at, time');

test.beforeEach(({ org }) => org.director.post('/sites', { name: 'Tokyo', timeZone: 'Asia/Tokyo' }));

test('a typed time stays as typed when the site changes, in a report and in its correction', async ({ org, device }) => {
  const page = await device(org.director);
  await startReport(page, 'General');
  await select(page, 'Site', 'Main site');
  await page.getByLabel('Occurred at, date').fill('2026-03-02');
  await clockOf(page).fill('06:00');
  await select(page, 'Site', 'Tokyo');
  await expect(clockOf(page)).toHaveValue('06:00');
  await submitReport(page, { longAgo: true });
  expect(await org.director.get('/incidents')).toMatchObject([{ occurredAt: '2026-03-01T21:00:00.000Z' }]);

  await openCase(page, 'General');
  await press(page, 'Correct this report');
  await select(page, 'Site', 'Main site');
  await press(page, 'Review 2 changes');
  await expect(sheetOf(page)).toContainText('2 Mar 2026, 06:00 CETWas: 2 Mar 2026, 06:00 JST');
});

test('a time read off the clock stays the same moment at another site, and retyping its minute changes nothing', async ({ org, device }) => {
  await org.file(org.director, { occurredAt: '2026-03-02T05:00:37.250Z' });
  const page = await device(org.director);
  await openCase(page, 'Door forced');
  await press(page, 'Correct this report');
  await select(page, 'Site', 'Tokyo');
  await expect(clockOf(page)).toHaveValue('14:00');
  await clockOf(page).fill('14:01');
  await expect(page.getByRole('button', { name: 'Review 2 changes' })).toBeVisible();
  await clockOf(page).fill('14:00');
  await expect(page.getByRole('button', { name: 'Review 1 change' })).toBeVisible();
});

test("the time of another platform's event stays the same moment when its report moves to another site", async ({ server, org, device }) => {
  await (await createSource(server, org.director)).deliver(sampleEvent({ siteName: org.site.name }));
  const page = await device(org.director);
  await page.getByRole('button', { name: /^Inbox/ }).click();
  await page.getByTestId('event-row').click();
  await press(page, 'Convert');
  await optionOf(page, 'Incident type', 'General').click();
  await press(page, 'Start the report');
  await expect(clockOf(page)).toHaveValue('02:00');
  await select(page, 'Site', 'Tokyo');
  await expect(clockOf(page)).toHaveValue('10:00');
});
