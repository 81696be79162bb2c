import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAnswers } from '../forms/answers.js';
import { compileForm } from '../forms/compile.js';
import { checkType } from '../forms/definition.js';
import { optionLabel } from '../forms/options.js';
import { ask, is } from '../starters/parts.js';
import { typeContent } from './content.js';
import { dependentsOf, lostToWorkflow } from './dependents.js';
import { addField, asKind, duplicateField, editField, holdersFor, moveField, nodeAt, removeField, shiftField } from './fields.js';
import { keyFor } from './keys.js';
import { addOptions, readOptionLines, removeOption, rewordOption } from './options.js';
import { findingsAt, reviewType } from './review.js';

const type = typeContent({
  name: 'Injury',
  fields: [
    ask('cause', 'Cause', 'choice', { options: ['Fall', 'Fire'] }),
    ask('scene', 'Scene', 'section', { fields: [ask('height', 'Height', 'number', { showIf: is('cause', 'fall'), min: 0 })] }),
    ask('injured', 'Injured person', 'repeat', {
      fields: [ask('treated', 'Treated?', 'yesno'), ask('hospital', 'Hospital', 'text', { showIf: { all: [is('treated'), is('cause', 'Fire')] } })],
    }),
  ],
  automations: [{ name: 'Someone treated', when: { fieldKey: 'injured', some: is('treated') }, severityAtLeast: 'high' }],
});
const workflow = {
  transitions: [
    { from: 'Open', to: 'Closed', label: 'Close', requiresFields: ['height'] },
    { from: 'Open', to: 'Fire review', when: { not: { fieldKey: 'cause', oneOf: ['Fire'] } } },
  ],
};
const keysOf = (edited) => compileForm(edited.fields).nodes.map(({ key }) => key);

test('a key is made from the label, in any script, and is always one that a form accepts', () => {
  const labels = ['What happened?', "Driver's  LICENCE no.", 'Blessé à la tête ?', '負傷者の数', 'Пострадавший', '???', '$severity', '__proto__'];
  const keys = labels.map((label) => keyFor(label, []));
  assert.deepEqual(keys, ['whatHappened', 'driversLicenceNo', 'blesseALaTete', '負傷者の数', 'пострадавший', 'question', 'severity', 'proto']);
  assert.deepEqual(checkType({ fields: [...keys, keyFor('x'.repeat(500), [])].map((key) => ask(key, 'Label', 'text')) }), {});
});

test('a new question takes no key that the form has, that a rule still names, or that an earlier version used', () => {
  const add = (to, label, options) => addField(to, { label, kind: 'text' }, options).fields.at(-1).key;
  assert.equal(add(type, 'Hospital'), 'hospital2');
  assert.equal(add(removeField(type, 'fields.0'), 'Cause'), 'cause2');
  assert.equal(add(type, 'Weather', { publishedKeys: ['weather', 'weather2'] }), 'weather3');
});

test('a new question shares its key with the same question in another type, and never with a different one', () => {
  const vehicle = { fields: [ask('wasTheVehicleLeftIn', 'Was the vehicle left in a safe state?', 'yesno'), ask('weather', 'Weather', 'text')] };
  const keyOf = (label, kind) => addField(type, { label, kind }, { otherTypes: [vehicle] }).fields.at(-1).key;
  assert.equal(keyOf('Was the vehicle left in gear?', 'yesno'), 'wasTheVehicleLeftInGear');
  assert.equal(keyOf('was the vehicle left in a safe state', 'yesno'), 'wasTheVehicleLeftIn');
  assert.equal(keyOf('Weather', 'yesno'), 'weather2');
});

test('editing never changes a key, keeps 0, and drops what was cleared', () => {
  const edited = editField(type, 'fields.1.fields.0', { key: 'other', label: 'Drop', help: '', showIf: null, min: undefined, max: 0 });
  assert.deepEqual(nodeAt(edited, 'fields.1.fields.0').field, ask('height', 'Drop', 'number', { max: 0 }));
  assert.equal(nodeAt(type, 'fields.1.fields.0').field.label, 'Height');
});

test('another kind drops the settings that it cannot use', () => {
  const at = 'fields.1.fields.0';
  assert.deepEqual(checkType(editField(type, at, asKind(nodeAt(type, at).field, 'date'))), {});
});

test('fields are added, shifted and moved at any depth', () => {
  assert.deepEqual(keysOf(addField(type, { label: 'Age', kind: 'number' }, { inside: 'fields.2' })).slice(-2), ['hospital', 'age']);
  assert.deepEqual(keysOf(shiftField(type, 'fields.2.fields.1', -1)).slice(-2), ['hospital', 'treated']);
  assert.deepEqual(shiftField(type, 'fields.0', -1), type);

  const moved = moveField(type, 'fields.0', 'fields.1');
  assert.equal(moved.at, 'fields.0.fields.1');
  assert.deepEqual(keysOf(moved.type), ['scene', 'height', 'cause', 'injured', 'treated', 'hospital']);
  assert.equal(moveField(type, 'fields.1.fields.0', null).at, 'fields.3');
});

test('a field cannot be moved into itself, a repeat into a repeat, or anything too deep', () => {
  const holders = (of, at) => holdersFor(of, at).map(({ key }) => key);
  assert.deepEqual(holders(type, 'fields.1'), ['injured']);
  assert.deepEqual(holders(addField(type, { label: 'Item', kind: 'repeat' }), 'fields.3'), ['scene']);

  const nested = ['d', 'c', 'b', 'a'].reduce((fields, key) => [ask(key, key, 'section', { fields })], []);
  const deep = typeContent({ fields: [...nested, ask('note', 'Note', 'text'), ask('box', 'Box', 'section', { fields: [] })] });
  assert.deepEqual(holders(deep, 'fields.1'), ['a', 'b', 'c', 'd', 'box']);
  assert.deepEqual(holders(deep, 'fields.2'), ['a', 'b', 'c']);
  assert.deepEqual(checkType(moveField(deep, 'fields.1', 'fields.0.fields.0.fields.0.fields.0').type), {});
});

test("a duplicate's rules look at its own questions, and still at those outside it", () => {
  const { type: doubled, at } = duplicateField(type, 'fields.2');
  const { field } = nodeAt(doubled, at);
  assert.equal(field.label, 'Injured person (copy)');
  assert.deepEqual(field.fields[1].showIf, { all: [is('treated2'), is('cause', 'Fire')] });
  assert.deepEqual(doubled.fields[2], type.fields[2]);
  assert.deepEqual(checkType(doubled), {});
});

test('a rule still fires after its question and option are reworded', () => {
  const reworded = editField(type, 'fields.0', { ...rewordOption(type.fields[0], 'Fall', 'Fall from height'), label: 'Why?' });
  const { answers } = checkAnswers(compileForm(reworded.fields), { cause: 'Fall from height', height: 3 }, {});
  assert.deepEqual(answers, { cause: 'Fall', height: 3 });
  assert.deepEqual(rewordOption(reworded.fields[0], 'Fall', 'Fall'), { ...type.fields[0], label: 'Why?' });
});

test('an option added with the old words of a reworded one is an option of its own', () => {
  const field = addOptions(rewordOption(type.fields[0], 'Fall', 'Trip'), ['Fall', ' FIRE', 'constructor']);
  assert.deepEqual(field.options, ['Fall', 'Fire', 'Fall 2', 'constructor']);
  assert.deepEqual(
    field.options.map((option) => optionLabel(field, option)),
    ['Trip', 'Fire', 'Fall', 'constructor']
  );
  assert.deepEqual(removeOption(field, 'Fall').optionLabels, { 'Fall 2': 'Fall' });
});

test('options pasted from a document lose their bullets and blank lines', () => {
  assert.deepEqual(readOptionLines('• Slip, trip\r\n\r\n - Fire \n☐ Flood\n[ ] Gas\n-5 degrees'), [
    'Slip, trip',
    'Fire',
    'Flood',
    'Gas',
    '-5 degrees',
  ]);
});

test('every rule, automation and transition that needs a field or an option is named', () => {
  const needs = (at, option) => dependentsOf({ type, workflow }, at, option);
  const guard = 'The rule of the transition from Open to Fire review';
  assert.deepEqual(needs('fields.0'), ['The rule that shows "Height"', 'The rule that shows "Hospital"', guard]);
  assert.deepEqual(needs('fields.0', 'Fall'), ['The rule that shows "Height"']);
  assert.deepEqual(needs('fields.0', 'Fire'), ['The rule that shows "Hospital"', guard]);
  assert.deepEqual(needs('fields.1'), ['The transition "Close" from Open to Closed']);
  assert.deepEqual(needs('fields.2.fields.0'), ['The rule that shows "Hospital"', 'The automation "Someone treated"']);
  assert.deepEqual(needs('fields.2'), ['The automation "Someone treated"']);
});

test('the review warns of what the workflow would miss', () => {
  const edited = editField(removeField(type, 'fields.1'), 'fields.0', removeOption(type.fields[0], 'Fire'));
  assert.deepEqual(lostToWorkflow(type, edited, workflow), [
    'The option "Fire" is gone, but the rule of the transition from Open to Fire review needs it.',
    '"Height" is gone, but the transition "Close" from Open to Closed needs it.',
  ]);
});

test('each problem is found at its own field, and not at the section around it', () => {
  const { problems } = reviewType({ ...removeField(type, 'fields.0'), name: ' ' }, { workflow, sites: [], members: [] });
  assert.deepEqual(Object.keys(problems), ['name', 'fields.0.fields.0.showIf', 'fields.1.fields.1.showIf']);
  assert.deepEqual(findingsAt(problems, 'fields.0'), {});
  assert.deepEqual(Object.keys(findingsAt(problems, 'fields.0.fields.0')), ['showIf']);
  assert.deepEqual(findingsAt({ 'fields.10.label': 'Give this field a label.' }, 'fields.1'), {});
});
