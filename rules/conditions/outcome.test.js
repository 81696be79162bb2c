import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { compileForm } from '../forms/compile.js';
import { settle } from '../forms/settle.js';
import { ask, is } from '../starters/parts.js';
import { fixedOutcome } from './outcome.js';

const form = compileForm([
  ask('towed', 'Towed?', 'yesno'),
  ask('cause', 'Cause', 'choice', { options: ['Ice', 'Oil'] }),
  ask('people', 'Person', 'repeat', { fields: [ask('hurt', 'Hurt?', 'yesno')] }),
]);

test('a question or an option that a form lacks settles a rule, unless another part can still decide it', () => {
  const cases = [
    [is('towed'), undefined],
    [is('gone'), false],
    [is('cause', 'Fog'), false],
    [{ fieldKey: 'cause', oneOf: ['Fog', 'Ice'] }, undefined],
    [{ fieldKey: 'gone', answered: false }, true],
    [{ not: is('gone') }, true],
    [{ all: [is('towed'), is('gone')] }, false],
    [{ any: [is('towed'), is('gone')] }, undefined],
    [{ fieldKey: 'people', some: is('gone') }, false],
    [{ fieldKey: 'people', some: { not: is('gone') } }, undefined],
    [is('$riskLevel', 'low'), undefined],
  ];
  for (const [condition, outcome] of cases) assert.equal(fixedOutcome(condition, form), outcome, JSON.stringify(condition));
});

test('a rule that is said to be settled has that outcome for any answers', () => {
  const fieldKey = fc.constantFrom('towed', 'cause', 'hurt', 'people', 'gone');
  const value = fc.constantFrom(true, false, 'Ice', 'Fog', 3);
  const { condition } = fc.letrec((tie) => ({
    condition: fc.oneof(
      { maxDepth: 3 },
      fc.record({ fieldKey, equals: value }),
      fc.record({ fieldKey, notEquals: value }),
      fc.record({ fieldKey, gt: value }),
      fc.record({ fieldKey, answered: fc.boolean() }),
      fc.record({ fieldKey, some: tie('condition') }),
      fc.record({ not: tie('condition') }),
      fc.record({ all: fc.tuple(tie('condition'), tie('condition')) }),
      fc.record({ any: fc.tuple(tie('condition'), tie('condition')) })
    ),
  }));
  const people = fc.array(fc.record({ hurt: fc.boolean() }), { maxLength: 2 });
  const answers = fc.record({ towed: fc.boolean(), cause: fc.constantFrom('Ice', 'Oil'), people }, { requiredKeys: [] });
  const property = fc.property(condition, answers, (rule, given) => [undefined, settle(form, given).holds(rule)].includes(fixedOutcome(rule, form)));
  fc.assert(property, { seed: 5, numRuns: 3000 });
});
