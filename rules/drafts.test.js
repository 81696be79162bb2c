import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { contentOf, mergeDrafts, valueAt } from './drafts.js';

const photo = (id) => ({ id, kind: 'photo' });

test('edits to different parts of a draft are all kept', () => {
  const base = contentOf({ title: 'Theft', location: 'Gate', answers: { seen: true }, media: [photo('a'), photo('b')] });
  const mine = { ...base, title: 'Laptop stolen', media: [photo('a'), photo('b'), photo('c')] };
  const theirs = contentOf({ title: 'Theft', answers: { seen: false, constructor: 'x' }, media: [photo('b'), photo('d')] });
  assert.deepEqual(mergeDrafts(base, mine, theirs), {
    content: { title: 'Laptop stolen', answers: { seen: false, constructor: 'x' }, persons: [], media: [photo('b'), photo('c'), photo('d')] },
    clashes: [],
  });
});

test('whatever either device typed is in the merged draft or offered as a clash', () => {
  const words = fc.constantFrom(undefined, '', 'north', 'south', 'east');
  const draft = fc.record({ location: words, answers: fc.record({ a: words, toString: words }) }).map(contentOf);
  const property = fc.property(draft, draft, draft, (base, mine, theirs) => {
    const { content, clashes } = mergeDrafts(base, mine, theirs);
    for (const path of ['location', 'answers.a', 'answers.toString']) {
      const kept = [valueAt(content, path), clashes.find((clash) => clash.path === path)?.value];
      const typed = [mine, theirs].map((side) => valueAt(side, path)).filter((value) => value && value !== valueAt(base, path));
      for (const value of typed) assert.ok(kept.includes(value), `${value} was lost from ${path}`);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 2000 });
});
