import { openCase } from './support/cases.js';
import { fill, press } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('a toast covers nothing in the header, and a tap on it reaches what is beneath', async ({ org, device }) => {
  await org.file(org.director);
  const page = await device(org.director);
  await openCase(page, 'Door forced');
  await press(page, 'Correct this report');
  await fill(page, 'Location', 'Gate 4');
  // The toast stays for as long as the test needs it, however slow the machine is.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (action, wait, ...rest) => setTimeout(action, wait >= 3000 ? 600_000 : wait, ...rest);
  });
  await press(page, 'Back');

  const toast = page.getByRole('status').filter({ hasText: 'Your correction is kept on this device' });
  await expect(page.getByRole('heading', { name: 'Correction' })).toHaveCount(0);
  await expect(toast).toBeInViewport({ ratio: 1 });
  const tabs = await page.getByRole('tab', { name: 'Details' }).boundingBox();
  expect((await toast.boundingBox()).y).toBeGreaterThan(tabs.y + tabs.height);

  const takesTaps = await toast.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(element.ownerDocument.elementFromPoint(x + width / 2, y + height / 2));
  });
  expect(takesTaps).toBe(false);

  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Incidents', exact: true })).toBeVisible();
  await expect(toast).toBeVisible();
});
