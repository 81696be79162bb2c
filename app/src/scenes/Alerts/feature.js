import AlertBanner from './AlertBanner';
import Alerts from './Alerts';
import AlertWatcher from './AlertWatcher';

export default { screens: [{ name: 'Alerts', path: 'alerts', component: Alerts }], Watcher: AlertWatcher, Banner: AlertBanner };
