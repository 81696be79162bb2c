import { expect } from '@playwright/test';

/** The list's row for the incident with some title. */
export const rowOf = (page, title) => page.getByTestId('incident-row').filter({ hasText: title });

/** The open case's severity, status and marks. */
export const statusOf = (page) => page.getByTestId('case-status');

/** Opens a case from the list, and then perhaps one of its tabs. */
export const openCase = async (page, title, tab) => {
  await rowOf(page, title).click();
  await expect(page.getByRole('tab', { name: 'Details' })).toBeVisible();
  if (tab) await page.getByRole('tab', { name: tab }).click();
};

/** Presses one of the open case's actions and confirms it. */
export const takeAction = async (page, label, note) => {
  await page.getByRole('toolbar').getByRole('button', { name: label, exact: true }).click();
  if (note) await page.getByRole('textbox', { name: 'Note', exact: true }).fill(note);
  await page.getByRole('button', { name: /^Move to / }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
};

// A colleague gets in just ahead of this phone's next write, so that no refresh of the screen can show it first.
export const beforeNextWrite = (page, kind, colleague) =>
  page.route(`**/incidents/*/${kind}`, (route) => colleague().then(() => route.continue()), { times: 1 });
