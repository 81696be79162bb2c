import { useNavigation } from '@react-navigation/native';
import { wordAlert } from '#rules/alerts';
import { formatDateTime } from '#rules/time/clock';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import AcknowledgeButton from './AcknowledgeButton';

const AlertRow = ({ alert }) => {
  const navigation = useNavigation();
  const { id, incidentId, number, cause, createdAt, timeZone, acknowledgedAt, open, canOpen } = alert;
  const { title, body } = wordAlert(alert);
  return (
    <Card testID={`alert-${number}`}>
      <Stack gap={2}>
        <Text bold tone={open && cause === 'critical' ? 'danger' : 'text'}>
          {title}
        </Text>
        <Text>{body}</Text>
        <Text variant="caption" tone="muted">
          {formatDateTime(createdAt, timeZone)}
        </Text>
      </Stack>
      <Stack row wrap justify="space-between">
        {open ? (
          <AcknowledgeButton key={id} alertId={id} aria-label={`Acknowledge #${number}`} />
        ) : (
          <Tag icon="check" {...(acknowledgedAt ? { label: 'Acknowledged', tone: 'primary' } : { label: 'The case has moved on' })} />
        )}
        {canOpen && (
          <Button flush kind="quiet" label="Open" aria-label={`Open #${number}`} onPress={() => navigation.navigate('Case', { id: incidentId })} />
        )}
      </Stack>
    </Card>
  );
};

export default AlertRow;
