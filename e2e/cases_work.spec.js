import { createOrganization } from '../api/test/support/organization.js';
import { beforeNextWrite, openCase, statusOf, takeAction } from './support/cases.js';
import { boxOf, press } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { storedOn } from './support/storage.js';

const notesOf = async (member, { id }) => (await member.get(`/incidents/${id}/notes`)).map(({ text }) => text);

test('an officer is not shown Close, and the server rejects a forced call', async ({ org, device }) => {
  const [officer, investigator] = [await org.invite('officer'), await org.invite('investigator')];
  const { id } = await org.file(officer);

  const officersPage = await device(officer);
  await openCase(officersPage, 'Door forced');
  await expect(statusOf(officersPage)).toContainText('Open');
  await expect(officersPage.getByRole('button', { name: 'Close' })).toHaveCount(0);
  expect((await officer.send('post', `/incidents/${id}/transitions`, { from: 'Open', to: 'Closed' })).status).toBe(403);

  const page = await device(investigator);
  await openCase(page, 'Door forced');
  await takeAction(page, 'Close');
  await expect(statusOf(page)).toContainText('Closed');
  await expect(page.getByRole('toolbar').getByRole('button')).toHaveText(['Reopen']);
});

test('01:00 UTC at a site in Tokyo shows as 10:00 JST, on a phone in Los Angeles', async ({ server, device }) => {
  const org = await createOrganization(server, { timeZone: 'Asia/Tokyo' });
  await org.file(org.director, { occurredAt: '2026-03-01T01:00:00Z' });
  const page = await device(org.director);
  await openCase(page, 'Door forced');
  await expect(page.getByText('1 Mar 2026, 10:00 JST')).toBeVisible();
});

test('an action says what it needs, and takes the answer, assignee and note in one step', async ({ org, device }) => {
  const move = (to, more) => ({ from: 'New', to, roles: ['director'], requiresFields: [], ...more });
  const workflow = await org.director.post('/workflows', {
    name: 'Strict',
    statuses: ['New', 'Closed', 'Accepted'],
    closedStatuses: ['Closed', 'Accepted'],
    transitions: [
      move('Closed', { label: 'Close', requiresFields: ['details'], requires: ['note', 'assignee'] }),
      move('Accepted', { label: 'Accept the risk', requires: ['risk'] }),
    ],
  });
  await org.director.put(`/types/${org.type.id}`, { ...org.type, workflowId: workflow.id });
  const { id } = await org.file(org.director);
  const page = await device(org.director);
  await openCase(page, 'Door forced');

  await test.step('one that needs a risk assessment leads to the Risk tab, which survives a reload', async () => {
    await press(page, 'Accept the risk');
    await expect(page.getByText('Moving to Accepted needs a risk assessment.')).toBeVisible();
    await press(page, 'Assess the risk');
    await expect(page).toHaveURL(/\/risk$/);
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Risk', selected: true })).toBeVisible();
  });

  await test.step('a step that is incomplete changes nothing', async () => {
    await press(page, 'Close');
    await expect(page.getByText('Moving to Closed needs an assignee, an answer to “Details” and a note.')).toBeVisible();
    await press(page, 'Assignee: Choose');
    await page.getByRole('radio', { name: /Dana Director \(me\)/ }).click();
    await press(page, 'Move to Closed');
    await expect(page.getByRole('alert')).toHaveText(['This is required before moving to Closed.', 'Add a note that says why.']);
    expect((await org.director.get(`/incidents/${id}`)).version).toBe(1);
  });

  await boxOf(page, 'Details').fill('The lock was worn');
  await boxOf(page, 'Note').fill('Lock replaced');
  await press(page, 'Move to Closed');
  await expect(statusOf(page)).toContainText('Closed');
  await expect
    .poll(() => org.director.get(`/incidents/${id}`))
    .toMatchObject({ status: 'Closed', assigneeId: org.director.id, answers: { details: 'The lock was worn' } });
});

test('whoever moves a case second is shown its new state, and keeps what they typed', async ({ org, device }) => {
  const investigator = await org.invite('investigator');
  const incident = await org.file(org.director);
  const page = await device(investigator);
  await openCase(page, 'Door forced');
  await press(page, 'Close');
  await boxOf(page, 'Note').fill('False alarm');
  await beforeNextWrite(page, 'transitions', () => org.director.post(`/incidents/${incident.id}/transitions`, { from: 'Open', to: 'Investigating' }));
  await press(page, 'Move to Closed');

  await expect(page.getByText('It is now Investigating. Your move was not applied.')).toBeVisible();
  await press(page, 'Keep this as a note');
  await expect(statusOf(page)).toContainText('Investigating');
  await expect.poll(() => notesOf(investigator, incident)).toEqual([expect.stringMatching(/not applied.*False alarm$/s)]);
});

test("a correction survives a reload, never undoes a colleague's unseen, and keeps the original", async ({ org, device }) => {
  const officer = await org.invite('officer');
  const { id } = await org.file(officer);
  const page = await device(officer);
  await openCase(page, 'Door forced');
  await press(page, 'Correct this report');
  await boxOf(page, 'Location').fill('Gate 4');
  await press(page, 'Review 1 change');
  await press(page, 'Save correction');
  await expect(page.getByRole('alert')).toHaveText('This is required.');
  await boxOf(page, 'Reason').fill('Checked the log');

  await test.step('the typing is still there after a reload', async () => {
    await expect.poll(() => storedOn(page)).toContain('Checked the log');
    await page.reload();
    await expect(boxOf(page, 'Location')).toHaveValue('Gate 4');
    await press(page, 'Review 1 change');
    await expect(boxOf(page, 'Reason')).toHaveValue('Checked the log');
  });

  await test.step("a colleague's change of the same entry is shown before it is replaced", async () => {
    const changes = { location: 'Gate 5', title: 'Door forced open' };
    await beforeNextWrite(page, 'corrections', () =>
      org.director.post(`/incidents/${id}/corrections`, { baseVersion: 1, changes, reason: 'Seen on camera' })
    );
    await press(page, 'Save correction');
    await expect(page.getByText('Someone else has just changed this to: Gate 5')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Save correction' })).toBeDisabled();
    await press(page, 'Replace with my correction');
  });

  await page.getByRole('button', { name: 'Location was corrected' }).click();
  await expect(page.getByText('Gate 3', { exact: true })).toBeVisible();
  await expect.poll(() => officer.get(`/incidents/${id}`)).toMatchObject({ location: 'Gate 4', title: 'Door forced open' });
});

test('a case is closed, noted and the note amended offline, and all of it arrives in order', async ({ org, device }) => {
  const incident = await org.file(org.director);
  const page = await device(org.director);
  await openCase(page, 'Door forced', 'Notes');
  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
  await page.context().setOffline(true);

  await test.step('a half-typed note outlasts a look at another tab', async () => {
    await boxOf(page, 'New note').fill('Spoke to Ana');
    await page.getByRole('tab', { name: 'Details' }).click();
    await takeAction(page, 'Close');
    await expect(statusOf(page)).toContainText(/Closed.*pending sync/);
    await page.getByRole('tab', { name: 'Notes' }).click();
    await expect(boxOf(page, 'New note')).toHaveValue('Spoke to Ana');
  });

  await press(page, 'Add note');
  await press(page, 'Amend');
  await boxOf(page, 'Amendment').fill('It was Anna');
  await press(page, 'Add amendment');
  await expect(page.getByTestId('note')).toHaveText([/pending sync.*Spoke to Ana.*Amendment.*pending sync.*It was Anna/]);

  await page.context().setOffline(false);
  await expect(statusOf(page)).not.toContainText('pending sync');
  await expect(page.getByTestId('note')).not.toContainText('pending sync');
  expect(await notesOf(org.director, incident)).toEqual(['Spoke to Ana', 'It was Anna']);
});
