import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parse } from '../input.js';
import { is, need } from '../starters/parts.js';
import { clashingPaths, correctedCase, correctionFor, editableOf } from './changes.js';
import { correctionInput, decideCorrection } from './correct.js';
import { ANA, BO, CASUALTIES, CY, decided, director, filed, refusalOf, uuid } from './fixtures.js';
import { changedPaths, removedRows, revisionsOf } from './revisions.js';
import { idsAt, rowsAt, withRows } from './rows.js';
import { decideTransition } from './transition.js';

const LIST = 'answers.injured';
const persons = [
  { name: 'Dee', role: 'witness' },
  { name: 'Eli', role: 'suspect' },
];
const start = filed({ type: { fields: CASUALTIES }, content: { answers: { injured: [ANA, BO, CY] }, persons } });

let writes = 100;
const correct = (caseContext, request) =>
  decided(
    caseContext,
    decideCorrection,
    director,
    parse(correctionInput, { id: uuid(writes++), baseVersion: 1, changes: {}, reason: 'Asked', ...request })
  );

// What the correction screen sends when its form was opened on `base` and the device last saw `seen`.
const edit = (change, { list = LIST, base = start, seen = base } = {}) => {
  const editable = editableOf(base.incident);
  const content = withRows(editable, list, change(rowsAt(editable, list)));
  return { ...correctionFor(base.type, { base: base.incident, content }, seen.incident, uuid(writes++)), baseVersion: seen.incident.version };
};
const changing = (place, values) => (rows) => rows.map((row, index) => (index === place ? { ...row, ...values } : row));
const removing = (place) => (rows) => rows.filter((_row, index) => index !== place);
const adding = (row) => (rows) => [...rows, row];

const injuredAfter = (...requests) => requests.reduce(correct, start).incident.answers.injured;
const statusAfter = (first, second) => refusalOf(() => correct(correct(start, first), second))?.status;
const originals = (incident) =>
  Object.fromEntries(Object.entries(revisionsOf(incident)).flatMap(([path, { corrected, original }]) => (corrected ? [[path, original]] : [])));

test('two members correct different rows, or different values of one row, and both corrections stand', () => {
  const [first, second] = [edit(changing(0, { care: 'Ice' })), edit(changing(1, { care: 'Stitches' }))];
  assert.deepEqual(injuredAfter(first, second, edit(changing(0, { name: 'Anna' }))), [
    { name: 'Anna', care: 'Ice' },
    { ...BO, care: 'Stitches' },
    CY,
  ]);
});

test('a correction finds its row after a colleague has removed an earlier one and added another', () => {
  const mine = edit((rows) => adding({ name: 'Gus' })(changing(1, { care: 'Stitches' })(rows)));
  assert.deepEqual(injuredAfter(edit(removing(0)), edit(adding({ name: 'Fay' })), mine), [
    { ...BO, care: 'Stitches' },
    CY,
    { name: 'Fay' },
    { name: 'Gus' },
  ]);
});

test('persons are rows too, and are judged as in a report', () => {
  const onPersons = (change) => edit(change, { list: 'persons' });
  const { incident } = [onPersons(removing(0)), onPersons(changing(1, { contact: ' 555 ' }))].reduce(correct, start);
  assert.deepEqual(incident.persons, [{ name: 'Eli', role: 'suspect', contact: '555' }]);
  assert.deepEqual(Object.keys(refusalOf(() => correct(start, onPersons(adding({ name: 'Fay' })))).fields), ['persons.2.role']);
});

test('corrections conflict on the same value, and on a row that one of them removes', () => {
  const [changed, removed] = [edit(changing(1, { care: 'Ice' })), edit(removing(1))];
  const whole = { changes: { answers: { injured: [ANA] } } };
  const pairs = [
    [changed, edit(changing(1, { care: 'Rest' }))],
    [changed, removed],
    [removed, changed],
    [changed, whole],
    [whole, changed],
  ];
  assert.deepEqual(
    pairs.map((pair) => statusAfter(...pair)),
    [409, 409, 409, 409, 409]
  );
});

test('whoever changed a row that was removed meanwhile is told, and can put it back whole', () => {
  const seen = correct(start, edit(removing(1)));
  const request = edit(changing(1, { care: 'Ice' }), { seen });
  const paths = changedPaths(seen.incident, correctedCase(start.type, seen.incident, request));
  assert.deepEqual(clashingPaths(paths, start.incident, seen.incident), [`${LIST}.1`]);
  assert.deepEqual(correct(seen, request).incident.answers.injured, [ANA, CY, { name: 'Bo', care: 'Ice' }]);
});

test('revisions keep only the changed value, and a removed row as it was first reported', () => {
  const changed = correct(start, edit(changing(1, { care: 'Ice' })));
  assert.deepEqual([originals(changed.incident), changed.incident.rowIds], [{ [`${LIST}.1.care`]: 'None' }, {}]);
  const { incident } = correct(changed, edit(removing(1), { base: changed }));
  assert.deepEqual([Object.keys(incident.revisions), removedRows(incident, LIST)], [[`${LIST}.1`], [{ path: `${LIST}.1`, original: BO }]]);
});

test('a repeat can still be replaced whole, and its rows keep their ids', () => {
  const { incident } = correct(start, { changes: { answers: { injured: [{ ...BO, care: 'Ice' }, CY] } } });
  assert.deepEqual([idsAt(incident, LIST), originals(incident)], [['1', '2'], { [`${LIST}.0`]: ANA, [`${LIST}.1.care`]: 'None' }]);
  assert.deepEqual(injuredAfter({ changes: { answers: { injured: [CY, BO, ANA] } } }), [CY, BO, ANA]);
});

test('a row that is given in a move gets an id, and is no correction', () => {
  const { incident } = decided(start, decideTransition, director, {
    from: 'Open',
    to: 'Closed',
    answers: { injured: [ANA, BO, CY, { name: 'Fay' }] },
  });
  assert.deepEqual([new Set(idsAt(incident, LIST)).size, originals(incident)], [4, {}]);
});

test("a move that fills a gap in one row leaves a colleague's correction of another", () => {
  const { rows } = edit(changing(2, { care: 'Rest' }));
  const { incident, steps } = decided(correct(start, edit(removing(0))), decideTransition, director, { from: 'Open', to: 'Closed', rows });
  assert.deepEqual([incident.answers.injured, steps.length], [[BO, { ...CY, care: 'Rest' }], 1]);
});

test('a repeat that 1.0.0 corrected whole is told by its rows, and keeps its originals through later corrections', () => {
  const revisions = { [LIST]: { corrected: true, original: [ANA, BO, CY], version: 2, writeId: uuid(70) } };
  const incident = { ...start.incident, rowIds: undefined, version: 2, revisions, answers: { injured: [{ ...BO, care: 'Ice' }, CY] } };
  const released = { ...start, incident };
  assert.deepEqual(originals(incident), { [`${LIST}.0.care`]: 'None', [`${LIST}.removed-0`]: ANA });
  const later = correct(released, edit(changing(0, { care: 'Rest' }), { base: released }));
  assert.deepEqual(originals(later.incident), originals(incident));
  assert.equal(refusalOf(() => correct(later, edit(changing(1, { care: 'Ice' })))).status, 409);
});

test('a change to rows is refused if its list is also replaced, is no repeat, or is no longer asked', () => {
  const fields = [need('injury', 'Injury?', 'yesno'), { ...CASUALTIES[0], showIf: is('injury') }];
  const unhurt = filed({ type: { fields } });
  const add = (list) => [{ list, rowId: 'a', action: 'add', values: CY }];
  const problems = (caseContext, request) => Object.keys(refusalOf(() => correct(caseContext, request)).fields);
  assert.deepEqual(problems(start, { changes: { answers: { injured: [ANA] } }, rows: add(LIST) }), ['rows']);
  assert.deepEqual(problems(unhurt, { rows: add('answers.injury') }), ['answers.injury']);
  assert.deepEqual(problems(unhurt, { changes: { title: 'Fall' }, rows: add(LIST) }), [LIST]);
});

test('however stale corrections interleave, none that is accepted touches a row that it did not name, and every original survives', () => {
  const step = fc.record({ action: fc.constantFrom('change', 'remove', 'add'), place: fc.nat(5), age: fc.nat(3) });
  const property = fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
    const versions = [start];
    let expected = [ANA, BO, CY];
    steps.forEach(({ action, place, age }, turn) => {
      const base = versions[Math.max(versions.length - 1 - age, 0)];
      const target = rowsAt(base.incident, LIST)[place % 3];
      if (!target && action !== 'add') return;
      const make = (at) => ({ change: changing(at, { care: `Care ${turn}` }), remove: removing(at), add: adding({ name: `New ${turn}` }) })[action];
      const refusal = refusalOf(() => void versions.push(correct(versions.at(-1), edit(make(place % 3), { base }))));
      if (refusal) assert.deepEqual([refusal.status, age > 0], [409, true]);
      else expected = make(expected.findIndex(({ name }) => name === target?.name))(expected);
      assert.deepEqual(rowsAt(versions.at(-1).incident, LIST), expected);
    });
    const { incident } = versions.at(-1);
    [ANA, BO, CY].forEach((row, id) => {
      const present = rowsAt(incident, LIST)[idsAt(incident, LIST).indexOf(String(id))];
      const care = incident.revisions[`${LIST}.${id}.care`];
      const first = present ? { ...present, ...(care && { care: care.original }) } : incident.revisions[`${LIST}.${id}`].original;
      assert.deepEqual({ care: null, ...first }, { care: null, ...row });
    });
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});
