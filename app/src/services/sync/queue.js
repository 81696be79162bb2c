// The queued writes of the present member: one AsyncStorage key each, mirrored in memory and in other tabs.
import { currentAccount, onSessionEnd } from '../session/session';
import { createSignal, sharedAtom } from '../state';
import { onTabs, tellTabs } from '../device/tabs';

const FOLDER = 'outbox/';

/** The queued writes, oldest first. */
export const outboxState = sharedAtom({ key: 'outbox', default: [] });

/** Emits `(write, data)` just after a write has left the queue for the server. */
export const deliveries = createSignal();

onSessionEnd(() => outboxState.set([]));

const inOrder = (items) => items.sort((a, b) => a.order - b.order);

export const readQueue = async (storage) => inOrder((await storage.entries(FOLDER)).map(([, item]) => item));

const show = (account, id, item) => {
  if (account === currentAccount()) outboxState.set((items) => inOrder([...items.filter((other) => other.id !== id), ...(item ? [item] : [])]));
};

/** A write as it is on disk, where another tab may have changed or sent it, or null. */
export const readItem = (account, id) => account.storage.get(FOLDER + id);

export const reloadItem = async (account, id) => show(account, id, await readItem(account, id));

export const saveItem = async (account, item) => {
  await account.storage.set(FOLDER + item.id, item);
  show(account, item.id, item);
  tellTabs('outbox', { scope: account.storage.scope, id: item.id });
};

/** `delivery` is `{ write, data }` if the server has taken it. */
export const removeItem = async (account, id, delivery) => {
  await account.storage.remove(FOLDER + id);
  show(account, id, null);
  if (delivery && account === currentAccount()) deliveries.emit(delivery.write, delivery.data);
  tellTabs('outbox', { scope: account.storage.scope, id, delivery });
};

onTabs('outbox', async ({ scope, id, delivery }) => {
  const account = currentAccount();
  if (account?.storage.scope !== scope) return;
  await reloadItem(account, id);
  if (delivery && account === currentAccount()) deliveries.emit(delivery.write, delivery.data);
});
