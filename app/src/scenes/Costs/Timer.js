import Button from '../../components/Button';
import Stack from '../../components/Stack';
import { startTimer, useTimers } from '../../recoil/timers';
import Stopwatch from './Stopwatch';

const Timer = ({ caseContext, onAddTime }) => {
  const timers = useTimers();
  const timer = timers?.find((candidate) => candidate.caseContext.incident.id === caseContext.incident.id);
  return (
    <Stack>
      {timer && <Stopwatch timer={{ ...timer, caseContext }} />}
      <Stack row wrap>
        <Button grow kind="secondary" icon="plus" label="Add time" onPress={onAddTime} />
        {timers && !timer && <Button grow kind="secondary" icon="timer-outline" label="Start timer" onPress={() => startTimer(caseContext)} />}
      </Stack>
    </Stack>
  );
};

export default Timer;
