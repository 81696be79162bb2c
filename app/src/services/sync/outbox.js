// Every write made in the field is saved here first, and sent from here. See docs/offline.md.
import { assertStorable } from '#rules/input';
import { Problem } from '#rules/problem';
import { stamp } from '../session/clock';
import { createCourier } from './sendQueue';
import { reachableState } from '../session/http';
import { heldIds, isStuck } from './writesByCase';
import { deliveries, outboxState, readItem, readQueue, removeItem, saveItem } from './queue';
import { currentAccount, onSessionEnd, requireAccount } from '../session/session';
import { onTabs } from '../device/tabs';
import { onChanceToSync } from './triggers';

const PATIENCE = 3000;

let courier = null;
let lastOrder = 0;

export const openOutbox = async (account) => {
  outboxState.set(await readQueue(account.storage));
  courier = createCourier(account);
};

/** Sends what can be sent without waiting out any backoff, and resolves when that is done. */
export const sendQueued = async () => currentAccount() && courier.hurry();

onChanceToSync(sendQueued);
onSessionEnd(() => courier.stop());
// The tab that queued a write may be closed before it can send it.
onTabs('outbox', async ({ id }) => {
  const account = currentAccount();
  if (account && !isQueued(id) && (await readItem(account, id))) courier.send();
});

/** `listener(write, data)` is called just after a write has left the queue. Returns the way to stop listening. */
export const onDelivered = deliveries.subscribe;

export const isQueued = (id) => outboxState.get().some((item) => item.id === id);

/** Saves a write on this device and starts sending it. It takes the place of a refused write with the same id. */
export const queueWrite = async (write) => {
  const account = requireAccount();
  assertStorable(write.body);
  lastOrder = Math.max(Date.now(), lastOrder + 1, (outboxState.get().at(-1)?.order ?? 0) + 1);
  const item = { ...write, order: lastOrder, stamp: stamp(), problem: undefined, failing: undefined };
  const earlier = await readItem(account, write.id);
  // A write that is under way may already be on the server, so it can only be repeated, never changed.
  if (!earlier || earlier.problem) await saveItem(account, { ...item, order: earlier?.order ?? item.order });
  else if (JSON.stringify(earlier.body) !== JSON.stringify(write.body)) throw new Problem('conflict', 'This is already on its way to the server.');
  if (account === currentAccount()) courier.send();
};

/**
 * Queues a write and waits a moment for the answer: `{ sent: true, data }`, or `{ sent: false }` if it is still queued.
 * A refusal in that moment is thrown, and the write is withdrawn unless `keep` is set.
 */
export const queueAndWait = async (write, { keep = false } = {}) => {
  const { waiting } = requireAccount() && courier;
  let settle;
  let timer;
  const outcome = new Promise((resolve) => (settle = resolve));
  const giveUp = () => settle({ sent: false });
  // If the refusal cannot be saved, the write is still queued.
  waiting.set(write.id, { keep, answer: (result) => settle(result.catch(() => ({ sent: false }))) });
  const stops = [onDelivered(({ id }, data) => id === write.id && settle({ sent: true, data }))];
  try {
    await queueWrite(write);
    if (!reachableState.get() || heldIds(outboxState.get()).has(write.id)) giveUp();
    stops.push(reachableState.subscribe(giveUp), onSessionEnd(giveUp));
    timer = setTimeout(giveUp, PATIENCE);
    const result = await outcome;
    if (result.problem) throw result.problem;
    return result;
  } finally {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
    waiting.delete(write.id);
  }
};

/** Sends a refused write again as it is, for when the cause was on the server's side. */
export const retryWrite = async (id) => {
  const account = requireAccount();
  const item = await readItem(account, id);
  if (item?.problem) await saveItem(account, { ...item, problem: undefined });
  await sendQueued();
};

/** Gives up on a refused or stuck write. Those that waited behind it go on. */
export const discardWrite = async (id) => {
  const account = requireAccount();
  const item = await readItem(account, id);
  if (item && !item.problem && !isStuck(item)) throw new Problem('conflict', 'This is already on its way to the server.');
  await removeItem(account, id);
  sendQueued();
};
