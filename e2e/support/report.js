import { expect } from '@playwright/test';
import { boxOf, optionOf, press } from './controls.js';

/** From the list of incidents, opens a new report of a type. */
export const startReport = async (page, typeName) => {
  await press(page, 'New incident');
  await press(page, typeName);
  await expect(page.getByRole('heading', { name: typeName, exact: true })).toBeVisible();
};

/** Fills the open report: first `choose`, from label to option, then `type`, from label to text. */
export const fillReport = async (page, { choose = {}, type = {} }) => {
  for (const [label, option] of Object.entries(choose)) await optionOf(page, label, option).click();
  for (const [label, text] of Object.entries(type)) await boxOf(page, label).fill(text);
};

/**
 * Submits the open report and goes back to the list. Returns its number, or with `pending` expects that it has none yet.
 * With `longAgo`, it expects and answers the question about its time.
 */
export const submitReport = async (page, { pending = false, longAgo = false } = {}) => {
  await press(page, 'Submit');
  if (longAgo) await press(page, 'Yes, submit');
  const outcome = page.getByRole('heading', { name: pending ? 'Pending sync' : /^Incident #\d+$/ });
  const number = (await outcome.textContent()).match(/\d+/)?.[0];
  await press(page, 'Done');
  await expect(page.getByRole('heading', { name: 'Incidents', exact: true })).toBeVisible();
  return number && Number(number);
};

/** Files a report through the screens, from the list and back to it: `fileReport(page, 'General', { type: { Title: 'Door forced' } })`. */
export const fileReport = async (page, typeName, { pending, ...answers } = {}) => {
  await startReport(page, typeName);
  await fillReport(page, answers);
  return submitReport(page, { pending });
};
