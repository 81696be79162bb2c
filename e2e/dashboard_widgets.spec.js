import { press } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const openDashboard = (page) => page.getByRole('tab', { name: 'Dashboard' }).click();

test('a new organization has no incidents, and every widget shows its empty state', async ({ org, device }) => {
  const page = await device(org.director);
  await expect(page.getByText('No incidents yet')).toBeVisible();
  await openDashboard(page);
  await expect(page.getByTestId('widget')).toHaveText([
    'Incidents by typeNo incidents in this period.',
    'Incidents by severityNo incidents in this period.',
    'Open vs closedNo incidents in this period.',
    'Hours by officerNo shifts or booked time in this period.',
    'Expenses by monthNo expenses in this period.',
    'High-risk open casesNo open case is rated high or extreme.',
  ]);
});

test('a director reorders, filters and removes widgets, and changes the date range', async ({ org, device }) => {
  await org.file(org.director, { severity: 'high' });
  await org.file(org.director, { severity: 'high', occurredAt: new Date(Date.now() - 10 * 86_400_000).toISOString() });
  await org.file(org.director);
  const page = await device(org.director);
  await openDashboard(page);
  await press(page, 'Arrange widgets');
  await press(page, 'Move Incidents by type down');
  await press(page, 'Remove Incidents by severity');
  await press(page, 'Filter Incidents by type');
  await press(page, 'Severity: All');
  await page.getByRole('radio', { name: 'High' }).click();
  await press(page, 'Save');
  await press(page, 'Back');

  const widgets = page.getByTestId('widget');
  await expect(widgets).toHaveCount(5);
  await expect(widgets.first()).toHaveText('Incidents by typehigh severityGeneral2');
  await page.getByRole('tab', { name: '7 days' }).click();
  await expect(widgets.first()).toHaveText('Incidents by typehigh severityGeneral1');
  await page.reload();
  await expect(widgets.first()).toHaveText('Incidents by typehigh severityGeneral1');
  await page.getByRole('tab', { name: 'Dates' }).click();
  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  await press(page, 'Show');
  await expect(widgets.first()).toHaveText('Incidents by typehigh severityGeneral2');
});

test('two directors who arrange at once both keep their changes', async ({ org, device }) => {
  const page = await device(org.director);
  await openDashboard(page);
  await press(page, 'Arrange widgets');
  await expect(page.getByRole('button', { name: 'Remove Open vs closed' })).toBeVisible();
  const colleague = await org.invite('director', 'Dee Deputy');
  await colleague.put('/dashboard', { widgets: [{ kind: 'open_vs_closed' }, { kind: 'hours_by_officer', filter: { severity: 'high' } }] });
  await press(page, 'Remove Open vs closed');
  await expect.poll(async () => (await colleague.get('/dashboard')).widgets).toMatchObject([{ filter: { severity: 'high' } }]);
  await press(page, 'Back');
  await expect(page.getByTestId('widget')).toHaveText([/^Hours by officerhigh severityBooked time only/]);
});

test('hours that are filtered by severity show booked time, and no shifts', async ({ org, device }) => {
  const officer = await org.invite('officer');
  for (const member of [officer, org.director])
    await member.post('/shifts', { siteId: org.site.id, start: new Date(Date.now() - 3_600_000).toISOString() });
  const { id } = await org.file(officer, { severity: 'high' });
  await officer.post(`/incidents/${id}/time`, { minutes: 45, category: 'Response' });
  await org.director.put('/dashboard', { widgets: [{ kind: 'hours_by_officer', filter: { severity: 'high' } }] });
  const page = await device(org.director);
  await openDashboard(page);
  await expect(page.getByTestId('widget')).toHaveText(/or severity\.Olu OfficerBooked on cases45 min$/);
});
