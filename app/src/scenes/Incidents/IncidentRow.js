import { formatAge } from '#rules/time/clock';
import Card from '../../components/Card';
import CaseTags from '../../components/CaseTags';
import DateBlock from '../../components/DateBlock';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useCase } from '../../recoil/incidents';
import { useMemberName, useSite, useType } from '../../recoil/organization';

const Row = ({ incident, now, onPress }) => {
  const { number, title, typeId, siteId, assigneeId, closedAt, occurredAt, submittedAt } = incident;
  const nameOf = useMemberName();
  const site = useSite(siteId);
  const type = useType(typeId);
  const facts = [number && `#${number}`, type?.name, formatAge(submittedAt, now)];
  return (
    <Card row onPress={onPress} testID="incident-row">
      <DateBlock time={occurredAt} zone={site?.timeZone ?? 'UTC'} />
      <Stack grow gap={4}>
        <Text bold numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <CaseTags incident={incident} now={now}>
          {Boolean(assigneeId) && !closedAt && <Tag icon="account-outline" label={nameOf(assigneeId)} />}
        </CaseTags>
      </Stack>
    </Card>
  );
};

const ChangedRow = ({ incident, ...props }) => <Row incident={useCase(incident.id).caseContext?.incident ?? incident} {...props} />;

const IncidentRow = (props) => (props.incident.hasQueuedChanges ? <ChangedRow {...props} /> : <Row {...props} />);

export default IncidentRow;
