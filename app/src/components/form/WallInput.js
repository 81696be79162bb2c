import { useState } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';
import { dateInZone, formatDate, formatInZone } from '#rules/time/clock';
import { isDate } from '#rules/time/dates';
import Icon from '../../icons/Icon';
import { deviceZone, now } from '../../services/session/clock';
import Text from '../Text';
import { inputOutline } from '../TextField';
import Touchable from '../Touchable';
import SystemPicker from './SystemPicker';

// The picker is told that it is in GMT, so it only ever carries digits. The phone's own zone data, which may be stale, plays no part.
const MODES = {
  date: {
    icon: 'calendar-blank-outline',
    prompt: 'Choose a date',
    isValid: isDate,
    show: formatDate,
    present: () => dateInZone(now(), deviceZone()),
    toPicker: (date) => new Date(`${date}T12:00:00Z`),
    fromPicker: (picked) => picked.toISOString().slice(0, 10),
  },
  time: {
    icon: 'clock-outline',
    prompt: 'Time',
    isValid: (clock) => /^\d\d:\d\d$/.test(clock),
    show: (clock) => clock,
    present: () => formatInZone(now(), deviceZone(), 'HH:mm'),
    toPicker: (clock) => new Date(`2000-01-01T${clock}:00Z`),
    fromPicker: (picked) => picked.toISOString().slice(11, 16),
  },
};

/** What a calendar (`mode` "date", YYYY-MM-DD) or a clock ("time", HH:mm) shows, with no zone. */
const WallInput = ({ mode, label, value, onChange, min, max, error }) => {
  const { icon, prompt, isValid, show, present, toPicker, fromPicker } = MODES[mode];
  const [open, setOpen] = useState(false);
  const given = isValid(value);
  const begin = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const pick = (picked) => {
    setOpen(false);
    onChange(fromPicker(picked));
  };
  const settings = {
    mode,
    timeZoneName: 'GMT',
    value: toPicker(given ? value : present()),
    minimumDate: min ? toPicker(min) : undefined,
    maximumDate: max ? toPicker(max) : undefined,
  };
  return (
    <>
      <Box aria-label={`${label}: ${given ? show(value) : 'not set'}`} $error={error} onPress={begin}>
        <Text tone={given ? 'text' : 'muted'}>{given ? show(value) : prompt}</Text>
        <Icon name={icon} size={20} />
      </Box>
      {open && <SystemPicker title={label} settings={settings} onPick={pick} onClose={() => setOpen(false)} />}
    </>
  );
};

const Box = styled(Touchable)`
  ${inputOutline}
  flex-direction: row;
  flex-grow: 1;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px;
`;

export default WallInput;
