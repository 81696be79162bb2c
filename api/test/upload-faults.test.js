import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { MAX_BYTES } from '#rules/media/media';
import { beginUpload, fetchFile, filesIn, makePhoto, makeVideo, upload } from './support/media.js';
import { createOrganization } from './support/organization.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());
const org = await createOrganization(server);
const officer = await org.invite('officer');
const { id: incidentId } = await org.file(officer);

const MB = 1024 * 1024;
const incoming = () => filesIn(server, 'incoming');
const eventually = async (holds) => {
  while (!holds()) await setTimeout(10);
};
const halfSent = async () => {
  const sending = beginUpload(server, officer, incidentId);
  sending.request.write(await makeVideo({ frameBytes: 50_000 }));
  await eventually(() => incoming().length > 0);
  return sending;
};
const sendAll = async ({ request, finish }, bytes) => {
  for (let sent = 0; sent < bytes.length; sent += MB) if (!request.write(bytes.subarray(sent, sent + MB))) await once(request, 'drain');
  return finish();
};

test('an upload that is cut off leaves nothing behind', { timeout: 60_000 }, async () => {
  (await halfSent()).request.destroy();
  await eventually(() => incoming().length === 0);
  assert.deepEqual([filesIn(server, 'media'), await officer.get(`/incidents/${incidentId}/media`)], [[], []]);
});

test('a critical report is filed while a video is still uploading', { timeout: 60_000 }, async () => {
  const sending = await halfSent();
  assert.equal((await org.file(officer, { severity: 'critical' })).number, 2);
  assert.equal(await sending.finish(), 200);
});

test('after a crash, unfinished uploads are cleared and acknowledged ones are all there', { timeout: 120_000 }, async () => {
  const bytes = await makePhoto();
  const { data: item } = await upload(officer, incidentId, bytes);
  const stored = filesIn(server, 'media');
  await halfSent();
  await server.stop('SIGKILL');

  // What a crash leaves just before a row commits, and just after.
  const inData = (...parts) => path.join(server.dataDir, ...parts);
  const unrecorded = `${path.dirname(item.storageKey)}${randomBytes(15).toString('hex')}`;
  fs.writeFileSync(inData('incoming', unrecorded), bytes);
  fs.linkSync(inData('incoming', unrecorded), inData('media', path.dirname(item.storageKey), unrecorded));
  fs.linkSync(inData('media', item.storageKey), inData('incoming', path.basename(item.storageKey)));
  // With PostgreSQL another process could be receiving them, so they are cleared only once they are old.
  if (server.env.DATABASE_URL) for (const file of incoming()) fs.utimesSync(file, 0, 0);

  await server.start();
  assert.deepEqual([incoming(), filesIn(server, 'media')], [[], stored]);
  assert.deepEqual((await fetchFile(officer, `/media/${item.id}`)).body, bytes);
});

test('a file over 200 MB is refused: unread if its size is declared, and else once it passes the limit', async () => {
  const declared = beginUpload(server, officer, incidentId, { 'Content-Length': 300 * MB });
  assert.equal(await declared.status, 413);
  declared.request.destroy();
  assert.equal(await sendAll(beginUpload(server, officer, incidentId), Buffer.concat([await makeVideo()], MAX_BYTES.video + 1)), 413);
  assert.deepEqual(incoming(), []);
});

test('memory stays flat while a video of nearly 200 MB is stored and measured', { skip: process.platform !== 'linux' }, async () => {
  const video = await makeVideo({ container: 'streamed', seconds: 120, frameBytes: 870_000 });
  const memory = (name) => 1024 * fs.readFileSync(`/proc/${server.process.pid}/status`, 'utf8').match(`${name}:\\s+(\\d+)`)[1];
  const before = memory('VmRSS');
  let peak = before;
  const watching = setInterval(() => (peak = Math.max(peak, memory('VmRSS'))), 10);
  const status = await sendAll(beginUpload(server, officer, incidentId), video).finally(() => clearInterval(watching));
  const item = (await officer.get(`/incidents/${incidentId}/media`)).at(-1);
  assert.deepEqual([status, item.sizeBytes, item.durationSeconds], [200, video.length, 120]);
  assert.ok(peak - before < video.length / 2, `grew by ${Math.round((peak - before) / MB)} MB`);
});
