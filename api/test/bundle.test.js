import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { fingerprintOf } from '#rules/proof/note';
import { exportCase } from './support/bundle.js';
import { announcing, makeHeic, makePhoto, makeVideo, sha256, upload } from './support/media.js';
import { createOrganization } from './support/organization.js';
import { startServer } from './support/server.js';

let server;
before(async () => (server = await startServer()));
after(() => server.remove());

// The command is given a folder that does not exist, and a database that is not there.
const verify = async (zip, ...args) => {
  const [file, nowhere] = ['case.zip', 'nowhere'].map((name) => path.join(server.dataDir, name));
  fs.writeFileSync(file, zip);
  const outcome = await server.run(['verify', file, ...args], { DATA_DIR: nowhere, DATABASE_URL: '' });
  assert.equal(fs.existsSync(nowhere), false);
  return outcome;
};

const assertSays = (text, ...phrases) => phrases.forEach((phrase) => assert.ok(text.includes(phrase), `"${phrase}" is not in: ${text}`));
const picturesIn = (pdf) => pdf.toString('latin1').match(/\/Subtype \/Image/g)?.length ?? 0;

const tamper = (statement, values) =>
  server.asSuperuser(async (query) => {
    await query('SET session_replication_role = replica');
    await query(statement, values);
  });

test('a bundle holds the case in words, its original media and nothing of another case, and verifies with no server', async () => {
  const org = await createOrganization(server, { timeZone: 'Asia/Tokyo' });
  const [officer, investigator] = [await org.invite('officer'), await org.invite('investigator')];
  const other = await org.file(await org.invite('officer', 'Zed Elsewhere'), { title: 'Zebra loose' });
  const content = { answers: { details: 'Rear door' }, occurredAt: '2025-03-01T01:00:00Z', media: [announcing(Buffer.from('still on the phone'))] };
  const { id } = await org.file(officer, content);
  await investigator.post(`/incidents/${other.id}/notes`, { text: 'Zebra caught' });
  const originals = [await makePhoto(), makeHeic(), await makeVideo()];
  for (const bytes of originals) await upload(officer, id, bytes);
  const note = await officer.post(`/incidents/${id}/notes`, { text: 'Seen at 10:15' });
  await officer.post(`/incidents/${id}/notes`, { text: 'It was 10:45', amendsId: note.id });
  await investigator.post(`/incidents/${id}/corrections`, { baseVersion: 1, changes: { location: 'Gate 4' }, reason: 'checked the log' });
  await investigator.post(`/incidents/${id}/time`, { minutes: 95, category: 'Interviews' });
  await investigator.post(`/incidents/${id}/expenses`, { amount: '1250.5', currency: 'EUR', category: 'Repairs', date: '2025-03-02' });
  await investigator.post(`/incidents/${id}/risk`, { likelihood: 4, impact: 5, mitigation: 'Fit bollards' });
  await org.director.put(`/types/${org.type.id}`, { ...org.type, fields: [{ ...org.type.fields[0], label: 'Zebra question' }] });

  const { zip, files, text } = await exportCase(officer, id);
  assertSays(text, 'Case #2', 'Occurred at 1 Mar 2025, 10:00 JST', 'Details Rear door', 'Originally Gate 3 Now Gate 4');
  assertSays(text, 'Amendment to the note above It was 10:45', 'Location corrected from Gate 3 to Gate 4: checked the log');
  assertSays(text, 'Total 1 h 35 min', '2 Mar 2025 Ivo Investigator Repairs 1,250.50 EUR', 'Extreme risk', 'Risk assessed as extreme');
  assertSays(text, 'This file had not reached the server', 'This format cannot be shown here', ...originals.map(sha256));
  assert.equal(picturesIn(files.get('case.pdf')), 1);
  assert.deepEqual(
    [...files].filter(([name]) => name.startsWith('media/')).map(([, bytes]) => bytes),
    originals
  );
  for (const held of [text, ...files.values()]) assert.doesNotMatch(String(held), new RegExp(`Zebra|Zed Elsewhere|${other.id}`));

  const { key } = await officer.get('/record/key');
  assert.equal((await verify(zip, '--key', key)).code, 0);
  const unpinned = await verify(zip);
  assert.equal(unpinned.code, 0);
  assertSays(unpinned.output, 'No --key was given', '"Harbour Works"', key, fingerprintOf(key));
  const stranger = await (await createOrganization(server)).director.get('/record/key');
  assert.equal((await verify(zip, '--key', stranger.key)).code, 1);
});

test('only those who may read a case export it, and each export is recorded, inside its own bundle too', async () => {
  const org = await createOrganization(server);
  const { id } = await org.file(org.director);
  for (const outsider of [await org.invite('officer'), (await createOrganization(server)).director]) {
    assert.equal((await outsider.send('get', `/incidents/${id}/export`)).status, 404);
  }
  const { files } = await exportCase(org.director, id);
  const recorded = await org.director.get('/audit?entity=export');
  assert.deepEqual(
    recorded.map(({ action, incidentId, actorId }) => [action, incidentId, actorId]),
    [['bundle', id, org.director.id]]
  );
  assert.deepEqual(JSON.parse(String(files.get('events.jsonl')).trim().split('\n').at(-1)), recorded[0]);
});

test("a sealed photo, and any second copy of it, is only a hash in a bundle, even a director's", async () => {
  const org = await createOrganization(server);
  const { id } = await org.file(org.director);
  const photo = await makePhoto();
  const { data: item } = await upload(org.director, id, photo);
  await upload(org.director, id, photo);
  await org.director.post(`/media/${item.id}/seal`, { reason: 'Misfiled' });

  const { zip, files, text } = await exportCase(org.director, id);
  assert.ok(![...files.keys()].some((name) => name.startsWith('media/')));
  assert.equal(picturesIn(files.get('case.pdf')), 0);
  assertSays(text, 'Sealed by a director', sha256(photo));
  const { code, output } = await verify(zip);
  assert.equal(code, 0);
  assertSays(output, `${sha256(photo)} is sealed`);
});

test('a copy of a photo that was sealed in another case is only a hash too, and the bundle proves why', async () => {
  const org = await createOrganization(server);
  const photo = await makePhoto();
  const [first, second] = [await org.file(org.director), await org.file(org.director)];
  const { data: item } = await upload(org.director, first.id, photo);
  await upload(org.director, second.id, photo);
  await org.director.post(`/media/${item.id}/seal`, { reason: 'Shows a patient' });

  const { zip, files, text } = await exportCase(org.director, second.id);
  assert.deepEqual([[...files.keys()].filter((name) => name.startsWith('media/')), picturesIn(files.get('case.pdf'))], [[], 0]);
  assertSays(text, 'Sealed by a director', 'It is the same file as one that a director sealed');
  for (const held of [text, files.get('events.jsonl')]) assert.doesNotMatch(String(held), /patient/);
  assert.equal((await verify(zip)).code, 0);
});

test('markup stays text, names in any script stay whole, an emoji shows its code point, and a leaver is named', async () => {
  const org = await createOrganization(server);
  const officer = await org.invite('officer');
  const { id } = await org.file(officer, {
    title: '=1+1 <img src=x>',
    persons: [{ name: 'O’Brien 田中 Иван', role: 'witness', contact: 'Ελένη 김민준' }],
  });
  await officer.post(`/incidents/${id}/notes`, { text: 'All clear 👍' });
  await officer.patch('/me', { displayName: 'Olu Okafor' });
  await org.director.patch(`/members/${officer.id}`, { active: false });

  const { files, text } = await exportCase(org.director, id);
  assertSays(text, '=1+1 <img src=x>', 'O’Brien 田中 Иван', 'Ελένη 김민준', 'All clear [U+1F44D]', 'Reported by Olu Okafor', '(then Olu Officer)');
  assertSays(String(files.get('events.jsonl')), 'O’Brien 田中 Иван', 'All clear 👍');
});

test('a media file that was swapped on the server is left out, the PDF says so, and the bundle does not verify', async () => {
  const org = await createOrganization(server);
  const { id } = await org.file(org.director);
  const { data: item } = await upload(org.director, id, await makePhoto());
  const stored = path.join(server.dataDir, 'media', item.storageKey);
  fs.rmSync(stored);
  fs.writeFileSync(stored, await makePhoto());

  const { zip, files, text } = await exportCase(org.director, id);
  assertSays(text, 'The stored file no longer matches its hash');
  assert.equal(picturesIn(files.get('case.pdf')), 0);
  const { code, output } = await verify(zip);
  assert.equal(code, 1);
  assertSays(output, `${item.id}.jpg is not here as it was recorded`);
});

for (const [what, statement] of [
  ['edited', `UPDATE audit_events SET after = after || '{"text":"Nothing happened"}' WHERE id = $1`],
  ['deleted', 'DELETE FROM audit_events WHERE id = $1'],
]) {
  test(`the server signs no bundle for a case with an event that was ${what} in the database`, async () => {
    const org = await createOrganization(server);
    const { id } = await org.file(org.director);
    const note = await org.director.post(`/incidents/${id}/notes`, { text: 'The guard was asleep' });
    await org.file(org.director);
    await org.director.get('/record/checkpoint');
    await tamper(statement, [note.id]);

    const { status, error } = await org.director.send('get', `/incidents/${id}/export`);
    assert.equal(status, 503);
    assert.match(error.message, /sims verify/);
    assert.deepEqual(await org.director.get('/audit?entity=export'), []);
  });
}

test("a bundle is made from the log, so an edit to the case's own row does not reach it", async () => {
  const org = await createOrganization(server);
  const { id } = await org.file(org.director);
  await tamper(`UPDATE incidents SET title = 'Nothing happened' WHERE id = $1`, [id]);
  const { text } = await exportCase(org.director, id);
  assertSays(text, 'Door forced');
  assert.doesNotMatch(text, /Nothing happened/);
});

test('after the operator resumes a broken record, a bundle verifies again and tells of the break and of the lost file', async () => {
  const org = await createOrganization(server);
  const { id } = await org.file(org.director);
  const { data: item } = await upload(org.director, id, await makePhoto());
  const note = await org.director.post(`/incidents/${id}/notes`, { text: 'The guard was asleep' });
  await org.file(org.director);
  await org.director.get('/record/checkpoint');
  fs.rmSync(path.join(server.dataDir, 'media', item.storageKey));
  await tamper('DELETE FROM audit_events WHERE id = $1', [note.id]);
  assert.equal((await server.run(['resume', '--reason', 'The database was broken into'])).code, 0);

  const { zip, text } = await exportCase(org.director, id);
  assertSays(text, 'was resumed after a break in its history', 'Note taken as found in the database', 'found missing on the server');
  const { code, output } = await verify(zip);
  assert.equal(code, 0);
  assertSays(output, 'Take note', `${item.sha256} is recorded as lost`);
});
