import { useState } from 'react';
import { TIMER_MINUTES, timerMinutes } from '#rules/resources/costs';
import { MINUTE, toIso } from '#rules/time/clock';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useUnsent } from '../../recoil/unsent';
import { now } from '../../services/clock';
import useNow from '../../utils/useNow';
import TimeSheet from './TimeSheet';

const LIMIT = TIMER_MINUTES * MINUTE;

// Only its start and stop are kept, so the timer runs on while the app is closed.
const Stopwatch = ({ file, timer: { startedAt, stoppedAt }, setTimer }) => {
  const [sheet, setSheet] = useState(null);
  const time = useNow(1000);
  const elapsed = Math.min(LIMIT, Math.max(0, (stoppedAt ? Date.parse(stoppedAt) : time) - Date.parse(startedAt)));
  const stopped = Boolean(stoppedAt) || elapsed === LIMIT;
  const state = elapsed === LIMIT ? 'Stopped itself at 12 hours' : stopped ? 'Stopped, and not booked yet' : 'Running';
  const stop = () => {
    if (!stopped) setTimer({ startedAt, stoppedAt: toIso(now()) });
    setSheet('book');
  };
  return (
    <Card>
      <Stack gap={0} align="center" role="timer">
        <Text variant="title" role="none" style={{ fontVariant: ['tabular-nums'] }}>
          {toIso(elapsed).slice(11, 19)}
        </Text>
        <Text variant="caption" tone="muted">
          {state}
        </Text>
      </Stack>
      <Stack row>
        <Button kind="quiet" label="Discard" onPress={() => setSheet('discard')} />
        <Button grow icon={stopped ? 'check' : 'stop'} label={stopped ? 'Book this time' : 'Stop timer'} onPress={stop} />
      </Stack>
      {sheet === 'book' && (
        <TimeSheet
          file={file}
          timed={{ startedAt, minutes: timerMinutes(startedAt, stoppedAt ?? time) }}
          onBooked={() => setTimer(null)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'discard' && (
        <ConfirmSheet
          title="Discard this timer?"
          message="Its time will not be booked."
          submitLabel="Discard timer"
          danger
          onConfirm={() => setTimer(null)}
          onClose={() => setSheet(null)}
        />
      )}
    </Card>
  );
};

const Timer = ({ file, onAddTime }) => {
  const [timer, setTimer] = useUnsent(`timer/${file.incident.id}`);
  return (
    <Stack>
      {timer && <Stopwatch file={file} timer={timer} setTimer={setTimer} />}
      <Stack row wrap>
        <Button grow kind="secondary" icon="plus" label="Add time" onPress={onAddTime} />
        {timer === null && (
          <Button grow kind="secondary" icon="timer-outline" label="Start timer" onPress={() => setTimer({ startedAt: toIso(now()) })} />
        )}
      </Stack>
    </Stack>
  );
};

export default Timer;
