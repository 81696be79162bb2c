import { useState } from 'react';
import { readTimer, timerMinutes } from '#rules/costs/costs';
import { toIso } from '#rules/time/clock';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { dropTimer, stopTimer } from '../../recoil/timers';
import useNow from '../../utils/useNow';
import TimeSheet from './TimeSheet';

const TIMER_STATES = { running: 'Running', stopped: 'Stopped, and not booked yet', full: 'Stopped itself at 12 hours' };

/** A timer, to stop, book or discard. Children go above it. */
const Stopwatch = ({ timer, children }) => {
  const { caseContext, startedAt, stoppedAt } = timer;
  const [sheet, setSheet] = useState(null);
  const time = useNow(1000);
  const { elapsed, state } = readTimer(timer, time);
  const isRunning = state === 'running';
  const stop = () => {
    if (isRunning) stopTimer(timer);
    setSheet('book');
  };
  return (
    <Card>
      {children}
      <Stack gap={0} align="center" role="timer">
        <Text variant="title" role="none" style={{ fontVariant: ['tabular-nums'] }}>
          {toIso(elapsed).slice(11, 19)}
        </Text>
        <Text variant="caption" tone="muted">
          {TIMER_STATES[state]}
        </Text>
      </Stack>
      <Stack row>
        <Button kind="quiet" label="Discard" onPress={() => setSheet('discard')} />
        <Button grow icon={isRunning ? 'stop' : 'check'} label={isRunning ? 'Stop timer' : 'Book this time'} onPress={stop} />
      </Stack>
      {sheet === 'book' && (
        <TimeSheet
          caseContext={caseContext}
          timed={{ startedAt, minutes: timerMinutes(startedAt, stoppedAt ?? time) }}
          onBooked={() => dropTimer(timer)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'discard' && (
        <ConfirmSheet
          title="Discard this timer?"
          message="Its time will not be booked."
          submitLabel="Discard timer"
          danger
          onConfirm={() => dropTimer(timer)}
          onClose={() => setSheet(null)}
        />
      )}
    </Card>
  );
};

export default Stopwatch;
