import { newAddress } from '../api/test/support/accounts.js';
import { PASSWORD } from '../api/test/support/organization.js';
import { fill, openSettings, press, pressRow } from './support/controls.js';
import { expect, signIn, test } from './support/fixtures.js';
import { fillReport, startReport, submitReport } from './support/report.js';

test('a director creates an organization and invites an officer, who joins and sees no administration', async ({ device }) => {
  const [director, officer, email] = [await device(), await device(), newAddress()];

  await test.step('a short password is refused on its field, and nothing typed is lost', async () => {
    await pressRow(director, 'New organization');
    await fill(director, 'Organization name', 'Northgate Mill');
    await fill(director, 'Your name', 'Mia Okafor');
    await fill(director, 'E-mail', newAddress());
    await fill(director, 'Password', 'short');
    await press(director, 'Create organization');
    await expect(director.getByRole('alert')).toHaveText('Use at least 8 characters.');
    await fill(director, 'Password', PASSWORD);
    await press(director, 'Create organization');
  });

  await test.step("the first site is in the device's zone", async () => {
    await openSettings(director);
    await pressRow(director, 'Sites');
    await expect(director.getByRole('button', { name: 'Main site' })).toContainText('America/Los Angeles');
    await press(director, 'Back');
  });

  const code = await test.step('the director invites an officer', async () => {
    await pressRow(director, 'Members');
    await press(director, 'Invite a member');
    await fill(director, 'E-mail', email);
    await press(director, 'Create invite');
    return director.getByTestId('code').textContent();
  });

  await test.step('the officer types the code carelessly and joins', async () => {
    await pressRow(officer, 'Accept an invite');
    await fill(officer, 'Invite code', code.toLowerCase().replaceAll('-', ' '));
    await press(officer, 'Continue');
    await expect(officer.getByText('Northgate Mill')).toBeVisible();
    await fill(officer, 'Your name', 'Noor Haddad');
    await fill(officer, 'Password', PASSWORD);
    await press(officer, 'Join');
    await openSettings(officer);
    await expect(officer.getByRole('button', { name: 'Account: Noor Haddad' })).toBeVisible();
    await expect(officer.getByRole('button', { name: /Members|Sites|Incident types|Workflows|Integrations|Audit trail/ })).toHaveCount(0);
  });

  await test.step('the officer signs out, is told of a wrong password, and signs in again', async () => {
    await press(officer, 'Sign out');
    await press(officer, 'Sign out now');
    await fill(officer, 'E-mail', email);
    await fill(officer, 'Password', 'not my password');
    await officer.keyboard.press('Enter');
    await expect(officer.getByRole('alert')).toContainText('password is wrong');
    await signIn(officer, { email });
  });
});

test('signing out warns of a report that is still queued, and it is sent when its author returns', async ({ org, device }) => {
  const officer = await org.invite('officer');
  const phone = await device(officer);
  await startReport(phone, 'General');
  await fillReport(phone, { type: { Title: 'Gate left open', Location: 'Gate 3' } });
  await expect(phone.getByText(/^CES?T$/)).toBeVisible();
  await phone.context().setOffline(true);
  await submitReport(phone, { pending: true });
  await openSettings(phone);
  await press(phone, 'Sign out');
  await expect(phone.getByRole('heading', { name: '1 item not sent yet' })).toBeVisible();
  await press(phone, 'Sign out anyway');

  await phone.context().setOffline(false);
  await signIn(phone, officer);
  await expect.poll(async () => (await org.director.get('/incidents')).map(({ title }) => title)).toEqual(['Gate left open']);
});
