import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import { useTimers } from '../../recoil/timers';
import Stopwatch from './Stopwatch';

/** Every timer on this device. One whose case has passed to someone else can be booked only here. */
const Timers = () => {
  const timers = useTimers();
  return (
    <Screen title="Timers">
      <ScrollBody gap={12}>
        {timers?.map((timer) => (
          <Stopwatch key={timer.caseContext.incident.id} timer={timer}>
            <Text bold center>{`Time on ${timer.caseContext.incident.title}`}</Text>
          </Stopwatch>
        ))}
        {timers?.length === 0 && <EmptyState icon="timer-outline" title="No timers" message="Start one on a case, under Time & Expenses." />}
      </ScrollBody>
    </Screen>
  );
};

export default Timers;
