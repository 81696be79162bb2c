import styled from 'styled-components/native';
import { dateInZone, formatDate, formatTime, MINUTE, toIso, zoneLabel } from '#rules/time/clock';
import { fromWall, isWhole, timesAt, wallOf } from '#rules/time/wall';
import { now } from '../services/session/clock';
import Button from './Button';
import ChoiceField from './ChoiceField';
import Field from './Field';
import WallInput from './form/WallInput';
import Stack from './Stack';
import Text from './Text';

const SHORTCUTS = [
  { label: 'Now', minutesAgo: 0 },
  { label: '10 minutes ago', minutesAgo: 10 },
  { label: '1 hour ago', minutesAgo: 60 },
];

const Repeated = ({ times, value, onChange, zone }) => (
  <ChoiceField
    label="The clocks showed this time twice. Which was it?"
    options={times.map((option, index) => ({ value: option, label: `${index ? 'Second' : 'First'}, ${formatTime(option, zone)}` }))}
    value={times.findLast((option) => option <= value)}
    onChange={onChange}
  />
);

/**
 * A moment, as ISO 8601, entered and shown on the clocks of `zone`. A date and time that name no moment there are passed on
 * without a zone, so that a draft keeps them and every schema refuses them.
 */
const DateTimeField = ({ value, onChange, zone, error, shortcuts = true, ...field }) => {
  const { moment, date, clock } = wallOf(value, zone);
  const times = timesAt(date, clock, zone);
  const enter = (nextDate = '', nextClock = '') => onChange(fromWall(nextDate, nextClock, zone, moment >= times[1]));

  let problem = error && value && !moment ? 'Enter the whole date and the time.' : error;
  if (isWhole(date, clock) && times.length === 0) problem = `The clocks skipped ${clock} on ${formatDate(date)} at this site. Choose another time.`;

  return (
    <Stack>
      <Field {...field} error={problem}>
        <Stack row wrap>
          <WallInput mode="date" label={`${field.label}, date`} value={date} onChange={(next) => enter(next, clock)} error={problem} />
          <WallInput
            mode="time"
            label={`${field.label}, time`}
            value={clock}
            onChange={(next) => enter(date || dateInZone(now(), zone), next)}
            error={problem}
          />
          <Text variant="label" tone="primary">
            {zoneLabel(moment ?? now(), zone)}
          </Text>
        </Stack>
      </Field>
      {times.length > 1 && <Repeated times={times} value={moment} onChange={onChange} zone={zone} />}
      {shortcuts && (
        <Stack row wrap>
          {SHORTCUTS.map(({ label, minutesAgo }) => (
            <Shortcut key={label} grow kind="secondary" label={label} onPress={() => onChange(toIso(now() - minutesAgo * MINUTE))} />
          ))}
        </Stack>
      )}
    </Stack>
  );
};

const Shortcut = styled(Button)`
  padding: 10px 8px;
`;

export default DateTimeField;
