import fs from 'node:fs';
import { createOrganization } from '../api/test/support/organization.js';
import { ask } from '../rules/starters/parts.js';
import { addQuestion, openBuilder, pickCondition } from './support/builders.js';
import { boxOf, press, pressRow, select, sheetOf, shown, showTab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fillReport, startReport } from './support/report.js';

const createSpill = (org, more) =>
  org.director.post('/types', {
    name: 'Spill',
    defaultSeverity: 'low',
    workflowId: org.workflow.id,
    fields: [
      ask('substance', 'Substance', 'choice', { options: ['Water', 'Acid'] }),
      ask('litres', 'Litres', 'number', { showIf: { fieldKey: 'substance', equals: 'Acid' } }),
    ],
    ...more,
  });

const publish = async (page, version) => {
  await press(page, 'Review');
  await press(page, `Publish version ${version}`);
};

test('a rule still fires after its question and option are reworded', async ({ org, device }) => {
  await createSpill(org);
  const page = await device(org.director);
  await openBuilder(page, 'Incident types', 'Spill');
  await pressRow(page, 'Substance');
  await boxOf(page, 'Label').fill('What leaked?');
  await boxOf(page, 'Option 2').fill('Corrosive liquid');
  await press(page, 'Done');
  await expect(shown(page, 'Show when What leaked is Corrosive liquid')).toBeVisible();
  await publish(page, 2);
  await expect(shown(page, 'Version 2 is in use')).toBeVisible();

  const phone = await device(await org.invite('officer'));
  await startReport(phone, 'Spill');
  await fillReport(phone, { choose: { 'What leaked?': 'Corrosive liquid' } });
  await expect(boxOf(phone, 'Litres')).toBeVisible();
});

test('the builder names what needs an option or a question, and publishes nothing broken', async ({ org, device }) => {
  const transitions = [{ from: 'Open', to: 'Closed', label: 'Close', roles: ['director'], requiresFields: ['substance'] }];
  const workflow = await org.director.post('/workflows', { name: 'Spills', statuses: ['Open', 'Closed'], transitions });
  const automations = [{ name: 'Acid alarm', when: { fieldKey: 'substance', oneOf: ['Acid'] }, severityAtLeast: 'high' }];
  const spill = await createSpill(org, { workflowId: workflow.id, automations });
  const page = await device(org.director);
  await openBuilder(page, 'Incident types', 'Spill');
  await pressRow(page, 'Substance');

  await test.step('a question', async () => {
    await press(page, 'Remove');
    await expect(sheetOf(page).getByRole('listitem')).toContainText([
      'The rule that shows "Litres"',
      'The automation "Acid alarm"',
      'The transition "Close"',
    ]);
    await press(page, 'Dismiss');
  });

  await test.step('an option, removed anyway', async () => {
    await press(page, 'Remove the option Acid');
    await expect(sheetOf(page).getByRole('listitem')).toContainText(['The rule that shows "Litres"', 'The automation "Acid alarm"']);
    await press(page, 'Remove anyway');
    await press(page, 'Done');
    await press(page, 'Review');
    await expect(page.getByRole('button', { name: '2 problems to fix first' })).toBeDisabled();
    expect((await org.director.get(`/types/${spill.id}`)).version).toBe(1);
  });

  await test.step('each problem leads to its place', async () => {
    await pressRow(page, 'Litres');
    await expect(page.getByRole('alert').filter({ hasText: '"Substance" has no option "Acid".' })).toBeVisible();
    await pressRow(page, 'Substance is Acid');
    await pickCondition(page, 'Substance', 'Water');
    await press(page, 'Done');
    await expect(page.getByRole('button', { name: '1 problem to fix first' })).toBeVisible();
  });
});

test('cases in a renamed status are moved to the new name, or go on under the old one', async ({ org, device }) => {
  const [waiting, working] = [await org.file(org.director), await org.file(org.director)];
  await org.director.post(`/incidents/${working.id}/transitions`, { from: 'Open', to: 'Investigating' });
  const page = await device(org.director);
  await openBuilder(page, 'Workflows', 'Standard');
  for (const [old, name] of [
    ['Open', 'New'],
    ['Investigating', 'Under inquiry'],
  ]) {
    await page.getByRole('group', { name: old, exact: true }).getByRole('button').first().click();
    await boxOf(page, 'Name').fill(name);
    await press(page, 'Apply');
  }
  await press(page, 'Review');
  await expect(page.getByRole('listitem')).toContainText([
    'Renamed the status "Open" to "New".',
    'Renamed the status "Investigating" to "Under inquiry".',
  ]);
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await press(page, 'Publish version 2');

  await expect(page.getByRole('button', { name: '1 case in Investigating: Under inquiry' })).toBeVisible();
  await select(page, '1 case in Open', 'Leave them as they are');
  await press(page, 'Move 1 case');
  await expect(shown(page, 'still governs 1 open case')).toBeVisible();

  expect(await org.director.get('/incidents?status=Under inquiry')).toMatchObject([{ id: working.id }]);
  expect(await org.director.get('/incidents?status=Open')).toMatchObject([{ id: waiting.id }]);
  for (const [{ id }, from] of [
    [waiting, 'Open'],
    [working, 'Under inquiry'],
  ]) {
    expect((await org.director.post(`/incidents/${id}/transitions`, { from, to: 'Closed' })).closedAt).toBeTruthy();
  }
});

test("a 409 shows what the other director changed, and loses nobody's edits", async ({ org, device }) => {
  const spill = await createSpill(org);
  const other = await org.invite('director', 'Omar Other');
  const page = await device(org.director);
  await openBuilder(page, 'Incident types', 'Spill');
  await addQuestion(page, { label: 'Cleaned up?', kind: 'Yes or no' });
  await pressRow(page, 'Litres');
  await boxOf(page, 'Label').fill('Volume');
  await press(page, 'Done');
  await press(page, 'Review');

  // The other director gets in between the press and its arrival.
  const [substance, litres] = spill.fields;
  const fields = [substance, { ...litres, label: 'Amount in litres' }, ask('drain', 'Reached a drain?', 'yesno')];
  await page.route(`**/types/${spill.id}`, (route) => other.put(`/types/${spill.id}`, { ...spill, fields }).then(() => route.continue()), {
    times: 1,
  });
  await press(page, 'Publish version 2');

  await expect(shown(page, 'Omar Other published version 2 first')).toBeVisible();
  await expect(page.getByRole('list', { name: 'What they changed' })).toContainText('Added the question "Reached a drain?".');
  await page.getByRole('radio', { name: 'Keep theirs' }).click();
  await press(page, 'Combine both');
  await press(page, 'Publish version 3');
  await expect(shown(page, 'Version 3 is in use')).toBeVisible();
  const labels = (await org.director.get(`/types/${spill.id}`)).fields.map(({ label }) => label);
  expect(labels.sort()).toEqual(['Amount in litres', 'Cleaned up?', 'Reached a drain?', 'Substance']);
});

test('a removed question never lends its key to a new one, and an old version can be restored and archived', async ({ org, device }) => {
  const spill = await createSpill(org);
  await org.director.put(`/types/${spill.id}`, { ...spill, fields: spill.fields.slice(0, 1) });
  const newest = () => org.director.get(`/types/${spill.id}`);
  const page = await device(org.director);
  await openBuilder(page, 'Incident types', 'Spill');
  await addQuestion(page, { label: 'Litres' });
  await publish(page, 3);
  await expect(shown(page, 'Version 3 is in use')).toBeVisible();
  expect((await newest()).fields[1].key).toBe('litres2');

  await press(page, 'More');
  await pressRow(page, 'Versions');
  await pressRow(page, 'Version 1');
  await showTab(page, 'Form');
  await expect(page.getByRole('radio', { name: 'Acid' })).toBeVisible();
  await press(page, 'Restore this version');
  await press(page, 'Publish version 4');
  await expect(shown(page, 'Version 4 is in use')).toBeVisible();
  expect((await newest()).fields).toEqual(spill.fields);

  await press(page, 'More');
  await pressRow(page, 'Archive');
  await press(page, 'Archive');
  await expect(shown(page, 'Version 5 is archived')).toBeVisible();
});

test('a type is exported with its workflow and imported by another organization', async ({ server, org, device }) => {
  const transitions = [{ from: 'Open', to: 'Closed', roles: ['director'], requiresFields: ['substance'] }];
  const workflow = await org.director.post('/workflows', { name: 'Spills', statuses: ['Open', 'Closed'], transitions });
  const officer = await org.invite('officer');
  const automations = [{ name: 'Clean-up', when: { fieldKey: '$siteId', equals: org.site.id }, assignTo: officer.id, severityAtLeast: 'high' }];
  const spill = await createSpill(org, { workflowId: workflow.id, automations });
  const page = await device(org.director);
  await openBuilder(page, 'Incident types', 'Spill');
  await press(page, 'More');
  const [download] = await Promise.all([page.waitForEvent('download'), pressRow(page, 'Export')]);

  const sister = await createOrganization(server);
  const desk = await device(sister.director);
  await openBuilder(desk, 'Incident types');
  await press(desk, 'Import a type');
  const [chooser] = await Promise.all([desk.waitForEvent('filechooser'), press(desk, 'Choose a file')]);
  await chooser.setFiles({ name: download.suggestedFilename(), mimeType: 'application/json', buffer: fs.readFileSync(await download.path()) });
  await expect(boxOf(desk, 'Exported type')).toHaveValue(/Spill/);
  await press(desk, 'Import');
  await expect(shown(desk, 'assigned cases to Olu Officer, who was not found here')).toBeVisible();
  await publish(desk, 1);
  await expect(shown(desk, 'Version 1 is in use')).toBeVisible();

  const imported = (await sister.director.get('/types')).find(({ name }) => name === 'Spill');
  expect(imported.fields).toEqual(spill.fields);
  expect(imported.automations).toEqual([{ name: 'Clean-up', when: { fieldKey: '$siteId', equals: sister.site.id }, severityAtLeast: 'high' }]);
  expect((await sister.director.get(`/workflows/${imported.workflowId}`)).transitions).toEqual(transitions);
});
