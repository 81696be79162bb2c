// Notices of resets and password changes. Each device keeps which it has shown, so whoever used a code cannot hide that from the member.
import { useEffect } from 'react';
import { atomFamily, useRecoilValue, useSetRecoilState } from 'recoil';
import { DAY } from '#rules/time/clock';
import { now } from '../services/session/clock';
import { currentAccount } from '../services/session/session';
import { RECENT, useServerData } from './server';

const KEY = 'seenNotices';
const NEWS_FOR = 30 * DAY;

// If the ids cannot be read or saved, the banner merely shows again.
const savedOnDevice = ({ setSelf, onSet }) => {
  const storage = currentAccount()?.storage;
  const restore = (saved) => setSelf((ids) => ids ?? saved ?? []);
  storage?.get(KEY).then(restore, () => restore());
  onSet((ids) => storage?.set(KEY, ids).catch(() => {}));
};

// For each member's storage, the ids of the notices seen, or null until they have been read.
const seenState = atomFamily({ key: KEY, default: null, effects: [savedOnDevice] });

const useNotices = () => {
  const { data, ...source } = useServerData('/me', { keep: RECENT });
  return { ...source, notices: data?.notices };
};

/** Recent notices about reset codes that this device has not shown yet, newest first. */
export const useUnseenNotices = () => {
  const { notices = [] } = useNotices();
  const seen = useRecoilValue(seenState(currentAccount()?.storage.scope));
  return seen ? notices.filter(({ id, via, at }) => via && !seen.includes(id) && now() - Date.parse(at) < NEWS_FOR) : [];
};

/** A source of all the member's `notices`, for the screen that shows them. They count as seen from then on. */
export const useShownNotices = () => {
  const source = useNotices();
  const setSeen = useSetRecoilState(seenState(currentAccount()?.storage.scope));
  useEffect(() => {
    if (source.notices) setSeen(source.notices.map(({ id }) => id));
  }, [source.notices, setSeen]);
  return source;
};
