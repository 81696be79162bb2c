import { createSource, sampleEvent } from '../api/test/support/sources.js';
import { press, pressRow, shown, showTab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { storedOn } from './support/storage.js';

const openCase = async (page, title) => {
  await shown(page, title).click();
  await expect(page.getByRole('heading', { name: /^Case #/ })).toBeVisible();
};

test("an open list and an open case follow what colleagues do, and a second director sees the first one's acknowledgement", async ({
  org,
  device,
}) => {
  const page = await device(await org.invite('director', 'Omar Director'));
  await expect(page.getByText('No incidents yet')).toBeVisible();
  await org.file(org.director, { title: 'Broken fence' });
  await expect(shown(page, 'Broken fence')).toBeVisible();

  const { id } = await org.file(org.director, { severity: 'critical', title: 'Fire in the paint store' });
  await openCase(page, 'Fire in the paint store');
  await expect(page.getByTestId('case-alert')).toContainText('not acknowledged yet');
  const [alert] = await org.director.get('/alerts');
  await org.director.post(`/alerts/${alert.id}/ack`);
  await expect(page.getByTestId('case-alert')).toContainText(/Critical alert acknowledged.*Dana Director/);

  await showTab(page, 'Notes');
  await org.director.post(`/incidents/${id}/notes`, { text: 'The brigade is here' });
  await expect(shown(page, 'The brigade is here')).toBeVisible();
});

test('the Inbox button counts new events, and the open Inbox shows them as they come', async ({ server, org, device }) => {
  const source = await createSource(server, org.director);
  const page = await device(await org.invite('investigator'));
  const button = page.getByRole('button', { name: 'Inbox', exact: true });
  await press(page, 'Inbox');
  await expect(page.getByText('No new events')).toBeVisible();
  await source.deliver([sampleEvent(), sampleEvent()]);
  await expect(page.getByTestId('event-row')).toHaveCount(2);

  await press(page, 'Back');
  await expect(button).toHaveAccessibleDescription('2');
  await org.director.post(`/events/${(await source.events())[0].id}/dismiss`, { reason: 'A drill' });
  await expect(button).toHaveAccessibleDescription('1');
});

test('a changed role reaches the open app, and what the member may no longer read leaves the screen and the device', async ({ org, device }) => {
  const member = await org.invite('investigator');
  await org.file(member, { title: 'My own report' });
  await org.file(org.director, { title: 'Theft from a locker' });
  await org.file(org.director, { title: 'Complaint about a guard' });
  const page = await device(member);
  await openCase(page, 'Theft from a locker');
  await press(page, 'Back');
  await openCase(page, 'Complaint about a guard');
  expect(await storedOn(page)).toContain('Theft from a locker');

  await org.director.patch(`/members/${member.id}`, { role: 'officer' });
  await expect(shown(page, 'Your role is now Officer.')).toBeVisible();
  await expect(shown(page, 'Not available')).toBeVisible();
  await expect(page.getByText(/Theft from a locker|Complaint about a guard/)).toHaveCount(0);
  await press(page, 'Back');
  await expect(shown(page, 'My own report')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Inbox' })).toHaveCount(0);
  await expect.poll(() => storedOn(page)).not.toMatch(/Theft from a locker|Complaint about a guard/);

  await org.director.patch(`/members/${member.id}`, { role: 'director' });
  await expect(shown(page, 'Theft from a locker')).toBeVisible();
  await showTab(page, 'Settings');
  await pressRow(page, 'Members');
});

test('one route that a proxy blocks does not set the app loading without end', async ({ org, device }) => {
  const page = await device(org.director);
  await expect(page.getByText('No incidents yet')).toBeVisible();
  await page.context().route('**/inbox', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  const blocked = page.waitForResponse((response) => response.status() === 502);
  await org.file(org.director, { title: 'Broken fence' });
  await blocked;

  const isQuiet = () =>
    page.waitForRequest('**/inbox', { timeout: 3000 }).then(
      () => false,
      () => true
    );
  await expect.poll(isQuiet).toBe(true);
  await org.file(org.director, { title: 'Open gate' });
  await expect(shown(page, 'Open gate')).toBeVisible();
});
