import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import tls from 'node:tls';
import { DAY } from '#rules/time/clock';
import { createOnMachine } from './support/machine.js';

// Starts the server with some settings changed, and returns its authority.
const restart = async (server, env) => {
  await server.stop();
  Object.assign(server.env, env);
  server.output = '';
  return String((await server.start()).authority);
};

// Whether a phone that trusts `ca` and calls the server `name` gets through.
const connects = async (server, ca, name) => {
  const checkServerIdentity = (_host, certificate) => tls.checkServerIdentity(name, certificate);
  const socket = tls.connect({ host: '127.0.0.1', port: server.env.PORT, ca, checkServerIdentity, rejectUnauthorized: false });
  await once(socket, 'secureConnect');
  socket.end();
  return socket.authorized;
};

test('opening a server to the network covers its addresses, and phones stay connected when the network changes', async (t) => {
  const server = await createOnMachine(t);
  await restart(server);
  const trusted = await restart(server, { HOST: '0.0.0.0' });
  assert.equal(await connects(server, trusted, '192.0.2.10'), true);

  server.setNetwork({ addresses: ['172.17.0.1', '192.0.2.10'], hostname: 'renamed' });
  assert.equal(await restart(server), trusted);
  assert.equal(await connects(server, trusted, '192.0.2.10'), true);
  assert.match(server.output, /does not cover 172.17.0.1, renamed\. .*SERVER_NAMES/);
  assert.doesNotMatch(server.output, /https:\/\/172|has changed/);
  assert.equal(await restart(server, { HOST: '127.0.0.1' }), trusted);
});

test('the operator names the server, and correcting a mistyped name brings the trusted certificate back', async (t) => {
  const server = await createOnMachine(t, { HOST: '0.0.0.0', SERVER_NAMES: 'SIMS.example.com, 203.0.113.5' });
  const trusted = await restart(server);
  assert.match(server.output, /running at https:\/\/sims.example.com:\d+\n +and at https:\/\/203.0.113.5:/);
  const reached = await Promise.all(['sims.example.com', '203.0.113.5', 'other.example.com'].map((name) => connects(server, trusted, name)));
  assert.deepEqual(reached, [true, true, false]);

  assert.notEqual(await restart(server, { SERVER_NAMES: 'smis.example.com' }), trusted);
  assert.match(server.output, /has changed .* trust that file again/);
  assert.equal(await restart(server, { SERVER_NAMES: 'sims.example.com' }), trusted);
  assert.match((await server.run([], { SERVER_NAMES: 'https://sims.example.com:8443' })).output, /^SERVER_NAMES: Give host names.*\n$/);
});

test('a certificate is kept to its last day with notice given, and a start under a wrong clock does not lose it', async (t) => {
  const server = await createOnMachine(t);
  const trusted = await restart(server);
  assert.doesNotMatch(server.output, /ends on/);
  server.setClock(810 * DAY);
  assert.equal(await restart(server), trusted);
  assert.match(server.output, /The certificate ends on \d{4}-\d\d-\d\d/);
  server.setClock(830 * DAY);
  assert.notEqual(await restart(server), trusted);
  server.setClock(0);
  assert.equal(await restart(server), trusted);
});
