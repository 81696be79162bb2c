import { randomUUID } from 'node:crypto';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { invalid, Problem } from '#rules/problem';
import App from '../src/App';
import { submitReport } from '../src/recoil/incidents';
import { queueWrite } from '../src/recoil/outbox';
import { stageUploads } from '../src/recoil/uploads';
import { takeIn } from '../src/services/media/intake';
import { chooseFromLibrary, keptFiles, mediaBytes, writeTemporary } from './support/phone';
import { PASSWORD, signInToStandIn } from './support/standIn';

// A toast's timer would outlive the test that set it off.
jest.mock('react-native-flash-message', () => ({ __esModule: true, default: () => null, showMessage: jest.fn() }));

let org;

const fire = (event, target, ...values) => act(async () => void fireEvent[event](target, ...values));
const press = async (name) => fire('press', await screen.findByRole('button', { name }));
const type = async (label, text) => fire('changeText', await screen.findByLabelText(label), text);
const submit = (content) => act(() => submitReport(randomUUID(), org.report(content), org.type));

const queueNote = (incidentId, text) => {
  const body = { id: randomUUID(), text };
  return act(() =>
    queueWrite({ id: body.id, kind: 'note', subjectIds: [incidentId], path: `/incidents/${incidentId}/notes`, body, summary: 'Note on #1', text })
  );
};

/** Queues a note that the server refuses with `problem` for as long as it mentions a name, and opens Sync. */
const refusedNote = async (problem) => {
  const { id } = await org.file(org.member);
  const store = org.standIn.routes['POST /incidents/:id/notes'];
  org.standIn.routes['POST /incidents/:id/notes'] = (request) => (request.body.text.includes('Smith') ? Promise.reject(problem) : store(request));
  await queueNote(id, 'Smith left by the side door');
  await press('1 item needs your attention');
  return id;
};

beforeEach(async () => {
  org = await signInToStandIn('officer');
  await renderAsync(<App />);
});

test('offline, a report with a photo is pending sync; back online it gets a number and the photo is uploaded', async () => {
  await org.setOffline(true);
  await press('New incident');
  await press('General');
  chooseFromLibrary({ kind: 'photo' });
  await press('From library');
  await waitFor(() => expect(keptFiles()).toHaveLength(1));
  await press('Submit');
  await press('Done');
  await screen.findByText('pending sync');
  expect([org.standIn.counter, org.standIn.media]).toEqual([0, []]);

  await org.setOffline(false);
  await screen.findByText(/^#1\b/);
  await waitFor(() => expect(keptFiles()).toEqual([]));
  expect(org.standIn.media).toMatchObject([{ kind: 'photo', uploadState: 'uploaded' }]);
  expect(screen.queryByText('pending sync')).toBeNull();
});

test('while a critical report is queued, the home screen and Sync say that directors have not been alerted', async () => {
  await org.setOffline(true);
  await submit({ severity: 'critical' });
  await press('Directors have not been alerted yet');
  await screen.findByText(/Call or radio them/);
  await press('Sync now');
  expect(showMessage.mock.lastCall[0].message).toContain('still cannot be reached');
  await org.setOffline(false);
  await screen.findByText('Everything is sent');
  expect(screen.queryByText('Directors have not been alerted yet')).toBeNull();
});

test('Edit on a refused report opens its form with the error on its field', async () => {
  await org.setOffline(true);
  await submit({ title: 'Wrong site', siteId: randomUUID() });
  await org.setOffline(false);
  await press('1 item needs your attention');
  await press('Edit');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Wrong site');
  expect(screen.getByText("Choose one of your organization's sites.")).toBeOnTheScreen();
});

test('a refused note is edited in place, and then goes ahead of those that waited for it', async () => {
  await queueNote(await refusedNote(invalid({ text: 'Leave out names.' })), 'And came back');
  await screen.findByText('Waits for an earlier item that needs your attention.');
  await press('Edit');
  await type('Note', 'A man left by the side door');
  await press('Send again');
  await screen.findByText('Everything is sent');
  expect(org.standIn.notes.map(({ text }) => text)).toEqual(['A man left by the side door', 'And came back']);
});

test('work that may not be sent can be shared as text, and is discarded only after a question', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await refusedNote(new Problem('refused', 'This case is sealed.'));
  expect(showMessage.mock.lastCall).toMatchObject([{ message: 'Not sent: Note on #1', description: 'This case is sealed. It is kept under Sync.' }]);
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  await press(/^Note on #1/);
  await press('Share as text');
  expect(share.mock.lastCall[0].message).toMatch(/^Note on #1\nOlu Officer, .*\n\nSmith left by the side door$/);
  await press('Discard');
  await screen.findByText(/This is the only copy/);
  await press('Discard for good');
  await screen.findByText('Everything is sent');
  expect(org.standIn.notes).toEqual([]);
});

test('Retry sends a refused write again as it is', async () => {
  await refusedNote(new Problem('refused'));
  const received = jest.fn();
  org.standIn.routes['POST /incidents/:id/notes'] = received;
  await press('Retry');
  await screen.findByText('Everything is sent');
  expect(received.mock.calls).toMatchObject([[{ body: { text: 'Smith left by the side door' } }]]);
});

test('a leaver who gives their password can read their unsent report, until they close it', async () => {
  await org.setOffline(true);
  await submit({ answers: { details: 'Van at the gate' } });
  await org.director.patch(`/members/${org.member.id}`, { active: false });
  await org.setOffline(false);
  await type('E-mail', org.member.email);
  await type('Password', PASSWORD);
  expect(screen.queryByText(/Van at the gate/)).toBeNull();
  await press('Sign in');
  await screen.findByText(/Details: Van at the gate/);
  await press('Dismiss');
  expect(screen.queryByText(/Van at the gate/)).toBeNull();
});

test('a photo that its member has yet to confirm is not said to be on its way', async () => {
  const { id } = await org.file(org.member);
  await act(async () => stageUploads(id, [await takeIn({ kind: 'photo', file: writeTemporary(mediaBytes('photo'), 'jpg') })]));
  await press('1 file is not on a case yet');
  expect(await screen.findByText('not added yet')).toBeOnTheScreen();
  expect(screen.queryByText(/^Sending/)).toBeNull();
});
