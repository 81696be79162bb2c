// What the server last said, for use offline. Whoever reads or writes a key says how to `keep` it: as SETTING, RECENT or withCase(id).
import { now } from '../session/clock';
import { currentAccount, onDemotion, onSessionEnd } from '../session/session';
import { sharedAtom } from '../state';

export const MAX_RECENT = 100;

/** Part of the organization's set-up. It stays on the device, also after a sign-out. */
export const SETTING = 'setting';

/** A group by itself, such as a list. Only the most recently used groups stay. */
export const RECENT = 'recent';

/** In one group with a case and its other tabs, so that they leave the device together. */
export const withCase = (id) => `/incidents/${id}`;

// The cache is only a copy, so a full disk must not turn a good reply into an error.
const ignore = () => null;

/** A Map from key to data, for the present member. */
export const cacheState = sharedAtom({ key: 'cache', default: new Map() });

// How each key in memory is kept.
const keepByKey = new Map();

const dropFromMemory = (isDropped) => {
  for (const [key, keep] of keepByKey) if (isDropped(key, keep)) keepByKey.delete(key);
  cacheState.set((cache) => new Map([...cache].filter(([key]) => keepByKey.has(key))));
};

onSessionEnd(() => dropFromMemory(() => true));

/** Counts the times that all but the settings was dropped. What was asked for before the last of them must not be kept or shown. */
export const emptiedState = sharedAtom({ key: 'emptied', default: 0 });

onDemotion((account) => {
  account.recent.clear();
  account.emptying = account.storage.removeAll('recent/').catch(ignore);
  dropFromMemory((_key, keep) => keep !== SETTING);
  emptiedState.set((count) => count + 1);
});

/** The key of a GET: its path, and those parameters that have a value. */
export const keyOf = (path, params) => {
  const given = Object.entries(params ?? {}).filter(([, value]) => value != null && value !== '');
  const query = given.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).sort();
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
};

const groupOf = (key, keep) => (keep === SETTING || keep === RECENT ? key : keep);
const folderOf = (group) => `recent/data/${group} `;
const placeOf = (key, keep) => (keep === SETTING ? `settings/${key}` : folderOf(groupOf(key, keep)) + key);

const putInMemory = (key, keep, data) => {
  keepByKey.set(key, keep);
  cacheState.set((cache) => new Map(cache).set(key, data));
};

/** A setting in any member's storage, or null. */
export const readSetting = (storage, key) => storage.get(placeOf(key, SETTING)).catch(ignore);

/** Puts a setting in a member's storage before they are shown as signed in, for `openCache` to find. */
export const writeSetting = (storage, key, data) => storage.set(placeOf(key, SETTING), data).catch(ignore);

/** Reads the organization's present settings, so that the first screen has them. */
export const openCache = async (account, keys) => {
  const found = await Promise.all(keys.map(async (key) => [key, await readSetting(account.storage, key)]));
  account.recent = new Map((await account.storage.entries('recent/used/')).sort(([, a], [, b]) => a - b));
  for (const key of keys) keepByKey.set(key, SETTING);
  cacheState.set(new Map(found.filter(([, data]) => data)));
};

const dropGroup = async (account, group) => {
  account.recent.delete(`recent/used/${group}`);
  dropFromMemory((key, keep) => groupOf(key, keep) === group);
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
export const recall = async (key, keep) => {
  const account = currentAccount();
  if (!account) return undefined;
  if (cacheState.get().has(key)) return cacheState.get().get(key);
  const emptied = emptiedState.get();
  await account.emptying;
  const data = await account.storage.get(placeOf(key, keep)).catch(ignore);
  if (account !== currentAccount() || emptied !== emptiedState.get()) return undefined;
  if (data !== null && !cacheState.get().has(key)) putInMemory(key, keep, data);
  return cacheState.get().get(key);
};

/** Keeps data for the present member. Data that has not changed keeps its identity, so nothing is drawn or compiled again. */
export const remember = async (key, keep, data) => {
  const account = currentAccount();
  if (!account) return;
  const known = cacheState.get().get(key);
  // A slow reply must not undo a newer one.
  const isNews = !(known?.version > data?.version) && JSON.stringify(known) !== JSON.stringify(data);
  if (isNews) putInMemory(key, keep, data);
  const marking = keep !== SETTING && markUsed(account, groupOf(key, keep));
  const saving = isNews && account.storage.set(placeOf(key, keep), data);
  await Promise.all([marking, saving]).catch(ignore);
};

/** Changes data that is already kept: at once if it is in memory. */
export const amend = async (key, keep, change) => {
  const data = cacheState.get().get(key) ?? (await recall(key, keep));
  if (data !== undefined) await remember(key, keep, change(data));
};

/** Removes what is kept under a key, and with a case all its tabs. */
export const forget = (key, keep) => currentAccount() && dropGroup(currentAccount(), groupOf(key, keep)).catch(ignore);
