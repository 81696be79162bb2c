import axios from 'axios';
import { Problem, problemForStatus } from '#rules/problem';
import { timeExchange } from './clock';
import { sharedAtom } from '../state';

export const http = axios.create({ timeout: 30_000, validateStatus: null, headers: { 'Content-Type': 'application/json' } });

/** False from when the network goes or a request goes unanswered, until the server is heard again. */
export const reachableState = sharedAtom({ key: 'reachable', default: true });

// A hotel's login page or a proxy's error page does not have the shape of the server's replies.
const isOurs = (status, body) => (status < 300 ? body?.ok === true && 'data' in body : body?.ok === false && Boolean(body.error?.code));

/** The data of a reply with a parsed body, or else its Problem. A reply that is not the server's counts as offline. */
export const readReply = ({ status, body }) => {
  if (!isOurs(status, body)) throw new Problem('offline');
  if (!body.ok) throw problemForStatus(status, body.error.message, body.error);
  return body.data;
};

/** One request, as axios takes it. Resolves to `{ data, next }`. */
export const exchange = async ({ data, ...request }) => {
  const learnTime = timeExchange();
  // Given an object, axios would drop keys such as `constructor`, which a form may use.
  const { status, headers, data: body } = await http.request({ ...request, data: JSON.stringify(data) }).catch(() => ({}));
  const serverTime = isOurs(status, body) && Date.parse(headers['sims-time']);
  if (serverTime) learnTime(serverTime);
  reachableState.set(Boolean(serverTime));
  if (!serverTime) throw new Problem('offline');
  return { data: readReply({ status, body }), next: body.next ?? null };
};
