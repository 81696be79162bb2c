// Who is signed in. Every request, queued write and cached row hangs on one account object, and dies with it.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Problem } from '#rules/problem';
import { ROLES } from '#rules/vocabulary';
import { FIXED_SERVER } from '../device/device';
import { deviceStorage, storageUnder } from '../device/disk';
import { forgetRefreshToken, saveRefreshToken } from '../device/keychain';
import { createSignal, sharedAtom } from '../state';
import { tellTabs } from '../device/tabs';

export const sessionState = sharedAtom({
  key: 'session',
  default: { ready: false, member: null, organization: null, serverUrl: FIXED_SERVER, endedBecause: null },
});

/** The lock under which the saved sign-in is read or changed. */
export const SESSION_LOCK = 'session';

let current = null;
const endings = createSignal();
const demotions = createSignal();

/** Calls the listener as a member stops being signed in, before anyone else can be. */
export const onSessionEnd = endings.subscribe;

/** Calls the listener with the account when its member is given a role that reads less, before any screen hears of it. */
export const onDemotion = demotions.subscribe;

export const storageOf = (serverUrl, memberId) => {
  const server = bytesToHex(sha256(Uint8Array.from(encodeURI(serverUrl), (letter) => letter.charCodeAt(0)))).slice(0, 16);
  const scope = `${server}-${memberId}`;
  return { scope, ...storageUnder(`member/${scope}/`) };
};

export const currentAccount = () => current;

/** The present account. Given one, throws if its member has signed out since. */
export const requireAccount = (account = current) => {
  if (!account || account !== current) throw new Problem('signed_out');
  return account;
};

export const isAccountOf = (account, saved) => account?.serverUrl === saved?.serverUrl && account?.memberId === saved?.member.id;

const rankOf = ({ role }) => ROLES.indexOf(role);

export const showSession = (account, changes) => {
  const before = current;
  current = account;
  if (before && !account) endings.emit();
  if (account && account === before && rankOf(changes.member) < rankOf(sessionState.get().member)) demotions.emit(account);
  const next = { ...sessionState.get(), ready: true, member: null, organization: null, endedBecause: null, ...changes };
  if (JSON.stringify(next) !== JSON.stringify(sessionState.get())) sessionState.set(next);
};

export const readSavedSession = () => deviceStorage.get('session');

/** Keeps a reply with tokens for the next start and for other tabs. Call it under SESSION_LOCK. */
export const saveSession = async (serverUrl, { accessToken, refreshToken, member, organization }) => {
  const saved = { serverUrl, accessToken, member, organization };
  if (refreshToken) await saveRefreshToken(storageOf(serverUrl, member.id).scope, refreshToken);
  await deviceStorage.set('session', saved);
  tellTabs('session');
  return saved;
};

/** Goes back to Sign in. Drafts and queued work stay; copies of cases do not. Call it under SESSION_LOCK. */
export const endSession = async (account, endedBecause = null) => {
  if (account === current) showSession(null, { endedBecause });
  const saved = await readSavedSession();
  if (!saved || isAccountOf(account, saved)) {
    await deviceStorage.remove('session');
    await forgetRefreshToken();
    tellTabs('session', endedBecause);
  }
  await account.storage.removeAll('recent/');
};
