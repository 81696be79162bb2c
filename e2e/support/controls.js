export const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

/** Presses the row or field whose name starts with some words. */
export const pressRow = (scope, words) => scope.getByRole('button', { name: new RegExp(`^${words.replace(/[?()]/g, '\\$&')}`) }).click();

/** A text box, by its label. */
export const boxOf = (scope, label) => scope.getByRole('textbox', { name: label, exact: true });

export const fill = (scope, label, text) => boxOf(scope, label).fill(text);

/** One of a question's big buttons. */
export const optionOf = (scope, label, option) =>
  scope.getByRole('radiogroup', { name: label, exact: true }).getByRole('radio', { name: option, exact: true });

/** The sheet on top. */
export const sheetOf = (page) => page.getByRole('dialog').last();

/** Opens a select and chooses one of its options. */
export const select = async (page, label, option) => {
  await pressRow(page, `${label}:`);
  await sheetOf(page)
    .getByRole('radio')
    .filter({ has: page.getByText(option, { exact: true }) })
    .click();
};

export const showTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export const openSettings = (page) => showTab(page, 'Settings');

/** Words on the screen in view. Screens beneath it stay in the page, hidden. */
export const shown = (page, words) => page.getByText(words).filter({ visible: true });
