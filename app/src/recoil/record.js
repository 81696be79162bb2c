import { useEffect, useState } from 'react';
import { useRecoilValue } from 'recoil';
import { MINUTE } from '#rules/time/clock';
import { onDelivered } from '../services/sync/outbox';
import { currentAccount } from '../services/session/session';
import { onChanceToSync } from '../services/sync/triggers';
import { checkRecord, witnessState } from '../services/record/witness';
import { RECENT, send, useServerData } from './server';

export { acknowledgeChange, markChangesRead } from '../services/record/witness';

const SOON = 500;
// Long enough for a queue of writes to share one check.
const AFTER_WRITES = 3000;
const ROUND = 5 * MINUTE;
const POLL = 1000;

/** What this device has seen of the record, or null until that is loaded. */
export const useWitness = () => {
  const { scope, witness } = useRecoilValue(witnessState);
  return scope === currentAccount()?.storage.scope ? witness : null;
};

/** Checks the record at the start, whenever the app syncs, and every few minutes. */
export const useWitnessing = () =>
  useEffect(() => {
    let timer = null;
    const checkIn = (delay) => {
      timer ??= setTimeout(() => {
        timer = null;
        // The witness itself keeps what is worth showing.
        checkRecord().catch(() => {});
      }, delay);
    };
    checkIn(SOON);
    const round = setInterval(() => checkIn(SOON), ROUND);
    const stops = [onChanceToSync(() => checkIn(SOON)), onDelivered(() => checkIn(AFTER_WRITES))];
    return () => {
      clearTimeout(timer);
      clearInterval(round);
      stops.forEach((stop) => stop());
    };
  }, []);

/** What the server's own checks have found: a source of `{ alarm, checked, checking }` that follows a running check. */
export const useServerChecks = () => {
  const source = useServerData('/record/status', { keep: RECENT });
  const { data, error, refresh } = source;
  const pause = data?.checking && !error ? POLL : MINUTE;
  useEffect(() => {
    const timer = setInterval(refresh, pause);
    return () => clearInterval(timer);
  }, [pause, refresh]);
  return source;
};

/**
 * Both checks, for the Record screen. `look` runs this device's and reads the last of the server's; `checkBoth` also has the server
 * check afresh. `asked` is then 'answered' once it has, or 'unanswered' if it stopped short.
 */
export const useRecordChecks = () => {
  const { data: status, error, refresh } = useServerChecks();
  const [askedAt, setAskedAt] = useState(null);
  const look = () => Promise.all([checkRecord(), refresh()]);
  const askServer = async () => {
    setAskedAt(null);
    const reply = await send('post', '/record/checks');
    await refresh();
    setAskedAt(reply.askedAt);
  };
  const isOver = Boolean(askedAt) && !status?.checking && !error;
  const asked = isOver && (status?.checked?.at >= askedAt ? 'answered' : 'unanswered');
  // What was kept of a running check says nothing once the server is out of reach.
  const checking = error ? null : status?.checking;
  return { server: { ...status, checking, asked, error }, look, checkBoth: () => Promise.all([checkRecord(), askServer()]) };
};
