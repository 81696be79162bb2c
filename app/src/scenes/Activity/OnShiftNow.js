import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { dateInZone, formatDuration, minutesBetween } from '#rules/time/clock';
import Button from '../../components/Button';
import LinkRow from '../../components/LinkRow';
import LoadState from '../../components/LoadState';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useMemberName, useSite } from '../../recoil/organization';
import { useOpenShifts } from '../../recoil/shifts';
import useNow from '../../utils/useNow';
import EndShiftSheet from './EndShiftSheet';

const OnShift = ({ shift, onEnd }) => {
  const navigation = useNavigation();
  const name = useMemberName()(shift.memberId);
  const { name: place = '', timeZone = 'UTC' } = useSite(shift.siteId) ?? {};
  const time = useNow();
  const openDay = () => navigation.navigate('ActivityDay', { memberId: shift.memberId, date: dateInZone(time, timeZone) });
  return (
    <Stack row>
      <Stack grow>
        <LinkRow label={name} detail={`${place} · ${formatDuration(Math.max(0, minutesBetween(shift.start, time)))}`} onPress={openDay} />
      </Stack>
      <Button kind="quiet" label="End" aria-label={`End the shift of ${name}`} onPress={onEnd} />
    </Stack>
  );
};

const OnShiftNow = () => {
  const source = useOpenShifts();
  const [ending, setEnding] = useState(null);
  return (
    <Section title="On shift now">
      {source.items.map((shift) => (
        <OnShift key={shift.id} shift={shift} onEnd={() => setEnding(shift)} />
      ))}
      {source.error || source.loading ? (
        <LoadState source={source} compact />
      ) : (
        source.items.length === 0 && <Text tone="muted">Nobody is on shift.</Text>
      )}
      {ending && <EndShiftSheet shift={ending} onClose={() => setEnding(null)} />}
    </Section>
  );
};

export default OnShiftNow;
