import { addDays, dateInZone, formatInZone, timesShowing } from '#rules/time/clock';
import { madeAt } from '../api/test/support/device.js';
import { boxOf, fill, press, pressRow, select, sheetOf, shown, showTab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const ZONE = 'Europe/Berlin';
const day = (daysAgo) => addDays(dateInZone(Date.now(), ZONE), -daysAgo);
const at = (daysAgo, clock) => timesShowing(day(daysAgo), clock, ZONE)[0];
const entriesOf = (page) => page.getByTestId('activity-entry').filter({ visible: true });
const shiftsOf = (page) => page.getByTestId('shift').filter({ visible: true });
const showDay = (page, date) => page.getByLabel('Day', { exact: true }).fill(date);

const openActivity = async (device, member) => {
  const page = await device(member);
  await showTab(page, 'Activity');
  return page;
};

const logOne = async (org, officer, entry) => {
  const shift = await officer.post('/shifts', { siteId: org.site.id, start: new Date(Date.now() - 3_600_000).toISOString() });
  await officer.post(`/shifts/${shift.id}/activity`, { kind: 'patrol', start: shift.start, ...entry });
  return shift;
};

test('offline, an entry starts a report with its site, time and note, and then opens that case', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const site = await org.director.post('/sites', { name: 'Pier', timeZone: 'Asia/Tokyo' });
  const fields = [{ key: 'story', label: 'What happened?', kind: 'text', multiline: true }];
  await org.director.post('/types', { name: 'Breach', workflowId: org.workflow.id, fields });
  const shift = await logOne({ site }, officer, { note: 'Fence cut at gate 3' });
  const page = await openActivity(device, officer);
  await pressRow(page, 'More for Patrol');
  await page.context().setOffline(true);
  await press(page, 'Start a report');
  await press(page, 'Breach');
  await expect(boxOf(page, 'What happened?')).toHaveValue('Fence cut at gate 3');
  await press(page, 'Save draft');
  await press(page, 'Finish its report');
  await press(page, 'Submit');
  await press(page, 'Done');
  await showTab(page, 'Activity');
  await expect(page.getByRole('button', { name: 'Open the case' })).toBeVisible();

  await page.context().setOffline(false);
  await press(page, 'Open case #1');
  await expect(page.getByRole('heading', { name: 'Case #1' })).toBeVisible();
  expect(await officer.get('/incidents')).toMatchObject([{ siteId: site.id, occurredAt: shift.start }]);
});

test("an entry is linked later to a case beyond the list's first page, corrected and voided", async ({ org, device }) => {
  const officer = await org.invite('officer');
  await org.file(officer, { title: 'Skylight broken' });
  await Promise.all(Array.from({ length: 52 }, () => org.file(officer)));
  await logOne(org, officer, { note: 'Glas on the floor' });
  const page = await openActivity(device, officer);
  await pressRow(page, 'More for Patrol');
  await press(page, 'Link to a case');
  await press(page, 'Incident: None');
  await fill(sheetOf(page), 'Search', 'skylight');
  await page.getByRole('radio', { name: '#1 Skylight broken' }).click();
  await press(page, 'Save');
  await expect(entriesOf(page)).toContainText('Open case #1');

  await page.context().setOffline(true);
  await pressRow(page, 'More for Patrol');
  await press(page, 'Correct');
  await fill(page, 'Note', 'Glass on the floor');
  await fill(page, 'Reason', 'Typo');
  await press(page, 'Save');
  await expect(entriesOf(page)).toContainText(/Glass on the floorCorrected by Olu Officer: Typo.*pending sync/);
  await pressRow(page, 'More for Patrol');
  await press(page, 'Void');
  await fill(page, 'Reason', 'Wrong shift');
  await press(page, 'Void entry');
  await page.context().setOffline(false);
  await expect(entriesOf(page)).not.toContainText('pending sync');
  await expect(entriesOf(page)).toContainText(/Glass on the floor.*Voided by Olu Officer: Wrong shift/);
});

test("a day shows its own entries and takes a missed one, and a director sees everyone's", async ({ org, device }) => {
  const [officer, colleague] = [await org.invite('officer'), await org.invite('officer', 'Cleo Colleague')];
  const night = await officer.post('/shifts', { siteId: org.site.id, start: at(5, '22:00') });
  await officer.post(`/shifts/${night.id}/activity`, { kind: 'patrol', start: at(5, '23:00') });
  await officer.post(`/shifts/${night.id}/activity`, { kind: 'escort', start: at(4, '04:00') });
  await officer.post(`/shifts/${night.id}/end`, { end: at(4, '06:00') });
  await colleague.post('/shifts', { siteId: org.site.id, start: at(5, '08:00') });

  const page = await openActivity(device, officer);
  await press(page, 'Other days');
  await showDay(page, day(5));
  await expect(entriesOf(page)).toHaveText([/^23:00Patrol/]);
  await press(page, 'Add a missed entry');
  await press(page, 'Save');
  await press(page, 'Show 1 entry of other days');
  await expect(entriesOf(page)).toContainText(['23:00Patrol', '23:59Patrol', `${formatInZone(at(4, '04:00'), ZONE, 'D MMM')} 04:00Escort`]);

  const director = await openActivity(device, org.director);
  await press(director, 'Other days');
  await showDay(director, day(5));
  await expect(shiftsOf(director)).toContainText(['Olu Officer', 'Cleo Colleague']);
  await showDay(director, day(-1));
  await expect(shown(director, 'No shift on this day')).toBeVisible();
});

test('a shift that was stored with a mistyped year is pointed out, and corrected', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const start = at(366, '08:00');
  await officer.post('/shifts', { siteId: org.site.id, start }, madeAt(start));
  const page = await openActivity(device, officer);
  await expect(shiftsOf(page)).toContainText('Longer than a day');
  await press(page, 'Correct or void this shift');
  await pressRow(page, 'Correct Its site');
  await page.getByLabel('Start, date').fill(day(1));
  await fill(page, 'Reason', 'Wrong year');
  await press(page, 'Save');
  await expect(shiftsOf(page)).toContainText('Corrected by Olu Officer: Wrong year');
  await expect.poll(() => officer.get('/shifts')).toMatchObject([{ start: at(1, '08:00') }]);
});

test("a shift's typed start keeps its clock time when the site changes, and an old one is questioned", async ({ org, device }) => {
  await org.director.post('/sites', { name: 'Pier', timeZone: 'Asia/Tokyo' });
  const page = await openActivity(device, org.director);
  await press(page, 'Start shift');
  await page.getByLabel('Start, date').fill(day(30));
  await page.getByLabel('Start, time').fill('06:00');
  await select(page, 'Site', 'Pier');
  await expect(sheetOf(page)).toContainText(/That was \d+ d ago. Check the date./);
  await press(page, 'Start');
  await expect.poll(() => org.director.get('/shifts')).toMatchObject([{ start: timesShowing(day(30), '06:00', 'Asia/Tokyo')[0] }]);
});
