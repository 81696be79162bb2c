import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertStorable, check, parse } from '../input.js';
import { createAllowance } from './allowance.js';
import { pathChoices, readDelivery } from './delivery.js';
import { reportFrom, titleOf } from './inbox.js';
import { mappingInput } from './inputs.js';
import { keptPayload, parsePayload, payloadText } from './payload.js';
import { matchSite } from './sites.js';

const NEW_YEAR = '2027-01-01T00:00:00.000Z';
const now = '2027-01-02T00:00:00.000Z';
const sites = [
  { id: 'tokyo', name: 'Tokyo Bay', timeZone: 'Asia/Tokyo' },
  { id: 'depot', name: '41', timeZone: 'Europe/Berlin' },
];
const read = (text, mapping = {}) => readDelivery(parsePayload(text), { mapping: parse(mappingInput, mapping), sites, now });
const factsOf = (text, mapping) => read(text, mapping).found.map(({ event }) => [event.externalId, event.eventType, event.occurredAt, event.siteId]);

test('paths may be nested, and a time may be seconds since 1970', () => {
  const mapping = { externalId: 'data.event_id', eventType: ' $.data.notification_type ', occurredAt: 'data.created' };
  const text = '{"data":{"event_id":"a1","notification_type":"door_forced","created":1798761600}}';
  assert.deepEqual(factsOf(text, mapping), [['a1', 'door_forced', NEW_YEAR, null]]);
  assert.deepEqual(read(text, mapping).found[0].event.payload, JSON.parse(text));
});

test('a number is accepted as the site', () => {
  const mapping = { externalId: 'uuid', eventType: 'type', occurredAt: 'created_at', siteName: 'place_id' };
  assert.deepEqual(factsOf('{"uuid":"b2","type":"lock.open","created_at":"2027-01-01T00:00:00Z","place_id":41}', mapping), [
    ['b2', 'lock.open', NEW_YEAR, 'depot'],
  ]);
});

test('a time may be milliseconds since 1970', () => {
  const mapping = { externalId: 'alertUuid', eventType: 'summary', occurredAt: 'timestampMs' };
  assert.deepEqual(factsOf('{"alertUuid":"c3","summary":"Tamper","timestampMs":1798761600000}', mapping), [['c3', 'Tamper', NEW_YEAR, null]]);
});

test('a list holds several events, which may share a site that stands beside it but never an id', () => {
  const mapping = { events: 'alerts', externalId: 'fingerprint', occurredAt: 'startsAt', siteName: 'site' };
  const alerts = '[{"fingerprint":"d4","startsAt":"2027-01-01T09:00:00+09:00"},{"fingerprint":"d5","startsAt":"2027-01-01T00:00:00Z"},{}]';
  assert.deepEqual(factsOf(`{"site":"tokyo bay","fingerprint":"all","alerts":${alerts}}`, mapping), [
    ['d4', 'event', NEW_YEAR, 'tokyo'],
    ['d5', 'event', NEW_YEAR, 'tokyo'],
  ]);
  assert.match(read('{"fingerprint":"d4"}', mapping).problem.message, /No list of events was found at "alerts"/);
});

test('a source with a mapping still takes the plain shape', () => {
  const [{ event }] = read('{"externalId":7,"eventType":"test","payload":{"a":1}}', {
    events: 'alerts',
    externalId: 'uuid',
    eventType: 'kind',
  }).found;
  assert.deepEqual([event.externalId, event.eventType, event.payload], ['7', 'test', { a: 1 }]);
});

test('a path finds keys that hold dots and entries of lists, and nothing that is inherited', () => {
  assert.equal(factsOf('{"log":{"event.ids":[5,6]}}', { externalId: 'log.event.ids[1]' })[0][0], '6');
  assert.match(read('{}', { externalId: 'constructor.name' }).problem.fields.externalId, /No id/);
  assert.deepEqual(Object.keys(check(mappingInput, { time: 'at' }).fields), ['time']);
});

test('numbers keep their value, and one too long for that keeps its digits', () => {
  const text = '[12,-1.50,1.7987616E9,9007199254740991,12345678901234567890,1e999,"say \\"12345678901234567890\\""]';
  assert.deepEqual(parsePayload(text), [12, -1.5, 1798761600, 9007199254740991, '12345678901234567890', '1e999', 'say "12345678901234567890"']);
});

test('any JSON is either read into events that can be stored, or refused with a reason', () => {
  const odd = fc.oneof(fc.constantFrom('__proto__', '[__proto__]', '\0', '\\u0000', '\ud800', 'toJSON', 'payload', 'occurredAt'), fc.string());
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(odd, fc.jsonValue(), fc.array(fc.tuple(odd, tie('value')), { maxLength: 3 }).map(Object.fromEntries)),
  }));
  const property = fc.property(value, value, (externalId, rest) => {
    const { found, problem } = read(JSON.stringify({ ...(typeof rest === 'object' && rest), externalId }));
    assert.equal(found.length, problem ? 0 : 1);
    assertStorable(found.map(({ event }) => event));
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test('two keys that are spelled alike once kept both keep their values', () => {
  assert.deepEqual(Object.values(keptPayload({ '\0': 1, '\\u0000': 2 })), [1, 2]);
});

test('a site is matched whatever its case or spacing, but never by guessing between two', () => {
  for (const name of ['TOKYO BAY', ' tokyo\u00a0 bay\t', 'TokyoBay', 'tokyo_bay']) assert.equal(matchSite(sites, name).id, 'tokyo');
  const alike = [{ name: 'Gate 1 2' }, { name: 'Gate 12' }];
  assert.deepEqual([matchSite(alike, 'gate 12'), matchSite(alike, 'gate12'), matchSite(sites, '')], [alike[1], undefined, undefined]);
});

test('a site and a time that are padded with U+0000 are read without it', () => {
  assert.deepEqual(factsOf('{"externalId":1,"siteName":"Tokyo Bay\\u0000\\u0000","occurredAt":"2027-01-01 09:00\\u0000"}'), [
    ['1', 'event', NEW_YEAR, 'tokyo'],
  ]);
});

test('text that is not JSON is refused with the place of the fault, and none of its content', () => {
  assert.throws(() => parsePayload('{"secret":1,}'), { message: 'The request is not valid JSON, from character 13.' });
});

test('the editor is offered the lists in a sample, then the values inside and beside the chosen one', () => {
  const sample = { site: 'Tokyo Bay', tags: ['a'], alerts: [{ id: 1, at: { ms: 2 }, open: true }] };
  const offered = (mapping, part) => pathChoices(sample, mapping, part).map(({ path }) => path);
  assert.deepEqual(offered({}, 'events'), ['alerts']);
  assert.deepEqual(offered({ events: 'alerts' }, 'externalId'), ['id', 'at.ms']);
  assert.deepEqual(offered({ events: 'alerts' }, 'siteName'), ['id', 'at.ms', 'site', 'tags.0']);
});

test('a report begins with the type in words, and a place that is no site as its location', () => {
  for (const eventType of ['door_forced', 'DOOR_FORCED', 'doorForced', 'door.forced']) assert.equal(titleOf({ eventType }), 'Door forced');
  for (const eventType of ['SOS', 'Zone 3: PIR', 'E-130']) assert.equal(titleOf({ eventType }), eventType);
  const { siteId, location } = reportFrom({ eventType: 'x', siteId: null, siteName: 'Pier 9' }, {}, sites);
  assert.deepEqual([siteId, location], [undefined, 'Pier 9']);
});

test('a payload reads as indented lines', () => {
  assert.equal(payloadText({ door: { name: 'D-14', open: false }, tags: [] }), 'door:\n    name: D-14\n    open: false\ntags: (empty)');
});

test('the 101st event in a second waits, and a long list lengthens the wait', () => {
  const allowance = createAllowance();
  for (let sent = 0; sent < 100; sent++) {
    assert.equal(allowance.wait(sent), 0);
    allowance.spend(1);
  }
  assert.deepEqual([allowance.wait(999), allowance.wait(1000)], [1, 0]);
  allowance.spend(250);
  assert.deepEqual([allowance.wait(1001), allowance.wait(3499), allowance.wait(3500)], [3, 1, 0]);
});
