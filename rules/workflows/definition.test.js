import assert from 'node:assert/strict';
import { test } from 'node:test';
import { step, typeWith } from '../cases/fixtures.js';
import { parse } from '../input.js';
import { ask, is } from '../starters/parts.js';
import { checkWorkflow, closedStatusesOf, warningsForWorkflow, workflowInput } from './definition.js';

const closing = (more) => ({ statuses: ['Open', 'Closed'], transitions: [step('Open', 'Closed', more)] });

test('a plain workflow is valid as it stands, and a saved one reads back the same', () => {
  const plain = closing({ requiresFields: ['notYetAsked'] });
  const saved = parse(workflowInput, plain);
  assert.deepEqual([checkWorkflow(plain), saved.transitions, parse(workflowInput, { ...saved, version: 1 })], [{}, plain.transitions, saved]);
});

test('the status named "Closed" closes a case in any letter case, unless others are marked', () => {
  assert.deepEqual(closedStatusesOf({ statuses: ['Open', 'CLOSED'] }), ['CLOSED']);
  assert.deepEqual(closedStatusesOf({ statuses: ['Closed', 'Done'], closedStatuses: ['Done'] }), ['Done']);
});

test('an unreachable status, a dead end and a transition for nobody are each named beside their place', () => {
  const transitions = [
    step('Open', 'Closed', { roles: [] }),
    step('Open', 'Ping'),
    step('Ping', 'Pong'),
    step('Pong', 'Ping'),
    step('Lost', 'Closed'),
  ];
  assert.deepEqual(checkWorkflow({ statuses: ['Open', 'Ping', 'Pong', 'Lost', 'Closed'], transitions }), {
    'statuses.1': 'A case in "Ping" could never close. Add a transition out of it.',
    'statuses.2': 'A case in "Pong" could never close. Add a transition out of it.',
    'statuses.3': 'No case can reach "Lost". Add a transition to it, or remove it.',
    'transitions.0.roles': 'No role may move a case from "Open" to "Closed". Choose at least one.',
  });
});

test('a workflow needs a status, and one that closes', () => {
  assert.deepEqual(Object.keys(checkWorkflow({ statuses: [] })), ['statuses']);
  assert.deepEqual(Object.keys(checkWorkflow({ statuses: ['New', 'Done'], transitions: [step('New', 'Done')] })), ['closedStatuses']);
});

test('a status that is repeated, unknown or misspelt is refused with the cause', () => {
  const problems = checkWorkflow({
    statuses: ['Open', 'Closed', 'open '],
    transitions: [step('Open', 'closed')],
    closedStatuses: ['Done'],
    dueHours: { New: 1 },
  });
  assert.match(problems['statuses.2'], /two statuses/);
  assert.match(problems['transitions.0.to'], /Write it as "Closed"/);
  assert.match(problems.closedStatuses, /"Done" is not/);
  assert.match(problems['dueHours.New'], /"New" is not/);
});

test('a workflow has at most 50 statuses', () => {
  const line = (count) => {
    const statuses = [...Array.from({ length: count - 1 }, (_, n) => `S${n}`), 'Closed'];
    return checkWorkflow({ statuses, transitions: statuses.slice(1).map((to, n) => step(statuses[n], to)) });
  };
  assert.deepEqual([line(50), line(51)], [{}, { statuses: 'A workflow can have at most 50 statuses.' }]);
});

test('a guard is refused when it is impossible for every type that uses the workflow', () => {
  const problemWith = (when, types) => checkWorkflow(closing({ when }), types)['transitions.0.when'];
  assert.match(problemWith(is('$riskLevel', 'severe'), []), /no option "severe"/);
  assert.match(problemWith(is('$colour', 'red'), []), /not a question/);
  assert.match(problemWith(is('injury', 'yes'), [typeWith()]), /true or false/);
  assert.equal(problemWith(is('injury', 'yes'), [typeWith(), typeWith({ fields: [ask('injury', 'Injury', 'text')] })]), undefined);
});

test('a key that no type asks yet is a warning, and does not block a save', () => {
  const workflow = closing({ when: is('gone'), requiresFields: ['injury', 'absent'] });
  assert.deepEqual(checkWorkflow(workflow, [typeWith()]), {});
  assert.deepEqual(Object.keys(warningsForWorkflow(workflow, [typeWith()])), ['transitions.0.requiresFields', 'transitions.0.when']);
  assert.deepEqual(warningsForWorkflow(workflow, []), {});
});

test('a workflow has at most 5,000 required fields and parts of guards in all', () => {
  const transitions = Array(5).fill(step('Open', 'Closed', { requiresFields: Array.from({ length: 1000 }, (_, n) => `q${n}`) }));
  assert.deepEqual(checkWorkflow({ ...closing(), transitions }), {});
  assert.match(checkWorkflow({ ...closing(), transitions: [...transitions, step('Closed', 'Open', { when: is('a') })] }).transitions, /at most 5000/);
});
