import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import { submitReport, useCase } from '../src/recoil/incidents';
import { useMember } from '../src/recoil/session';
import { addToCase, queueUploads } from '../src/recoil/uploads';
import media from '../src/scenes/Media/feature';
import MediaTab from '../src/scenes/Media/MediaTab';
import UploadRows from '../src/scenes/Media/UploadRows';
import { takeIn } from '../src/services/media/intake';
import { queueWrite } from '../src/services/sync/outbox';
import { signOut } from '../src/services/session/signIn';
import { syncNow } from '../src/services/sync/triggers';
import { plugIn } from './support/network';
import { chooseFromLibrary, keptFiles, mediaBytes, phone, writeFile, writeTemporary } from './support/phone';
import { renderInApp } from './support/render';
import { signInToStandIn } from './support/standIn';

const CaseMedia = ({ id }) => {
  const { caseContext } = useCase(id);
  return caseContext?.site && <MediaTab caseContext={caseContext} />;
};

const SignedIn = ({ children }) =>
  useMember() && (
    <>
      <media.Watcher />
      {children}
    </>
  );

const show = (element = <UploadRows />) => renderInApp(<SignedIn>{element}</SignedIn>);
const capture = (kind = 'photo') => takeIn({ kind, file: writeTemporary(mediaBytes(kind), 'tmp') });
const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
};
const states = (org) => org.standIn.media.map(({ uploadState }) => uploadState);
const untilAllSent = () => waitFor(() => expect(keptFiles()).toEqual([]));

const submit = async (org, list, content) => {
  const id = crypto.randomUUID();
  await act(async () => {
    await queueUploads(id, list);
    await submitReport(id, org.report({ media: list, ...content }), org.type);
  });
  return id;
};

/** Puts `handle(request, server)` in the way of uploads, and returns the list of those that were started. */
const onUpload = (org, handle = (request, server) => server(request)) => {
  const started = [];
  phone.network = (request) => (request.form ? started.push(request.form.id) && handle(request, org.standIn.handle) : org.standIn.handle(request));
  return started;
};

const stopPlayer = async () => {
  const player = await screen.findByTestId('video');
  await act(async () => player.props.onError({ error: { errorString: 'ExoPlaybackException' } }));
};
const formCopies = () => [...phone.files.keys()].filter((path) => path.includes('rnfb-form-tmp'));

const never = () => new Promise(() => {});
const refusal = (status, message) => ({ status, headers: {}, body: { ok: false, error: { code: 'x', message } } });

test('offline, a file is pending and has not failed; online it follows its report, and only then leaves the phone', async () => {
  const org = await signInToStandIn();
  show();
  await org.setOffline(true);
  await submit(org, [await capture()]);
  expect(await screen.findByText('pending sync')).toBeTruthy();
  expect(keptFiles()).toHaveLength(1);
  await org.setOffline(false);
  await untilAllSent();
  expect(states(org)).toEqual(['uploaded']);
});

test('a file that no report has announced is not uploaded until the member adds it to the case', async () => {
  const org = await signInToStandIn();
  const started = onUpload(org);
  show();
  const [{ id }, photo] = [await org.file(org.member), await capture()];
  await act(() => queueUploads(id, [photo]));
  expect(await screen.findByText(/did not bring it to the case/)).toBeTruthy();
  expect(started).toEqual([]);
  await press('Add to the case');
  await untilAllSent();
  expect(states(org)).toEqual(['uploaded']);
});

test('a receipt waits for its expense, and cannot be removed from under it', async () => {
  const org = await signInToStandIn();
  const { id } = await org.file(org.member);
  const started = onUpload(org);
  show();
  const receipt = await capture();
  await act(() => queueUploads(id, [receipt]));
  await screen.findByRole('button', { name: 'Remove' });

  let answer;
  org.standIn.routes['POST /incidents/:id/expenses'] = () => new Promise((resolve) => (answer = resolve));
  await act(() => queueWrite({ id: crypto.randomUUID(), kind: 'expense', subjectIds: [id], path: `/incidents/${id}/expenses`, body: { receipt } }));
  await waitFor(() => expect(answer).toBeDefined());
  expect([screen.queryByRole('button', { name: 'Remove' }), started]).toEqual([null, []]);
  org.standIn.media.push({ ...receipt, incidentId: id, uploadState: 'pending' });
  await act(async () => answer({}));
  await untilAllSent();
  expect(states(org)).toEqual(['uploaded']);
});

test('neither a critical report nor its photo waits for a video that is uploading', async () => {
  const org = await signInToStandIn();
  onUpload(org, (request, server) => (request.form.file[0] === 0xff ? server(request) : (request.onProgress(40, 100), never())));
  show();
  await submit(org, [await capture('video')]);
  await screen.findByText('uploading 40%');
  const id = await submit(org, [await capture()], { severity: 'critical' });
  expect(org.standIn.incidents.get(id).number).toBe(2);
  await waitFor(() => expect(states(org)).toEqual(['pending', 'uploaded']));
});

test('killed in mid-upload, with temporary files purged and the app’s folder moved, the upload goes on unaided', async () => {
  const org = await signInToStandIn();
  const started = onUpload(org, never);
  show();
  await submit(org, [await capture()]);
  await waitFor(() => expect(started).toHaveLength(1));

  const kept = [...phone.files].filter(([path]) => path.includes('/Documents/'));
  Object.assign(phone, { home: '/app-2', files: new Map(kept.map(([path, bytes]) => [path.replace('/app-1', '/app-2'), bytes])) });
  onUpload(org);
  let stop;
  await jest.isolateModulesAsync(async () => {
    plugIn(require('../src/services/session/http').http);
    await require('../src/services/session/signIn').startSession();
    stop = require('../src/services/media/uploader').startUploader();
  });
  await untilAllSent();
  stop();
  expect(states(org)).toEqual(['uploaded']);
});

test('a lost connection marks the item failed with Retry, and it is also tried again by itself', async () => {
  const org = await signInToStandIn();
  const started = onUpload(org, (request, server) => (started.length < 3 ? Promise.reject(new Error('Connection reset')) : server(request)));
  show();
  await submit(org, [await capture()]);
  await screen.findByText('failed');
  await press('Retry');
  await waitFor(() => expect(started.length).toBeGreaterThan(1));
  await waitFor(() => expect(states(org)).toEqual(['uploaded']), { timeout: 30_000 });
  await untilAllSent();
});

test('when only the reply was lost, the file is not sent a second time', async () => {
  const org = await signInToStandIn();
  const started = onUpload(org, (request, server) => server(request).then(() => Promise.reject(new Error('Connection reset'))));
  show();
  await submit(org, [await capture('video')]);
  await press('Retry');
  await untilAllSent();
  expect(started).toHaveLength(1);
});

test.each([
  ['a refusal', () => refusal(422, 'This video is 3:00 long.'), /This video is 3:00 long. The file is still on this device/],
  ['another hash', () => ({ status: 200, headers: {}, body: { ok: true, data: { sha256: 'f'.repeat(64) } } }), /copy differs/],
])('after %s the file is kept, with the cause, until the member retries', async (_, reply, cause) => {
  const org = await signInToStandIn();
  const started = onUpload(org, async () => reply());
  show();
  await submit(org, [await capture()]);
  await screen.findByText(cause);
  await act(async () => syncNow());
  expect([started.length, keptFiles().length]).toEqual([1, 1]);
  onUpload(org);
  await press('Retry');
  await untilAllSent();
});

test('a Wi-Fi login page in reply to an upload is not taken for success', async () => {
  const org = await signInToStandIn();
  onUpload(org, async () => ({ status: 200, headers: {}, body: '<html>Welcome</html>' }));
  show();
  await submit(org, [await capture()]);
  await screen.findByText(/The connection was lost/);
  expect(keptFiles()).toHaveLength(1);
});

test('the next member neither sees nor sends a file, and it goes when its owner returns', async () => {
  const org = await signInToStandIn();
  const colleague = await org.invite('investigator');
  const { id } = await org.file(org.member);
  const started = onUpload(org);
  show();
  await org.setOffline(true);
  const photo = await capture();
  await act(() => addToCase(id, [photo]));
  await act(() => signOut());
  await org.setOffline(false);
  await org.signIn(colleague);
  await act(async () => syncNow());
  expect([screen.queryByText(/^Photo/), started]).toEqual([null, []]);
  await act(() => signOut());
  await org.signIn(org.member);
  await untilAllSent();
  expect(org.standIn.media).toMatchObject([{ id: photo.id, memberId: org.member.id }]);
});

test('media is added to a submitted case offline too, and only once the member confirms it', async () => {
  const org = await signInToStandIn();
  const { id } = await org.file(org.member);
  const started = onUpload(org);
  show(<CaseMedia id={id} />);
  await screen.findByText('No photos or videos yet');
  chooseFromLibrary({ kind: 'photo' }, { kind: 'video' });
  await press('From library');
  await screen.findByRole('button', { name: 'Add 2 files to the case' });
  expect(started).toEqual([]);
  await org.setOffline(true);
  await press('Add 2 files to the case');
  await screen.findByRole('button', { name: 'Video 2, pending sync' });
  await org.setOffline(false);
  await untilAllSent();
  expect(await screen.findByRole('button', { name: 'Video 2' })).toBeTruthy();
  expect(states(org)).toEqual(['uploaded', 'uploaded']);
});

test('a colleague’s video streams with the token in a header; one that cannot be played is offered as a download (C12)', async () => {
  const org = await signInToStandIn('investigator');
  const { id } = await org.file(org.director);
  const video = await org.director.upload(`/incidents/${id}/media`, { id: crypto.randomUUID(), file: mediaBytes('video') });
  show(<CaseMedia id={id} />);
  await press('Video 1');
  const player = await screen.findByTestId('video');
  expect(player.props.source).toMatchObject({
    uri: `${org.standIn.url}/media/${video.id}`,
    headers: { Authorization: expect.stringMatching(/^Bearer /) },
  });
  await stopPlayer();
  await stopPlayer();
  expect(screen.getByText('This device cannot show this video')).toBeTruthy();
  expect([screen.queryByRole('button', { name: 'Download' }), screen.queryByRole('button', { name: 'Seal' })]).toEqual([expect.anything(), null]);
});

test('a video whose token expires while it plays goes on from the same place with a new one, and a failure can be tried again', async () => {
  const org = await signInToStandIn('investigator');
  const { id } = await org.file(org.director);
  await org.director.upload(`/incidents/${id}/media`, { id: crypto.randomUUID(), file: mediaBytes('video') });
  show(<CaseMedia id={id} />);
  await press('Video 1');
  const { props: first } = await screen.findByTestId('video');
  act(() => first.onProgress({ currentTime: 42.5 }));
  org.standIn.accessTokens.clear();
  await stopPlayer();

  const { source } = (await screen.findByTestId('video')).props;
  expect([source.startPosition, org.standIn.accessTokens.has(source.headers.Authorization.replace('Bearer ', ''))]).toEqual([42_500, true]);
  await stopPlayer();
  await press('Try again');
  expect(await screen.findByTestId('video')).toBeTruthy();
});

test('a nearly full Android phone says what room an upload needs, sends no empty body, and goes on once there is room', async () => {
  const org = await signInToStandIn();
  const started = onUpload(org);
  show();
  const video = await capture('video');
  writeFile(`${phone.home}/Caches/rnfb-form-tmp-left-by-a-kill`, Buffer.alloc(500));
  Object.assign(phone, { system: 'android', freeBytes: 1000 });
  await submit(org, [video]);
  await screen.findByText(/This device needs 2.1 MB of free space to send this/);
  expect([started, formCopies()]).toEqual([[], []]);

  phone.freeBytes = Infinity;
  await act(async () => syncNow());
  await untilAllSent();
  expect(states(org)).toEqual(['uploaded']);
});

test('if the room goes while the upload is being copied, the refusal of its empty body is not final and the leftover is removed', async () => {
  const org = await signInToStandIn();
  phone.network = async (request) => (request.form && !request.form.file ? refusal(400, 'The upload was cut off.') : org.standIn.handle(request));
  show();
  const video = await capture('video');
  Object.assign(phone, { system: 'android', freeBytes: 1000 });
  const df = jest.spyOn(BlobUtil.fs, 'df').mockResolvedValue({ internal_free: '9000000' });
  await submit(org, [video]);
  await screen.findByText(/did not leave this device whole/);
  expect(formCopies()).toEqual([]);

  df.mockRestore();
  phone.freeBytes = Infinity;
  await act(async () => syncNow());
  await untilAllSent();
});

test('once a photo is sealed, the copies that viewing left on the phone are removed', async () => {
  const org = await signInToStandIn('investigator');
  const { id } = await org.file(org.director);
  const bytes = mediaBytes('photo');
  const photo = await org.director.upload(`/incidents/${id}/media`, { id: crypto.randomUUID(), file: bytes });
  const served = { status: 200, headers: { 'Sims-Time': new Date().toISOString() }, body: bytes };
  phone.network = async (request) => (request.url.includes(`/media/${photo.id}`) ? served : org.standIn.handle(request));
  show(<CaseMedia id={id} />);
  await press('Photo 1');
  await waitFor(() => expect(phone.files.size).toBe(2));

  Object.assign(org.standIn.media[0], { sealedAt: new Date().toISOString(), sealedBy: org.director.id, sealReason: 'Wrong case' });
  await act(async () => syncNow());
  expect(await screen.findByText('This photo is sealed')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Open it|Download/ })).toBeNull();
  await waitFor(() => expect(phone.files.size).toBe(0));
});
