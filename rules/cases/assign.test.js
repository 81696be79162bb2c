import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canRead, permissionsFor, wasAssigned } from '../access/cases.js';
import { decideAssignment } from './assign.js';
import { colleague, director, filed, investigator, leaver, outsider, refusalOf, reporter, decided, step } from './fixtures.js';
import { decideTransition } from './transition.js';

const assign = (caseContext, actor, assigneeId, from) => decided(caseContext, decideAssignment, actor, { assigneeId, from });

test('officers read only their own cases, and nobody reads those of another organization', () => {
  const readers = [reporter, colleague, investigator, director, outsider].filter((member) => canRead(filed().incident, member));
  assert.deepEqual(readers, [reporter, investigator, director]);
});

test('each role has its own powers over a case', () => {
  const powers = (member) => Object.entries(permissionsFor(filed(), member)).flatMap(([power, granted]) => (granted ? [power] : []));
  const investigating = ['assign', 'correct', 'lowerSeverity', 'assessRisk'];
  assert.deepEqual([outsider, colleague, reporter, investigator, director].map(powers), [
    [],
    [],
    ['correct'],
    investigating,
    [...investigating, 'seal'],
  ]);
});

test('an assignee reads the case; a past one no longer does', () => {
  const access = ({ incident }) => [canRead(incident, colleague), wasAssigned(incident, colleague)];
  const given = assign(filed(), director, colleague.id);
  assert.deepEqual([filed(), given, assign(given, director, null)].map(access).flat(), [false, false, true, true, false, true]);
});

test('only investigators and directors assign, and only to an active member', () => {
  assert.equal(refusalOf(() => assign(filed(), reporter, reporter.id)).status, 403);
  assert.deepEqual(Object.keys(refusalOf(() => assign(filed(), director, leaver.id)).fields), ['assigneeId']);
});

test('assigning the present assignee again is still a step', () => {
  const { steps, incident } = assign(assign(filed(), director, colleague.id), director, colleague.id);
  assert.deepEqual([steps[0].after, incident.pastAssigneeIds], [{ assigneeId: colleague.id, version: 3 }, [colleague.id]]);
});

test('whoever takes a case second is told, unless both chose the same member', () => {
  const taken = assign(filed(), investigator, investigator.id, null);
  const { status, current } = refusalOf(() => assign(taken, director, director.id, null));
  assert.deepEqual([status, current.assigneeId], [409, investigator.id]);
  assert.equal(assign(taken, director, investigator.id, null).incident.assigneeId, investigator.id);
  assert.equal(assign(taken, director, director.id, investigator.id).incident.assigneeId, director.id);
});

test('a closed case cannot be assigned, unless it needs an assignee to be reopened', () => {
  const closed = (workflow) => decided(filed({ workflow }), decideTransition, director, { from: 'Open', to: 'Closed' });
  assert.equal(refusalOf(() => assign(closed(), director, colleague.id)).status, 409);
  const transitions = [step('Open', 'Closed'), step('Closed', 'Working', { requires: ['assignee'] }), step('Working', 'Closed')];
  const given = assign(closed({ transitions }), director, colleague.id);
  assert.equal(refusalOf(() => assign(given, director, director.id)).status, 409);
});
