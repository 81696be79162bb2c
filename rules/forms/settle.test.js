import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIELDS, INJURED } from '../cases/fixtures.js';
import { ask, is, need } from '../starters/parts.js';
import { compileForm, fieldAt } from './compile.js';
import { settle } from './settle.js';

const chain = compileForm(FIELDS);

test('a follow-up appears and is required on yes, and hides and is cleared on no', () => {
  const yes = settle(chain, { injury: true });
  assert.deepEqual([yes.isShown('treated'), yes.isRequired('treated')], [true, true]);
  const no = settle(chain, { injury: false, treated: false });
  assert.deepEqual([no.isShown('treated'), no.isRequired('treated'), no.answers], [false, false, { injury: false }]);
});

test('hiding a question also hides what depended on it', () => {
  const settled = settle(chain, { ...INJURED, injury: false });
  assert.equal(settled.isShown('hospital'), false);
  assert.deepEqual(settled.answers, { injury: false });
});

test('settling leaves the typed answers alone, so they come back with their question', () => {
  const typed = Object.freeze({ ...INJURED, injury: false });
  settle(chain, typed);
  assert.deepEqual(settle(chain, { ...typed, injury: true }).answers, INJURED);
});

test('hiding runs up a chain of 1,000 fields that each depend on the one below', () => {
  const fields = Array.from({ length: 1000 }, (_, n) => ask(`q${n}`, `Q${n}`, 'yesno', { showIf: n < 999 ? is(`q${n + 1}`) : null }));
  const answers = Object.fromEntries(fields.map(({ key }) => [key, true]));
  assert.deepEqual(settle(compileForm(fields), answers).answers, answers);
  assert.deepEqual(settle(compileForm(fields), { ...answers, q999: false }).answers, { q999: false });
});

test('a hidden section hides all inside it, and its answers live at the top level', () => {
  const inner = ask('inner', 'Inner', 'section', { fields: [need('plate', 'Plate', 'text')] });
  const form = compileForm([ask('car', 'Car?', 'yesno'), ask('vehicle', 'Vehicle', 'section', { showIf: is('car'), fields: [inner] })]);
  assert.deepEqual(settle(form, { car: true, plate: 'AB 12' }).answers, { car: true, plate: 'AB 12' });
  const hidden = settle(form, { car: false, plate: 'AB 12' });
  assert.deepEqual([hidden.isShown('vehicle'), hidden.isShown('plate'), hidden.answers], [false, false, { car: false }]);
});

const people = compileForm([
  ask('notify', 'Notify', 'text', { showIf: { fieldKey: 'injured', some: { fieldKey: 'ward', answered: true } } }),
  ask('injured', 'Injured', 'repeat', {
    fields: [
      ask('admitted', 'Admitted?', 'yesno'),
      ask('ward', 'Ward', 'text', { showIf: { all: [is('admitted'), is('onSite')] }, requiredIf: { fieldKey: '$severity', equals: 'high' } }),
    ],
  }),
  ask('admitted', 'Was the reporter admitted?', 'yesno'),
  ask('onSite', 'On site?', 'yesno'),
]);

test('a rule in a repeat sees its own row first, then the top level', () => {
  const settled = settle(people, { admitted: true, onSite: true, injured: [{ ward: 'A' }, { admitted: true, ward: 'B' }] }, { severity: 'high' });
  assert.deepEqual(settled.answers.injured, [{}, { admitted: true, ward: 'B' }]);
  assert.deepEqual(['injured.0.ward', 'injured.1.ward', 'injured.2.ward'].map(settled.isRequired), [false, true, false]);
});

test('"some" sees only the answers that show in a row', () => {
  const injured = [{ admitted: true, ward: 'B' }];
  assert.equal(settle(people, { onSite: true, injured }).isShown('notify'), true);
  assert.equal(settle(people, { onSite: false, injured }).isShown('notify'), false);
});

test('a key used both in a repeat and outside it names two questions', () => {
  assert.deepEqual([...people.questions.keys()], ['notify', 'injured', 'injured.admitted', 'ward', 'admitted', 'onSite']);
  assert.equal(fieldAt(people, 'injured.3.admitted').label, 'Admitted?');
  assert.equal(fieldAt(people, 'admitted').label, 'Was the reporter admitted?');
});

test('"some" nested ten deep over 100 rows settles, where trying every combination never would', () => {
  const showIf = Array.from({ length: 9 }).reduce((inner) => ({ fieldKey: 'rows', some: inner }), is('hit'));
  const form = compileForm([ask('rows', 'Row', 'repeat', { fields: [ask('hit', 'Hit', 'yesno')] }), ask('found', 'Found', 'text', { showIf })]);
  assert.equal(settle(form, { rows: Array(100).fill({ hit: false }) }).isShown('found'), false);
});

test('a half-typed answer is kept, and counts as unanswered', () => {
  const form = compileForm([ask('loss', 'Loss', 'number'), ask('why', 'Why', 'text', { showIf: { fieldKey: 'loss', answered: true } })]);
  assert.deepEqual(settle(form, { loss: '12,', why: 'x' }).answers, { loss: '12,' });
});

test('a form that is still being built can be previewed with a cycle, an unknown key or half a rule', () => {
  const form = compileForm([
    ask('a', 'A', 'yesno', { showIf: is('b') }),
    ask('b', 'B', 'yesno', { showIf: is('a') }),
    ask('c', 'C', 'yesno', { showIf: is('gone') }),
    ask('d', 'D', 'yesno', { showIf: { all: [{ fieldKey: 'a' }] } }),
  ]);
  assert.deepEqual(settle(form, { a: true, b: true, c: true, d: true }).answers, { d: true });
});

test('a form compiles once', () => {
  assert.equal(compileForm(FIELDS), chain);
});
