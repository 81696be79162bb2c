// Every screen with React Native's own components, which are stricter than a browser's, and without what Hermes lacks.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ActivityIndicator, AppState } from 'react-native';
import App from '../src/App';
import NewButton from '../src/components/NewButton';
import { screensFor } from '../src/navigation/features';
import { tabs } from '../src/navigation/tabs';
import auth from '../src/scenes/Auth/feature';
import { http } from '../src/services/session/http';
import { enter, setServerUrl } from '../src/services/session/signIn';
import { createOrganization, PASSWORD, plugIn } from './support/network';
import { phone } from './support/phone';
import { startRealServer } from './support/realServer';
import './support/standIn';

const PATIENCE = { timeout: 60_000 };

// The real server, because the stand-in signs no record and delivers no alerts.
let server, org, visits, complaints;
let requests = 0;

const fillOrganization = async () => {
  const { director, site } = org;
  const { id } = await org.file(director, { severity: 'critical', persons: [{ name: 'Wen Li', role: 'witness', contact: '' }] });
  await director.post(`/incidents/${id}/notes`, { text: 'Lock replaced.' });
  await director.post(`/incidents/${id}/time`, { minutes: 30, category: 'Investigation' });
  await director.post(`/incidents/${id}/expenses`, { amount: 12.5, currency: 'EUR', category: 'Repairs', date: '2026-01-05' });
  await director.post(`/incidents/${id}/risk`, { likelihood: 4, impact: 5, mitigation: '' });
  const shift = await director.post('/shifts', { siteId: site.id });
  await director.post(`/shifts/${shift.id}/activity`, { kind: 'patrol', start: shift.start, note: '' });
  const source = await director.post('/sources', { name: 'Door controller' });
  const body = { externalId: '1', eventType: 'door_forced', occurredAt: shift.start, payload: { door: 'D-14' } };
  await server.handle({ method: 'POST', url: `${server.url}/ingest/${source.id}`, headers: { Authorization: `Bearer ${source.secret}` }, body });
  const [[event], [{ seq }], types] = await Promise.all(['/events', `/incidents/${id}/audit`, '/types'].map((path) => director.get(path)));
  const type = types.find(({ automations }) => automations?.length > 0);
  const draft = await director.put(`/incidents/${crypto.randomUUID()}`, org.report({ typeId: type.id }));
  const [ofType, ofWorkflow] = [{ id: type.id }, { id: type.workflowId }];
  return {
    ...Object.fromEntries(['Case', 'Correction', 'Receipt'].map((name) => [name, { id }])),
    ...Object.fromEntries(['TypeBuilder', 'Review', 'Versions'].map((name) => [name, ofType])),
    ...Object.fromEntries(['WorkflowBuilder', 'MoveCases'].map((name) => [name, ofWorkflow])),
    FieldEditor: { ...ofType, at: 'fields.0' },
    AutomationEditor: { ...ofType, index: '0' },
    TransitionEditor: { ...ofWorkflow, index: '0' },
    Version: { ...ofType, version: '1' },
    PastCase: { id, seq: String(seq) },
    Report: { id: draft.id },
    Member: { id: director.id },
    Event: { id: event.id },
    Source: { id: source.id },
  };
};

beforeAll(async () => {
  server = await startRealServer();
  org = await createOrganization(server);
  visits = await fillOrganization();
  plugIn(http);
  phone.network = (request) => {
    requests++;
    return server.handle(request).finally(() => requests--);
  };
  AppState.currentState = 'active';
  for (const name of ['TextDecoder', 'structuredClone']) delete global[name];
  delete Array.prototype.toSorted;
}, 180_000);

afterAll(() => server.stop());

beforeEach(() => {
  complaints = [];
  // A real server answers outside any act(), which is no fault.
  const note = (...words) => /act\(/.test(words[0]) || complaints.push(words.join(' ').slice(0, 500));
  // Recoil puts its warnings of a slow machine in a group.
  let before;
  jest.spyOn(console, 'groupCollapsed').mockImplementation(() => (before = complaints.length));
  jest.spyOn(console, 'groupEnd').mockImplementation(() => complaints.splice(before));
  for (const level of ['warn', 'error']) jest.spyOn(console, level).mockImplementation(note);
});

const strayTexts = (node, inText) =>
  typeof node === 'string' ? (inText ? [] : [node]) : (node.children ?? []).flatMap((child) => strayTexts(child, /Text|TSpan/.test(node.type)));

const inspect = async (place) => {
  await waitFor(() => expect([place, requests, screen.UNSAFE_queryAllByType(ActivityIndicator).length]).toEqual([place, 0, 0]), PATIENCE);
  const failures = screen.queryAllByText(/^(This screen stopped working|This is no longer here|Try again)$/).map(({ children }) => children.join(''));
  const faults = [...complaints, ...failures, ...strayTexts({ children: [screen.toJSON()].flat() })];
  expect({ place, faults }).toEqual({ place, faults: [] });
};

const visit = async (navigation, { name, path, component }) => {
  if (path.includes(':') && !visits[name]) throw new Error(`Say in fillOrganization what ${name} is opened with.`);
  await act(async () => navigation.push(name, visits[name]));
  await inspect(name);
  const shown = screen.UNSAFE_getByType(component);
  const pills = () => shown.findAll(({ type, props }) => type === 'View' && props.role === 'tab');
  for (let index = 1; index < pills().length; index++) {
    await act(async () => fireEvent.press(pills()[index]));
    await inspect(`${name}, tab ${index + 1}`);
  }
  const [add] = shown.findAllByType(NewButton);
  if (add) {
    await act(async () => add.props.onPress());
    await inspect(`${name}, ${add.props.label}`);
  }
  await act(async () => navigation.reset({ routes: navigation.getState().routes.slice(0, 1) }));
};

const navigationOf = async (component) => (await waitFor(() => screen.UNSAFE_getByType(component), PATIENCE)).props.navigation;

test('every screen and tab opens with no crash, warning or text outside a Text', async () => {
  await setServerUrl(server.url);
  render(<App />);
  const [first, ...others] = auth.screens;
  const outside = await navigationOf(first.component);
  for (const each of others) await visit(outside, each);

  await act(() => enter('/auth/sign-in', { email: org.director.email, password: PASSWORD }));
  const inside = await navigationOf(tabs[0].home);
  for (const each of screensFor('director')) await visit(inside, each);
  for (const { name } of tabs) {
    await act(async () => inside.navigate(name));
    await inspect(name);
  }
}, 600_000);
