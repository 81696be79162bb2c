import fs from 'node:fs/promises';
import { rowOf } from './support/cases.js';
import { expect, test } from './support/fixtures.js';

const rowsOf = (page) => page.getByTestId('incident-row');

const filterBy = async (page, filter, choice) => {
  await page.getByRole('button', { name: `${filter}: ` }).click();
  await page.getByRole('radio', { name: choice, exact: true }).click();
};

test('a new organization\'s list says "No incidents yet" and offers New', async ({ org, device }) => {
  const page = await device(org.director);
  await expect(page.getByRole('heading', { name: 'No incidents yet' })).toBeVisible();
  await page.getByRole('button', { name: 'New', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Injury/ })).toBeVisible();
});

test('an investigator searches and filters the list, and exports what it shows', async ({ org, device }) => {
  const investigator = await org.invite('investigator');
  const lamp = await org.file(org.director, { title: 'Broken lamp', severity: 'high' });
  const van = await org.file(org.director, { title: 'Van at the fence', answers: { details: 'Café delivery' } });
  await org.file(org.director, { title: '=1+1' });
  await investigator.post(`/incidents/${lamp.id}/transitions`, { from: 'Open', to: 'Closed' });
  await investigator.post(`/incidents/${van.id}/assignments`, { assigneeId: investigator.id });
  const page = await device(investigator);
  const search = page.getByRole('searchbox');

  await test.step('a row has its number, type, age, severity and status', async () => {
    await expect(rowsOf(page)).toHaveCount(3);
    await expect(rowOf(page, 'Broken lamp')).toContainText(/#1 · General · (just now|\d min ago).*High.*Closed/);
  });

  await test.step('search finds words of an answer, and a number', async () => {
    await search.fill('CAFE deliv');
    await expect(rowsOf(page)).toHaveText([/Van at the fence/]);
    await search.fill('#1');
    await expect(rowsOf(page)).toHaveText([/Broken lamp/]);
  });

  await test.step('filters that match nothing say so, and clear with one tap', async () => {
    await filterBy(page, 'Severity', 'Low');
    await expect(page.getByRole('heading', { name: 'Nothing matches' })).toBeVisible();
    await page.getByRole('button', { name: 'Clear search and filters' }).click();
    await expect(rowsOf(page)).toHaveCount(3);
    await page.getByRole('checkbox', { name: 'Assigned to me' }).click();
    await expect(rowsOf(page)).toHaveText([/Van at the fence/]);
    await page.getByRole('checkbox', { name: 'Assigned to me' }).click();
  });

  await test.step('the export holds the filtered rows', async () => {
    await filterBy(page, 'Status', 'Open');
    await expect(rowsOf(page)).toHaveCount(2);
    await page.getByRole('button', { name: 'Export', exact: true }).click();
    const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: 'Save CSV' }).click()]);
    const lines = (await fs.readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');
    expect(lines.map((line) => line.split(',', 2).join())).toEqual(['\ufeffNumber,Title', "3,'=1+1", '2,Van at the fence']);
  });
});

test('the list loads older cases as it is scrolled', async ({ org, device }) => {
  await org.file(org.director, { title: 'The very first' });
  await Promise.all(Array.from({ length: 60 }, () => org.file(org.director)));
  const page = await device(org.director);
  await page.getByText('#61 ·').hover();
  await expect(rowOf(page, 'The very first')).toHaveCount(0);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 4000);
      return rowOf(page, 'The very first').count();
    })
    .toBe(1);
});
