import { NEW_PASSWORD, newAddress } from '../api/test/support/accounts.js';
import { PASSWORD } from '../api/test/support/organization.js';
import { fill, openSettings, press, pressRow, sheetOf, showTab } from './support/controls.js';
import { expect, signIn, test } from './support/fixtures.js';

const openMember = async (page, name) => {
  await openSettings(page);
  await pressRow(page, 'Members');
  await pressRow(page, name);
};

test("a director's reset code signs the officer out, lets them back in, and is shown on each of their devices", async ({ org, device }) => {
  const officer = await org.invite('officer');
  const [desk, phone] = [await device(org.director), await device(officer)];
  const banner = (page) => page.getByRole('button').filter({ hasText: 'Your password was reset with a code from Dana Director' });

  await test.step('issuing the code signs the officer out', async () => {
    await openMember(desk, 'Olu Officer');
    await pressRow(desk, 'Issue a reset code');
    await press(desk, 'Issue code');
    await expect(desk.getByTestId('code')).toBeVisible();
    await phone.reload();
    await expect(phone.getByText('You were signed out')).toBeVisible();
  });

  await test.step('with no mail server the officer is told whom to ask, and uses the code', async () => {
    await press(phone, 'Forgot your password?');
    await fill(phone, 'E-mail', officer.email);
    await press(phone, 'Send me a code');
    await expect(phone.getByText('Ask a director for a reset code')).toBeVisible();
    await fill(phone, 'Reset code', await desk.getByTestId('code').textContent());
    await fill(phone, 'New password', NEW_PASSWORD);
    await press(phone, 'Set password and sign in');
  });

  await test.step('reviewing the notice clears it on this device only', async () => {
    await banner(phone).click();
    await expect(phone.getByText('Dana Director issued a reset code for you')).toBeVisible();
    await press(phone, 'Back');
    await expect(banner(phone)).toHaveCount(0);
    await expect(banner(await device({ ...officer, password: NEW_PASSWORD }))).toBeVisible();
  });
});

test('a director promotes, deactivates and reactivates a member, and cannot leave the organization without a director', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const [desk, phone] = [await device(org.director), await device(officer)];

  await openMember(desk, 'Dana Director');
  await expect(desk.getByText('You are the only director')).toBeVisible();
  await expect(desk.getByRole('button', { name: 'Deactivate' })).toHaveCount(0);
  await press(desk, 'Back');

  await pressRow(desk, 'Olu Officer');
  await pressRow(desk, 'Change role');
  await desk.getByRole('radio', { name: 'Investigator' }).click();
  await press(desk, 'Save');
  await expect(desk.getByRole('button', { name: 'Change role' })).toContainText('Sees every incident');

  await press(desk, 'Deactivate');
  await press(desk, 'Deactivate account');
  await expect(desk.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  await phone.reload();
  await fill(phone, 'E-mail', officer.email);
  await fill(phone, 'Password', PASSWORD);
  await press(phone, 'Sign in');
  await expect(phone.getByRole('alert')).toContainText('deactivated');

  await press(desk, 'Reactivate');
  await press(desk, 'Reactivate account');
  await expect(desk.getByRole('button', { name: 'Issue a reset code' })).toBeVisible();
  await signIn(phone, officer);
});

test('a director revokes an invite, and adds a site by searching for its zone', async ({ org, device }) => {
  await org.director.post('/invites', { email: newAddress(), role: 'officer' });
  const desk = await device(org.director);
  await openSettings(desk);
  await pressRow(desk, 'Members');
  await desk.getByRole('tab', { name: 'Pending invites' }).click();
  await pressRow(desk, 'Revoke the invite');
  await press(desk, 'Revoke invite');
  await expect(desk.getByText('No pending invites')).toBeVisible();
  await press(desk, 'Back');

  await pressRow(desk, 'Sites');
  await press(desk, 'New site');
  await fill(desk, 'Name', 'Shinagawa depot');
  await pressRow(desk, 'Time zone');
  await fill(desk, 'Search', 'tokyo');
  await desk.getByRole('radio', { name: 'Asia/Tokyo' }).click();
  await press(desk, 'Save');
  await expect(desk.getByRole('button', { name: 'Shinagawa depot' })).toContainText('JST');
});

test('a director renames the organization and retires a site, which officers are then not offered', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const [dock] = await Promise.all(['Dock', 'Yard'].map((name) => org.director.post('/sites', { name, timeZone: 'UTC' })));
  const desk = await device(org.director);
  await openSettings(desk);
  await press(desk, 'Rename the organization');
  await fill(desk, 'Name', 'Port Authority');
  await press(desk, 'Save');
  await expect(desk.getByRole('dialog')).toHaveCount(0);
  await expect(desk.getByRole('heading', { name: 'Settings', exact: true }).locator('..')).toContainText('Port Authority');

  await test.step('retiring keeps a name that another director has changed meanwhile', async () => {
    await pressRow(desk, 'Sites');
    await pressRow(desk, 'Dock');
    await org.director.put(`/sites/${dock.id}`, { name: 'Old dock' });
    await desk.getByRole('checkbox', { name: 'Retired' }).click();
    await press(desk, 'Save');
    await expect(desk.getByRole('button', { name: 'Old dock' })).toContainText('Retired');
  });

  const phone = await device(officer);
  const offered = async () => {
    await pressRow(phone, 'Site:');
    await expect(sheetOf(phone).getByRole('radio')).toHaveText([/^Main site/, /^Yard/]);
  };
  await press(phone, 'New incident');
  await press(phone, 'Theft');
  await offered();
  await phone.goto('/');
  await showTab(phone, 'Activity');
  await press(phone, 'Start shift');
  await offered();
});

test('a member changes their name and password, and stays signed in', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const phone = await device(officer);
  await openSettings(phone);
  await pressRow(phone, 'Account');
  await press(phone, 'Change name');
  await fill(phone, 'Your name', 'Olu Adeyemi');
  await press(phone, 'Save');

  await pressRow(phone, 'Change password');
  await fill(phone, 'Current password', 'not my password');
  await fill(phone, 'New password', NEW_PASSWORD);
  await press(phone, 'Save');
  await expect(phone.getByRole('alert')).toHaveText('This is not your current password.');
  await fill(phone, 'Current password', PASSWORD);
  await press(phone, 'Save');
  await expect(phone.getByText('Your password was changed')).toBeVisible();

  await phone.reload();
  await press(phone, 'Back');
  await expect(phone.getByRole('button', { name: 'Account: Olu Adeyemi' })).toBeVisible();
});
