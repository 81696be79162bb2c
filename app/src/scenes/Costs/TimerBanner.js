import { useNavigation } from '@react-navigation/native';
import { readTimer } from '#rules/costs/costs';
import Banner from '../../components/Banner';
import { useTimers } from '../../recoil/timers';
import useNow from '../../utils/useNow';

const TimerBanner = () => {
  const navigation = useNavigation();
  const timers = useTimers() ?? [];
  const time = useNow();
  if (timers.length === 0) return null;
  const allRun = timers.every((timer) => readTimer(timer, time).state === 'running');
  const subject = timers.length === 1 ? 'A timer is' : `${timers.length} timers are`;
  return (
    <Banner
      tone={allRun ? 'info' : 'warning'}
      icon="timer-outline"
      title={`${subject} ${allRun ? 'running' : 'not booked yet'}`}
      detail={`On ${timers.map(({ caseContext }) => caseContext.incident.title).join(', ')}`}
      onPress={() => navigation.navigate('Timers')}
    />
  );
};

export default TimerBanner;
