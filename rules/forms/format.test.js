import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ask } from '../starters/parts.js';
import { compileForm } from './compile.js';
import { answerRows, formatAnswer } from './format.js';

const reworded = { options: ['a', 'constructor'], optionLabels: { a: 'First aid' } };
const injured = ask('injured', 'Injured person', 'repeat', { fields: [ask('name', 'Name', 'text'), ask('admitted', 'Admitted?', 'yesno')] });

test('each kind of answer reads as plain words', () => {
  const cases = [
    ['yesno', false, 'No'],
    ['number', 0, '0'],
    ['choice', 'a', 'First aid'],
    ['multi', ['a', 'constructor'], 'First aid, constructor'],
    ['date', '2027-01-06', '6 Jan 2027'],
    ['date', '6/1', '6/1'],
    ['person', { name: 'Ana', role: 'witness', contact: '555' }, 'Ana (witness), 555'],
    ['text', undefined, ''],
  ];
  for (const [kind, value, text] of cases) assert.equal(formatAnswer(ask('q', 'Q', kind, reworded), value), text);
  assert.equal(formatAnswer(injured, [{ name: 'Ana', admitted: true }, { name: 'Bo' }]), '1. Name: Ana; Admitted? Yes\n2. Name: Bo');
});

test('answers are listed in form order under their section or row', () => {
  const form = compileForm([
    ask('skipped', 'Skipped', 'text'),
    ask('s', 'Scene', 'section', { fields: [ask('wet', 'Wet?', 'yesno'), injured] }),
    ask('n', 'N', 'number'),
  ]);
  const rows = answerRows(form, { n: 2, injured: [{}, { name: 'Bo' }], wet: false });
  assert.deepEqual(
    rows.map(({ path, text, group }) => [path, text, group]),
    [
      ['wet', 'No', 'Scene'],
      ['injured.1.name', 'Bo', 'Injured person 2'],
      ['n', '2', null],
    ]
  );
});
