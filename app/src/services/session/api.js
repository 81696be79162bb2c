import { Problem } from '#rules/problem';
import { MINUTE } from '#rules/time/clock';
import { stamp } from './clock';
import { deviceDetails } from '../device/device';
import { exchange } from './http';
import { readRefreshToken } from '../device/keychain';
import {
  currentAccount,
  endSession,
  isAccountOf,
  readSavedSession,
  requireAccount,
  saveSession,
  SESSION_LOCK,
  sessionState,
  showSession,
} from './session';
import { exclusively } from '../device/tabs';

const ENDED = 'You were signed out. Sign in again to carry on: anything not yet sent is still on this device.';

/** The header that tells the record which device made a write, and when by both clocks. */
export const deviceHeader = ({ clock, madeAt } = stamp()) => ({
  'Sims-Device': encodeURIComponent(JSON.stringify({ ...deviceDetails(), clock, madeAt })),
});

const giveUp = async (account) => {
  await endSession(account, ENDED);
  throw new Problem('signed_out', ENDED);
};

// A refresh token shown out of turn ends the session, so it is read from the keychain, used and replaced under one lock.
const renew = async (account, refusedToken) => {
  const saved = await readSavedSession();
  requireAccount(account);
  if (!isAccountOf(account, saved)) return giveUp(account);
  if (saved.accessToken !== refusedToken) return void (account.accessToken = saved.accessToken);

  const refreshToken = await readRefreshToken(account.storage.scope).catch(() => Promise.reject(new Problem('offline')));
  if (!refreshToken) return giveUp(account);
  const { data } = await exchange({ baseURL: account.serverUrl, method: 'post', url: '/auth/refresh', data: { refreshToken } }).catch((problem) =>
    problem.status === 401 ? giveUp(account) : Promise.reject(problem.status < 429 ? new Problem('offline') : problem)
  );
  await saveSession(requireAccount(account).serverUrl, data);
  requireAccount(account).accessToken = data.accessToken;
  showSession(account, { member: data.member, organization: data.organization });
  return Date.now();
};

/** Runs `attempt(headers)` as the present member, with one refresh after a 401. Its outcome never reaches a later member. */
export const withToken = async (attempt) => {
  const account = requireAccount();
  for (let renewedAt; ;) {
    const token = requireAccount(account).accessToken;
    try {
      const result = await attempt({ Authorization: `Bearer ${token}` }, account);
      requireAccount(account);
      return result;
    } catch (problem) {
      requireAccount(account);
      if (problem.status !== 401) throw problem;
    }
    if (token !== account.accessToken) continue;
    // An app that was frozen just after its refresh has merely let the new token expire too.
    if (Date.now() - renewedAt < MINUTE) return exclusively(SESSION_LOCK, () => giveUp(account));
    account.renewal ??= exclusively(SESSION_LOCK, () => renew(account, token)).finally(() => (account.renewal = null));
    renewedAt = await account.renewal;
  }
};

const call = (request, headers) =>
  currentAccount()
    ? withToken((bearer, { serverUrl }) => exchange({ ...request, baseURL: serverUrl, headers: { ...headers, ...bearer } }))
    : exchange({ ...request, baseURL: sessionState.get().serverUrl, headers });

const writer =
  (method) =>
  async (url, data, headers = deviceHeader()) =>
    (await call({ method, url, data }, headers)).data;

/** The server, as the signed-in member if there is one. Every method rejects with a Problem. */
export const api = {
  get: async (url, params) => (await call({ method: 'get', url, params })).data,
  page: (url, params) => call({ method: 'get', url, params }),
  post: writer('post'),
  put: writer('put'),
  patch: writer('patch'),
  delete: writer('delete'),
  /** For native uploads and downloads: `transfer({ url, headers })` runs again after a refresh if it rejects with a 401 Problem. */
  authorized: (transfer, path, made) =>
    withToken((bearer, { serverUrl }) => transfer({ url: serverUrl + path, headers: { ...deviceHeader(made), ...bearer } })),
};
