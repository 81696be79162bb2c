// One example request for every route, which the tests of access, recording, paging and bad input all run. An example has:
//   who       the status that each caller gets (access.js)
//   request   (scene, caller) => { path: [ids], query, body, file, token }, on fresh subjects if it uses them up
//   caller    who sends it when one caller is enough; by default the officer, if they may
//   again     what a second sending does, if not 200 and nothing: a status, or 'appends'
//   other     (scene, first) => what makes a second request differ in content from the first, or keep its id
//   settle    (scene) => waits for what it does after its reply
//   creates   its path may name something new
//   whole     its reply is a small set, which is not paged
import { routes } from '../../../src/routes.js';
import accounts from './accounts.js';
import cases from './cases.js';
import record from './record.js';
import resources from './resources.js';
import settings from './settings.js';
import signals from './signals.js';

export const EXAMPLES = { ...accounts, ...settings, ...cases, ...resources, ...record, ...signals };

const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;

const missing = (name) => () => {
  throw new Error(`${name} has no example in api/test/support/examples.`);
};

/** The router's own table. Each route has its `name` and example; one that has none fails every test that would send it. */
export const ROUTES = routes.map((route) => {
  const name = nameOf(route);
  const example = EXAMPLES[name] ?? { who: { officer: 200 }, request: missing(name) };
  const caller = ['officer', 'director', 'signedOut', 'source'].find((part) => example.who[part] === 200);
  return { ...route, name, caller, request: () => ({}), ...example };
});

/** A caller of a scene by their part in it. */
export const callerOf = (scene, part) => scene[part] ?? { ...scene.server.anonymous, isSource: part === 'source' };

/** A route's example as one caller would send it. */
export const requestFor = async (route, scene, caller = callerOf(scene, route.caller)) => ({
  path: [],
  token: caller.token,
  ...(await route.request(scene, caller)),
});

export const urlOf = (route, { path, query }) => {
  const ids = [...path];
  const pairs = Object.entries(query ?? {}).flatMap(([name, values]) => [values].flat().map((value) => [name, value]));
  return route.path.replace(/:\w+/g, () => ids.shift()) + (pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '');
};

const formOf = ({ body, file }) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) form.append(name, value);
  form.append('file', new Blob([file]), 'evidence.jpg');
  return form;
};

/** Sends a request. The reply also has its body as `text`. */
export const send = async ({ server }, route, request) => {
  const headers = { ...(request.token && { Authorization: `Bearer ${request.token}` }), ...request.headers };
  const reply = await server.anonymous.send(route.method, urlOf(route, request), request.file ? formOf(request) : request.body, { headers });
  return { ...reply, text: typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body) };
};

/** Every value in a request's part with its path, the part itself first. */
export const placesIn = (value, at = []) => [
  { at, value },
  ...(typeof value === 'object' && value !== null ? Object.entries(value).flatMap(([key, inner]) => placesIn(inner, [...at, key])) : []),
];

/** A copy with another value at a path. */
export const withValue = (whole, [key, ...rest], value) => {
  if (key === undefined) return value;
  const changed = withValue(whole[key], rest, value);
  return Array.isArray(whole) ? whole.with(key, changed) : { ...whole, [key]: changed };
};
