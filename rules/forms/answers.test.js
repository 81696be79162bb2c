import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIELDS } from '../cases/fixtures.js';
import { ask, need } from '../starters/parts.js';
import { checkAnswers } from './answers.js';
import { compileForm } from './compile.js';

const judge = (fields, answers) => checkAnswers(compileForm(fields), answers);
const one = (kind, more, value) => judge([ask('q', 'Q', kind, more)], { q: value });
const options = ['Red', 'Dark green', 'Blue'];
const row = { fields: [need('name', 'Name', 'text')] };

test('a hidden required field does not hold up a report', () => {
  assert.deepEqual(judge(FIELDS, { injury: false }), { answers: { injury: false }, fields: {}, remaining: 0 });
});

test('a hidden value is dropped, even a wrong one, and an unknown key is refused by name', () => {
  const { answers, fields } = judge(FIELDS, { injury: false, hospital: 7, colour: 'red' });
  assert.deepEqual(answers, { injury: false });
  assert.deepEqual(fields, { 'answers.colour': '"colour" is not a question in this form.' });
});

test('no and 0 are answers; blank text, an empty list and a nameless person are not', () => {
  const fields = ['yesno', 'number', 'text', 'multi', 'person'].map((kind) => need(kind, kind, kind, { options }));
  const checked = judge(fields, { yesno: false, number: 0, text: ' \n', multi: [], person: { name: ' ', role: 'witness' } });
  assert.deepEqual(Object.keys(checked.fields), ['answers.text', 'answers.multi', 'answers.person']);
  assert.deepEqual([checked.answers, checked.remaining], [{ yesno: false, number: 0 }, 3]);
});

test('answers are stored alike however they were typed', () => {
  const cases = [
    ['text', '  Gate 3\n', 'Gate 3'],
    ['choice', ' dark  GREEN', 'Dark green'],
    ['multi', ['blue', 'RED', 'Blue'], ['Red', 'Blue']],
    ['number', -0, 0],
    ['date', ' 2028-02-29 ', '2028-02-29'],
    ['person', { name: ' Ana ', role: 'Witness', contact: '' }, { name: 'Ana', role: 'witness' }],
  ];
  for (const [kind, typed, stored] of cases) assert.deepEqual(one(kind, { options }, typed), { answers: { q: stored }, fields: {}, remaining: 0 });
});

test('a value that its field cannot hold is refused with the cause', () => {
  const cases = [
    ['text', 5, /must be text/],
    ['number', '12,5', /Enter a number/],
    ['number', Infinity, /Enter a number/],
    ['yesno', 'no', /true or false/],
    ['choice', 'Pink', /"Pink" is not one of the options/],
    ['multi', ['Red', 'Pink'], /"Pink"/],
    ['multi', 'Red', /list/],
    ['date', '2027-02-29', /real date/],
    ['date', '2027-01-06T00:00:00Z', /YYYY-MM-DD/],
    ['person', 'Ana', /person/],
    ['person', { contact: '555' }, /name/],
    ['person', { name: 'Ana', role: 'boss' }, /victim, witness/],
    ['person', { name: 'Ana', age: 5 }, /"age"/],
    ['repeat', ['Ana'], /map of answers/],
  ];
  for (const [kind, value, cause] of cases) assert.match(one(kind, { options, ...row }, value).fields['answers.q'], cause);
});

test('bounds include their ends and refuse what lies beyond', () => {
  const rows = (count) => Array(count).fill({ name: 'A' });
  const cases = [
    ['number', { min: 0, max: 5 }, [0, 5], [-0.1, 'Enter at least 0.'], [6, 'Enter at most 5.']],
    ['date', { min: '2027-01-01', max: '2027-01-31' }, ['2027-01-01', '2027-01-31'], ['2027-02-01', 'Choose 31 Jan 2027 or earlier.']],
    ['multi', { options, min: 2, max: 2 }, [['Red', 'Blue']], [['Red', 'red'], 'Choose at least 2.'], [options, 'Choose at most 2.']],
    ['text', { maxLength: 3 }, [' abc '], ['abcd', 'Use at most 3 characters.']],
    ['text', {}, ['a'.repeat(10_000)], ['a'.repeat(10_001), 'Use at most 10000 characters.']],
    ['repeat', { ...row, min: 2 }, [rows(2), rows(100), []], [rows(1), 'Add at least 2.'], [rows(101), 'Add at most 100.']],
  ];
  for (const [kind, bounds, within, ...beyond] of cases) {
    for (const value of within) assert.deepEqual(one(kind, bounds, value).fields, {});
    for (const [value, message] of beyond) assert.deepEqual(one(kind, bounds, value).fields, { 'answers.q': message });
  }
});

test('problems in a repeat name their row, in form order', () => {
  const fields = [need('first', 'First', 'text'), ask('people', 'Person', 'repeat', row), need('last', 'Last', 'text')];
  const checked = judge(fields, { people: [{ name: 'Ana' }, { age: 4 }], name: 'Bo' });
  assert.deepEqual(Object.keys(checked.fields), ['answers.first', 'answers.people.1.name', 'answers.people.1.age', 'answers.last', 'answers.name']);
  assert.equal(checked.remaining, 3);
});

test('two questions can each be required while the other is blank', () => {
  const unless = (key) => ({ requiredIf: { fieldKey: key, answered: false } });
  const fields = [ask('phone', 'Phone', 'text', unless('mail')), ask('mail', 'E-mail', 'text', unless('phone'))];
  assert.deepEqual([judge(fields, {}).remaining, judge(fields, { mail: 'a@b.c' }).remaining], [2, 0]);
});

test('keys such as "constructor" are as ordinary as any other', () => {
  const fields = [need('constructor', 'Builder', 'text')];
  assert.deepEqual(Object.keys(judge(fields, { toString: 'x' }).fields), ['answers.constructor', 'answers.toString']);
  assert.deepEqual(judge(fields, { constructor: 'Acme' }).answers, { constructor: 'Acme' });
});

test('a report with 99,900 gaps is counted in full and answered briefly', () => {
  const fields = Array.from({ length: 999 }, (_, n) => need(`q${n}`, 'Q', 'text'));
  const checked = one('repeat', { fields }, Array(100).fill({}));
  assert.deepEqual([checked.remaining, Object.keys(checked.fields).length], [99_900, 2000]);
});
