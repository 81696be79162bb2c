// A network is a function from `{ method, url, headers, body?, form? }` to `{ status, headers, body }`, which rejects if nothing answers.
import { readReply } from '../../src/services/session/http';
import { phone } from './phone';

export const PASSWORD = 'north gate at night';

const NAMES = { director: 'Dana Director', investigator: 'Ivo Investigator', officer: 'Olu Officer' };

/** Plugs one copy of the app into `phone.network`, which its uploads use too. Once that copy is killed, it hears nothing more. */
export const plugIn = (http) => {
  const { run } = global.mockPhone;
  const whileAlive = (action) => (global.mockPhone.run === run ? action() : new Promise(() => {}));
  http.defaults.adapter = async (config) => {
    const request = { method: config.method.toUpperCase(), url: http.getUri(config), headers: config.headers.toJSON() };
    const sent = whileAlive(() => phone.network({ ...request, body: config.data && JSON.parse(config.data) }));
    const { status, headers, body } = await sent.finally(() => whileAlive(() => {}));
    return { status, headers, data: body, config };
  };
};

/** Has the phone tell the app that it has gained or lost its network. */
export const reportNetwork = (isConnected) => {
  global.mockPhone.connected = isConnected;
  global.mockPhone.networkListeners.forEach((listener) => listener({ isConnected }));
};

/** Someone at another device, with the methods of the app's `api`. */
const clientOf = (server, session) => {
  const attempt = async (method, path, more) => {
    const headers = session ? { Authorization: `Bearer ${session.accessToken}` } : {};
    const { status, body } = await server.handle({ method, url: server.url + path, headers, ...more });
    return { status, body: JSON.parse(body) };
  };
  const request = async (...asked) => {
    const reply = await attempt(...asked);
    if (reply.status !== 401 || !session) return reply;
    session = readReply(await attempt('POST', '/auth/refresh', { body: { refreshToken: session.refreshToken } }));
    return attempt(...asked);
  };
  const writer = (method) => async (path, body) => readReply(await request(method, path, { body: body && JSON.parse(JSON.stringify(body)) }));
  const page = async (path, params) => {
    const reply = await request('GET', `${path}?${new URLSearchParams(params)}`);
    return { data: readReply(reply), next: reply.body.next ?? null };
  };
  const upload = async (path, form) => readReply(await request('POST', path, { form }));
  const get = async (path, params) => (await page(path, params)).data;
  return { get, page, upload, post: writer('POST'), put: writer('PUT'), patch: writer('PATCH'), delete: writer('DELETE') };
};

let joined = 0;

/**
 * A new organization on a server, `{ url, handle }`. `director`, and each member that `invite(role)` adds, is a client with the
 * member's fields. `type` has no required question, `report(content)` is a valid report of it, and `file(member, content)` submits one.
 */
export const createOrganization = async (server, { timeZone = 'Europe/Berlin' } = {}) => {
  const anonymous = clientOf(server);
  const newEmail = (role) => `${role}-${++joined}@example.com`;
  const signedIn = (session) => ({ ...session.member, ...clientOf(server, session) });
  const founder = { displayName: NAMES.director, email: newEmail('director'), password: PASSWORD };
  const director = signedIn(await anonymous.post('/orgs', { name: 'Harbour Works', timeZone, ...founder }));
  const [[site], [workflow]] = await Promise.all([director.get('/sites'), director.get('/workflows')]);
  const fields = [{ key: 'details', label: 'Details', kind: 'text', options: [], required: false, showIf: null }];
  const type = await director.post('/types', { name: 'General', defaultSeverity: 'low', workflowId: workflow.id, fields });

  const invite = async (role, displayName = NAMES[role]) => {
    const { code } = await director.post('/invites', { email: newEmail(role), role });
    return signedIn(await anonymous.post('/invites/accept', { code, displayName, password: PASSWORD }));
  };
  const report = (content) => {
    const occurredAt = new Date(Date.now() - 60_000).toISOString();
    return { typeId: type.id, siteId: site.id, title: 'Door forced', location: 'Gate 3', occurredAt, answers: {}, persons: [], ...content };
  };
  const file = (member, content) => member.post(`/incidents/${crypto.randomUUID()}/submit`, report(content));
  return { anonymous, director, site, workflow, type, invite, report, file };
};
