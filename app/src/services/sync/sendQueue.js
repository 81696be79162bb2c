// Sends one member's queued writes to the server, one at a time. In a browser, one tab does so at a time.
import { Problem } from '#rules/problem';
import { exclusively } from '../device/tabs';
import { api, deviceHeader } from '../session/api';
import { isClockSure, now } from '../session/clock';
import { reachableState } from '../session/http';
import { currentAccount, requireAccount } from '../session/session';
import { createSignal } from '../state';
import { outboxState, removeDelivered, saveWrite, showAsSaved } from './savedWrites';
import { writeRetryDelay } from './retryDelays';
import { afterConflict, withTrueTime } from './rewrites';
import { nextToSend } from './writesByCase';

/** Emits `(write, problem, { noted, shown })` for a refused write. It is `noted` if it became a note, and `shown` if its form had the error. */
export const refusedWrites = createSignal();

const isRefusal = ({ status }) => status >= 400 && status < 500 && ![401, 429].includes(status);

export const createSendQueue = (account) => {
  const { storage } = account;
  const retryAt = new Map();
  // The forms that wait for an answer, by write id. Such a form deals with a refusal itself.
  const openForms = new Map();
  let failedRounds = 0;
  let timer;
  let sending = null;
  let askedAgain = false;

  const awaitsRetry = ({ id }) => retryAt.get(id) > performance.now();
  const nextWrite = () => account === currentAccount() && nextToSend(outboxState.get(), awaitsRetry);

  const noteRefusal = async (write, problem) => {
    const form = openForms.get(write.id);
    const staysQueued = !form || form.keep;
    const note = problem.status === 409 && staysQueued && (await afterConflict(write, problem, account));
    const { code, message, fields } = problem;
    const refused = { ...write, failing: undefined, problem: { code, message, fields } };
    // The note replaces the write under the same key, so a kill leaves exactly one of them.
    const settled = staysQueued ? saveWrite(storage, note || refused) : outboxState.remove(write.id, storage);
    form?.answer(settled.then(() => (note ? { sent: false } : { problem })));
    await settled;
    if (account === currentAccount()) refusedWrites.emit(write, problem, { noted: Boolean(note), shown: Boolean(form) && !note });
  };

  const noteFailure = async (write, { code, message }) => {
    const { count = 0, since = now() } = write.failing ?? {};
    const failing = { count: count + 1, since, last: now(), code, message };
    retryAt.set(write.id, performance.now() + writeRetryDelay(failing.count));
    // Its author may have discarded it meanwhile.
    if (await outboxState.read(write.id, storage)) await saveWrite(storage, { ...write, failing });
  };

  const deliver = async ({ id, failing, stamp }) => {
    // Hearing the server first sets the clock, and tells a write that fails from a network that does.
    if (failing || !reachableState.get() || (stamp.doubt && !isClockSure())) await api.get('/healthz');
    let write = await outboxState.read(id, storage);
    if (!write || write.problem) return showAsSaved(storage, id, write);
    if (write.stamp.doubt) {
      if (!isClockSure()) throw new Problem('offline');
      write = withTrueTime(write);
      await saveWrite(storage, write);
    }
    requireAccount(account);
    const outcome = await api.post(write.path, write.body, deviceHeader(write.stamp)).then(
      (data) => ({ data }),
      (problem) => ({ problem })
    );
    retryAt.delete(id);
    if (!outcome.problem) return removeDelivered(storage, write, outcome.data);
    requireAccount(account);
    return isRefusal(outcome.problem) ? noteRefusal(write, outcome.problem) : noteFailure(write, outcome.problem);
  };

  // Infinity if nothing waits for a retry.
  const timeToNextRound = () => {
    if (failedRounds > 0) return writeRetryDelay(failedRounds);
    const toRetry = outboxState.get().filter(({ id, problem }) => retryAt.has(id) && !problem);
    return Math.min(...toRetry.map(({ id }) => Math.max(retryAt.get(id) - performance.now(), 1000)));
  };

  const sendRounds = async () => {
    do {
      askedAgain = false;
      try {
        await exclusively(`outbox ${storage.scope}`, async () => {
          for (let write = nextWrite(); write; write = nextWrite()) await deliver(write);
        });
        failedRounds = 0;
      } catch {
        // The server is away, or the disk is full. Either way the write is still queued.
        failedRounds++;
      }
    } while (askedAgain);
    sending = null;
    const delay = timeToNextRound();
    if (account === currentAccount() && delay < Infinity) timer = setTimeout(send, delay);
  };

  /** Resolves once nothing more can be sent for now. */
  const send = () => {
    clearTimeout(timer);
    askedAgain = true;
    sending ??= sendRounds();
    return sending;
  };

  const retryNow = () => {
    retryAt.clear();
    failedRounds = 0;
    return send();
  };

  return { send, retryNow, openForms, stop: () => clearTimeout(timer) };
};
