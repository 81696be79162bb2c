import { iconOf } from '#rules/history/describe';
import AuditEventWords from './AuditEventWords';
import TimelineRow from './TimelineRow';

const toneOf = ({ entity, action }) => {
  if (entity === 'record' || action === 'adopt') return 'danger';
  if (action === 'correct' || action === 'seal') return 'info';
  return entity === 'incident' ? 'primary' : 'muted';
};

/** An audit event on a timeline. Children stand above its words. */
const AuditEventRow = ({ auditEvent, children, ...props }) => (
  <TimelineRow icon={iconOf(auditEvent)} tone={toneOf(auditEvent)} {...props}>
    {children}
    <AuditEventWords auditEvent={auditEvent} brief />
  </TimelineRow>
);

export default AuditEventRow;
