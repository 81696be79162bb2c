import { titleOf } from '#rules/inbox/inbox';
import { formatTime } from '#rules/time/clock';
import Card from '../../components/Card';
import DateBlock from '../../components/DateBlock';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useEventPlace } from '../../recoil/events';
import { useMemberName } from '../../recoil/organization';

const ExternalEventRow = ({ externalEvent, onPress }) => {
  const { occurredAt, sourceName, draftId, incidentNumber, dismissReason, handledBy } = externalEvent;
  const { place, zone } = useEventPlace(externalEvent);
  const nameOf = useMemberName();
  return (
    <Card row onPress={onPress} testID="event-row">
      <DateBlock time={occurredAt} zone={zone} />
      <Stack grow gap={4} align="flex-start">
        <Text bold numberOfLines={2}>
          {titleOf(externalEvent)}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {[formatTime(occurredAt, zone), place, sourceName].filter(Boolean).join(' · ')}
        </Text>
        {Boolean(draftId) && <Tag tone="warning" icon="pencil-outline" label={`Draft by ${nameOf(handledBy)}`} />}
        {Boolean(incidentNumber) && <Tag tone="primary" label={`Incident #${incidentNumber}`} />}
        {Boolean(dismissReason) && (
          <Text variant="caption" numberOfLines={2}>
            {dismissReason}
          </Text>
        )}
      </Stack>
    </Card>
  );
};

export default ExternalEventRow;
