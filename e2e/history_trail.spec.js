import { randomUUID } from 'node:crypto';
import { makePhoto, sha256, upload } from '../api/test/support/media.js';
import { openCase } from './support/cases.js';
import { press } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const entriesOf = (page) => page.getByTestId('history-entry').filter({ visible: true });
const matching = (patterns) => patterns.map((pattern) => expect.stringMatching(pattern));
// The list reuses its rows, so their order on the screen is not that of the document.
const timelineOf = (page) =>
  entriesOf(page).evaluateAll((rows) => rows.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y).map((row) => row.textContent));
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

const choose = async (page, filter, option) => {
  await page.getByRole('button', { name: new RegExp(`^${filter}:`) }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
};

test('history tells who changed what and why, and any entry opens the case as it stood', async ({ org, device }) => {
  const [officer, investigator] = [await org.invite('officer'), await org.invite('investigator')];
  const id = randomUUID();
  const madeAt = Date.now() - 3_000_000;
  const phone = { model: 'Pixel 8', system: 'Android 15', madeAt: new Date(madeAt), clock: new Date(madeAt + 7_200_000) };
  await officer.post(`/incidents/${id}/submit`, org.report(), { headers: { 'Sims-Device': encodeURIComponent(JSON.stringify(phone)) } });
  const photo = await makePhoto();
  const { data: item } = await upload(officer, id, photo);
  await officer.post(`/incidents/${id}/notes`, { text: '<img src=x> O’Brien 田中 Иван 👍' });
  await investigator.post(`/incidents/${id}/corrections`, { baseVersion: 1, changes: { location: 'Gate 4' }, reason: 'checked the log' });
  await org.director.post(`/media/${item.id}/seal`, { reason: 'Belongs to another case' });
  const page = await device(org.director);
  const opened = [];
  page.on('request', (request) => request.url().includes(`/media/${item.id}`) && opened.push(request.url()));

  await test.step('it reads as sentences, newest first, with the device and both clocks', async () => {
    await openCase(page, 'Door forced', 'History');
    await expect
      .poll(() => timelineOf(page))
      .toEqual(
        matching([
          /Photo sealed: Belongs to another case.*Dana Director/,
          /Location corrected from Gate 3 to Gate 4: checked the log.*Ivo Investigator · .* CES?T/,
          /Note added<img src=x> O’Brien 田中 Иван 👍/,
          /Photo attached/,
          /Report submitted as case #1.*Pixel 8, Android 15.*Made on the device.*2 h fast/,
        ])
      );
  });

  await test.step('before the correction the location is the first one, and a photo sealed since shows only its hash', async () => {
    await entriesOf(page).filter({ hasText: 'Photo attached' }).click();
    await page.reload();
    await expect(shown(page, 'Gate 3')).toBeVisible();
    await expect(shown(page, `SHA-256 ${sha256(photo).match(/.{8}/g).join(' ')}`)).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Notes' })).toBeHidden();
    expect(opened).toEqual([]);
  });

  await test.step('Later steps through the entries', async () => {
    await press(page, 'Later');
    await expect(page.getByRole('heading', { name: 'Notes' })).toBeVisible();
    await press(page, 'Later');
    await expect(shown(page, 'Gate 4')).toBeVisible();
    await press(page, 'Open the case as it is now');
    await expect(page.getByRole('tab', { name: 'Details' })).toBeVisible();
  });
});

test('a note written offline is in history as pending, and then as recorded', async ({ org, device }) => {
  const officer = await org.invite('officer');
  await org.file(officer);
  const page = await device(officer);
  await openCase(page, 'Door forced', 'History');
  await expect(entriesOf(page)).toHaveCount(1);
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Notes' }).click();
  await page.getByRole('textbox', { name: 'New note' }).fill('Lock replaced');
  await press(page, 'Add note');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect.poll(() => timelineOf(page)).toEqual(matching([/Note on #1.*pending sync/, /Report submitted/]));
  await page.context().setOffline(false);
  await expect.poll(() => timelineOf(page)).toEqual(matching([/Note addedLock replaced.*Browser, Chrome on/, /Report submitted/]));
});

test('an exported bundle verifies, and the export is in the history', async ({ server, org, device }, { outputDir }) => {
  await org.file(org.director);
  const page = await device(org.director);
  await openCase(page, 'Door forced', 'History');
  await press(page, 'Export case');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Save case bundle')]);
  expect(download.suggestedFilename()).toBe('case-1.zip');
  await download.saveAs(`${outputDir}/case-1.zip`);
  const { key } = await org.director.get('/record/key');
  expect(await server.run(['verify', `${outputDir}/case-1.zip`, '--key', key])).toMatchObject({ code: 0 });
  await expect.poll(() => timelineOf(page)).toEqual(matching([/Case bundle exported/, /Report submitted/]));
});

test('a director filters the audit trail by what, who and when', async ({ org, device }) => {
  const officer = await org.invite('officer');
  await org.file(officer);
  await org.director.patch(`/members/${officer.id}`, { role: 'investigator' });
  await org.director.put(`/types/${org.type.id}`, { ...org.type, name: 'Other' });
  const page = await device(org.director);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Audit trail/ }).click();

  await entriesOf(page).filter({ hasText: 'Version 2 of the type "Other" published' }).click();
  await expect(page.getByRole('dialog')).toContainText('Renamed the type from "General" to "Other".');
  await press(page, 'Dismiss');

  await choose(page, 'What', 'Members');
  await expect
    .poll(() => timelineOf(page))
    .toEqual(matching([/Role of Olu Officer changed from officer to investigator/, /Olu Officer joined/, /Dana Director joined/]));
  await choose(page, 'Who', 'Olu Officer');
  await expect.poll(() => timelineOf(page)).toEqual(matching([/Olu Officer joined as officer/]));

  await press(page, 'Dates: Any');
  await page.getByLabel('To', { exact: true }).fill('2020-01-01');
  await press(page, 'Show');
  await expect(page.getByRole('heading', { name: 'Nothing matches' })).toBeVisible();
  await press(page, 'Clear the filters');
  await entriesOf(page).filter({ hasText: 'Report submitted as case #1' }).click();
  await expect(page.getByRole('heading', { name: 'Case #1, as it was' })).toBeVisible();
});
