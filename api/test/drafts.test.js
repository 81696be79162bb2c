import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_NOTE } from '#rules/cases/notes';
import { DRAFT_LIMITS } from '#rules/drafts';
import { MAX_MEDIA } from '#rules/media/media';
import { announcing, filesIn, makePhoto, upload } from './support/media.js';
import { createOrganization } from './support/organization.js';
import { tamper } from './support/record.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());
const org = await createOrganization(server);
const officer = await org.invite('officer');

const newPath = () => `/incidents/${randomUUID()}`;
const statesOn = async (id) => Object.fromEntries((await officer.get(`/incidents/${id}/media`)).map((item) => [item.id, item.uploadState]));
const alertsOf = async (id) => (await org.director.get('/alerts?limit=200')).filter(({ incidentId }) => incidentId === id);

const newPhoto = async () => {
  const bytes = await makePhoto();
  return { bytes, item: announcing(bytes) };
};

const uploadAnnounced = (id, { bytes, item }) => {
  const form = new FormData();
  form.append('id', item.id);
  form.append('file', new Blob([bytes]), 'evidence.jpg');
  return officer.send('post', `/incidents/${id}/media?announced=true`, form);
};

const draftWith = async (...photos) => {
  const content = org.report({ media: photos.map(({ item }) => item) });
  const { id } = await officer.put(newPath(), content);
  return { id, path: `/incidents/${id}`, content };
};

test('a deletion that was decided on an older version of a draft is refused, with the newer one', async () => {
  const path = newPath();
  const first = await officer.put(path, { title: 'Van' });
  const second = await officer.put(path, { title: 'White van' });
  const { status, error } = await officer.send('delete', `${path}?replaces=${first.updatedAt}`);
  assert.deepEqual([status, error.current.title, (await officer.get(path)).title], [409, 'White van', 'White van']);
  assert.equal((await officer.send('delete', `${path}?replaces=${second.updatedAt}`)).status, 200);
});

test('an upload leaves its draft when a save names it as removed, and not when a save merely lacks it', async () => {
  const photo = await newPhoto();
  const { id, path, content } = await draftWith(photo);
  const before = filesIn(server, 'media');
  await uploadAnnounced(id, photo);
  await officer.put(path, { ...content, media: [] });
  assert.deepEqual(await statesOn(id), { [photo.item.id]: 'uploaded' });
  await officer.put(path, { ...content, media: [], removedMedia: [photo.item.id] });
  assert.deepEqual([await statesOn(id), filesIn(server, 'media')], [{}, before]);
});

test('a submit brings the uploads that its device never saw, awaits those that it lists, and leaves out what either device removed', async () => {
  const [unseen, awaited, removedHere, removedThere] = await Promise.all([1, 2, 3, 4].map(newPhoto));
  const { id, path, content } = await draftWith(unseen, awaited, removedHere);
  await officer.put(path, { ...content, removedMedia: [removedThere.item.id] });
  for (const photo of [unseen, removedHere]) await uploadAnnounced(id, photo);
  await officer.post(`${path}/submit`, { ...content, media: [awaited.item, removedThere.item], removedMedia: [removedHere.item.id] });
  assert.deepEqual(await statesOn(id), { [unseen.item.id]: 'uploaded', [awaited.item.id]: 'pending' });
  assert.equal((await uploadAnnounced(id, awaited)).data.uploadState, 'uploaded');
});

test('a file sent as announced is refused unless its draft lists it or its case awaits it', async () => {
  const { id, path } = await draftWith();
  assert.equal((await uploadAnnounced(id, await newPhoto())).status, 409);
  await officer.post(`${path}/submit`);
  assert.equal((await uploadAnnounced(id, await newPhoto())).status, 409);
  assert.deepEqual(await statesOn(id), {});
});

test('a withdrawn file keeps its hash and gives up its place, and one that has arrived cannot be withdrawn', async () => {
  const [gone, arrived] = [await newPhoto(), await newPhoto()];
  const others = Array.from({ length: MAX_MEDIA - 2 }, (_, index) => announcing(Buffer.from(`photo ${index}`)));
  const { id } = await org.file(officer, { media: [gone.item, arrived.item, ...others] });
  await uploadAnnounced(id, arrived);
  const withdraw = ({ item }) => officer.post(`/incidents/${id}/media/${item.id}/withdraw`, {});
  const [first, second] = [await withdraw(gone), await withdraw(arrived)];
  assert.deepEqual([first.uploadState, first.sha256, second.uploadState], ['failed', gone.item.sha256, 'uploaded']);
  assert.equal((await upload(officer, id, await makePhoto())).status, 200);
  assert.equal((await uploadAnnounced(id, gone)).status, 422);
});

test('a member whose drafts hold all the files that they may is refused one more, which still reaches the case after Submit', async () => {
  const photos = await Promise.all(Array.from({ length: 9 }, newPhoto));
  const { id, path } = await draftWith(...photos);
  const [last, ...held] = photos;
  for (const photo of held) await uploadAnnounced(id, photo);
  const setSize = (bytes, { item }) => `UPDATE draft_media SET "sizeBytes" = ${bytes} WHERE id = '${item.id}'`;
  await tamper(server, ...held.map((photo) => setSize(DRAFT_LIMITS.mediaBytes / held.length, photo)));
  const { status, error } = await uploadAnnounced(id, last);
  assert.equal(status, 413);
  assert.match(error.message, /at most 10 GB of files.*Submit or delete/);

  await tamper(server, ...held.map((photo) => setSize(photo.item.sizeBytes, photo)));
  await officer.post(`${path}/submit`);
  assert.equal((await uploadAnnounced(id, last)).data.uploadState, 'uploaded');
});

test('an addendum adds its words and new files, raises the severity and alerts, all once', async () => {
  const [known, fresh] = [await newPhoto(), await newPhoto()];
  const { id } = await org.file(officer, { severity: 'medium', media: [known.item] });
  const addendum = { id: randomUUID(), text: 'He has died.', severity: 'critical', critical: true, media: [known.item, fresh.item] };
  await officer.post(`/incidents/${id}/addenda`, addendum);
  const { severity, revisions } = await officer.post(`/incidents/${id}/addenda`, addendum);
  const notes = await officer.get(`/incidents/${id}/notes`);
  assert.deepEqual([severity, revisions.severity.original, notes.map(({ text }) => text)], ['critical', 'medium', ['He has died.']]);
  assert.equal((await alertsOf(id)).length, 1);
  assert.equal((await upload(officer, id, fresh.bytes, { id: fresh.item.id })).status, 200);
  assert.deepEqual(await statesOn(id), { [known.item.id]: 'pending', [fresh.item.id]: 'uploaded' });
});

test('an addendum never lowers a severity', async () => {
  const { id } = await org.file(officer, { severity: 'high' });
  const { severity } = await officer.post(`/incidents/${id}/addenda`, { text: 'Less bad.', severity: 'low' });
  assert.deepEqual([severity, await alertsOf(id)], ['high', []]);
});

test('a critical addendum alerts although its case is closed and full and its words outgrow a note', async () => {
  const media = Array.from({ length: MAX_MEDIA }, (_, index) => announcing(Buffer.from(`photo ${index}`)));
  const { id } = await org.file(officer, { severity: 'low', media });
  await org.director.post(`/incidents/${id}/transitions`, { from: 'Open', to: 'Closed' });
  const text = `${'x'.repeat(MAX_NOTE - 1)}🔥 in the basement`;
  const { severity } = await officer.post(`/incidents/${id}/addenda`, { text, severity: 'critical', media: [(await newPhoto()).item] });
  const notes = await officer.get(`/incidents/${id}/notes`);
  assert.deepEqual([severity, (await alertsOf(id)).length, notes.map((note) => note.text).join('') === text], ['low', 1, true]);
});

test('a member at the limit of drafts is refused a new one, however many are sent at once, and can still edit and submit', async () => {
  const member = await org.invite('officer');
  const kept = await member.put(newPath(), {});
  for (let count = 1; count < DRAFT_LIMITS.count - 2; count++) await member.put(newPath(), {});
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => member.send('put', newPath(), {})));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 413, 413, 413]);
  assert.match(replies.find(({ error }) => error).error.message, /at most 500 drafts.*Submit or delete/);
  assert.equal((await member.put(`/incidents/${kept.id}`, { title: 'More' })).title, 'More');
  assert.ok((await org.file(member)).number);
});

test('large drafts are bounded in bytes, and listed in pages that hold each once', async () => {
  const member = await org.invite('officer');
  const large = { answers: { details: 'x'.repeat(900_000) } };
  const ids = [];
  while (ids.length < Math.floor(DRAFT_LIMITS.bytes / 900_200)) ids.push((await member.put(newPath(), large)).id);
  const { status, error } = await member.send('put', newPath(), large);
  assert.equal(status, 413);
  assert.match(error.message, /at most 20 MB/);

  const listed = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await member.send('get', `/drafts?limit=200&cursor=${cursor}`);
    assert.ok(JSON.stringify(body).length < 3 * 2 ** 20);
    listed.push(...body.data.map(({ id }) => id));
    cursor = body.next;
  }
  assert.deepEqual(listed, ids.sort());
});
