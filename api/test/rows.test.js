import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ANA, BO, CASUALTIES, CY } from '#rules/cases/fixtures';
import { exportCase } from './support/bundle.js';
import { createOrganization } from './support/organization.js';
import { startServer } from './support/server.js';
import { faultsFoundIn } from './support/traffic.js';

const server = await startServer();
after(() => server.remove());

const org = await createOrganization(server);
const investigator = await org.invite('investigator');
const type = await org.director.post('/types', { ...org.type, id: undefined, name: 'Casualties', fields: CASUALTIES });
const open = async () => `/incidents/${(await org.file(org.director, { typeId: type.id, answers: { injured: [ANA, BO, CY] } })).id}`;
const correct = (member, path, reason, row) =>
  member.post(`${path}/corrections`, { baseVersion: 1, changes: {}, rows: [{ list: 'answers.injured', ...row }], reason });
const toldOf = async (path) => (await org.director.get(`${path}/audit?words=true`)).map(({ words }) => [words.sentence, ...words.details].join('\n'));

test('corrections of different rows sent at once all land, and History tells only what each changed', async () => {
  const path = await open();
  await correct(investigator, path, 'Not there', { rowId: '0', action: 'remove' });
  await Promise.all([
    correct(org.director, path, 'Nurse', { rowId: '1', action: 'change', values: { care: 'Stitches' } }),
    correct(investigator, path, 'Spelling', { rowId: '2', action: 'change', values: { name: 'Sy' } }),
  ]);
  const { answers, rowIds } = await org.director.get(path);
  assert.deepEqual([answers, rowIds], [{ injured: [{ name: 'Bo', care: 'Stitches' }, { name: 'Sy' }] }, { 'answers.injured': ['1', '2'] }]);
  assert.deepEqual((await toldOf(path)).slice(1).sort(), [
    '"Injured person 1" removed: Not there\nName: Ana\nCare: None',
    '"Injured person 1: Care" corrected from None to Stitches: Nurse',
    '"Injured person 2: Name" corrected from Cy to Sy: Spelling',
  ]);
  assert.equal(await faultsFoundIn(server), null);
});

test('the PDF marks the value that was corrected, and no other row', async () => {
  const path = await open();
  await correct(org.director, path, 'Nurse', { rowId: '0', action: 'change', values: { care: 'Stitches' } });
  await correct(org.director, path, 'Not there', { rowId: '1', action: 'remove' });
  const { text } = await exportCase(org.director, path.split('/').at(-1));
  assert.match(text, /Stitches Corrected\. See Corrections for the original\. Injured person 2 Name Cy Persons involved/);
  assert.match(text, /Injured person 1: Care Originally None Now Stitches Corrected by [^]{0,60}: Nurse/);
  assert.match(text, /Injured person Removed\. It said Name: Bo Care: None Corrected by [^]{0,60}: Not there/);
});

test("History tells a move's note once, and the same words again only if they were added again", async () => {
  const path = await open();
  await investigator.post(`${path}/transitions`, { from: 'Open', to: 'Closed', note: 'Gritted', answers: { injured: [ANA, BO] } });
  const telling = async () => (await toldOf(path)).filter((words) => words.includes('Gritted'));
  assert.deepEqual(await telling(), ['Moved from Open to Closed: Gritted']);
  await investigator.post(`${path}/notes`, { text: 'Gritted' });
  assert.equal((await telling()).length, 2);
});
