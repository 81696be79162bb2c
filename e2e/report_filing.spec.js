import { openCase, rowOf } from './support/cases.js';
import { boxOf, optionOf, press } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fileReport, fillReport, startReport, submitReport } from './support/report.js';

const newestOf = async ({ director }) => director.get(`/incidents/${(await director.get('/incidents'))[0].id}`);

test('an emergency is filed within five taps of the list, with no scrolling, on a small phone', async ({ org, device }) => {
  const page = await device(await org.invite('officer'), { viewport: { width: 360, height: 640 } });
  const button = (name) => page.getByRole('button', { name, exact: true });
  for (const target of [button('New incident'), button('Emergency'), optionOf(page, 'What is happening?', 'Fire'), button('Submit')]) {
    await expect(target).toBeInViewport({ ratio: 1 });
    await target.tap();
  }
  await expect(page.getByRole('heading', { name: 'Incident #1' })).toBeVisible();
  expect(await newestOf(org)).toMatchObject({ title: 'Emergency: Fire', severity: 'critical', siteId: org.site.id });
});

test('a follow-up appears and is required on yes, and on no hides and is cleared on submit', async ({ org, device }) => {
  const page = await device(await org.invite('officer'));
  const followUp = boxOf(page, 'Describe the injury');
  await startReport(page, 'Injury');

  await test.step('yes shows the follow-up and requires it', async () => {
    await expect(followUp).toBeHidden();
    await optionOf(page, 'Injury?', 'Yes').click();
    await boxOf(page, 'Title').fill('Fall on the stairs');
    await expect(followUp).not.toBeInViewport();
    await press(page, 'Submit');
    await expect(page.getByTestId('answers.injuryDetails').getByRole('alert')).toHaveText('This is required.');
    await expect(followUp).toBeInViewport({ ratio: 1 });
  });

  await test.step('no hides it, and yes brings its words back', async () => {
    await followUp.fill('Cut to the left hand');
    await optionOf(page, 'Injury?', 'No').click();
    await expect(followUp).toBeHidden();
    await optionOf(page, 'Injury?', 'Yes').click();
    await expect(followUp).toHaveValue('Cut to the left hand');
  });

  await test.step('submitted with no, the words are not stored', async () => {
    await optionOf(page, 'Injury?', 'No').click();
    await submitReport(page);
    expect((await newestOf(org)).answers).toEqual({ injury: false });
  });
});

test('after incident #12, two officers who submit at the same moment get #13 and #14', async ({ org, device }) => {
  for (let filed = 0; filed < 12; filed++) await org.file(org.director);
  const pages = [await device(await org.invite('officer')), await device(await org.invite('officer', 'Noor Nights'))];
  for (const page of pages) await startReport(page, 'General');
  const numbers = await Promise.all(pages.map((page) => submitReport(page)));
  expect([...numbers].sort()).toEqual([13, 14]);
  for (const [index, page] of pages.entries()) await expect(rowOf(page, 'General')).toContainText(`#${numbers[index]}`);
});

test("numbers follow the phone's locale, and times the site's clocks", async ({ org, device }) => {
  await org.director.put(`/sites/${org.site.id}`, { name: 'Pier 9', timeZone: 'America/New_York' });
  const page = await device(await org.invite('officer'), { locale: 'de-DE' });
  await startReport(page, 'Theft');
  await press(page, 'Add stolen item');
  await fillReport(page, { type: { 'What happened?': 'Locker forced', 'What is it?': 'Drill', 'Estimated value': '1.250' } });
  await page.getByLabel('Last seen on', { exact: true }).fill('2026-03-07');
  await page.getByLabel('Occurred at, date').fill('2026-03-08');
  await page.getByLabel('Occurred at, time').fill('02:30');

  await test.step('what cannot be read says why, blocks Submit and survives a restart', async () => {
    await expect(page.getByText('Saved on this device and synced')).toBeVisible();
    await page.reload();
    await press(page, 'Submit');
    await expect(page.getByText('2 entries to put right')).toBeVisible();
    await expect(boxOf(page, 'Estimated value')).toHaveValue('1.250');
    await expect(page.getByText('This could mean two numbers. Write 1250 or 1,250.')).toBeVisible();
    await expect(page.getByText(/The clocks skipped 02:30 on 8 Mar 2026/)).toBeVisible();
  });

  await boxOf(page, 'Estimated value').fill('1.250,50');
  await page.getByLabel('Occurred at, time').fill('03:30');
  await expect(page.getByText('EDT', { exact: true })).toBeVisible();
  await submitReport(page, { longAgo: true });
  expect(await newestOf(org)).toMatchObject({
    occurredAt: '2026-03-08T07:30:00.000Z',
    answers: { lastSeen: '2026-03-07', items: [{ value: 1250.5 }] },
  });
});

test('a half-typed date is pointed out rather than left out, and can be finished by keyboard', async ({ org, device }) => {
  const page = await device(await org.invite('officer'));
  await startReport(page, 'Theft');
  await boxOf(page, 'What happened?').fill('Locker forced');
  const date = page.getByLabel('Last seen on', { exact: true });
  await date.pressSequentially('0307');
  await press(page, 'Submit');
  await expect(page.getByText('Finish the date: day, month and year.')).toBeVisible();
  await date.click({ position: { x: 18, y: 26 } });
  await page.keyboard.type('03072026');
  await submitReport(page);
  expect((await newestOf(org)).answers.lastSeen).toBe('2026-03-07');
});

test('the field being typed in stays in view when the keyboard takes its room', async ({ org, device }) => {
  const page = await device(await org.invite('officer'));
  await startReport(page, 'Emergency');
  await boxOf(page, 'Location').click();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(page.getByTestId('location')).toBeInViewport({ ratio: 1 });
});

test('a form of 1,000 questions takes typing, and Submit finds the one that is missing', async ({ org, device }) => {
  const fields = Array.from({ length: 1000 }, (_, index) => ({ key: `q${index}`, label: `Check ${index}`, kind: 'text', required: index === 990 }));
  await org.director.post('/types', { name: 'Audit', defaultSeverity: 'low', workflowId: org.workflow.id, fields });
  const page = await device(await org.invite('officer'));
  const check = (index) => page.getByTestId(`answers.q${index}`).locator('input');
  await startReport(page, 'Audit');
  await check(0).pressSequentially('Fence intact');
  await page.getByText('Submit', { exact: true }).click();
  await expect(check(990)).toBeInViewport();
  await check(990).pressSequentially('Locked');
  await submitReport(page);
  expect((await newestOf(org)).answers).toEqual({ q0: 'Fence intact', q990: 'Locked' });
});

test('a report with a person involved reads back as it was entered', async ({ org, device }) => {
  const page = await device(await org.invite('officer'));
  expect(await fileReport(page, 'General')).toBe(1);
  await startReport(page, 'General');
  await press(page, 'Add a person');
  await fillReport(page, { choose: { Severity: 'High', Role: 'Witness' }, type: { Name: 'O’Brien 田中 Иван', Location: 'Gate 3' } });
  await submitReport(page);
  await openCase(page, 'General at Gate 3');
  await expect(page.getByText('O’Brien 田中 Иван')).toBeVisible();
  expect(await newestOf(org)).toMatchObject({ severity: 'high', persons: [{ name: 'O’Brien 田中 Иван', role: 'witness' }] });
});
