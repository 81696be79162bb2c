import { ALERT_NAMES } from '#rules/alerts';
import { countOf } from '#rules/text';
import { formatDateTime } from '#rules/time/clock';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useAlertRounds } from '../../recoil/alerts';
import { useMemberName } from '../../recoil/organization';
import AcknowledgeButton from './AcknowledgeButton';

const NAMED = 3;

const Round = ({ round: { cause, createdAt, recipients, acknowledgements, openAlertId }, severity, zone }) => {
  const nameOf = useMemberName();
  const isHeard = acknowledgements.length > 0;
  const unnamed = acknowledgements.length - NAMED;
  return (
    <Notice
      tone={isHeard ? 'primary' : 'warning'}
      icon={isHeard ? 'bell-check-outline' : 'bell-ring-outline'}
      title={`${ALERT_NAMES[cause]} ${isHeard ? 'acknowledged' : 'not acknowledged yet'}`}
      testID="case-alert">
      {cause === 'critical' && severity !== 'critical' && (
        <Text>{`It was reported as critical, but is rated ${severity}. Read its Notes and History.`}</Text>
      )}
      {acknowledgements.slice(0, NAMED).map(({ memberId, at }) => (
        <Stack key={memberId} gap={0}>
          <Text>{nameOf(memberId)}</Text>
          <Text variant="caption">{formatDateTime(at, zone)}</Text>
        </Stack>
      ))}
      {unnamed > 0 && <Text>And {countOf(unnamed, 'other')}</Text>}
      <Text variant="caption" tone="muted">{`Sent to ${countOf(recipients, 'person', 'people')} on ${formatDateTime(createdAt, zone)}`}</Text>
      {Boolean(openAlertId) && (
        <AcknowledgeButton alertId={openAlertId} {...(isHeard && { label: 'Acknowledge too' })} style={{ alignSelf: 'flex-start', marginTop: 4 }} />
      )}
    </Notice>
  );
};

/** Whether anyone has taken note of a case's alerts. An overdue alert shows only to those who have yet to acknowledge it. */
const CaseAlerts = ({ caseContext: { incident, site } }) =>
  useAlertRounds(incident)
    .filter(({ cause, openAlertId }) => cause !== 'overdue' || openAlertId)
    .map((round) => <Round key={round.createdAt} round={round} severity={incident.severity} zone={site?.timeZone ?? 'UTC'} />);

export default CaseAlerts;
