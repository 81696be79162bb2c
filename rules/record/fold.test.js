import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyEvent, inParts, inWhole, isAccountedFor, mismatchOf } from './fold.js';

const key = fc.constantFrom('a', 'b', 'c/d', 'e~0', '0', 'constructor', 'length');
const scalar = fc.oneof(fc.constantFrom(null, true, 0, 'x', 'y'), fc.array(fc.constantFrom('x', 'y'), { maxLength: 2 }));
const row = fc.dictionary(key, scalar);
const answers = fc.dictionary(key, fc.oneof(scalar, row, fc.array(row, { maxLength: 13 }))).map((map) => JSON.parse(JSON.stringify(map)));

const changeOf = (was, is) => ({ action: 'correct', ...inParts({ before: { answers: was }, after: { answers: is } }, ['answers']) });

test('the parts of a change lead from the old value to the new, and give both back whole', () => {
  const property = fc.property(answers, answers, (was, is) => {
    const event = changeOf(was, is);
    const [first, copy] = [{ answers: was }, structuredClone(was)];
    const next = applyEvent(first, event);
    assert.deepEqual([next, was], [{ answers: is }, copy]);
    assert.equal(mismatchOf(first, event), null);
    if (Object.keys({ ...event.before, ...event.after }).length === 0) return;
    assert.deepEqual(inWhole(event, first, next), { action: 'correct', before: first, after: next });
  });
  fc.assert(property, { seed: 12, numRuns: 1000 });
});

test('one changed value in a repeat is logged as that value alone', () => {
  const was = { story: 'Long', hurt: [{ name: 'Ann', arm: 'left' }, { name: 'Bo' }] };
  const is = { story: 'Long', hurt: [{ name: 'Ann', arm: 'right' }, { name: 'Bo' }, { name: 'Cy' }] };
  assert.deepEqual(changeOf(was, is), {
    action: 'correct',
    before: { '/answers/hurt/0/arm': 'left' },
    after: { '/answers/hurt/0/arm': 'right', '/answers/hurt/2': { name: 'Cy' } },
  });
});

test('a change to very many parts is logged whole', () => {
  const all = (value) => Object.fromEntries(Array.from({ length: 101 }, (_, index) => [`q${index}`, value]));
  assert.deepEqual(changeOf(all(1), all(2)).after, { answers: all(2) });
});

test('an event whose `before` the log never held is a mismatch, which names only what differs', () => {
  const logged = { id: 'i', answers: { what: 'Struck', where: 'North' } };
  const whole = { before: { answers: { what: 'Slipped', where: 'North' } }, after: { answers: { what: 'Slipped', where: 'South' } } };
  const part = { before: { '/answers/what': 'Slipped' }, after: { '/answers/what': 'Fell' } };
  const expected = { logged: { '/answers/what': 'Struck' }, found: { '/answers/what': 'Slipped' } };
  assert.deepEqual([mismatchOf(logged, whole), mismatchOf(logged, part)], [expected, expected]);
  assert.deepEqual(mismatchOf(logged, { before: {}, after: { '/answers/what': 'Fell' } }), { ...expected, found: {} });
  assert.deepEqual(mismatchOf(logged, { before: null, after: logged }), { logged: { id: 'i' }, found: {} });
  assert.equal(mismatchOf(logged, { ...whole, action: 'adopt' }), null);
});

test('only an entry that names a mismatch, or a resumption that gave up the history before it, accounts for it', () => {
  const event = { id: 'e', seq: 5 };
  const entries = [
    [{ action: 'mismatch', after: { eventId: 'e' } }, true],
    [{ action: 'mismatch', after: { eventId: 'other' } }, false],
    [{ action: 'resume', seq: 9, after: { kept: 4 } }, true],
    [{ action: 'resume', seq: 9, after: { kept: 9 } }, false],
    [{ action: 'resume', seq: 3, after: { kept: 0 } }, false],
    [{ action: 'restore', seq: 9, after: { kept: 4 } }, false],
  ];
  for (const [entry, expected] of entries) assert.equal(isAccountedFor(event, [entry]), expected, JSON.stringify(entry));
});
