import fs from 'node:fs';
import { ask, is } from '../rules/starters/parts.js';
import { addQuestion, openBuilder, pickCondition } from './support/builders.js';
import { openCase, statusOf, takeAction } from './support/cases.js';
import { boxOf, optionOf, press, pressRow, select, sheetOf, shown, showTab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { storedOn } from './support/storage.js';

const way = (label, more) => ({ from: 'Open', to: 'Closed', label, roles: ['director'], ...more });

/** A workflow "Fleet" with some ways to close, and a type "Crash" on it. */
const createFleet = async ({ director }, { ways = [way('Close')], ...more } = {}) => {
  const workflow = await director.post('/workflows', { name: 'Fleet', statuses: ['Open', 'Closed'], transitions: ways });
  return { workflow, crash: await director.post('/types', { name: 'Crash', workflowId: workflow.id, fields: [], ...more }) };
};

const loseReply = (page, url) => page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('a guard on a new question warns before it strands new or open cases, and a stranded case says why', async ({ org, device }) => {
  const { crash } = await createFleet(org);
  await org.file(org.director, { typeId: crash.id, title: 'Van hit the gate' });
  const page = await device(org.director);

  await test.step('the workflow is reviewed before its type is published', async () => {
    await openBuilder(page, 'Incident types', 'Crash');
    await addQuestion(page, { label: 'Towed away?', kind: 'Yes or no' });
    await showTab(page, 'Settings');
    await press(page, 'Edit workflow');
    await pressRow(page, 'Close → Closed');
    await press(page, 'Add condition');
    await pickCondition(page, 'Towed away?', 'Yes');
    await press(page, 'Done');
    await press(page, 'Review');
    await expect(shown(page, 'Publish your edits to "Crash" first')).toContainText('could never be closed from "Open"');
    await shown(page, 'Publish your edits to "Crash" first').click();
    await press(page, 'Publish version 2');
    await expect(shown(page, 'is now offered only when Towed away is Yes')).toBeVisible();
    await expect(shown(page, 'Worth a look')).toHaveCount(0);
    await press(page, 'Publish version 2');
  });

  await test.step('the open case is moved only if the director insists', async () => {
    await expect(shown(page, '1 case could never be closed from Open')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Move 0 cases' })).toBeDisabled();
    await page.getByRole('checkbox', { name: /^Also move/ }).click();
    await press(page, 'Move 1 case');
    await expect(shown(page, 'Version 2 is in use')).toBeVisible();
  });

  const phone = await device(org.director);
  await openCase(phone, 'Van hit the gate');
  await pressRow(phone, '“Close” is not offered');
  await expect(sheetOf(phone)).toContainText("It is offered when Towed away (not in this case's form) is Yes.");
});

test('two questions that share a key are told apart in the picker, and the guard reads only the one picked', async ({ org, device }) => {
  const { workflow, crash } = await createFleet(org, { fields: [ask('left', 'Was the vehicle left in a safe state?', 'yesno')] });
  const fields = [ask('left', 'Was the vehicle left in gear?', 'yesno')];
  const rollaway = await org.director.post('/types', { name: 'Rollaway', workflowId: workflow.id, fields });
  const page = await device(org.director);
  await openBuilder(page, 'Workflows', 'Fleet');
  await pressRow(page, 'Close → Closed');
  await press(page, 'Add condition');
  await pressRow(page, 'Question:');
  await expect(sheetOf(page).getByRole('radio')).toContainText([/safe state.*In Crash/, /in gear.*In Rollaway/]);
  await press(sheetOf(page), 'Dismiss');
  await pickCondition(page, 'Was the vehicle left in gear?', 'Yes');
  await expect(shown(page, 'Offer when Was the vehicle left in gear (in Rollaway) is Yes.')).toBeVisible();
  await press(page, 'Done');
  await expect(shown(page, 'Cases of "Crash" could never be closed')).toBeVisible();
  await press(page, 'Review');
  await press(page, 'Publish version 2');
  await expect(shown(page, 'Version 2 is in use')).toBeVisible();

  const countActions = async (type) => (await org.file(org.director, { typeId: type.id, answers: { left: true } })).actions.length;
  expect([await countActions(crash), await countActions(rollaway)]).toEqual([0, 1]);
});

test('"What happened?" can be required of the starter types that ask it, and not of the fault report', async ({ org, device }) => {
  const page = await device(org.director);
  await openBuilder(page, 'Workflows', 'Standard');
  await pressRow(page, 'Start investigation');
  await select(page, 'Answers it needs', 'What happened?');
  await expect(shown(page, 'What happened? (in Injury and 3 other types)')).toBeVisible();
  await press(page, 'Done');
  await press(page, 'Review');
  await press(page, 'Publish version 2');
  await expect(shown(page, 'Version 2 is in use')).toBeVisible();

  const types = await org.director.get('/types');
  const needsOf = async (name, answers) => {
    const { actions } = await org.file(org.director, { typeId: types.find((type) => type.name === name).id, answers });
    return actions[0].needs.fields;
  };
  expect([await needsOf('Injury', { injury: false }), await needsOf('Facility fault', { system: 'Camera' })]).toEqual([['description'], []]);
});

test('"does not include" holds while nothing is ticked, and the preview asks for a required photo', async ({ org, device }) => {
  const fields = [ask('ppe', 'PPE', 'multi', { options: ['Helmet', 'Gloves'] }), ask('why', 'Why no helmet?', 'text')];
  await createFleet(org, { fields, automations: [{ name: 'Always a photo', requiresMedia: true }] });
  const page = await device(org.director);
  await openBuilder(page, 'Incident types', 'Crash');
  await pressRow(page, 'Why no helmet?');
  await press(page.getByRole('group', { name: 'When to show' }), 'Add condition');
  await select(page, 'Question', 'PPE');
  await optionOf(page, 'Comparison', 'does not include').click();
  await sheetOf(page).getByRole('checkbox', { name: 'Helmet' }).click();
  await press(page, 'Use this condition');
  await expect(shown(page, 'Show when PPE does not include Helmet.')).toBeVisible();
  await press(page, 'Done');

  await showTab(page, 'Preview');
  await expect(boxOf(page, 'Why no helmet?')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Helmet' }).click();
  await expect(boxOf(page, 'Why no helmet?')).toBeHidden();
  await boxOf(page, 'Title').fill('A test');
  await press(page, 'Check as if submitting');
  await expect(shown(page, 'Attach a photo or video (Always a photo).')).toBeVisible();
  await page.getByRole('checkbox', { name: 'With a photo or video attached' }).click();
  await expect(shown(page, 'These answers would be accepted.')).toBeVisible();
});

test('two transitions to one status are both buttons, and History says which was pressed', async ({ org, device }) => {
  const ways = [way('Quick close'), way('False alarm', { requires: ['note'] }), way('Approve', { notBy: ['reporter'] })];
  const { crash } = await createFleet(org, { ways });
  await org.file(org.director, { typeId: crash.id, title: 'Alarm in the yard' });
  const page = await device(org.director);
  await openCase(page, 'Alarm in the yard');
  await expect(page.getByRole('toolbar').getByRole('button')).toHaveText(['Quick close', 'False alarm']);
  await takeAction(page, 'False alarm', 'A cat');
  await expect(statusOf(page)).toContainText('Closed');
  await showTab(page, 'History');
  await expect(shown(page, 'Moved from Open to Closed by "False alarm"')).toBeVisible();
});

test('a publish whose reply is lost is found to be published, and blames nobody', async ({ org, device }) => {
  const { crash } = await createFleet(org);
  const page = await device(org.director);
  await openBuilder(page, 'Incident types', 'Crash');

  await test.step('only the reply is lost', async () => {
    await addQuestion(page, { label: 'Driver' });
    await press(page, 'Review');
    await loseReply(page, `**/types/${crash.id}`);
    await press(page, 'Publish version 2');
    await expect(shown(page, 'Version 2 is in use')).toBeVisible();
  });

  await test.step('the network goes with it, and the director edits on', async () => {
    await addQuestion(page, { label: 'Plate' });
    await press(page, 'Review');
    await page.route(/\/types/, (route) => (route.request().method() === 'PUT' ? route.fetch().then(() => route.abort()) : route.abort()));
    await press(page, 'Publish version 3');
    await expect(shown(page, 'Not confirmed')).toBeVisible();
    await press(page, 'Back');
    await addQuestion(page, { label: 'Speed' });
    await page.unroute(/\/types/);
    await expect.poll(() => storedOn(page)).toMatch(/"Speed\\"/);
    await page.reload();
    await expect(shown(page, 'Unpublished edits to version 3')).toBeVisible();
    await press(page, 'Review');
    await expect(page.getByRole('listitem')).toContainText(['Added the question "Speed".']);
    await expect(page.getByRole('listitem')).toHaveCount(1);
  });
  expect((await org.director.get(`/types/${crash.id}`)).version).toBe(3);
});

test('a taken name blocks the publish, and an export says whether it holds unpublished edits', async ({ org, device }) => {
  await createFleet(org);
  const page = await device(org.director);
  await openBuilder(page, 'Incident types', 'Crash');
  await showTab(page, 'Settings');
  await boxOf(page, 'Name').fill('theft');
  await expect(shown(page, 'The name "Theft" is already in use.')).toBeVisible();

  const exportedBy = async (row) => {
    await press(page, 'More');
    const [download] = await Promise.all([page.waitForEvent('download'), pressRow(page, row)]);
    return JSON.parse(fs.readFileSync(await download.path(), 'utf8')).type.name;
  };
  expect([await exportedBy('Export version 1'), await exportedBy('Export with unpublished edits')]).toEqual(['Crash', 'theft']);
  await press(page, 'Review');
  await expect(page.getByRole('button', { name: '1 problem to fix first' })).toBeDisabled();
});

test('a workflow names a question that its type has since removed', async ({ org, device }) => {
  const ways = [way('Close', { requiresFields: ['twd'] }), way('Scrap', { when: is('twd') })];
  const { crash } = await createFleet(org, { ways, fields: [ask('twd', 'Towed away?', 'yesno')] });
  await org.director.put(`/types/${crash.id}`, { ...crash, fields: [] });
  const page = await device(org.director);
  await openBuilder(page, 'Workflows', 'Fleet');
  await expect(shown(page, 'Needs "Towed away?" (removed).')).toBeVisible();
  await expect(shown(page, 'Only when Towed away (removed) is Yes.')).toBeVisible();
  await expect(shown(page, 'twd')).toHaveCount(0);
});
