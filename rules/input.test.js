import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { assertStorable, check, email, oneOf, parse, requiredText, time, timeZone } from './input.js';

test('a time reads the same in each ISO 8601 spelling', () => {
  const spellings = [
    '2027-01-06T01:00:00Z',
    ' 2027-01-06t01:00z ',
    '2027-01-06 10:00:00+09',
    '2027-01-06T10:00+0900',
    '2027-01-05T20:00:00.000000-05:00',
  ];
  for (const spelling of spellings) assert.equal(parse(time, spelling), '2027-01-06T01:00:00.000Z', spelling);
});

test('a time with no zone, or on a day that does not exist, is refused', () => {
  for (const bad of ['2027-01-06T01:00:00', '2027-02-30T01:00:00Z', '06/01/2027', 5]) assert.match(check(time, bad).fields.body, /with its zone/);
});

test('addresses, words and zones ignore letter case and outer spaces', () => {
  assert.equal(parse(email, ' Ana@Example.COM '), 'ana@example.com');
  assert.equal(parse(oneOf(['low', 'high']), 'HIGH '), 'high');
  assert.equal(parse(timeZone, 'asia/tokyo'), 'Asia/Tokyo');
});

test('each problem is reported on its path', () => {
  const schema = z.strictObject({ title: requiredText(5), persons: z.array(z.object({ name: requiredText(5) })) });
  assert.deepEqual(check(schema, { title: '  ', persons: [{ name: 'Too long' }], extra: 1 }).fields, {
    title: 'This is required.',
    'persons.0.name': 'Use at most 5 characters.',
    extra: '"extra" is not accepted here.',
  });
});

test('U+0000 and half a surrogate pair are refused on their field, and a whole emoji is not', () => {
  for (const bad of ['a\0', 'a\ud83d', '\ude00']) {
    assert.throws(
      () => assertStorable({ answers: { notes: bad } }),
      (problem) => problem.status === 422 && 'answers.notes' in problem.fields
    );
  }
  assert.doesNotThrow(() => assertStorable({ title: 'O’Brien 田中 Иван 😀' }));
});

test('a letter under a pile of accents is refused before anything tries to normalize it, and real scripts are not', () => {
  for (const marks of ['\u0301\u0316', '\u0301\uff9e']) {
    const pile = `e${marks.repeat(200_000)}`;
    assert.throws(() => assertStorable({ email: pile }), { fields: { email: 'A letter here has more than 100 accents or other marks.' } });
    assert.throws(() => assertStorable({ statusMap: { [pile]: 'Open' } }), { status: 422 });
  }
  assert.doesNotThrow(() => assertStorable('Tiếng Việt हिन्दी བསྒྲུབས שָׁלוֹם '.normalize('NFD').repeat(300)));
});
