import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';
import { FIXED_SERVER } from '../services/device/device';
import { sessionState } from '../services/session/session';
import { startSession } from '../services/session/signIn';

export { setServerUrl, signOut } from '../services/session/signIn';

export const CAN_CHOOSE_SERVER = FIXED_SERVER === null;

/** `{ ready, member, organization, serverUrl, endedBecause }`; the last is a sentence for the Sign in screen. */
export const useSession = () => {
  useEffect(() => void startSession(), []);
  return useRecoilValue(sessionState);
};

export const useMember = () => useRecoilValue(sessionState).member;
