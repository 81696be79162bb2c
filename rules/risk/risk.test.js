import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rateRisk, riskAfter } from './risk.js';

test('the risk level changes at scores of 5, 10 and 20', () => {
  const levels = [
    [2, 2],
    [1, 5],
    [3, 3],
    [2, 5],
    [4, 4],
    [4, 5],
  ].map(([likelihood, impact]) => rateRisk({ likelihood, impact }).level);
  assert.deepEqual(levels, ['low', 'moderate', 'moderate', 'high', 'high', 'extreme']);
});

test('a queued assessment shows on its case only if none is newer', () => {
  const risk = { riskLevel: 'extreme', riskAssessedAt: '2027-01-05T13:00:00.000Z' };
  assert.deepEqual(riskAfter(risk, { level: 'low', assessedAt: '2027-01-05T12:00:00.000Z' }), risk);
  assert.equal(riskAfter(risk, { level: 'low', assessedAt: '2027-01-05T14:00:00.000Z' }).riskLevel, 'low');
});
