import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from '../input.js';
import { is, need } from '../starters/parts.js';
import { correctionInput, decideCorrection } from './correct.js';
import { colleague, director, filed, INJURED, investigator, refusalOf, reporter, decided, uuid } from './fixtures.js';
import { decideTransition } from './transition.js';

const correct = (caseContext, actor, changes, more) =>
  decided(
    caseContext,
    decideCorrection,
    actor,
    parse(correctionInput, { id: uuid(70), baseVersion: caseContext.incident.version, changes, reason: 'Checked the log', ...more })
  );
const refused = (...correction) => refusalOf(() => correct(...correction));

test('a correction records just what changed, with its reason', () => {
  const [{ action, before, after, reason }] = correct(filed(), reporter, { location: 'Gate 4', title: 'Fall on the stairs' }).steps;
  assert.deepEqual([action, reason, before], ['correct', 'Checked the log', { location: 'Gate 3', revisions: {}, version: 1 }]);
  assert.deepEqual(after, {
    location: 'Gate 4',
    revisions: { location: { corrected: true, original: 'Gate 3', version: 2, writeId: uuid(70) } },
    version: 2,
  });
});

test('the value first reported survives any number of corrections', () => {
  const { incident } = correct(correct(filed(), reporter, { location: 'Gate 4' }), director, { location: 'Gate 5' });
  assert.deepEqual([incident.location, incident.revisions.location.original], ['Gate 5', 'Gate 3']);
});

test('a correction needs a reason, must change something, and can change only the report', () => {
  const problems = (...request) => Object.keys(refused(filed(), director, ...request).fields);
  assert.deepEqual(problems({ title: 'New' }, { reason: ' ' }), ['reason']);
  assert.deepEqual(problems({ location: ' Gate 3 ' }), ['changes']);
  assert.deepEqual(problems({ status: 'Closed', reporterId: director.id, title: '' }), ['title', 'status', 'reporterId']);
  assert.deepEqual(problems({ occurredAt: '2027-01-07T00:00:00Z' }), ['occurredAt']);
});

test("the form's rules apply again: new follow-ups are demanded, hidden answers cleared, and null clears an optional one", () => {
  assert.deepEqual(Object.keys(refused(filed(), reporter, { answers: { injury: true } }).fields), ['answers.treated']);
  const caseContext = filed({ content: { answers: { ...INJURED, loss: 5, cause: 'Ice' } } });
  assert.deepEqual(Object.keys(refused(caseContext, reporter, { answers: { hospital: null } }).fields), ['answers.hospital']);
  const { incident } = correct(caseContext, reporter, { answers: { injury: false, loss: null } });
  assert.deepEqual([incident.answers, incident.revisions['answers.hospital'].original], [{ injury: false, cause: 'Ice' }, 'St Mary']);
});

test('a corrected site changes what the form asks, and a corrected severity does not', () => {
  const fields = [need('dock', 'Dock', 'text', { showIf: { any: [is('$siteId', uuid(31)), is('$severity', 'high')] } })];
  const caseContext = filed({ type: { fields }, content: { answers: {} } });
  assert.deepEqual(Object.keys(refused(caseContext, director, { siteId: uuid(31) }).fields), ['answers.dock']);
  assert.equal(correct(caseContext, director, { severity: 'high' }).incident.reportedSeverity, 'medium');
});

test('two corrections from one version conflict only if they touch the same field', () => {
  const first = correct(filed(), director, { location: 'Gate 4', answers: { cause: 'Ice' } });
  assert.equal(correct(first, reporter, { title: 'Slip', answers: { loss: 5 } }, { baseVersion: 1 }).incident.version, 3);
  for (const changes of [{ location: 'Gate 5' }, { answers: { cause: 'Oil' } }]) {
    const { status, current } = refused(first, reporter, changes, { baseVersion: 1 });
    assert.deepEqual([status, current], [409, first.incident]);
  }
});

test("a correction conflicts if it would hide an answer that changed after the member's copy", () => {
  const first = correct(filed({ content: { answers: INJURED } }), director, { answers: { hospital: 'General' } });
  assert.equal(refused(first, reporter, { answers: { injury: false } }, { baseVersion: 1 }).status, 409);
});

test("a member's own queued corrections do not conflict with each other", () => {
  const first = correct(filed(), reporter, { location: 'Gate 4' });
  assert.equal(correct(first, reporter, { location: 'Gate 5' }, { id: uuid(71), baseVersion: 1, follows: [uuid(70)] }).incident.location, 'Gate 5');
});

test('a correction based on a version that the case never had is a conflict', () => {
  assert.equal(refused(filed(), reporter, { title: 'Slip' }, { baseVersion: 9 }).status, 409);
});

test('an officer can raise a severity, but not lower one, correct a closed case or touch a case that is not theirs', () => {
  assert.deepEqual(correct(filed(), reporter, { severity: 'critical' }).alerts, [{ cause: 'critical', roles: ['director'] }]);
  const closed = decided(filed(), decideTransition, director, { from: 'Open', to: 'Closed' });
  assert.equal(refused(filed(), reporter, { severity: 'low' }).status, 403);
  assert.equal(refused(closed, reporter, { title: 'Slip' }).status, 403);
  assert.equal(refused(filed(), colleague, { title: 'Slip' }).status, 404);
  assert.equal(correct(closed, investigator, { severity: 'low' }).incident.severity, 'low');
});

test('an automation fires when its rule becomes true, and not again while it stays true', () => {
  const caseContext = filed({ type: { automations: [{ name: 'Hospital', when: is('treated'), severityAtLeast: 'high' }] } });
  const raised = correct(caseContext, reporter, { answers: INJURED });
  assert.deepEqual([raised.incident.severity, raised.steps[1].reason], ['high', 'Hospital']);
  const lowered = correct(raised, investigator, { severity: 'low', answers: { hospital: 'General' } });
  assert.deepEqual([lowered.incident.severity, lowered.steps.length], ['low', 1]);
});
