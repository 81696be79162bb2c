import AxeBuilder from '@axe-core/playwright';
import { press } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { directorsScreens, ENTRANCES, registeredScreens } from './support/screens.js';

const titleOf = (page) => page.getByRole('heading', { level: 1 }).first();

const expectLoaded = (page, address) => expect.soft(page.getByRole('progressbar', { name: 'Loading' }), `${address} is still loading`).toHaveCount(0);

const expectAccessible = async (page, place) => {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const found = serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(found, `axe on ${place}`).toEqual([]);
};

const HEADERS = { dark: 'rgb(11, 59, 55)', light: 'rgb(13, 91, 84)' };

const SHEETS = [
  ['incidents', 'Status: Any'],
  ['activity', 'Add entry'],
  ['settings/members', 'Invite a member'],
  ['dashboard/arrange', 'Add widget'],
];

test.describe.configure({ timeout: 1_200_000 });

test('every registered screen opens from its address, and axe finds nothing serious in either theme', async ({ server, org, device }) => {
  const screens = await directorsScreens(server, org);
  const visited = new Set([...ENTRANCES, ...screens].map(([name]) => name));
  expect([...visited].sort(), 'Add each new screen to e2e/support/screens.js').toEqual(['Home', ...Object.keys(registeredScreens())].sort());

  const inBothThemes = async (page, place) => {
    for (const [colorScheme, header] of Object.entries(HEADERS)) {
      await page.emulateMedia({ colorScheme });
      await page.waitForFunction(
        (color) => [...document.querySelectorAll('div')].some((div) => getComputedStyle(div).backgroundColor === color),
        header
      );
      await expectAccessible(page, `${place}, ${colorScheme}`);
    }
  };
  const visit = async (page, [, address, title]) => {
    await page.goto(`/app/${address}`);
    await expect.soft(titleOf(page), address).toHaveText(title);
    await expectLoaded(page, address);
    await inBothThemes(page, address);
  };

  const [stranger, desk] = [await device(), await device(org.director)];
  for (const screen of ENTRANCES) await visit(stranger, screen);
  for (const screen of screens) await visit(desk, screen);
  for (const [address, button] of SHEETS) {
    await desk.goto(`/app/${address}`);
    await press(desk, button);
    await desk.getByRole('dialog').waitFor();
    await inBothThemes(desk, `the sheet of "${button}"`);
  }
  await desk.setViewportSize({ width: 1366, height: 768 });
  await visit(desk, ['Home', 'dashboard', 'Dashboard']);
});

const expectEachToSettle = async (page, screens) => {
  for (const [, address] of screens) {
    await page.goto(`/app/${address}`);
    await expect.soft(titleOf(page), address).toHaveText(/^(?!Something went wrong|Sign in|Loading)./);
    await expectLoaded(page, address);
  }
};

test('with no network, every screen still opens after a reload and none is left loading', async ({ server, org, device }) => {
  const screens = await directorsScreens(server, org);
  const page = await device(org.director, { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await expectEachToSettle(page, screens);
});

test('while the server fails every request, no screen crashes or is left loading, and trying again recovers', async ({ server, org, device }) => {
  const screens = await directorsScreens(server, org);
  const page = await device(org.director);
  const isApi = ({ pathname }) => !pathname.startsWith('/app/');
  await page.route(isApi, (route) => route.fulfill({ status: 500, headers: { 'Sims-Time': new Date().toISOString() }, json: { ok: false } }));
  await expectEachToSettle(page, screens);

  await page.goto('/app/settings/audit');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await page.unroute(isApi);
  await press(page, 'Try again');
  await expect(page.getByTestId('history-entry').first()).toBeVisible();
});
