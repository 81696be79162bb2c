import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import App from '../src/App';
import { signInToStandIn } from './support/standIn';

// A toast's timer, and a screen's slide, would outlive the test that set them off.
jest.mock('../src/components/Toasts', () => ({ __esModule: true, default: () => null }));
jest.mock('@react-navigation/stack', () => {
  const stack = jest.requireActual('@react-navigation/stack');
  const createStackNavigator = () => {
    const { Navigator, Screen } = stack.createStackNavigator();
    return { Screen, Navigator: (props) => <Navigator {...props} screenOptions={{ ...props.screenOptions, animation: 'none' }} /> };
  };
  return { ...stack, createStackNavigator };
});

// Each step also waits for what it set off, which the stand-in answers within one turn of the event loop.
const settling = (step) =>
  act(async () => {
    step();
    await new Promise(setImmediate);
  });
const press = (name, role = 'button') => screen.findByRole(role, { name }).then((target) => settling(() => fireEvent.press(target)));
const write = (label, text) => screen.findByLabelText(label).then((box) => settling(() => fireEvent.changeText(box, text)));
const ask = (key, label, kind, more) => ({ key, label, kind, options: [], required: false, showIf: null, ...more });
const HOUR = 3_600_000;

const FALL = [ask('hurt', 'Anyone hurt?', 'yesno'), ask('wound', 'Wound', 'text', { required: true, showIf: { fieldKey: 'hurt', equals: true } })];

const fileFall = async (org, answers, workflowId = org.workflow.id) => {
  const type = await org.director.post('/types', { name: 'Fall', defaultSeverity: 'medium', workflowId, fields: FALL });
  return { type, incident: await org.file(org.member, { typeId: type.id, answers }) };
};

const workflowThatNeeds = async (org, needs) => {
  const close = { from: 'Open', to: 'Closed', label: 'Close', roles: ['officer', 'director'], requiresFields: [], ...needs };
  return (await org.director.post('/workflows', { name: 'Strict', statuses: ['Open', 'Closed'], transitions: [close] })).id;
};

const openCase = async () => {
  render(<App />);
  await press(/Door forced/);
  await screen.findByRole('tab', { name: 'Details' });
};

test('a case past its due time is marked in the list, and the Overdue filter asks for only such cases', async () => {
  const org = await signInToStandIn('investigator');
  org.standIn.skew = -25 * HOUR;
  await org.file(org.director, { title: 'Waiting since yesterday', occurredAt: new Date(Date.now() - 26 * HOUR).toISOString() });
  org.standIn.skew = 0;
  await org.file(org.director);
  render(<App />);
  const [fresh, old] = await screen.findAllByTestId('incident-row');
  expect([fresh, old].map((row) => within(row).queryByText('Overdue') !== null)).toEqual([false, true]);
  const list = jest.spyOn(org.standIn.routes, 'GET /incidents');
  await press('Overdue', 'checkbox');
  expect(list.mock.lastCall[0].query).toMatchObject({ overdue: 'true' });
});

test('an officer is offered neither the inbox, nor assignment, nor a correction of a closed case, but can still add a note', async () => {
  const org = await signInToStandIn('officer');
  const { id } = await org.file(org.member);
  await org.director.post(`/incidents/${id}/transitions`, { from: 'Open', to: 'Closed' });
  await openCase();
  expect(screen.queryByRole('button', { name: /inbox|assign|correct|reopen|delete/i, includeHiddenElements: true })).toBeNull();
  await press('Notes', 'tab');
  await write('New note', 'The key turned up');
  await press('Add note');
  await waitFor(() => expect(org.standIn.notes).toMatchObject([{ text: 'The key turned up' }]));
});

test('Details keeps the labels of the form version that the case was filed under', async () => {
  const org = await signInToStandIn('officer');
  const { type } = await fileFall(org, { hurt: false });
  await org.director.put(`/types/${type.id}`, { ...type, fields: [ask('hurt', 'Casualties?', 'yesno')] });
  await openCase();
  expect(screen.getByText('Anyone hurt?')).toBeOnTheScreen();
  expect(screen.getByText('No')).toBeOnTheScreen();
  expect(screen.queryByText('Casualties?')).toBeNull();
});

test('a report that synced late shows both when it was submitted and when it arrived', async () => {
  const org = await signInToStandIn('officer', { timeZone: 'Asia/Tokyo' });
  const { id } = await org.file(org.member);
  Object.assign(org.standIn.incidents.get(id), { filedAt: '2026-03-01T01:00:00.000Z', submittedAt: '2026-03-01T04:30:00.000Z' });
  await openCase();
  expect(screen.root).toHaveTextContent(/Submitted on the phone1 Mar 2026, 10:00 JSTArrived at the server1 Mar 2026, 13:30 JST/);
});

test('an answer that a correction hid is still marked, and shows its original on a tap', async () => {
  const org = await signInToStandIn('officer');
  const { incident } = await fileFall(org, { hurt: true, wound: 'Cut hand' });
  await org.director.post(`/incidents/${incident.id}/corrections`, { baseVersion: 1, changes: { answers: { hurt: false } }, reason: 'Old cut' });
  await openCase();
  expect(screen.queryByText('Cut hand')).toBeNull();
  await press(/^Wound was corrected/);
  expect(screen.getByText('Cut hand')).toBeOnTheScreen();
});

test("a correction is held to the form's rules again, and an officer cannot lower the severity", async () => {
  const org = await signInToStandIn('officer');
  const { incident } = await fileFall(org, { hurt: false });
  await openCase();
  await press('Correct');
  await press('Yes', 'radio');
  await press('Review 1 change');
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  await write('Wound', 'Cut hand');
  await press('Low', 'radio');
  await press('Review 3 changes');
  expect(screen.getByText('Only investigators and directors can lower the severity.')).toBeOnTheScreen();
  await press('Medium', 'radio');
  await press('Review 2 changes');
  await write('Reason', 'Told me later');
  await press('Save correction');
  await screen.findByRole('button', { name: /^Wound was corrected/ });
  expect(await org.director.get(`/incidents/${incident.id}`)).toMatchObject({ severity: 'medium', answers: { hurt: true, wound: 'Cut hand' } });
});

test('an answer given for an action brings out its follow-up in the same step', async () => {
  const org = await signInToStandIn('officer');
  const { incident } = await fileFall(org, {}, await workflowThatNeeds(org, { requiresFields: ['hurt'] }));
  await openCase();
  await press('Close');
  await press('Yes', 'radio');
  await press('Move to Closed');
  await screen.findByText('This is required.');
  await write('Wound', 'Cut hand');
  await press('Move to Closed');
  await waitFor(() => expect(org.standIn.incidents.get(incident.id)).toMatchObject({ status: 'Closed', answers: { hurt: true, wound: 'Cut hand' } }));
});

test('an action that needs what an officer cannot give says whom to ask', async () => {
  const org = await signInToStandIn('officer');
  await fileFall(org, {}, await workflowThatNeeds(org, { requires: ['assignee'] }));
  await openCase();
  await press('Close');
  expect(screen.getByText('Moving to Closed needs an assignee. Ask an investigator or a director.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Move to Closed' })).toBeNull();
});

test('a note that cannot be saved says so and stays in its box', async () => {
  const org = await signInToStandIn('officer');
  await org.file(org.member);
  await openCase();
  await press('Notes', 'tab');
  await write('New note', 'Spoke to Ana');
  global.mockPhone.diskFull = true;
  await press('Add note');
  await screen.findByText(/Its storage may be full/);
  expect(screen.getByLabelText('New note')).toHaveDisplayValue('Spoke to Ana');
});

test('a case raised to critical while offline says that directors have not been alerted', async () => {
  const org = await signInToStandIn('officer');
  await org.file(org.member);
  await openCase();
  await org.setOffline(true);
  await press('Correct');
  await press('Critical', 'radio');
  await press('Review 1 change');
  await write('Reason', 'Smoke behind the door');
  await press('Save correction');
  expect(await screen.findByText('This is still on this device. Call or radio them now.')).toBeOnTheScreen();
  await org.setOffline(false);
  await waitFor(() => expect(screen.queryByText(/Call or radio/)).toBeNull());
});
