import AlertBanner, { CriticalBanner } from './AlertBanner';
import Alerts from './Alerts';
import AlertWatcher from './AlertWatcher';

export default {
  screens: [{ name: 'Alerts', path: 'alerts', component: Alerts }],
  Watcher: AlertWatcher,
  Banner: AlertBanner,
  InnerBanner: CriticalBanner,
};
