import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { STARTER_WORKFLOW } from '../starters/workflow.js';
import { checkWorkflow, closedStatusesOf, workflowInput } from '../workflows/definition.js';
import { describeWorkflowChanges } from './changes.js';
import { newWorkflow, workflowContent } from './content.js';
import { layOutWorkflow } from './diagram.js';
import { mergeWorkflows } from './merge.js';
import { successorOf } from './moves.js';
import { findRenames, touches } from './renames.js';
import {
  addStatus,
  addTransition,
  editStatus,
  editTransition,
  removeStatus,
  removeTransition,
  renameStatuses,
  shiftStatus,
  statusSettings,
} from './workflow.js';

const standard = workflowContent(STARTER_WORKFLOW);
const rename = (workflow, old, name) => editStatus(workflow, old, { ...statusSettings(workflow, old), name });
const withoutIds = (workflow) => ({ ...workflow, statusIds: null });

test('a new workflow can be published as it is', () => {
  assert.deepEqual(checkWorkflow(newWorkflow('Fleet')), {});
});

test('a renamed status keeps its transitions and due hours', () => {
  const renamed = rename(standard, 'Investigating', 'constructor');
  assert.deepEqual(checkWorkflow(renamed), {});
  assert.deepEqual(renamed.dueHours, { Open: 24, constructor: 168, 'In review': 72 });
  assert.deepEqual(rename(renamed, 'constructor', 'Investigating'), standard);
});

test('a status that closed cases only by being named Closed still does after a renaming', () => {
  assert.deepEqual(closedStatusesOf(rename({ ...standard, closedStatuses: null }, 'Closed', 'Done')), ['Done']);
});

test('an open status is added before the closing ones, and a closing one is never due', () => {
  const grown = addStatus(addStatus(newWorkflow('Fleet'), { name: 'Void', closes: true, dueHours: 2 }), { name: 'Repair', dueHours: 48 });
  assert.deepEqual(
    [grown.statuses, grown.closedStatuses, grown.dueHours],
    [['Open', 'Repair', 'Closed', 'Void'], ['Closed', 'Void'], { Repair: 48 }]
  );
});

test('a removed status takes its transitions and due hours with it', () => {
  const smaller = removeStatus(standard, 'In review');
  assert.deepEqual(checkWorkflow(smaller), {});
  assert.equal(JSON.stringify(smaller).includes('In review'), false);
});

test('without ids renamings are still recognized, even of every status at once, and a mere replacement is not', () => {
  const names = new Map(standard.statuses.map((status) => [status, `${status} (new)`]));
  assert.deepEqual([...findRenames(standard, withoutIds(renameStatuses(standard, names)))].sort(), [...names].sort());
  const replaced = addTransition(addStatus(removeStatus(standard, 'In review'), { name: 'Insurance' }), 'Open', 'Insurance');
  assert.equal(findRenames(standard, withoutIds(replaced)).size, 0);
});

test('a status that takes the place and the transitions of a removed one is a replacement, and its cases are not sent there', () => {
  const added = addStatus(removeStatus(standard, 'In review'), { name: 'Legal' });
  const links = standard.transitions.filter((transition) => touches(transition, 'In review'));
  const inPlace = (status) => (status === 'In review' ? 'Legal' : status);
  const replaced = links.reduce((workflow, { from, to }) => addTransition(workflow, inPlace(from), inPlace(to)), added);
  const told = describeWorkflowChanges(standard, replaced).filter((sentence) => sentence.includes('the status'));
  assert.deepEqual(told, ['Added the status "Legal".', 'Removed the status "In review".']);
  assert.equal(successorOf('In review', standard, replaced), null);
});

test('a renamed status is followed through several versions, even when it is moved and loses its transitions', () => {
  const second = rename(standard, 'On hold', 'Paused');
  const third = { ...shiftStatus(rename(second, 'Paused', 'Waiting'), 'Waiting', -1), transitions: [] };
  assert.deepEqual([successorOf('On hold', standard, third), successorOf('Paused', second, third)], ['Waiting', 'Waiting']);
});

test('cases follow a renamed status, and not a new one that took its old name', () => {
  const newer = addStatus(rename(standard, 'In review', 'Legal'), { name: 'In review' });
  assert.deepEqual(describeWorkflowChanges(standard, newer), ['Renamed the status "In review" to "Legal".', 'Added the status "In review".']);
  assert.equal(successorOf('In review', standard, newer), 'Legal');
  assert.equal(successorOf('Legal', newer, withoutIds(newer)), 'Legal');
});

const way = (label, more) => ({ from: 'Open', to: 'Closed', label, roles: ['director'], requiresFields: [], ...more });
const closingBy = (...transitions) => ({ ...newWorkflow('Fleet'), transitions });
const [quick, falseAlarm] = [way('Quick close'), way('False alarm', { requires: ['note'] })];
const twoWays = closingBy(quick, falseAlarm);

test('the review says which of two transitions to one status was removed or reworded', () => {
  assert.deepEqual(describeWorkflowChanges(twoWays, removeTransition(twoWays, 0)), ['Removed the transition "Quick close" from Open to Closed.']);
  assert.deepEqual(describeWorkflowChanges(twoWays, editTransition(twoWays, 0, { label: 'Done' })), [
    'The button of the transition "Quick close" from Open to Closed now reads "Done".',
  ]);
  const oneButton = closingBy(way('Close'), way('Close', { requires: ['note'] }));
  assert.equal(describeWorkflowChanges(oneButton, removeTransition(oneButton, 0)).length, 1);
});

test("one director's edit of a transition that another removed is a clash, and does not land on its neighbour", () => {
  const widened = editTransition(twoWays, 0, { roles: ['officer', 'director'] });
  const { merged, clashes } = mergeWorkflows(twoWays, removeTransition(twoWays, 0), widened);
  assert.deepEqual(merged.transitions, [falseAlarm]);
  assert.match(clashes[0].subject, /Quick close/);
});

test('two directors who each add a button to one status get both', () => {
  const duplicate = way('Duplicate', { roles: ['officer'] });
  const { merged, clashes } = mergeWorkflows(closingBy(quick), twoWays, closingBy(quick, duplicate));
  assert.deepEqual([merged.transitions, clashes], [[quick, falseAlarm, duplicate], []]);
});

test('a key taken out of requiresFields is no longer required of the types that it named', () => {
  const workflow = closingBy(way('Close', { requiresFieldsOf: { cause: ['00000000-0000-4000-8000-000000000001'] } }));
  assert.deepEqual(checkWorkflow(workflow), {});
  assert.deepEqual(workflowInput.parse(workflow).transitions, [way('Close')]);
});

test('cases are offered the status that theirs became, and never a closing one', () => {
  const newer = editStatus(rename(removeStatus(standard, 'On hold'), 'Open', 'New'), 'In review', { name: 'In review', closes: true });
  const successors = ['Open', 'Investigating', 'On hold', 'In review'].map((status) => successorOf(status, standard, newer));
  assert.deepEqual(successors, ['New', 'Investigating', null, null]);
});

test("a role's diagram has every status, and only that role's transitions", () => {
  const { boxes, arrows } = layOutWorkflow(standard, { width: 328, role: 'officer' });
  assert.deepEqual(
    boxes.map(({ status }) => status),
    standard.statuses
  );
  assert.deepEqual(
    arrows.map(({ from, to, way }) => [from, to, way]),
    [['On hold', 'Investigating', 'back']]
  );
});

test('in any diagram of 12 statuses, each line joins its two boxes, crosses none, and shares a track only with lines to the same status', () => {
  const statuses = Array.from({ length: 12 }, (_, index) => `${index} ${'Awaiting supervisor '.repeat(index % 4)}`.trim());
  const status = fc.constantFrom(...statuses);
  const transitions = fc.array(fc.record({ from: status, to: status, label: fc.string({ maxLength: 100 }) }), { maxLength: 30, size: 'max' });
  const property = fc.property(transitions, (links) => {
    const { width, height, boxes, arrows } = layOutWorkflow(workflowContent({ statuses, transitions: links }), { width: 328 });
    const isOn = ([x, y], name) => {
      const box = boxes[statuses.indexOf(name)];
      return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height + 0.001;
    };
    assert.equal(arrows.length, links.length);
    if (links.length <= 16) assert.ok(width < 328.001);
    for (const { from, to, points } of arrows) {
      assert.ok(isOn(points[0], from) && isOn(points.at(-1), to));
      assert.ok(points.every(([x, y]) => x > 0 && x < width && y > 0 && y < height));
    }
    const runs = arrows
      .filter(({ way }) => way !== 'down')
      .map(({ to, points: [, [x, start], [, end]] }) => ({ to, x, top: Math.min(start, end), bottom: Math.max(start, end) }));
    for (const run of runs) {
      assert.ok(run.x < boxes[0].x || run.x > boxes[0].x + boxes[0].width);
      assert.ok(runs.every((other) => other.to === run.to || other.x !== run.x || other.bottom < run.top || other.top > run.bottom));
    }
  });
  fc.assert(property, { seed: 3, numRuns: 100 });
});
