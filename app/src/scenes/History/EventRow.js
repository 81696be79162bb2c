import { iconOf } from '#rules/history/describe';
import EventWords from './EventWords';
import TimelineRow from './TimelineRow';

const toneOf = ({ entity, action }) => {
  if (entity === 'record' || action === 'adopt') return 'danger';
  if (action === 'correct' || action === 'seal') return 'info';
  return entity === 'incident' ? 'primary' : 'muted';
};

/** An audit event on a timeline. Children stand above its words. */
const EventRow = ({ event, children, ...props }) => (
  <TimelineRow icon={iconOf(event)} tone={toneOf(event)} {...props}>
    {children}
    <EventWords event={event} brief />
  </TimelineRow>
);

export default EventRow;
