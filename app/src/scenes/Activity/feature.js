import ActivityDay from './ActivityDay';
import ShiftWatcher from './ShiftWatcher';

export default { screens: [{ name: 'ActivityDay', path: 'day', component: ActivityDay }], Watcher: ShiftWatcher };
