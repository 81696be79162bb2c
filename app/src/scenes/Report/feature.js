import { useDraftSync } from '../../recoil/drafts';
import Drafts from './Drafts';
import Receipt from './Receipt';
import Report from './Report';
import TypePicker from './TypePicker';

const Watcher = () => {
  useDraftSync();
  return null;
};

export default {
  screens: [
    { name: 'TypePicker', path: 'new', component: TypePicker },
    { name: 'Report', path: 'report/:id', component: Report },
    { name: 'Receipt', path: 'submitted/:id', component: Receipt },
    { name: 'Drafts', path: 'drafts', component: Drafts },
  ],
  Watcher,
};
