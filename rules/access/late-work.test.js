import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lateWorkProblem } from './late-work.js';

const day = (number, clock = '12:00:00.000') => `2027-01-${String(number).padStart(2, '0')}T${clock}Z`;
const given = (assigneeId, number) => ({ assigneeId, at: day(number) });
const ASSIGNMENTS = [given(null, 1), given('olu', 2), given('olu', 3), given('ivo', 12), given('olu', 14), given(null, 16)];
const problemOf = (work) => lateWorkProblem(ASSIGNMENTS, 'olu', { now: day(17), ...work });

test('work is accepted from each period on the case, and from no time before, between or after them', () => {
  for (const madeAt of [day(2), day(11), day(15), day(16)]) assert.equal(problemOf({ madeAt }), undefined, madeAt);
  for (const madeAt of [day(1), day(13), day(16, '12:00:00.001'), undefined]) assert.match(problemOf({ madeAt }), /no longer assigned/, madeAt);
});

test('work is accepted for seven days from the end of the period in which it was made', () => {
  assert.equal(problemOf({ madeAt: day(2), now: day(19) }), undefined);
  assert.match(problemOf({ madeAt: day(2), now: day(19, '12:00:00.001') }), /more than 7 days/);
  assert.equal(problemOf({ madeAt: day(15), now: day(23) }), undefined);
});

test('a timer that was started on the case can be stopped after leaving it', () => {
  assert.equal(problemOf({ startedAt: day(16, '11:00:00.000'), madeAt: day(16, '13:00:00.000') }), undefined);
  assert.match(problemOf({ startedAt: day(16, '12:30:00.000'), madeAt: day(16, '13:00:00.000') }), /no longer assigned/);
});
