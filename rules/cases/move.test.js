import assert from 'node:assert/strict';
import { test } from 'node:test';
import { director, filed, investigator, refusalOf, step, decided, workflowWith } from './fixtures.js';
import { decideMove } from './move.js';
import { decideTransition } from './transition.js';

const renamed = { ...workflowWith({ statuses: ['New', 'Closed'], transitions: [step('New', 'Closed')], dueHours: { New: 4 } }), version: 2 };
const move = (caseContext, actor, statusMap, workflow = renamed) => ({
  ...decided(caseContext, decideMove, actor, { workflow, statusMap }),
  workflow,
});
const close = (caseContext) => decided(caseContext, decideTransition, director, { from: caseContext.incident.status, to: 'Closed' });

test('a case in a renamed status still closes, on its own version or once moved to the new one', () => {
  const moved = move(filed(), director, { Open: 'New' });
  assert.deepEqual(
    [moved.steps[0].action, moved.steps[0].before.status, moved.incident.status, moved.incident.workflowVersion],
    ['move', 'Open', 'New', 2]
  );
  for (const caseContext of [filed(), moved]) assert.equal(close(caseContext).incident.status, 'Closed');
});

test('a status that kept its name needs no mapping, and one that did not is asked for', () => {
  assert.equal(move(filed(), director, {}, { ...workflowWith(), version: 2 }).incident.status, 'Open');
  assert.deepEqual(Object.keys(refusalOf(() => move(filed(), director, {})).fields), ['statusMap.Open']);
});

test('a move counts the hours that a case has already waited', () => {
  assert.equal(move(filed({ workflow: { dueHours: { Open: 24 } } }), director, { Open: 'New' }).incident.dueAt, '2027-01-06T13:00:00.000Z');
});

test("a move cannot close a case behind the workflow's back", () => {
  assert.match(refusalOf(() => move(filed(), director, { Open: 'Closed' })).message, /Choose an open status/);
});

test('only a director moves a case, only while it is open, and only forward', () => {
  const attempts = [
    () => move(filed(), investigator, { Open: 'New' }),
    () => move(close(filed()), director, { Closed: 'New' }),
    () => move(filed(), director, {}, workflowWith()),
  ];
  assert.deepEqual(
    attempts.map((attempt) => refusalOf(attempt).status),
    [403, 409, 409]
  );
});
