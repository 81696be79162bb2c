import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check } from '../input.js';
import { expenseInput, timeEntryInput, timerMinutes } from './costs.js';
import { formatMoney, readAmount, totalsByCurrency } from './money.js';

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
