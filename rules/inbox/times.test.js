import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readEventTime } from './times.js';

const now = '2026-10-25T01:31:00.000Z';
const read = (sent, zone = 'Asia/Tokyo') => readEventTime(sent, zone, now);

test('every spelling of one moment gives that moment, with nothing assumed', () => {
  const utc = ['T00:00:00Z', 't00:00:00z', ' 00:00Z', 'T00Z', 'T00:00:00.000000000Z', 'T00:00:00,0Z', ' 00:00:00 UTC', 'T00:00:00-00:00'];
  const offset = ['T09:00:00+09:00', 'T09:00:00+0900', 'T09:00+09', ' 09:00:00 +0900', 'T05:45:00+05:45', ' 09:00 GMT+9', 'T09:00+09:00[Asia/Tokyo]'];
  const local = ['T09:00:00', ' 09:00', 'T09:00:00.000'];
  const others = ['20270101T000000Z', '2026-12-31T24:00:00Z', '2026-12-31T23:59:60Z', '2026-12-31T19:00\u221205:00', ' 2027-01-01T00:00Z\n'];
  const counts = ['1798761600', '1798761600.0', '1.7987616E9', '1798761600000', '1798761600000000', '1798761600000000000'];
  for (const sent of [
    ...[...utc, ...offset, ...local].map((rest) => `2027-01-01${rest}`),
    ...others,
    ...counts,
    '2027/01/01 09:00:00',
    'Fri, 1 Jan 2027 00:00:00 GMT',
  ]) {
    assert.deepEqual(read(sent), { occurredAt: '2027-01-01T00:00:00.000Z', timeNote: null }, sent);
  }
});

test('a fraction is kept to the millisecond', () => {
  for (const sent of ['2027-01-01T00:00:30.1239999Z', '1798761630.123']) assert.equal(read(sent).occurredAt, '2027-01-01T00:00:30.123Z');
  assert.equal(read('2027-01-01T00:00.5Z').occurredAt, '2027-01-01T00:00:30.000Z');
});

test('what is ambiguous or no time is not read', () => {
  const wrong = [
    '01/02/2027',
    'yesterday',
    '2027-02-30T00:00Z',
    '2027-01-01T24:01Z',
    '2027-01-01T25:00Z',
    '2027-01-01 09:00 CST',
    '2027-01-01 09:00 PM',
  ];
  for (const sent of [...wrong, '1 Foo 2027', '0', '41', '-5', '1e999', '0001-01-01T00:00:00Z']) assert.equal(read(sent), null, sent);
});

test('whatever has to be assumed is said', () => {
  const cases = [
    ['', null, now, /when it arrived/],
    ['2027-01-01T09:00', null, '2027-01-01T09:00:00.000Z', /read as UTC/],
    ['20270101', 'Asia/Tokyo', '2026-12-31T15:00:00.000Z', /no time of day/],
    ['2026-03-08T02:30', 'America/New_York', '2026-03-08T07:30:00.000Z', /skipped/],
    ['2026-10-25T02:30', 'Europe/Berlin', '2026-10-25T01:30:00.000Z', /twice/],
  ];
  for (const [sent, zone, occurredAt, note] of cases) {
    assert.equal(read(sent, zone).occurredAt, occurredAt);
    assert.match(read(sent, zone).timeNote, note);
  }
});
