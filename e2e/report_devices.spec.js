import { announcing, makePhoto, sha256 } from '../api/test/support/media.js';
import { openCase } from './support/cases.js';
import { boxOf, optionOf, press, shown } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fillReport, startReport, submitReport } from './support/report.js';

const SYNCED = 'Saved on this device and synced';
const TITLE = 'Fall from the dock';

const attachPhoto = async (page) => {
  const buffer = await makePhoto();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'From library')]);
  await chooser.setFiles({ name: 'dock.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: /^Photo 1/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit' })).toBeEnabled();
  return sha256(buffer);
};

const openDraft = async (page) => {
  await press(page, 'Drafts');
  await page.getByTestId('draft-row').getByText(TITLE).click();
  await expect(boxOf(page, 'Title')).toHaveValue(TITLE);
};

const beginOnPhone = async ({ org, device }) => {
  const officer = await org.invite('officer');
  const phone = await device(officer);
  await startReport(phone, 'General');
  await fillReport(phone, { type: { Title: TITLE } });
  await expect(phone.getByText(SYNCED)).toBeVisible();
  const [{ id }] = await officer.get('/drafts');
  const uploaded = async () => (await officer.get(`/incidents/${id}/media`)).filter(({ storageKey }) => storageKey).map((item) => item.sha256);
  return { officer, phone, id, uploaded };
};

test('a photo taken on one device is seen and submitted on another', async ({ org, device }) => {
  const { officer, phone, uploaded } = await beginOnPhone({ org, device });
  const hash = await attachPhoto(phone);
  await expect.poll(uploaded).toEqual([hash]);
  await phone.context().setOffline(true);

  const desk = await device(officer);
  await openDraft(desk);
  const picture = desk.getByRole('button', { name: 'Photo 1', exact: true }).locator('img');
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  expect(await submitReport(desk)).toBe(1);
  expect(await uploaded()).toEqual([hash]);

  await phone.context().setOffline(false);
  await expect(phone.getByRole('heading', { name: 'Incident #1' })).toBeVisible();
});

test('a death reported offline alerts the directors and keeps its photo, although another device submitted the draft first', async ({
  org,
  device,
}) => {
  const { officer, phone, id, uploaded } = await beginOnPhone({ org, device });
  await phone.context().setOffline(true);
  await fillReport(phone, { choose: { Severity: 'Critical' }, type: { Details: 'He has died' } });
  const hash = await attachPhoto(phone);
  await submitReport(phone, { pending: true });

  await test.step('signing out says that nobody has been alerted', async () => {
    await phone.getByRole('tab', { name: 'Settings' }).click();
    await press(phone, 'Sign out');
    await expect(phone.getByText(/alerts nobody while you are signed out/)).toBeVisible();
    await phone.keyboard.press('Escape');
  });

  await officer.post(`/incidents/${id}/submit`);
  await phone.context().setOffline(false);
  await expect(phone.getByText(`Already submitted from another device: ${TITLE}`)).toBeVisible();
  await expect.poll(uploaded).toEqual([hash]);
  expect(await org.director.get('/alerts')).toMatchObject([{ incidentId: id, severity: 'critical' }]);
  expect(await org.director.get(`/incidents/${id}/notes`)).toMatchObject([{ text: expect.stringContaining('He has died') }]);
  await expect(shown(phone, 'Directors have not been alerted yet')).toHaveCount(0);
});

test('a severity changed offline is offered to the case that another device submitted', async ({ org, device }) => {
  const { officer, phone, id } = await beginOnPhone({ org, device });
  await phone.context().setOffline(true);
  await optionOf(phone, 'Severity', 'Critical').click();
  await officer.post(`/incidents/${id}/submit`);
  await phone.context().setOffline(false);
  await expect(phone.getByText(/without what is here under “Severity”. Directors have not been alerted/)).toBeVisible();
  await press(phone, 'Add to #1 as a note');
  await expect.poll(() => org.director.get('/alerts')).toMatchObject([{ incidentId: id, severity: 'critical' }]);
});

test('a draft deleted offline comes back with what another device typed meanwhile', async ({ org, device }) => {
  const { officer, phone, id } = await beginOnPhone({ org, device });
  await phone.context().setOffline(true);
  await press(phone, 'Delete draft');
  await press(phone, 'Delete');
  const path = `/incidents/${id}`;
  await officer.put(path, { ...(await officer.get(path)), answers: { details: 'Seen by the driver' } });
  await phone.context().setOffline(false);
  await press(phone, 'Drafts');
  await expect(phone.getByText('kept: edited elsewhere')).toBeVisible();
  await phone.getByTestId('draft-row').getByText(TITLE).click();
  await expect(boxOf(phone, 'Details')).toHaveValue('Seen by the driver');
});

test('a person whose name was changed on both devices is on the case once, in the chosen version', async ({ org, device }) => {
  const { officer, phone, id } = await beginOnPhone({ org, device });
  const path = `/incidents/${id}`;
  const nameElsewhere = async (name) => officer.put(path, { ...(await officer.get(path)), persons: [{ name, role: 'victim' }] });
  await nameElsewhere('Jon');
  await phone.reload();
  await expect(boxOf(phone, 'Name')).toHaveValue('Jon');
  await phone.context().setOffline(true);
  await boxOf(phone, 'Name').fill('John');
  await nameElsewhere('Jon Lee');
  await phone.context().setOffline(false);
  await expect(phone.getByRole('group', { name: 'Persons involved on the other device' })).toContainText('Jon Lee');
  await press(phone, 'Use the other');
  await submitReport(phone);
  expect((await officer.get(path)).persons).toMatchObject([{ name: 'Jon Lee' }]);
});

test('a death that reaches a case after it was closed alerts the director, and the case says where to read of it', async ({ org, device }) => {
  const { officer, phone, id } = await beginOnPhone({ org, device });
  await phone.context().setOffline(true);
  await fillReport(phone, { choose: { Severity: 'Critical' }, type: { Details: 'He has died' } });
  await submitReport(phone, { pending: true });
  await officer.post(`/incidents/${id}/submit`);
  await org.director.post(`/incidents/${id}/transitions`, { from: 'Open', to: 'Closed' });
  const desk = await device(org.director);
  await phone.context().setOffline(false);
  await shown(desk, /Critical incident #1/).click();
  await expect(desk.getByTestId('case-alert')).toContainText(/reported as critical, but is rated \w+. Read its Notes/);
  await desk.getByRole('tab', { name: /^Notes/ }).click();
  await expect(shown(desk, /He has died/)).toBeVisible();
});

test('an open form learns that another device submitted an older version, and says that nobody was alerted', async ({ org, device }) => {
  const { officer, phone, id } = await beginOnPhone({ org, device });
  const older = await officer.get(`/incidents/${id}`);
  await optionOf(phone, 'Severity', 'Critical').click();
  await expect.poll(async () => (await officer.get(`/incidents/${id}`)).severity).toBe('critical');
  await officer.post(`/incidents/${id}/submit`, older);
  await expect(phone.getByText(/Directors have not been alerted/)).toBeVisible({ timeout: 60_000 });
});

test('an officer tells a case to stop waiting for a photo that no device has any more', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const { id, title } = await org.file(officer, { media: [announcing(await makePhoto())] });
  const phone = await device(officer);
  await openCase(phone, title);
  await phone.getByRole('tab', { name: /^Media/ }).click();
  await phone.getByRole('button', { name: /^Photo 1/ }).click();
  await press(phone, 'I no longer have this file');
  await expect(phone.getByText(/removed from its device before it was uploaded/)).toBeVisible();
  expect(await officer.get(`/incidents/${id}/media`)).toMatchObject([{ uploadState: 'failed' }]);
});
