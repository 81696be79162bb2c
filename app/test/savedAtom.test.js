// Two copies of the services on one disk, with a channel between them, as two tabs of a browser are.
import { waitFor } from '@testing-library/react-native';

jest.mock('../src/services/device/tabs', () => {
  const own = new Map();
  global.mockTabs.push(own);
  return {
    ...jest.requireActual('../src/services/device/tabs'),
    onTabs: (topic, listener) => own.set(topic, listener),
    tellTabs: (topic, detail) => global.mockTabs.forEach((tab) => tab !== own && tab.get(topic)?.(detail)),
  };
});

const signIn = (tab, id) => tab.showSession({ storage: tab.storageOf('https://sims.example', id) }, { member: { id, role: 'officer' } });

const openTab = (memberId = 'ana') => {
  const tab = {};
  const names = ['session/session', 'sync/savedWrites', 'drafts/savedDrafts', 'media/savedUploads'];
  jest.isolateModules(() => names.forEach((name) => Object.assign(tab, require(`../src/services/${name}`))));
  signIn(tab, memberId);
  return Object.assign(tab, { storage: tab.currentAccount().storage });
};

const write = { id: 'note', order: 1, subjectIds: ['case'] };

beforeEach(() => {
  global.mockTabs = [];
  global.mockPhone.disk.clear();
});

test('a queued write is stored under the key and in the shape that released apps use', async () => {
  const tab = openTab();
  await tab.saveWrite(tab.storage, write);
  expect(await tab.storage.entries()).toEqual([['outbox/note', { id: 'note', order: 1, lanes: ['case'] }]]);
  expect(await tab.outboxState.readAll(tab.storage)).toEqual([write]);
});

test("a write and its delivery reach the member's other tabs, and nobody else's", async () => {
  const [first, second, stranger] = [openTab(), openTab(), openTab('ben')];
  const heard = [];
  for (const tab of [second, stranger]) tab.onDelivered(({ id }, data) => heard.push([id, data, tab.outboxState.get()]));
  await first.saveWrite(first.storage, write);
  await waitFor(() => expect(second.outboxState.get()).toEqual([write]));
  expect(stranger.outboxState.get()).toEqual([]);
  await first.removeDelivered(first.storage, write, 'reply');
  await waitFor(() => expect(heard).toEqual([['note', 'reply', []]]));
});

test('what is saved after its member has signed out is kept for them, and not shown to the next', async () => {
  const tab = openTab();
  const saving = tab.saveWrite(tab.storage, write);
  tab.showSession(null);
  signIn(tab, 'ben');
  await saving;
  expect([tab.outboxState.get(), await tab.outboxState.readAll(tab.storage)]).toEqual([[], [write]]);
});

test('a draft that another tab saves does not replace a later edit here', async () => {
  const [first, second] = [openTab(), openTab()];
  await Promise.all([first.openDrafts(), second.openDrafts()]);
  second.draftsState.show('a', { id: 'a', editedAt: '10:01' });
  for (const id of ['a', 'b']) await first.putDraft(id, { id, editedAt: '10:00' });
  await waitFor(() => expect(second.findDraft('b')).toBeDefined());
  expect(second.findDraft('a').editedAt).toBe('10:01');
});

test("an upload's failure shows in another tab without ending that tab's own delay", async () => {
  const [first, second] = [openTab(), openTab()];
  const upload = { id: 'photo', queuedAt: 1 };
  await second.saveUpload(second.storage, upload);
  second.noteUpload('photo', { awaitsRetry: true });
  await first.saveUpload(first.storage, { ...upload, failure: { message: 'Cut off' } });
  await waitFor(() => expect(second.findUpload('photo')).toMatchObject({ failure: { message: 'Cut off' }, awaitsRetry: true }));
});

test('work that could not be read is read at the next try, with no new sign-in', async () => {
  const tab = openTab();
  await tab.storage.set('uploads/photo', { id: 'photo', queuedAt: 1 });
  jest.spyOn(tab.storage, 'entries').mockRejectedValueOnce(new Error('The database is locked'));
  await expect(tab.uploadsState.load()).rejects.toThrow('locked');
  await tab.uploadsState.load();
  expect(tab.findUpload('photo')).toEqual({ id: 'photo', queuedAt: 1 });
});
