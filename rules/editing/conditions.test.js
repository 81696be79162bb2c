import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeCondition } from '../conditions/describe.js';
import { compileForm } from '../forms/compile.js';
import { settle } from '../forms/settle.js';
import { ask, is } from '../starters/parts.js';
import { comparisonsFor, readTest, testProblem, writeTest } from './comparisons.js';
import { readGroup, subjectsFor, writeGroup } from './conditions.js';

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
    [cause, { comparison: 'lacks', values: ['Fall', 'Fire'] }, { not: { fieldKey: 'cause', oneOf: ['Fall', 'Fire'] } }],
    [cause, { comparison: 'notEquals', values: ['Fall'] }, { fieldKey: 'cause', notEquals: 'Fall' }],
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
  assert.equal(testProblem(older([65]), { form }), undefined);
  assert.match(testProblem(older([]), { form }), /Choose a value/);
  assert.match(testProblem(older([{ typed: '1,2,3' }]), { form }), /Choose a value/);
  assert.match(testProblem(older([120]), { form }), /would never apply/);
});

test('"does not include" holds when nothing is ticked, and "is answered but" does not', () => {
  const ppe = ask('ppe', 'PPE', 'multi', { options: ['Helmet', 'Gloves'] });
  const outcomesOf = (words) => {
    const { value: comparison } = comparisonsFor(ppe).find(({ label }) => label === words);
    const rule = writeTest({ field: ppe }, { comparison, values: ['Helmet'] });
    const withFollowUp = compileForm([ppe, ask('why', 'Why not?', 'text', { showIf: rule })]);
    assert.equal(describeCondition(rule, { form: withFollowUp }), `PPE ${words} Helmet`);
    return [[], ['Gloves'], ['Helmet']].map((ticked) => settle(withFollowUp, { ppe: ticked }).isShown('why'));
  };
  assert.deepEqual(outcomesOf('does not include'), [true, true, false]);
  assert.deepEqual(outcomesOf('is answered but does not include'), [false, true, false]);
});

test('a group of none stays a group while it has one test, so that more can be added to it', () => {
  assert.deepEqual(readGroup(writeGroup({ match: 'none', parts: [a] }, true)), { match: 'none', parts: [a] });
});
