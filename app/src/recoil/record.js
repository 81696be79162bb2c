import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';
import { MINUTE } from '#rules/time/clock';
import { onDelivered } from '../services/outbox';
import { currentAccount } from '../services/session';
import { onChanceToSync } from '../services/triggers';
import { checkRecord, witnessStore } from '../services/witness';
import { atomOfStore } from './mirror';
import { useServerData } from './server';
import { useMember } from './session';

export { acknowledgeChange, checkRecord, markChangesRead } from '../services/witness';

const SOON = 500;
// Long enough for a queue of writes to share one check.
const AFTER_WRITES = 3000;
const ROUND = 5 * MINUTE;
const POLL = 1000;

const witnessState = atomOfStore('witness', witnessStore);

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

/** For a director, what the server's own checks have found: a source of `{ alarm, checked, checking }` that follows a running check. */
export const useServerChecks = () => {
  const source = useServerData(useMember()?.role === 'director' ? '/record/status' : null, { keep: true });
  const { data, error, refresh } = source;
  const pause = data?.checking && !error ? POLL : MINUTE;
  useEffect(() => {
    const timer = setInterval(refresh, pause);
    return () => clearInterval(timer);
  }, [pause, refresh]);
  return source;
};
