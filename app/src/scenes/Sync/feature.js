import RefusalWatcher from './RefusalWatcher';
import Sync from './Sync';
import SyncBanner from './SyncBanner';

export default { screens: [{ name: 'Sync', path: 'sync', component: Sync }], Watcher: RefusalWatcher, Banner: SyncBanner };
