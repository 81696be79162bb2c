import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MINUTE } from '#rules/time/clock';
import { useMember } from '../src/recoil/session';
import { addToCase } from '../src/recoil/uploads';
import media from '../src/scenes/Media/feature';
import EditWrite from '../src/scenes/Sync/EditWrite';
import { api } from '../src/services/session/api';
import { addNote } from '../src/services/cases/writes';
import { takeIn } from '../src/services/media/intake';
import { uploadsState } from '../src/services/media/savedUploads';
import { outboxState } from '../src/services/sync/savedWrites';
import { keptFiles, mediaBytes, writeTemporary } from './support/phone';
import { renderInApp } from './support/render';
import { signInToStandIn } from './support/standIn';

const Uploads = () => useMember() && <media.Watcher />;

test('of the work queued around a reassignment, the earlier arrives and the later stays on the phone', async () => {
  const org = await signInToStandIn();
  const incident = await org.file(org.director);
  const assign = (assigneeId) => org.director.post(`/incidents/${incident.id}/assignments`, { assigneeId });
  const work = (text) =>
    act(async () => {
      await addNote({ incident }, { text });
      await addToCase(incident.id, [await takeIn({ kind: 'photo', file: writeTemporary(mediaBytes('photo'), 'tmp') })]);
    });
  renderInApp(<Uploads />);
  await org.setOffline(true);
  org.standIn.skew = -10 * MINUTE;
  await assign(org.member.id);
  org.standIn.skew = 0;
  await work('Lock replaced');
  await assign(null);
  await org.setOffline(false);
  await waitFor(() => expect(keptFiles()).toEqual([]));

  org.standIn.skew = 10 * MINUTE;
  await act(() => api.get('/healthz'));
  await org.setOffline(true);
  await work('Key handed in');
  await org.setOffline(false);
  await waitFor(() => expect(outboxState.get()).toMatchObject([{ text: 'Key handed in', problem: { code: 'refused' } }]));
  await waitFor(() => expect(uploadsState.get()).toMatchObject([{ failure: { final: true, message: expect.stringMatching(/no longer assigned/) } }]));
  expect([org.standIn.notes.map(({ text }) => text), org.standIn.media.length]).toEqual([['Lock replaced'], 1]);
  expect(keptFiles()).toHaveLength(1);
});

test('an activity that its case refuses can be sent without the case', async () => {
  const org = await signInToStandIn();
  const { id: incidentId } = await org.file(org.director);
  const shift = { id: crypto.randomUUID(), start: new Date().toISOString() };
  const received = jest.fn();
  org.standIn.routes['POST /shifts/:id/activity'] = received;
  const body = { id: crypto.randomUUID(), kind: 'patrol', start: shift.start, note: 'Fence checked', incidentId };
  const problem = { code: 'invalid', message: 'Not yours.', fields: { incidentId: 'Not yours.' } };
  const write = { id: body.id, kind: 'activity', subjectIds: [shift.id], path: `/shifts/${shift.id}/activity`, body, summary: 'Patrol', problem };
  renderInApp(<EditWrite write={write} onClose={() => {}} />);
  const button = await screen.findByRole('button', { name: 'Send without the case' });
  await act(async () => void fireEvent.press(button));
  await waitFor(() => expect(received.mock.calls).toMatchObject([[{ id: shift.id, body: { note: 'Fence checked', incidentId: null } }]]));
});
