// Carries one member's queue to the server, a write at a time. In a browser, one tab does so at a time.
import { Problem } from '#rules/problem';
import { api, deviceHeader } from '../session/api';
import { isClockSure, now } from '../session/clock';
import { reachableState } from '../session/http';
import { backoff, nextToSend } from './writesByCase';
import { outboxState, readItem, reloadItem, removeItem, saveItem } from './queue';
import { currentAccount, requireAccount } from '../session/session';
import { createSignal } from '../state';
import { exclusively } from '../device/tabs';
import { afterConflict, withTrueTime } from './rewrites';

/** Emits `(write, problem)` when a write has been refused, or has lost a conflict and become a note. */
export const setbacks = createSignal();

const isRefusal = ({ status }) => status >= 400 && status < 500 && ![401, 429].includes(status);

export const createCourier = (account) => {
  const restUntil = new Map();
  // Open forms that wait for an answer, by write id. Such a form deals with a refusal itself.
  const waiting = new Map();
  let misses = 0;
  let timer;
  let round = null;
  let wanted = false;

  const isResting = ({ id }) => restUntil.get(id) > performance.now();
  const next = () => account === currentAccount() && nextToSend(outboxState.get(), isResting);

  const refuse = async (item, problem) => {
    const form = waiting.get(item.id);
    const note = problem.status === 409 && (!form || form.keep) && (await afterConflict(item, problem, account));
    const { code, message, fields } = problem;
    // The note replaces the write under the same key, so a kill leaves exactly one of them.
    const settled =
      form && !form.keep
        ? removeItem(account, item.id)
        : saveItem(account, note || { ...item, failing: undefined, problem: { code, message, fields } });
    form?.answer(settled.then(() => (note ? { sent: false } : { problem })));
    await settled;
    if (account === currentAccount()) setbacks.emit(item, problem, { noted: Boolean(note), shown: Boolean(form) && !note });
  };

  const fail = async (item, { code, message }) => {
    const failing = { count: (item.failing?.count ?? 0) + 1, since: item.failing?.since ?? now(), last: now(), code, message };
    restUntil.set(item.id, performance.now() + backoff(failing.count));
    // Its author may have discarded it meanwhile.
    if (await readItem(account, item.id)) await saveItem(account, { ...item, failing });
  };

  const deliver = async ({ id, failing, stamp }) => {
    // Hearing the server first sets the clock, and tells a write that fails from a network that does.
    if (failing || !reachableState.get() || (stamp.doubt && !isClockSure())) await api.get('/healthz');
    let item = await readItem(account, id);
    if (!item || item.problem) return reloadItem(account, id);
    if (item.stamp.doubt && !isClockSure()) throw new Problem('offline');
    if (item.stamp.doubt) await saveItem(account, (item = withTrueTime(item)));
    requireAccount(account);
    const outcome = await api.post(item.path, item.body, deviceHeader(item.stamp)).then(
      (data) => ({ data }),
      (problem) => ({ problem })
    );
    restUntil.delete(id);
    if (!outcome.problem) return removeItem(account, id, { write: item, data: outcome.data });
    requireAccount(account);
    return isRefusal(outcome.problem) ? refuse(item, outcome.problem) : fail(item, outcome.problem);
  };

  const pause = () => {
    if (misses > 0) return backoff(misses);
    const rests = outboxState.get().filter((item) => restUntil.has(item.id) && !item.problem);
    return Math.min(...rests.map(({ id }) => Math.max(restUntil.get(id) - performance.now(), 1000)));
  };

  const carry = async () => {
    do {
      wanted = false;
      try {
        await exclusively(`outbox ${account.storage.scope}`, async () => {
          for (let item = next(); item; item = next()) await deliver(item);
        });
        misses = 0;
      } catch {
        // The server is away, or the disk is full. Either way the write is still queued.
        misses++;
      }
    } while (wanted);
    round = null;
    if (account === currentAccount() && pause() < Infinity) timer = setTimeout(send, pause());
  };

  /** Resolves once nothing more can be sent for now. */
  const send = () => {
    clearTimeout(timer);
    wanted = true;
    return (round ??= carry());
  };

  const hurry = () => {
    restUntil.clear();
    misses = 0;
    return send();
  };

  return { send, hurry, waiting, stop: () => clearTimeout(timer) };
};
