import { expect } from '@playwright/test';
import { openSettings, press, pressRow, select, sheetOf } from './controls.js';

/** From a home screen, opens 'Incident types' or 'Workflows', and then perhaps one of them. */
export const openBuilder = async (page, list, name) => {
  await openSettings(page);
  await pressRow(page, list);
  if (name) await pressRow(page, name);
};

/** Fills the open sheet's Name and creates the thing. */
export const createNamed = async (page, name) => {
  await sheetOf(page).getByRole('textbox', { name: 'Name' }).fill(name);
  await press(page, 'Create');
};

export const addQuestion = async (page, { label, kind = 'Text', options, required, inside }) => {
  await press(page, inside ? `Add to ${inside}` : 'Add question');
  const sheet = sheetOf(page);
  await sheet.getByRole('textbox', { name: 'Label' }).fill(label);
  await sheet.getByRole('radio', { name: kind, exact: true }).click();
  if (options) await sheet.getByRole('textbox', { name: 'Options' }).fill(options.join('\n'));
  if (required) await sheet.getByRole('checkbox', { name: 'Required' }).click();
  await press(sheet, 'Add');
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

/** Fills the open condition sheet by taps: a question, then the options that count. */
export const pickCondition = async (page, question, ...answers) => {
  await select(page, 'Question', question);
  for (const answer of answers) await sheetOf(page).getByLabel('Answer', { exact: true }).getByText(answer, { exact: true }).click();
  await press(page, 'Use this condition');
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

export const addStatus = async (page, name) => {
  await press(page, 'Add status');
  await sheetOf(page).getByRole('textbox', { name: 'Name' }).fill(name);
  await press(sheetOf(page), 'Add');
};

/** Adds a transition and leaves its screen open. */
export const addTransition = async (page, from, to, label) => {
  await press(page.getByRole('group', { name: from, exact: true }), 'Add transition');
  await press(sheetOf(page), to);
  await page.getByRole('textbox', { name: 'Words on the button' }).fill(label);
};
