import assert from 'node:assert/strict';
import { test } from 'node:test';
import { step, uuid } from '../cases/fixtures.js';
import { describeCondition } from '../conditions/describe.js';
import { findSubject, writeTest } from '../editing/comparisons.js';
import { subjectsFor } from '../editing/conditions.js';
import { isRequiredBy, withoutRequired, withRequired } from '../editing/workflow.js';
import { checkType } from '../forms/definition.js';
import { STARTER_TYPES } from '../starters/index.js';
import { ask, is } from '../starters/parts.js';
import { checkWorkflow } from './definition.js';
import { pickableQuestions, pooledFields, removedFrom, scopeOfTypes } from './questions.js';

const typeOf = (number, name, ...fields) => ({ id: uuid(number), name, fields });
const crash = typeOf(1, 'Crash', ask('left', 'Left in a safe state?', 'yesno'), ask('cause', 'Cause', 'choice', { options: ['Ice'] }));
const rollaway = typeOf(2, 'Rollaway', ask('left', 'Left in gear?', 'yesno'), ask('cause', 'Cause', 'choice', { options: ['Brake'] }));
const types = [crash, rollaway];
const summary = ({ field, owners, typeIds }) => [field.label, owners.map(({ name }) => name), typeIds];

test('two questions that share a key are picked apart, and one question of two types is picked once with the options of both', () => {
  const questions = pickableQuestions(types);
  assert.deepEqual(questions.map(summary), [
    ['Left in a safe state?', ['Crash'], [crash.id]],
    ['Cause', ['Crash', 'Rollaway'], undefined],
    ['Left in gear?', ['Rollaway'], [rollaway.id]],
  ]);
  assert.deepEqual(questions[1].field.options, ['Ice', 'Brake']);
  assert.deepEqual(pooledFields(types)[1].options, ['Ice', 'Brake']);
});

test('a key is ambiguous too where its other question is in a type on another workflow, or was removed', () => {
  assert.deepEqual(pickableQuestions([crash], { types })[0].typeIds, [crash.id]);
  const removed = removedFrom([rollaway], { ...rollaway, fields: [] });
  assert.deepEqual(pickableQuestions([crash], { removed }).map(summary), [
    ['Left in a safe state?', ['Crash'], [crash.id]],
    ['Cause', ['Crash'], undefined],
  ]);
});

test('every question of the starter types can be picked, "What happened?" among them', () => {
  const starters = STARTER_TYPES.map((type, index) => ({ ...type, id: uuid(index) }));
  const described = pickableQuestions(starters).filter(({ field }) => field.key === 'description');
  assert.deepEqual(
    described.map((question) => summary(question).slice(0, 2)),
    [
      ['What happened?', ['Injury', 'Theft', 'Unauthorized access', 'Workplace violence']],
      ['Describe the fault', ['Facility fault']],
    ]
  );
});

test('a picked question is written with its types, worded with them, and found again', () => {
  const scope = { ...scopeOfTypes(types), pickable: () => pickableQuestions(types) };
  const subjects = subjectsFor(scope.form, scope);
  const rule = writeTest(subjects[2], { comparison: 'lacks', values: [true] });
  assert.deepEqual(rule, { not: { ...is('left'), typeIds: [rollaway.id] } });
  assert.equal(describeCondition(rule, scope), 'Left in gear (in Rollaway) is not Yes');
  assert.deepEqual([findSubject(subjects, rule), findSubject(subjects, is('left'))], [2, -1]);
});

test('a stored rule that reads both questions by their key says so', () => {
  assert.equal(describeCondition(is('left'), scopeOfTypes(types)), 'Left in a safe state? / Left in gear is Yes');
});

test('a transition can require either of two questions that share a key, or both', () => {
  const [safe, , inGear] = pickableQuestions(types);
  const one = withRequired({ requiresFields: ['cause'] }, safe);
  assert.deepEqual(one, { requiresFields: ['cause', 'left'], requiresFieldsOf: { left: [crash.id] } });
  assert.deepEqual([isRequiredBy(one, safe), isRequiredBy(one, inGear), isRequiredBy(withRequired(one, inGear), inGear)], [true, false, true]);
  assert.deepEqual(withoutRequired(one, 'left'), { requiresFields: ['cause'], requiresFieldsOf: {} });
});

test('a stored transition that requires a shared key can be told which question it means', () => {
  const inGear = pickableQuestions(types)[2];
  const stored = { requiresFields: ['left'] };
  assert.equal(isRequiredBy(stored, inGear), false);
  assert.deepEqual(withRequired(stored, inGear), { requiresFields: ['left'], requiresFieldsOf: { left: inGear.typeIds } });
});

test('types are named only by a transition, and by their ids', () => {
  const problemsWith = (more) => Object.values(checkWorkflow({ statuses: ['Open', 'Closed'], transitions: [step('Open', 'Closed', more)] }, types));
  assert.deepEqual(problemsWith({ when: { ...is('left'), typeIds: [crash.id] } }), []);
  for (const typeIds of [[], ['Crash'], crash.id, null]) assert.match(problemsWith({ when: { ...is('left'), typeIds } })[0], /takes a list/);
  assert.match(problemsWith({ when: { ...is('$severity', 'low'), typeIds: [crash.id] } })[0], /same in every type/);
  const fields = [...crash.fields, ask('why', 'Why?', 'text', { showIf: { ...is('left'), typeIds: [crash.id] } })];
  assert.match(checkType({ fields })['fields.2.showIf'], /Only the rule of a transition/);
});
