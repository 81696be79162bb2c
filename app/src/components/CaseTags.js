import { isOverdue } from '#rules/cases/due';
import LevelTag from './LevelTag';
import PendingTag from './PendingTag';
import RiskTag from './RiskTag';
import Stack from './Stack';
import Tag from './Tag';

/** Where a case stands at a time: its severity, status and risk, and whether it is overdue or still on this phone. */
const CaseTags = ({ incident, now, children, ...props }) => (
  <Stack row wrap gap={6} {...props}>
    <LevelTag level={incident.severity} />
    <Tag label={incident.status} {...(incident.closedAt ? { icon: 'check' } : { tone: 'primary' })} />
    {Boolean(incident.riskLevel) && <RiskTag level={incident.riskLevel} />}
    {isOverdue(incident, now) && <Tag label="Overdue" tone="warning" icon="clock-alert-outline" />}
    {(incident.pending || incident.refused) && <PendingTag refused={incident.refused} />}
    {children}
  </Stack>
);

export default CaseTags;
