import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIELDS, uuid } from '../cases/fixtures.js';
import { check, parse } from '../input.js';
import { ask, is } from '../starters/parts.js';
import { checkType, typeInput } from './definition.js';

const problemsOf = (...fields) => checkType({ fields });
const yesno = (key, more) => ask(key, key.toUpperCase(), 'yesno', more);
const section = (key, fields, more) => ask(key, key.toUpperCase(), 'section', { fields, ...more });
const repeat = (key, fields, more) => ask(key, key.toUpperCase(), 'repeat', { fields, ...more });

test('a plain form is valid, and is stored exactly as it was given', () => {
  const type = parse(typeInput, { name: 'Injury', defaultSeverity: 'low', workflowId: uuid(1), fields: FIELDS });
  assert.deepEqual(type.fields, FIELDS);
  assert.deepEqual(checkType(type), {});
});

test('optional keys may be absent or null, and a saved type reads back the same', () => {
  const fields = [{ key: 'a', label: 'A', kind: 'Text', help: null, required: null }];
  const type = parse(typeInput, { name: 'T', workflowId: uuid(1), automations: null, fields });
  assert.deepEqual(type.fields, [ask('a', 'A', 'text')]);
  assert.deepEqual(parse(typeInput, { ...type, id: uuid(2), version: 3 }), type);
});

test('a misspelt key of a field is refused, not ignored', () => {
  assert.deepEqual(problemsOf(yesno('a', { showif: is('b') })), { 'fields.0.showif': '"showif" is not accepted here.' });
});

test('a key that would confuse a path or a rule is refused', () => {
  for (const key of ['a.b', '$severity', '__proto__', ' ']) assert.deepEqual(Object.keys(problemsOf(yesno(key))), ['fields.0.key'], key);
});

test('a key is used once at the top level, sections included, and once in each repeat', () => {
  assert.deepEqual(problemsOf(yesno('a'), section('s', [yesno('a')])), { 'fields.1.fields.0.key': 'The key "a" is already used by "A".' });
  assert.deepEqual(problemsOf(yesno('a'), repeat('r', [yesno('a')]), repeat('t', [yesno('a')])), {});
});

test('a cycle is named beside each field in it, and not beside those that merely follow it', () => {
  const problems = problemsOf(yesno('d', { showIf: is('a') }), yesno('a', { showIf: is('b') }), yesno('b', { showIf: { not: is('a') } }));
  assert.deepEqual(Object.keys(problems), ['fields.1.showIf', 'fields.2.showIf']);
  assert.match(problems['fields.1.showIf'], /^"A" and "B" depend on each other/);
});

test('a field, section or repeat cannot depend on itself or on what it holds', () => {
  assert.match(problemsOf(yesno('a', { showIf: is('a') }))['fields.0.showIf'], /its own answer/);
  assert.match(problemsOf(section('s', [yesno('a')], { showIf: is('a') }))['fields.0.showIf'], /circle/);
  assert.match(problemsOf(repeat('r', [yesno('a')], { showIf: { fieldKey: 'r', some: is('a') } }))['fields.0.showIf'], /own answer|circle/);
});

test('a rule about an unknown key, or a value that its field cannot hold, is refused with the cause', () => {
  const asked = [
    yesno('hurt'),
    ask('colour', 'Colour', 'choice', { options: ['Red'] }),
    ask('tags', 'Tags', 'multi', { options: ['A', 'B'], min: 2 }),
    ask('count', 'Count', 'number', { min: 1, max: 5 }),
    ask('day', 'Day', 'date'),
    ask('who', 'Who', 'person'),
    ask('note', 'Note', 'text'),
    section('part', [repeat('rows', [yesno('inner')])]),
  ];
  const problemWith = (showIf) => problemsOf(yesno('x', { showIf }), ...asked)['fields.0.showIf'];
  const wrong = [
    [is('gone'), /"gone", which is not a question/],
    [is('hurt', 'yes'), /true or false/],
    [is('colour', 'Pink'), /"Colour" has no option "Pink"/],
    [{ any: [is('hurt'), { fieldKey: 'tags', oneOf: ['A', 'C'] }] }, /no option "C"/],
    [is('count', '3'), /holds a number/],
    [is('count', 9), /beyond/],
    [{ fieldKey: 'count', gt: 5 }, /beyond/],
    [{ fieldKey: 'day', lt: '6 Jan' }, /YYYY-MM-DD/],
    [{ fieldKey: 'colour', gt: 'Red' }, /cannot be tested/],
    [is('who', 'Ana'), /cannot be tested/],
    [is('note', ' '), /Give a value/],
    [{ fieldKey: 'part', answered: true }, /section/],
    [is('inner'), /once for each "ROWS"/],
    [{ fieldKey: 'hurt', some: is('hurt') }, /cannot be tested/],
    [is('$severity', 'urgent'), /no option "urgent"/],
    [is('$siteId', 'HQ'), /id of a site/],
    [is('$riskLevel', 'high'), /only a workflow/],
    [{ all: [] }, /at least one rule/],
    [{ fieldKey: 'hurt', equal: true }, /"equal" is not a test/],
    [{ fieldKey: 'count', gt: 1, lt: 3 }, /one test/],
  ];
  for (const [showIf, cause] of wrong) assert.match(problemWith(showIf) ?? '', cause);
  const right = [
    is('colour', ' red'),
    is('tags', 'a'),
    { fieldKey: 'count', gte: 5 },
    { fieldKey: 'rows', some: is('inner') },
    is('$siteId', uuid(1)),
  ];
  for (const showIf of right) assert.equal(problemWith(showIf), undefined);
});

test('every problem is reported at once, each beside its field', () => {
  const fields = [
    ask('a', ' ', 'choice'),
    ask('b', 'B', 'multi', { options: ['One', 'one '], min: 3 }),
    ask('c', 'C', 'number', { min: 5, max: 1, requiredIf: is('gone') }),
    ask('d', 'D', 'date', { min: 5 }),
    repeat('e', [repeat('f', [yesno('g')])], { max: 101 }),
    repeat('h', []),
  ];
  const paths = ['0.label', '0.options', '1.options', '1.min', '2.max', '2.requiredIf', '3.min', '4.max', '4.fields.0.fields', '5.fields'];
  assert.deepEqual(Object.keys(checkType({ fields, automations: [{ name: '', when: is('gone') }] })), [
    ...paths.map((path) => `fields.${path}`),
    'automations.0.name',
    'automations.0.when',
  ]);
});

test('a form has at most 1,000 fields, counting those in sections', () => {
  const many = (count) => Array.from({ length: count }, (_, n) => yesno(`q${n}`));
  const refusal = { fields: 'A form can have at most 1000 fields.' };
  assert.deepEqual(problemsOf(...many(1000)), {});
  assert.deepEqual(problemsOf(section('s', many(1000))), refusal);
  assert.deepEqual(check(typeInput, { name: 'T', workflowId: uuid(1), fields: many(1001) }).fields, refusal);
});

test('a rule is at most 10 deep and fields at most 5, however deep the input goes', () => {
  const nest = (depth, wrap, core) => Array.from({ length: depth - 1 }).reduce((inner, _, n) => wrap(inner, n), core);
  const ruleOf = (depth) => problemsOf(yesno('a'), yesno('b', { showIf: nest(depth, (not) => ({ not }), is('a')) }));
  const sectionsOf = (depth) => Object.values(problemsOf(nest(depth, (inner, n) => section(`s${n}`, [inner]), yesno('a'))));
  assert.deepEqual([ruleOf(10), sectionsOf(5)], [{}, []]);
  for (const depth of [11, 50_000]) assert.deepEqual(ruleOf(depth), { 'fields.1.showIf': 'A rule can be nested at most 10 deep.' });
  for (const depth of [6, 1000]) assert.deepEqual(sectionsOf(depth), ['Fields can be nested at most 5 deep.']);
});

test('a form has at most 20,000 options and 10,000 parts of rules in all', () => {
  const options = Array.from({ length: 1000 }, (_, n) => `Option ${n}`);
  const showIf = { all: Array(499).fill(is('a')) };
  const sizeOf = (count, kind, more) => problemsOf(yesno('a'), ...Array.from({ length: count }, (_, n) => ask(`q${n}`, 'Q', kind, more))).fields;
  assert.deepEqual([sizeOf(20, 'choice', { options }), sizeOf(20, 'text', { showIf })], [undefined, undefined]);
  assert.match(sizeOf(21, 'choice', { options }), /20000 options/);
  assert.match(sizeOf(21, 'text', { showIf }), /10000 parts/);
});
