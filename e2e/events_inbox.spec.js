import { createSource, sampleEvent } from '../api/test/support/sources.js';
import { boxOf, openSettings, optionOf, press } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const rowsOf = (page) => page.getByTestId('event-row').filter({ visible: true });
const tab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

const convertFirst = async (page) => {
  await rowsOf(page).first().click();
  await press(page, 'Convert');
  await optionOf(page, 'Incident type', 'General').click();
  await press(page, 'Start the report');
};

const addSource = async (page, name) => {
  await openSettings(page);
  await page.getByRole('button', { name: 'Integrations' }).click();
  await press(page, 'New source');
  await boxOf(page, 'Name').fill(name);
  await press(page, 'Create');
  const secret = await page.getByTestId('secret').textContent();
  const address = await page.getByTestId('address').textContent();
  await press(page, 'Done');
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  return { address, secret };
};

test('the same event posted twice shows once, and converts to an incident with sourceEventId', async ({ server, org, device }) => {
  await test.step('a director adds a source, whose platform posts one event twice', async () => {
    const page = await device(org.director);
    const { address, secret } = await addSource(page, 'Door controller');
    await expect(page.getByText(secret)).toHaveCount(0);
    const event = sampleEvent({ siteName: org.site.name.toUpperCase() });
    await server.client(secret).post(address, event);
    await server.client(secret).post(address, event);
  });

  const page = await device(await org.invite('investigator'));
  await press(page, 'Inbox');
  await expect(rowsOf(page)).toHaveCount(1);
  await expect(rowsOf(page)).toContainText(`02:00 CET · ${org.site.name} · Door controller`);

  await test.step('Convert opens a prefilled report', async () => {
    await convertFirst(page);
    await expect(boxOf(page, 'Title')).toHaveValue('Door forced');
    await press(page, 'Submit');
    await press(page, 'Yes, submit');
    await expect(page.getByRole('heading', { name: 'Incident #1' })).toBeVisible();
  });

  await test.step('the event and its incident lead to each other', async () => {
    await page.goto('/');
    await page.getByTestId('incident-row').click();
    await press(page, 'See the event');
    await press(page, 'Open incident #1');
    await expect(page.getByRole('tab', { name: 'History' }).filter({ visible: true })).toBeVisible();
  });

  const [event] = await org.director.get('/events');
  const incident = await org.director.get(`/incidents/${event.incidentId}`);
  expect(incident).toMatchObject({ number: 1, sourceEventId: event.id, siteId: org.site.id, occurredAt: '2026-03-02T01:00:00.000Z' });
});

test('deleting the draft returns its event to the inbox, and dismissing it needs a reason', async ({ server, org, device }) => {
  await (await createSource(server, org.director)).deliver(sampleEvent({ payload: { note: '<img src=x>' } }));
  const page = await device(await org.invite('investigator'));
  await press(page, 'Inbox');
  await convertFirst(page);
  await press(page, 'Delete draft');
  await press(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Convert', exact: true })).toBeVisible();
  await expect(page.getByTestId('payload')).toHaveText('note: <img src=x>');

  await press(page, 'Dismiss');
  await press(page, 'Dismiss event');
  await expect(page.getByText('This is required.')).toBeVisible();
  await boxOf(page, 'Reason').fill('Planned drill');
  await press(page, 'Dismiss event');
  await expect(page.getByText('No new events')).toBeVisible();
  await tab(page, 'Dismissed');
  await expect(rowsOf(page)).toContainText('Planned drill');
});

test('a director sees why nothing arrives, and picks the mapping from the refused payload', async ({ server, org, device }) => {
  const page = await device(org.director);
  const { address, secret } = await addSource(page, 'Cameras');
  const payload = { site: org.site.name, alerts: [{ uuid: 'c3', summary: 'Tamper', at: { ms: 1772413200000 } }] };
  const deliver = async () => (await server.anonymous.send('post', `${address}?secret=${secret}`, payload)).status;
  expect(await deliver()).toBe(422);
  await press(page, 'Check again');
  await expect(page.getByRole('alert')).toContainText('No id');

  await press(page, 'Edit the mapping');
  for (const [part, path] of Object.entries({ 'List of events': 'alerts', Id: 'uuid', Type: 'summary', Time: 'at.ms', Site: 'site' })) {
    await press(page, `${part}: Not mapped`);
    await page.getByRole('radio', { name: new RegExp(`^${path}`) }).click();
  }
  await expect(page.getByText('2 Mar 2026, 02:00 CET')).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Waiting', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await deliver()).toBe(200);
  expect(await org.director.get('/events')).toMatchObject([{ externalId: 'c3', eventType: 'Tamper', siteId: org.site.id }]);
});
