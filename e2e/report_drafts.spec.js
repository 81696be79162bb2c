import { randomUUID } from 'node:crypto';
import { openCase } from './support/cases.js';
import { boxOf, press } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fillReport, startReport, submitReport } from './support/report.js';

const SYNCED = 'Saved on this device and synced';

const beginDraft = async (page, title) => {
  await startReport(page, 'General');
  await fillReport(page, { type: { Title: title } });
  await expect(page.getByText(SYNCED)).toBeVisible();
};

const openDraft = async (page, title) => {
  await press(page, 'Drafts');
  await page.getByTestId('draft-row').getByText(title).click();
};

test('a deleted draft is gone, and a submitted incident cannot be deleted', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const filed = await org.file(officer);
  const page = await device(officer);

  await test.step('the author deletes a draft, which nobody else could see', async () => {
    await beginDraft(page, 'False alarm');
    await press(page, 'Save draft');
    const [{ id }] = await officer.get('/drafts');
    expect((await org.director.send('get', `/incidents/${id}`)).status).toBe(404);
    await press(page, 'Drafts');
    await press(page, 'Delete False alarm');
    await press(page, 'Delete');
    await expect.poll(() => officer.get('/drafts')).toEqual([]);
    await page.reload();
    await expect(page.getByText('No drafts')).toBeVisible();
  });

  await test.step('a submitted incident offers no delete, and the server refuses one', async () => {
    await press(page, 'Back');
    await openCase(page, filed.title);
    await expect(page.getByRole('button', { name: /delete/i })).toHaveCount(0);
    expect((await officer.send('delete', `/incidents/${filed.id}`)).status).toBe(403);
  });
});

test('a draft deleted offline is deleted on the server on reconnecting', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const page = await device(officer);
  await beginDraft(page, 'False alarm');
  await page.context().setOffline(true);
  await press(page, 'Delete draft');
  await press(page, 'Delete');
  await press(page, 'Drafts');
  await expect(page.getByText('No drafts')).toBeVisible();
  expect(await officer.get('/drafts')).toHaveLength(1);
  await page.context().setOffline(false);
  await expect.poll(() => officer.get('/drafts')).toEqual([]);
  await expect(page.getByText('No drafts')).toBeVisible();
});

test('a draft begun on one device is finished on another, and a clash between them loses neither', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const phone = await device(officer);
  await beginDraft(phone, 'Van at the gate');
  await phone.context().setOffline(true);
  await fillReport(phone, { type: { Details: 'White van', Location: 'Gate 3' } });

  const desk = await device(officer);
  await openDraft(desk, 'Van at the gate');
  await boxOf(desk, 'Details').fill('Plate ends in 42');
  await expect.poll(async () => (await officer.get('/drafts'))[0].answers).toEqual({ details: 'Plate ends in 42' });

  await phone.context().setOffline(false);
  await expect(phone.getByRole('group', { name: 'Details on the other device' })).toContainText('Plate ends in 42');
  await boxOf(phone, 'Details').fill('White van, plate ends in 42');
  await press(phone, 'Keep mine');
  await expect(phone.getByText(SYNCED)).toBeVisible();

  await desk.reload();
  await expect(boxOf(desk, 'Details')).toHaveValue('White van, plate ends in 42');
  await expect(boxOf(desk, 'Location')).toHaveValue('Gate 3');
  expect(await submitReport(desk)).toBe(1);
  expect(await officer.get('/drafts')).toEqual([]);
});

test('a draft that another program began opens by its address and asks for what it lacks', async ({ org, device }) => {
  const page = await device(org.director);
  const id = randomUUID();
  await page.goto(`/app/incidents/report/${id}`);
  await expect(page.getByText('This draft is gone')).toBeVisible();

  await org.director.put(`/incidents/${id}`, { title: 'Tamper alarm' });
  await page.reload();
  await press(page, 'General');
  await expect(page.getByText('2 required answers left')).toBeVisible();
  await press(page, 'Site: Choose');
  await page.getByRole('radio', { name: org.site.name }).click();
  await press(page, '10 minutes ago');
  await submitReport(page);
  expect(await org.director.get(`/incidents/${id}`)).toMatchObject({ number: 1, title: 'Tamper alarm', siteId: org.site.id });
});
