import { boxOf, openSettings, press, shown, showTab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fillReport, startReport } from './support/report.js';

// Keeps each real Notification that the browser has shown, since the system's tray cannot be read.
const watchNotifications = () => {
  window.shown = [];
  window.Notification = class extends Notification {
    constructor(...given) {
      super(...given);
      this.addEventListener('show', () => window.shown.push(this));
    }
  };
};

const allowing = async (device, member) => {
  const page = await device(member, { permissions: ['notifications'] });
  await page.context().addInitScript(watchNotifications);
  await page.reload();
  return page;
};

const shownOn = (page) => page.evaluate(() => window.shown.map(({ title, body }) => `${title}: ${body}`));

const openAlerts = async (page) => {
  await openSettings(page);
  await page.getByRole('button', { name: /^Alerts/ }).click();
};

test('a critical incident shows a notification on each director device', async ({ org, device }) => {
  const [dana, omar] = [await allowing(device, org.director), await allowing(device, await org.invite('director', 'Omar Director'))];
  const officer = await device(await org.invite('officer'));
  const alert = (number) => `Critical incident #${number}: ${org.site.name}`;

  await test.step('an officer files it, and both directors are notified', async () => {
    await startReport(officer, 'General');
    await fillReport(officer, { choose: { Severity: 'Critical' }, type: { Title: 'Fire in the paint store' } });
    await press(officer, 'Submit');
    for (const page of [dana, omar]) {
      await expect.poll(() => shownOn(page)).toEqual([alert(1)]);
      await expect(page.getByTestId('alert-banner')).toContainText('Critical incident #1');
    }
    await officer.getByRole('button', { name: 'Open incident' }).click();
    await expect(officer.getByTestId('case-alert')).toContainText('not acknowledged yet');
  });

  await test.step('one taps it and acknowledges, which the reporter sees at once', async () => {
    await dana.evaluate(() => window.shown[0].dispatchEvent(new Event('click')));
    await dana.getByRole('button', { name: 'Acknowledge' }).click();
    await expect(officer.getByTestId('case-alert')).toContainText(/Critical alert acknowledged.*Dana Director/);
    await dana.getByRole('tab', { name: 'History' }).click();
    await expect(dana.getByText('Less than a minute after it was raised')).toBeVisible();
    await dana.getByRole('button', { name: 'Back' }).click();
    await expect(dana.getByTestId('alert-banner')).toHaveCount(0);
  });

  await test.step('a device that was away shows only what it missed', async () => {
    await omar.goto('about:blank');
    await org.file(org.director, { severity: 'critical' });
    await omar.goto('/');
    await expect.poll(() => shownOn(omar)).toEqual([alert(2)]);
    await openAlerts(omar);
    await omar.getByRole('button', { name: 'Acknowledge #1' }).click();
    await expect(omar.getByTestId('alert-1')).toContainText('Acknowledged');
  });
});

test('Settings says whether this device can receive alerts, and two tabs show a test alert once', async ({ org, device }) => {
  const page = await allowing(device, org.director);
  const other = await page.context().newPage();
  await other.goto('/');
  for (const tab of [other, page]) {
    await openAlerts(tab);
    await expect(tab.getByText('This device can receive alerts now')).toBeVisible();
  }
  const shownOnEither = async () => [...(await shownOn(page)), ...(await shownOn(other))].sort();
  await page.getByRole('button', { name: 'Send a test alert' }).click();
  await org.file(org.director, { severity: 'critical' });
  await expect.poll(shownOnEither).toEqual([`Critical incident #1: ${org.site.name}`, 'Test alert: Alerts reach you here.']);

  await page.context().setOffline(true);
  await expect(page.getByText('This device cannot receive alerts now')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('This device can receive alerts now')).toBeVisible();
});

test('a critical alert stays on every screen until it is acknowledged, whatever else arrives, and opens its case', async ({ org, device }) => {
  const automations = [{ name: 'Tell directors', alertRoles: ['director'] }];
  const lesser = await org.director.post('/types', { name: 'Leak', defaultSeverity: 'low', workflowId: org.workflow.id, fields: [], automations });
  const page = await device(org.director);
  const banner = page.getByTestId('alert-banner').filter({ visible: true });

  await test.step('it arrives while a report is being written, and twelve lesser ones follow', async () => {
    await startReport(page, 'General');
    await fillReport(page, { type: { Title: 'Half a thought' } });
    await org.file(org.director, { severity: 'critical', title: 'Fire in the paint store' });
    await expect(banner).toContainText('Critical incident #1');
    for (let count = 0; count < 12; count++) await org.file(org.director, { typeId: lesser.id });
    await expect(shown(page, 'Incident #13 needs attention')).toBeVisible();
    await expect(banner).toContainText('Critical incident #1');
  });

  await test.step('it opens its case, follows to the other tabs, and Back returns to the report', async () => {
    await banner.click();
    await expect(page.getByTestId('case-alert')).toContainText('not acknowledged yet');
    await showTab(page, 'Notes');
    await banner.click();
    await expect(page.getByTestId('case-alert')).toBeVisible();
    await press(page, 'Back');
    await expect(boxOf(page, 'Title')).toHaveValue('Half a thought');
  });

  await test.step('it heads the list of alerts, and at home it opens its case too', async () => {
    await page.goto('/app/settings/alerts');
    await expect(page.getByTestId(/^alert-\d+$/).first()).toContainText('Critical incident #1');
    await press(page, 'Back');
    await expect(banner).toContainText('And 12 more');
    await banner.click();
    await press(page, 'Acknowledge');
    await press(page, 'Back');
    await expect(banner).toContainText('Incident #13 needs attention');
  });
});
