// Every route is declared through here, so sign-in, roles, input checks, the reply's shape and safe resending are written once.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { assertStorable, check, id, paging, parse } from '#rules/input';
import { record } from '../record/write.js';
import { authenticate } from './authenticate.js';
import { deviceOf } from './device.js';
import { PUBLIC_BODY_KB, readJson } from './json.js';

export const PUBLIC = 'public';

/** Where a list that pages downward by number starts. */
export const MAX_KEY = 2 ** 31 - 1;

/** The cursor of a list that pages upward by id. */
export const idCursor = id.default('00000000-0000-0000-0000-000000000000');

/** One page of a list. Fetch one row more than `limit`; `cursorOf` gives the key after which the next page starts. */
export class Page {
  constructor(found, limit, cursorOf) {
    this.data = found.slice(0, limit);
    this.next = found.length > limit ? String(cursorOf(found[limit - 1])) : null;
  }
}

/** The query of a list that the app keeps whole. It is paged only when a `limit` is given. */
export const wholeListQuery = z.object({ limit: paging.limit.unwrap().optional(), cursor: id.optional() });

/** The reply to a `wholeListQuery`. */
export const wholeListPage = (found, { limit = Infinity }) => new Page(found, limit, (last) => last.id);

// Every path parameter is a UUID; anything else names no record.
const matchIds = (req, _res, next) => {
  for (const [name, value] of Object.entries(req.params)) {
    req.params[name] = check(id, value).data;
    if (!req.params[name]) return next('route');
  }
  next();
};

const read = (schema, value) => {
  assertStorable(value);
  return parse(schema, value);
};

const respond = (route, handler) => async (req, res) => {
  const actor = req.member && { ...req.member, device: deviceOf(req) };
  const query = route.query && read(route.query, Object.fromEntries(Object.entries(req.query).filter(([, value]) => value !== '')));
  const body = route.body && read(route.body, req.body ?? {});
  const writeId = body?.id ?? randomUUID();
  const write = (decide, { content = body, ...options } = {}) =>
    record(actor, decide, { id: writeId, content: [route.method, route.path, req.params, { ...content, id: undefined }], ...options });

  const result = await handler({ actor, params: req.params, query, body, now: new Date().toISOString(), writeId, write, req, res });
  if (res.headersSent) return;
  if (result instanceof Page) res.json({ ok: true, ...result });
  else if (Array.isArray(result)) res.json({ ok: true, data: result, next: null });
  else res.json({ ok: true, data: result ?? null });
};

/**
 * A resource's routes: `router.post(path, route, handler)`. The route has a `summary`, `roles` (a list, or PUBLIC), zod schemas for
 * `query` and `body`, a size limit `bodyKb`, and middleware to `use` before the body is read. One that writes says which entity it `records`,
 * or why it is `unrecorded`. The handler returns the data or a Page, throws a Problem, or streams to `res` itself.
 */
export const createRouter = () => {
  const routes = [];
  const declare = (method) => (path, declaration, handler) => {
    const isPublicForm = declaration.roles === PUBLIC && declaration.body;
    const route = { method, path, ...(isPublicForm && { bodyKb: PUBLIC_BODY_KB }), ...declaration };
    const { roles, use = [], body, bodyKb } = route;
    const gate = roles === PUBLIC ? [] : [authenticate(roles)];
    routes.push({ ...route, steps: [matchIds, ...gate, ...use, ...(body ? [readJson(bodyKb)] : []), respond(route, handler)] });
  };
  return { routes, get: declare('get'), post: declare('post'), put: declare('put'), patch: declare('patch'), delete: declare('delete') };
};
