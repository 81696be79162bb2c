/** Whether a source's last delivery was refused. */
export const isRefusing = ({ lastRefusal, lastAcceptedAt }) => Boolean(lastRefusal) && !(lastAcceptedAt > lastRefusal.at);

/** A source's state, as a Tag's props. */
export const statusOf = (source) => {
  if (!source.active) return { label: 'Off' };
  if (isRefusing(source)) return { label: 'Refusing', tone: 'danger' };
  return source.lastAcceptedAt ? { label: 'Receiving', tone: 'primary' } : { label: 'Waiting', tone: 'info' };
};
