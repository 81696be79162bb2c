import { useEffect } from 'react';
import { showMessage } from 'react-native-flash-message';
import { useRecoilValue } from 'recoil';
import { toIso } from '#rules/time/clock';
import { now } from '../services/session/clock';
import { savedAtom } from '../services/session/savedAtom';

// By case id. Only a timer's start and stop are kept, so it runs on while the app is closed.
const timersState = savedAtom('unsent/timer');

const warn = ({ message }) => showMessage({ message, type: 'danger' });

export const useTimerLoading = () =>
  useEffect(() => {
    timersState.load();
  }, []);

/** The member's timers on this device, or null until read. Each has its `caseContext`: enough of its case to be booked without opening that. */
export const useTimers = () => {
  const saved = useRecoilValue(timersState);
  return (
    saved &&
    [...saved].map(([id, { title = 'a case', zone = 'UTC', ...timer }]) => ({
      ...timer,
      caseContext: { incident: { id, title }, site: { timeZone: zone } },
    }))
  );
};

const save = ({ incident, site }, times) => timersState.save(incident.id, { ...times, title: incident.title, zone: site.timeZone }).catch(warn);

export const startTimer = (caseContext) => save(caseContext, { startedAt: toIso(now()) });

export const stopTimer = ({ caseContext, startedAt }) => save(caseContext, { startedAt, stoppedAt: toIso(now()) });

export const dropTimer = ({ caseContext }) => timersState.remove(caseContext.incident.id).catch(warn);
