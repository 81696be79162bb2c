import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decideAssignment } from '../cases/assign.js';
import { decideCorrection } from '../cases/correct.js';
import { ANA, BO, CASUALTIES, CY, decided, director, filed, INJURED, investigator, LATER, reporter, uuid, workflowWith } from '../cases/fixtures.js';
import { decideMove } from '../cases/move.js';
import { decideTransition } from '../cases/transition.js';
import { check } from '../input.js';
import { describeEvent, iconOf } from './describe.js';
import { periodInput, timesOfPeriod } from './requests.js';

const CONTEXT = {
  zone: 'Asia/Tokyo',
  members: [
    { ...reporter, displayName: 'Olu' },
    { ...investigator, displayName: 'Ivo' },
  ],
  sites: [
    { id: uuid(30), name: 'Harbour', timeZone: 'Asia/Tokyo' },
    { id: uuid(31), name: 'Depot', timeZone: 'Europe/Berlin' },
  ],
  workflows: [{ id: uuid(20), name: 'Standard' }],
};

const wordsOf = (event, context) => describeEvent({ actorId: investigator.id, at: LATER, before: null, ...event }, { ...CONTEXT, ...context });
const lastStep = ({ steps, type, incident }) => wordsOf({ entity: 'incident', ...steps.at(-1) }, { type, subject: incident });
const linesOf = ({ sentence, details }) => [sentence, ...details];

const corrected = (changes, content) =>
  linesOf(lastStep(decided(filed({ content }), decideCorrection, investigator, { baseVersion: 1, changes, reason: 'checked the log' })));

test('a correction reads as one sentence with its reason, in labels and names', () => {
  assert.deepEqual(corrected({ location: 'Gate 4' }), ['Location corrected from Gate 3 to Gate 4: checked the log']);
  assert.deepEqual(corrected({ siteId: uuid(31) }), ['Site corrected from Harbour to Depot: checked the log']);
  assert.deepEqual(corrected({ answers: { loss: 0 } }), ['"Loss" given as 0: checked the log']);
});

test('a correction that hides other answers lists each, in the order of the form', () => {
  assert.deepEqual(corrected({ answers: { injury: false } }, { answers: INJURED }), [
    '3 entries corrected: checked the log',
    '"Injury?" corrected from Yes to No',
    '"Treated?" cleared (it was Yes)',
    '"Hospital" cleared (it was St Mary)',
  ]);
});

test('a correction of a list tells only the row and value that changed, also from an event of 1.0.0', () => {
  const caseContext = filed({ type: { fields: CASUALTIES }, content: { answers: { injured: [ANA, BO] } } });
  const told = (injured) => {
    const { steps, type } = decided(caseContext, decideCorrection, investigator, {
      baseVersion: 1,
      changes: { answers: { injured } },
      reason: 'asked',
    });
    const released = { ...steps[0], before: { answers: caseContext.incident.answers }, after: { answers: { injured } } };
    assert.deepEqual(lastStep({ steps: [released], type }), lastStep({ steps, type }));
    return linesOf(lastStep({ steps, type }));
  };
  assert.deepEqual(told([ANA, { ...BO, care: 'Stitches' }]), ['"Injured person 2: Care" corrected from None to Stitches: asked']);
  assert.deepEqual(told([BO]), ['"Injured person 1" removed: asked', 'Name: Ana\nCare: None']);
  assert.deepEqual(told([ANA, BO, CY]), ['"Injured person 3" added: asked', 'Name: Cy']);
  const persons = (role) => ({
    persons: [
      { name: 'Ana', role: 'victim' },
      { name: 'Bo', role },
    ],
  });
  assert.deepEqual(corrected(persons('witness'), persons('suspect')), ['Person 2: Role corrected from Suspect to Witness: checked the log']);
});

test('a time that is corrected with its site is told on the clocks of each site', () => {
  assert.equal(
    corrected({ siteId: uuid(31), occurredAt: '2027-01-06T05:00:00Z' }, { occurredAt: '2027-01-05T21:00:00Z' })[2],
    'Occurred at corrected from 6 Jan 2027, 06:00 JST to 6 Jan 2027, 06:00 CET'
  );
});

test('a long value stands beneath the sentence, whole', () => {
  const cause = 'The handrail had come loose. '.repeat(5).trim();
  assert.deepEqual(corrected({ answers: { cause } }), ['"Root cause" corrected: checked the log', 'Before: Not answered', `After: ${cause}`]);
});

test('closing and reopening each have their sentence, with the note and the answers given on the way', () => {
  const closed = decided(filed(), decideTransition, investigator, { from: 'Open', to: 'Closed', answers: { cause: 'Ice' }, note: 'Gritted' });
  assert.deepEqual(linesOf(lastStep(closed)), ['Moved from Open to Closed: Gritted', '"Root cause" given as Ice']);
  assert.equal(lastStep(decided(closed, decideTransition, investigator, { from: 'Closed', to: 'Open' })).sentence, 'Reopened, from Closed to Open');
});

test('assignments name the members', () => {
  let caseContext = filed();
  const assign = (assigneeId) => lastStep((caseContext = decided(caseContext, decideAssignment, investigator, { assigneeId }))).sentence;
  assert.deepEqual([reporter.id, investigator.id, null].map(assign), ['Assigned to Olu', 'Reassigned from Olu to Ivo', 'Unassigned from Ivo']);
});

test('a move to a newer workflow names it, and the new status', () => {
  const workflow = { ...workflowWith({ statuses: ['New', 'Closed'], transitions: [] }), version: 2 };
  assert.deepEqual(linesOf(lastStep(decided(filed(), decideMove, director, { workflow, statusMap: { Open: 'New' } }))), [
    'Moved to version 2 of the workflow "Standard"',
    'Its status Open became New',
  ]);
});

test('an automation acts under its own name', () => {
  const automations = [{ name: 'Escalate', severityAtLeast: 'high', assignTo: investigator.id, alertRoles: ['director'] }];
  const words = lastStep(filed({ type: { automations }, content: { severity: 'low' } }));
  assert.equal(words.who, 'Automation "Escalate"');
  assert.deepEqual(linesOf(words), ['Severity raised from Low to High', 'Assigned to Ivo', 'Directors alerted', 'Set off by Ivo']);
});

test('both clocks are told when they differ, and not when they agree', () => {
  const clocksOf = (device) => wordsOf({ entity: 'note', action: 'create', after: { text: 'Hello' }, device }).clocks;
  assert.deepEqual(clocksOf({ madeAt: '2027-01-06T14:59:30.000Z', clock: '2027-01-06T15:00:20.000Z' }), []);
  assert.deepEqual(clocksOf({ madeAt: '2027-01-06T01:00:00.000Z', clock: '2027-01-06T03:00:00.000Z' }), [
    'Made on the device on 6 Jan 2027, 10:00 JST',
    "The device's clock read 6 Jan 2027, 12:00 JST, 2 h fast",
  ]);
});

test('a browser is named by what it is, and not by its whole user agent', () => {
  const system = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36 Edg/140.0.0.0';
  assert.equal(wordsOf({ entity: 'key', action: 'use', device: { model: 'Browser', system } }).device, 'Browser, Edge on Windows');
});

test('an entity with no words of its own still reads as a sentence, with names for ids and times in the zone', () => {
  const change = { before: { heldBy: reporter.id }, after: { heldBy: investigator.id, dueAt: '2027-01-06T01:00:00.000Z', lockerId: uuid(77) } };
  assert.deepEqual(linesOf(wordsOf({ entity: 'master_key', action: 'release', reason: 'end of shift', ...change })), [
    'Master key released: end of shift',
    'Held by changed from Olu to Ivo',
    'Due at: 6 Jan 2027, 10:00 JST',
  ]);
});

test('any unknown event gives words and an icon, whatever it holds', () => {
  const name = fc.constantFrom('constructor', 'toString', '__proto__', 'locker');
  fc.assert(
    fc.property(fc.record({ entity: name, action: name, before: fc.jsonValue(), after: fc.jsonValue() }), (event) => {
      for (const line of linesOf(wordsOf(event))) assert.doesNotMatch(line, /\[object|undefined|native code/);
      assert.equal(iconOf(event), 'history');
    }),
    { seed: 20270106 }
  );
});

test("a period covers whole days of the reader's zone, and cannot end before it starts", () => {
  assert.deepEqual(timesOfPeriod({ from: '2026-10-25', to: '2026-10-25' }, 'Europe/Berlin'), {
    from: '2026-10-24T22:00:00.000Z',
    to: '2026-10-25T22:59:59.999Z',
  });
  assert.deepEqual(check(periodInput, { from: '2027-02-01', to: '2027-01-01' }).fields, { to: 'The end is before the start.' });
});
