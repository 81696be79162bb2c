import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readDelivery } from './delivery.js';
import { keptPayload, keptText, MAX_DELIVERY_KB } from './payload.js';

const SECRET = 'Zq7hunter2Zq7';
const GONE = '[secret removed]';

const SECRET_NAMES = [
  ['password'],
  ['api', 'token'],
  ['api', 'key'],
  ['x', 'api', 'key'],
  ['client', 'secret'],
  ['db', 'passwd'],
  ['smtp', 'pass'],
  ['pwd'],
  ['passphrase'],
  ['private', 'key'],
  ['aws', 'secret', 'access', 'key'],
  ['authorization'],
  ['auth', 'header'],
  ['credentials'],
  ['set', 'cookie'],
  ['session', 'id'],
  ['pin', 'code'],
  ['x', 'hub', 'signature', '256'],
  ['password', '2'],
];
const upperFirst = (word) => word[0].toUpperCase() + word.slice(1);
const SPELLINGS = [
  (words) => words.join('_'),
  (words) => words.join('_').toUpperCase(),
  (words) => words.join('.'),
  (words) => words.map(upperFirst).join('-'),
  (words) => words.map(upperFirst).join(''),
];
const CARRIERS = [
  (name) => ({ [name]: SECRET }),
  (name) => ({ [name]: { user: 'a', values: [SECRET] } }),
  (name) => ({ Name: name, Value: SECRET }),
  (name) => [[name, SECRET]],
  (name) => [[name, { value: SECRET }]],
  (name) => `door=4&${name}=${SECRET}&floor=2`,
  (name) => `user%5B${name}%5D=${SECRET}`,
  (name) => `https://cam.example/snap.jpg?${name}=${SECRET}`,
  (name) => `next=${encodeURIComponent(`https://cam.example/?${name}=${SECRET}`)}`,
  (name) => `payload=${encodeURIComponent(JSON.stringify({ [name]: SECRET }))}`,
  (name) => `Host: cam\r\n${name}: Digest ${SECRET}\r\nAccept: */*`,
  (name) => `Server=db;${name}=${SECRET};Port=1`,
  (name) => `login failed {"${name}": "two words ${SECRET}"} at gate`,
  (name) => `<login ${name}='${SECRET}'/>`,
  (name) => `<a><ws:${name} type="text">${SECRET}</ws:${name}></a>`,
  (name) => ({ [`${name}=${SECRET}`]: '' }),
];
const WRAPPERS = [(inner) => ({ data: inner }), (inner) => [1, inner], (inner) => JSON.stringify({ inner })];

test('a secret is removed under any spelling of its name, in any carrier and at any depth, and removing twice changes nothing', () => {
  const parts = [SECRET_NAMES, SPELLINGS, CARRIERS].map((choices) => fc.constantFrom(...choices));
  const property = fc.property(...parts, fc.array(fc.constantFrom(...WRAPPERS), { maxLength: 4 }), (words, spell, carry, wrappers) => {
    const kept = keptPayload(wrappers.reduce((inner, wrap) => wrap(inner), carry(spell(words))));
    assert.doesNotMatch(JSON.stringify(kept), /hunter2/);
    assert.deepEqual(keptPayload(kept), kept);
  });
  fc.assert(property, { seed: 12, numRuns: 3000 });
});

test('only the secret is taken out of a text', () => {
  const texts = {
    'rtsp://admin:p@ss/w@10.0.0.4:554/live': `rtsp://${GONE}@10.0.0.4:554/live`,
    'rtsp://admin:pa/ss@cam/live': `rtsp://${GONE}@cam/live`,
    'see https://ghp4711@git.example/a and b@example.com': `see https://${GONE}@git.example/a and b@example.com`,
    'https://maps.example/?q=gate&key=AIzaSyA1234567890&z=3': `https://maps.example/?q=gate&key=${GONE}&z=3`,
    'user=ann&password=a%26b&door=4': `user=ann&password=${GONE}&door=4`,
    'password: correct horse, door: 4': `password: ${GONE}, door: 4`,
    'sent with Bearer abc123def456 twice': `sent with Bearer ${GONE} twice`,
    'as eyJhbGciOiJIUzI1NiJ9.eyJhIjoxfQ.c2ln today': `as ${GONE} today`,
    'a\n-----BEGIN RSA PRIVATE KEY-----\nMIIE\n-----END RSA PRIVATE KEY-----\nb': `a\n${GONE}\nb`,
    '{"id": 12345678901234567890, "pin": 1234}': `{"id":"12345678901234567890","pin":"${GONE}"}`,
  };
  for (const [sent, kept] of Object.entries(texts)) assert.equal(keptText(sent), kept);
});

test('what only looks like a secret is kept as sent', () => {
  const sent = {
    ...{ key: 'SEC-12', door_key: 'K4', keyholder: 'Ann', passenger: 'Bo', bypass: 'zone 3', anti_passback: 'hard', visitor_pass: 'V-17' },
    ...{ secretary: 'Cy', author: 'Di', authorized_by: 'Ed', credential_id: 88, shipping: 'dock', code: 'E130', token_type: 'Bearer' },
    ...{ password_changed_at: '2027-01-01', password_expired: true, token: null, signature: 'ET SCAN Nmap', tags: ['password', 'reset'] },
    texts: [
      'Wrong password at gate 3',
      'Basic responsibilities of the bearer',
      'https://cam.example:8443/users/ann@example.com?code=E130&at=09%3A00',
      '{ "door": 4 }',
      '<door id="4">open</door>',
    ],
  };
  assert.deepEqual(keptPayload(sent), sent);
});

test('who showed which badge, and how it went, is kept beside the secret that is removed', () => {
  const sent = {
    ...{ key_id: 'K4', badge_token_type: 'fob', passage: 'east', token_id: 17, tokenNumber: 4711, token_owner: 'Ann', api_key_name: 'gate' },
    ...{ failed_password_attempts: 12, password_reset_by: 'Bo', password_expiry_date: '2027-01-01', input_pin: 7, authorization: 'denied' },
    texts: ['Authentication: failed for Ann at door 4', 'TokenExpiring: the gate reader, in 3 days'],
  };
  assert.deepEqual(keptPayload(sent), sent);

  const about = { method: 'card', result: 'denied', holder: { name: 'Ann' }, cardNumber: 4711 };
  for (const name of ['authentication', 'Credential']) {
    assert.deepEqual(keptPayload({ [name]: { ...about, key: SECRET, number: 1234 } }), { [name]: { ...about, key: GONE, number: GONE } });
  }
  const secrets = { secret_id: SECRET, password_attempts: [SECRET], auth: { user: { password: SECRET }, token_value: SECRET } };
  assert.doesNotMatch(JSON.stringify(keptPayload(secrets)), /hunter2/);
});

test('a mapping can read the outcome and time of a sign-in', () => {
  const sent = { externalId: 1, auth: { result: 'locked out', time: '2027-01-01T01:00:00Z', key: SECRET } };
  const mapping = { eventType: 'auth.result', occurredAt: 'auth.time', siteName: 'auth.key' };
  const [{ event }] = readDelivery(sent, { mapping, sites: [], now: '2027-01-02T00:00:00.000Z' }).found;
  assert.deepEqual([event.eventType, event.occurredAt, event.siteName], ['locked out', '2027-01-01T01:00:00.000Z', GONE]);
});

test('a mapping that points at a secret shows it neither in the event nor in the refusal, and still tells events apart', () => {
  const read = (mapping, token) => readDelivery({ externalId: 1, auth: { token } }, { mapping, sites: [], now: '2027-01-01T00:00:00.000Z' });
  const mapping = { externalId: 'auth.token', eventType: 'auth.token', siteName: 'auth.token' };
  const [[first], [second]] = [read(mapping, SECRET).found, read(mapping, 'other').found];
  assert.doesNotMatch(JSON.stringify(first.event) + read({ occurredAt: 'auth.token' }, SECRET).problem.message, /hunter2/);
  assert.notEqual(first.identity, second.identity);
});

test('a secret is found after the longest run of anything that begins a pattern', () => {
  for (const unit of ['a', 'a=', '://a:', '<a ', '<a><![CDATA[', '%3D', 'eyJ', 'Bearer a', 'signature: a ', '"', '[', ' ']) {
    const run = unit.repeat((MAX_DELIVERY_KB * 1024) / unit.length);
    assert.doesNotMatch(keptText(`${run}\n&password=${SECRET}`), /hunter2/, unit);
  }
});
