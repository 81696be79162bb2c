import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ORDER_TESTS } from '../conditions/shape.js';
import { ask } from '../starters/parts.js';
import { formatAnswer } from './format.js';
import { defineKind } from './kinds/define.js';
import { FIELD_KINDS, KIND_SETTINGS, KINDS, readAnswer } from './kinds/index.js';

const ROOT = new URL('../../', import.meta.url);
const ANY_VALUES = ['Gate', 7, true, ['Gate'], [null], [{}], { name: 'Ana' }, { name: 7 }];

for (const [name, kind] of Object.entries(KINDS)) {
  test(`the kind ${name} has a complete declaration`, () => {
    assert.deepEqual(Object.keys(kind), Object.keys(defineKind({})), 'It declares a part that nothing reads.');
    assert.ok(kind.name && kind.icon, 'The builder needs a name and an icon.');
    assert.equal(Boolean(kind.read), kind.hasAnswer);
    assert.equal(kind.tests.includes('answered'), kind.hasAnswer);
    assert.equal(Boolean(kind.valueWords), kind.tests.includes('equals') && !kind.hasOptions);
    for (const order of ORDER_TESTS) assert.equal(kind.tests.includes(order), Boolean(kind.orderedAs));
    for (const [key, { schema, describe }] of Object.entries(kind.settings)) {
      assert.equal(typeof describe, 'function');
      assert.ok(schema && schema === KIND_SETTINGS[key].schema, `Kinds that share ${key} must share its schema.`);
    }
  });

  if (!kind.hasAnswer) continue;
  test(`the kind ${name} reads and words a value of any shape`, () => {
    const field = ask('asked', 'Asked', name, { options: ['Gate'] });
    for (const value of ANY_VALUES) {
      assert.notEqual(readAnswer(kind, value, field), undefined);
      assert.equal(typeof formatAnswer(field, value), 'string');
    }
  });
}

test('no source file branches on the name of a kind', () => {
  const branch = new RegExp(`\\bkind [!=]== '(${FIELD_KINDS.join('|')})'`);
  const sources = ['rules', 'api/src', 'app/src']
    .flatMap((folder) => readdirSync(new URL(folder, ROOT), { recursive: true }).map((path) => `${folder}/${path}`))
    .filter((path) => path.endsWith('.js') && !path.endsWith('.test.js'));
  const branching = sources.filter((path) => branch.test(readFileSync(new URL(path, ROOT), 'utf8')));
  assert.deepEqual(branching, []);
});
