import { useTimerLoading } from '../../recoil/timers';
import TimerBanner from './TimerBanner';
import Timers from './Timers';

const Watcher = () => {
  useTimerLoading();
  return null;
};

export default { screens: [{ name: 'Timers', path: 'timers', component: Timers }], Watcher, Banner: TimerBanner };
