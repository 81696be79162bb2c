import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uuid } from '../cases/fixtures.js';
import { compileForm } from '../forms/compile.js';
import { settle } from '../forms/settle.js';
import { ask, is } from '../starters/parts.js';
import { describeCondition, keysOf } from './describe.js';

const form = compileForm([
  ask('injury', 'Injury?', 'yesno'),
  ask('place', 'Place', 'text'),
  ask('loss', 'Loss', 'number'),
  ask('day', 'Last seen', 'date'),
  ask('care', 'Care given', 'choice', { options: ['First aid', 'Hospital'], optionLabels: { Hospital: 'Taken to hospital' } }),
  ask('parts', 'Body parts', 'multi', { options: ['Head', 'Arm', 'Leg'] }),
  ask('people', 'Injured person', 'repeat', { fields: [ask('loss', 'Days off', 'number')] }),
]);
const holds = (condition, answers, context) => settle(form, answers, context).holds(condition);

test('text matches whatever its letter case, spaces or Unicode form', () => {
  assert.equal(holds(is('place', 'Café  Nord '), { place: ' CAFE\u0301 nord' }), true);
  assert.equal(holds(is('place', 'Café Nord'), { place: 'Café Sud' }), false);
});

test('every comparison with an unanswered field is false, notEquals included', () => {
  for (const name of ['equals', 'notEquals', 'gt', 'gte', 'lt', 'lte']) assert.equal(holds({ fieldKey: 'loss', [name]: 0 }, {}), false, name);
  assert.equal(holds({ fieldKey: 'parts', notEquals: 'Arm' }, { parts: [] }), false);
  assert.equal(holds({ not: is('loss', 0) }, {}), true);
});

test('on a multiple choice, equals means ticked and notEquals means not ticked', () => {
  const answers = { parts: ['Head', 'Arm'] };
  const tests = [{ equals: 'Arm' }, { notEquals: 'Arm' }, { notEquals: 'Leg' }, { oneOf: ['Leg', 'Head'] }, { oneOf: ['Leg'] }];
  assert.deepEqual(
    tests.map((each) => holds({ fieldKey: 'parts', ...each }, answers)),
    [true, false, true, true, false]
  );
});

test('numbers, dates and severities compare in their own order', () => {
  assert.equal(holds({ fieldKey: 'loss', gt: 9 }, { loss: 10 }), true);
  assert.equal(holds({ fieldKey: 'day', lt: '2027-01-01' }, { day: '2026-12-31' }), true);
  assert.equal(holds({ fieldKey: '$severity', gte: 'high' }, {}, { severity: 'critical' }), true);
  assert.equal(holds({ fieldKey: '$severity', gte: 'high' }, {}, { severity: 'medium' }), false);
});

test('a rule can ask for the site', () => {
  assert.deepEqual(
    [uuid(1), uuid(2), undefined].map((siteId) => holds(is('$siteId', uuid(1)), {}, { siteId })),
    [true, false, false]
  );
});

test('a rule still fires after its option is reworded, and reads in the new words', () => {
  for (const care of ['Hospital', 'taken to hospital']) assert.equal(holds(is('care', 'Hospital'), { care }), true);
  assert.equal(describeCondition(is('care', 'Hospital'), { form }), 'Care given is Taken to hospital');
});

test('a rule reads back as a sentence', () => {
  const sites = [{ id: uuid(1), name: 'Depot' }];
  const removed = [{ field: ask('kit', 'Kit worn?', 'choice', { options: ['Hat'], optionLabels: { Hat: 'Helmet' } }) }];
  const cases = [
    [{ all: [is('injury'), { fieldKey: '$severity', oneOf: ['high', 'critical'] }] }, 'Injury is Yes and Severity is High or Critical'],
    [
      { all: [is('$siteId', uuid(1)), { any: [is('parts', 'arm'), is('place', 'Lobby')] }] },
      'Site is Depot and (Body parts includes Arm or Place is "Lobby")',
    ],
    [{ not: { fieldKey: 'day', gte: '2027-01-06' } }, 'not (Last seen is on or after 6 Jan 2027)'],
    [{ fieldKey: 'people', some: { fieldKey: 'loss', gt: 3 } }, 'for some Injured person, Days off is more than 3'],
    [{ any: [{ fieldKey: 'people', some: is('loss', 1) }, is('loss', 2)] }, '(for some Injured person, Days off is 1) or Loss is 2'],
    [{ not: is('parts', 'Arm') }, 'Body parts does not include Arm'],
    [{ not: { fieldKey: 'parts', oneOf: ['Head', 'Arm'] } }, 'Body parts includes neither Head nor Arm'],
    [{ fieldKey: 'parts', notEquals: 'Arm' }, 'Body parts is answered but does not include Arm'],
    [{ fieldKey: 'care', notEquals: 'First aid' }, 'Care given is answered but is not First aid'],
    [{ fieldKey: '$severity', notEquals: 'low' }, 'Severity is not Low'],
    [{ fieldKey: 'gone', answered: false }, 'a removed question is not answered'],
    [is('kit', 'Hat'), 'Kit worn (removed) is Helmet'],
  ];
  for (const [condition, words] of cases) assert.equal(describeCondition(condition, { form, sites, removed }), words);
});

test('a rule lists each key that it looks at once', () => {
  assert.deepEqual(keysOf({ any: [{ not: is('injury') }, is('injury'), { fieldKey: 'people', some: is('loss', 1) }] }), ['injury', 'people', 'loss']);
});
