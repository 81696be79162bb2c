import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { leafOf } from '../src/record/event.js';
import { FIELDS } from '../src/models/audit-event-pages.js';

const eventWith = (after) => ({ ...Object.fromEntries(FIELDS.map((field) => [field, null])), seq: 0, after, tag: 'not part of a leaf' });

test('a leaf is the RFC 8785 form of an event, without its tag', () => {
  const leaf = leafOf(eventWith({ 10: 1e21, 9: -0, é: '\u2028"\n', Z: [0.000001, true] }));
  assert.equal(
    leaf,
    '{"action":null,"actorId":null,"after":{"10":1e+21,"9":0,"Z":[0.000001,true],"é":"\u2028\\"\\n"},"at":null,"before":null,"device":null,' +
      '"entity":null,"entityId":null,"id":null,"incidentId":null,"orgId":null,"reason":null,"seq":0}'
  );
});

// RFC 8785 in its own words: JSON.stringify's numbers and strings, and keys in the order of their UTF-16 code units.
const reference = (value) => {
  if (Array.isArray(value)) return `[${value.map(reference)}]`;
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  const keys = Object.keys(value).sort();
  return `{${keys.map((key) => `${JSON.stringify(key)}:${reference(value[key])}`)}}`;
};

test('the leaf of any event is what RFC 8785 asks for', () => {
  const keys = fc.constantFrom('a', 'b', 'a1', '', '1', '10', 'toJSON', 'constructor', '__proto__', '"', '😀', '\uffff');
  const wide = fc.dictionary(fc.string({ unit: 'binary', maxLength: 3 }), fc.nat(), { minKeys: 201, maxKeys: 210 });
  const values = fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.dictionary(keys, fc.dictionary(keys, fc.jsonValue())), wide);
  const property = fc.property(values, (value) => {
    const { tag: _tag, ...fields } = eventWith(JSON.parse(JSON.stringify(value)));
    assert.equal(leafOf(fields), reference(fields));
  });
  fc.assert(property, { seed: 8785, numRuns: 1000 });
});

test('an event has the same leaf before it is stored as after', () => {
  const value = { b: undefined, at: new Date(0), list: [undefined, -0], inner: { gone: undefined } };
  assert.ok(leafOf(eventWith(value)).includes('"after":{"at":"1970-01-01T00:00:00.000Z","inner":{},"list":[null,0]}'));
});
