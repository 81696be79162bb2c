// The settings that filing and reading a report need, fetched ahead so that the app starts with no network.
import { api } from '../session/api';
import { keyOf, recall, remember, SETTING } from './cache';
import { currentAccount, readSavedSession, requireAccount, saveSession, SESSION_LOCK, sessionState, showSession } from '../session/session';
import { exclusively } from '../device/tabs';

export const ORGANIZATION_LISTS = ['/types', '/workflows', '/sites', '/members'];

const FRESH_FOR = 5000;

export const versionKey = (list, id, version) => keyOf(`${list}/${id}`, { version });

/** Keeps one of the lists for the present member. */
export const keepList = async (path, rows) => {
  const account = requireAccount();
  // A draft or a case keeps its version after a director saves the next, so each version is kept as soon as it is seen.
  const versions = ['/types', '/workflows'].includes(path) ? rows : [];
  await Promise.all([
    remember(path, SETTING, rows),
    ...versions.map(async (row) => {
      const key = versionKey(path, row.id, row.version);
      if (!(await recall(key, SETTING)) && account === currentAccount()) await remember(key, SETTING, row);
    }),
  ]);
};

/** Fetches one of the lists, and keeps it. */
export const loadList = async (path) => keepList(path, await api.get(path));

let lastAsked = 0;
let lastAnswered = 0;

const loadMember = async () => {
  const account = requireAccount();
  const turn = ++lastAsked;
  const { member, organization } = await api.get('/me');
  // A slow reply must not bring back a role that a later one took away.
  if (turn < lastAnswered) return;
  lastAnswered = turn;
  const known = sessionState.get();
  if (JSON.stringify([member, organization]) === JSON.stringify([known.member, known.organization])) return;
  await exclusively(SESSION_LOCK, async () => {
    const saved = await readSavedSession();
    if (saved?.member.id === member.id) await saveSession(requireAccount(account).serverUrl, { ...saved, member, organization });
    showSession(requireAccount(account), { member, organization });
  });
};

/** Fetches the member and every list again. Whatever cannot be fetched stays as it was. */
export const loadOrganization = () => Promise.allSettled([loadMember(), ...ORGANIZATION_LISTS.map(loadList)]);

/** Fetches one list again, unless that has just been done. */
export const freshenList = (path) => {
  const account = currentAccount();
  if (!account || performance.now() - account.freshened.get(path) < FRESH_FOR) return;
  account.freshened.set(path, performance.now());
  loadList(path).catch(() => {});
};

/** One version of a type or workflow. Versions never change, so the server is asked only once. */
export const loadVersion = async (list, id, version) => {
  const account = requireAccount();
  const key = versionKey(list, id, version);
  const kept = await recall(key, SETTING);
  requireAccount(account);
  if (kept) return kept;
  const row = await api.get(`${list}/${id}`, { version });
  await remember(key, SETTING, row);
  return row;
};
