import assert from 'node:assert/strict';
import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { test } from 'node:test';
import { checkpointText, encodeProof, originOf } from './checkpoint.js';
import { consistencyNodes, inclusionNodes, merkle, subtreesOf } from './merkle.js';
import { signNote, verifierKeyOf } from './note.js';
import { examine, NEW_WITNESS } from './witness.js';

const orgId = randomUUID();

// A server whose owner can do as they please with its log and its key.
const createServer = () => {
  const server = { log: [] };
  const hashOf = ([start, end]) => {
    if (end - start === 1) return merkle.leafHash(Buffer.from(JSON.stringify(server.log[start])));
    const parts = subtreesOf(start, end);
    const middle = (start + end) / 2;
    const halves = [
      [start, middle],
      [middle, end],
    ];
    return merkle.rootOf((parts.length > 1 ? parts : halves).map(hashOf));
  };
  const proofOf = (nodes) => encodeProof(nodes.map(hashOf));
  server.newKey = () => {
    const { publicKey, privateKey } = generateKeyPairSync('ed25519');
    server.key = verifierKeyOf(originOf(orgId), Buffer.from(publicKey.export({ format: 'jwk' }).x, 'base64url'));
    server.sign = (bytes) => sign(null, bytes, privateKey);
  };
  server.add = (event) => server.log[server.log.push({ id: randomUUID(), seq: server.log.length, ...event }) - 1];
  server.grow = (count) => Array.from({ length: count }, () => server.add());
  server.restore = (kept) => {
    server.log.length = kept;
    server.add({ action: 'restore', after: { kept } });
  };
  server.acknowledge = () => server.add({ action: 'acknowledge', actorId: 'dana', reason: 'Disk failed' });
  server.routes = {
    '/record/key': () => ({ key: server.key }),
    '/record/checkpoint': (_params, size = server.log.length) => ({
      checkpoint: signNote(checkpointText({ origin: originOf(orgId), size, root: hashOf([0, size]) }), server.key, server.sign),
    }),
    '/record/consistency': ({ from, to }) => ({ proof: proofOf(consistencyNodes(from, to)) }),
    '/record/breaks': ({ size }) =>
      server.log.filter(({ action }) => action).map((event) => ({ leaf: JSON.stringify(event), proof: proofOf(inclusionNodes(event.seq, size)) })),
  };
  server.newKey();
  return server;
};

// A phone that has seen the log at 5 entries on day 1, and at 12 on day 2.
const setUp = async (memberId = 'olu') => {
  const server = createServer();
  const phone = { witness: NEW_WITNESS, day: 0 };
  const ask = async (path, params) => server.routes[path](params);
  const check = async () => (phone.witness = await examine(phone.witness, { ask, orgId, memberId, now: `day ${++phone.day}` }));
  for (const count of [5, 7]) {
    server.grow(count);
    await check();
  }
  return { server, phone, check };
};

test('a log that only grows is accepted, and a few checkpoints span all of it', async () => {
  const { server, check } = await setUp();
  let witness;
  for (let round = 0; round < 50; round++) {
    server.grow(1);
    witness = await check();
    assert.equal(witness.failure, null);
  }
  assert.deepEqual([witness.seen[0].size, witness.seen.at(-1).size, witness.verifiedAt], [62, 5, 'day 52']);
  assert.ok(witness.seen.length <= 7);
});

test('a rewrite, a shorter log, a new key and a false signature each fail, and the old checkpoint is kept', async () => {
  const attacks = [
    [(server) => (server.log[3].title = 'Nothing happened'), /gone or have changed/],
    [(server) => server.log.pop(), /shorter/],
    [(server) => server.newKey(), /another key/],
    [(server) => (server.sign = () => new Uint8Array(64)), /signature does not match/],
  ];
  for (const [attack, message] of attacks) {
    const { server, phone, check } = await setUp();
    const { seen, key } = phone.witness;
    attack(server);
    assert.match((await check()).failure.message, message);
    server.grow(20);
    const later = await check();
    assert.deepEqual([later.failure.since, later.verifiedAt, later.seen, later.key], ['day 3', 'day 2', seen, key]);
  }
});

test('a restore is followed only once a director has acknowledged it, and then not in silence', async () => {
  const { server, check } = await setUp();
  server.restore(8);
  assert.ok((await check()).failure);
  server.acknowledge();
  const { failure, changes } = await check();
  const [{ read, reason, lost, unchanged }] = changes;
  assert.deepEqual([failure, read, reason, lost.size, unchanged.at], [null, false, 'Disk failed', 12, 'day 1']);
});

test('an acknowledgement excuses one change, and none that comes after it', async () => {
  const { server, check } = await setUp();
  server.restore(8);
  server.acknowledge();
  await check();
  server.log[2].title = 'Nothing happened';
  assert.ok((await check()).failure);

  const second = await setUp();
  second.server.acknowledge();
  second.server.log[2].title = 'Nothing happened';
  second.server.add({ action: 'resume', after: { kept: 2 } });
  assert.ok((await second.check()).failure);
});

test('a rewrite of what the restore claims to have kept is not covered by its acknowledgement', async () => {
  const { server, check } = await setUp();
  server.restore(8);
  server.log[2].title = 'Nothing happened';
  server.acknowledge();
  for (let round = 0; round < 2; round++) assert.match((await check()).failure.message, /More has changed/);
  server.acknowledge();
  assert.equal((await check()).changes[0].overreach, true);
});

test("an acknowledgement forged in a director's name is refused by that director's phone", async () => {
  const { server, phone, check } = await setUp('dana');
  server.restore(8);
  server.acknowledge();
  assert.match((await check()).failure.message, /in your name, but not on this device/);
  phone.witness = { ...phone.witness, ownIds: [server.acknowledge().id] };
  assert.equal((await check()).failure, null);
});

test('an acknowledgement shown to one phone but absent from the signed log is refused', async () => {
  const { server, check } = await setUp();
  server.restore(8);
  const honest = server.routes['/record/breaks'];
  server.routes['/record/breaks'] = (params) => honest(params).map(({ leaf, proof }) => ({ leaf: leaf.replace('restore', 'acknowledge'), proof }));
  assert.match((await check()).failure.message, /Entry 8 is not the one that was signed/);
});

test('a history that is put back passes again, and the member is still told', async () => {
  const { server, check } = await setUp();
  const last = server.log.pop();
  await check();
  server.log.push(last);
  const { failure, changes } = await check();
  assert.deepEqual([failure, changes[0].passed.since, changes[0].read], [null, 'day 3', false]);
});
