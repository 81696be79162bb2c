import SetbackWatcher from './SetbackWatcher';
import Sync from './Sync';
import SyncBanner from './SyncBanner';

export default { screens: [{ name: 'Sync', path: 'sync', component: Sync }], Watcher: SetbackWatcher, Banner: SyncBanner };
