import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { STARTER_TYPES, STARTER_WORKFLOW } from '../starters/index.js';
import { ask, is } from '../starters/parts.js';
import { typeContent, workflowContent } from './content.js';
import { reviewType } from './review.js';
import { exportType, importType, MAX_IMPORT_LENGTH } from './transfer.js';

const organization = (siteNames, memberNames) => ({
  sites: siteNames.map((name) => ({ id: randomUUID(), name })),
  members: memberNames.map((displayName) => ({ id: randomUUID(), displayName, active: true })),
});
const home = organization(['Dock', 'Depot', 'Head office'], ['Ivo', 'Dana']);
const [dock, depot] = home.sites.map(({ id }) => id);
const type = typeContent({
  name: 'Spill 田中',
  fields: [ask('area', 'Area', 'section', { fields: [ask('tide', 'Tide', 'text', { showIf: { fieldKey: '$siteId', oneOf: [dock, depot] } })] })],
  automations: [{ name: 'Clean-up', when: null, assignTo: home.members[0].id }],
});
const workflow = workflowContent({
  name: 'Spills',
  statuses: ['Open', 'Closed'],
  transitions: [{ from: 'Open', to: 'Closed', roles: ['director'], requiresFields: [], when: { not: is('$siteId', dock) } }],
});
const file = exportType(type, workflow, home);

const refusal = (text) => {
  try {
    importType(text, home);
  } catch (problem) {
    return problem.fields.text;
  }
  return assert.fail('The file was accepted.');
};

test('every starter type comes back from its file unchanged', () => {
  for (const starter of STARTER_TYPES) {
    const expected = { type: typeContent(starter), workflow: workflowContent(STARTER_WORKFLOW), notes: [] };
    assert.deepEqual(importType(exportType(starter, STARTER_WORKFLOW, home), home), expected);
  }
});

test('a file names only the sites and members that it refers to', () => {
  const { sites, members } = JSON.parse(file);
  assert.deepEqual([Object.values(sites), Object.values(members)], [['Dock', 'Depot'], ['Ivo']]);
});

test("another organization's sites and members are matched by name", () => {
  const away = organization([' depot', 'DOCK'], ['ivo']);
  const imported = importType(file, away);
  assert.deepEqual(imported.type.fields[0].fields[0].showIf.oneOf, [away.sites[1].id, away.sites[0].id]);
  assert.deepEqual(imported.workflow.transitions[0].when, { not: is('$siteId', away.sites[1].id) });
  assert.equal(imported.type.automations[0].assignTo, away.members[0].id);
  assert.deepEqual(imported.notes, []);
});

test('an unknown site blocks publishing, and a name that two members share assigns to neither', () => {
  const away = organization(['Dock'], ['Ivo', 'Ivo']);
  const imported = importType(file, away);
  assert.deepEqual(imported.type.automations, [{ name: 'Clean-up', when: null }]);
  assert.match(imported.notes.join(' '), /no site named "Depot".*assigned cases to Ivo/);
  assert.deepEqual(Object.keys(reviewType(imported.type, { workflow, ...away }).problems), ['fields.0.fields.0.showIf']);
});

test('a byte order mark, Windows line ends and blank lines change nothing', () => {
  assert.deepEqual(importType(`\ufeff\r\n${file.replaceAll('\n', '\r\n')}\r\n`, home), { type, workflow, notes: [] });
});

test('a type by itself, as the API gives it, is imported without a workflow', () => {
  assert.deepEqual(importType(JSON.stringify({ ...type, id: randomUUID(), version: 7 }), home), { type, workflow: null, notes: [] });
});

test('a file that cannot be read is refused with the cause', () => {
  assert.match(refusal(' '), /Paste the text/);
  assert.match(refusal(file.slice(0, 200)), /not valid JSON/);
  assert.match(refusal(Buffer.from(file, 'utf16le').toString()), /UTF-8/);
  assert.match(refusal(file.replace('田中', '\ufffd')), /UTF-8/);
  assert.match(refusal('[1, 2]'), /not an exported incident type/);
  assert.match(refusal(file.replace('type/1', 'type/2')), /format/);
  assert.match(refusal(file.replace('"section"', '"tab"')), /At type\.fields\.0\.kind: Choose text/);
  assert.match(refusal('x'.repeat(MAX_IMPORT_LENGTH + 1)), /too long/);
});
