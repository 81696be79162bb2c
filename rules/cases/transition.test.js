import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ask, is } from '../starters/parts.js';
import { actionsFor, stepsFor } from '../workflows/actions.js';
import { decideAssignment } from './assign.js';
import { isOverdue } from './due.js';
import { colleague, director, filed, INJURED, investigator, LATER, NOW, refusalOf, reporter, step, decided, uuid } from './fixtures.js';
import { decideTransition } from './transition.js';

const go = (caseContext, actor, to, more, now) =>
  decided(caseContext, decideTransition, actor, { id: uuid(60), from: caseContext.incident.status, to, ...more }, now);
const refused = (...move) => refusalOf(() => go(...move));
const offered = (caseContext, actor) => actionsFor(caseContext, actor).map((action) => action.to);
const blockedActionsFor = (caseContext, actor) => stepsFor(caseContext, actor).blockedActions;
const closing = (rules, setup) => filed({ workflow: { transitions: [step('Open', 'Closed', rules)] }, ...setup });

test('a transition limited to other roles is neither offered nor accepted', () => {
  assert.deepEqual([offered(filed(), reporter), offered(filed(), investigator)], [[], ['Working', 'Closed']]);
  assert.equal(refused(filed(), reporter, 'Closed').status, 403);
});

test('a transition that the workflow does not list is refused', () => {
  for (const to of ['Open', 'Nowhere'])
    assert.match(refused(go(filed(), director, 'Working'), director, to).message, /cannot move a case from Working/);
});

test('a transition is one step with its note as the reason, and statuses match in any letter case', () => {
  assert.deepEqual(go(filed(), investigator, 'closed', { from: 'OPEN', note: ' Done ' }).steps, [
    {
      action: 'transition',
      before: { status: 'Open', closedAt: null, version: 1 },
      after: { status: 'Closed', closedAt: LATER, version: 2 },
      reason: 'Done',
    },
  ]);
});

test('the second of two transitions gets a 409 with the new state', () => {
  const won = go(filed(), investigator, 'Working');
  const { status, current } = refused(won, director, 'Closed', { from: 'Open' });
  assert.deepEqual([status, current], [409, won.incident]);
});

test('a member who may not read a case learns nothing of it from a stale transition', () => {
  const { status, current } = refused(filed(), colleague, 'Closed', { from: 'Working' });
  assert.deepEqual([status, current], [404, undefined]);
});

test('reopening a case clears closedAt, and the step keeps it', () => {
  const { incident, steps } = go(go(filed(), investigator, 'Closed'), investigator, 'Open');
  assert.deepEqual([incident.closedAt, steps[0].before.closedAt], [null, LATER]);
});

test('any status can be a closing one, and the first closing time stands between two of them', () => {
  const workflow = {
    statuses: ['New', 'Done', 'Filed'],
    closedStatuses: ['Done', 'Filed'],
    transitions: [step('New', 'Done'), step('Done', 'Filed')],
  };
  assert.equal(go(go(filed({ workflow }), director, 'Done', {}, NOW), director, 'Filed').incident.closedAt, NOW);
});

test('a case is overdue once it has rested in a status past its hours, and never when closed', () => {
  const open = filed({ workflow: { dueHours: { Open: 6, Working: 0.5, Closed: 1 } } });
  assert.deepEqual([isOverdue(open.incident, LATER), isOverdue(open.incident, '2027-01-06T15:00:01Z')], [false, true]);
  assert.equal(go(open, director, 'Working').incident.dueAt, '2027-01-06T15:30:00.000Z');
  assert.equal(isOverdue(go(open, director, 'Closed').incident, '2030-01-01T00:00:00Z'), false);
});

test('requiresFields takes no and 0 as filled, and skips what is hidden or not in the form', () => {
  const caseContext = closing({ requiresFields: ['injury', 'loss', 'hospital', 'elsewhere'] }, { content: { answers: { injury: false, loss: 0 } } });
  assert.deepEqual(actionsFor(caseContext, director), [
    { to: 'Closed', label: 'Closed', needs: { fields: [], note: false, assignee: false, risk: false } },
  ]);
  assert.equal(go(caseContext, director, 'Closed').incident.status, 'Closed');
});

test('an action says all that it still needs, and takes the answers and the note in the same step', () => {
  const caseContext = closing({ label: 'Close', requiresFields: ['cause'], requires: ['note', 'assignee', 'risk'] });
  assert.deepEqual(actionsFor(caseContext, director), [
    { to: 'Closed', label: 'Close', needs: { fields: ['cause'], note: true, assignee: true, risk: true } },
  ]);
  assert.deepEqual(Object.keys(refused(caseContext, director, 'Closed', { note: ' ' }).fields), ['answers.cause', 'note', 'assignee', 'risk']);

  const ready = { ...decided(caseContext, decideAssignment, director, { assigneeId: investigator.id }), riskLevel: 'low' };
  const { incident, steps } = go(ready, director, 'Closed', { answers: { cause: 'Wet floor' }, note: 'Done' });
  assert.deepEqual([steps.length, incident.answers.cause, incident.revisions['answers.cause'].corrected], [1, 'Wet floor', false]);
});

test('a required key inside a repeat is needed in every row, and filling it is no correction', () => {
  const fields = [ask('items', 'Item', 'repeat', { fields: [ask('name', 'Name', 'text'), ask('value', 'Value', 'number')] })];
  const caseContext = closing({ requiresFields: ['value'] }, { type: { fields }, content: { answers: { items: [{ value: 1 }, { name: 'Key' }] } } });
  assert.deepEqual(actionsFor(caseContext, director)[0].needs.fields, ['items']);
  assert.deepEqual(Object.keys(refused(caseContext, director, 'Closed').fields), ['answers.items.1.value']);
  assert.equal(go(caseContext, director, 'Closed', { answers: { items: [{ value: 1 }, { name: 'Key', value: 5 }] } }).steps.length, 1);
});

test("answers given with a transition obey the form's rules", () => {
  assert.deepEqual(Object.keys(refused(filed(), director, 'Closed', { answers: { injury: true, odd: 1 } }).fields), [
    'answers.treated',
    'answers.odd',
  ]);
});

test('changing an earlier answer with a transition is recorded as a correction, and sets off automations', () => {
  const caseContext = filed({ type: { automations: [{ name: 'Hurt', when: is('injury'), severityAtLeast: 'high' }] } });
  const { incident, steps } = go(caseContext, director, 'Working', { answers: INJURED, note: 'Spoke to her' });
  assert.deepEqual(
    steps.map(({ action, reason }) => `${action}: ${reason}`),
    ['correct: Spoke to her', 'transition: Spoke to her', 'automation: Hurt']
  );
  assert.deepEqual(incident.revisions['answers.injury'], { corrected: true, original: false, version: 2, writeId: uuid(60) });
});

test("an officer who may reopen a case still cannot change a closed case's answers", () => {
  const closed = go(
    filed({ workflow: { transitions: [step('Open', 'Closed'), step('Closed', 'Open', { roles: ['officer'] })] } }),
    director,
    'Closed'
  );
  assert.equal(refused(closed, reporter, 'Open', { answers: INJURED }).status, 403);
  assert.equal(go(closed, reporter, 'Open', { answers: { cause: 'Ice' } }).incident.status, 'Open');
});

test('a guard sees the present severity and the risk level', () => {
  const when = { all: [is('$severity', 'high'), { fieldKey: '$riskLevel', lt: 'high' }] };
  const caseContext = closing({ when }, { type: { automations: [{ name: 'Raise', severityAtLeast: 'high' }] } });
  assert.deepEqual(
    [null, 'moderate', 'extreme'].map((riskLevel) => offered({ ...caseContext, riskLevel }, director)),
    [[], ['Closed'], []]
  );
  assert.equal(refused(caseContext, director, 'Closed').status, 403);
});

test('an answer given in the same step cannot slip past a guard', () => {
  const caseContext = closing({ when: { not: { fieldKey: 'loss', gt: 1000 } } });
  assert.equal(refused(caseContext, director, 'Closed', { answers: { loss: 5000 } }).status, 403);
  assert.equal(go(caseContext, director, 'Closed', { answers: { loss: 50 } }).incident.status, 'Closed');
  const costly = { ...caseContext, incident: { ...caseContext.incident, answers: { injury: false, loss: 5000 } } };
  assert.equal(refused(costly, director, 'Closed', { answers: { loss: 50 } }).status, 403);
});

test('second-person approval shuts out the reporter, and an assignee who has since handed the case on', () => {
  const own = closing({ notBy: ['reporter'] }, { by: director });
  assert.deepEqual([offered(own, director), offered(own, investigator)], [[], ['Closed']]);
  assert.match(refused(own, director, 'Closed').message, /second person/);

  const assign = (caseContext, assigneeId) => decided(caseContext, decideAssignment, investigator, { assigneeId });
  const handedOn = assign(assign(closing({ notBy: ['assignee'] }), investigator.id), null);
  assert.deepEqual([offered(handedOn, investigator), offered(handedOn, director)], [[], ['Closed']]);
  assert.equal(refused(handedOn, investigator, 'Closed').status, 403);
});

const twoWays = (first, second) => filed({ workflow: { transitions: [step('Open', 'Closed', first), step('Open', 'Closed', second)] } });

test('two transitions to one status are two buttons, and the one that was pressed is the one taken', () => {
  const caseContext = twoWays({ label: 'Quick close' }, { label: 'False alarm', requires: ['note'] });
  assert.deepEqual(
    actionsFor(caseContext, director).map(({ label, needs }) => [label, needs.note]),
    [
      ['Quick close', false],
      ['False alarm', true],
    ]
  );
  assert.deepEqual(Object.keys(refused(caseContext, director, 'Closed', { label: 'False alarm' }).fields), ['note']);
  assert.equal(go(caseContext, director, 'Closed', { label: 'False alarm', note: 'A cat' }).incident.status, 'Closed');
});

test("a button that is not this member's, or not there, is refused although another leads to the same status", () => {
  const caseContext = twoWays({ label: 'Close' }, { label: 'Write off', roles: ['director'] });
  assert.equal(
    refused(caseContext, investigator, 'Closed', { label: 'Write off' }).message,
    'As investigator, you cannot move a case from Open to Closed by "Write off".'
  );
  assert.equal(refused(caseContext, director, 'Closed', { label: 'Dismiss' }).status, 403);
});

test('the record says which button was pressed wherever two lead to one status, each time', () => {
  const transitions = [
    step('Open', 'Open', { label: 'Remind' }),
    step('Open', 'Open', { label: 'Chase' }),
    step('Open', 'Closed', { label: 'Close' }),
  ];
  const chased = go(go(filed({ workflow: { transitions } }), director, 'Open', { label: 'Chase' }), director, 'Open', { label: 'Chase' });
  assert.equal(chased.steps[0].after.transitionLabel, 'Chase');
  assert.equal(go(chased, director, 'Closed', { label: 'Close' }).incident.transitionLabel, null);
});

test('a request that names no button may take either transition', () => {
  const caseContext = twoWays({ label: 'Close', requires: ['risk'] }, { label: 'Dismiss', requires: ['note'] });
  assert.deepEqual(Object.keys(refused(caseContext, director, 'Closed').fields), ['note']);
  assert.equal(go({ ...caseContext, riskLevel: 'low' }, director, 'Closed').incident.status, 'Closed');
});

test('two transitions under the same words are one button, which asks for the least', () => {
  const caseContext = twoWays({ label: 'Close', requires: ['risk'] }, { label: 'Close', requires: ['note'] });
  assert.deepEqual(actionsFor(caseContext, director), [
    { to: 'Closed', label: 'Close', needs: { fields: [], note: true, assignee: false, risk: false } },
  ]);
  assert.deepEqual(blockedActionsFor(caseContext, director), []);
});

test('each step that is not offered says why', () => {
  const transitions = [
    step('Open', 'Closed', { label: 'Approve', roles: ['investigator'] }),
    step('Open', 'Closed', { label: 'Sign off', notBy: ['reporter'] }),
    step('Open', 'Closed', { label: 'Injured', when: is('injury') }),
    step('Open', 'Closed', { label: 'Towed', when: is('towed') }),
    step('Open', 'Working'),
  ];
  const caseContext = filed({ workflow: { transitions }, by: director });
  const blocked = blockedActionsFor(caseContext, director);
  assert.deepEqual(
    blocked.map(({ label, forRole, when }) => [label, forRole, when]),
    [
      ['Approve', false, null],
      ['Sign off', true, null],
      ['Injured', true, is('injury')],
      ['Towed', true, is('towed')],
    ]
  );
  [/is for investigators/, /second person/, /does not meet the conditions/, /form does not ask/].forEach((words, index) =>
    assert.match(blocked[index].reason, words)
  );
  assert.equal(refused(caseContext, director, 'Closed', { label: 'Towed' }).message, blocked[3].reason);
  assert.deepEqual(blockedActionsFor(caseContext, colleague), []);
});

test("a rule that names types reads its question only in those, and takes another type's as not asked", () => {
  const isOffered = (when) => offered(closing({ when }), director).length > 0;
  const [ours, theirs] = [{ typeIds: [uuid(10)] }, { typeIds: [uuid(11)] }];
  assert.deepEqual([isOffered({ ...is('injury', false), ...ours }), isOffered({ ...is('injury', false), ...theirs })], [true, false]);
  assert.equal(isOffered({ fieldKey: 'injury', answered: false, ...theirs }), true);

  const needed = ({ typeIds }) => actionsFor(closing({ requiresFields: ['cause'], requiresFieldsOf: { cause: typeIds } }), director)[0].needs.fields;
  assert.deepEqual([needed(ours), needed(theirs)], [['cause'], []]);
});
