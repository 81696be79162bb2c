import { atom } from 'recoil';

/** An atom that follows a store of services/. */
export const atomOfStore = (key, store) =>
  atom({
    key,
    default: null,
    // The store's values are not Recoil's to freeze.
    dangerouslyAllowMutability: true,
    effects: [
      ({ setSelf }) => {
        setSelf(store.get());
        return store.subscribe((value) => setSelf(value));
      },
    ],
  });
