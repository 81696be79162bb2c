import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromWall, inOtherZone } from './wall.js';

const [BERLIN, NEW_YORK] = ['Europe/Berlin', 'America/New_York'];

test('a typed time shows the same in another zone, and one read off the clock stays the same moment', () => {
  assert.equal(inOtherZone('2027-01-05T05:00:00.000Z', BERLIN, NEW_YORK), '2027-01-05T11:00:00.000Z');
  assert.equal(inOtherZone('2027-01-05T05:00:12.345Z', BERLIN, NEW_YORK), '2027-01-05T05:00:12.345Z');
  assert.deepEqual(
    [undefined, '2027-01-05T'].map((value) => inOtherZone(value, BERLIN, NEW_YORK)),
    [undefined, '2027-01-05T']
  );
});

test("a typed time that the new site's clocks skipped names no moment until the site changes back", () => {
  const skipped = inOtherZone('2026-03-29T06:30:00.000Z', NEW_YORK, BERLIN);
  assert.deepEqual([skipped, inOtherZone(skipped, BERLIN, NEW_YORK)], ['2026-03-29T02:30', '2026-03-29T06:30:00.000Z']);
});

test('the second pass of a repeated hour stays the second, for another minute and for another site with the same clocks', () => {
  assert.equal(fromWall('2026-10-25', '02:31', BERLIN, true), '2026-10-25T01:31:00.000Z');
  assert.equal(inOtherZone('2026-10-25T01:30:00.000Z', BERLIN, 'Europe/Paris'), '2026-10-25T01:30:00.000Z');
});
