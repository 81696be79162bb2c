import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check } from '../input.js';
import { moveWidget, replaceWidget } from './arranging.js';
import { layoutInput } from './layout.js';

test('widgets are ordered by position and numbered from 0', () => {
  const { widgets } = check(layoutInput, {
    widgets: [
      { kind: 'open_vs_closed', position: 7 },
      { kind: 'hours_by_officer', position: 2 },
    ],
  }).data;
  assert.deepEqual(
    widgets.map(({ kind, position }) => `${position} ${kind}`),
    ['0 hours_by_officer', '1 open_vs_closed']
  );
});

test("a change finds its widget in a colleague's layout, or says that it is gone", () => {
  const [a, b, c] = ['a', 'b', 'c'].map((kind, position) => ({ kind, position, filter: {} }));
  assert.deepEqual(moveWidget([c, a, b], a, 1), [c, b, a]);
  assert.deepEqual(moveWidget([c, a, b], c, -1), [c, a, b]);
  assert.deepEqual(replaceWidget([b, c], b), [c]);
  assert.throws(() => replaceWidget([a, { ...b, filter: { severity: 'high' } }], b), /changed or removed/);
});
