// Drafts beneath the screens, on a phone that can be killed and started again.
import { contentOf } from '#rules/drafts';
import { Problem } from '#rules/problem';
import { createOrganization, PASSWORD, plugIn } from './support/network';
import { keptFiles, mediaBytes, phone, resetPhone, writeTemporary } from './support/phone';
import { createStandIn } from './support/standIn/server';

const { mockPhone } = global;
const kill = () => mockPhone.run++;

let standIn, org, officer, app, id;

const start = async () => {
  kill();
  jest.resetModules();
  const load = (...names) => Object.assign({}, ...names.map((name) => require(`../src/services/${name}`)));
  app = load(
    'session/http',
    'session/signIn',
    'sync/outbox',
    'media/intake',
    'media/savedUploads',
    'session/storage',
    'drafts/savedDrafts',
    'drafts/sync',
    'drafts/actions',
    'drafts/submit'
  );
  plugIn(app.http);
  await app.startSession();
  await app.openDrafts();
};

const signIn = async ({ email }) => {
  await app.setServerUrl(standIn.url);
  await app.enter('/auth/sign-in', { email, password: PASSWORD });
  await app.openDrafts();
};

const edit = (changes) => app.saveDraft({ id }, { content: { ...(app.findDraft(id)?.content ?? contentOf(org.report())), ...changes } });
const editElsewhere = (changes) => officer.put(`/incidents/${id}`, { ...contentOf(standIn.drafts.get(id)), ...changes });
const upload = () => {
  const stop = require('../src/services/media/uploader').startUploader();
  return jest.advanceTimersByTimeAsync(10).finally(stop);
};
const takePhoto = () => app.takeIn({ kind: 'photo', file: writeTemporary(mediaBytes('photo'), 'jpg') });
const draftsOnDisk = () => [...mockPhone.disk].filter(([key]) => key.includes('/draft/')).map(([, json]) => JSON.parse(json));

const synced = async (changes) => {
  await edit(changes);
  await app.syncDrafts();
};

const loseNextReplyTo = (method) => {
  phone.network = async (request) => {
    const reply = await standIn.handle(request);
    if (request.method !== method) return reply;
    phone.network = standIn.handle;
    throw new Error('The network connection was lost.');
  };
};

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['Date', 'performance', 'nextTick', 'queueMicrotask', 'setImmediate'] });
  mockPhone.disk.clear();
  resetPhone();
  standIn = Object.assign(createStandIn(), { url: 'https://sims.example' });
  phone.network = standIn.handle;
  org = await createOrganization({ url: standIn.url, handle: standIn.answer });
  officer = await org.invite('officer');
  id = crypto.randomUUID();
  await start();
  await signIn(officer);
});

afterEach(() => {
  kill();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('after a kill mid-form, with no signal, every answer and photo is there', async () => {
  standIn.offline = true;
  const media = [await takePhoto()];
  await Promise.all(['G', 'Ga', 'Gate'].map((location) => edit({ location, media, answers: { details: { typed: '1,2,' } } })));
  await start();
  expect(app.findDraft(id).content).toMatchObject({ location: 'Gate', media, answers: { details: { typed: '1,2,' } } });
  expect(keptFiles()).toHaveLength(1);
});

test.each([1, 2, 3, 4, 5, 6])('a kill at write %d of Submit leaves the draft or the report, and in the end one incident', async (fatal) => {
  await synced({ media: [await takePhoto()] });
  let writes = 0;
  const killed = new Promise((resolve) => {
    for (const method of ['set', 'delete']) {
      jest.spyOn(mockPhone.disk, method).mockImplementation((key, value) => {
        if (/\/(draft|outbox|uploads)\//.test(key) && ++writes === fatal) return resolve(kill());
        return Map.prototype[method].call(mockPhone.disk, key, value);
      });
    }
  });
  await Promise.race([killed, app.submitDraft(app.findDraft(id), org.type)]);
  jest.restoreAllMocks();

  await start();
  app.watchDrafts();
  await app.sendQueued();
  await app.syncDrafts();
  expect([standIn.incidents.has(id), Boolean(app.findDraft(id)?.content)].sort()).toEqual([false, true]);
  if (!standIn.incidents.has(id)) await app.submitDraft(app.findDraft(id), org.type);
  await app.syncDrafts();
  expect([standIn.counter, standIn.drafts.size, draftsOnDisk()]).toEqual([1, 0, []]);
  expect(await app.memberStorage().entries('uploads/')).toHaveLength(1);
  expect(keptFiles()).toHaveLength(1);
});

test('a draft goes to the server once the typing pauses, in one request', async () => {
  for (const location of ['G', 'Ga', 'Gate']) await edit({ location });
  await jest.advanceTimersByTimeAsync(2000);
  expect(standIn.drafts.get(id).location).toBe('Gate');
  expect(standIn.requests.filter((request) => request.includes(id))).toEqual([`PUT /incidents/${id}`]);
});

test('a draft that was submitted is never saved to the server again', async () => {
  await synced();
  standIn.offline = true;
  await edit({ location: 'Roof' });
  await app.submitDraft(app.findDraft(id), org.type);
  Object.assign(standIn, { offline: false, requests: [] });
  await app.syncDrafts();
  await app.sendQueued();
  await app.syncDrafts();
  expect(standIn.requests.filter((request) => /^(PUT|DELETE)/.test(request))).toEqual([]);
  expect([standIn.incidents.get(id).location, standIn.drafts.size, draftsOnDisk()]).toEqual(['Roof', 0, []]);
});

test('a draft deleted offline leaves no words or files, is deleted on the server after a restart, and stays gone', async () => {
  await synced();
  standIn.offline = true;
  await edit({ media: [await takePhoto()] });
  await app.deleteDraft(app.findDraft(id));
  expect([draftsOnDisk(), keptFiles()]).toEqual([
    [{ id, gone: true, seen: [expect.stringMatching(/^[0-9a-f]{64}$/)], files: [expect.any(Object)] }],
    [],
  ]);
  await start();
  standIn.offline = false;
  await app.syncDrafts();
  await app.syncDrafts();
  expect([standIn.drafts.size, draftsOnDisk()]).toEqual([0, []]);
});

test('a draft deleted while its first save is on the way does not come back', async () => {
  await edit();
  phone.network = async (request) => {
    if (request.method === 'PUT') await app.deleteDraft(app.findDraft(id));
    return standIn.handle(request);
  };
  await app.syncDrafts();
  await app.syncDrafts();
  expect([standIn.drafts.size, draftsOnDisk()]).toEqual([0, []]);
});

test("a save whose reply was lost is not mistaken for another device's edit", async () => {
  await synced();
  loseNextReplyTo('PUT');
  await synced({ location: 'Roo' });
  await synced({ location: 'Roof' });
  expect([standIn.drafts.get(id).location, app.findDraft(id).clashes]).toEqual(['Roof', []]);
});

test('edits on two devices are merged, and where they clash each side keeps its words until the author chooses', async () => {
  await synced();
  await editElsewhere({ title: 'Forced door', answers: { details: 'Crowbar' } });
  await synced({ location: 'Roof', answers: { details: 'Chisel' } });
  expect(app.findDraft(id).content).toMatchObject({ title: 'Forced door', location: 'Roof', answers: { details: 'Chisel' } });
  expect(app.findDraft(id).clashes).toEqual([{ path: 'answers.details', value: 'Crowbar' }]);
  expect(standIn.drafts.get(id).answers).toEqual({ details: 'Crowbar' });
});

test('what another device saves while this one is saving is not overwritten', async () => {
  await synced();
  phone.network = async (request) => {
    if (request.method === 'PUT') {
      phone.network = standIn.handle;
      await editElsewhere({ title: 'Forced door' });
    }
    return standIn.handle(request);
  };
  await synced({ location: 'Roof' });
  for (const content of [standIn.drafts.get(id), app.findDraft(id).content])
    expect(content).toMatchObject({ title: 'Forced door', location: 'Roof' });
});

test('a draft deleted on another device goes from this one, unless more was typed here', async () => {
  await synced();
  await officer.delete(`/incidents/${id}`);
  await synced({ location: 'Roof' });
  expect(standIn.drafts.get(id).location).toBe('Roof');
  await officer.delete(`/incidents/${id}`);
  await app.syncDrafts();
  expect(draftsOnDisk()).toEqual([]);
});

test.each([
  ['with all that was typed here goes from this one', 'A white van, parked', undefined],
  ['that had not seen what was typed here stays on this one', 'A lorry', 1],
])('a draft submitted from another device %s', async (_, details, filedAs) => {
  await synced({ answers: { details: 'white van' } });
  await officer.post(`/incidents/${id}/submit`, { ...app.findDraft(id).content, answers: { details } });
  await app.syncDrafts();
  expect(draftsOnDisk().map((draft) => draft.filedAs)).toEqual(filedAs ? [filedAs] : []);
});

test('a draft that the server will not take stays here and holds up no other', async () => {
  await edit({ location: 'x'.repeat(10_001) });
  const refused = id;
  id = crypto.randomUUID();
  await synced();
  expect([[...standIn.drafts.keys()], app.findDraft(refused).content.location.length]).toEqual([[id], 10_001]);
});

test("the next member on the phone neither sees nor sends a colleague's draft, which waits for its author", async () => {
  await edit();
  await app.signOut();
  await signIn(await org.invite('officer'));
  await jest.advanceTimersByTimeAsync(2000);
  await app.syncDrafts();
  expect([app.draftsState.get().size, standIn.drafts.size]).toEqual([0, 0]);
  await app.signOut();
  await signIn(officer);
  await app.syncDrafts();
  expect(standIn.drafts.get(id).reporterId).toBe(officer.id);
});

test('a draft’s photo reaches the server, and stays on this device too until it is on the record', async () => {
  await synced({ media: [await takePhoto()] });
  await upload();
  expect([standIn.draftMedia.length, keptFiles().length]).toEqual([1, 1]);
  await officer.post(`/incidents/${id}/submit`);
  await app.syncDrafts();
  await upload();
  expect([standIn.media.map(({ uploadState }) => uploadState), keptFiles(), draftsOnDisk()]).toEqual([['uploaded'], [], []]);
});

test('a photo that another device leaves out without removing it is kept, and goes back into the draft', async () => {
  const media = [await takePhoto()];
  await synced({ media });
  await editElsewhere({ media: [] });
  await app.syncDrafts();
  expect([standIn.drafts.get(id).media, keptFiles().length]).toEqual([media, 1]);
});

test('a photo that another device removed before it submitted never reaches the record by itself', async () => {
  const photo = await takePhoto();
  await synced({ media: [photo] });
  await editElsewhere({ media: [], removedMedia: [photo.id] });
  await officer.post(`/incidents/${id}/submit`);
  await upload();
  await app.syncDrafts();
  expect([standIn.media, app.findDraft(id).unsaid, keptFiles().length]).toEqual([[], ['media'], 1]);
});

test('an uploaded photo that is removed offline, just before Submit, stays off the record', async () => {
  const photo = await takePhoto();
  await synced({ media: [photo] });
  await upload();
  standIn.offline = true;
  await app.removeFromDraft(app.findDraft(id), photo);
  await app.submitDraft(app.findDraft(id), org.type);
  standIn.offline = false;
  await app.sendQueued();
  expect([standIn.counter, standIn.media, standIn.draftMedia, keptFiles()]).toEqual([1, [], [], []]);
});

test.each([
  ['left open', () => {}],
  ['submitted here too', () => app.submitDraft(app.findDraft(id), org.type)],
  ['deleted here', () => app.deleteDraft(app.findDraft(id))],
])('a case stops waiting for a photo that was removed offline while another device submitted its draft, which is %s', async (_, finish) => {
  const photo = await takePhoto();
  await synced({ media: [photo] });
  await officer.post(`/incidents/${id}/submit`);
  standIn.offline = true;
  await app.removeFromDraft(app.findDraft(id), photo);
  await finish();
  standIn.offline = false;
  await app.sendQueued();
  await app.syncDrafts();
  expect([standIn.media.map(({ uploadState }) => uploadState), keptFiles(), draftsOnDisk()]).toEqual([['failed'], [], []]);
});

test('a row that two devices changed holds up Submit until one version is chosen or removed', async () => {
  const named = (name) => ({ persons: [{ name, role: 'victim' }] });
  await synced(named('Jon'));
  await editElsewhere(named('Jon Lee'));
  await synced(named('John'));
  await expect(app.submitDraft(app.findDraft(id), org.type)).rejects.toMatchObject({ fields: { clashes: expect.any(String) } });
  await synced(named('Jon Lee'));
  await app.submitDraft(app.findDraft(id), org.type);
  expect(standIn.incidents.get(id).persons).toMatchObject([{ name: 'Jon Lee' }]);
});

test('a synced draft of 1.0.0, whose photo never left the phone, uploads it and is kept for what a submit elsewhere lacks', async () => {
  const base = contentOf(await officer.put(`/incidents/${id}`, org.report({ media: [await takePhoto()] })));
  await app.memberStorage().set(`draft/${id}`, { id, base, content: base, typedHere: true, editedAt: new Date().toISOString() });
  await start();
  await app.syncDrafts();
  await upload();
  await officer.post(`/incidents/${id}/submit`, { ...base, media: [], title: 'Other words' });
  await app.syncDrafts();
  expect(standIn.media).toMatchObject([{ uploadState: 'uploaded' }]);
  expect(app.findDraft(id)).toMatchObject({ filedAs: 1, unsaid: ['title'] });
});

test('a draft with a photo that is deleted on another device does not come back', async () => {
  await synced({ media: [await takePhoto()] });
  await officer.delete(`/incidents/${id}`);
  await app.syncDrafts();
  expect([standIn.drafts.size, draftsOnDisk(), keptFiles(), app.uploadsState.get()]).toEqual([0, [], [], []]);
});

test('a draft deleted offline is kept, photo and all, if another device went on with it', async () => {
  await synced({ media: [await takePhoto()] });
  await app.deleteDraft(app.findDraft(id));
  await editElsewhere({ location: 'Roof' });
  await app.syncDrafts();
  await upload();
  expect(app.findDraft(id)).toMatchObject({ restored: true, content: { location: 'Roof' } });
  expect([standIn.drafts.get(id).location, standIn.draftMedia.length]).toEqual(['Roof', 1]);
});

test('deleting what is left of a draft that another device submitted does not cost the case its photo', async () => {
  await synced({ media: [await takePhoto()] });
  await officer.post(`/incidents/${id}/submit`);
  await app.deleteDraft(app.findDraft(id));
  await app.syncDrafts();
  await upload();
  expect([standIn.media.map(({ uploadState }) => uploadState), keptFiles()]).toEqual([['uploaded'], []]);
});

test('a critical report that came second stays urgent until it has alerted, and brings its photo', async () => {
  await synced();
  standIn.offline = true;
  await edit({ severity: 'critical', answers: { details: 'He has died' }, media: [await takePhoto()] });
  await app.submitDraft(app.findDraft(id), org.type);
  await officer.post(`/incidents/${id}/submit`);
  standIn.offline = false;
  phone.network = (request) => (request.url.includes('addenda') ? Promise.reject(new Error('offline')) : standIn.handle(request));
  await app.sendQueued();
  expect([standIn.alerts, await app.memberStorage().get(`outbox/${id}`)]).toMatchObject([[], { urgent: true }]);

  phone.network = standIn.handle;
  await app.sendQueued();
  await upload();
  expect(standIn).toMatchObject({
    alerts: [{ cause: 'critical' }],
    notes: [{ text: expect.stringContaining('He has died') }],
    media: [{ uploadState: 'uploaded' }],
  });
  expect(standIn.incidents.get(id).severity).toBe('critical');
});

test('what is added to a case from a draft raises its severity, and leaves out withdrawn answers', async () => {
  const type = (await officer.get('/types')).find(({ name }) => name === 'Injury');
  await synced({ typeId: type.id, typeVersion: 1, answers: { injury: false } });
  const incident = await officer.post(`/incidents/${id}/submit`);
  await synced({ severity: 'critical', answers: { injury: false, injuryDetails: 'Withdrawn' } });
  expect(app.findDraft(id)).toMatchObject({ filedAs: 1, unsaid: ['severity'] });
  await app.addDraftToCase(app.findDraft(id), type, { incident });
  await app.sendQueued();
  expect([standIn.incidents.get(id).severity, standIn.alerts.length]).toEqual(['critical', 1]);
  expect(standIn.notes).toMatchObject([{ text: expect.not.stringContaining('Withdrawn') }]);
});

test('a draft for which the server has no room says why, and can still be submitted', async () => {
  standIn.routes['PUT /incidents/:id'] = () => Promise.reject(new Problem('too_large', 'No room.'));
  await synced({ media: [await takePhoto()] });
  expect(app.findDraft(id).refusal.message).toBe('No room.');
  await app.submitDraft(app.findDraft(id), org.type);
  await upload();
  expect(standIn).toMatchObject({ counter: 1, media: [{ uploadState: 'uploaded' }] });
});

test.each([
  ['its draft is deleted', () => app.deleteDraft(app.findDraft(id))],
  ['a colleague signs in', () => app.signOut().then(async () => signIn(await org.invite('officer')))],
])('a photo that finishes saving after %s makes no draft', async (_, interrupt) => {
  await edit();
  const [draft, photo] = [app.findDraft(id), await takePhoto()];
  app.markAttaching(id, true);
  await interrupt();
  await expect(app.attachToDraft(draft, photo)).rejects.toMatchObject({ code: 'not_found' });
  expect(app.findDraft(id)?.content).toBeUndefined();
});
