import { act, fireEvent, renderAsync, screen, waitFor, within } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import { contentOf } from '#rules/drafts';
import { invalid } from '#rules/problem';
import { ask, need } from '#rules/starters/parts';
import App from '../src/App';
import { syncDrafts } from '../src/recoil/drafts';
import { loadOrganization } from '../src/services/sync/organization';
import { chooseFromLibrary } from './support/phone';
import { signInToStandIn } from './support/standIn';

let org;

// Saves and requests follow every tap, so each is given until they have all settled.
const fire = (event, target, ...values) =>
  act(async () => {
    fireEvent[event](target, ...values);
  });
const press = async (name) => fire('press', await screen.findByRole('button', { name }));
const choose = async (label, option) => fire('press', within(await screen.findByLabelText(label)).getByText(option));
const type = async (label, text) => fire('changeText', await screen.findByLabelText(label), text);
const sync = () => act(() => syncDrafts());
const incidents = () => [...org.standIn.incidents.values()];
const draftKeys = () => [...global.mockPhone.disk.keys()].filter((key) => key.includes('/draft/'));

const begin = async (typeName) => {
  await press('New incident');
  await press(typeName);
  await screen.findByText('Saves as you go');
};

const reopen = async (title) => {
  await press('Drafts');
  await fire('press', await screen.findByText(title));
};

const publish = async (changes) => {
  await org.director.put(`/types/${org.type.id}`, { ...org.type, ...changes });
  await act(loadOrganization);
};

beforeEach(async () => {
  org = await signInToStandIn('officer');
  await renderAsync(<App />);
});

test('a critical report queued offline says that directors have not been alerted, then shows its number', async () => {
  await org.setOffline(true);
  await begin('Emergency');
  await choose('What is happening?', 'Fire');
  await press('Submit');
  await screen.findByText('Directors have not been alerted yet');
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  await org.setOffline(false);
  await screen.findByText('Incident #1');
  expect(screen.queryByText('Directors have not been alerted yet')).toBeNull();
  expect(incidents()).toMatchObject([{ title: 'Emergency: Fire', severity: 'critical', siteId: org.site.id }]);
});

test('a report that an automation makes critical gets the same warning', async () => {
  await org.setOffline(true);
  await begin('Facility fault');
  await choose('What is faulty?', 'Lift');
  await choose('Is anyone trapped?', 'Yes');
  await press('Submit');
  expect(await screen.findByText('Directors have not been alerted yet')).toBeOnTheScreen();
});

test('the form counts what remains, marks nothing until Submit, and clears each mark as it is put right', async () => {
  await begin('Injury');
  await choose('Injury?', 'Yes');
  await screen.findByText('1 required answer left');
  expect(screen.queryByText('This is required.')).toBeNull();
  await press('Submit');
  await within(screen.getByTestId('answers.injuryDetails')).findByText('This is required.');
  await type('Describe the injury', 'Cut hand');
  expect(screen.queryByText('This is required.')).toBeNull();
  expect(screen.getByText('All required answers given')).toBeOnTheScreen();
  expect(incidents()).toEqual([]);
});

test('the title follows the answers until the officer writes their own', async () => {
  await begin('Facility fault');
  await choose('What is faulty?', 'Lighting');
  await type('Location', 'Gate 3');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Facility fault: Lighting at Gate 3');
  await type('Title', 'Dark yard');
  await type('Location', 'Gate 4');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dark yard');
});

test('opening a type and leaving it untouched leaves no draft', async () => {
  await begin('General');
  await press('Back');
  await sync();
  expect([draftKeys(), org.standIn.drafts.size]).toEqual([[], 0]);
});

test('a full disk is reported at the first keystroke, and the words are saved once there is room', async () => {
  await begin('General');
  global.mockPhone.diskFull = true;
  await type('Details', 'Gate open');
  await screen.findByText(/storage may be full/);
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  await press('Submit');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled());
  global.mockPhone.diskFull = false;
  await press('Try again');
  await screen.findByText('Saved on this device');
  expect(screen.queryByText(/storage may be full/)).toBeNull();
  expect(global.mockPhone.disk.get(draftKeys()[0])).toContain('Gate open');
});

test('the picker puts the last type first and leaves archived ones out, and the next report starts at the last site', async () => {
  const depot = await org.director.post('/sites', { name: 'Depot', timeZone: 'Asia/Tokyo' });
  const theft = (await org.director.get('/types')).find(({ name }) => name === 'Theft');
  await org.director.put(`/types/${theft.id}`, { ...theft, archived: true });
  await act(loadOrganization);
  await begin('General');
  await press(/^Site: /);
  await fire('press', screen.getByRole('radio', { name: 'Depot' }));
  await press('Submit');
  await press('Done');
  await press('New incident');
  await screen.findByText('Recent');
  const offered = screen.getAllByLabelText(/^(General|Emergency|Theft)$/).map(({ props }) => props.accessibilityLabel);
  expect(offered).toEqual(['General', 'Emergency']);
  await press('General');
  await screen.findByLabelText(`Site: ${depot.name}`);
  expect(screen.getByText('JST')).toBeOnTheScreen();
});

test('a draft keeps the form that it began with, offline too, and is accepted on it', async () => {
  await begin('General');
  await type('Details', 'Gate open');
  await press('Save draft');
  await publish({ fields: [ask('details', 'Details', 'text'), need('badge', 'Badge', 'text')] });
  await org.setOffline(true);
  await reopen('General');
  await screen.findByText('All required answers given');
  expect(screen.queryByLabelText('Badge')).toBeNull();
  await press('Submit');
  await org.setOffline(false);
  await screen.findByText('Incident #1');
  expect(incidents()).toMatchObject([{ typeVersion: 1, answers: { details: 'Gate open' } }]);
});

test.each(['at once', 'after it was queued'])('a report refused %s shows the error on its field, and goes once put right', async (when) => {
  const route = 'POST /incidents/:id/submit';
  const accept = org.standIn.routes[route];
  org.standIn.routes[route] = (request) => (request.body.location === 'Moon' ? Promise.reject(invalid({ location: 'Not here.' })) : accept(request));
  await org.setOffline(when !== 'at once');
  await begin('General');
  await type('Location', 'Moon');
  await press('Submit');
  if (when !== 'at once') {
    await screen.findByText('Pending sync');
    await org.setOffline(false);
    await press('Put it right');
  }
  await within(await screen.findByTestId('location')).findByText('Not here.');
  await type('Details', 'Gate open');
  expect(within(screen.getByTestId('location')).getByText('Not here.')).toBeOnTheScreen();
  await type('Location', 'Gate 3');
  expect(within(screen.getByTestId('location')).queryByText('Not here.')).toBeNull();
  await press('Submit');
  await screen.findByText('Incident #1');
  expect(incidents()).toMatchObject([{ location: 'Gate 3', answers: { details: 'Gate open' } }]);
});

test('Retry sends a refused report with the changes that were saved since', async () => {
  const route = 'POST /incidents/:id/submit';
  const accept = org.standIn.routes[route];
  org.standIn.routes[route] = () => Promise.reject(invalid({ location: 'Not here.' }));
  await begin('General');
  await type('Location', 'Moon');
  await press('Submit');
  await screen.findByText('Not here.');
  await type('Location', 'Gate 3');
  await press('Save draft');
  org.standIn.routes[route] = accept;
  await press('1 item needs your attention');
  await press('Retry');
  await waitFor(() => expect(incidents()).toMatchObject([{ location: 'Gate 3' }]));
});

test('photos that finish saving after their form was closed and reopened overwrite no typing, and Submit waits for them', async () => {
  let finish;
  const slow = new Promise((resolve) => (finish = resolve));
  const { hash } = BlobUtil.fs;
  const spy = jest.spyOn(BlobUtil.fs, 'hash').mockImplementation((...given) => slow.then(() => hash(...given)));
  await begin('General');
  chooseFromLibrary({ kind: 'photo' }, { kind: 'photo' });
  await press('From library');
  await press('Save draft');
  await reopen('General');
  await type('Details', 'Typed meanwhile');
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await act(async () => finish());
  await screen.findByText('All required answers given');
  spy.mockRestore();
  await press('Submit');
  await screen.findByText('Incident #1');
  expect([incidents()[0].answers, org.standIn.media.length]).toEqual([{ details: 'Typed meanwhile' }, 2]);
});

test('Save draft sends it at once', async () => {
  await begin('General');
  await type('Details', 'Gate open');
  await press('Save draft');
  await act(() => new Promise(setImmediate));
  expect(org.standIn.drafts.size).toBe(1);
});

describe('a draft begun on another device', () => {
  let path;

  beforeEach(async () => {
    path = `/incidents/${crypto.randomUUID()}`;
    await org.member.put(path, org.report({ typeVersion: 1 }));
    await reopen('Door forced');
    await screen.findByText('Saved on this device and synced');
  });

  test('offers what was typed there into a field that was also changed here', async () => {
    await org.member.put(path, { ...contentOf(await org.member.get(path)), location: 'Loading bay' });
    await type('Location', 'Roof');
    await sync();
    expect(screen.getByLabelText('Location on the other device')).toHaveTextContent(/Loading bay/);
    await press('Submit');
    await screen.findByText('1 entry to put right');
    expect(incidents()).toEqual([]);
    await press('Use the other');
    await sync();
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Loading bay');
    expect(screen.queryByLabelText('Location on the other device')).toBeNull();
  });

  const changeThere = async (changes) => {
    await org.member.put(path, { ...contentOf(await org.member.get(path)), ...changes });
    await sync();
  };

  test('can be submitted here while its photo is still there', async () => {
    await changeThere({ media: [{ id: crypto.randomUUID(), kind: 'photo', sizeBytes: 2000, sha256: 'a'.repeat(64) }] });
    await screen.findByText('1 attachment is on another device');
    await press('Submit');
    await screen.findByText('Incident #1');
    expect(org.standIn.media).toMatchObject([{ uploadState: 'pending' }]);
  });

  test('and deleted there closes here', async () => {
    await org.member.delete(path);
    await sync();
    expect(await screen.findByText('This draft is gone')).toBeOnTheScreen();
  });

  test('with a time in the future is not called complete', async () => {
    await changeThere({ occurredAt: new Date(Date.now() + 3_600_000).toISOString() });
    expect(screen.getByText(/This is in the future/)).toBeOnTheScreen();
    expect(screen.getByText('1 entry to put right')).toBeOnTheScreen();
  });

  test('with a time long ago is submitted only after a question', async () => {
    await changeThere({ occurredAt: '1975-01-06T09:00:00.000Z' });
    await press('Submit');
    await screen.findByText(/This report says 6 Jan 1975/);
    expect(incidents()).toEqual([]);
    await press('Yes, submit');
    await screen.findByText('Incident #1');
  });

  test('and submitted there keeps what was added here, to add to the incident as a note', async () => {
    await org.member.post(`${path}/submit`);
    await type('Details', 'Crowbar found');
    await sync();
    await waitFor(() => expect(screen.getByRole('button', { name: 'Add to #1 as a note' })).toBeEnabled());
    await press('Add to #1 as a note');
    await screen.findByText('No drafts');
    expect(org.standIn.notes).toMatchObject([{ text: expect.stringContaining('Details: Crowbar found') }]);
  });
});
