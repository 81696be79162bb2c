import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { compileForm } from '../forms/compile.js';
import { holdsFields } from '../forms/kinds/index.js';
import { isSame } from '../forms/values.js';
import { ask, is } from '../starters/parts.js';
import { STARTER_WORKFLOW } from '../starters/workflow.js';
import { checkWorkflow } from '../workflows/definition.js';
import { addAutomation, editAutomation } from './automations.js';
import { describeTypeChanges, describeWorkflowChanges } from './changes.js';
import { typeContent, workflowContent } from './content.js';
import { addField, duplicateField, editField, holdersFor, moveField, removeField, shiftField } from './fields.js';
import { mergeTypes, mergeWorkflows } from './merge.js';
import { addOptions, removeOption, rewordOption } from './options.js';
import { addStatus, addTransition, editStatus, editTransition, removeStatus, statusSettings } from './workflow.js';

const cause = ask('cause', 'Cause', 'choice', { options: ['Fall', 'Fire', 'Gas'] });
const type = typeContent({
  name: 'Injury',
  fields: [cause, ask('scene', 'Scene', 'section', { fields: [ask('height', 'Height', 'number')] }), ask('notes', 'Notes', 'text')],
  automations: [{ name: 'Fire', when: is('cause', 'Fire'), severityAtLeast: 'high' }],
});
const standard = workflowContent(STARTER_WORKFLOW);
const rename = (workflow, old, name) => editStatus(workflow, old, { ...statusSettings(workflow, old), name });
const apply = (start, ...edits) => edits.reduce((edited, edit) => edit(edited), start);
const keysOf = ({ fields }) => compileForm(fields).nodes.map(({ key }) => key);

test("a type's changes are told in plain words", () => {
  const after = apply(
    { ...type, name: 'Accident', defaultSeverity: 'high' },
    (next) => editField(next, 'fields.0', { ...addOptions(rewordOption(removeOption(cause, 'Gas'), 'Fire', 'Burn'), ['Cut']), required: true }),
    (next) => editField(next, 'fields.1.fields.0', { label: 'Drop', min: 0, showIf: is('cause', 'Fall') }),
    (next) => removeField(next, 'fields.2'),
    (next) => addField(next, { label: 'Ladder?', kind: 'yesno' }, { inside: 'fields.1' }),
    (next) => editAutomation(next, 0, { alertRoles: ['director'] })
  );
  assert.deepEqual(describeTypeChanges(type, after), [
    'Renamed the type from "Injury" to "Accident".',
    'New reports start with High severity.',
    '"Cause" is now required.',
    'Added the option "Cut" to "Cause".',
    'Removed the option "Gas" from "Cause".',
    'Reworded the option "Fire" of "Cause" to "Burn".',
    'Reworded "Height" to "Drop".',
    '"Drop" now shows when Cause is Fall.',
    'The minimum of "Drop" is now 0.',
    'Added the question "Ladder?" to "Scene".',
    'Removed the question "Notes".',
    'Changed the automation "Fire". When Cause is Burn: raise the severity to High and alert directors.',
  ]);
  assert.deepEqual(describeTypeChanges(type, editAutomation(type, 0, { name: 'Blaze' })), ['Renamed the automation "Fire" to "Blaze".']);
  assert.equal(describeTypeChanges(null, type)[0], 'Created the type "Injury".');
});

test('two repeats that use the same key are told apart', () => {
  const repeat = (key) => ask(key, key, 'repeat', { fields: [ask('name', `Name of ${key}`, 'text')] });
  const before = typeContent({ fields: [repeat('victim'), repeat('suspect')] });
  assert.deepEqual(describeTypeChanges(before, removeField(before, 'fields.0')), [
    'Removed the repeat "victim".',
    'Removed the question "Name of victim".',
  ]);
});

test("a workflow's changes are told in plain words, and a renaming once", () => {
  const after = apply(
    rename(standard, 'Investigating', 'Inquiry'),
    (next) => editTransition(next, 6, { notBy: [] }),
    (next) => editTransition(next, 1, { roles: ['director'], requiresFields: ['cause'], when: is('$severity', 'low') }),
    (next) => editStatus(next, 'Open', { name: 'Open', dueHours: 48 })
  );
  assert.deepEqual(describeWorkflowChanges(standard, after, { types: [type] }), [
    'Renamed the status "Investigating" to "Inquiry".',
    'A case in "Open" is overdue after 2 days.',
    'The transition "Close" from Open to Closed is now open to directors, and was to investigators and directors.',
    'The transition "Close" from Open to Closed is now offered only when Severity is Low.',
    'The transition "Close" from Open to Closed now needs "Cause".',
    'The transition "Approve and close" from In review to Closed no longer needs a second person.',
  ]);
});

test('edits of different settings of one question are both kept, with no clash', () => {
  const mine = editField(type, 'fields.0', { ...addOptions(cause, ['Cut']), required: true });
  const theirs = editField(type, 'fields.0', { ...rewordOption(removeOption(cause, 'Gas'), 'Fire', 'Burn'), label: 'Why?' });
  const { merged, clashes } = mergeTypes(type, mine, theirs);
  assert.deepEqual(clashes, []);
  assert.deepEqual(
    { ...merged.fields[0], options: [...merged.fields[0].options].sort() },
    { ...cause, label: 'Why?', required: true, options: ['Cut', 'Fall', 'Fire'], optionLabels: { Fire: 'Burn' } }
  );
});

test('where both changed one setting, or one removed what the other changed, a person chooses', () => {
  const mine = editField(editField(type, 'fields.0', { label: 'Mine', required: true }), 'fields.2', { multiline: true });
  const theirs = removeField(editField(type, 'fields.0', { label: 'Theirs' }), 'fields.2');
  const { merged, clashes } = mergeTypes(type, mine, theirs);
  assert.deepEqual(
    clashes.map(({ subject }) => subject),
    ['The question "Mine"', 'The question "Notes"']
  );
  assert.deepEqual(merged, mine);
  assert.deepEqual(
    mergeTypes(
      type,
      mine,
      theirs,
      clashes.map(({ id }) => id)
    ).merged,
    editField(theirs, 'fields.0', { required: true })
  );
});

test('a question added to a section that the other director removed is not lost', () => {
  const mine = addField(type, { label: 'Ladder?', kind: 'yesno' }, { inside: 'fields.1' });
  assert.deepEqual(keysOf(mergeTypes(type, mine, removeField(type, 'fields.1')).merged), ['cause', 'ladder', 'notes']);
});

test('two different questions that got the same key are both kept, each with its own rules', () => {
  const theirs = addField(type, { label: 'Weather', kind: 'text' });
  const mine = editField(addField(type, { label: 'Weather?', kind: 'yesno' }), 'fields.2', { showIf: is('weather') });
  const { fields } = mergeTypes(type, mine, theirs).merged;
  assert.deepEqual(fields.slice(2), [{ ...type.fields[2], showIf: is('weather2') }, ask('weather2', 'Weather?', 'yesno'), theirs.fields[3]]);
});

test('a transition follows a status that the other director renamed, and keeps one that they removed', () => {
  const mine = addTransition(editTransition(standard, 0, { label: 'Begin' }), 'On hold', 'Closed');
  const { merged, clashes } = mergeWorkflows(standard, mine, rename(standard, 'Investigating', 'Inquiry'));
  assert.deepEqual([merged, clashes], [rename(mine, 'Investigating', 'Inquiry'), []]);
  assert.ok(mergeWorkflows(standard, mine, removeStatus(standard, 'On hold')).merged.statuses.includes('On hold'));
});

test('two new names for one status are a clash, and two new statuses are both kept', () => {
  const withExit = (workflow, name) => addTransition(addTransition(addStatus(workflow, { name }), 'Open', name), name, 'Closed');
  const sides = [standard, withExit(rename(standard, 'On hold', 'Paused'), 'Legal'), withExit(rename(standard, 'On hold', 'Waiting'), 'Police')];
  const { clashes } = mergeWorkflows(...sides);
  assert.deepEqual(
    clashes.map(({ subject }) => subject),
    ['The name of the status "On hold"']
  );
  const { merged } = mergeWorkflows(...sides, [clashes[0].id]);
  assert.deepEqual(merged.statuses, ['Open', 'Investigating', 'Waiting', 'In review', 'Legal', 'Police', 'Closed']);
  assert.deepEqual(checkWorkflow(merged), {});
});

const EDITS = [
  (edited, node, label) =>
    addField(edited, { label, kind: 'text' }, { inside: holdsFields(node.field) ? node.at : null, publishedKeys: keysOf(type) }),
  (edited, _, label) => addField(edited, { label, kind: 'section' }, { publishedKeys: keysOf(type) }),
  (edited, node, label) => editField(edited, node.at, { label }),
  (edited, node) => editField(edited, node.at, { required: !node.field.required }),
  (edited, node) => (node.key === 'cause' ? edited : removeField(edited, node.at)),
  (edited, node) => shiftField(edited, node.at, -1),
  (edited, node) => moveField(edited, node.at, holdersFor(edited, node.at)[0]?.at).type,
  (edited, node) => duplicateField(edited, node.at, { publishedKeys: keysOf(type) }).type,
  (edited, _, label) => addAutomation(edited, label),
];
const editedType = fc
  .array(fc.tuple(fc.constantFrom(...EDITS), fc.nat(), fc.constantFrom('Time', 'Place', 'Witness', 'Weather')), { maxLength: 8 })
  .map((steps) =>
    steps.reduce((edited, [edit, pick, label]) => {
      const { nodes } = compileForm(edited.fields);
      return nodes.length > 0 ? edit(edited, nodes[pick % nodes.length], label) : edited;
    }, type)
  );
const SEEDED = { seed: 3, numRuns: 500 };

test('no edit goes untold, and nothing is told of a type that did not change', () => {
  fc.assert(
    fc.property(editedType, (edited) => describeTypeChanges(type, edited).length > 0 === !isSame(type, edited)),
    SEEDED
  );
});

test('merging with a side that changed nothing gives the other side', () => {
  const property = fc.property(editedType, (edited) => {
    for (const sides of [
      [edited, type],
      [type, edited],
      [edited, edited],
    ])
      assert.deepEqual(mergeTypes(type, ...sides), { merged: edited, clashes: [] });
  });
  fc.assert(property, SEEDED);
});

test('a merge holds every question that either director added or both kept, once each', () => {
  const property = fc.property(editedType, editedType, (mine, theirs) => {
    const merged = keysOf(mergeTypes(type, mine, theirs).merged);
    const [base, ours, others] = [type, mine, theirs].map(keysOf);
    const due = [...ours, ...others].filter((key) => !base.includes(key) || (ours.includes(key) && others.includes(key)));
    assert.deepEqual(
      due.filter((key) => !merged.includes(key)),
      []
    );
    assert.equal(new Set(merged).size, merged.length);
  });
  fc.assert(property, SEEDED);
});
