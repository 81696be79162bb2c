// What the server last said, for use offline. The organization's settings stay. Of everything else, the most recently used groups
// stay: a group is one case with its tabs, or one list.
import { now } from '../session/clock';
import { currentAccount, onDemotion, onSessionEnd } from '../session/session';
import { sharedAtom } from '../state';

export const MAX_RECENT = 100;

const SETTING = /^\/(types|workflows|sites|members|statuses)\b/;
const CASE = /^\/incidents\/[0-9a-f-]{36}/;

// The cache is only a copy, so a full disk must not turn a good reply into an error.
const ignore = () => null;

/** A Map from key to data, for the present member. */
export const cacheState = sharedAtom({ key: 'cache', default: new Map() });

onSessionEnd(() => cacheState.set(new Map()));

/** Counts the times that all but the settings was dropped. What was asked for before the last of them must not be kept or shown. */
export const emptiedState = sharedAtom({ key: 'emptied', default: 0 });

onDemotion((account) => {
  account.recent.clear();
  account.emptying = account.storage.removeAll('recent/').catch(ignore);
  cacheState.set((cache) => new Map([...cache].filter(([key]) => SETTING.test(key))));
  emptiedState.set((count) => count + 1);
});

/** The key of a GET: its path, and those parameters that have a value. */
export const keyOf = (path, params) => {
  const given = Object.entries(params ?? {}).filter(([, value]) => value != null && value !== '');
  return given.length
    ? `${path}?${given
        .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
        .sort()
        .join('&')}`
    : path;
};

const groupOf = (key) => key.match(CASE)?.[0] ?? key;
const folderOf = (group) => `recent/data/${group} `;
const placeOf = (key) => (SETTING.test(key) ? `settings/${key}` : folderOf(groupOf(key)) + key);
const show = (key, data) => cacheState.set((cache) => new Map(cache).set(key, data));

/** What a member's storage keeps under a key, or null. */
export const readKept = (storage, key) => storage.get(placeOf(key)).catch(ignore);

/** Puts data in a member's storage before they are shown as signed in, for `openCache` to find. */
export const writeKept = (storage, key, data) => storage.set(placeOf(key), data).catch(ignore);

/** Reads the organization's present settings, so that the first screen has them. */
export const openCache = async (account, keys) => {
  const found = await Promise.all(keys.map(async (key) => [key, await readKept(account.storage, key)]));
  account.recent = new Map((await account.storage.entries('recent/used/')).sort(([, a], [, b]) => a - b));
  cacheState.set(new Map(found.filter(([, data]) => data)));
};

const dropGroup = async (account, group) => {
  account.recent.delete(`recent/used/${group}`);
  cacheState.set((cache) => new Map([...cache].filter(([key]) => groupOf(key) !== group)));
  await account.storage.removeAll(folderOf(group));
  await account.storage.remove(`recent/used/${group}`);
};

const markUsed = async (account, group) => {
  const { recent, storage } = account;
  const mark = `recent/used/${group}`;
  recent.delete(mark);
  recent.set(mark, now());
  const oldest = [...recent.keys()].slice(0, -MAX_RECENT).map((key) => key.slice('recent/used/'.length));
  await Promise.all([storage.set(mark, now()), ...oldest.map((stale) => dropGroup(account, stale))]);
};

/** The data kept under a key, from memory or disk, or undefined. */
export const recall = async (key) => {
  const account = currentAccount();
  if (!account) return undefined;
  if (cacheState.get().has(key)) return cacheState.get().get(key);
  const emptied = emptiedState.get();
  await account.emptying;
  const data = await readKept(account.storage, key);
  if (account !== currentAccount() || emptied !== emptiedState.get()) return undefined;
  if (data !== null && !cacheState.get().has(key)) show(key, data);
  return cacheState.get().get(key);
};

/** Keeps data for the present member. Data that has not changed keeps its identity, so nothing is drawn or compiled again. */
export const remember = async (key, data) => {
  const account = currentAccount();
  if (!account) return;
  const known = cacheState.get().get(key);
  // A slow reply must not undo a newer one.
  const isNews = !(known?.version > data?.version) && JSON.stringify(known) !== JSON.stringify(data);
  if (isNews) show(key, data);
  await Promise.all([SETTING.test(key) || markUsed(account, groupOf(key)), isNews && account.storage.set(placeOf(key), data)]).catch(ignore);
};

/** Changes data that is already kept: at once if it is in memory. */
export const amend = async (key, change) => {
  const data = cacheState.get().get(key) ?? (await recall(key));
  if (data !== undefined) await remember(key, change(data));
};

/** Removes what is kept under a key, and with a case all its tabs. */
export const forget = (key) => currentAccount() && dropGroup(currentAccount(), groupOf(key)).catch(ignore);
