import { useEffect, useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import { memberStorage } from '../services/session/storage';

const warn = () => showMessage({ message: 'This device could not save what you typed. Send it before you leave this screen.', type: 'danger' });

/**
 * Something half typed, kept on this device until it is sent, so that leaving the screen or the app loses nothing.
 * Returns `[value, setValue]`. The value is undefined while it is being read and null if there is none; set null to forget it.
 */
export const useUnsent = (name) => {
  const key = `unsent/${name}`;
  const [storage] = useState(memberStorage);
  const [held, setHeld] = useState({});

  useEffect(() => {
    const hold = (value) => setHeld((typed) => (typed.key === key ? typed : { key, value: value ?? null }));
    storage.get(key).then(hold, () => hold(null));
  }, [storage, key]);

  const setValue = (value) => {
    setHeld({ key, value });
    return (value === null ? storage.remove(key) : storage.set(key, value)).catch(warn);
  };
  return [held.key === key ? held.value : undefined, setValue];
};
