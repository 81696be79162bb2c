// The server in memory. It decides with the same rules/ as the real one, and contract.test.js holds the two alike.
import { assertStorable } from '#rules/input';
import { Problem } from '#rules/problem';
import { accountRoutes } from './accounts';
import { caseRoutes } from './cases';
import { dashboardRoutes } from './dashboard';
import { eventRoutes } from './events';
import { addStarters, settingRoutes } from './settings';

const LISTS = 'members sites types workflows notes media time expenses risk shifts activity sources events audit alerts requests';
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/**
 * `answer` serves a request. `handle` is the phone's way to it: it lists its `requests`, and fails while `offline` is set.
 * `counter` is the last incident number, and `skew` is how far the server's clock is ahead of this machine's.
 * A test may add to `routes`: 'METHOD /path/:id [public|role]'.
 */
export const createStandIn = () => {
  const lists = Object.fromEntries(LISTS.split(' ').map((name) => [name, []]));
  const db = {
    offline: false,
    counter: 0,
    skew: 0,
    ...lists,
    incidents: new Map(),
    drafts: new Map(),
    accessTokens: new Map(),
    refreshTokens: new Map(),
  };
  db.routes = {
    'GET /healthz public': () => ({ name: 'sims' }),
    ...accountRoutes(db, (input) => addStarters(db, input)),
    ...settingRoutes(db),
    ...caseRoutes(db),
    ...eventRoutes(db),
    ...dashboardRoutes(db),
  };

  const route = async ({ method, headers, body = {}, form }, { pathname: path, searchParams }, now) => {
    const name = `${method} ${path.replace(UUID, ':id')}`;
    const key = Object.keys(db.routes).find((candidate) => `${candidate} `.startsWith(`${name} `));
    const access = key?.split(' ')[2];
    const session = db.accessTokens.get(headers.Authorization?.replace('Bearer ', ''));
    if (access !== 'public' && (!session?.member.active || session.ended)) throw new Problem('signed_out');
    if (!key) throw new Problem(method === 'DELETE' ? 'refused' : 'not_found');
    if (access && access !== 'public' && access !== session.member.role) throw new Problem('refused', `Only ${access}s can do this.`);
    assertStorable(body);
    const ids = path.match(UUID) ?? [];
    const device = headers['Sims-Device'] && JSON.parse(decodeURIComponent(headers['Sims-Device']));
    const query = Object.fromEntries([...searchParams].filter(([, value]) => value !== ''));
    const result = await db.routes[key]({ actor: session?.member, id: ids[0], ids, path, query, headers, body, form, device, now });
    return result?.page ? { data: result.page, next: result.next } : { data: result ?? null };
  };

  db.answer = async (request) => {
    const url = new URL(request.url);
    const now = new Date(Date.now() + db.skew).toISOString();
    const reply = (status, body) => ({ status, headers: { 'sims-time': now }, body: JSON.stringify(body) });
    try {
      return reply(200, { ok: true, ...(await route(request, url, now)) });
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
