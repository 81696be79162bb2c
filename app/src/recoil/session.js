import { atom, useRecoilValue } from 'recoil';

const sessionState = atom({ key: 'session', default: { ready: true, member: null, organization: null } });

export const useSession = () => useRecoilValue(sessionState);

export const useMember = () => useSession().member;
