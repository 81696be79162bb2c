import { invalid } from '#rules/problem';
import { deviceHeader, withToken } from './api';
import { openCache, writeSetting } from '../sync/cache';
import { restoreClock } from './clock';
import { FIXED_SERVER } from '../device/device';
import { deviceStorage } from '../device/disk';
import { exchange } from './http';
import { readRefreshToken } from '../device/keychain';
import { leaverState, showLeaversWork } from './leaver';
import { keepList, loadOrganization, ORGANIZATION_LISTS } from '../sync/organization';
import { openOutbox, sendQueued } from '../sync/outbox';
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
  storageOf,
} from './session';
import { exclusively, onTabs } from '../device/tabs';
import { onChanceToSync } from '../sync/triggers';

// The queue is read before anyone is shown as signed in, so nothing ever takes unread work for delivered work.
const adopt = async (saved) => {
  const { serverUrl, accessToken, member, organization } = saved;
  let account = currentAccount();
  if (!isAccountOf(account, saved)) {
    if (account) showSession(null);
    leaverState.set(null);
    account = { serverUrl, memberId: member.id, storage: storageOf(serverUrl, member.id), freshened: new Map() };
    await Promise.all([openOutbox(account), openCache(account, ORGANIZATION_LISTS)]);
  }
  account.accessToken = accessToken;
  showSession(account, { serverUrl, member, organization });
};

const followSaved = async (endedBecause = null) => {
  const before = currentAccount();
  await exclusively(SESSION_LOCK, async () => {
    const saved = await readSavedSession();
    return saved ? adopt(saved) : showSession(null, { endedBecause });
  });
  if (!currentAccount() || currentAccount() === before) return;
  sendQueued();
  loadOrganization();
};

let starting;

/** Picks up the saved sign-in. It needs no network. */
export const startSession = () =>
  (starting ??= (async () => {
    const [serverUrl] = await Promise.all([FIXED_SERVER ?? deviceStorage.get('serverUrl'), restoreClock()]);
    sessionState.set((session) => ({ ...session, serverUrl }));
    onTabs('session', followSaved);
    onChanceToSync(() => currentAccount() && loadOrganization());
    await followSaved();
  })().catch(() => showSession(null, { endedBecause: 'What is saved on this device could not be read. Close the app and open it again.' })));

// Fetched and saved before the first screen shows, so that a member who sees it can file a report even if the signal goes at once.
const fetchLists = async ({ serverUrl: baseURL, accessToken }) => {
  const fetchOne = async (url) => [url, (await exchange({ baseURL, url, headers: { Authorization: `Bearer ${accessToken}` } })).data];
  return (await Promise.allSettled(ORGANIZATION_LISTS.map(fetchOne))).map(({ value }) => value).filter(Boolean);
};

/** Posts to a route that answers with tokens, and carries on as the member that it names. */
export const enter = async (path, body) => {
  await startSession();
  const { serverUrl } = sessionState.get();
  if (!serverUrl) throw invalid({ serverUrl: "Enter your server's address." });
  // Under the lock, no refresh can take the tokens that a password change has just revoked for the end of the session.
  const attempt = (bearer) =>
    exclusively(SESSION_LOCK, async () => {
      const { data } = await exchange({ baseURL: serverUrl, method: 'post', url: path, data: body, headers: { ...deviceHeader(), ...bearer } });
      const saved = await saveSession(serverUrl, data);
      const lists = await fetchLists(saved);
      await Promise.all(lists.map(([list, rows]) => writeSetting(storageOf(serverUrl, saved.member.id), list, rows)));
      await adopt(saved);
      await Promise.all(lists.map(([list, rows]) => keepList(list, rows)));
      return data;
    });
  const data = await (currentAccount() ? withToken(attempt) : attempt()).catch(async (problem) => {
    if (problem.current?.memberId) await showLeaversWork(serverUrl, problem.current.memberId);
    throw problem;
  });
  sendQueued();
  return data;
};

/** Signs out at once, with or without a network. */
export const signOut = async () => {
  const account = requireAccount();
  showSession(null);
  // A refresh may hold the lock for a while, and a kill meanwhile must not bring this member back.
  await deviceStorage.remove('session');
  await exclusively(SESSION_LOCK, async () => {
    const refreshToken = await readRefreshToken(account.storage.scope).catch(() => null);
    await endSession(account);
    exchange({ baseURL: account.serverUrl, method: 'post', url: '/auth/sign-out', data: { refreshToken } }).catch(() => {});
  });
};

const ADDRESS = /^(?:https:\/\/)?([\w\u00c0-\uffff][\w\u00c0-\uffff.-]*|\[[\da-f:]+\])(?::(\d{1,5}))?(?:[/?#]\S*)?$/;

/** Remembers a server by its address as typed or pasted, with or without https:// and a page after it. */
export const setServerUrl = async (text) => {
  const typed = (text ?? '').trim().toLowerCase();
  if (typed.startsWith('http://')) throw invalid({ serverUrl: 'Use an https:// address, so that reports are encrypted on their way.' });
  const [, host, port = '443'] = typed.match(ADDRESS) ?? [];
  if (!host || Number(port) > 65535) throw invalid({ serverUrl: 'Enter an address such as sims.example.com or 192.168.1.20:8443.' });
  const serverUrl = `https://${host}${port === '443' ? '' : `:${port}`}`;
  await startSession();
  await deviceStorage.set('serverUrl', serverUrl);
  sessionState.set((session) => ({ ...session, serverUrl }));
  return serverUrl;
};
