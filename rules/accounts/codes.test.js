import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertUsable, readCode, showCode } from './codes.js';

test('a code reads the same in any letter case, with any spaces or dashes, and with letters heard for digits', () => {
  for (const typed of ['10AB-CD1F-0XYZ', ' 10ab cd1f 0xyz\n', '10AB–CD1F—0XYZ', 'lOabcdIfoxyz', '１０ＡＢ-CD1F-0XYZ']) {
    assert.equal(showCode(readCode(typed)), '10AB-CD1F-0XYZ');
  }
});

test('a code works until the moment that it expires', () => {
  const grant = { state: 'pending', expiresAt: '2027-01-06T10:00:00.000Z' };
  assert.doesNotThrow(() => assertUsable(grant, '2027-01-06T09:59:59.999Z', 'ask again'));
  assert.throws(() => assertUsable(grant, grant.expiresAt, 'ask again'), { fields: { code: 'This code has expired. Please ask again.' } });
});
