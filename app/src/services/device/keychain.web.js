// A browser has no keychain. The token stays in this origin's IndexedDB, behind the page's content security policy.
import { deviceStorage } from './disk';

export const saveRefreshToken = (scope, token) => deviceStorage.set('refreshToken', { scope, token });

export const readRefreshToken = async (scope) => {
  const entry = await deviceStorage.get('refreshToken');
  return entry?.scope === scope ? entry.token : null;
};

export const forgetRefreshToken = () => deviceStorage.remove('refreshToken');
