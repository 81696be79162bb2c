import Record from './Record';
import RecordBanner from './RecordBanner';
import Witness from './Witness';

export default { screens: [{ name: 'Record', path: 'record', component: Record }], Watcher: Witness, Banner: RecordBanner };
