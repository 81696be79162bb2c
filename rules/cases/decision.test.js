import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { describeCondition } from '../conditions/describe.js';
import { compileForm } from '../forms/compile.js';
import { checkType, typeInput } from '../forms/definition.js';
import { answerRows } from '../forms/format.js';
import { check, parse } from '../input.js';
import { Problem } from '../problem.js';
import { STARTER_TYPES, STARTER_WORKFLOW } from '../starters/index.js';
import { is } from '../starters/parts.js';
import { actionsFor } from '../workflows/actions.js';
import { checkWorkflow, warningsForWorkflow } from '../workflows/definition.js';
import { decideAssignment } from './assign.js';
import { checkReport, suggestTitle } from './content.js';
import { correctionInput, decideCorrection } from './correct.js';
import { colleague, director, filed, INJURED, investigator, NOW, refusalOf, reporter, reportWith, step, decided, uuid } from './fixtures.js';
import { decideTransition } from './transition.js';

const members = fc.constantFrom(reporter, colleague, investigator, director);
const answers = fc.constantFrom({}, INJURED, { injury: false }, { cause: 'Ice' }, { cause: null }, { loss: 5000 }, { loss: 0 });
const changes = fc.record({ answers, severity: fc.constantFrom('low', 'critical'), location: fc.constantFrom('', 'Gate 4') }, { requiredKeys: [] });
const requests = fc.oneof(
  fc.tuple(fc.constant(decideTransition), fc.record({ to: fc.constantFrom('Open', 'Working', 'Closed'), answers })),
  fc.tuple(fc.constant(decideCorrection), fc.record({ changes, reason: fc.constant('Checked') })),
  fc.tuple(fc.constant(decideAssignment), fc.record({ assigneeId: members.map(({ id }) => id) }))
);

const busyCase = () =>
  filed({
    type: { automations: [{ name: 'Hospital', when: is('treated'), severityAtLeast: 'high', assignTo: investigator.id }] },
    workflow: {
      dueHours: { Working: 5 },
      transitions: [
        step('Open', 'Working', { roles: ['officer', 'investigator'] }),
        step('Open', 'Closed', { when: { not: { fieldKey: 'loss', gt: 100 } }, notBy: ['assignee'] }),
        step('Working', 'Closed', { requiresFields: ['cause'], requires: ['assignee'] }),
        step('Closed', 'Open'),
      ],
    },
  });

const forRandomHistories = (seed, visit) => {
  const property = fc.property(fc.array(fc.tuple(members, requests), { minLength: 5, maxLength: 25 }), (history) => {
    let caseContext = busyCase();
    const log = [...caseContext.steps];
    for (const [actor, [decide, request]] of history) {
      const { status: from, version: baseVersion } = caseContext.incident;
      const refusal = refusalOf(() => {
        caseContext = decided(caseContext, decide, actor, { from, baseVersion, ...request });
        log.push(...caseContext.steps);
      });
      assert.ok(!refusal || refusal instanceof Problem, refusal);
      visit(caseContext, log, actor);
    }
  });
  fc.assert(property, { seed, numRuns: 100 });
};

test('after any history, replaying the steps rebuilds the case, one version at a time', () => {
  forRandomHistories(1, ({ incident }, log) => {
    const replayed = JSON.parse(JSON.stringify(log)).reduce((state, { before, after }, index) => {
      assert.deepEqual([{ ...state, ...before }, after.version], [state, index + 1]);
      return { ...state, ...after };
    }, {});
    assert.deepEqual({ ...replayed, number: null }, incident);
  });
});

test('after any history, a transition is accepted exactly when it is offered with nothing missing', () => {
  forRandomHistories(2, (caseContext, _log, actor) => {
    const ready = actionsFor(caseContext, actor).filter(({ needs }) => !needs.fields.length && !needs.assignee);
    const accepted = caseContext.workflow.statuses.filter(
      (to) => !refusalOf(() => decided(caseContext, decideTransition, actor, { from: caseContext.incident.status, to }))
    );
    assert.deepEqual(
      ready.map(({ to }) => to),
      accepted
    );
  });
});

const ODD = [
  null,
  true,
  0,
  -1,
  1.5,
  '',
  ' ',
  'constructor',
  '$severity',
  'repeat',
  'section',
  [],
  [null],
  [[]],
  {},
  { toString: 1 },
  [{ toString: 1 }],
];
const junk = fc.oneof(fc.constantFrom(...ODD, { name: { toString: 1 } }, { not: null }, { all: [null] }), fc.jsonValue({ maxDepth: 2 }));

// Replaces one part of a valid input, at any depth, so that the junk gets past the outer checks.
const spoil = (value, [turn, ...turns], part) => {
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (turn === undefined || keys.length === 0) return part;
  const key = keys[turn % keys.length];
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: spoil(value[key], turns, part) });
};
const spoiled = (valid) => fc.tuple(fc.array(fc.noBias(fc.nat(99)), { maxLength: 8 }), junk).map(([turns, part]) => spoil(valid, turns, part));

test('no type or workflow of any shape makes a check throw, and one that passes can be used', () => {
  const types = fc.oneof(...STARTER_TYPES.map(({ fields, automations }) => spoiled({ fields, automations })));
  const workflow = spoiled({ ...STARTER_WORKFLOW, transitions: [step('Open', 'Closed', { when: is('injury'), requiresFields: ['name'] })] });
  const property = fc.property(types, workflow, (given, graph) => {
    assert.equal(typeof checkWorkflow(graph, STARTER_TYPES), 'object');
    assert.equal(typeof warningsForWorkflow(graph, STARTER_TYPES), 'object');
    if (Object.keys(checkType(given)).length) return;
    const type = parse(typeInput, { ...given, name: 'T', workflowId: uuid(1) });
    assert.equal(typeof checkReport(reportWith(), { type, now: NOW }).remaining, 'number');
    for (const { when } of type.automations) assert.equal(typeof describeCondition(when, { form: compileForm(type.fields) }), 'string');
  });
  fc.assert(property, { seed: 3, numRuns: 1000 });
});

test('no report or correction of any shape makes the rules throw anything but a Problem', () => {
  const [, injury, , , violence] = STARTER_TYPES;
  const fields = [...injury.fields.slice(0, 3), ...violence.fields];
  const injured = [{ name: 'Ana', treatment: 'None', bodyParts: ['Arm'] }];
  const given = {
    injury: true,
    injuryDetails: 'Cut',
    injured,
    behaviour: ['Threat'],
    ongoing: false,
    weapon: false,
    description: 'x',
    aggressor: { name: 'Bo' },
  };
  const report = reportWith({ answers: given, persons: [{ name: 'Bo', role: 'suspect' }] });
  const caseContext = filed({ type: { fields, automations: injury.automations }, content: report });
  const { typeId: _typeId, ...correctable } = report;

  const property = fc.property(spoiled(report), spoiled(given), spoiled(correctable), (content, typed, changed) => {
    assert.equal(typeof checkReport(content, { type: caseContext.type, now: NOW }).remaining, 'number');
    assert.equal(typeof suggestTitle(caseContext.type, { ...content, answers: typed }), 'string');
    for (const { text } of answerRows(compileForm(fields), typed)) assert.equal(typeof text, 'string');
    for (const each of [changed, { answers: typed }]) {
      const { data } = check(correctionInput, { baseVersion: 1, reason: 'Checked', changes: each });
      const refusal = data && refusalOf(() => decided(caseContext, decideCorrection, director, data));
      assert.ok(!refusal || refusal instanceof Problem, refusal);
    }
  });
  fc.assert(property, { seed: 4, numRuns: 1500 });
});
