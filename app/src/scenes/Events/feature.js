import { CASE_ROLES } from '#rules/vocabulary';
import EventScreen from './EventScreen';
import Inbox from './Inbox';
import SourceScreen from './SourceScreen';
import Sources from './Sources';

export default {
  screens: [
    { name: 'Inbox', path: 'inbox', component: Inbox, roles: CASE_ROLES },
    { name: 'Event', path: 'inbox/:id', component: EventScreen, roles: CASE_ROLES },
    { name: 'Sources', path: 'sources', component: Sources, roles: ['director'] },
    { name: 'Source', path: 'sources/:id', component: SourceScreen, roles: ['director'] },
  ],
};
