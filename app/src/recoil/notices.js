// Notices of resets and password changes. Each device keeps which it has shown, so whoever used a code cannot hide that from the member.
import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';
import { DAY } from '#rules/time/clock';
import { now } from '../services/session/clock';
import { sessionState } from '../services/session/session';
import { memberStorage } from '../services/session/storage';
import { sharedAtom } from '../services/state';
import { useServerData } from './server';

const KEY = 'seenNotices';
const NEWS_FOR = 30 * DAY;

// Member's id to the ids of the notices seen, once read from storage.
const seenState = sharedAtom({ key: 'seen', default: {} });

const addSeen = (memberId, ids) => seenState.set((seen) => ({ ...seen, [memberId]: [...(seen[memberId] ?? []), ...ids] }));

export const useNotices = () => {
  const { data, ...source } = useServerData('/me', { keep: true });
  return { ...source, member: data?.member, notices: data?.notices };
};

/** Recent notices about reset codes that this device has not shown yet, newest first. */
export const useUnseenNotices = () => {
  const { member, notices = [] } = useNotices();
  const memberId = member?.id;
  const seen = useRecoilValue(seenState)[memberId];

  useEffect(() => {
    if (!memberId || !sessionState.get().member) return;
    const show = (ids) => addSeen(memberId, ids ?? []);
    memberStorage()
      .get(KEY)
      .then(show, () => show());
  }, [memberId]);

  return seen ? notices.filter(({ id, via, at }) => via && !seen.includes(id) && now() - Date.parse(at) < NEWS_FOR) : [];
};

export const markNoticesSeen = (notices) => {
  const { member } = sessionState.get();
  if (!member) return;
  const ids = notices.map(({ id }) => id);
  addSeen(member.id, ids);
  // If this cannot be saved, the banner merely shows again.
  memberStorage()
    .set(KEY, ids)
    .catch(() => {});
};
