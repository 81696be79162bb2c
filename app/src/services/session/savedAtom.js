import { currentAccount, onSessionEnd, requireAccount } from './session';
import { sharedAtom } from '../state';
import { onTabs, tellTabs } from '../device/tabs';

/** A shared atom with a Map of what one folder of the member's storage holds, alike in all tabs. It is null until `load` has read it. */
export const savedAtom = (folder) => {
  const state = sharedAtom({ key: folder, default: null });

  const load = async () => {
    const account = currentAccount();
    const saved = await account?.storage.entries(folder);
    if (saved && account === currentAccount()) state.set(new Map(saved.map(([key, value]) => [key.slice(folder.length), value])));
  };

  const change = async (write) => {
    await write(requireAccount().storage);
    tellTabs(folder);
    await load();
  };

  onSessionEnd(() => state.set(null));
  onTabs(folder, load);

  return Object.assign(state, {
    load,
    save: (key, value) => change((storage) => storage.set(folder + key, value)),
    remove: (key) => change((storage) => storage.remove(folder + key)),
  });
};
