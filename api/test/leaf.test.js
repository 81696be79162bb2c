import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { canonical } from '../src/record/canonical.js';
import { quickHashOfEvent } from '../src/record/check/leaf.js';
import { FIELDS, hashOfLeaf, leafOf } from '../src/record/event.js';

const eventWith = (after) => ({ ...Object.fromEntries(FIELDS.map((field) => [field, null])), seq: 0, after, tag: 'not part of a leaf' });

test('a leaf is the RFC 8785 form of an event, without its tag', () => {
  const leaf = leafOf(eventWith({ 10: 1e21, 9: -0, é: '\u2028"\n', Z: [0.000001, true] }));
  assert.equal(
    leaf,
    '{"action":null,"actorId":null,"after":{"10":1e+21,"9":0,"Z":[0.000001,true],"é":"\u2028\\"\\n"},"at":null,"before":null,"device":null,' +
      '"entity":null,"entityId":null,"id":null,"incidentId":null,"orgId":null,"reason":null,"seq":0}'
  );
});

test("verify's quick hash of any event is the signer's", () => {
  const keys = fc.constantFrom('a', 'b', 'a1', '', '1', '10', 'toJSON', 'constructor', '"', '😀', '\uffff');
  const values = fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.dictionary(keys, fc.dictionary(keys, fc.jsonValue())));
  const property = fc.property(values, (value) => {
    const event = eventWith(JSON.parse(JSON.stringify(value)));
    assert.deepEqual(quickHashOfEvent(event), hashOfLeaf(leafOf(event)));
  });
  fc.assert(property, { seed: 8785, numRuns: 1000 });
});

test('a value has the same canonical form before it is stored as after', () => {
  const value = { b: undefined, at: new Date(0), list: [undefined, -0], inner: { gone: undefined } };
  assert.equal(canonical(value), '{"at":"1970-01-01T00:00:00.000Z","inner":{},"list":[null,0]}');
  assert.throws(() => canonical({ n: Infinity }), RangeError);
});
