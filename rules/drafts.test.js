import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { suggestTitle } from './cases/content.js';
import {
  asShown,
  contentOf,
  digestOf,
  isUndecided,
  mergeDrafts,
  partsOf,
  unsaidParts,
  contentAt,
  withChoice,
  withEdit,
  withoutMedia,
} from './drafts.js';
import { ask, is } from './starters/parts.js';

const photo = (id) => ({ id, kind: 'photo' });

test('edits to different parts of a draft are all kept', () => {
  const base = contentOf({ title: 'Theft', location: 'Gate', answers: { seen: true }, media: [photo('a'), photo('b')] });
  const mine = { ...base, title: 'Laptop stolen', media: [photo('a'), photo('b'), photo('c')] };
  const theirs = contentOf({ title: 'Theft', answers: { seen: false, constructor: 'x' }, media: [photo('b'), photo('d')] });
  assert.deepEqual(mergeDrafts(base, mine, theirs), {
    content: { title: 'Laptop stolen', answers: { seen: false, constructor: 'x' }, persons: [], media: [photo('b'), photo('d'), photo('c')] },
    clashes: [],
  });
});

test('whatever either device typed is in the merged draft or offered as a clash', () => {
  const words = fc.constantFrom(undefined, '', 'north', 'south', 'east');
  const draft = fc.record({ location: words, answers: fc.record({ a: words, toString: words }) }).map(contentOf);
  const property = fc.property(draft, draft, draft, (base, mine, theirs) => {
    const { content, clashes } = mergeDrafts(base, mine, theirs);
    for (const path of ['location', 'answers.a', 'answers.toString']) {
      const kept = [contentAt(content, path), clashes.find((clash) => clash.path === path)?.value];
      const typed = [mine, theirs].map((side) => contentAt(side, path)).filter((value) => value && value !== contentAt(base, path));
      for (const value of typed) assert.ok(kept.includes(value), `${value} was lost from ${path}`);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 2000 });
});

const type = {
  name: 'Injury',
  defaultSeverity: 'medium',
  fields: [
    ask('cause', 'Cause', 'choice', { required: true, options: ['Fall', 'Fall from height'] }),
    ask('role', 'Role', 'text'),
    ask('treated', 'Treated?', 'yesno'),
    ask('hospital', 'Hospital', 'text', { showIf: is('treated') }),
    ask('injured', 'Injured person', 'repeat', { fields: [ask('name', 'Name', 'text'), ask('part', 'Part', 'text'), ask('age', 'Age', 'number')] }),
  ],
};

test('a file on this device leaves a draft only when the other device names it as removed', () => {
  const mine = contentOf({ media: [photo('a'), photo('b')] });
  const theirs = withoutMedia(contentOf({}), ['b']);
  const { content } = mergeDrafts(mine, mine, theirs, { filesHere: mine.media });
  assert.deepEqual([content.media, content.removedMedia], [[photo('a')], ['b']]);
});

test('a device with no changes of its own takes the other’s draft exactly, so that it has nothing to send back', () => {
  const base = contentOf({ media: [photo('a'), photo('b')], persons: [{ name: 'Ann' }] });
  const theirs = contentOf({ media: [photo('c'), photo('b'), photo('a')], persons: [{ name: 'Bo' }, { name: 'Ann' }] });
  assert.deepEqual(mergeDrafts(base, base, theirs, { filesHere: base.media }).content, theirs);
});

const ANN = { name: 'Ann', part: 'Hand', age: 30 };
const [BO, CY] = [{ name: 'Bo' }, { name: 'Cy' }];

for (const [behaviour, sides, merged] of [
  ['rows that each device added all stay', [[ANN], [ANN, BO], [ANN, CY]], [ANN, BO, CY]],
  ['a row that both added stays once', [undefined, [BO], [CY, BO]], [BO, CY]],
  ['a blank row that each filled in becomes two', [[{}], [BO], [CY]], [BO, CY]],
  [
    'changes to different answers of a row are put together',
    [[ANN], [{ ...ANN, age: 31 }], [BO, { ...ANN, part: 'Arm' }]],
    [{ name: 'Ann', part: 'Arm', age: 31 }, BO],
  ],
  ['a removed row goes', [[ANN, BO], [BO], [ANN, BO, CY]], [BO, CY]],
  ['a removed row that the other device changed stays', [[ANN], undefined, [{ ...ANN, age: 31 }]], [{ ...ANN, age: 31 }]],
]) {
  test(behaviour, () => {
    const { content, clashes } = mergeDrafts(...sides.map((rows) => contentOf({ persons: rows, answers: { injured: rows } })));
    assert.deepEqual([content.persons, content.answers.injured, clashes], [merged, merged, []]);
  });
}

const VICTIM = { name: 'Jon', role: 'victim' };

for (const [which, before, myRow, theirRow] of [
  ['the same answer', ANN, { ...ANN, age: 31 }, { ...ANN, age: 32 }],
  ['the name', VICTIM, { ...VICTIM, name: 'John' }, { ...VICTIM, name: 'Jon Lee' }],
  ['the name and the contact', VICTIM, { ...VICTIM, name: 'John' }, { ...VICTIM, contact: '555' }],
]) {
  test(`when two devices change ${which} of one row, the author chooses a version, and no choice drops a row that was added`, () => {
    const { content, clashes } = mergeDrafts(...[[before], [myRow, BO], [theirRow, CY]].map((persons) => contentOf({ persons })));
    assert.deepEqual(clashes, [{ path: 'persons', value: theirRow, myRow }]);
    const [mine, theirs, both] = ['mine', 'theirs', 'both'].map((choice) => withChoice(content, clashes[0], choice));
    assert.deepEqual(
      [mine, theirs, both].map(({ persons }) => new Set(persons)),
      [[myRow], [theirRow], [myRow, theirRow]].map((rows) => new Set([...rows, BO, CY]))
    );
    assert.deepEqual([isUndecided(content, clashes[0]), isUndecided(mine, clashes[0])], [true, false]);
  });
}

test('whatever either device typed into a row is in the merged rows', () => {
  const row = fc.record({ name: fc.constantFrom('Ann', 'Bo', 'Cy'), part: fc.constantFrom('Hand', 'Arm'), age: fc.nat(2) }, { requiredKeys: [] });
  const rows = fc.array(row, { maxLength: 3 });
  const property = fc.property(rows, rows, rows, (base, mine, theirs) => {
    const merged = mergeDrafts(...[base, mine, theirs].map((persons) => contentOf({ persons }))).content.persons;
    const has = (list, [key, value]) => list.some((other) => other[key] === value);
    for (const entry of [...mine, ...theirs].flatMap(Object.entries)) assert.ok(has(base, entry) || has(merged, entry), `${entry} was lost`);
  });
  fc.assert(property, { seed: 7, numRuns: 3000 });
});

test('a title that nobody typed is suggested anew, and gives way to one that was typed', () => {
  const titled = (parts) => contentOf({ ...parts, title: suggestTitle(type, parts) });
  const [base, mine, theirs] = [{}, { location: 'Gate 3' }, { answers: { cause: 'Fall' } }].map(titled);
  assert.deepEqual(mergeDrafts(base, mine, theirs, { type }), { content: titled({ ...mine, answers: theirs.answers }), clashes: [] });
  const { content, clashes } = mergeDrafts(base, mine, { ...theirs, title: 'Ann fell' }, { type });
  assert.deepEqual([content.title, clashes], ['Ann fell', []]);
});

test('an edit of an older copy undoes nothing that came since', () => {
  const before = contentOf({ location: 'Gate' });
  const present = { ...before, answers: { role: 'Driver' }, media: [photo('a')] };
  assert.deepEqual(withEdit(present, before, { ...before, location: 'Roof' }), { ...present, location: 'Roof' });
});

test('a version has one digest, whatever the order of its keys', () => {
  const digests = [
    { a: 1, b: [{ c: 2, d: 3 }] },
    { b: [{ d: 3, c: 2 }], a: 1, e: null },
    { a: 1, b: [{ c: 2, d: 4 }] },
  ].map(digestOf);
  assert.deepEqual([digests[0] === digests[1], digests[0] === digests[2]], [true, false]);
});

test('an answer that its form now hides is not shown', () => {
  assert.deepEqual(asShown(contentOf({ answers: { treated: false, hospital: 'St Mary' } }), type).answers, { treated: false });
});

test('each change that a case was submitted without is found, and nothing else is', () => {
  const filed = { severity: 'medium', siteId: 'north', location: 'Gate 31', occurredAt: '2027-01-06T09:00:00.000Z', title: 'Ann fell' };
  const base = contentOf({ ...filed, answers: { cause: 'Fall from height', injured: [ANN] } });
  const unsaid = (changes, answers) => {
    const content = { ...base, ...changes, answers: { ...base.answers, ...answers } };
    return unsaidParts(base, { content, base, typed: partsOf(content) }, type);
  };
  for (const [path, value] of Object.entries({ severity: 'low', siteId: 'south', occurredAt: '2027-01-06T08:00:00Z', location: 'Gate 3' })) {
    assert.deepEqual(unsaid({ [path]: value }), [path]);
  }
  for (const [key, value] of Object.entries({ role: 'Driver', cause: 'Fall', treated: false, injured: [ANN, BO] })) {
    assert.deepEqual(unsaid({}, { [key]: value }), [`answers.${key}`]);
  }
  assert.deepEqual(unsaid({ persons: [{ role: 'witness' }], title: suggestTitle(type, base) }, { hospital: 'Withdrawn' }), []);
});
