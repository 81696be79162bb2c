import { MINUTE } from '#rules/time/clock';
import { now } from '../../services/session/clock';

// A source that sent too fast is let in again by itself, within seconds.
const hasPassed = ({ status, at }) => status === 429 && now() - Date.parse(at) > MINUTE;

/** Whether a source's last delivery was refused, for a cause that may still hold. */
export const isRefusing = ({ lastRefusal, lastAcceptedAt }) => Boolean(lastRefusal) && !(lastAcceptedAt > lastRefusal.at) && !hasPassed(lastRefusal);

/** A source's state, as a Tag's props. */
export const statusOf = (source) => {
  if (!source.active) return { label: 'Off' };
  if (isRefusing(source)) return { label: 'Refusing', tone: 'danger' };
  return source.lastAcceptedAt ? { label: 'Receiving', tone: 'primary' } : { label: 'Waiting', tone: 'info' };
};
