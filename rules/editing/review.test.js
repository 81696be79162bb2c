import assert from 'node:assert/strict';
import { test } from 'node:test';
import { step, uuid } from '../cases/fixtures.js';
import { ask, is } from '../starters/parts.js';
import { deadEndsOf } from '../workflows/dead-ends.js';
import { removedFrom, scopeOfTypes } from '../workflows/questions.js';
import { isPublishedAs, typeContent, workflowContent } from './content.js';
import { reviewType, reviewWorkflow } from './review.js';
import { exportType } from './transfer.js';

const typeOf = (number, name, ...fields) => ({ ...typeContent({ name, fields, workflowId: uuid(20) }), id: uuid(number) });
const towed = ask('towed', 'Towed away?', 'yesno');
const [crash, grown] = [typeOf(1, 'Crash'), typeOf(1, 'Crash', towed)];

const closedBy = (rules, ...more) =>
  workflowContent({
    name: 'Fleet',
    statuses: ['Open', 'Repair', 'Closed'],
    transitions: [step('Open', 'Repair'), step('Repair', 'Closed', { label: 'Close', ...rules }), ...more],
  });
const guarded = closedBy({ when: is('towed') });

const warningsOf = (workflow, types, typesInUse = types, removed = []) =>
  reviewWorkflow(workflow, { types, typesInUse, scope: scopeOfTypes(types, { removed }) }).warnings;
const review = (type, around) => reviewType(type, { workflow: guarded, sites: [], members: [], ...around });

const OBSTACLE = 'cannot meet the rule of the transition "Close" from Repair to Closed';

test('a status is a dead end for a form that can meet no guard on the way from it to a closing one', () => {
  const statusesOf = (workflow, type) => deadEndsOf(workflow, type).map(({ status, transitions }) => [status, transitions]);
  assert.deepEqual(statusesOf(guarded, crash), [
    ['Open', [1]],
    ['Repair', [1]],
  ]);
  assert.deepEqual(statusesOf(guarded, grown), []);
  assert.deepEqual(statusesOf(closedBy({ when: is('towed') }, step('Open', 'Closed')), crash), [['Repair', [1]]]);
  assert.deepEqual(statusesOf(closedBy({ when: { not: is('towed') } }), crash), []);
});

test("a workflow's review names each type whose cases could never be closed", () => {
  const warnings = warningsOf(guarded, [grown, typeOf(2, 'Theft')]);
  assert.equal(
    warnings['statuses.1'],
    `Cases of "Theft" could never be closed from "Repair". Their form ${OBSTACLE}: Towed away is Yes. Change the rule, or add another way out.`
  );
  assert.deepEqual(warningsOf(guarded, [grown]), {});
});

test('a workflow that needs an unpublished question says to publish its type first', () => {
  const lead = 'Publish your edits to "Crash" first. Reports filed before then';
  assert.deepEqual(warningsOf(guarded, [grown], [crash]), {
    [`types.${crash.id}`]: `${lead} could never be closed from "Repair". Their form ${OBSTACLE}: Towed away is Yes.`,
  });
  assert.deepEqual(Object.values(warningsOf(closedBy({ requiresFields: ['towed'] }), [grown], [crash])), [
    `${lead} would lack what the transition "Close" from Repair to Closed needs of "Towed away?".`,
  ]);
});

test("a type's review says when its workflow would leave its cases with no way to close", () => {
  assert.match(review(typeOf(2, 'Theft'), { others: [grown] }).warnings['workflowId.0'], /^Cases of "Theft" could never be closed from "Repair"/);
  assert.deepEqual(review(grown, { others: [typeOf(2, 'Theft')] }).warnings, {});
});

test('the review points out a rule that reads two questions as one, and a type that a rule leaves out', () => {
  const rollaway = typeOf(2, 'Rollaway', ask('towed', 'Towing a trailer?', 'yesno'));
  assert.match(
    warningsOf(guarded, [grown, rollaway])['transitions.1.when'],
    /reads "Towed away\?" in Crash and "Towing a trailer\?" in Rollaway as one/
  );

  const narrow = closedBy({ requiresFields: ['towed'], requiresFieldsOf: { towed: [crash.id] } });
  assert.deepEqual(warningsOf(narrow, [grown, rollaway]), {});
  const twin = typeOf(3, 'Crash 2', towed);
  assert.match(review(twin, { workflow: narrow, others: [grown, rollaway] }).warnings['workflowId.0'], /does not look at "Towed away\?" in Crash 2/);
});

test('a removed question is named by its label, never by its key', () => {
  const removed = removedFrom([grown], crash);
  assert.deepEqual(warningsOf(closedBy({ requiresFields: ['towed'] }), [crash], [crash], removed), {
    'transitions.1.requiresFields': 'No type with this workflow asks "Towed away?" (removed), so it is skipped.',
  });
  const { problems } = review(typeOf(1, 'Crash', ask('by', 'By whom?', 'text', { showIf: is('towed') })), { removed });
  assert.deepEqual(problems, { 'fields.0.showIf': 'This rule looks at "Towed away?" (removed). Change the rule, or remove it.' });
});

test("a type cannot be renamed to another's name, and one that shares its name already can still be published", () => {
  const others = [typeOf(2, 'Theft')];
  assert.equal(
    review({ ...grown, name: ' THEFT ' }, { published: grown, others }).problems.name,
    'The name "Theft" is already in use. Choose another.'
  );
  assert.deepEqual(review({ ...grown, name: 'Theft' }, { published: { ...grown, name: 'theft' }, others }).problems, {});
});

test('a published version is known as the value that was sent, although the server tidied it', () => {
  assert.equal(isPublishedAs('type', { ...grown, name: ' Crash ', fields: [{ key: 'towed', label: 'Towed away?', kind: 'yesno' }] }, grown), true);
  assert.equal(isPublishedAs('type', crash, grown), false);
});

test("an exported workflow finds the exported type's questions under whatever id the type gets", () => {
  const [own, other] = [{ typeIds: [grown.id] }, { typeIds: [uuid(2)] }];
  const when = {
    any: [
      { ...is('towed'), ...own },
      { ...is('towed', false), ...other },
    ],
  };
  const workflow = closedBy({ when, requiresFields: ['towed'], requiresFieldsOf: { towed: own.typeIds } });
  const exported = JSON.parse(exportType(grown, workflow, { sites: [], members: [] })).workflow.transitions[1];
  assert.deepEqual([exported.when, exported.requiresFieldsOf], [{ any: [is('towed'), when.any[1]] }, undefined]);
});
