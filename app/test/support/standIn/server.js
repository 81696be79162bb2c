// A small server in memory, for tests of capture and of working offline. It decides by rules/, as the real one does, and
// contract.test.js holds the two alike. A test of anything else uses ../realServer.js, or adds a canned reply to `routes`.
import { Problem } from '#rules/problem';
import { accountRoutes } from './accounts';
import { caseRoutes } from './cases';
import { addStarters, settingRoutes } from './settings';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const WITHOUT_SIGN_IN = /^\/(healthz|orgs|auth\/.*|invites\/accept)$/;

// What screens ask for in passing.
const CANNED = {
  'GET /healthz': () => ({ name: 'sims' }),
  'GET /inbox': () => ({ new: 0 }),
  'GET /shifts': () => [],
  'GET /statuses': () => [],
  'GET /removed-questions': () => [],
  'GET /incidents/:id/alerts': () => [],
};

/**
 * `answer` serves a request. `handle` is the phone's way to it: it lists its `requests`, and fails while `offline` is set.
 * `counter` is the last incident number, and `skew` is how far the server's clock is ahead of this machine's.
 */
export const createStandIn = () => {
  const lists = { members: [], sites: [], types: [], workflows: [], notes: [], media: [], draftMedia: [], audit: [], alerts: [], requests: [] };
  const maps = { incidents: new Map(), drafts: new Map(), accessTokens: new Map(), refreshTokens: new Map() };
  const db = { url: 'https://sims.example', offline: false, counter: 0, skew: 0, ...lists, ...maps };
  db.routes = { ...CANNED, ...accountRoutes(db, addStarters), ...settingRoutes(db), ...caseRoutes(db) };

  const route = ({ method, url, headers, body = {}, form }, now) => {
    const { pathname: path, searchParams } = new URL(url);
    const session = db.accessTokens.get(headers.Authorization?.replace('Bearer ', ''));
    if (!WITHOUT_SIGN_IN.test(path) && (!session?.member.active || session.ended)) throw new Problem('signed_out');
    const serve = db.routes[`${method} ${path.replace(UUID, ':id')}`];
    if (!serve) throw new Problem('not_found');
    const ids = path.match(UUID) ?? [];
    const device = headers['Sims-Device'] && JSON.parse(decodeURIComponent(headers['Sims-Device']));
    return serve({ actor: session?.member, id: ids[0], ids, path, query: Object.fromEntries(searchParams), body, form, device, now });
  };

  db.answer = async (request) => {
    const now = new Date(Date.now() + db.skew).toISOString();
    const reply = (status, body) => ({ status, headers: { 'sims-time': now }, body: JSON.stringify(body) });
    try {
      return reply(200, { ok: true, data: (await route(request, now)) ?? null });
    } catch (error) {
      if (error.name !== 'Problem') throw error;
      return reply(error.status, { ok: false, error });
    }
  };

  db.handle = async (request) => {
    if (db.offline) throw new Error('The Internet connection appears to be offline.');
    db.requests.push(`${request.method} ${new URL(request.url).pathname}`);
    return db.answer(request);
  };

  return db;
};
