import axios from 'axios';
import { Problem, problemForStatus } from '#rules/problem';
import { learnTime } from './clock';
import { createStore } from './store';

export const http = axios.create({ timeout: 30_000, validateStatus: null, headers: { 'Content-Type': 'application/json' } });

/** False from when the network goes or a request goes unanswered, until the server is heard again. */
export const reachableStore = createStore(true);

// A hotel's login page or a proxy's error page has neither the server's header nor the shape of its replies.
const serverTimeOf = ({ headers, body }) => {
  const [, time] = Object.entries(headers ?? {}).find(([name]) => name.toLowerCase() === 'sims-time') ?? [];
  return typeof body?.ok === 'boolean' ? Date.parse(time) : NaN;
};

const parsed = (body) => {
  try {
    return typeof body === 'string' ? JSON.parse(body) : body;
  } catch {
    return null;
  }
};

/** The data of a reply, whose body may still be text, or else its Problem. A reply that is not the server's counts as offline. */
export const readReply = ({ status, headers, body: given }) => {
  const body = parsed(given);
  if (!serverTimeOf({ headers, body })) throw new Problem('offline');
  if (!body.ok) throw problemForStatus(status, body.error.message, body.error);
  return body.data;
};

/** One request, as axios takes it. Resolves to `{ data, next }`. */
export const exchange = async ({ data, ...request }) => {
  const sentTick = performance.now();
  // Given an object, axios would drop keys such as `constructor`, which a form may use.
  const { status, headers, data: body } = await http.request({ ...request, data: JSON.stringify(data) }).catch(() => ({}));
  const serverTime = serverTimeOf({ headers, body });
  if (serverTime) learnTime(serverTime, sentTick);
  reachableStore.set(Boolean(serverTime));
  return { data: readReply({ status, headers, body }), next: body.next ?? null };
};
