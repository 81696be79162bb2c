import { createOrganization } from '../api/test/support/organization.js';
import { startServer } from '../api/test/support/server.js';
import { press } from './support/controls.js';
import { expect, signIn, test } from './support/fixtures.js';
import { fileReport } from './support/report.js';

const home = (page) => page.getByRole('heading', { name: 'Incidents', exact: true });

const openTab = async (page) => {
  const tab = await page.context().newPage();
  await tab.goto('/');
  await expect(home(tab)).toBeVisible();
  return tab;
};

test('reports queued in several tabs show in all, and go once each and in order, even that of a tab that was closed', async ({ device, org }) => {
  const officer = await org.invite('officer');
  const first = await device(officer);
  const [second, third] = [await openTab(first), await openTab(first)];
  await first.context().setOffline(true);
  await fileReport(first, 'General', { type: { Title: 'One' }, pending: true });
  await fileReport(third, 'General', { type: { Title: 'Two' }, pending: true });
  await fileReport(second, 'General', { type: { Title: 'Three' }, pending: true });
  await third.close();
  for (const page of [first, second]) await expect(page.getByRole('button', { name: '3 items waiting to sync' })).toBeVisible();

  await first.context().setOffline(false);
  for (const page of [first, second]) {
    await expect(page.getByText('#3')).toBeVisible();
    await expect(page.getByText('pending sync', { exact: true })).toHaveCount(0);
  }
  expect((await officer.get('/incidents')).map(({ title }) => title)).toEqual(['Three', 'Two', 'One']);
});

test('tabs whose token expires together share one refresh, and never sign each other out', async ({ device }) => {
  const server = await startServer({ env: { ACCESS_TOKEN_SECONDS: '5' } });
  try {
    const first = await device((await createOrganization(server)).director, { baseURL: server.url });
    const tabs = [first, await openTab(first), await openTab(first)];
    const used = [];
    first.context().on('request', (request) => request.url().endsWith('/auth/refresh') && used.push(request.postData()));
    const wakeAll = async () => {
      await Promise.all(tabs.map((tab) => tab.evaluate(() => window.dispatchEvent(new Event('online')))));
      return used.length;
    };
    await expect.poll(wakeAll, { timeout: 30_000 }).toBeGreaterThanOrEqual(3);
    expect(new Set(used).size).toBe(used.length);
    for (const tab of tabs) await expect(home(tab)).toBeVisible();
  } finally {
    await server.remove();
  }
});

test('when the next member signs in, no tab shows or sends what the last one queued', async ({ device, org }) => {
  const [night, day] = [await org.invite('officer'), await org.invite('investigator')];
  const first = await device(night);
  const second = await openTab(first);
  await first.context().route('**/submit', (route) => route.abort());
  await fileReport(first, 'General', { type: { Title: 'Night round' }, pending: true });
  await expect(second.getByText('Night round')).toBeVisible();

  const handOver = async (member) => {
    await first.getByRole('tab', { name: 'Settings' }).click();
    await press(first, 'Sign out');
    await first
      .getByRole('dialog')
      .getByRole('button', { name: /^Sign out/ })
      .click();
    await expect(second.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    await first.context().unrouteAll();
    await signIn(first, member);
  };
  await handOver(day);
  await expect(second.getByText('No incidents yet')).toBeVisible();
  expect(await day.get('/incidents')).toEqual([]);

  await handOver(night);
  await expect(second.getByText('#1')).toBeVisible();
  expect(await day.get('/incidents')).toMatchObject([{ title: 'Night round', reporterId: night.id }]);
});
