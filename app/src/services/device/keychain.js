import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

const ENTRY = { service: 'sims.session' };

// Readable while the phone is locked in a pocket, and never copied to another phone by a backup.
export const saveRefreshToken = (scope, token) =>
  setGenericPassword(scope, token, { ...ENTRY, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });

export const readRefreshToken = async (scope) => {
  const entry = await getGenericPassword(ENTRY);
  return entry && entry.username === scope ? entry.password : null;
};

export const forgetRefreshToken = () => resetGenericPassword(ENTRY);
