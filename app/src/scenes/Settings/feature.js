import MemberDetail from './MemberDetail';
import Members from './Members';
import Sites from './Sites';

const roles = ['director'];

export default {
  screens: [
    { name: 'Members', path: 'members', component: Members, roles },
    { name: 'Member', path: 'members/:id', component: MemberDetail, roles },
    { name: 'Sites', path: 'sites', component: Sites, roles },
  ],
};
