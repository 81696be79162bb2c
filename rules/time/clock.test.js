import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { formatDate, formatDateTime, formatDuration, formatInZone, formatTime, minutesBetween, startOfDay, timesShowing } from './clock.js';
import { findZone, zoneNames } from './zones.js';

process.env.TZ = 'America/Los_Angeles';

test('a site in a zone that only a newer server knows has its times in UTC, and says so', () => {
  assert.equal(formatDateTime('2027-01-06T01:00:00Z', 'America/Newtown'), '6 Jan 2027, 01:00 UTC');
  assert.deepEqual(timesShowing('2027-01-06', '01:00', 'America/Newtown'), ['2027-01-06T01:00:00.000Z']);
});

test('01:00 UTC at a site in Tokyo reads 10:00 JST on a device in Los Angeles', () => {
  assert.equal(formatDateTime('2027-01-06T01:00:00Z', 'Asia/Tokyo'), '6 Jan 2027, 10:00 JST');
});

test('a night shift over the end of summer time lasts 9 hours', () => {
  const [start] = timesShowing('2026-10-24', '22:00', 'Europe/Berlin');
  const [end] = timesShowing('2026-10-25', '06:00', 'Europe/Berlin');
  assert.equal(formatDuration(minutesBetween(start, end)), '9 h');
});

test('a skipped time never happened, and a repeated one happened twice', () => {
  assert.deepEqual(timesShowing('2026-03-08', '02:30', 'America/New_York'), []);
  assert.deepEqual(timesShowing('2026-11-01', '01:30', 'America/New_York'), ['2026-11-01T05:30:00.000Z', '2026-11-01T06:30:00.000Z']);
});

test('a date is the same calendar day in any zone', () => {
  assert.equal(formatDate('2027-01-01'), '1 Jan 2027');
});

test('times are right on an engine whose locale functions are of no use', (t) => {
  t.mock.method(Date.prototype, 'toLocaleString', () => 'unreadable');
  t.mock.method(Intl, 'DateTimeFormat', () => assert.fail('Intl was asked'));
  assert.equal(formatTime('2027-07-01T12:00:00Z', 'Asia/Kathmandu'), '17:45 UTC+5:45');
});

test('a day whose midnight was skipped begins when the clocks jump', () => {
  assert.equal(startOfDay('2026-09-06', 'America/Santiago'), '2026-09-06T04:00:00.000Z');
});

test('a zone is found whatever its letter case or spacing', () => {
  assert.equal(findZone(' america/new york '), 'America/New_York');
  assert.equal(findZone('Asia/Calcutta'), 'Asia/Calcutta');
  assert.equal(findZone('Mars/Olympus'), null);
});

test('the zone table agrees with the IANA data it was made from', () => {
  const times = fc.integer({ min: Date.UTC(1973, 0), max: Date.UTC(2060, 11) });
  const agrees = (zone, time) => formatInZone(time, zone, 'YYYY-MM-DD HH:mm') === moment.tz(time, zone).format('YYYY-MM-DD HH:mm');
  fc.assert(fc.property(fc.constantFrom(...zoneNames()), times, agrees), { seed: 1, numRuns: 3000 });
});
