import { currentAccount, onSessionEnd, requireAccount } from './session';
import { createStore } from '../store';
import { onTabs, tellTabs } from '../device/tabs';

/** The values in one folder of the member's storage, mirrored in a `store` and in other tabs. The store holds null until `load` has read them. */
export const createSavedMap = (folder) => {
  const store = createStore(null);

  const load = async () => {
    const account = currentAccount();
    const saved = await account?.storage.entries(folder);
    if (saved && account === currentAccount()) store.set(new Map(saved.map(([key, value]) => [key.slice(folder.length), value])));
  };

  const change = async (write) => {
    await write(requireAccount().storage);
    tellTabs(folder);
    await load();
  };

  onSessionEnd(() => store.set(null));
  onTabs(folder, load);

  return {
    store,
    load,
    set: (key, value) => change((storage) => storage.set(folder + key, value)),
    remove: (key) => change((storage) => storage.remove(folder + key)),
  };
};
