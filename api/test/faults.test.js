import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { after, test } from 'node:test';
import tls from 'node:tls';
import { beginUpload, fetchFile, filesIn, makeVideo, upload } from './support/media.js';
import { createOrganization } from './support/organization.js';
import { eventually } from './support/record.js';
import { startServer } from './support/server.js';
import { crash, createTraffic, faultsFoundIn, UNHARMED } from './support/traffic.js';

const server = await startServer();
after(() => server.remove());
const org = await createOrganization(server);
const traffic = createTraffic(org);
const video = await makeVideo({ frameBytes: 50_000 });

const halfSent = async () => {
  const { id } = await org.file(org.director);
  const before = filesIn(server, 'incoming').length;
  const sending = beginUpload(server, org.director, id);
  sending.request.write(video.subarray(0, video.length / 2));
  await eventually(() => filesIn(server, 'incoming').length > before);
  return { ...sending, id };
};

const connect = async (transport, event) => {
  const socket = transport.connect({ host: '127.0.0.1', port: server.env.PORT, ca: server.authority });
  await once(socket, event);
  return socket.on('error', () => {}).resume();
};

const isRefusing = () =>
  connect(net, 'connect').then(
    (socket) => !socket.destroy(),
    () => true
  );

test('kill -9 under load loses nothing that was acknowledged, and what was not can be sent again', async () => {
  for (let round = 1; round <= 2; round++) {
    await crash(server, traffic, round);
    assert.deepEqual(await traffic.audit(), UNHARMED);
  }
  assert.deepEqual([...traffic.statuses.keys()].sort(), [0, 200]);
  assert.equal(await faultsFoundIn(server), null);
});

test('an upload cut halfway under load leaves no trace in the record, and succeeds when sent again', async () => {
  await traffic.during(async () => {
    const { request, id } = await halfSent();
    request.destroy();
    await traffic.seen(10);
    assert.deepEqual(await org.director.get(`/incidents/${id}/media`), []);
    const { data: item } = await upload(org.director, id, video);
    assert.deepEqual((await fetchFile(org.director, `/media/${item.id}`)).body, video);
  });
  assert.deepEqual(await traffic.audit(), UNHARMED);
  assert.equal(await faultsFoundIn(server), null);
});

test('SIGTERM takes no new connection, finishes the requests in flight, and exits with 0', async () => {
  const { request, finish, id } = await halfSent();
  server.output = '';
  await traffic.during(async () => {
    await traffic.seen(20);
    const ended = server.stop();
    await eventually(isRefusing);
    request.write(video.subarray(video.length / 2));
    assert.deepEqual([await finish(), await ended], [200, 0]);
  });
  assert.equal(server.output, '');
  assert.equal(await faultsFoundIn(server), null);

  await server.start();
  assert.equal((await org.director.get(`/incidents/${id}/media`))[0].sizeBytes, video.length);
  assert.deepEqual(await traffic.audit(), UNHARMED);
  assert.deepEqual([...traffic.statuses.keys()].sort(), [0, 200]);
});

test('SIGTERM does not wait for connections that have asked nothing, such as those a browser opens ahead', async () => {
  const silent = [await connect(net, 'connect'), await connect(tls, 'secureConnect')];
  const { request, finish } = await halfSent();
  const ended = server.stop();
  // They must be gone before the deadline that would cut the upload off with them.
  await eventually(() => silent.every((socket) => socket.destroyed));
  request.write(video.subarray(video.length / 2));
  assert.deepEqual([await finish(), await ended], [200, 0]);
});
