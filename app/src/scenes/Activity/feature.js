import ActivityDay from './ActivityDay';

export default { screens: [{ name: 'ActivityDay', path: 'day', component: ActivityDay }] };
