import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { MAX_BYTES, MAX_MEDIA } from '#rules/media/media';
import { announcing, fetchFile, filesIn, makeHeic, makePhoto, makeVideo, sha256, upload } from './support/media.js';
import { createOrganization } from './support/organization.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());
const org = await createOrganization(server);
const officer = await org.invite('officer');

const newCase = async (content) => (await org.file(officer, content)).id;
const listOf = (id) => officer.get(`/incidents/${id}/media`);
const mediaEvents = async (id) => {
  const { body } = await org.director.send('get', '/record/entries', undefined, { responseType: 'text' });
  const events = body.trim().split('\n').map(JSON.parse);
  return events.filter(({ entity, incidentId }) => entity === 'media' && incidentId === id);
};
const storedFiles = () => filesIn(server, 'media', 'incoming', 'cache');

const assertRefused = async (id, bytes, status, message, options) => {
  const before = storedFiles();
  const reply = await upload(officer, id, bytes, options);
  assert.equal(reply.status, status);
  assert.match(reply.error.message, message);
  assert.deepEqual(storedFiles(), before);
};

test('an upload is stored byte for byte under its storage key, and joins the record with its hash', async () => {
  const [id, bytes] = [await newCase(), await makePhoto()];
  const { data: item } = await upload(officer, id, bytes);
  assert.deepEqual([item.kind, item.uploadState, item.sizeBytes, item.sha256], ['photo', 'uploaded', bytes.length, sha256(bytes)]);
  assert.deepEqual(fs.readFileSync(path.join(server.dataDir, 'media', item.storageKey)), bytes);
  assert.deepEqual(
    (await listOf(id)).map(({ id: listed }) => listed),
    [item.id]
  );
  assert.deepEqual(
    (await mediaEvents(id)).map((event) => [event.actorId, event.after.sha256]),
    [[officer.id, item.sha256]]
  );
  assert.deepEqual(filesIn(server, 'incoming'), []);
});

test('the kind comes from the bytes, whatever the name and type claim', async () => {
  const id = await newCase();
  const { data } = await upload(officer, id, await makeVideo(), { name: '../../photo.jpg', type: 'image/jpeg' });
  assert.deepEqual([data.kind, data.mimeType], ['video', 'video/mp4']);
  await assertRefused(id, '<html><script>alert(1)</script>', 422, /not a photo/);
  await assertRefused(id, '<svg xmlns="http://www.w3.org/2000/svg"/>', 422, /not a photo/, { type: 'image/svg+xml' });
  await assertRefused(id, '', 422, /empty/);
});

test('an iPhone’s HEIC photo and QuickTime video are stored unchanged and can be downloaded', async () => {
  const id = await newCase();
  for (const [bytes, type, extension] of [
    [makeHeic(), 'image/heic', 'heic'],
    [await makeVideo({ container: 'mov' }), 'video/quicktime', 'mov'],
  ]) {
    const { data } = await upload(officer, id, bytes);
    const { body, headers } = await fetchFile(org.director, `/media/${data.id}`);
    assert.deepEqual(
      [body, headers['content-type'], headers['content-disposition']],
      [bytes, type, `attachment; filename="${data.id}.${extension}"`]
    );
    assert.equal((await org.director.send('get', `/media/${data.id}/thumbnail`)).status, 404);
  }
});

test('a photo of exactly 4 MB is taken, and one byte more is refused', async () => {
  const id = await newCase();
  const photo = await makePhoto();
  assert.equal((await upload(officer, id, Buffer.concat([photo], MAX_BYTES.photo))).status, 200);
  await assertRefused(id, Buffer.concat([photo], MAX_BYTES.photo + 1), 413, /photo is 4.1 MB. The limit is 4 MB/);
});

for (const container of ['mp4', 'fragmented', 'mov', 'webm', 'streamed']) {
  test(`a video of 2 minutes is taken and a longer one refused (${container})`, async () => {
    const id = await newCase();
    assert.equal((await upload(officer, id, await makeVideo({ container, seconds: 120.5 }))).data.durationSeconds, 120);
    await assertRefused(id, await makeVideo({ container, seconds: 122 }), 422, /2:0[12] long/);
  });
}

test('a video too damaged to measure is still kept as evidence', async () => {
  const { data } = await upload(officer, await newCase(), (await makeVideo()).subarray(0, 60));
  assert.deepEqual([data.kind, data.durationSeconds], ['video', null]);
});

test('an announced file is pending until it arrives, and only its own bytes are taken', async () => {
  const bytes = await makePhoto();
  const announced = announcing(bytes);
  const id = await newCase({ media: [announced] });
  const ask = () => officer.get(`/incidents/${id}/media/${announced.id}`);
  assert.deepEqual([(await ask()).uploadState, (await ask()).sha256], ['pending', announced.sha256]);
  assert.equal((await officer.send('get', `/media/${announced.id}`)).status, 404);

  await assertRefused(id, await makePhoto(), 409, /not the file that was announced/, announced);
  assert.equal((await upload(officer, id, bytes, announced)).status, 200);
  assert.equal((await ask()).uploadState, 'uploaded');
  assert.deepEqual(
    (await mediaEvents(id)).map(({ action }) => action),
    ['create', 'upload']
  );
  assert.equal((await officer.send('get', `/incidents/${id}/media/${randomUUID()}`)).status, 404);
});

test('an announced file that breaks a limit is marked failed, so that colleagues stop waiting for it', async () => {
  const bytes = await makeVideo({ seconds: 200 });
  const announced = announcing(bytes, 'video');
  const id = await newCase({ media: [announced] });
  await assertRefused(id, bytes, 422, /3:20 long/, announced);
  assert.equal((await listOf(id))[0].uploadState, 'failed');
});

test('resending changes nothing, also at the same moment; other bytes under that id cannot overwrite the file', async () => {
  const [id, bytes, same] = [await newCase(), await makePhoto(), { id: randomUUID() }];
  const before = storedFiles().length;
  const replies = await Promise.all(Array.from({ length: 6 }, () => upload(officer, id, bytes, same)));
  assert.equal(new Set(replies.map(({ status, data }) => `${status} ${data.storageKey}`)).size, 1);
  assert.deepEqual([(await mediaEvents(id)).length, storedFiles().length], [1, before + 1]);

  await assertRefused(id, await makePhoto(), 409, /not the file that was uploaded/, same);
  await assertRefused(await newCase(), bytes, 409, /already used/, same);
  assert.deepEqual((await fetchFile(officer, `/media/${same.id}`)).body, bytes);
});

test('an incident never holds more than 50 items, announced ones included, however many arrive at once', async () => {
  const bytes = await makePhoto();
  const media = Array.from({ length: MAX_MEDIA - 3 }, () => announcing(bytes));
  const id = await newCase({ media });
  const before = storedFiles().length;
  const replies = await Promise.all(Array.from({ length: 8 }, () => upload(officer, id, bytes)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 422, 422, 422, 422, 422]);
  assert.deepEqual([(await listOf(id)).length, storedFiles().length], [MAX_MEDIA, before + 3]);
  assert.equal((await upload(officer, id, bytes, media[0])).status, 200);
});

test('a request that is not one file in a form is refused with the cause', async () => {
  const url = `/incidents/${await newCase()}/media`;
  const twoFiles = new FormData();
  for (const name of ['a', 'b']) twoFiles.append('file', new Blob([await makePhoto()]), name);
  const before = storedFiles();
  for (const body of [{ file: 'x' }, twoFiles]) assert.match((await officer.send('post', url, body)).error.fields.file, /one photo or video/);
  const cutShort = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  assert.equal((await officer.send('post', url, cutShort, { headers: { 'Content-Type': 'multipart/form-data; boundary=x' } })).status, 400);
  assert.deepEqual(storedFiles(), before);
  await assertRefused(await newCase(), await makePhoto(), 422, /UUID/, { id: '../x' });
});

test('uploads to a draft are the author’s alone, stay out of the log, and join the record at submit', async () => {
  const [id, bytes, later] = [randomUUID(), await makePhoto(), announcing(await makePhoto())];
  const announced = announcing(bytes);
  await officer.put(`/incidents/${id}`, org.report({ media: [announced, later] }));
  await upload(officer, id, bytes, announced);
  const { data: unannounced } = await upload(officer, id, await makeVideo());
  assert.equal((await listOf(id)).length, 2);
  assert.deepEqual(await mediaEvents(id), []);
  for (const url of [`/incidents/${id}/media`, `/media/${announced.id}`]) assert.equal((await org.director.send('get', url)).status, 404);
  assert.equal((await upload(org.director, id, bytes)).status, 404);

  await officer.post(`/incidents/${id}/submit`);
  assert.deepEqual(
    (await listOf(id)).map((item) => [item.id, item.uploadState]),
    [
      [announced.id, 'uploaded'],
      [unannounced.id, 'uploaded'],
      [later.id, 'pending'],
    ]
  );
  assert.deepEqual((await fetchFile(org.director, `/media/${announced.id}`)).body, bytes);
});

test('an upload that races its draft’s submit is on the record either way', async () => {
  const bytes = await makePhoto();
  const race = async () => {
    const id = randomUUID();
    await officer.put(`/incidents/${id}`, org.report());
    const uploads = Array.from({ length: 4 }, () => upload(officer, id, bytes));
    await Promise.race(uploads);
    await Promise.all([officer.post(`/incidents/${id}/submit`), ...uploads]);
    assert.equal((await listOf(id)).length, 4);
  };
  await Promise.all(Array.from({ length: 5 }, race));
});

test('a draft’s uploads vanish with it, or one by one', async () => {
  const id = randomUUID();
  const before = storedFiles();
  await officer.put(`/incidents/${id}`, org.report());
  const [{ data: first }, { data: second }] = [await upload(officer, id, await makePhoto()), await upload(officer, id, await makePhoto())];
  assert.equal((await fetchFile(officer, `/media/${first.id}/thumbnail`)).status, 200);
  assert.equal((await org.director.send('delete', `/media/${second.id}`)).status, 404);
  await officer.delete(`/media/${second.id}`);
  assert.equal(storedFiles().length, before.length + 1);
  await officer.delete(`/incidents/${id}`);
  assert.deepEqual([storedFiles(), await mediaEvents(id)], [before, []]);
  assert.deepEqual(await server.asSuperuser((query) => query('SELECT id FROM draft_media')), []);
});
