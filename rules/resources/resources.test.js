import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check } from '../input.js';
import { reportFromEntry } from './activity.js';
import { moveWidget, replaceWidget } from './arranging.js';
import { expenseInput, timeEntryInput, timerMinutes } from './costs.js';
import { layoutInput } from './dashboard.js';
import { formatMoney, readAmount, totalsByCurrency } from './money.js';
import { rateRisk, riskAfter } from './risk.js';
import { isShiftOnDay, latestTimeOnDay, touchesDay } from './shifts.js';

test('an amount takes the decimals of its currency, however it was spelled', () => {
  const cases = [
    [12.5, 'EUR', '12.50'],
    [' 012.500 ', 'USD', '12.50'],
    ['.5', 'KWD', '0.500'],
    ['1200.00', 'JPY', '1200'],
    [1e6, 'GBP', '1000000.00'],
  ];
  for (const [given, currency, amount] of cases) assert.deepEqual(readAmount(given, currency), { amount });
});

test('an amount is refused with its cause, and never rounded or guessed', () => {
  const cases = [
    [0, /above 0/],
    ['-3', /above 0/],
    ['1000000.01', /at most/],
    ['0.001', /2 decimals/],
    ['1,250', /one point/],
    ['', /one point/],
    ['1e3', /one point/],
  ];
  for (const [given, cause] of cases) assert.match(readAmount(given, 'EUR').error, cause);
  assert.equal(readAmount('10.5', 'JPY').error, 'JPY has no decimals.');
});

test('totals are exact, and kept apart by currency', () => {
  const expenses = [
    ['0.10', 'USD'],
    ['1200', 'JPY'],
    ['0.20', 'USD'],
  ].map(([amount, currency]) => ({ amount, currency }));
  assert.deepEqual(totalsByCurrency(expenses).map(formatMoney), ['1,200 JPY', '0.30 USD']);
});

test('a currency is read in any letter case, and an unknown one is refused on its field', () => {
  const expense = { amount: '5', category: 'Travel', date: '2027-01-06' };
  assert.equal(check(expenseInput, { ...expense, currency: ' eur ' }).data.currency, 'EUR');
  assert.deepEqual(Object.keys(check(expenseInput, { ...expense, currency: 'EURO' }).fields), ['currency']);
});

test('a time entry holds 1 to 1440 whole minutes', () => {
  const accepted = [0, 1, 1440, 1441, 1.5, ' 90 ', '', null, true].filter((minutes) => check(timeEntryInput, { minutes, category: 'Travel' }).data);
  assert.deepEqual(accepted, [1, 1440, ' 90 ']);
});

test('a timer counts at least a minute, and stops at 12 hours', () => {
  const stops = ['2027-01-06T08:00:05Z', '2027-01-06T09:30:00Z', '2027-01-09T08:00:00Z'];
  assert.deepEqual(
    stops.map((now) => timerMinutes('2027-01-06T08:00:00Z', now)),
    [1, 90, 720]
  );
});

test('the risk level changes at scores of 5, 10 and 20', () => {
  const levels = [
    [2, 2],
    [1, 5],
    [3, 3],
    [2, 5],
    [4, 4],
    [4, 5],
  ].map(([likelihood, impact]) => rateRisk({ likelihood, impact }).level);
  assert.deepEqual(levels, ['low', 'moderate', 'moderate', 'high', 'high', 'extreme']);
});

test("a night shift belongs to both of its days in the site's zone", () => {
  const shift = { start: '2027-01-05T13:00:00.000Z', end: '2027-01-05T21:00:00.000Z' };
  const days = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'];
  assert.deepEqual(
    days.filter((day) => touchesDay(shift, day, 'Asia/Tokyo')),
    ['2027-01-05', '2027-01-06']
  );
});

test('widgets are ordered by position and numbered from 0', () => {
  const { widgets } = check(layoutInput, {
    widgets: [
      { kind: 'open_vs_closed', position: 7 },
      { kind: 'hours_by_officer', position: 2 },
    ],
  }).data;
  assert.deepEqual(
    widgets.map(({ kind, position }) => `${position} ${kind}`),
    ['0 hours_by_officer', '1 open_vs_closed']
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

test('a queued assessment shows on its case only if none is newer', () => {
  const risk = { riskLevel: 'extreme', riskAssessedAt: '2027-01-05T13:00:00.000Z' };
  assert.deepEqual(riskAfter(risk, { level: 'low', assessedAt: '2027-01-05T12:00:00.000Z' }), risk);
  assert.equal(riskAfter(risk, { level: 'low', assessedAt: '2027-01-05T14:00:00.000Z' }).riskLevel, 'low');
});

test("a change finds its widget in a colleague's layout, or says that it is gone", () => {
  const [a, b, c] = ['a', 'b', 'c'].map((kind, position) => ({ kind, position, filter: {} }));
  assert.deepEqual(moveWidget([c, a, b], a, 1), [c, b, a]);
  assert.deepEqual(moveWidget([c, a, b], c, -1), [c, a, b]);
  assert.deepEqual(replaceWidget([b, c], b), [c]);
  assert.throws(() => replaceWidget([a, { ...b, filter: { severity: 'high' } }], b), /changed or removed/);
});
