// Every write made in the field is saved here first, and sent from here. See docs/offline.md.
import { assertStorable } from '#rules/input';
import { Problem } from '#rules/problem';
import { stamp } from '../session/clock';
import { createSendQueue } from './sendQueue';
import { reachableState } from '../session/http';
import { heldIds, isStuck } from './writesByCase';
import { onDelivered, outboxState, saveWrite } from './savedWrites';
import { currentAccount, onSessionEnd, requireAccount } from '../session/session';
import { onChanceToSync } from './triggers';

export { onDelivered };

const ANSWER_TIMEOUT = 3000;

let sendQueue = null;
let lastOrder = 0;

const alreadyUnderWay = () => new Problem('conflict', 'This is already on its way to the server.');

export const openOutbox = async (account) => {
  outboxState.set(await outboxState.readAll(account.storage));
  sendQueue = createSendQueue(account);
};

/** Sends what can be sent without waiting out any retry delay, and resolves when that is done. */
export const sendQueued = async () => currentAccount() && sendQueue.retryNow();

onChanceToSync(sendQueued);
onSessionEnd(() => sendQueue.stop());
// The tab that queued a write may be closed before it can send it.
outboxState.onSaved(({ addedByOtherTab }) => addedByOtherTab && sendQueue.send());

export const isQueued = (id) => Boolean(outboxState.find(id));

/** Saves a write on this device and starts sending it. It takes the place of a refused write with the same id. */
export const queueWrite = async (write) => {
  const account = requireAccount();
  assertStorable(write.body);
  const lastQueued = outboxState.get().at(-1);
  lastOrder = Math.max(Date.now(), lastOrder + 1, (lastQueued?.order ?? 0) + 1);
  const fresh = { ...write, order: lastOrder, stamp: stamp(), problem: undefined, failing: undefined };
  const earlier = await outboxState.read(write.id, account.storage);
  // A write that is under way may already be on the server, so it can only be repeated, never changed.
  if (!earlier || earlier.problem) await saveWrite(account.storage, { ...fresh, order: earlier?.order ?? fresh.order });
  else if (JSON.stringify(earlier.body) !== JSON.stringify(write.body)) throw alreadyUnderWay();
  if (account === currentAccount()) sendQueue.send();
};

/**
 * Queues a write and waits a moment for the answer: `{ sent: true, data }`, or `{ sent: false }` if it is still queued.
 * A refusal in that moment is thrown, and the write is withdrawn unless `keep` is set.
 */
export const queueAndWait = async (write, { keep = false } = {}) => {
  requireAccount();
  const { openForms } = sendQueue;
  let settle;
  let timer;
  const outcome = new Promise((resolve) => (settle = resolve));
  const giveUp = () => settle({ sent: false });
  // If the refusal cannot be saved, the write is still queued.
  openForms.set(write.id, { keep, answer: (result) => settle(result.catch(() => ({ sent: false }))) });
  const stops = [onDelivered(({ id }, data) => id === write.id && settle({ sent: true, data }))];
  try {
    await queueWrite(write);
    if (!reachableState.get() || heldIds(outboxState.get()).has(write.id)) giveUp();
    stops.push(reachableState.subscribe(giveUp), onSessionEnd(giveUp));
    timer = setTimeout(giveUp, ANSWER_TIMEOUT);
    const result = await outcome;
    if (result.problem) throw result.problem;
    return result;
  } finally {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
    openForms.delete(write.id);
  }
};

/** Sends a refused write again as it is, for when the cause was on the server's side. */
export const retryWrite = async (id) => {
  const { storage } = requireAccount();
  const write = await outboxState.read(id, storage);
  if (write?.problem) await saveWrite(storage, { ...write, problem: undefined });
  await sendQueued();
};

/** Gives up on a refused or stuck write. Those that waited behind it go on. */
export const discardWrite = async (id) => {
  const { storage } = requireAccount();
  const write = await outboxState.read(id, storage);
  if (write && !write.problem && !isStuck(write)) throw alreadyUnderWay();
  await outboxState.remove(id, storage);
  sendQueued();
};
