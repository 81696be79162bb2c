import assert from 'node:assert/strict';
import { test } from 'node:test';
import { director, filed, investigator, reporter, uuid } from '../cases/fixtures.js';
import { checkType, typeInput } from '../forms/definition.js';
import { parse } from '../input.js';
import { actionsFor } from '../workflows/actions.js';
import { checkWorkflow, warningsForWorkflow } from '../workflows/definition.js';
import { STARTER_TYPES, STARTER_WORKFLOW } from './index.js';

const caseOf = (name, answers) => filed({ type: STARTER_TYPES.find((type) => type.name === name), workflow: STARTER_WORKFLOW, content: { answers } });

test('the starters pass the checks that a director faces, and saving one changes nothing in it', () => {
  assert.deepEqual([checkWorkflow(STARTER_WORKFLOW, STARTER_TYPES), warningsForWorkflow(STARTER_WORKFLOW, STARTER_TYPES)], [{}, {}]);
  for (const starter of STARTER_TYPES) {
    const type = { ...starter, workflowId: uuid(1) };
    assert.deepEqual([checkType(type), parse(typeInput, type)], [{}, type]);
  }
});

test("one injured person's admission to hospital raises the severity", () => {
  const severityWith = (treatment) => {
    const injured = [
      { name: 'Ana', treatment: 'None' },
      { name: 'Bo', treatment, hospital: 'General' },
    ];
    return caseOf('Injury', { injury: true, injuryDetails: 'Fell', injured }).incident.severity;
  };
  assert.deepEqual(['First aid', 'Admitted to hospital', 'Died'].map(severityWith), ['medium', 'high', 'critical']);
});

test('an emergency takes one answer, and alerts the directors', () => {
  assert.deepEqual(caseOf('Emergency', { emergency: 'Fire' }).alerts, [{ cause: 'critical', roles: ['director'] }]);
});

test('investigators and directors can close an open case, and officers cannot', () => {
  const closes = (member) => actionsFor(caseOf('Injury', { injury: false }), member).some((action) => action.to === 'Closed');
  assert.deepEqual([reporter, investigator, director].map(closes), [false, true, true]);
});
