import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canAddTo, canRead, permissionsFor } from './access.js';
import { decideAssignment } from './assign.js';
import { colleague, director, filed, investigator, leaver, outsider, refusalOf, reporter, decided } from './fixtures.js';

const assign = (file, actor, assigneeId) => decided(file, decideAssignment, actor, { assigneeId });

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

test('an assignee reads the case; a past one can still add to it but no longer reads it', () => {
  const access = ({ incident }) => [canRead(incident, colleague), canAddTo(incident, colleague)];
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
