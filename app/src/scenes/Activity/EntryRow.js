import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import styled from 'styled-components/native';
import { ACTIVITY_LABELS } from '#rules/shifts/activity';
import { dateInZone, formatInZone } from '#rules/time/clock';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import PendingTag from '../../components/PendingTag';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useEntryDraftId } from '../../recoil/shifts';
import { color } from '../../utils/theme';
import Amendments, { STRUCK } from './Amendments';
import EntryActions from './EntryActions';

/** An entry on the timeline of a `day`. If it reaches into another day, its times have their dates. */
const EntryRow = ({ shift, site, entry, day, mayChange }) => {
  const navigation = useNavigation();
  const draftId = useEntryDraftId(entry);
  const [changing, setChanging] = useState(false);
  const { kind, start, end, note, incidentId, incidentNumber, voidedAt, pending, refused } = entry;
  const isWithinDay = [start, end ?? start].every((time) => dateInZone(time, site.timeZone) === day);
  const clock = (time) => formatInZone(time, site.timeZone, isWithinDay ? 'HH:mm' : 'D MMM HH:mm');
  const struck = voidedAt && STRUCK;
  return (
    <Step testID="activity-entry">
      <Times gap={0}>
        <Text bold tone="primary">
          {clock(start)}
        </Text>
        {Boolean(end) && <Text variant="caption" tone="muted">{`to ${clock(end)}`}</Text>}
      </Times>
      <Stack grow gap={2} align="flex-start">
        <Text bold style={struck}>
          {ACTIVITY_LABELS[kind]}
        </Text>
        {Boolean(note) && <Text style={struck}>{note}</Text>}
        <Amendments row={entry} />
        {pending && <PendingTag refused={refused} />}
        {Boolean(incidentId) && (
          <Link
            kind="quiet"
            label={incidentNumber ? `Open case #${incidentNumber}` : 'Open the case'}
            onPress={() => navigation.navigate('Case', { id: incidentId })}
          />
        )}
        {Boolean(draftId) && <Link kind="quiet" label="Finish its report" onPress={() => navigation.navigate('Report', { id: draftId })} />}
      </Stack>
      {mayChange && !voidedAt && !refused && (
        <IconButton icon="dots-horizontal" label={`More for ${ACTIVITY_LABELS[kind]} at ${clock(start)}`} onPress={() => setChanging(true)} />
      )}
      {changing && <EntryActions {...{ shift, site, entry }} isReported={Boolean(incidentId || draftId)} onClose={() => setChanging(false)} />}
    </Step>
  );
};

const Step = styled.View`
  flex-direction: row;
  align-items: flex-start;
  gap: 12px;
  padding-top: 10px;
  border-top-width: 1px;
  border-color: ${color('line')};
`;

const Times = styled(Stack)`
  min-width: 56px;
`;

const Link = styled(Button)`
  padding: 0;
`;

export default EntryRow;
