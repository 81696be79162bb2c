import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reportFromEntry } from './activity.js';
import { isShiftOnDay, latestTimeOnDay, touchesDay } from './shifts.js';

test("a night shift belongs to both of its days in the site's zone", () => {
  const shift = { start: '2027-01-05T13:00:00.000Z', end: '2027-01-05T21:00:00.000Z' };
  const days = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'];
  assert.deepEqual(
    days.filter((day) => touchesDay(shift, day, 'Asia/Tokyo')),
    ['2027-01-05', '2027-01-06']
  );
});

test('an open shift lies on the days up to now, and a missed entry starts out on the day that is shown', () => {
  const shift = { start: '2027-01-05T13:00:00.000Z', end: null };
  const clock = { now: '2027-01-05T16:00:00.000Z', zone: 'Asia/Tokyo' };
  const days = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'].filter((day) => isShiftOnDay(shift, day, clock));
  assert.deepEqual(days, ['2027-01-05', '2027-01-06']);
  assert.deepEqual(
    days.map((day) => latestTimeOnDay(shift, day, clock)),
    ['2027-01-05T14:59:00.000Z', clock.now]
  );
});

test("a report takes an entry's site and time, and its note as the first long answer or else as the title", () => {
  const entry = { start: '2027-01-05T13:00:00.000Z', note: 'Fence cut\nat gate 3' };
  const story = { key: 'story', label: 'Story', kind: 'text', multiline: true };
  const reportWith = (...fields) => reportFromEntry({ name: 'Damage', fields }, { siteId: 'pier' }, entry);
  const { siteId, occurredAt, answers, title } = reportWith({ key: 'plate', label: 'Plate', kind: 'text' }, story);
  assert.deepEqual([siteId, occurredAt, answers, title], ['pier', entry.start, { story: entry.note }, 'Damage']);
  assert.equal(reportWith({ ...story, maxLength: 5 }).title, 'Fence cut at gate 3');
});
