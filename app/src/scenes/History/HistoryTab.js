import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { formatDateTime } from '#rules/time/clock';
import List from '../../components/List';
import PendingTag from '../../components/PendingTag';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useCaseAuditEvents } from '../../recoil/history';
import { useQueued } from '../../recoil/outbox';
import AuditEventRow from './AuditEventRow';
import TimelineRow from './TimelineRow';

const QueuedRow = ({ write: { summary, stamp, problem }, zone, last }) => (
  <TimelineRow icon="cloud-upload-outline" tone={problem ? 'danger' : 'warning'} last={last}>
    <Text bold>{summary}</Text>
    {Boolean(problem) && <Text>{problem.message}</Text>}
    <Text variant="caption" tone="muted">{`You · ${formatDateTime(stamp.madeAt, zone)}`}</Text>
    <Stack row>
      <PendingTag refused={Boolean(problem)} />
    </Stack>
  </TimelineRow>
);

const HistoryTab = ({ caseContext: { incident, site } }) => {
  const navigation = useNavigation();
  const source = useCaseAuditEvents(incident.id);
  const queued = useQueued({ subjectId: incident.id });
  // A write whose reply was lost is in the record already, under its own id.
  const items = useMemo(() => {
    const recorded = new Set(source.items.map(({ id }) => id));
    return [...source.items, ...queued.filter(({ id }) => !recorded.has(id))].reverse();
  }, [source.items, queued]);

  const renderItem = (item, index) => {
    const last = index === items.length - 1;
    if (!item.words) return <QueuedRow write={item} zone={site.timeZone} last={last} />;
    return (
      <AuditEventRow auditEvent={item} last={last} onPress={() => navigation.navigate('PastCase', { id: incident.id, seq: String(item.seq) })} />
    );
  };
  const hint = source.items.length > 0 && (
    <Text variant="caption" tone="muted">
      Open an entry to see the case as it stood then.
    </Text>
  );
  return <List source={{ ...source, items }} header={hint} renderItem={renderItem} />;
};

export default HistoryTab;
