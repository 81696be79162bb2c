export const press = (page, name) => page.getByRole('button', { name }).click();

export const fill = (page, name, value) => page.getByRole('textbox', { name, exact: true }).fill(value);

export const openSettings = (page) => page.getByRole('tab', { name: 'Settings' }).click();
