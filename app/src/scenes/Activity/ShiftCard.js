import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { ACTIVITY_LABELS } from '#rules/resources/shifts';
import { formatDuration, formatInZone, formatTime, minutesBetween } from '#rules/time/clock';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LoadState from '../../components/LoadState';
import PendingTag from '../../components/PendingTag';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useMemberName } from '../../recoil/organization';
import { useActivity } from '../../recoil/shifts';
import { color } from '../../utils/theme';

const Entry = ({ entry, zone }) => {
  const navigation = useNavigation();
  const { kind, start, end, note, incidentId, incidentNumber, pending, refused } = entry;
  const clock = (time) => formatInZone(time, zone, 'HH:mm');
  return (
    <Step testID="activity-entry">
      <Stack gap={0}>
        <Text bold tone="primary">
          {clock(start)}
        </Text>
        {Boolean(end) && (
          <Text variant="caption" tone="muted">
            {`to ${clock(end)}`}
          </Text>
        )}
      </Stack>
      <Stack grow gap={2} align="flex-start">
        <Text bold>{ACTIVITY_LABELS[kind]}</Text>
        {Boolean(note) && <Text>{note}</Text>}
        {pending && <PendingTag refused={refused} />}
        {Boolean(incidentId) && (
          <CaseLink
            kind="quiet"
            label={incidentNumber ? `Open case #${incidentNumber}` : 'Open the case'}
            onPress={() => navigation.navigate('Case', { id: incidentId })}
          />
        )}
      </Stack>
    </Step>
  );
};

const ShiftCard = ({ shift, site: { name, timeZone }, time, onLateEntry }) => {
  const entries = useActivity(shift);
  const nameOf = useMemberName();
  const moment = (at) => `${formatInZone(at, timeZone, 'D MMM')} ${formatTime(at, timeZone)}`;
  const span = shift.end ? `${moment(shift.start)} to ${moment(shift.end)}` : `Since ${moment(shift.start)}`;
  const unknown = !shift.pending && (entries.loading || (entries.error && entries.items.length === 0));
  return (
    <Card testID="shift">
      <Stack row wrap justify="space-between">
        <Text bold>{`${name} · ${formatDuration(Math.max(0, minutesBetween(shift.start, shift.end ?? time)))}`}</Text>
        {shift.pending ? <PendingTag refused={shift.refused} /> : !shift.end && <Tag label="On shift" tone="primary" />}
      </Stack>
      <Text variant="caption" tone="muted">
        {span}
      </Text>
      {Boolean(shift.endReason) && <Text variant="caption">{`Ended by ${nameOf(shift.endedBy)}: ${shift.endReason}`}</Text>}
      {entries.items.map((entry) => (
        <Entry key={entry.id} entry={entry} zone={timeZone} />
      ))}
      {unknown ? <LoadState source={entries} compact /> : entries.items.length === 0 && <Text tone="muted">No entries yet.</Text>}
      {Boolean(shift.end) && onLateEntry && <Button kind="quiet" label="Add a missed entry" onPress={() => onLateEntry(shift)} />}
    </Card>
  );
};

const Step = styled.View`
  flex-direction: row;
  gap: 16px;
  padding-top: 10px;
  border-top-width: 1px;
  border-color: ${color('line')};
`;

const CaseLink = styled(Button)`
  padding: 0;
`;

export default ShiftCard;
