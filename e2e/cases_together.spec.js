import { ANA, BO, CASUALTIES, CY } from '../rules/cases/fixtures.js';
import { beforeNextWrite, openCase, statusOf } from './support/cases.js';
import { fill, press, sheetOf, shown, showTab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const rowOf = (page, title) => page.getByRole('group', { name: title, exact: true }).filter({ visible: true });

const startCorrection = async (device, member) => {
  const page = await device(member);
  await openCase(page, 'Door forced');
  await press(page, 'Correct this report');
  return page;
};

const fileCasualties = async (org) => {
  await org.director.put(`/types/${org.type.id}`, { ...org.type, fields: CASUALTIES });
  return org.file(org.director, { answers: { injured: [ANA, BO, CY] }, persons: [{ name: 'Dee', role: 'witness' }] });
};

test('two members correct different rows of a repeat, and each screen shows just the change', async ({ org, device }) => {
  const { id } = await fileCasualties(org);
  const first = await startCorrection(device, await org.invite('investigator'));
  const second = await startCorrection(device, org.director);
  // Until its first edit a form follows the case, so the second member begins while Bo is still in the second row.
  await fill(rowOf(second, 'Injured person 2'), 'Care', 'Stitches');

  await press(first, 'Remove Injured person 1');
  await press(first, 'Remove');
  await press(first, 'Add injured person');
  await fill(rowOf(first, 'Injured person 3'), 'Name', 'Fay');
  await fill(rowOf(first, 'Person 1'), 'Contact', '555 0100');
  await press(first, 'Review 3 changes');
  await expect(sheetOf(first)).toContainText(/Injured person 1 removed.*Ana.*Injured person 3 added.*Fay/s);
  await expect(sheetOf(first)).not.toContainText('Bo');
  await fill(first, 'Reason', 'Ana was not there');
  await press(first, 'Save correction');
  await expect(shown(first, 'Removed by a correction')).toBeVisible();

  await press(second, 'Review 1 change');
  await fill(second, 'Reason', 'Asked the nurse');
  await press(second, 'Save correction');

  await expect(rowOf(second, 'Injured person 3')).toContainText(/Added by a correction.*Fay/);
  await rowOf(second, 'Injured person 1').getByRole('button', { name: 'Care was corrected' }).click();
  await expect(rowOf(second, 'Injured person 1')).toContainText(/Bo.*Stitches.*Originally.*None/s);
  await expect(rowOf(second, 'Injured person 2')).not.toContainText('Corrected');
  expect((await org.director.get(`/incidents/${id}`)).answers.injured).toEqual([{ ...BO, care: 'Stitches' }, CY, { name: 'Fay' }]);

  await showTab(second, 'History');
  await expect(shown(second, '"Injured person 1: Care" corrected from None to Stitches: Asked the nurse')).toBeVisible();
});

test('whoever corrects a row that a colleague has removed is told before it is put back', async ({ org, device }) => {
  const { id } = await fileCasualties(org);
  const page = await startCorrection(device, await org.invite('investigator'));
  await fill(rowOf(page, 'Injured person 2'), 'Care', 'Stitches');
  await press(page, 'Review 1 change');
  await fill(page, 'Reason', 'Asked the nurse');
  await page.context().setOffline(true);
  await org.director.post(`/incidents/${id}/corrections`, { baseVersion: 1, changes: { answers: { injured: [ANA, CY] } }, reason: 'Not there' });

  await test.step('offline, the change becomes a note that says which row it meant', async () => {
    await press(page, 'Save correction');
    await expect(statusOf(page)).toContainText('pending sync');
    await page.context().setOffline(false);
    const notes = async () => (await org.director.get(`/incidents/${id}/notes`)).map(({ text }) => text);
    await expect.poll(notes).toEqual([expect.stringContaining('Injured person 2 changed (Name: Bo; Care: None)\nCare: Stitches')]);
    await expect(shown(page, 'Removed by a correction')).toBeVisible();
  });

  await press(page, 'Correct this report');
  await fill(rowOf(page, 'Injured person 2'), 'Care', 'Ice');
  await press(page, 'Review 1 change');
  await fill(page, 'Reason', 'Asked the nurse');
  await beforeNextWrite(page, 'corrections', () =>
    org.director.post(`/incidents/${id}/corrections`, { baseVersion: 2, changes: { answers: { injured: [ANA] } }, reason: 'Not there' })
  );
  await press(page, 'Save correction');
  await expect(page.getByText('Someone else has just removed this.')).toBeVisible();
  await press(page, 'Replace with my correction');
  await expect(rowOf(page, 'Injured person 2')).toContainText(/Put back by a correction.*Cy.*Ice/);
});

test('whoever takes a case second is told who has it, and a case that was just closed is not assigned', async ({ org, device }) => {
  const investigator = await org.invite('investigator');
  const path = `/incidents/${(await org.file(org.director)).id}`;
  const page = await device(investigator);
  await openCase(page, 'Door forced');
  await press(page, 'Assign');
  await press(page, 'Choose me');
  await beforeNextWrite(page, 'assignments', () => org.director.post(`${path}/assignments`, { assigneeId: org.director.id }));
  await press(page, 'Save');
  await expect(page.getByText('It is now assigned to Dana Director.')).toBeVisible();
  expect((await investigator.get(path)).assigneeId).toBe(org.director.id);

  await beforeNextWrite(page, 'assignments', () => org.director.post(`${path}/transitions`, { from: 'Open', to: 'Closed' }));
  await press(page, 'Reassign anyway');
  await expect(page.getByText('This case has just been closed')).toBeVisible();
  expect((await investigator.get(path)).assigneeId).toBe(org.director.id);
});

test('a move that asks for an assignee never takes the case from a colleague who got it meanwhile', async ({ org, device }) => {
  const transitions = [{ from: 'New', to: 'Done', label: 'Finish', roles: ['investigator'], requires: ['assignee'] }];
  const workflow = await org.director.post('/workflows', { name: 'Owned', statuses: ['New', 'Done'], closedStatuses: ['Done'], transitions });
  await org.director.put(`/types/${org.type.id}`, { ...org.type, workflowId: workflow.id });
  const path = `/incidents/${(await org.file(org.director)).id}`;
  const page = await device(await org.invite('investigator'));
  await openCase(page, 'Door forced');
  await press(page, 'Finish');
  await press(page, 'Assignee: Choose');
  await page.getByRole('radio', { name: /\(me\)/ }).click();
  await beforeNextWrite(page, 'assignments', () => org.director.post(`${path}/assignments`, { assigneeId: org.director.id }));
  await press(page, 'Move to Done');
  await expect.soft(page.getByText('The case is now assigned to Dana Director, who keeps it.')).toBeVisible();

  await press(page, 'Move to Done');
  await expect.poll(() => org.director.get(path)).toMatchObject({ status: 'Done', assigneeId: org.director.id });
});
