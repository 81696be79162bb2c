import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changesBetween, clashingPaths, contentOf, correctedCase, correctionFor, withChanges } from './changes.js';
import { decideCorrection } from './correct.js';
import { filed, INJURED, decided, investigator } from './fixtures.js';
import { changedPaths } from './revisions.js';
import { threadsOf } from './threads.js';

const caseContext = filed({ content: { answers: { ...INJURED, cause: 'Wet floor' } } });
const { type, incident } = caseContext;
const edited = (changes) => withChanges(incident, changes);

test('content that was only retyped, or answered where the form hides it, is no change', () => {
  assert.deepEqual(changesBetween(type, incident, edited({ location: ' Gate 3 ', answers: { hospital: 'St Mary ' } })), {});
  const uninjured = filed().incident;
  assert.deepEqual(changesBetween(type, uninjured, withChanges(uninjured, { answers: { hospital: 'St Mary' } })), {});
});

test('a correction holds only what differs, with null for an answer that was cleared or hidden', () => {
  const changes = changesBetween(type, incident, edited({ location: 'Gate 4', answers: { treated: false, cause: '', loss: 0 } }));
  assert.deepEqual(changes, { location: 'Gate 4', answers: { treated: false, hospital: null, cause: null, loss: 0 } });
  const corrected = decided(caseContext, decideCorrection, investigator, { baseVersion: 1, changes, reason: 'Checked the log' });
  assert.deepEqual(contentOf(corrected.incident), { ...contentOf(incident), location: 'Gate 4', answers: { injury: true, treated: false, loss: 0 } });
});

test('an edit clashes only where someone else gave the same entry a different value', () => {
  const mine = edited({ title: 'Fall', location: 'Gate 4', answers: { cause: 'Ice' } });
  const present = edited({ title: 'Fall', location: 'Gate 5', severity: 'high' });
  const after = correctedCase(type, present, correctionFor(type, { base: incident, content: mine }, present));
  assert.deepEqual(clashingPaths(changedPaths(present, after), incident, present), ['location']);
});

test('a minute that is changed and changed back is no change, on the phone or on the server', () => {
  const exact = filed({ content: { occurredAt: '2027-01-06T08:50:37.250Z' } });
  const changes = { occurredAt: '2027-01-06T08:50:00.000Z' };
  assert.deepEqual(changesBetween(type, exact.incident, changes), {});
  assert.throws(() => decided(exact, decideCorrection, investigator, { baseVersion: 1, changes, reason: 'Retyped' }), /Nothing is different/);
  assert.deepEqual(Object.keys(changesBetween(type, exact.incident, { occurredAt: '2027-01-06T08:51:00.000Z' })), ['occurredAt']);
});

test('an amendment, even of an amendment, is shown with the note it began from', () => {
  const notes = [{ id: 'a' }, { id: 'b' }, { id: 'c', amendsId: 'a' }, { id: 'd', amendsId: 'c' }, { id: 'e', amendsId: 'not loaded' }];
  assert.deepEqual(
    threadsOf(notes).map(({ id, amendments }) => [id, ...amendments.map((note) => note.id)]),
    [['e'], ['b'], ['a', 'c', 'd']]
  );
});
