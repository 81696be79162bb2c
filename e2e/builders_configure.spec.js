import { addQuestion, addStatus, addTransition, createNamed, openBuilder, pickCondition } from './support/builders.js';
import { openCase, statusOf, takeAction } from './support/cases.js';
import { boxOf, optionOf, press, pressRow, sheetOf, shown, showTab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fileReport } from './support/report.js';
import { storedOn } from './support/storage.js';

const RULE = 'Show when Anyone hurt is Yes and (Vehicle is Truck or Forklift or Severity is Critical)';

test('a director builds a type and its workflow by taps, and a later version leaves the filed case untouched', async ({ org, device }) => {
  const [officer, investigator] = await Promise.all([org.invite('officer'), org.invite('investigator')]);
  const page = await device(org.director);

  await test.step('the paper form becomes questions', async () => {
    await openBuilder(page, 'Incident types');
    await press(page, 'New type');
    await createNamed(page, 'Vehicle damage');
    await addQuestion(page, { label: 'Vehicle', kind: 'One choice', options: ['• Car', '• Truck', '', '• Forklift'], required: true });
    await addQuestion(page, { label: 'Anyone hurt?', kind: 'Yes or no' });
    await addQuestion(page, { label: 'Driver licence', required: true });
  });

  await test.step('a nested rule is picked, and reads back as a sentence', async () => {
    await pressRow(page, 'Driver licence');
    const rule = page.getByRole('group', { name: 'When to show' });
    await press(rule, 'Add condition');
    await pickCondition(page, 'Anyone hurt?', 'Yes');
    await press(rule, 'Add group');
    await pickCondition(page, 'Vehicle', 'Truck', 'Forklift');
    await press(rule.getByRole('group', { name: 'Group 2' }), 'Add condition');
    await pickCondition(page, 'Severity', 'Critical');
    await expect(rule).toContainText(RULE);
    await press(page, 'Done');
  });

  await test.step('the unpublished type survives a restart, and its preview follows the rule', async () => {
    await expect.poll(() => storedOn(page)).toMatch(/Driver licence.{0,600}critical/);
    await page.reload();
    await expect(shown(page, RULE)).toBeVisible();
    await showTab(page, 'Preview');
    await optionOf(page, 'Anyone hurt?', 'Yes').click();
    await expect(boxOf(page, 'Driver licence')).toBeHidden();
    await optionOf(page, 'Vehicle', 'Truck').click();
    await expect(boxOf(page, 'Driver licence')).toBeVisible();
  });

  await test.step('the written policy becomes a workflow with second-person approval', async () => {
    await showTab(page, 'Settings');
    await press(page, 'New workflow');
    await createNamed(page, 'Fleet policy');
    await addStatus(page, 'Awaiting approval');
    await expect(shown(page, 'No case can reach "Awaiting approval"')).toBeVisible();
    await pressRow(page, 'Close →');
    await press(page, 'Remove');
    await press(sheetOf(page), 'Remove');
    await addTransition(page, 'Open', 'Awaiting approval', 'Ask for approval');
    await page.getByRole('checkbox', { name: 'Officers' }).click();
    await press(page, 'Done');
    await addTransition(page, 'Awaiting approval', 'Closed', 'Approve');
    await page.getByRole('checkbox', { name: 'Officers' }).click();
    await page.getByRole('checkbox', { name: 'Not the reporter' }).click();
    await press(page, 'Done');

    await showTab(page, 'Diagram');
    await expect(page.getByRole('group', { name: 'Workflow diagram' })).toContainText('Second person');
    await expect(page.getByRole('button', { name: 'Awaiting approval. Leads to Closed.' })).toBeVisible();
    await press(page, 'Back');
  });

  await test.step('both are reviewed and published together', async () => {
    await press(page, 'Review');
    await expect(shown(page, 'Added the required question "Vehicle".')).toBeVisible();
    await expect(shown(page, 'but not the reporter')).toBeVisible();
    await press(page, 'Publish version 1');
    await expect(shown(page, 'Version 1 is in use')).toBeVisible();
  });

  const phone = await device(officer);
  await test.step('an officer files under it, and cannot approve their own report', async () => {
    await fileReport(phone, 'Vehicle damage', {
      choose: { Vehicle: 'Truck', 'Anyone hurt?': 'Yes' },
      type: { 'Driver licence': 'B-1234', Title: 'Truck hit the barrier' },
    });
    await openCase(phone, 'Truck hit the barrier');
    await takeAction(phone, 'Ask for approval');
    await expect(statusOf(phone)).toContainText('Awaiting approval');
    await expect(phone.getByRole('button', { name: 'Approve', exact: true })).toBeHidden();
  });
  const [{ id }] = await investigator.get('/incidents');
  const before = await investigator.get(`/incidents/${id}`);

  await test.step('version 2 rewords an option and drops a question', async () => {
    await showTab(page, 'Form');
    await pressRow(page, 'Vehicle');
    await boxOf(page, 'Option 2').fill('Lorry');
    await press(page, 'Done');
    await pressRow(page, 'Driver licence');
    await press(page, 'Remove');
    await press(sheetOf(page), 'Remove');
    await press(page, 'Review');
    await expect(shown(page, 'Reworded the option "Truck" of "Vehicle" to "Lorry".')).toBeVisible();
    await expect(shown(page, 'Removed the question "Driver licence".')).toBeVisible();
    await press(page, 'Publish version 2');
    await expect(shown(page, 'Version 2 is in use')).toBeVisible();
  });

  await test.step('the old case is untouched, and a second person closes it', async () => {
    expect(await investigator.get(`/incidents/${id}`)).toEqual(before);
    const desk = await device(investigator);
    await openCase(desk, 'Truck hit the barrier');
    await expect(desk.getByText('B-1234')).toBeVisible();
    await expect(desk.getByText('Truck', { exact: true })).toBeVisible();
    await takeAction(desk, 'Approve');
    await expect(statusOf(desk)).toContainText('Closed');
  });
});
