import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compileForm } from '../forms/compile.js';
import { ask, is } from '../starters/parts.js';
import { comparisonsFor, readTest, testProblem, writeTest } from './comparisons.js';
import { pooledFields, readGroup, subjectsFor, writeGroup } from './conditions.js';

const cause = ask('cause', 'Cause', 'choice', { options: ['Fall', 'Fire'] });
const age = ask('age', 'Age', 'number', { max: 120 });
const injured = ask('injured', 'Injured person', 'repeat', { fields: [age] });
const form = compileForm([ask('scene', 'Scene', 'section', { fields: [cause] }), injured]);
const [a, b] = [is('a'), is('b')];

test('a rule of any shape is written back as it was read', () => {
  const some = { fieldKey: 'injured', some: a };
  const rules = [
    null,
    a,
    some,
    { not: a },
    { not: some },
    { all: [a, b] },
    { any: [a, { all: [b] }] },
    { not: { any: [a, b] } },
    { not: { all: [a, b] } },
  ];
  for (const rule of rules) assert.deepEqual(writeGroup(readGroup(rule), true), rule);
});

test('an inner group of one part stays a group, so that more can be added to it', () => {
  assert.deepEqual(writeGroup({ match: 'any', parts: [a] }, false), { any: [a] });
  assert.deepEqual(writeGroup({ match: 'any', parts: [a] }, true), a);
});

test('a rule is offered every question but its own, and only a guard the risk level', () => {
  const offered = (options) => subjectsFor(form, options).map(({ field, within }) => (within ? `${within.key}.${field.key}` : field.key));
  assert.deepEqual(offered({ without: cause }), ['injured', 'injured.age', '$severity', '$siteId']);
  assert.deepEqual(offered({ without: injured, isGuard: true }), ['cause', '$severity', '$siteId', '$riskLevel']);
  assert.deepEqual(offered({ repeatKey: 'injured' }), ['cause', 'age', '$severity', '$siteId']);
});

test('what is picked becomes a condition, and is read back the same', () => {
  const picks = [
    [cause, { comparison: 'equals', values: ['Fall'] }, is('cause', 'Fall')],
    [cause, { comparison: 'equals', values: ['Fall', 'Fire'] }, { fieldKey: 'cause', oneOf: ['Fall', 'Fire'] }],
    [cause, { comparison: 'unanswered', values: [] }, { fieldKey: 'cause', answered: false }],
    [age, { comparison: 'gt', values: [0] }, { fieldKey: 'age', gt: 0 }],
  ];
  for (const [field, picked, condition] of picks) {
    assert.deepEqual(writeTest({ field }, picked), condition);
    assert.deepEqual(readTest(condition, field), picked);
    assert.ok(comparisonsFor(field).some(({ value }) => value === picked.comparison));
  }
});

test('a question in a repeat is asked of some row, and a missing or impossible value is refused at once', () => {
  const older = (values) => writeTest({ field: age, within: injured }, { comparison: 'gt', values });
  assert.deepEqual(older([65]), { fieldKey: 'injured', some: { fieldKey: 'age', gt: 65 } });
  assert.equal(testProblem(older([65]), form, {}), undefined);
  assert.match(testProblem(older([]), form, {}), /Choose a value/);
  assert.match(testProblem(older([{ typed: '1,2,3' }]), form, {}), /Choose a value/);
  assert.match(testProblem(older([120]), form, {}), /would never apply/);
});

test('a workflow picks from each key of its types once, with the options of them all', () => {
  const pooled = pooledFields([{ fields: form.fields }, { fields: [ask('cause', 'Reason', 'choice', { options: ['Fire', 'Flood'] })] }]);
  assert.deepEqual(
    pooled.map(({ label, options }) => [label, options]),
    [
      ['Cause', ['Fall', 'Fire', 'Flood']],
      ['Injured person', []],
    ]
  );
});
