import { useSyncExternalStore } from 'react';
import { atom } from 'recoil';

/** Something that happens. `subscribe` returns the way to stop listening. */
export const createSignal = () => {
  const listeners = new Set();
  return {
    emit: (...details) => [...listeners].forEach((listener) => listener(...details)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
};

/**
 * An atom that services use too. They also run with no React tree, as when Android wakes the app for an alert, so it has `get`,
 * `set` and `subscribe`. Screens read it like any atom, and everyone writes it with `set`: the next value, or a function of the last.
 */
export const sharedAtom = ({ key, default: initial }) => {
  let value = initial;
  const { emit, subscribe } = createSignal();
  const get = () => value;
  const set = (next) => {
    const before = value;
    value = typeof next === 'function' ? next(value) : next;
    if (value !== before) emit(value);
  };
  const follow = ({ setSelf }) => {
    setSelf(value);
    return subscribe(setSelf);
  };
  // Recoil would otherwise freeze objects that the services still own.
  const state = atom({ key, effects: [follow], dangerouslyAllowMutability: true });
  return Object.assign(state, { get, set, subscribe });
};

/** Reads a shared atom, or what `select` gives, for a text input. `useRecoilValue` is a moment later, which throws the caret to the end. */
export const useImmediateValue = (state, select = state.get) => useSyncExternalStore(state.subscribe, select);
