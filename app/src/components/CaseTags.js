import { isOverdue } from '#rules/cases/due';
import LevelTag from './LevelTag';
import PendingTag from './PendingTag';
import Stack from './Stack';
import Tag from './Tag';

/** Where a case stands at a time: its severity and status, and whether it is overdue or still on this phone. */
const CaseTags = ({ incident, now, children, ...props }) => (
  <Stack row wrap gap={6} {...props}>
    <LevelTag level={incident.severity} />
    <Tag label={incident.status} {...(incident.closedAt ? { icon: 'check' } : { tone: 'primary' })} />
    {isOverdue(incident, now) && <Tag label="Overdue" tone="warning" icon="clock-alert-outline" />}
    {(incident.pending || incident.refused) && <PendingTag refused={incident.refused} />}
    {children}
  </Stack>
);

export default CaseTags;
