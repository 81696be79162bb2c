import fs from 'node:fs';
import { MAX_BYTES } from '#rules/media/media';
import { fetchFile, makeHeic, makePhoto, makeVideo, sha256, upload } from '../api/test/support/media.js';
import { openCase, rowOf } from './support/cases.js';
import { press } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fillReport, startReport, submitReport } from './support/report.js';

const CAMERA = { permissions: ['camera', 'microphone'] };

const tile = (page, name) => page.getByRole('button', { name, exact: true });
const expectPicture = (within) => expect.poll(() => within.locator('img').evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

const chooseFiles = async (page, files) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'From library')]);
  await chooser.setFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'application/octet-stream' })));
};

const filesOnDevice = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('sims-evidence'));
    return resultOf(database.transaction('files').objectStore('files').count());
  });

test('a report with a photo, submitted offline, is pending sync; back online it gets a number and the photo is uploaded', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const page = await device(officer, CAMERA);

  await test.step('in airplane mode, submit a report with a photo from the camera', async () => {
    await startReport(page, 'General');
    await expect(page.getByText(/^CES?T$/)).toBeVisible();
    await page.context().setOffline(true);
    await fillReport(page, { type: { Title: 'Fence cut' } });
    await press(page, 'Take photo');
    await press(page, 'Take the photo');
    await press(page, 'Done');
    await expectPicture(tile(page, 'Photo 1'));
    await submitReport(page, { pending: true });
    await expect(rowOf(page, 'Fence cut')).toContainText('pending sync');
  });

  await test.step('the case shows the photo from the device meanwhile', async () => {
    await openCase(page, 'Fence cut', 'Media');
    await expectPicture(tile(page, 'Photo 1, pending sync'));
    expect([await officer.get('/incidents'), await filesOnDevice(page)]).toEqual([[], 1]);
  });

  await test.step('reconnect', async () => {
    await page.context().setOffline(false);
    await expectPicture(tile(page, 'Photo 1'));
    await press(page, 'Back');
    await expect(rowOf(page, 'Fence cut')).toContainText('#1');
    await expect(rowOf(page, 'Fence cut')).not.toContainText('pending sync');
  });

  await test.step('the server has the photo that was announced, and the device has let it go', async () => {
    await expect.poll(() => filesOnDevice(page)).toBe(0);
    const [incident] = await org.director.get('/incidents');
    const [item] = await org.director.get(`/incidents/${incident.id}/media`);
    expect(item).toMatchObject({
      uploadState: 'uploaded',
      mimeType: 'image/jpeg',
      sha256: sha256((await fetchFile(org.director, `/media/${item.id}`)).body),
    });
  });
});

test('a recording added to a case survives a failed upload and a restart, and then plays', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const incident = await org.file(officer);
  const page = await device(officer, CAMERA);
  await openCase(page, 'Door forced', 'Media');

  await test.step('record, and add it while uploads are being cut off', async () => {
    await press(page, 'Record video');
    await press(page, 'Start recording');
    await expect(page.getByText(/0:0[2-9] of 2:00/)).toBeVisible();
    await press(page, 'Stop recording');
    await page.route('**/incidents/*/media', (route) => (route.request().method() === 'POST' ? route.abort() : route.continue()));
    await press(page, 'Add 1 file to the case');
    await expect(tile(page, 'Retry')).toBeVisible();
  });

  await test.step('after a restart it goes unaided', async () => {
    await page.goto('about:blank');
    await page.unrouteAll();
    await page.goBack();
    await expect
      .poll(() => officer.get(`/incidents/${incident.id}/media`))
      .toMatchObject([{ mimeType: 'video/webm', durationSeconds: expect.any(Number) }]);
  });

  await test.step('it plays from the server', async () => {
    await press(page, 'Video 1');
    await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
  });
});

test('files from the library are compressed or refused on the device, before any upload', async ({ org, device }) => {
  const incident = await org.file(org.director);
  const page = await device(org.director);
  await openCase(page, 'Door forced', 'Media');
  const [large, small] = [await makePhoto({ width: 3000, height: 2400, format: 'png' }), await makePhoto()];
  await chooseFiles(page, {
    'large.png': large,
    'small.jpg': small,
    'long.webm': await makeVideo({ container: 'streamed', seconds: 150 }),
    'notes.jpg': Buffer.from('Not a photo'),
  });
  await expect(page.getByRole('alert')).toContainText(/2 files were not added.*2:(29|30) long.*not a photo/s);
  await press(page, 'Add 2 files to the case');
  const stored = () => org.director.get(`/incidents/${incident.id}/media`);
  await expect.poll(stored).toMatchObject([{ uploadState: 'uploaded' }, { uploadState: 'uploaded' }]);
  await expect(page.getByText('Not added yet')).toBeHidden();
  await expect(tile(page, 'Photo 2')).toBeVisible();

  const [compressed, untouched] = await stored();
  expect([large.length > MAX_BYTES.photo, compressed.sizeBytes <= MAX_BYTES.photo, untouched.sha256]).toEqual([true, true, sha256(small)]);
});

test('a browser that denies the camera is told how to allow it', async ({ org, device }) => {
  const page = await device(org.director, { permissions: [] });
  await startReport(page, 'General');
  await press(page, 'Take photo');
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await page.context().grantPermissions(['camera']);
  await press(page, 'Try again');
  await expect(tile(page, 'Take the photo')).toBeEnabled();
});

test('a HEIC photo that the browser cannot show is offered as a download', async ({ org, device }) => {
  const heic = makeHeic();
  await upload(org.director, (await org.file(org.director)).id, heic);
  const page = await device(org.director);
  await openCase(page, 'Door forced', 'Media');
  await press(page, 'Photo 1');
  await expect(page.getByRole('heading', { name: 'This device cannot show this photo' })).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download')]);
  expect([download.suggestedFilename(), fs.readFileSync(await download.path())]).toEqual(['Incident-1-Photo-1.heic', heic]);
});

test('a director seals a misfiled photo, and its author then sees only its hash', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const { data: photo } = await upload(officer, (await org.file(officer)).id, await makePhoto());

  await test.step('the director seals it with a reason, and can still open it', async () => {
    const page = await device(org.director);
    await openCase(page, 'Door forced', 'Media');
    await press(page, 'Photo 1');
    await press(page, 'Seal');
    await page.getByRole('textbox', { name: 'Reason' }).fill('A private photo');
    await press(page, 'Seal photo');
    await press(page, 'Open it');
    await expectPicture(page.getByRole('dialog'));
  });

  await test.step('the officer cannot', async () => {
    const page = await device(officer);
    await openCase(page, 'Door forced', 'Media');
    await press(page, 'Photo 1, sealed');
    await expect(page.getByRole('dialog')).toContainText(new RegExp(`Sealed by Dana Director.*A private photo.*${photo.sha256}`, 's'));
    await expect(page.locator('img').or(page.getByRole('button', { name: /Open it|Download/ }))).toHaveCount(0);
  });
});
